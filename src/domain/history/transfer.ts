import * as v from 'valibot';

import { balanceKindSchema, bigintSchema } from '../money/moneySchemas';

export const transferSchema = v.object({
  /** A Spark transfer id, or the hash of a token transaction. */
  id: v.string(),
  balance: balanceKindSchema,
  method: v.picklist(['spark', 'lightning']),
  /** By the network's clock, as is `updatedAtMs`. */
  createdAtMs: v.number(),
  updatedAtMs: v.number(),
  /** `internal` is from the wallet to itself, such as the SDK's consolidation of token outputs. */
  direction: v.picklist(['incoming', 'outgoing', 'internal']),
  /** `refunding` has failed, and its funds are still locked. */
  status: v.picklist(['pending', 'completed', 'refunding', 'failed']),
  /** Includes `feeUnits`. */
  totalUnits: bigintSchema,
  feeUnits: bigintSchema,
  /** Set on an outgoing Spark transfer. */
  receiverPublicKey: v.optional(v.string()),
  /** Identifies the invoice: a BOLT11 payment hash, or the SHA-256 of a Spark invoice. */
  paymentHash: v.optional(v.string()),
  memo: v.optional(v.string()),
  preimage: v.optional(v.string()),
});

/** One movement of funds, as the wallet network reports it. */
export type Transfer = v.InferOutput<typeof transferSchema>;

export function isTransferFinal({ status }: Transfer): boolean {
  return status === 'completed' || status === 'failed';
}

/** Funds leave the balance as soon as a send starts, and enter it only when a receipt completes. */
export function getTransferChange({ direction, status, totalUnits }: Transfer): bigint {
  if (direction === 'outgoing') return status === 'failed' ? 0n : -totalUnits;
  return status === 'completed' ? totalUnits : 0n;
}

/** Returns a time that the network's clock is known to have reached. */
export function getNewestTimeMs(transfers: Transfer[]): number {
  return transfers.reduce((newestMs, { createdAtMs }) => Math.max(newestMs, createdAtMs), 0);
}
