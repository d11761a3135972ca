import { decode, encode, sign } from 'bolt11';

import { MSAT_PER_SAT, divideRoundingUp } from './arithmetic';
import { PROVIDER_KEY } from './identityKeys';
import { getWallet } from './ledger';
import type { Ledger } from './ledger';
import { generateHex, generateUuid, hashData } from './random';
import type {
  InvoiceDetails,
  InvoiceOutcome,
  InvoiceRecord,
  LightningReceiveRecord,
} from './records';
import { creditSats, startLeafSwap } from './sats';

const REGTEST = { bech32: 'bcrt', pubKeyHash: 111, scriptHash: 196, validWitnessVersions: [0, 1] };
const NODE_PRIVATE_KEY = hashData('lightning-node');
const DEFAULT_EXPIRY_SEC = 3_600;

export interface InvoiceOptions {
  /** Omit both amounts for an invoice whose payer chooses the amount. */
  amountSats?: bigint;
  amountMsat?: bigint;
  memo?: string;
  descriptionHash?: string;
  expirySec?: number;
  /** Backdates the invoice. With `ageSec` above `expirySec` it is already expired. */
  ageSec?: number;
  outcome?: InvoiceOutcome;
}

function registerInvoice(
  ledger: Ledger,
  details: InvoiceDetails,
  preimage: string,
  outcome: InvoiceOutcome = 'succeed',
): InvoiceRecord {
  const invoice = { ...details, preimage, outcome, paidSats: 0n, attemptCount: 0 };
  ledger.invoicesByHash.set(invoice.paymentHash, invoice);
  return invoice;
}

export function issueInvoice(ledger: Ledger, options: InvoiceOptions): InvoiceRecord {
  const { memo, descriptionHash, expirySec = DEFAULT_EXPIRY_SEC, ageSec = 0 } = options;
  const amountMsat = options.amountMsat ?? (options.amountSats ?? 0n) * MSAT_PER_SAT;
  const preimage = generateHex(ledger);
  const paymentHash = hashData(Buffer.from(preimage, 'hex'));
  const timestamp = Math.floor(ledger.nowMs / 1000) - ageSec;
  const unsigned = encode({
    network: REGTEST,
    millisatoshis: amountMsat > 0n ? amountMsat.toString() : undefined,
    timestamp,
    tags: [
      { tagName: 'payment_hash', data: paymentHash },
      { tagName: 'payment_secret', data: generateHex(ledger) },
      descriptionHash
        ? { tagName: 'purpose_commit_hash', data: descriptionHash }
        : { tagName: 'description', data: memo ?? '' },
      { tagName: 'expire_time', data: expirySec },
    ],
  });
  const details = {
    encodedInvoice: String(sign(unsigned, NODE_PRIVATE_KEY).paymentRequest),
    paymentHash,
    amountMsat,
    memo,
    createdAtMs: timestamp * 1000,
    expiresAtMs: (timestamp + expirySec) * 1000,
  };
  return registerInvoice(ledger, details, preimage, options.outcome);
}

/** Issues an invoice that pays the wallet `receiverKey`, whether or not it is online. */
export function issueWalletInvoice(
  ledger: Ledger,
  receiverKey: string,
  options: InvoiceOptions,
): LightningReceiveRecord {
  const invoice = issueInvoice(ledger, options);
  const { encodedInvoice, paymentHash, amountMsat, memo, createdAtMs, expiresAtMs } = invoice;
  const details = { encodedInvoice, paymentHash, amountMsat, memo, createdAtMs, expiresAtMs };
  const id = `SparkLightningReceiveRequest:${generateUuid(ledger)}`;
  invoice.lightningReceive = { ...details, id, status: 'INVOICE_CREATED', receiverKey };
  ledger.lightningReceivesById.set(id, invoice.lightningReceive);
  return invoice.lightningReceive;
}

/**
 * Returns the record of a BOLT11 invoice, or throws if it does not decode. An invoice from another
 * encoder is registered as payable, with a preimage that cannot match its payment hash.
 */
export function resolveInvoice(ledger: Ledger, encodedInvoice: string): InvoiceRecord {
  // Decoding recovers the payee's key, which takes milliseconds.
  for (const invoice of ledger.invoicesByHash.values()) {
    if (invoice.encodedInvoice === encodedInvoice) return invoice;
  }
  const { tagsObject, millisatoshis, timestamp = 0 } = decode(encodedInvoice, REGTEST);
  const details = {
    encodedInvoice,
    paymentHash: String(tagsObject.payment_hash),
    amountMsat: BigInt(millisatoshis ?? 0),
    createdAtMs: timestamp * 1000,
    expiresAtMs: (timestamp + (tagsObject.expire_time ?? DEFAULT_EXPIRY_SEC)) * 1000,
  };
  return (
    ledger.invoicesByHash.get(details.paymentHash) ??
    registerInvoice(ledger, details, generateHex(ledger))
  );
}

export function getInvoiceSats(invoice: InvoiceRecord): bigint {
  return divideRoundingUp(invoice.amountMsat, MSAT_PER_SAT);
}

/** Offers a payment to the invoice's node, and returns whether the node accepted it. */
export function settleInvoice(
  ledger: Ledger,
  invoice: InvoiceRecord,
  amountSats: bigint,
  sentAtMs: number,
): boolean {
  if (invoice.outcome === 'fail' || invoice.paidSats > 0n || sentAtMs >= invoice.expiresAtMs) {
    return false;
  }
  invoice.paidSats = amountSats;
  const { lightningReceive, preimage } = invoice;
  if (lightningReceive) {
    const { receiverKey } = lightningReceive;
    const { id: transferId } = creditSats(ledger, {
      type: 'PREIMAGE_SWAP',
      senderKey: PROVIDER_KEY,
      receiverKey,
      amountSats,
      lightningReceive,
    });
    lightningReceive.status = 'LIGHTNING_PAYMENT_RECEIVED';
    lightningReceive.payment = { transferId, amountSats, preimage, paidAtMs: ledger.nowMs };
    // The SDK optimizes newly claimed leaves.
    startLeafSwap(ledger, getWallet(ledger, receiverKey), amountSats);
  }
  return true;
}

/** Pays from a Lightning node outside Spark. `amountSats` defaults to the invoice's amount. */
export function payInvoiceExternally(
  ledger: Ledger,
  encodedInvoice: string,
  amountSats?: bigint,
): void {
  const invoice = resolveInvoice(ledger, encodedInvoice);
  const paidSats = amountSats ?? getInvoiceSats(invoice);
  if (paidSats <= 0n) throw new Error('amountSats is required for an invoice without an amount');
  if (!settleInvoice(ledger, invoice, paidSats, ledger.nowMs)) {
    throw new Error(`paymentHash=${invoice.paymentHash} is paid, expired or set to fail`);
  }
}
