import type { ReactNode } from 'react';

import { CenteredContent } from '../../components/CenteredContent';
import { EmptyState } from '../../components/EmptyState';
import { ListSkeleton } from '../../components/ListSkeleton';
import { useStoredHistoryLoad } from '../../hooks/useWalletSync';

/** A skeleton until the rows reach the wallet's snapshot, or an error if storage cannot be read. */
export function StoredHistoryLoader({ skeletonRowCount }: { skeletonRowCount: number }): ReactNode {
  const { isError, retryLoad } = useStoredHistoryLoad();
  if (!isError) return <ListSkeleton label="Loading payments" rowCount={skeletonRowCount} />;

  return (
    <CenteredContent>
      <EmptyState
        icon="alert-circle"
        title="Couldn't load your payments"
        message="This phone's storage can't be read. Your money isn't affected."
        action={{ label: 'Retry', onPress: retryLoad }}
      />
    </CenteredContent>
  );
}
