import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { useWalletServices } from '../contexts/WalletServicesContext';
import type { ChainDeposit, DepositOrder, DepositRoute } from '../domain/top-up/chainDeposit';
import { useCreateTopUp, type TopUpCreation } from './useCreateTopUp';
import { useTopUpStatus, type PolledTopUp } from './useTopUpStatus';

const POLL_INTERVAL_MS = 10_000;
const ROUTES_STALE_TIME_MS = 60_000;

export function useDepositRoutes(): UseQueryResult<DepositRoute[]> {
  const { deposits } = useWalletServices();
  return useQuery({
    queryKey: ['deposit-routes'],
    queryFn: () => deposits.fetchRoutes(),
    staleTime: ROUTES_STALE_TIME_MS,
  });
}

export function useCreateDeposit(order: DepositOrder): TopUpCreation<ChainDeposit> {
  const { deposits } = useWalletServices();
  const queryClient = useQueryClient();
  return useCreateTopUp(order, async (...request) => {
    const deposit = await deposits.createDeposit(...request);
    queryClient.setQueryData(['deposit', deposit.id], deposit);
    return deposit;
  });
}

export function useDeposit(id: string): PolledTopUp<ChainDeposit> {
  const { deposits, sync } = useWalletServices();
  return useTopUpStatus({
    queryKey: ['deposit', id],
    fetchTopUp: () => deposits.fetchDeposit(id),
    readStoredTopUp: async () => (await sync.readStoredTopUp(id))?.deposit,
    intervalMs: POLL_INTERVAL_MS,
  });
}
