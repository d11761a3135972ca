import { useCallback, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { ListRow } from '../../components/ListRow';
import type { Transaction } from '../../domain/history/transaction';
import { useOpenSheet } from '../../navigation/useSheetNavigation';
import { describeRow, type RowOptions } from './describeRow';
import { TOP_UP_STATUS_ROUTES } from './topUpStatusRoutes';

interface HistoryRowProps {
  transaction: Transaction;
  subtitle: string;
  options: RowOptions;
  hasDivider: boolean;
}

export function HistoryRow({
  transaction,
  subtitle,
  options,
  hasDivider,
}: HistoryRowProps): ReactNode {
  const openSheet = useOpenSheet();
  const { id, kind, status } = transaction;
  const statusRoute = status === 'pending' ? TOP_UP_STATUS_ROUTES[kind] : undefined;

  const openTransaction = useCallback(() => {
    // The search field stays mounted under the sheet, and would keep its keyboard open.
    Keyboard.dismiss();
    openSheet(statusRoute ?? 'TransactionDetails', { id });
  }, [openSheet, statusRoute, id]);

  return (
    <ListRow
      {...describeRow(transaction, subtitle, options)}
      hasDivider={hasDivider}
      testID="history-row"
      onPress={openTransaction}
    />
  );
}
