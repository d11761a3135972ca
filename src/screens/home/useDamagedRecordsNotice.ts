import { useQuery, useQueryClient } from '@tanstack/react-query';
import * as v from 'valibot';

import { useWalletServices } from '../../contexts/WalletServicesContext';
import { useWalletSnapshot } from '../../hooks/useWalletSnapshot';
import type { RecordDefinition } from '../../services/storage/recordFormat';

const DISMISSED_COUNT_QUERY_KEY = ['dismissed-damage-count'];

const DISMISSED_COUNT_RECORD: RecordDefinition<number> = {
  name: 'dismissed-damage-count',
  parse: (data) => v.parse(v.number(), data),
};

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
    queryFn: async () => (await store.readCache(DISMISSED_COUNT_RECORD)) ?? 0,
    enabled: damagedRecordCount > 0,
    staleTime: Infinity,
  });

  function dismissNotice(): void {
    queryClient.setQueryData(DISMISSED_COUNT_QUERY_KEY, damagedRecordCount);
    void store.writeCache(DISMISSED_COUNT_RECORD, damagedRecordCount);
  }

  return {
    isVisible: dismissedCount !== undefined && damagedRecordCount > dismissedCount,
    dismissNotice,
  };
}
