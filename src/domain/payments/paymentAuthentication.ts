import type { Money, PriceTick } from '../money/money';
import { convertMoney, isPriceStale } from '../money/price';

interface AuthenticationPolicy {
  /** `null` if no payment needs the passkey. */
  thresholdCents: bigint | null;
  /** BTC/USD. */
  price: PriceTick | undefined;
  nowMs: number;
}

/** Sats without a current price could be worth anything, so they always need the passkey. */
export function requiresAuthentication(
  total: Money,
  { thresholdCents, price, nowMs }: AuthenticationPolicy,
): boolean {
  if (thresholdCents === null) return false;
  if (total.kind === 'cash') return total.amountMinor > thresholdCents;
  // A few sats round to 0 cents, and would pass under a threshold of 0.
  if (thresholdCents === 0n || !price || isPriceStale(price, nowMs)) return true;
  return convertMoney(total, price).amountMinor > thresholdCents;
}
