import { v4 as generateUuid } from 'uuid';

import { divideRoundingToNearest } from '../../../domain/money/division';
import { getOtherBalanceKind, type BalanceKind, type Money } from '../../../domain/money/money';
import type { Network } from '../../../domain/network';
import { decodeSparkAddress } from '../../../domain/payment-input/sparkAddress';
import type { SwapQuote, TransferPlan } from '../../../domain/payments/attempt';
import { WalletError, type WalletErrorCode } from '../../../domain/walletError';
import type { OrchestraClient } from './orchestraClient';
import {
  estimateReplySchema,
  limitsReplySchema,
  quoteReplySchema,
  type QuoteReply,
} from './replySchemas';
import { convertFeeToUsdb } from './swapFee';

const ASSETS: Record<BalanceKind, string> = { cash: 'USDB', bitcoin: 'BTC' };
const LIMIT_ERROR_CODES: WalletErrorCode[] = ['swap_below_minimum', 'swap_above_maximum'];

/** An order whose price moves by more than this is refunded. */
const SLIPPAGE_BPS = 50;

export interface SwapRequest {
  from: BalanceKind;
  /** The exact input of a conversion, or the sats of `invoice`. */
  amountUnits: bigint;
  /** A BOLT11 invoice to pay. Without it, the output goes to the wallet's other balance. */
  invoice?: string;
}

type SwapParameters = Record<
  'sourceChain' | 'sourceAsset' | 'destinationChain' | 'destinationAsset' | 'amount' | 'amountMode',
  string
>;

function buildParameters({ from, amountUnits, invoice }: SwapRequest): SwapParameters {
  return {
    sourceChain: 'spark',
    sourceAsset: ASSETS[from],
    destinationChain: invoice ? 'lightning' : 'spark',
    destinationAsset: ASSETS[getOtherBalanceKind(from)],
    amount: amountUnits.toString(),
    amountMode: invoice ? 'exact_out' : 'exact_in',
  };
}

function matchesRequest(reply: QuoteReply, inputUnits: bigint, request: SwapRequest): boolean {
  const { sourceAsset, destinationAsset } = buildParameters(request);
  const hasSameAssets =
    reply.route.length === 0 ||
    (reply.route[0] === sourceAsset && reply.route.at(-1) === destinationAsset);
  const exactUnits = request.invoice ? reply.estimatedOut : inputUnits;
  const coversFee = request.from === 'bitcoin' || inputUnits > reply.totalFeeAmount;
  return hasSameAssets && exactUnits === request.amountUnits && coversFee;
}

/** Prices swaps. A quote moves no funds: its plan is the deposit that would start the order. */
export class SwapQuotes {
  constructor(
    private readonly client: OrchestraClient,
    private readonly wallet: { sparkAddress: string; network: Network },
  ) {}

  async planSwap(request: SwapRequest): Promise<TransferPlan & { swap: SwapQuote }> {
    const { sparkAddress, network } = this.wallet;
    const body = {
      ...buildParameters(request),
      recipientAddress: request.invoice ?? sparkAddress,
      refundAddress: sparkAddress,
      slippageBps: SLIPPAGE_BPS,
    };
    const reply = await this.client
      .request({ path: 'quote', post: { body, idempotencyKey: generateUuid() } }, quoteReplySchema)
      .catch((error: unknown) => this.rethrowWithLimit(error, request));

    const amountUnits = reply.requiredAmountIn ?? reply.amountIn;
    const deposit = decodeSparkAddress(reply.depositAddress);
    if (
      !deposit.ok ||
      deposit.value.network !== network ||
      !matchesRequest(reply, amountUnits, request)
    ) {
      throw new WalletError(
        'swap_invalid_reply',
        `quoteId=${reply.quoteId} differs from its request`,
      );
    }
    return {
      balance: request.from,
      recipient: {
        kind: 'spark_address',
        address: reply.depositAddress,
        publicKey: deposit.value.publicKey,
      },
      amountUnits,
      maxFeeUnits: 0n,
      swap: {
        destination: request.invoice ? 'lightning' : 'wallet',
        outputUnits: reply.estimatedOut,
        feeUsdbUnits: convertFeeToUsdb(reply, {
          from: request.from,
          inputUnits: amountUnits,
          outputUnits: reply.estimatedOut,
        }),
        quoteId: reply.quoteId,
        readToken: reply.readToken ?? undefined,
      },
      details: {},
    };
  }

  /** Returns what `usdbUnits` are worth at Orchestra's own rate, before its fee. */
  async estimateSats(usdbUnits: bigint): Promise<bigint> {
    const request = { from: 'cash', amountUnits: usdbUnits } as const;
    const reply = await this.client
      .request(
        { path: 'estimate', query: buildParameters(request), isPublic: true },
        estimateReplySchema,
      )
      .catch((error: unknown) => this.rethrowWithLimit(error, request));
    const outputUnits = reply.estimatedOut;
    const feeUnits = convertFeeToUsdb(reply, { from: 'cash', inputUnits: usdbUnits, outputUnits });
    if (feeUnits >= usdbUnits) {
      throw new WalletError(
        'swap_below_minimum',
        `feeUnits=${feeUnits} takes all of usdbUnits=${usdbUnits}`,
      );
    }
    return divideRoundingToNearest(outputUnits * usdbUnits, usdbUnits - feeUnits);
  }

  /** Orchestra's refusal of an amount does not state the limit, so that takes another request. */
  private async rethrowWithLimit(error: unknown, request: SwapRequest): Promise<never> {
    if (!(error instanceof WalletError) || !LIMIT_ERROR_CODES.includes(error.code)) throw error;
    const limit = await this.fetchLimit(error.code, request).catch(() => undefined);
    throw new WalletError(error.code, error.message, { limit });
  }

  private async fetchLimit(
    code: WalletErrorCode,
    request: SwapRequest,
  ): Promise<Money | undefined> {
    const { sourceChain, sourceAsset, destinationChain, destinationAsset } =
      buildParameters(request);
    const { routes } = await this.client.request(
      { path: 'limits', query: { sourceChain } },
      limitsReplySchema,
    );
    const limits = routes.find(
      (route) =>
        route.sourceAsset === sourceAsset &&
        route.destinationChain === destinationChain &&
        route.destinationAsset === destinationAsset,
    )?.limits;

    const minUnits = limits?.exactIn?.requestAmount?.minAmountSmallest ?? 0n;
    if (request.from === 'bitcoin' && request.amountUnits < minUnits) {
      return { kind: 'bitcoin', amountMinor: minUnits };
    }
    const cents =
      limits?.orderNotionalUsd?.[code === 'swap_below_minimum' ? 'minCents' : 'maxCents'];
    return cents ? { kind: 'cash', amountMinor: cents } : undefined;
  }
}
