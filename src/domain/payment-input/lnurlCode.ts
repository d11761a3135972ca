import { utf8ToBytes } from '@noble/hashes/utils';
import { bech32 } from '@scure/base';

import { parseHttpsUrl } from '../lnurl/httpsUrl';
import { decodeUtf8 } from '../text/utf8';
import type { PaymentCodeResult } from './paymentInput';

export const LIGHTNING_ADDRESS_PATH = '/.well-known/lnurlp/';

const LNURL_PREFIX = 'lnurl';
/** ASCII only, so that a letter from another script cannot imitate a known payee. */
const LIGHTNING_ADDRESS = /^[\w.+-]{0,128}@(?:[a-z\d][a-z\d-]{0,62}\.){1,8}[a-z][a-z\d-]{1,62}$/i;
/** LUD-16: `@domain` is short for `_@domain`. */
const DEFAULT_USERNAME = '_';

export function decodeLnurlEndpoint(text: string): PaymentCodeResult {
  const url = parseHttpsUrl(text);
  if (!url.ok) return url;
  if (url.value.searchParams.get('tag') === 'login') {
    return { ok: false, error: 'lnurl_auth_unsupported' };
  }
  return { ok: true, value: { input: { kind: 'lnurl', url: url.value.href } } };
}

export function encodeLnurl(url: string): string {
  return bech32.encode(LNURL_PREFIX, bech32.toWords(utf8ToBytes(url)), false);
}

export function decodeLnurl(text: string): PaymentCodeResult {
  const decoded = bech32.decodeUnsafe(text, false);
  const bytes = decoded && decoded.prefix === LNURL_PREFIX && bech32.fromWordsUnsafe(decoded.words);
  return bytes ? decodeLnurlEndpoint(decodeUtf8(bytes).trim()) : { ok: false, error: 'malformed' };
}

export function decodeLightningAddress(text: string): PaymentCodeResult {
  if (!LIGHTNING_ADDRESS.test(text)) return { ok: false, error: 'unrecognized' };
  const address = text.toLowerCase().replace(/^@/, `${DEFAULT_USERNAME}@`);
  const [username, domain] = address.split('@');
  const url = `https://${domain}${LIGHTNING_ADDRESS_PATH}${username}`;
  const parsedUrl = parseHttpsUrl(url);
  if (!parsedUrl.ok) return parsedUrl;
  // A username of `.` or `..` would resolve to another path.
  if (parsedUrl.value.href !== url) return { ok: false, error: 'malformed' };
  return { ok: true, value: { input: { kind: 'lightning_address', address, url } } };
}
