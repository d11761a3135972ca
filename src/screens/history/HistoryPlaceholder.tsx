import type { ReactNode } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { ListSkeleton } from '../../components/ListSkeleton';
import { useIsOffline, useWalletSnapshot } from '../../hooks/useWalletSnapshot';

/** The states of a list without rows: empty, offline before the first sync, or loading. */
export function HistoryPlaceholder({ skeletonRowCount }: { skeletonRowCount: number }): ReactNode {
  const recentTransactions = useWalletSnapshot('recentTransactions');
  const isOffline = useIsOffline();

  if (recentTransactions?.length === 0) {
    return (
      <EmptyState
        icon="inbox"
        title="No payments yet"
        message="Top up, or share your address to get paid."
      />
    );
  }
  if (!recentTransactions && isOffline) {
    return (
      <EmptyState
        icon="cloud-off"
        title="Payments not loaded yet"
        message="They will appear when the connection is back."
      />
    );
  }
  return <ListSkeleton label="Loading payments" rowCount={skeletonRowCount} />;
}
