import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { CenteredContent } from '../../components/CenteredContent';
import { EmptyState } from '../../components/EmptyState';
import { ListSkeleton } from '../../components/ListSkeleton';
import { useWalletServices } from '../../contexts/WalletServicesContext';

/** A skeleton until the rows reach the wallet's snapshot, or an error if storage cannot be read. */
export function StoredHistoryLoader({ skeletonRowCount }: { skeletonRowCount: number }): ReactNode {
  const { sync } = useWalletServices();
  const { isError, refetch } = useQuery({
    queryKey: ['sync', 'stored-history'],
    queryFn: () => sync.loadStoredHistory().then(() => null),
  });

  if (!isError) return <ListSkeleton label="Loading payments" rowCount={skeletonRowCount} />;

  return (
    <CenteredContent>
      <EmptyState
        icon="alert-circle"
        title="Couldn't load your payments"
        message="This phone's storage can't be read. Your money isn't affected."
        action={{ label: 'Retry', onPress: () => void refetch() }}
      />
    </CenteredContent>
  );
}
