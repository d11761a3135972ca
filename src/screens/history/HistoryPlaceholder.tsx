import type { ReactNode } from 'react';

import { CenteredContent } from '../../components/CenteredContent';
import { EmptyState } from '../../components/EmptyState';
import { useIsOffline, useWalletSnapshot } from '../../hooks/useWalletSnapshot';
import { StoredHistoryLoader } from './StoredHistoryLoader';

/** The states of a list without rows: empty, offline before the first sync, or loading. */
export function HistoryPlaceholder({ skeletonRowCount }: { skeletonRowCount: number }): ReactNode {
  const recentTransactions = useWalletSnapshot('recentTransactions');
  const isOffline = useIsOffline();

  if (recentTransactions?.length === 0) {
    return (
      <CenteredContent>
        <EmptyState
          icon="inbox"
          title="No payments yet"
          message="Top up, or share your address to get paid."
        />
      </CenteredContent>
    );
  }
  if (!recentTransactions && isOffline) {
    return (
      <CenteredContent>
        <EmptyState
          icon="cloud-off"
          title="Payments not loaded yet"
          message="They will appear when the connection is back."
        />
      </CenteredContent>
    );
  }
  return <StoredHistoryLoader skeletonRowCount={skeletonRowCount} />;
}
