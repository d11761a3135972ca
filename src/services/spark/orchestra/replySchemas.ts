import * as v from 'valibot';

const amountSchema = v.pipe(v.string(), v.digits(), v.toBigint());

export const errorReplySchema = v.object({ error: v.object({ code: v.string() }) });

export const estimateReplySchema = v.object({
  estimatedOut: v.pipe(amountSchema, v.minValue(1n)),
  totalFeeAmount: amountSchema,
  feeAsset: v.literal('USDB'),
  /** The assets that the swap passes through, from source to destination. */
  route: v.optional(v.array(v.string()), []),
});

export const quoteReplySchema = v.object({
  ...estimateReplySchema.entries,
  quoteId: v.string(),
  depositAddress: v.string(),
  amountIn: amountSchema,
  requiredAmountIn: v.nullish(amountSchema),
  readToken: v.nullish(v.string()),
});

const orderSchema = v.object({
  status: v.string(),
  destinationChain: v.nullish(v.string()),
  amountOut: v.nullish(amountSchema),
  totalFeeAmount: v.nullish(amountSchema),
  sourceTxHash: v.nullish(v.string()),
  sparkTxHash: v.nullish(v.string()),
  refundTxHash: v.nullish(v.string()),
  lightningPaymentHash: v.nullish(v.string()),
});

export const statusReplySchema = v.object({ order: orderSchema });

export const lookupReplySchema = v.object({
  operations: v.array(v.object({ operation: orderSchema })),
});

const routeLimitsSchema = v.object({
  orderNotionalUsd: v.nullish(
    v.object({ minCents: v.nullish(amountSchema), maxCents: v.nullish(amountSchema) }),
  ),
  exactIn: v.nullish(
    v.object({
      requestAmount: v.nullish(v.object({ minAmountSmallest: v.nullish(amountSchema) })),
    }),
  ),
});

export const limitsReplySchema = v.object({
  routes: v.array(
    v.object({
      sourceAsset: v.string(),
      destinationChain: v.string(),
      destinationAsset: v.string(),
      limits: routeLimitsSchema,
    }),
  ),
});

export type QuoteReply = v.InferOutput<typeof quoteReplySchema>;
export type OrderReply = v.InferOutput<typeof orderSchema>;
