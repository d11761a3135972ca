import { ed25519 } from '@noble/curves/ed25519';
import { sha256 } from '@noble/hashes/sha2';
import { utf8ToBytes } from '@noble/hashes/utils';
import { hex } from '@scure/base';

import { deriveApiPrivateKey } from '../keystore/keyDerivation';
import type { WalletKeys } from '../keystore/walletKeys';

/** The first signature builds a table of curve points. The default of 8 takes five times as long. */
const PRECOMPUTE_WINDOW_BITS = 4;

ed25519.Point.BASE.precompute(PRECOMPUTE_WINDOW_BITS);

export interface SignedParts {
  method: string;
  /** With the query exactly as sent. */
  path: string;
  /** Empty unless the method is POST. */
  idempotencyKey: string;
  body: string;
}

export function buildSignatureHeaders(
  { method, path, idempotencyKey, body }: SignedParts,
  timestampSec: number,
  keys: WalletKeys,
): Record<string, string> {
  const bodyHash = hex.encode(sha256(utf8ToBytes(body)));
  const message = ['twofold-v1', method, path, timestampSec, idempotencyKey, bodyHash].join('\n');
  return {
    'X-Public-Key': keys.apiPublicKey,
    'X-Timestamp': String(timestampSec),
    'X-Signature': hex.encode(ed25519.sign(utf8ToBytes(message), deriveApiPrivateKey(keys.seed))),
    ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }),
  };
}
