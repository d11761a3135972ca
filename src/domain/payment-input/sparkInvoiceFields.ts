import { BITCOIN_SUPPLY_SATS } from '../money/units';
import { readProtobufMessage } from './protobuf';
import { isCompressedPublicKey } from './publicKey';
import { TOKEN_IDENTIFIER_LENGTH } from './tokenIdentifier';

type SparkPayment =
  | { kind: 'tokens'; tokenIdentifier: Uint8Array; amountBytes: Uint8Array }
  | { kind: 'sats'; amountSats: bigint };

/** Spark's `SparkInvoiceFields` message. An absent amount, memo or expiry is zero or empty. */
export interface SparkInvoiceFields {
  id: Uint8Array;
  payment: SparkPayment;
  memo: Uint8Array;
  senderPublicKey?: Uint8Array;
  expiresAtSec: bigint;
}

export const SPARK_INVOICE_VERSION = 1n;

const INVOICE_FIELDS = { version: 1, id: 2, tokens: 3, sats: 4, memo: 5, sender: 6, expiry: 7 };
const TOKENS_FIELDS = { identifier: 1, amount: 2 };
const SATS_FIELDS = { amount: 1 };
const TIMESTAMP_FIELDS = { seconds: 1 };
const ID_LENGTH = 16;
const MAX_TOKEN_AMOUNT_LENGTH = 16;
const EMPTY_BYTES = new Uint8Array();

function readSatsPayment(data: Uint8Array): SparkPayment | null {
  const amountSats = readProtobufMessage(data).integers.get(SATS_FIELDS.amount) ?? 0n;
  return amountSats > BITCOIN_SUPPLY_SATS ? null : { kind: 'sats', amountSats };
}

function readTokensPayment(data: Uint8Array): SparkPayment | null {
  const { bytes } = readProtobufMessage(data);
  const tokenIdentifier = bytes.get(TOKENS_FIELDS.identifier);
  const amountBytes = bytes.get(TOKENS_FIELDS.amount) ?? EMPTY_BYTES;
  if (tokenIdentifier?.length !== TOKEN_IDENTIFIER_LENGTH) return null;
  if (amountBytes.length > MAX_TOKEN_AMOUNT_LENGTH) return null;
  return { kind: 'tokens', tokenIdentifier, amountBytes };
}

function readPayment(tokens?: Uint8Array, sats?: Uint8Array): SparkPayment | null {
  if (tokens && !sats) return readTokensPayment(tokens);
  if (sats && !tokens) return readSatsPayment(sats);
  return null;
}

/** Returns `null` for an invalid field or an unknown version. Throws if `data` is no message. */
export function readSparkInvoiceFields(data: Uint8Array): SparkInvoiceFields | null {
  const { integers, bytes } = readProtobufMessage(data);
  if (integers.get(INVOICE_FIELDS.version) !== SPARK_INVOICE_VERSION) return null;
  const id = bytes.get(INVOICE_FIELDS.id);
  const payment = readPayment(bytes.get(INVOICE_FIELDS.tokens), bytes.get(INVOICE_FIELDS.sats));
  if (id?.length !== ID_LENGTH || !payment) return null;
  const senderPublicKey = bytes.get(INVOICE_FIELDS.sender);
  if (senderPublicKey && !isCompressedPublicKey(senderPublicKey)) return null;
  const expiry = readProtobufMessage(bytes.get(INVOICE_FIELDS.expiry) ?? EMPTY_BYTES);
  return {
    id,
    payment,
    memo: bytes.get(INVOICE_FIELDS.memo) ?? EMPTY_BYTES,
    senderPublicKey,
    expiresAtSec: expiry.integers.get(TIMESTAMP_FIELDS.seconds) ?? 0n,
  };
}
