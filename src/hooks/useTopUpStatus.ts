import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useWalletServices } from '../contexts/WalletServicesContext';
import { useRefreshWallet } from './useWalletSync';

interface TopUpStatusOptions<TopUp> {
  queryKey: QueryKey;
  queryFn: () => Promise<TopUp>;
  intervalMs: number;
}

/** Polls a top-up until it is credited, which can follow any other status, and keeps History in step. */
export function useTopUpStatus<TopUp extends { status: string }>({
  intervalMs,
  ...options
}: TopUpStatusOptions<TopUp>): UseQueryResult<TopUp> {
  const { sync } = useWalletServices();
  const refreshWallet = useRefreshWallet();
  const query = useQuery({
    ...options,
    refetchInterval: ({ state }) => state.data?.status !== 'credited' && intervalMs,
  });
  const status = query.data?.status;

  useEffect(() => {
    // The top-up is fetched first, so that its delivery is not listed as a separate receipt.
    void sync.refreshTopUps().then(refreshWallet, refreshWallet);
  }, [status, sync, refreshWallet]);

  return query;
}
