import { removeInvisibleCharacters } from '../text/sanitizeText';

/** Other headings need their colon, because `phrase` and `seed` are BIP-39 words. */
const HEADING = /^[^:]{0,40}(?:(?:phrase|seed|words|mnemonic|backup) ?:|recovery phrase:?)/;
const SEPARATORS = /[\s.,;:|/#*_=()[\]{}<>"'`‘’“”„«»•·、。–—-]+/g;
const WORD_WITH_OPTIONAL_NUMBER = /(?:\b(\d{1,2}) ?)?([^\d ]\S*)/g;

/**
 * Returns the lower-case words of a typed or pasted phrase, without heading, punctuation or numbers.
 * If every word has its own number, the numbers give the order, so that columns can be pasted.
 */
export function splitPhraseWords(text: string): string[] {
  const normalized = removeInvisibleCharacters(text)
    .normalize('NFKC')
    .toLowerCase()
    .replace(HEADING, '')
    .replace(SEPARATORS, ' ');
  const entries = Array.from(normalized.matchAll(WORD_WITH_OPTIONAL_NUMBER), (match) => ({
    wordNumber: Number(match[1]),
    word: match[2] as string,
  }));
  const wordNumbers = new Set(entries.map((entry) => entry.wordNumber).filter(Number.isInteger));
  if (wordNumbers.size === entries.length) {
    entries.sort((first, second) => first.wordNumber - second.wordNumber);
  }
  return entries.map((entry) => entry.word);
}
