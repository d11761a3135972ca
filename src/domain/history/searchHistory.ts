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

function buildSearchText(transaction: Transaction, favouriteNames: FavouriteNames): string {
  const { counterparty = '', memo = '', note = '' } = transaction;
  const name = getTrustedName(transaction, favouriteNames) ?? '';
  return foldText(`${name} ${counterparty} ${memo} ${note}`);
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
