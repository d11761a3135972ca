export interface LightningSendRecord {
  id: string;
  status:
    | 'LIGHTNING_PAYMENT_INITIATED'
    | 'TRANSFER_COMPLETED'
    | 'LIGHTNING_PAYMENT_FAILED'
    | 'USER_SWAP_RETURNED';
  encodedInvoice: string;
  amountSats: bigint;
  feeSats: bigint;
  transferId: string;
  createdAtMs: number;
  updatedAtMs: number;
  preimage?: string;
}

export interface InvoiceDetails {
  encodedInvoice: string;
  paymentHash: string;
  /** 0 if the payer chooses the amount. */
  amountMsat: bigint;
  memo?: string;
  createdAtMs: number;
  expiresAtMs: number;
}

export interface LightningReceiveRecord extends InvoiceDetails {
  id: string;
  status: 'INVOICE_CREATED' | 'LIGHTNING_PAYMENT_RECEIVED' | 'TRANSFER_COMPLETED';
  receiverKey: string;
  payment?: { transferId: string; amountSats: bigint; preimage: string; paidAtMs: number };
}

export interface TransferRecord {
  id: string;
  type: 'TRANSFER' | 'PREIMAGE_SWAP';
  /** `SENDER_KEY_TWEAKED` is final for the sender, and lasts until the receiver claims. */
  status: 'SENDER_KEY_TWEAK_PENDING' | 'SENDER_KEY_TWEAKED' | 'COMPLETED' | 'RETURNED';
  senderKey: string;
  receiverKey: string;
  amountSats: bigint;
  createdAtMs: number;
  updatedAtMs: number;
  expiresAtMs?: number;
  sparkInvoice?: string;
  lightningSend?: LightningSendRecord;
  lightningReceive?: LightningReceiveRecord;
}

interface OutputReference {
  transactionHash: string;
  index: number;
}

export interface TokenTransactionRecord {
  hash: string;
  tokenIdentifier: string;
  /** Empty for a mint. */
  inputs: OutputReference[];
  outputs: { id: string; ownerKey: string; amount: bigint }[];
  createdAtMs: number;
  sparkInvoice?: string;
}

/** `hold` keeps payments pending until the invoice is released. */
export type InvoiceOutcome = 'succeed' | 'fail' | 'hold';

export interface InvoiceRecord extends InvoiceDetails {
  preimage: string;
  outcome: InvoiceOutcome;
  paidSats: bigint;
  /** Payments submitted, refused duplicates included. An idempotent replay does not count. */
  attemptCount: number;
  /** The latest transfer that a Spark wallet locked to pay the invoice. */
  latestTransfer?: TransferRecord;
  /** Present if the invoice pays a Spark wallet. */
  lightningReceive?: LightningReceiveRecord;
}

export interface HistoryEntry<Row> {
  row: Row;
  isVisible: boolean;
}

export interface WalletRecord {
  identityKey: string;
  /** Includes `swappingSats`. */
  claimedSats: bigint;
  /** Unavailable during a leaf swap. */
  swappingSats: bigint;
  /** Locked in Lightning sends that have not settled. */
  lockedSats: bigint;
  /** A transfer is claimed on the wallet's first request after it becomes visible. */
  unclaimedTransfers: Set<HistoryEntry<TransferRecord>>;
  unspentOutputs: (OutputReference & { tokenIdentifier: string; amount: bigint })[];
  areTokenOutputsLocked: boolean;
  /** Both histories are ordered oldest first. */
  transfers: HistoryEntry<TransferRecord>[];
  tokenTransactions: HistoryEntry<TokenTransactionRecord>[];
  transfersByIdempotencyKey: Map<string, TransferRecord>;
  isPrivacyEnabled: boolean;
  /** Overrides the ledger's price in this wallet's swaps. */
  priceCents?: bigint;
}
