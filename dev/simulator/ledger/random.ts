import { secp256k1 } from '@noble/curves/secp256k1';
import { hex } from '@scure/base';
import { createHash } from 'node:crypto';

import type { KeyPair } from '../spark/sparkInvoice';
import type { Ledger } from './ledger';

// Point multiplication is slow, so all ledgers in a process share one sequence of key pairs.
const keyPairCache: KeyPair[] = [];

export function hashData(data: string | Uint8Array): string {
  return createHash('sha256').update(data).digest('hex');
}

/** Returns the next 32 bytes of the ledger's seeded sequence, in hex. */
export function generateHex(ledger: Ledger): string {
  return hashData(`${ledger.randomSeed}:${ledger.randomCounter++}`);
}

export function generateUuid(ledger: Ledger): string {
  return generateHex(ledger).replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-7$3-8$4-$5');
}

function deriveKeyPair(index: number): KeyPair {
  const privateKey = hex.decode(hashData(`key-pair:${index}`));
  return { privateKey, identityKey: hex.encode(secp256k1.getPublicKey(privateKey)) };
}

export function generateKeyPair(ledger: Ledger): KeyPair {
  const index = ledger.keyPairCount++;
  return (keyPairCache[index] ??= deriveKeyPair(index));
}
