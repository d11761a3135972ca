import { secp256k1 } from '@noble/curves/secp256k1';

export const PUBLIC_KEY_LENGTH = 33;

export function isCompressedPublicKey(bytes: Uint8Array): boolean {
  return secp256k1.utils.isValidPublicKey(bytes, true);
}
