import type { BalanceKind } from '../money/money';
import { createSearchPredicate, type SearchContext } from './searchHistory';
import type { Transaction, TransactionKind } from './transaction';
import { getCrossBalanceRefund } from './transactionAmounts';

/** An unset `balance` or `kind` matches every row, as does a blank `query`. */
export interface HistoryFilter {
  balance?: BalanceKind;
  kind?: TransactionKind;
  query: string;
}

function belongsToBalance(transaction: Transaction, balance: BalanceKind): boolean {
  return (
    transaction.balance === balance ||
    transaction.kind === 'convert' ||
    getCrossBalanceRefund(transaction) !== undefined
  );
}

export function filterHistory(
  transactions: readonly Transaction[],
  { balance, kind, query }: HistoryFilter,
  context: SearchContext,
): Transaction[] {
  const matchesQuery = createSearchPredicate(query, context);
  return transactions.filter(
    (transaction) =>
      (!balance || belongsToBalance(transaction, balance)) &&
      (!kind || transaction.kind === kind) &&
      matchesQuery(transaction),
  );
}
