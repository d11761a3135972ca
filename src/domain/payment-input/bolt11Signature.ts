import { secp256k1 } from '@noble/curves/secp256k1';
import { sha256 } from '@noble/hashes/sha2';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils';

import {
  convertWordsToBytes,
  convertWordsToHex,
  convertWordsToPaddedBytes,
  type Bolt11Envelope,
} from './bolt11Envelope';
import { isCompressedPublicKey } from './publicKey';

const SCALAR_LENGTH = 32;
const RECOVERY_ID_INDEX = 2 * SCALAR_LENGTH;
const EVEN_Y_PREFIX = 2;

/** Returns the key that signed the invoice, in hex. Throws if the signature yields none. */
export function recoverPayeePublicKey({
  prefix,
  signedWords,
  signatureWords,
}: Bolt11Envelope): string {
  const bytes = convertWordsToBytes(signatureWords);
  const hash = sha256(concatBytes(utf8ToBytes(prefix), convertWordsToPaddedBytes(signedWords)));
  return secp256k1.Signature.fromBytes(bytes.slice(0, RECOVERY_ID_INDEX))
    .normalizeS()
    .addRecoveryBit(bytes[RECOVERY_ID_INDEX] as number)
    .recoverPublicKey(hash)
    .toHex(true);
}

export function hasValidSignature(envelope: Bolt11Envelope): boolean {
  const { payee } = envelope.fields;
  const bytes = convertWordsToBytes(envelope.signatureWords);
  try {
    const signature = secp256k1.Signature.fromBytes(bytes.slice(0, RECOVERY_ID_INDEX));
    if (payee) {
      const payeePublicKey = convertWordsToHex(payee);
      return !signature.hasHighS() && recoverPayeePublicKey(envelope) === payeePublicKey;
    }
    // Without a payee field, whichever key is recovered is the payee. One exists if r and the
    // recovery id name a curve point, which is many times cheaper to check than to recover it.
    const pointPrefix = EVEN_Y_PREFIX + (bytes[RECOVERY_ID_INDEX] as number);
    return isCompressedPublicKey(Uint8Array.of(pointPrefix, ...bytes.slice(0, SCALAR_LENGTH)));
  } catch {
    return false;
  }
}
