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

/** Building these is most of a search's cost. A transaction and the names are immutable. */
const searchTexts = new WeakMap<Transaction, { text: string; favouriteNames: FavouriteNames }>();

function getSearchText(transaction: Transaction, favouriteNames: FavouriteNames): string {
  const cached = searchTexts.get(transaction);
  if (cached?.favouriteNames === favouriteNames) return cached.text;

  const { counterparty = '', memo = '', note = '' } = transaction;
  const name = getTrustedName(transaction, favouriteNames) ?? '';
  const text = foldText(`${name} ${counterparty} ${memo} ${note}`);
  searchTexts.set(transaction, { text, favouriteNames });
  return text;
}

/** Fills the cache ahead of the first search, which then is as fast as the later ones. */
export function prepareSearch(
  transactions: readonly Transaction[],
  favouriteNames: FavouriteNames,
): void {
  for (const transaction of transactions) getSearchText(transaction, favouriteNames);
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
    const searchText = getSearchText(transaction, favouriteNames);
    return terms.every(
      ({ text, amountRanges }) =>
        searchText.includes(text) ||
        text === transaction.externalRef ||
        hasAmountInRanges(transaction, amountRanges),
    );
  };
}
