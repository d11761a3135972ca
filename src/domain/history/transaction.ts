import type { BalanceKind, Money } from '../money/money';

export const TRANSACTION_KINDS = [
  'send',
  'receive',
  'convert',
  'card_topup',
  'chain_topup',
] as const;
export const TRANSACTION_STATUSES = ['pending', 'completed', 'failed', 'expired'] as const;

export type TransactionKind = (typeof TRANSACTION_KINDS)[number];
export type TransactionStatus = (typeof TRANSACTION_STATUSES)[number];

/** One row of history: one user action, however many network transfers it took. */
export interface Transaction {
  /** For a top-up, the id of the purchase or deposit on the backend. */
  id: string;
  kind: TransactionKind;
  /** The debited balance of a send or conversion; otherwise the credited one. */
  balance: BalanceKind;
  /** Never negative. A send or conversion debits `amountMinor + feeMinor`; the others credit `amountMinor`. */
  amountMinor: bigint;
  feeMinor: bigint;
  status: TransactionStatus;
  createdAt: string;
  settledAt?: string;
  /** A name or address to display. For a chain top-up, the token and network: `USDT on Tron`. */
  counterparty?: string;
  /** A payment input that pays the same payee again. */
  reusableTarget?: string;
  memo?: string;
  /** The user's private note, which never leaves the device. */
  note?: string;
  /** The payment hash, transfer id or top-up id, for support and receipts. */
  externalRef?: string;
  /** What a swap delivers: the other side of a conversion, or the sats paid from Digital Cash. */
  output?: Money;
  /** The proof of a completed Lightning payment. */
  preimage?: string;
  /** The transaction failed and its funds have not come back yet. */
  isRefundPending?: boolean;
  /** The exact, signed effect on each balance, in sats and USDB base units (6 decimals). */
  changeUnits: Record<BalanceKind, bigint>;
}
