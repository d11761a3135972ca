import type { Result } from '../result';

/** Keeps the bech32 form of a URL within the length limit of a payment input. */
const MAX_URL_LENGTH = 3_000;
/** Expo's `URL` has no Punycode, so a host in another script would be shown as its lookalike. */
const URL_WITH_ASCII_HOST = /^https:\/\/[\w-]+(?:\.[\w-]+)+(?::\d+)?(?:[/?#]\S*)?$/i;

/** Parses the URL of a service. Refuses credentials, `http:` and onion hosts, which need Tor. */
export function parseHttpsUrl(text: string): Result<URL, 'malformed' | 'insecure_url'> {
  if (/^http:\/\//i.test(text)) return { ok: false, error: 'insecure_url' };
  if (!URL_WITH_ASCII_HOST.test(text) || !URL.canParse(text)) {
    return { ok: false, error: 'malformed' };
  }
  const url = new URL(text);
  if (url.hostname.endsWith('.onion')) return { ok: false, error: 'insecure_url' };
  return url.href.length > MAX_URL_LENGTH
    ? { ok: false, error: 'malformed' }
    : { ok: true, value: url };
}
