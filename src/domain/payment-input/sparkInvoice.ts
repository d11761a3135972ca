import { schnorr } from '@noble/curves/secp256k1';
import { bytesToNumberBE, numberToBytesBE } from '@noble/curves/utils';
import { sha256 } from '@noble/hashes/sha2';
import { concatBytes } from '@noble/hashes/utils';
import { hex } from '@scure/base';

import { sanitizeText } from '../text/sanitizeText';
import { decodeUtf8 } from '../text/utf8';
import { convertExpiryToMs } from './constraints';
import type { EncodedNetwork, SparkInvoice } from './paymentInput';
import { PUBLIC_KEY_LENGTH } from './publicKey';
import type { SparkEnvelope } from './sparkEnvelope';
import {
  readSparkInvoiceFields,
  SPARK_INVOICE_VERSION,
  type SparkInvoiceFields,
} from './sparkInvoiceFields';
import { encodeTokenIdentifier } from './tokenIdentifier';

const NETWORK_MAGIC_NUMBERS: Record<EncodedNetwork, number> = {
  mainnet: 0xd9b4bef9,
  regtest: 0xdab5bffa,
  testnet: 0x0709110b,
  signet: 0x40cf030a,
};
const PAYMENT_DISCRIMINATORS = { tokens: 1, sats: 2 };

/** Returns what the receiver signs: the hash of the hashes of the fields, in the protocol's order. */
function hashInvoice(envelope: SparkEnvelope, fields: SparkInvoiceFields): Uint8Array {
  const { payment } = fields;
  const parts = [
    numberToBytesBE(SPARK_INVOICE_VERSION, 4),
    fields.id,
    sha256(numberToBytesBE(NETWORK_MAGIC_NUMBERS[envelope.network], 4)),
    envelope.publicKey,
    Uint8Array.of(PAYMENT_DISCRIMINATORS[payment.kind]),
    ...(payment.kind === 'tokens'
      ? [payment.tokenIdentifier, payment.amountBytes]
      : [numberToBytesBE(payment.amountSats, 8)]),
    fields.memo,
    fields.senderPublicKey ?? new Uint8Array(PUBLIC_KEY_LENGTH),
    numberToBytesBE(fields.expiresAtSec, 8),
  ];
  return sha256(concatBytes(...parts.map((part) => sha256(part))));
}

/** The signature is optional: an invoice made on behalf of an offline receiver has none. */
function hasInvalidSignature(envelope: SparkEnvelope, fields: SparkInvoiceFields): boolean {
  if (!envelope.signature) return false;
  const xOnlyPublicKey = envelope.publicKey.slice(1);
  return !schnorr.verify(envelope.signature, hashInvoice(envelope, fields), xOnlyPublicKey);
}

function buildInvoice(envelope: SparkEnvelope, fields: SparkInvoiceFields): SparkInvoice {
  const { payment, senderPublicKey, expiresAtSec } = fields;
  const isTokens = payment.kind === 'tokens';
  const amountUnits = isTokens ? bytesToNumberBE(payment.amountBytes) : payment.amountSats;
  return {
    encoded: envelope.encoded,
    receiverPublicKey: hex.encode(envelope.publicKey),
    tokenIdentifier: isTokens
      ? encodeTokenIdentifier(payment.tokenIdentifier, envelope.network)
      : null,
    amountUnits: amountUnits === 0n ? null : amountUnits,
    memo: sanitizeText(decodeUtf8(fields.memo)) || null,
    senderPublicKey: senderPublicKey ? hex.encode(senderPublicKey) : null,
    expiresAtMs: expiresAtSec === 0n ? null : convertExpiryToMs(Number(expiresAtSec)),
  };
}

/** Returns `null` if the envelope's `invoiceFields` or its signature are invalid. */
export function decodeSparkInvoice(
  envelope: SparkEnvelope,
  invoiceFields: Uint8Array,
): SparkInvoice | null {
  try {
    const fields = readSparkInvoiceFields(invoiceFields);
    return !fields || hasInvalidSignature(envelope, fields) ? null : buildInvoice(envelope, fields);
  } catch {
    return null;
  }
}
