import type { BitcoinPrice } from '../../domain/money/money';
import { usePrice } from '../../hooks/usePrice';

/** Returns the USD price, or `undefined` if it is stale or has never been fetched. */
export function useCurrentPrice(): BitcoinPrice | undefined {
  const { tick, isStale } = usePrice();
  return isStale ? undefined : tick;
}
