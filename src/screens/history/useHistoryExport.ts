import { useMutation } from '@tanstack/react-query';
import { format } from 'date-fns/format';

import { useToast } from '../../components/ToastProvider';
import { useDependencies } from '../../contexts/DependenciesContext';
import { buildHistoryCsv } from '../../domain/history/historyCsv';
import type { Transaction } from '../../domain/history/transaction';

interface HistoryExport {
  exportHistory: (transactions: Transaction[]) => void;
  isExporting: boolean;
}

export function useHistoryExport(): HistoryExport {
  const { sharing } = useDependencies().device;
  const { showToast } = useToast();
  const { mutate, isPending } = useMutation({
    mutationFn: (transactions: Transaction[]) =>
      sharing.shareFile({
        name: `twofold-history-${format(Date.now(), 'yyyy-MM-dd')}.csv`,
        mimeType: 'text/csv',
        content: buildHistoryCsv(transactions),
      }),
    onError: () => showToast("Couldn't export your history. Try again.", 'danger'),
  });
  return { exportHistory: mutate, isExporting: isPending };
}
