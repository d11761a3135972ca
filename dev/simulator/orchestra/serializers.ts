import { USDB_TOKEN_IDENTIFIER } from '../constants';
import { encodeAddress } from '../spark/address';
import {
  FEE_BPS,
  MAX_NOTIONAL_CENTS,
  MIN_NOTIONAL_CENTS,
  MIN_SOURCE_SATS,
  getAmountMode,
} from './pricing';
import type { OrderRecord, QuoteRecord, SwapAsset, SwapRoute } from './records';

function serializeAsset(chain: string, asset: SwapAsset): object {
  return asset === 'USDB'
    ? { chain, asset, contractAddress: USDB_TOKEN_IDENTIFIER, decimals: 6, chainId: null }
    : { chain, asset, contractAddress: null, decimals: 8, chainId: null };
}

export function serializeRoute(route: SwapRoute): object {
  const isExactOut = getAmountMode(route) === 'exact_out';
  const minCents = MIN_NOTIONAL_CENTS.toString();
  const maxCents = MAX_NOTIONAL_CENTS.toString();
  const supportedMode = {
    supported: true,
    requestAmount: {
      minAmountSmallest: route.sourceAsset === 'BTC' ? MIN_SOURCE_SATS.toString() : null,
      maxAmountSmallest: null,
      minUsdCents: minCents,
      maxUsdCents: maxCents,
    },
  };
  const unsupportedMode = { supported: false, requestAmount: null };
  return {
    ...route,
    exactOutEligible: isExactOut,
    source: serializeAsset(route.sourceChain, route.sourceAsset),
    destination: serializeAsset(route.destinationChain, route.destinationAsset),
    limits: {
      orderNotionalUsd: { minCents, maxCents },
      exactIn: isExactOut ? unsupportedMode : supportedMode,
      exactOut: isExactOut ? supportedMode : unsupportedMode,
      constraints: [],
    },
  };
}

export function serializeEstimate({
  route,
  amounts,
}: Pick<QuoteRecord, 'route' | 'amounts'>): object {
  const amountMode = getAmountMode(route);
  return {
    amountMode,
    estimatedOut: amounts.amountOut.toString(),
    requiredAmountIn: amountMode === 'exact_out' ? amounts.amountIn.toString() : undefined,
    feeAmount: amounts.feeAmount.toString(),
    totalFeeAmount: amounts.feeAmount.toString(),
    feeBps: Number(FEE_BPS),
    feeAsset: 'USDB',
    feeAssetDetails: serializeAsset('spark', 'USDB'),
    route: [route.sourceAsset, route.destinationAsset],
  };
}

export function serializeQuote(quote: QuoteRecord): object {
  return {
    ...serializeEstimate(quote),
    quoteId: quote.id,
    depositAddress: quote.depositAddress,
    amountIn: quote.amounts.amountIn.toString(),
    expiresAt: new Date(quote.expiresAtMs).toISOString(),
    readToken: quote.readToken,
  };
}

/** The explorer's view of an order, which has no addresses. */
export function serializeRedactedOrder(quote: QuoteRecord, order: OrderRecord): object {
  const isCompleted = order.status === 'completed';
  const updatedAt = new Date(order.updatedAtMs).toISOString();
  return {
    ...quote.route,
    id: order.id,
    quoteId: quote.id,
    status: order.status,
    amountIn: order.deposit.amount.toString(),
    amountOut: isCompleted ? order.amounts.amountOut.toString() : null,
    feeBps: Number(FEE_BPS),
    feeAmount: order.amounts.feeAmount.toString(),
    totalFeeAmount: order.amounts.feeAmount.toString(),
    feeAsset: 'USDB',
    sourceTxHash: order.deposit.transactionId,
    sparkTxHash: order.deliveryTransactionId ?? null,
    destinationTxHash: order.deliveryTransactionId ?? null,
    lightningPaymentHash: isCompleted && quote.invoice ? quote.invoice.paymentHash : null,
    refundAsset: order.refundTransactionId ? order.deposit.asset : null,
    refundAmount: order.refundTransactionId ? order.deposit.amount.toString() : null,
    refundTxHash: order.refundTransactionId ?? null,
    errorCode: order.errorCode ?? null,
    createdAt: new Date(order.createdAtMs).toISOString(),
    updatedAt,
    completedAt: isCompleted ? updatedAt : null,
  };
}

export function serializeOrder(quote: QuoteRecord, order: OrderRecord): object {
  return {
    ...serializeRedactedOrder(quote, order),
    sourceAddress: encodeAddress(order.deposit.senderKey),
    depositAddress: quote.depositAddress,
    recipientAddress: quote.recipientAddress,
  };
}
