import { useRef, useState } from 'react';
import { Keyboard, type TextInput } from 'react-native';

import {
  applyPhraseText,
  EMPTY_PHRASE_ENTRY,
  findEntryError,
} from '../../domain/recovery-phrase/phraseEntry';
import {
  parseRecoveryPhrase,
  type RecoveryPhraseError,
} from '../../domain/recovery-phrase/recoveryPhrase';
import { splitPhraseWords } from '../../domain/recovery-phrase/splitPhraseWords';

export interface PhraseEntry {
  words: readonly string[];
  focusedIndex: number | null;
  error: RecoveryPhraseError | null;
  isValid: boolean;
  enterText: (index: number, text: string) => void;
  /** Replaces the entry if `text` has exactly 12 words. */
  pasteText: (text: string) => void;
  /** Closes the keyboard if `index` is past the last field. */
  focusField: (index: number) => void;
  setFocusedIndex: (index: number) => void;
  releaseFocus: (index: number) => void;
  registerField: (index: number, field: TextInput | null) => void;
}

export function usePhraseEntry(): PhraseEntry {
  const fields = useRef<(TextInput | null)[]>([]);
  const [words, setWords] = useState(EMPTY_PHRASE_ENTRY);
  const [focusedIndex, setFocusedIndex] = useState<number | null>(null);
  const [countError, setCountError] = useState<RecoveryPhraseError | null>(null);

  function focusField(index: number): void {
    const field = fields.current[index];
    setFocusedIndex(field ? index : null);
    if (field) field.focus();
    else Keyboard.dismiss();
  }

  function enterText(index: number, text: string): void {
    const edit = applyPhraseText(words, index, text);
    setCountError(edit.ok ? null : edit.error);
    if (!edit.ok) return;
    setWords(edit.value.words);
    if (edit.value.nextIndex !== index) focusField(edit.value.nextIndex);
  }

  function pasteText(text: string): void {
    const pastedWords = splitPhraseWords(text);
    const wordCount = pastedWords.length;
    setCountError(wordCount === words.length ? null : { code: 'word_count', wordCount });
    if (wordCount === words.length) setWords(pastedWords);
    focusField(words.length);
  }

  return {
    words,
    focusedIndex,
    error: countError ?? findEntryError(words, focusedIndex),
    isValid: parseRecoveryPhrase(words.join(' ')).ok,
    enterText,
    pasteText,
    focusField,
    setFocusedIndex,
    releaseFocus: (index) => setFocusedIndex((current) => (current === index ? null : current)),
    registerField(index, field) {
      fields.current[index] = field;
    },
  };
}
