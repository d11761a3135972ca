import * as v from 'valibot';

import {
  balanceKindSchema,
  bigintSchema,
  moneySchema,
  unitsByBalanceSchema,
} from '../money/moneySchemas';
import { paymentDetailsSchema } from '../payments/paymentLabel';

const TRANSACTION_KINDS = ['send', 'receive', 'convert', 'card_topup', 'chain_topup'] as const;
export const TRANSACTION_STATUSES = ['pending', 'completed', 'failed', 'expired'] as const;

export type TransactionKind = (typeof TRANSACTION_KINDS)[number];
export type TransactionStatus = (typeof TRANSACTION_STATUSES)[number];

export const transactionSchema = v.object({
  ...paymentDetailsSchema.entries,
  /** For a top-up, the id of the purchase or deposit on the backend. */
  id: v.string(),
  kind: v.picklist(TRANSACTION_KINDS),
  /** The debited balance of a send or conversion; otherwise the credited one. */
  balance: balanceKindSchema,
  /** Never negative. A send or conversion debits amount plus fee; the others credit the amount. */
  amountMinor: bigintSchema,
  feeMinor: bigintSchema,
  status: v.picklist(TRANSACTION_STATUSES),
  createdAt: v.string(),
  settledAt: v.optional(v.string()),
  /** The user's private note, which never leaves the device. */
  note: v.optional(v.string()),
  /** The payment hash, transfer id or top-up id, for support and receipts. */
  externalRef: v.optional(v.string()),
  /** What a swap delivers: the other side of a conversion, or the sats paid from Digital Cash. */
  output: v.optional(moneySchema),
  /** The proof of a completed Lightning payment. */
  preimage: v.optional(v.string()),
  /** The transaction failed and its funds have not come back yet. */
  isRefundPending: v.optional(v.boolean()),
  /** The exact, signed effect on each balance, in sats and USDB base units (6 decimals). */
  changeUnits: unitsByBalanceSchema,
});

/** One row of history: one user action, however many network transfers it took. */
export type Transaction = v.InferOutput<typeof transactionSchema>;
