import { wordlists } from 'bip39';

const MAX_SUGGESTION_COUNT = 4;

/** Returns the 2,048 English BIP-39 words in alphabetical order. */
export function getWordlist(): string[] {
  return wordlists.english as string[];
}

export function isPhraseWord(word: string): boolean {
  return getWordlist().includes(word);
}

/** Returns the first few words that start with `prefix`, and none for an empty prefix. */
export function suggestWords(prefix: string): string[] {
  const normalizedPrefix = prefix.trim().toLowerCase();
  if (normalizedPrefix === '') return [];
  return getWordlist()
    .filter((word) => word.startsWith(normalizedPrefix))
    .slice(0, MAX_SUGGESTION_COUNT);
}
