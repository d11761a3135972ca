import type { PriceTick } from '../../domain/money/money';
import { usePrice } from '../../hooks/usePrice';

/** Returns the USD price, or `undefined` if it is stale or has never been fetched. */
export function useCurrentPrice(): PriceTick | undefined {
  const { tick, isStale } = usePrice();
  return isStale ? undefined : tick;
}
