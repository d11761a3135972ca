import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { concatBytes, managedNonce, randomBytes } from '@noble/ciphers/utils.js';
import { base64 } from '@scure/base';
import { mnemonicToSeed } from 'bip39';

import {
  convertEntropyToPhrase,
  convertPhraseToEntropy,
} from '../../domain/recovery-phrase/recoveryPhrase';

const ENTROPY_BYTES = 16;
const SEED_BYTES = 64;
const ENCRYPTION_KEY_BYTES = 32;

/** The seed is kept beside its entropy because deriving it blocks Hermes for about a second. */
export interface SeedMaterial {
  seed: Uint8Array;
  entropy: Uint8Array;
}

export function generatePhrase(): string[] {
  return convertEntropyToPhrase(randomBytes(ENTROPY_BYTES)).split(' ');
}

export async function deriveSeedMaterial(words: readonly string[]): Promise<SeedMaterial> {
  const phrase = words.join(' ');
  return {
    entropy: convertPhraseToEntropy(phrase),
    seed: Uint8Array.from(await mnemonicToSeed(phrase)),
  };
}

export function encodePhrase({ entropy }: SeedMaterial): string[] {
  return convertEntropyToPhrase(entropy).split(' ');
}

/** Returns a random key in base64. */
export function generateEncryptionKey(): string {
  return base64.encode(randomBytes(ENCRYPTION_KEY_BYTES));
}

/** Returns base64 of a random nonce and the XChaCha20-Poly1305 ciphertext of seed and entropy. */
export function encryptSeed({ seed, entropy }: SeedMaterial, encryptionKey: string): string {
  const cipher = managedNonce(xchacha20poly1305)(base64.decode(encryptionKey));
  return base64.encode(cipher.encrypt(concatBytes(seed, entropy)));
}

/** Throws if `encryptionKey` is wrong or `encryptedSeed` was altered. */
export function decryptSeed(encryptedSeed: string, encryptionKey: string): SeedMaterial {
  const cipher = managedNonce(xchacha20poly1305)(base64.decode(encryptionKey));
  const plaintext = cipher.decrypt(base64.decode(encryptedSeed));
  return { seed: plaintext.slice(0, SEED_BYTES), entropy: plaintext.slice(SEED_BYTES) };
}
