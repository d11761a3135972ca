import type { Result } from '../result';
import { removeInvisibleCharacters } from '../text/sanitizeText';
import type { NumberSeparators } from './locale';
import { BITCOIN_SUPPLY_SATS, UNIT_DECIMALS, type AmountUnit } from './units';

export type AmountErrorCode =
  'malformed' | 'ambiguous' | 'too_many_decimals' | 'too_large' | 'not_positive';

interface Digits {
  integer: string;
  fraction: string;
}

const MAX_AMOUNT_LENGTH = 100;
/** No real amount of cents comes near the bitcoin supply in sats either. */
const MAX_AMOUNT_MINOR = BITCOIN_SUPPLY_SATS;

const UNIT_LABELS: Record<AmountUnit, RegExp> = {
  usd: /^(?:usd|(?:us)?\$)|(?:usd|us\$|\$(?: ?us)?|dollars?)$/gi,
  sats: /sat(?:oshi)?s?$/gi,
  btc: /^btc|btc$/gi,
};
/** Arabic-Indic, Persian, Devanagari, Bengali, Thai and Myanmar. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0x1040];
const ARABIC_DECIMAL_SEPARATOR = /\u066b/g;
/** No locale uses these as a decimal separator, so they group digits in every locale. */
const UNIVERSAL_GROUPING = /[ '\u2019\u066c]/g;
/** No groups, groups of three, or the Indian lakh grouping. */
const INTEGER = /^(?:\d*|[1-9]\d{0,2}(?: \d{3})+|[1-9]\d?(?: \d{2})+ \d{3})$/;
const SINGLE_SEPARATOR_BEFORE_THREE_DIGITS = /^\d+[.,]\d{3}$/;

function convertToLatinDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? character : String(codePoint - zero);
}

function normalizeAmount(text: string, unit: AmountUnit, separators: NumberSeparators): string {
  return removeInvisibleCharacters(text)
    .replace(/[\uff01-\uff5e]/g, (fullWidthCharacter) => fullWidthCharacter.normalize('NFKC'))
    .replace(/[\u00a0\u2009\u202f]/g, ' ')
    .trim()
    .replace(UNIT_LABELS[unit], '')
    .trim()
    .replace(/\D/g, convertToLatinDigit)
    .replace(ARABIC_DECIMAL_SEPARATOR, separators.decimal)
    .replace(UNIVERSAL_GROUPING, ' ');
}

function splitDigits(text: string, { decimal, grouping }: NumberSeparators): Digits | null {
  const decimalIndex = text.includes(decimal) ? text.indexOf(decimal) : text.length;
  const integer = text.slice(0, decimalIndex).replaceAll(grouping, ' ');
  const fraction = text.slice(decimalIndex + 1);
  const isValid = /\d/.test(text) && INTEGER.test(integer) && /^\d*$/.test(fraction);
  return isValid ? { integer: integer.replaceAll(' ', ''), fraction } : null;
}

/** Reads `text` by the locale, or else by another convention if that leaves only one meaning. */
function readDigits(text: string, separators: NumberSeparators): Result<Digits, AmountErrorCode> {
  const localDigits = splitDigits(text, separators);
  if (localDigits) return { ok: true, value: localDigits };
  if (SINGLE_SEPARATOR_BEFORE_THREE_DIGITS.test(text)) return { ok: false, error: 'ambiguous' };
  const foreignDigits =
    splitDigits(text, { decimal: '.', grouping: ',' }) ??
    splitDigits(text, { decimal: ',', grouping: '.' });
  return foreignDigits ? { ok: true, value: foreignDigits } : { ok: false, error: 'malformed' };
}

/** Parses a typed or pasted amount to positive minor units: cents for `usd`, otherwise sats. */
export function parseAmount(
  text: string,
  unit: AmountUnit,
  separators: NumberSeparators,
): Result<bigint, AmountErrorCode> {
  if (text.length > MAX_AMOUNT_LENGTH) return { ok: false, error: 'too_large' };
  const normalized = normalizeAmount(text, unit, separators);
  if (/^[-\u2212]\$?\d/.test(normalized)) return { ok: false, error: 'not_positive' };
  const digits = readDigits(normalized, separators);
  if (!digits.ok) return digits;

  const { integer, fraction } = digits.value;
  // Surplus zeros are refused too: `85.000` sats is far more likely to mean 85,000 than 85.
  if (fraction.length > UNIT_DECIMALS[unit]) return { ok: false, error: 'too_many_decimals' };
  const amountMinor = BigInt(integer + fraction.padEnd(UNIT_DECIMALS[unit], '0'));
  if (amountMinor === 0n) return { ok: false, error: 'not_positive' };
  if (amountMinor > MAX_AMOUNT_MINOR) return { ok: false, error: 'too_large' };
  return { ok: true, value: amountMinor };
}
