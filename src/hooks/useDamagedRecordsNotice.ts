import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useWalletServices } from '../contexts/WalletServicesContext';
import {
  DISMISSED_DAMAGE_COUNT_RECORDS,
  type RecordGroup,
} from '../services/wallet/dismissedDamageCount';
import { useDamagedFavouriteCount } from './useFavourites';
import { useWalletSnapshot } from './useWalletSnapshot';

interface DamagedRecordsNoticeState {
  isVisible: boolean;
  dismissNotice: () => void;
}

/** Dismissal keeps the damaged records and stores their count, so that new damage is reported. */
export function useDamagedRecordsNotice(group: RecordGroup): DamagedRecordsNoticeState {
  const { store } = useWalletServices();
  const queryClient = useQueryClient();
  const historyCount = useWalletSnapshot('damagedRecordCount');
  const favouriteCount = useDamagedFavouriteCount();
  const damagedRecordCount = group === 'history' ? historyCount : favouriteCount;
  const record = DISMISSED_DAMAGE_COUNT_RECORDS[group];
  const queryKey = [record.name];
  const { data: dismissedCount } = useQuery({
    queryKey,
    queryFn: async () => (await store.readCache(record)) ?? 0,
    enabled: damagedRecordCount > 0,
    staleTime: Infinity,
  });

  function dismissNotice(): void {
    queryClient.setQueryData(queryKey, damagedRecordCount);
    void store.writeCache(record, damagedRecordCount);
  }

  return {
    isVisible: dismissedCount !== undefined && damagedRecordCount > dismissedCount,
    dismissNotice,
  };
}
