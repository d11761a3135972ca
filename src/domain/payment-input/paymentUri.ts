import { parseDecimal } from '../money/decimal';
import { MSAT_PER_SAT, UNIT_DECIMALS } from '../money/units';
import { decodeBareCode } from './bareCode';
import { decodeLnurlEndpoint, LIGHTNING_ADDRESS_PATH } from './lnurlCode';
import type { PaymentCodeResult, PaymentInput } from './paymentInput';
import { splitUri, type Uri } from './splitUri';

/** These say only which app to open. They can be nested, and can wrap another URI. */
const WRAPPER_SCHEMES = /^(?:(?:twofold|lightning|lnurl|spark):\/*\s*)+/i;
const LNURL_SCHEMES = ['lnurlp', 'lnurlw', 'lnurlc'];
const OTHER_CHAIN_SCHEMES = [
  'ethereum',
  'solana',
  'tron',
  'litecoin',
  'bitcoincash',
  'liquidnetwork',
  'monero',
];
/** The BIP 321 parameters that hold a payment code, in order of preference. */
const CODE_PARAMETERS = ['lightning', 'req-lightning', 'spark', 'req-spark', 'lno', 'sp', 'bc'];

/** Content of no known format is a defect when a scheme or a parameter announced a payment code. */
function requireKnownFormat(result: PaymentCodeResult): PaymentCodeResult {
  return !result.ok && result.error === 'unrecognized' ? { ok: false, error: 'malformed' } : result;
}

function contradictsAmount(input: PaymentInput, amountBtc: string | null): boolean {
  if (input.kind !== 'bolt11' || input.invoice.amountMsat === null) return false;
  if (amountBtc === null || !/^(?:\d+\.?|\d*\.\d+)$/.test(amountBtc)) return false;
  const amountMsat = parseDecimal(`0${amountBtc}`, UNIT_DECIMALS.btc) * MSAT_PER_SAT;
  const differenceMsat = amountMsat - input.invoice.amountMsat;
  return differenceMsat >= MSAT_PER_SAT || differenceMsat <= -MSAT_PER_SAT;
}

function decodeParameter(value: string): PaymentCodeResult {
  return decodeSingleCode(splitUri(value.trim().replace(WRAPPER_SCHEMES, '')));
}

function decodeBitcoinUri({ path, parameters }: Uri): PaymentCodeResult {
  const requiresUnknownParameter = [...parameters.keys()].some(
    (name) => name.startsWith('req-') && !CODE_PARAMETERS.includes(name),
  );
  if (requiresUnknownParameter) return { ok: false, error: 'malformed' };

  const values = [...CODE_PARAMETERS.flatMap((name) => parameters.getAll(name)), path];
  const results = values.filter((value) => value !== '').map(decodeParameter);
  const result = results.find(({ ok }) => ok) ?? results[0] ?? { ok: false, error: 'malformed' };
  if (result.ok && contradictsAmount(result.value.input, parameters.get('amount'))) {
    return { ok: false, error: 'ambiguous' };
  }
  return requireKnownFormat(result);
}

/** Any other web page stays unrecognized, so that scanning a link never makes a request. */
function decodeWebUrl({ text, path, parameters }: Uri): PaymentCodeResult {
  const fallbackCode = parameters.get('lightning');
  if (fallbackCode !== null) return decodeParameter(fallbackCode);
  return path.includes(LIGHTNING_ADDRESS_PATH)
    ? decodeLnurlEndpoint(text)
    : { ok: false, error: 'unrecognized' };
}

function decodeSingleCode({ scheme, body, path }: Uri): PaymentCodeResult {
  // In a sentence, a question mark starts no query, and what follows it must not be dropped.
  if (scheme === '') return decodeBareCode(/\s/.test(body) ? body : path);
  if (scheme === 'keyauth') return { ok: false, error: 'lnurl_auth_unsupported' };
  if (OTHER_CHAIN_SCHEMES.includes(scheme)) return { ok: false, error: 'other_chain_address' };
  if (!LNURL_SCHEMES.includes(scheme)) return { ok: false, error: 'unrecognized' };
  // LUD-17 puts a host after the scheme, but some services put an address or a bech32 LNURL there.
  const bareCode = decodeBareCode(path);
  return bareCode.ok ? bareCode : decodeLnurlEndpoint(`https://${body}`);
}

function decodeUri(uri: Uri): PaymentCodeResult {
  if (uri.scheme === 'bitcoin') return decodeBitcoinUri(uri);
  if (uri.scheme === 'https' || uri.scheme === 'http') return decodeWebUrl(uri);
  return decodeSingleCode(uri);
}

/** Decodes text that is exactly one payment code, with or without a URI scheme. */
export function decodePaymentUri(text: string): PaymentCodeResult {
  const result = decodeUri(splitUri(text.replace(WRAPPER_SCHEMES, '')));
  return WRAPPER_SCHEMES.test(text) ? requireKnownFormat(result) : result;
}
