import { bech32m } from '@scure/base';

import type { Result } from '../result';
import type { EncodedNetwork } from './paymentInput';
import { findSparkNetwork, getSparkPrefix } from './sparkPrefix';

export const TOKEN_IDENTIFIER_LENGTH = 32;

const TOKEN_PREFIX = 'btkn';

export function encodeTokenIdentifier(bytes: Uint8Array, network: EncodedNetwork): string {
  return bech32m.encode(getSparkPrefix(TOKEN_PREFIX, network), bech32m.toWords(bytes));
}

export function decodeTokenIdentifier(
  text: string,
): Result<{ bytes: Uint8Array; network: EncodedNetwork }, 'malformed'> {
  const decoded = bech32m.decodeUnsafe(text);
  if (!decoded) return { ok: false, error: 'malformed' };
  const network = findSparkNetwork(TOKEN_PREFIX, decoded.prefix);
  const bytes = bech32m.fromWordsUnsafe(decoded.words);
  return network && bytes && bytes.length === TOKEN_IDENTIFIER_LENGTH
    ? { ok: true, value: { bytes, network } }
    : { ok: false, error: 'malformed' };
}
