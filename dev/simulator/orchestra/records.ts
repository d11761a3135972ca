import type { ContentfulStatusCode } from 'hono/utils/http-status';

import type { InvoiceRecord } from '../ledger/records';

export type SwapAsset = 'BTC' | 'USDB';

export interface SwapRoute {
  sourceChain: 'spark';
  sourceAsset: SwapAsset;
  destinationChain: 'spark' | 'lightning';
  destinationAsset: SwapAsset;
}

/** Amounts in base units. The fee is in USDB, and the other two amounts already account for it. */
export interface SwapAmounts {
  amountIn: bigint;
  amountOut: bigint;
  feeAmount: bigint;
}

export interface SwapDeposit {
  asset: SwapAsset;
  amount: bigint;
  senderKey: string;
  transactionId: string;
}

export interface OrderRecord {
  id: string;
  status:
    'processing' | 'swapping' | 'delivering' | 'completed' | 'refunding' | 'refunded' | 'failed';
  readToken: string;
  deposit: SwapDeposit;
  amounts: SwapAmounts;
  createdAtMs: number;
  updatedAtMs: number;
  deliveryTransactionId?: string;
  refundTransactionId?: string;
  errorCode?: string;
}

export interface QuoteRecord {
  id: string;
  route: SwapRoute;
  amounts: SwapAmounts;
  readToken: string;
  depositAddress: string;
  recipientAddress: string;
  /** The recipient of a conversion, or the refund address of a Lightning payment. */
  walletKey: string;
  refundKey?: string;
  /** Present if the destination is Lightning. */
  invoice?: InvoiceRecord;
  expiresAtMs: number;
  /** Only one deposit becomes an order. Any other is lost. */
  deposits: SwapDeposit[];
  order?: OrderRecord;
}

export interface Reply {
  status: ContentfulStatusCode;
  body: object;
}

export interface StoredReply extends Reply {
  requestBody: string;
}
