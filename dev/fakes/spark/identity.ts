import { sha256 } from '@noble/hashes/sha2';
import { randomBytes } from '@noble/hashes/utils';
import { hex } from '@scure/base';
import { HDKey } from '@scure/bip32';

import type { KeyPair } from '../../simulator/spark/sparkInvoice';

// Derivation takes milliseconds, and model-based tests reconnect one wallet thousands of times.
const keyPairCache = new Map<string, KeyPair>();

/** As in the SDK, a missing seed silently creates a new wallet. */
function resolveSeed(mnemonicOrSeed: Uint8Array | string | undefined): Uint8Array {
  if (!mnemonicOrSeed) return randomBytes(64);
  if (typeof mnemonicOrSeed === 'string') throw new Error('mnemonicOrSeed must be a seed in bytes');
  return mnemonicOrSeed;
}

function deriveKeyPair(seed: Uint8Array, accountNumber: number): KeyPair {
  const path = `m/8797555'/${accountNumber}'/0'`;
  const { privateKey, publicKey } = HDKey.fromMasterSeed(seed).derive(path);
  if (!privateKey || !publicKey) throw new Error(`path=${path} has no key pair`);
  return { privateKey, identityKey: hex.encode(publicKey) };
}

export function deriveIdentity(
  mnemonicOrSeed: Uint8Array | string | undefined,
  accountNumber: number,
): KeyPair {
  const seed = resolveSeed(mnemonicOrSeed);
  const cacheKey = `${hex.encode(sha256(seed))}:${accountNumber}`;
  const keyPair = keyPairCache.get(cacheKey) ?? deriveKeyPair(seed, accountNumber);
  keyPairCache.set(cacheKey, keyPair);
  return keyPair;
}
