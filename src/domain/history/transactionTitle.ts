import { foldText } from '../text/foldText';
import { removeInvisibleCharacters } from '../text/sanitizeText';
import type { Transaction } from './transaction';

/** Favourite names by `target`. */
export type FavouriteNames = ReadonlyMap<string, string>;

const SPARK_ADDRESS = /^([a-z]+1[a-z\d]{4})[a-z\d]{40,}([a-z\d]{4})$/;

/** Text that reads as an amount or as one of the app's own titles. */
const MISLEADING_TITLE_PATTERNS = [
  /^[-+\u2212\d\s.,]+$|^[-+\u2212]\s*\d/,
  /[$£¥\u20a0-\u20bf]|\d[\sk]*(?:sat(?:oshi)?s?|btc|bitcoins?|dollars?|eur|gbp)\b|usd/i,
  /top\W*up|(?:cash|bitcoin)\W*to\W*(?:cash|bitcoin)/i,
  // A Greek or Cyrillic homoglyph inside a Latin word would evade the patterns above.
  /[a-z][\u0370-\u052f]|[\u0370-\u052f][a-z]/i,
];

function isTitleMisleading(title: string): boolean {
  const text = removeInvisibleCharacters(foldText(title));
  return MISLEADING_TITLE_PATTERNS.some((pattern) => pattern.test(text));
}

/** Keeps both ends of a Spark address. Any other `counterparty` is returned whole. */
export function shortenCounterparty(counterparty: string): string {
  return counterparty.replace(SPARK_ADDRESS, '$1…$2');
}

/** Returns the name that the app or the user gave to a transaction, if there is one. */
export function getTrustedName(
  { kind, balance, counterparty, reusableTarget }: Transaction,
  favouriteNames: FavouriteNames,
): string | undefined {
  if (kind === 'convert') return balance === 'cash' ? 'Cash to Bitcoin' : 'Bitcoin to Cash';
  if (kind === 'card_topup') return 'Card top-up';
  if (kind === 'chain_topup') return counterparty;
  return reusableTarget === undefined ? undefined : favouriteNames.get(reusableTarget);
}

/** A stranger can write the memo, so it is the title only when it cannot be mistaken for ours. */
export function getTransactionTitle(
  transaction: Transaction,
  favouriteNames: FavouriteNames,
): string {
  const { kind, counterparty, memo, note } = transaction;
  const trustedName = getTrustedName(transaction, favouriteNames);
  if (trustedName) return trustedName;
  if (counterparty) return shortenCounterparty(counterparty);
  const description = [memo, note].find((text) => text && !isTitleMisleading(text));
  return description ?? (kind === 'send' ? 'Payment' : 'Received');
}
