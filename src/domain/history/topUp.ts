import * as v from 'valibot';

import { bigintSchema } from '../money/moneySchemas';
import { cardPurchaseSchema } from '../top-up/cardPurchase';
import { chainDepositSchema } from '../top-up/chainDeposit';
import { TRANSACTION_STATUSES } from './transaction';

const LATE_PAYMENT_WINDOW_MS = 60 * 60_000;

export const topUpSchema = v.object({
  id: v.string(),
  kind: v.picklist(['card_topup', 'chain_topup']),
  status: v.picklist(TRANSACTION_STATUSES),
  expectedCents: bigintSchema,
  feeCents: bigintSchema,
  createdAtMs: v.number(),
  /** The token and network of a chain top-up. */
  source: v.optional(v.string()),
  /** The transfer that delivered the funds. */
  transferId: v.optional(v.string()),
  /** One of these, by `kind`: what the status screen shows while the backend is unreachable. */
  purchase: v.optional(cardPurchaseSchema),
  deposit: v.optional(chainDepositSchema),
});

/** A card purchase or chain deposit, as the backend reports it. */
export type TopUp = v.InferOutput<typeof topUpSchema>;

/** A top-up that was recently cancelled or expired may have been paid all the same. */
export function isAwaitingDelivery({ status, createdAtMs }: TopUp, nowMs: number): boolean {
  return (
    status === 'pending' || (status === 'expired' && nowMs - createdAtMs < LATE_PAYMENT_WINDOW_MS)
  );
}
