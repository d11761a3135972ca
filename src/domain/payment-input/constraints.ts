import type { Network } from '../network';
import type { PaymentConstraints } from './paymentInput';

export interface PaymentContext {
  network: Network;
  nowMs: number;
}

const MAX_EXPIRY_MS = Date.UTC(9999, 0);

/** An invoice can state any expiry, so the result is capped at one that `Date` can format. */
export function convertExpiryToMs(expiresAtSec: number): number {
  return Math.min(expiresAtSec * 1_000, MAX_EXPIRY_MS);
}

export function findConstraintError(
  { network, expiresAtMs }: PaymentConstraints,
  context: PaymentContext,
): 'wrong_network' | 'expired_invoice' | null {
  if (network !== undefined && network !== context.network) return 'wrong_network';
  return context.nowMs >= (expiresAtMs ?? Infinity) ? 'expired_invoice' : null;
}
