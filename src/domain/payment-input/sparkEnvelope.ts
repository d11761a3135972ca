import { bech32m } from '@scure/base';

import type { EncodedNetwork } from './paymentInput';
import { readProtobufMessage } from './protobuf';
import { isCompressedPublicKey } from './publicKey';
import { findSparkNetwork } from './sparkPrefix';

/** Spark's `SparkAddress` message, which encodes both addresses and invoices. */
export interface SparkEnvelope {
  encoded: string;
  network: EncodedNetwork;
  publicKey: Uint8Array;
  invoiceFields?: Uint8Array;
  signature?: Uint8Array;
}

export const SPARK_ADDRESS_PREFIX = 'spark';
export const ENVELOPE_FIELDS = { publicKey: 1, invoiceFields: 2, signature: 3 };

const LEGACY_ADDRESS_PREFIX = 'sp';
/** The Spark SDK refuses anything longer. */
const MAX_ENCODED_LENGTH = 1_024;

export function decodeSparkEnvelope(text: string): SparkEnvelope | null {
  const decoded = bech32m.decodeUnsafe(text, MAX_ENCODED_LENGTH);
  if (!decoded) return null;
  const network =
    findSparkNetwork(SPARK_ADDRESS_PREFIX, decoded.prefix) ??
    findSparkNetwork(LEGACY_ADDRESS_PREFIX, decoded.prefix);
  try {
    const { bytes } = readProtobufMessage(bech32m.fromWords(decoded.words));
    const publicKey = bytes.get(ENVELOPE_FIELDS.publicKey);
    if (!network || !publicKey || !isCompressedPublicKey(publicKey)) return null;
    return {
      encoded: text.toLowerCase(),
      network,
      publicKey,
      invoiceFields: bytes.get(ENVELOPE_FIELDS.invoiceFields),
      signature: bytes.get(ENVELOPE_FIELDS.signature),
    };
  } catch {
    return null;
  }
}
