import type { Result } from '../result';
import { PHRASE_WORD_COUNT, parseRecoveryPhrase, type RecoveryPhraseError } from './recoveryPhrase';
import { splitPhraseWords } from './splitPhraseWords';
import { isPhraseWord, suggestWords } from './wordlist';

interface PhraseEdit {
  words: string[];
  /** The field where typing continues. It equals `PHRASE_WORD_COUNT` after the last word. */
  nextIndex: number;
}

export const EMPTY_PHRASE_ENTRY: readonly string[] = Array<string>(PHRASE_WORD_COUNT).fill('');

/**
 * Applies `text`, typed or pasted into field `index`. Several words spread over the next fields,
 * and a whole phrase fills all. Words that do not fit are refused, never dropped.
 */
export function applyPhraseText(
  words: readonly string[],
  index: number,
  text: string,
): Result<PhraseEdit, RecoveryPhraseError> {
  const enteredWords = splitPhraseWords(text);
  const startIndex = enteredWords.length >= PHRASE_WORD_COUNT ? 0 : index;
  const endIndex = startIndex + enteredWords.length;
  if (endIndex > PHRASE_WORD_COUNT) {
    return { ok: false, error: { code: 'word_count', wordCount: endIndex } };
  }
  const editedWords = [...words];
  editedWords[index] = '';
  editedWords.splice(startIndex, enteredWords.length, ...enteredWords);
  const isWordFinished = enteredWords.length > 1 || /\s$/.test(text);
  return { ok: true, value: { words: editedWords, nextIndex: isWordFinished ? endIndex : index } };
}

/** The word being typed is wrong only once no listed word starts with it. */
export function isWordInvalid(word: string, isBeingTyped: boolean): boolean {
  if (word === '') return false;
  return isBeingTyped ? suggestWords(word).length === 0 : !isPhraseWord(word);
}

/** Returns the first mistake in a phrase that may be unfinished. */
export function findEntryError(
  words: readonly string[],
  focusedIndex: number | null,
): RecoveryPhraseError | null {
  for (const [index, word] of words.entries()) {
    if (isWordInvalid(word, index === focusedIndex)) {
      return { code: 'unknown_word', word, wordNumber: index + 1 };
    }
  }
  const phrase = parseRecoveryPhrase(words.join(' '));
  return !phrase.ok && phrase.error.code === 'checksum' ? phrase.error : null;
}
