import type { NumberSeparators } from '../money/locale';
import { foldText } from '../text/foldText';
import { sanitizeText } from '../text/sanitizeText';
import { hasAmountInRanges, parseAmountRanges } from './searchAmounts';
import type { Transaction } from './transaction';
import { getTrustedName, type FavouriteNames } from './transactionTitle';

export interface SearchContext {
  separators: NumberSeparators;
  favouriteNames: FavouriteNames;
}

/** An amount is one term even with spaces in it (`21 000 sats`, `$ 4.50`); any other word is too. */
const TERMS =
  /[-+]?(?:(?:\$|usd) ?)?\d[\d.,']*(?: \d{3}\b[\d.,]*)*(?: ?(?:\$|usd|dollars?|sat(?:oshi)?s?|btc))?(?= |$)|\S+/g;

/** Folding is most of a search's cost. A transaction is immutable, so its entry stays valid. */
const foldedTexts = new WeakMap<Transaction, string>();

function getFoldedText(transaction: Transaction): string {
  let text = foldedTexts.get(transaction);
  if (text === undefined) {
    const { counterparty = '', memo = '', note = '' } = transaction;
    text = foldText(`${counterparty} ${memo} ${note}`);
    foldedTexts.set(transaction, text);
  }
  return text;
}

function buildSearchText(transaction: Transaction, favouriteNames: FavouriteNames): string {
  const name = getTrustedName(transaction, favouriteNames);
  const text = getFoldedText(transaction);
  return name === undefined ? text : `${foldText(name)} ${text}`;
}

/** Fills the cache ahead of the first search, which then is as fast as the later ones. */
export function prepareSearch(transactions: readonly Transaction[]): void {
  transactions.forEach(getFoldedText);
}

/**
 * A row matches when every term of `query`, in any order, is part of its payee, memo or note, is one
 * of its amounts, or is its whole reference.
 */
export function createSearchPredicate(
  query: string,
  { separators, favouriteNames }: SearchContext,
): (transaction: Transaction) => boolean {
  const terms = foldText(sanitizeText(query))
    .match(TERMS)
    ?.map((text) => ({ text, amountRanges: parseAmountRanges(text, separators) }));
  if (!terms) return () => true;

  return (transaction) => {
    const searchText = buildSearchText(transaction, favouriteNames);
    return terms.every(
      ({ text, amountRanges }) =>
        searchText.includes(text) ||
        text === transaction.externalRef ||
        hasAmountInRanges(transaction, amountRanges),
    );
  };
}
