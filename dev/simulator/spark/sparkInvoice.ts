import { schnorr } from '@noble/curves/secp256k1';
import {
  bytesToNumberBE,
  concatBytes,
  numberToBytesBE,
  numberToVarBytesBE,
} from '@noble/curves/utils';
import { sha256 } from '@noble/hashes/sha2';
import { hex, utf8 } from '@scure/base';

import { decodeMessage, encodeAddress, encodeMessage } from './address';
import type { MessageField } from './address';

const REGTEST_MAGIC = 0xdab5bffa;
const INVOICE_VERSION = 1n;

export interface KeyPair {
  identityKey: string;
  privateKey: Uint8Array;
}

interface SparkInvoiceFields {
  /** Absent from an invoice for sats. */
  rawTokenIdentifier?: Uint8Array;
  amount?: bigint;
  memo?: string;
  senderKey?: string;
  expiresAtMs?: number;
}

function getExpirySeconds({ expiresAtMs = 0 }: SparkInvoiceFields): bigint {
  return BigInt(Math.floor(expiresAtMs / 1000));
}

function encodePayment({ rawTokenIdentifier, amount }: SparkInvoiceFields): {
  field: MessageField;
  signedParts: Uint8Array[];
} {
  if (!rawTokenIdentifier) {
    return {
      field: [4, encodeMessage([[1, amount]])],
      signedParts: [Uint8Array.of(2), numberToBytesBE(amount ?? 0n, 8)],
    };
  }
  const amountBytes = amount ? numberToVarBytesBE(amount) : undefined;
  const message = encodeMessage([
    [1, rawTokenIdentifier],
    [2, amountBytes],
  ]);
  return {
    field: [3, message],
    signedParts: [Uint8Array.of(1), rawTokenIdentifier, amountBytes ?? new Uint8Array()],
  };
}

/** Encodes and signs a regtest Spark invoice. `id` is a 16-byte UUID. */
export function encodeSparkInvoice(
  fields: SparkInvoiceFields & { id: Uint8Array },
  receiver: KeyPair,
): string {
  const payment = encodePayment(fields);
  const memo = fields.memo === undefined ? undefined : utf8.decode(fields.memo);
  const senderKey = fields.senderKey === undefined ? undefined : hex.decode(fields.senderKey);
  const expirySeconds = getExpirySeconds(fields);
  const signedParts = [
    numberToBytesBE(INVOICE_VERSION, 4),
    fields.id,
    sha256(numberToBytesBE(REGTEST_MAGIC, 4)),
    hex.decode(receiver.identityKey),
    ...payment.signedParts,
    memo ?? new Uint8Array(),
    senderKey ?? new Uint8Array(33),
    numberToBytesBE(expirySeconds, 8),
  ];
  const digest = sha256(concatBytes(...signedParts.map((part) => sha256(part))));
  // Constant auxiliary randomness keeps a seeded run reproducible.
  const signature = schnorr.sign(digest, receiver.privateKey, new Uint8Array(32));
  // The canonical encoding puts the payment last, out of field order.
  const message = encodeMessage([
    [1, INVOICE_VERSION],
    [2, fields.id],
    [5, memo],
    [6, senderKey],
    [7, expirySeconds ? encodeMessage([[1, expirySeconds]]) : undefined],
    payment.field,
  ]);
  return encodeAddress(receiver.identityKey, 'REGTEST', [
    [2, message],
    [3, signature],
  ]);
}

export function decodeSparkInvoiceFields(invoiceFields: Uint8Array): SparkInvoiceFields & {
  isTokenInvoice: boolean;
} {
  const { bytes } = decodeMessage(invoiceFields);
  const tokenPayment = decodeMessage(bytes.get(3)).bytes;
  const tokenAmount = tokenPayment.get(2);
  const senderKey = bytes.get(6);
  const expirySeconds = decodeMessage(bytes.get(7)).integers.get(1);
  return {
    isTokenInvoice: bytes.has(3),
    rawTokenIdentifier: tokenPayment.get(1),
    amount: tokenAmount
      ? bytesToNumberBE(tokenAmount)
      : decodeMessage(bytes.get(4)).integers.get(1),
    senderKey: senderKey && hex.encode(senderKey),
    expiresAtMs: expirySeconds === undefined ? undefined : Number(expirySeconds) * 1000,
  };
}
