import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useWalletServices } from '../contexts/WalletServicesContext';
import { selectNewerCopy, type TopUpStatus } from '../domain/top-up/topUpStatus';
import { useRefreshWallet } from './useWalletSync';

interface TopUpStatusOptions<TopUp> {
  queryKey: QueryKey;
  fetchTopUp: () => Promise<TopUp>;
  readStoredTopUp: () => Promise<TopUp | undefined>;
  intervalMs: number;
}

export interface PolledTopUp<TopUp> {
  /** The last known state, which survives a restart and a failure of `query`. */
  topUp: TopUp | undefined;
  query: UseQueryResult;
}

/** Polls a top-up until it is credited, which can follow any other status, and updates History. */
export function useTopUpStatus<TopUp extends { status: TopUpStatus }>({
  queryKey,
  fetchTopUp,
  readStoredTopUp,
  intervalMs,
}: TopUpStatusOptions<TopUp>): PolledTopUp<TopUp> {
  const { sync } = useWalletServices();
  const refreshWallet = useRefreshWallet();
  const query = useQuery({
    queryKey,
    queryFn: fetchTopUp,
    refetchInterval: ({ state }) => state.data?.status !== 'credited' && intervalMs,
  });
  const storedQuery = useQuery({
    queryKey: ['stored', ...queryKey],
    queryFn: async () => (await readStoredTopUp()) ?? null,
    gcTime: 0,
  });
  const fetchedStatus = query.data?.status;

  useEffect(() => {
    // The top-up is fetched first, so that its delivery is not listed as a separate receipt.
    void sync.refreshTopUps().then(refreshWallet, refreshWallet);
  }, [fetchedStatus, sync, refreshWallet]);

  return { topUp: selectNewerCopy<TopUp>(query.data, storedQuery.data ?? undefined), query };
}
