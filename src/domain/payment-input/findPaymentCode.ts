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
  return [...new Set([...(canRejoin ? [joinedText] : []), text, ...embeddedCodes])];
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
  const text = trimPunctuation(removeInvisibleCharacters(rawText));
  const results = (/\s/.test(text) ? listCandidates(text) : [text]).map(decodePaymentUri);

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
