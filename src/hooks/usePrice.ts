import { useQuery } from '@tanstack/react-query';

import { useWalletServices } from '../contexts/WalletServicesContext';
import type { PriceTick } from '../domain/money/money';
import { isPriceStale } from '../domain/money/price';
import { useClockValue } from './useClockValue';

const REFRESH_INTERVAL_MS = 60_000;
const RETRY_INTERVAL_MS = 10_000;
const STALENESS_CHECK_INTERVAL_MS = 10_000;

interface Price {
  /** Unset until a price has been fetched once. After a failed request, the last one stays. */
  tick: PriceTick | undefined;
  isStale: boolean;
}

export function usePrice(currency = 'USD'): Price {
  const { prices } = useWalletServices();
  const stored = useQuery({
    queryKey: ['price', currency, 'stored'],
    queryFn: () => prices.readStoredPrice(currency),
    staleTime: Infinity,
  });
  const fetched = useQuery({
    queryKey: ['price', currency, 'fetched'],
    queryFn: () => prices.fetchPrice(currency),
    staleTime: REFRESH_INTERVAL_MS,
    refetchInterval: ({ state }) => (state.error ? RETRY_INTERVAL_MS : REFRESH_INTERVAL_MS),
  });
  const tick = fetched.data ?? stored.data ?? undefined;
  const isStale = useClockValue(
    (nowMs) => tick !== undefined && isPriceStale(tick, nowMs),
    STALENESS_CHECK_INTERVAL_MS,
  );
  return { tick, isStale };
}
