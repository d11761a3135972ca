import * as v from 'valibot';

import { calculateInputFee, swapTermsSchema } from '../history/swapOrder';
import { balanceKindSchema, bigintSchema } from '../money/moneySchemas';
import { splitDebit, type Debit } from '../money/networkUnits';
import { paymentDetailsSchema } from './paymentLabel';

const recipientSchema = v.variant('kind', [
  v.object({ kind: v.literal('bolt11'), invoice: v.string(), hasAmount: v.boolean() }),
  v.object({ kind: v.literal('spark_address'), address: v.string(), publicKey: v.string() }),
  v.object({ kind: v.literal('spark_invoice'), invoice: v.string(), publicKey: v.string() }),
]);

const swapQuoteSchema = v.object({
  ...swapTermsSchema.entries,
  quoteId: v.string(),
  readToken: v.optional(v.string()),
});

export type SwapQuote = v.InferOutput<typeof swapQuoteSchema>;

const transferPlanSchema = v.object({
  balance: balanceKindSchema,
  recipient: recipientSchema,
  amountUnits: bigintSchema,
  /** The most that the network may charge on top of `amountUnits`. */
  maxFeeUnits: bigintSchema,
  /** Set when `recipient` is the deposit address of a swap. */
  swap: v.optional(swapQuoteSchema),
  /** As in `Transfer`. For a swap, that of the invoice which Orchestra pays. */
  paymentHash: v.optional(v.string()),
  details: paymentDetailsSchema,
});

/** The one transfer that a confirmed quote makes. */
export type TransferPlan = v.InferOutput<typeof transferPlanSchema>;

export const attemptSchema = v.object({
  ...transferPlanSchema.entries,
  /** Also the idempotency key, and the id of the transaction. */
  id: v.string(),
  /** By the device's clock. */
  createdAtMs: v.number(),
  /**
   * `unconfirmed`: the transfer may or may not have reached the network. `accepted`: it did.
   * `expired`: it was refused late or left no trace in time, although a later trace overrides it.
   */
  state: v.picklist(['unconfirmed', 'accepted', 'expired']),
  /** Set only when the network or Orchestra has named it. */
  transferId: v.optional(v.string()),
  /** Rules out earlier, identical transfers without relying on the device's clock. */
  baseline: v.object({ networkTimeMs: v.number(), transferIds: v.array(v.string()) }),
});

/** A journal entry, written before any funds move. */
export type Attempt = v.InferOutput<typeof attemptSchema>;

export function getPlanTotalUnits(plan: TransferPlan): bigint {
  return plan.amountUnits + plan.maxFeeUnits;
}

export function getPlanDebit(plan: TransferPlan): Debit {
  const { balance, amountUnits, maxFeeUnits, swap } = plan;
  const feeUnits = swap ? calculateInputFee(balance, amountUnits, swap) : maxFeeUnits;
  return splitDebit(balance, getPlanTotalUnits(plan), feeUnits);
}
