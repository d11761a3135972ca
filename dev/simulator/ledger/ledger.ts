import type { ActiveFault } from '../faults';
import type { LightningAddressRecord, VoucherRecord } from '../merchants/records';
import type { QuoteRecord, StoredReply } from '../orchestra/records';
import type {
  InvoiceRecord,
  LightningReceiveRecord,
  TokenTransactionRecord,
  WalletRecord,
} from './records';
import type { ScheduledTask } from './scheduler';

const DEFAULT_PRICE_CENTS = 6_500_012n;

/** All simulator state. It holds only data, so that `v8.serialize` can persist it. */
export interface Ledger {
  /** The time of the request or task being processed. */
  nowMs: number;
  randomSeed: string;
  randomCounter: number;
  keyPairCount: number;
  /** The price of 1 BTC in US cents. */
  priceCents: bigint;
  tasks: ScheduledTask[];
  faults: ActiveFault[];
  walletsByKey: Map<string, WalletRecord>;
  /** Ordered by latest connection. */
  connectedWallets: Set<WalletRecord>;
  invoicesByHash: Map<string, InvoiceRecord>;
  lightningReceivesById: Map<string, LightningReceiveRecord>;
  tokenTransactionsByHash: Map<string, TokenTransactionRecord>;
  paidSparkInvoices: Set<string>;
  quotesByDepositKey: Map<string, QuoteRecord>;
  /** Keyed by quote id, order id and each transaction id of the order. */
  quotesByReference: Map<string, QuoteRecord>;
  orchestraReplies: Map<string, StoredReply>;
  topUpHashesByIdempotencyKey: Map<string, string>;
  lightningAddresses: Map<string, LightningAddressRecord>;
  vouchersById: Map<string, VoucherRecord>;
}

export function createLedger(randomSeed: string, nowMs: number): Ledger {
  return {
    nowMs,
    randomSeed,
    randomCounter: 0,
    keyPairCount: 0,
    priceCents: DEFAULT_PRICE_CENTS,
    tasks: [],
    faults: [],
    walletsByKey: new Map(),
    connectedWallets: new Set(),
    invoicesByHash: new Map(),
    lightningReceivesById: new Map(),
    tokenTransactionsByHash: new Map(),
    paidSparkInvoices: new Set(),
    quotesByDepositKey: new Map(),
    quotesByReference: new Map(),
    orchestraReplies: new Map(),
    topUpHashesByIdempotencyKey: new Map(),
    lightningAddresses: new Map(),
    vouchersById: new Map(),
  };
}

/** Spark has no registration, so every identity key has a wallet, empty at first. */
export function getWallet(ledger: Ledger, identityKey: string): WalletRecord {
  const wallet = ledger.walletsByKey.get(identityKey) ?? {
    identityKey,
    claimedSats: 0n,
    swappingSats: 0n,
    lockedSats: 0n,
    unclaimedTransfers: new Set(),
    unspentOutputs: [],
    areTokenOutputsLocked: false,
    transfers: [],
    tokenTransactions: [],
    transfersByIdempotencyKey: new Map(),
    isPrivacyEnabled: false,
  };
  ledger.walletsByKey.set(identityKey, wallet);
  return wallet;
}
