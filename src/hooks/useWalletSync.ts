import {
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';

import { useIsConnected } from '../contexts/DependenciesContext';
import { useWalletServices } from '../contexts/WalletServicesContext';

const IDLE_INTERVAL_MS = 5_000;
const RESULT_INTERVAL_MS = 750;

const WALLET_QUERY_KEY = ['sync', 'wallet'];

/** Runs `task` on a query's schedule. Its results reach the screens through the wallet's snapshot. */
function useSyncTask(
  task: () => Promise<void>,
  options: UseQueryOptions<null>,
): UseQueryResult<null> {
  return useQuery({
    notifyOnChangeProps: ['isFetched'],
    ...options,
    queryFn: async () => {
      await task();
      return null;
    },
  });
}

/** Reads the stored history into the wallet's snapshot. */
export function useStoredHistoryLoad(): { isError: boolean; retryLoad: () => void } {
  const { sync } = useWalletServices();
  const { isError, refetch } = useSyncTask(() => sync.loadStoredHistory(), {
    queryKey: ['sync', 'stored-history'],
    notifyOnChangeProps: ['isError'],
  });
  return { isError, retryLoad: () => void refetch() };
}

/** Keeps the wallet in sync: on unlock, on resume, on reconnection, and by polling in the foreground. */
export function useWalletSync(): void {
  const { sync } = useWalletServices();
  const isConnected = useIsConnected();

  useStoredHistoryLoad();
  const { isFetched } = useSyncTask(() => sync.refreshWallet(), {
    queryKey: WALLET_QUERY_KEY,
    enabled: isConnected,
    refetchInterval: () => (sync.isAwaitingResult ? RESULT_INTERVAL_MS : IDLE_INTERVAL_MS),
  });
  useSyncTask(() => sync.refreshHistoryDetails(), {
    queryKey: ['sync', 'history-details'],
    enabled: isConnected && isFetched,
    refetchInterval: IDLE_INTERVAL_MS,
  });
}

/** Returns a function that refreshes balances and history now. It never rejects. */
export function useRefreshWallet(): () => Promise<void> {
  const queryClient = useQueryClient();
  return useCallback(
    () => queryClient.refetchQueries({ queryKey: WALLET_QUERY_KEY }),
    [queryClient],
  );
}
