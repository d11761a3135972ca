import { encode, sign } from 'bolt11';

import type { EncodedNetwork } from '../src/domain/payment-input/paymentInput';

export interface InvoiceOptions {
  network?: EncodedNetwork;
  /** `null` leaves the amount to the payer. */
  amountMsat?: bigint | null;
  description?: string;
  /** Replaces `description`. */
  descriptionHash?: string;
  paymentHash?: string;
  /** Adds the `n` field. It must be the public key of `INVOICE_PRIVATE_KEY`. */
  payeePublicKey?: string;
  timestampSec?: number;
  expirySec?: number;
}

export const INVOICE_PRIVATE_KEY = '11'.repeat(32);

const CURRENCY_PREFIXES = { mainnet: 'bc', regtest: 'bcrt', testnet: 'tb', signet: 'tbs' };

/** Returns a signed BOLT 11 invoice from an encoder that shares no code with the app's decoder. */
export function buildInvoice({
  network = 'regtest',
  amountMsat = 21_000n,
  description = 'Coffee',
  descriptionHash,
  paymentHash = 'ab'.repeat(32),
  payeePublicKey,
  timestampSec = Math.floor(Date.now() / 1_000),
  expirySec = 3_600,
}: InvoiceOptions = {}): string {
  const unsignedInvoice = encode({
    network: {
      bech32: CURRENCY_PREFIXES[network],
      pubKeyHash: 0,
      scriptHash: 5,
      validWitnessVersions: [0, 1],
    },
    millisatoshis: amountMsat?.toString(),
    timestamp: timestampSec,
    tags: [
      { tagName: 'payment_hash', data: paymentHash },
      { tagName: 'payment_secret', data: 'cd'.repeat(32) },
      { tagName: 'expire_time', data: expirySec },
      descriptionHash
        ? { tagName: 'purpose_commit_hash', data: descriptionHash }
        : { tagName: 'description', data: description },
      ...(payeePublicKey ? [{ tagName: 'payee_node_key', data: payeePublicKey }] : []),
    ],
  });
  return sign(unsignedInvoice, INVOICE_PRIVATE_KEY).paymentRequest as string;
}
