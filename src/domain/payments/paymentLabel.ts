import * as v from 'valibot';

import type { SuccessAction } from '../lnurl/lnurl';

const successActionSchema: v.GenericSchema<SuccessAction> = v.variant('tag', [
  v.object({ tag: v.literal('message'), message: v.string() }),
  v.object({ tag: v.literal('url'), description: v.string(), url: v.string() }),
  v.object({
    tag: v.literal('aes'),
    description: v.string(),
    ciphertext: v.string(),
    iv: v.string(),
  }),
]);

export const paymentDetailsSchema = v.object({
  /** A name or address to display. For a chain top-up, the token and network: `USDT on Tron`. */
  counterparty: v.optional(v.string()),
  /** A payment input that pays the same payee again. */
  reusableTarget: v.optional(v.string()),
  memo: v.optional(v.string()),
  successAction: v.optional(successActionSchema),
});

/** What only this device knows about a payment. It does not survive a restore. */
export type PaymentDetails = v.InferOutput<typeof paymentDetailsSchema>;

export const paymentLabelSchema = v.object({
  /** The id of the attempt, which stays the id of the transaction. */
  id: v.string(),
  transferId: v.string(),
  paymentHash: v.optional(v.string()),
  isSwap: v.boolean(),
  details: paymentDetailsSchema,
});

/** What remains of an attempt once it has settled and left the journal. */
export type PaymentLabel = v.InferOutput<typeof paymentLabelSchema>;
