import { getWordlist } from './wordlist';

export interface BackupQuestion {
  /** Counts from 1. */
  wordNumber: number;
  correctWord: string;
  choices: string[];
}

/** Returns a number in [0, 1), as `Math.random` does. */
type RandomSource = () => number;

const CHALLENGE_WORD_NUMBERS = [3, 7, 11];
const CHOICE_COUNT = 3;

function shuffleWords(words: readonly string[], random: RandomSource): string[] {
  return words
    .map((word) => ({ word, sortKey: random() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ word }) => word);
}

/** Wrong choices come from the phrase, to check the order, and from the list if it has too few. */
function buildChoices(
  correctWord: string,
  words: readonly string[],
  random: RandomSource,
): string[] {
  const wordlist = getWordlist();
  const startIndex = Math.floor(random() * (wordlist.length - CHOICE_COUNT));
  const candidates = new Set([
    correctWord,
    ...shuffleWords(words, random),
    ...wordlist.slice(startIndex, startIndex + CHOICE_COUNT),
  ]);
  return shuffleWords([...candidates].slice(0, CHOICE_COUNT), random);
}

export function buildBackupChallenge(
  words: readonly string[],
  random: RandomSource,
): BackupQuestion[] {
  return words
    .map((correctWord, index) => ({ wordNumber: index + 1, correctWord }))
    .filter(({ wordNumber }) => CHALLENGE_WORD_NUMBERS.includes(wordNumber))
    .map((question) => ({
      ...question,
      choices: buildChoices(question.correctWord, words, random),
    }));
}
