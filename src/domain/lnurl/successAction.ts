import { cbc } from '@noble/ciphers/aes.js';
import { base64, hex } from '@scure/base';

import type { Result } from '../result';
import { sanitizeText } from '../text/sanitizeText';
import type { AesSuccessAction, LnurlErrorCode, SuccessAction } from './lnurl';
import {
  INVALID_RESPONSE,
  isJsonObject,
  readDisplayText,
  readHttpsUrl,
  type JsonObject,
} from './responseFields';

/** LUD-10: at most 4 KB of ciphertext and a 16-byte initialization vector, both in base64. */
const CIPHERTEXT = /^[A-Za-z\d+/]{22,5462}={0,2}$/;
const INITIALIZATION_VECTOR = /^[A-Za-z\d+/]{22}==$/;

function parseUrlAction(action: JsonObject): Result<SuccessAction, LnurlErrorCode> {
  const url = readHttpsUrl(action.url);
  if (!url.ok) return url;
  const description = readDisplayText(action.description);
  return { ok: true, value: { tag: 'url', description, url: url.value } };
}

function parseAesAction(action: JsonObject): Result<SuccessAction, LnurlErrorCode> {
  const { ciphertext, iv } = action;
  if (typeof ciphertext !== 'string' || !CIPHERTEXT.test(ciphertext)) return INVALID_RESPONSE;
  if (typeof iv !== 'string' || !INITIALIZATION_VECTOR.test(iv)) return INVALID_RESPONSE;
  const description = readDisplayText(action.description);
  return { ok: true, value: { tag: 'aes', description, ciphertext, iv } };
}

/** A failure must stop the payment: the user would pay for something that cannot be shown. */
export function parseSuccessAction(
  action: unknown,
): Result<SuccessAction | undefined, LnurlErrorCode> {
  if (action === undefined || action === null) return { ok: true, value: undefined };
  if (!isJsonObject(action)) return INVALID_RESPONSE;
  switch (action.tag) {
    case 'message':
      return { ok: true, value: { tag: 'message', message: readDisplayText(action.message) } };
    case 'url':
      return parseUrlAction(action);
    case 'aes':
      return parseAesAction(action);
    default:
      return { ok: false, error: 'unsupported_success_action' };
  }
}

/** Decrypts the secret of `action` with the payment's `preimage`, in hex. */
export function decryptSuccessAction(
  action: AesSuccessAction,
  preimage: string,
): Result<string, 'decryption_failed'> {
  try {
    const cipher = cbc(hex.decode(preimage), base64.decode(action.iv));
    const plaintext = cipher.decrypt(base64.decode(action.ciphertext));
    // CBC has no authentication, so invalid UTF-8 is the remaining sign of a wrong key.
    const text = new TextDecoder('utf-8', { fatal: true }).decode(plaintext);
    return { ok: true, value: sanitizeText(text) };
  } catch {
    return { ok: false, error: 'decryption_failed' };
  }
}
