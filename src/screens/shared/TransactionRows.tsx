import type { ReactNode } from 'react';

import { formatDayAndTime } from '../../domain/history/formatDate';
import type { Transaction } from '../../domain/history/transaction';
import { useStartOfToday } from '../../hooks/useStartOfToday';
import { HistoryRow } from '../history/HistoryRow';
import { useRowOptions } from '../history/useRowOptions';

/** A short list that is not virtualized. It has no day headings, so each row names its day. */
export function TransactionRows({ transactions }: { transactions: Transaction[] }): ReactNode {
  const rowOptions = useRowOptions();
  const startOfTodayMs = useStartOfToday();

  return transactions.map((transaction, index) => (
    <HistoryRow
      key={transaction.id}
      transaction={transaction}
      subtitle={formatDayAndTime(transaction.createdAt, startOfTodayMs)}
      options={rowOptions}
      hasDivider={index < transactions.length - 1}
    />
  ));
}
