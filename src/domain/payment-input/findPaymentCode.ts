import { resemblesRecoveryPhrase } from '../recovery-phrase/recoveryPhrase';
import { removeInvisibleCharacters } from '../text/sanitizeText';
import {
  MAX_PAYMENT_INPUT_LENGTH,
  type PaymentCodeResult,
  type PaymentInput,
  type PaymentInputErrorCode,
} from './paymentInput';
import { decodePaymentUri } from './paymentUri';

const LEADING_PUNCTUATION = /^[\s"'`‘“„«<([*⚡₿]+/;
/** The repetition is bounded to keep matching linear in the length of the text. */
const TRAILING_PUNCTUATION = /[\s"'`’”“»>)\]*⚡.,;!?]{1,16}$/;
const HOST_NAME = /@|\.[a-z]/i;
/** A `bitcoin:` URI, or a run of letters and digits as long as the shortest address. */
const EMBEDDED_CODES = /bitcoin:\S+|[a-z\d]{26,}/gi;
/** Such runs on consecutive lines, which an e-mail reply starts with `>`. */
const LINE_WRAPPED_CODES = /\b(?:[a-z\d]{26,}[\s>]+)+[a-z\d]+/gi;
const ADDRESS_LABEL = /^(?:my )?(?:lightning|ln) address(?: is|:)\s*/i;

function trimPunctuation(text: string): string {
  return text.trim().replace(LEADING_PUNCTUATION, '').replace(TRAILING_PUNCTUATION, '');
}

/**
 * Returns the codes that `text` holds if it was split across lines or is a sentence. Only a checksum
 * can confirm such a reading, so a Lightning address or a URL is never rejoined or extracted.
 */
function listCandidates(text: string): string[] {
  const joinedText = text.replace(/\s+/g, '');
  const canRejoin = /^(?:ln|sp|\w+:)/i.test(text) && !HOST_NAME.test(joinedText);
  const embeddedCodes = (text.match(EMBEDDED_CODES) ?? []).map(trimPunctuation);
  const wrappedCodes = (text.match(LINE_WRAPPED_CODES) ?? [])
    // The last run is either the end of the code or the word after it.
    .flatMap((lines) => [lines, lines.replace(/\b[a-z\d]+$/i, '')])
    .map((lines) => lines.replace(/[\s>]/g, ''));
  return [
    ...new Set([...(canRejoin ? [joinedText] : []), text, ...embeddedCodes, ...wrappedCodes]),
  ];
}

function decodeCandidates(text: string): PaymentCodeResult[] {
  if (/\s/.test(text)) return listCandidates(text).map(decodePaymentUri);
  const result = decodePaymentUri(text);
  if (result.ok || result.error !== 'unrecognized' || HOST_NAME.test(text)) return [result];
  // Another wallet's URI scheme, JSON and Markdown all enclose a code without any whitespace.
  return listCandidates(text)
    .map(decodePaymentUri)
    .filter(({ ok }) => ok);
}

function getInputKey(input: PaymentInput): string {
  if ('invoice' in input) return input.invoice.encoded;
  return 'url' in input ? input.url : input.address;
}

/** Returns the error that says the most about the text. */
function selectError(results: PaymentCodeResult[]): PaymentInputErrorCode {
  const errors = results.flatMap((result) => (result.ok ? [] : [result.error]));
  const knownFormatErrors = errors.filter((error) => error !== 'unrecognized');
  return (
    knownFormatErrors.find((error) => error !== 'malformed') ??
    knownFormatErrors[0] ??
    'unrecognized'
  );
}

/** Finds the one payment code in `rawText`, whatever its network and expiry. */
export function findPaymentCode(rawText: string): PaymentCodeResult {
  if (rawText.length > MAX_PAYMENT_INPUT_LENGTH) return { ok: false, error: 'too_long' };
  const text = trimPunctuation(removeInvisibleCharacters(rawText)).replace(ADDRESS_LABEL, '');
  const results = decodeCandidates(text);

  const codes = results.flatMap((result) => (result.ok ? [result.value] : []));
  if (new Set(codes.map(({ input }) => getInputKey(input))).size > 1) {
    return { ok: false, error: 'ambiguous' };
  }
  if (codes[0]) return { ok: true, value: codes[0] };
  return {
    ok: false,
    error: resemblesRecoveryPhrase(text) ? 'recovery_phrase' : selectError(results),
  };
}
