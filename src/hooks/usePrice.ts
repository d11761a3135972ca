import {
  useQuery,
  useQueryClient,
  type NotifyOnChangeProps,
  type QueryKey,
} from '@tanstack/react-query';

import { useWalletServices } from '../contexts/WalletServicesContext';
import type { BitcoinPrice, PriceTick } from '../domain/money/money';
import { isPriceStale } from '../domain/money/price';
import { useClockValue } from './useClockValue';

const REFRESH_INTERVAL_MS = 60_000;
const RETRY_INTERVAL_MS = 10_000;
const STALENESS_CHECK_INTERVAL_MS = 10_000;

interface Price {
  tick: BitcoinPrice | undefined;
  isStale: boolean;
}

function buildQueryKey(currency: string, source: 'stored' | 'fetched'): QueryKey {
  return ['price', currency, source];
}

/** Unset until a price has been fetched once. After a failed request, the last one stays. */
function useLatestTick<Selection>(
  currency: string,
  select: (tick: PriceTick) => Selection,
  notifyOnChangeProps: NotifyOnChangeProps = ['data'],
): Selection | undefined {
  const { prices } = useWalletServices();
  const stored = useQuery({
    queryKey: buildQueryKey(currency, 'stored'),
    queryFn: () => prices.readStoredPrice(currency),
    select: (tick) => tick && select(tick),
    staleTime: Infinity,
  });
  const fetched = useQuery({
    queryKey: buildQueryKey(currency, 'fetched'),
    queryFn: () => prices.fetchPrice(currency),
    select,
    notifyOnChangeProps,
    staleTime: REFRESH_INTERVAL_MS,
    refetchInterval: ({ state }) => (state.error ? RETRY_INTERVAL_MS : REFRESH_INTERVAL_MS),
  });
  return fetched.data ?? stored.data ?? undefined;
}

/** The USD price with `fetchedAt`, for a payment, which checks its age when it uses it. */
export function usePriceTick(): PriceTick | undefined {
  return useLatestTick('USD', (tick) => tick);
}

/** For display. A fetch that repeats the price causes a render only if the price was stale. */
export function usePrice(currency = 'USD'): Price {
  const queryClient = useQueryClient();
  const isStale = useClockValue((nowMs) => {
    const latestTick =
      queryClient.getQueryData<PriceTick>(buildQueryKey(currency, 'fetched')) ??
      queryClient.getQueryData<PriceTick | null>(buildQueryKey(currency, 'stored'));
    return latestTick ? isPriceStale(latestTick, nowMs) : false;
  }, STALENESS_CHECK_INTERVAL_MS);
  const tick = useLatestTick(
    currency,
    ({ pair, price }) => ({ pair, price }),
    isStale ? ['data', 'dataUpdatedAt'] : ['data'],
  );
  return { tick, isStale };
}
