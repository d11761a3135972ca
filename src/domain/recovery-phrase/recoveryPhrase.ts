import { hex } from '@scure/base';
import { entropyToMnemonic, mnemonicToEntropy, validateMnemonic } from 'bip39';

import type { Result } from '../result';
import { splitPhraseWords } from './splitPhraseWords';
import { getWordlist, isPhraseWord } from './wordlist';

export const PHRASE_WORD_COUNT = 12;

const MIN_RESEMBLING_WORD_COUNT = 10;
const MIN_RESEMBLING_WORD_RATIO = 0.75;

export type RecoveryPhraseError =
  | { code: 'word_count'; wordCount: number }
  /** `wordNumber` counts from 1. */
  | { code: 'unknown_word'; word: string; wordNumber: number }
  | { code: 'checksum' };

/** Returns the phrase in `text` as 12 lower-case words joined by single spaces. */
export function parseRecoveryPhrase(text: string): Result<string, RecoveryPhraseError> {
  const words = splitPhraseWords(text);
  if (words.length !== PHRASE_WORD_COUNT) {
    return { ok: false, error: { code: 'word_count', wordCount: words.length } };
  }
  const word = words.find((candidate) => !isPhraseWord(candidate));
  if (word !== undefined) {
    return {
      ok: false,
      error: { code: 'unknown_word', word, wordNumber: words.indexOf(word) + 1 },
    };
  }
  const phrase = words.join(' ');
  return validateMnemonic(phrase, getWordlist())
    ? { ok: true, value: phrase }
    : { ok: false, error: { code: 'checksum' } };
}

/** Also true for a phrase of another length or with a mistake, which is just as secret. */
export function resemblesRecoveryPhrase(text: string): boolean {
  const words = splitPhraseWords(text);
  const minCount = Math.max(MIN_RESEMBLING_WORD_COUNT, words.length * MIN_RESEMBLING_WORD_RATIO);
  return words.length >= minCount && words.filter(isPhraseWord).length >= minCount;
}

/** 16 bytes of `entropy` give 12 words. */
export function convertEntropyToPhrase(entropy: Uint8Array): string {
  return entropyToMnemonic(hex.encode(entropy), getWordlist());
}

/** Throws unless `phrase` is canonical and valid, as `parseRecoveryPhrase` returns it. */
export function convertPhraseToEntropy(phrase: string): Uint8Array {
  return hex.decode(mnemonicToEntropy(phrase, getWordlist()));
}
