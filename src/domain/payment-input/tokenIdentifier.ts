import { bech32m } from '@scure/base';

import type { EncodedNetwork } from './paymentInput';
import { getSparkPrefix } from './sparkPrefix';

export const TOKEN_IDENTIFIER_LENGTH = 32;

const TOKEN_PREFIX = 'btkn';

export function encodeTokenIdentifier(bytes: Uint8Array, network: EncodedNetwork): string {
  return bech32m.encode(getSparkPrefix(TOKEN_PREFIX, network), bech32m.toWords(bytes));
}
