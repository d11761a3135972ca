import type { ReactNode } from 'react';

import { IconButton } from '../../components/IconButton';
import type { Transaction } from '../../domain/history/transaction';
import { useWalletSnapshot } from '../../hooks/useWalletSnapshot';
import { useHistoryExport } from './useHistoryExport';

export function ExportButton({ transactions }: { transactions: Transaction[] }): ReactNode {
  const { exportHistory, isExporting } = useHistoryExport();
  // A file exported during a restore would lack the older rows, with nothing to show it.
  const isRestoring = useWalletSnapshot('restoredTransferCount') !== undefined;

  return (
    <IconButton
      icon="download"
      label="Export as CSV"
      disabled={transactions.length === 0 || isRestoring || isExporting}
      onPress={() => exportHistory(transactions)}
    />
  );
}
