import * as v from 'valibot';

import { divideRoundingToNearest } from '../money/division';
import type { BalanceKind } from '../money/money';
import { bigintSchema } from '../money/moneySchemas';

export const swapTermsSchema = v.object({
  /** `wallet` is a conversion; `lightning` pays an invoice from Digital Cash. */
  destination: v.picklist(['wallet', 'lightning']),
  outputUnits: bigintSchema,
  /** Valued in USDB, whichever way the swap goes. */
  feeUsdbUnits: bigintSchema,
});

export type SwapTerms = v.InferOutput<typeof swapTermsSchema>;

const swapOrderSchema = v.object({
  ...swapTermsSchema.entries,
  /** `refunding` has failed, and has not returned the deposit yet. */
  status: v.picklist(['pending', 'completed', 'refunding', 'refunded']),
  depositTransferId: v.string(),
  /** The transfer back to this wallet: the output of a conversion, or a refund. */
  returnTransferId: v.optional(v.string()),
  paymentHash: v.optional(v.string()),
});

/** One swap, as Orchestra reports it. `outputUnits` can be 0 until it completes. */
export type SwapOrder = v.InferOutput<typeof swapOrderSchema>;

export const swapLookupSchema = v.object({
  id: v.string(),
  order: v.nullable(swapOrderSchema),
});

/** The order that the outgoing transfer `id` funded, or `null` if it funded none. */
export type SwapLookup = v.InferOutput<typeof swapLookupSchema>;

export function isSwapOrderFinal({ status }: SwapOrder): boolean {
  return status === 'completed' || status === 'refunded';
}

export function hasPaidInvoice(order: SwapOrder | undefined): boolean {
  return order?.status === 'completed' && order.destination === 'lightning';
}

/** Returns the part of `inputUnits` that pays the fee. */
export function calculateInputFee(
  source: BalanceKind,
  inputUnits: bigint,
  terms: SwapTerms,
): bigint {
  const { outputUnits, feeUsdbUnits } = terms;
  if (source === 'cash') return feeUsdbUnits;
  if (outputUnits === 0n) return 0n;
  return divideRoundingToNearest(inputUnits * feeUsdbUnits, outputUnits + feeUsdbUnits);
}
