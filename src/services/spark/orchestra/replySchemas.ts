import * as v from 'valibot';

const amountSchema = v.pipe(v.string(), v.digits(), v.toBigint());

const assetSchema = v.pipe(v.string(), v.toUpperCase());
/** The SDK gives every id and hash in lower case. */
const hashSchema = v.pipe(v.string(), v.toLowerCase());

/** Orchestra's clients know three forms: `['BTC', 'USDB']`, `['BTC->USDB']` and `'spark:BTC->spark:USDB'`. */
const routeSchema = v.pipe(
  v.nullish(v.union([v.string(), v.array(v.string())]), []),
  v.transform(
    (route): string[] =>
      String(route)
        .replace(/\w+:/g, '')
        .toUpperCase()
        .match(/[\w.]+/g) ?? [],
  ),
);

export const errorReplySchema = v.object({ error: v.object({ code: v.string() }) });

export const estimateReplySchema = v.object({
  estimatedOut: v.pipe(amountSchema, v.minValue(1n)),
  totalFeeAmount: amountSchema,
  feeAsset: v.pipe(assetSchema, v.picklist(['USDB', 'USDC', 'BTC'])),
  /** The assets that the swap passes through, from source to destination. */
  route: routeSchema,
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
  sourceAsset: v.nullish(assetSchema),
  amountIn: v.nullish(amountSchema, '0'),
  amountOut: v.nullish(amountSchema, '0'),
  feeAsset: v.nullish(assetSchema, 'USDB'),
  feeAmount: v.nullish(amountSchema, '0'),
  totalFeeAmount: v.nullish(amountSchema),
  sourceTxHash: v.nullish(hashSchema),
  sparkTxHash: v.nullish(hashSchema),
  destinationTxHash: v.nullish(hashSchema),
  refundTxHash: v.nullish(hashSchema),
  lightningPaymentHash: v.nullish(hashSchema),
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
