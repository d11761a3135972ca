import { BinaryWriter, WireType } from '@bufbuild/protobuf/wire';
import { bech32m, hex } from '@scure/base';

import type { Network } from '../network';
import type { Result } from '../result';
import type { EncodedNetwork } from './paymentInput';
import { decodeSparkEnvelope, ENVELOPE_FIELDS, SPARK_ADDRESS_PREFIX } from './sparkEnvelope';
import { getSparkPrefix } from './sparkPrefix';

export interface SparkAddress {
  /** The compressed identity key in hex. */
  publicKey: string;
  network: EncodedNetwork;
}

export function encodeSparkAddress(publicKeyHex: string, network: Network): string {
  const payload = new BinaryWriter()
    .tag(ENVELOPE_FIELDS.publicKey, WireType.LengthDelimited)
    .bytes(hex.decode(publicKeyHex))
    .finish();
  return bech32m.encode(getSparkPrefix(SPARK_ADDRESS_PREFIX, network), bech32m.toWords(payload));
}

/** Accepts current and legacy prefixes. Refuses a Spark invoice, whose terms would be lost. */
export function decodeSparkAddress(text: string): Result<SparkAddress, 'malformed'> {
  const envelope = decodeSparkEnvelope(text);
  if (!envelope || envelope.invoiceFields) return { ok: false, error: 'malformed' };
  return {
    ok: true,
    value: { publicKey: hex.encode(envelope.publicKey), network: envelope.network },
  };
}
