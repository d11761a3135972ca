import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useWalletServices } from '../contexts/WalletServicesContext';
import { DISMISSED_DAMAGE_COUNT_RECORD } from '../services/wallet/dismissedDamageCount';
import { useWalletSnapshot } from './useWalletSnapshot';

const DISMISSED_COUNT_QUERY_KEY = ['dismissed-damage-count'];

interface DamagedRecordsNoticeState {
  isVisible: boolean;
  dismissNotice: () => void;
}

/** Dismissal keeps the damaged records and stores their count, so that new damage is reported. */
export function useDamagedRecordsNotice(): DamagedRecordsNoticeState {
  const { store } = useWalletServices();
  const queryClient = useQueryClient();
  const damagedRecordCount = useWalletSnapshot('damagedRecordCount');
  const { data: dismissedCount } = useQuery({
    queryKey: DISMISSED_COUNT_QUERY_KEY,
    queryFn: async () => (await store.readCache(DISMISSED_DAMAGE_COUNT_RECORD)) ?? 0,
    enabled: damagedRecordCount > 0,
    staleTime: Infinity,
  });

  function dismissNotice(): void {
    queryClient.setQueryData(DISMISSED_COUNT_QUERY_KEY, damagedRecordCount);
    void store.writeCache(DISMISSED_DAMAGE_COUNT_RECORD, damagedRecordCount);
  }

  return {
    isVisible: dismissedCount !== undefined && damagedRecordCount > dismissedCount,
    dismissNotice,
  };
}
