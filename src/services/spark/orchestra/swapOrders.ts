import * as v from 'valibot';

import type { SwapOrder } from '../../../domain/history/swapOrder';
import type { SwapQuote } from '../../../domain/payments/attempt';
import { OrchestraRefusal, type OrchestraClient } from './orchestraClient';
import { lookupReplySchema, statusReplySchema, type OrderReply } from './replySchemas';
import { convertFeeToUsdb } from './swapFee';

/** Any other status, an unknown one included, can still end either way. */
const ORDER_STATUSES: Partial<Record<string, SwapOrder['status']>> = {
  completed: 'completed',
  refunding: 'refunding',
  failed: 'refunding',
  expired: 'refunding',
  refunded: 'refunded',
  // A stablecoin was sent back instead of the requested output.
  fallback_delivered: 'refunded',
};

const DESTINATIONS: Partial<Record<string, SwapOrder['destination']>> = {
  spark: 'wallet',
  lightning: 'lightning',
};

/** A completed order can have a refund too, of the input that it did not need. */
function getOrderStatus({ status, refundTxHash }: OrderReply): SwapOrder['status'] {
  if (refundTxHash && status !== 'completed') return 'refunded';
  return ORDER_STATUSES[status] ?? 'pending';
}

function convertOrder(
  order: OrderReply,
  depositTransferId: string,
  destination: SwapOrder['destination'],
): SwapOrder {
  const { amountIn: inputUnits, amountOut: outputUnits, feeAsset } = order;
  const from = order.sourceAsset === 'BTC' ? 'bitcoin' : 'cash';
  const fee = { feeAsset, totalFeeAmount: order.totalFeeAmount ?? order.feeAmount };
  const status = getOrderStatus(order);
  const returnTransferId =
    destination === 'wallet' && status === 'completed'
      ? (order.sparkTxHash ?? order.destinationTxHash)
      : order.refundTxHash;
  return {
    destination,
    outputUnits,
    feeUsdbUnits: convertFeeToUsdb(fee, { from, inputUnits, outputUnits }),
    status,
    depositTransferId,
    returnTransferId: returnTransferId || undefined,
    paymentHash: order.lightningPaymentHash ?? undefined,
  };
}

function hasHttpStatus(error: unknown, ...statuses: number[]): boolean {
  return error instanceof OrchestraRefusal && statuses.includes(error.status);
}

/** Follows the orders that deposits have started. */
export class SwapOrders {
  constructor(private readonly client: OrchestraClient) {}

  /** Only speeds the order up: Orchestra also detects deposits by itself. */
  async submitDeposit(
    quoteId: string,
    sparkTxHash: string,
    sourceSparkAddress: string,
  ): Promise<void> {
    const post = {
      body: { quoteId, sparkTxHash, sourceSparkAddress },
      idempotencyKey: `submit:${quoteId}`,
    };
    await this.client.request({ path: 'submit', post }, v.unknown());
  }

  /** Returns `null` while Orchestra has seen no deposit for `quote`. */
  async fetchOrderOfQuote(quote: SwapQuote): Promise<SwapOrder | null> {
    const order = await this.fetchStatus(quote);
    // The explorer can leave the fee and the output out, and then the quoted ones stand.
    return (
      order && {
        ...order,
        outputUnits: order.outputUnits || quote.outputUnits,
        feeUsdbUnits: order.feeUsdbUnits || quote.feeUsdbUnits,
      }
    );
  }

  /** Returns `null` if `transferId` is no deposit of a swap between the kinds that Twofold makes. */
  async fetchOrderOfDeposit(transferId: string): Promise<SwapOrder | null> {
    const orders = await this.searchOrders(transferId);
    return orders.find(({ depositTransferId }) => depositTransferId === transferId) ?? null;
  }

  private async fetchStatus({
    quoteId,
    readToken,
    destination,
  }: SwapQuote): Promise<SwapOrder | null> {
    try {
      const { order } = await this.client.request(
        { path: 'status', query: { quoteId }, readToken },
        statusReplySchema,
      );
      return order.sourceTxHash ? convertOrder(order, order.sourceTxHash, destination) : null;
    } catch (error) {
      if (hasHttpStatus(error, 404)) return null;
      // Read tokens expire and keys are revoked, and the explorer needs neither.
      if (hasHttpStatus(error, 401, 403)) return (await this.searchOrders(quoteId))[0] ?? null;
      throw error;
    }
  }

  private async searchOrders(id: string): Promise<SwapOrder[]> {
    try {
      const request = { path: '/v1/explorer/operations', query: { q: id }, isPublic: true };
      const { operations } = await this.client.request(request, lookupReplySchema);
      return operations.flatMap(({ operation }) => {
        const destination = DESTINATIONS[String(operation.destinationChain)];
        return operation.sourceTxHash && destination
          ? [convertOrder(operation, operation.sourceTxHash, destination)]
          : [];
      });
    } catch (error) {
      if (hasHttpStatus(error, 400, 404)) return [];
      throw error;
    }
  }
}
