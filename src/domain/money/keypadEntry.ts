import type { Result } from '../result';
import { formatDecimal, parseDecimal } from './decimal';
import { localizeDecimal, type NumberSeparators } from './locale';
import type { Money } from './money';
import { parseAmount, type AmountErrorCode } from './parseAmount';
import { UNIT_DECIMALS, type AmountUnit } from './units';

export type KeypadKey =
  `${0 | 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9}` | 'decimal' | 'backspace' | 'clear';

/** The keys typed so far, as a machine decimal that may be empty or end in its point: `12.` */
export type KeypadEntry = string;

const MAX_INTEGER_DIGITS: Record<AmountUnit, number> = { usd: 7, sats: 10, btc: 2 };

function isEntryFull(entry: KeypadEntry, unit: AmountUnit): boolean {
  const fraction = entry.split('.')[1];
  return fraction === undefined
    ? entry.length >= MAX_INTEGER_DIGITS[unit]
    : fraction.length >= UNIT_DECIMALS[unit];
}

/** Returns the entry after a press of `key`, or `entry` itself if the key does not apply. */
export function applyKey(entry: KeypadEntry, key: KeypadKey, unit: AmountUnit): KeypadEntry {
  if (key === 'clear') return '';
  if (key === 'backspace') return entry.slice(0, -1);
  if (key === 'decimal') {
    return UNIT_DECIMALS[unit] === 0 || entry.includes('.') ? entry : `${entry || '0'}.`;
  }
  if (entry === '0') return key;
  return isEntryFull(entry, unit) ? entry : entry + key;
}

/** Formats `entry` as typed, with grouping and without a unit. An empty entry is `0`. */
export function formatEntry(entry: KeypadEntry, separators: NumberSeparators): string {
  return localizeDecimal(entry || '0', separators);
}

export function convertEntryToMinor(entry: KeypadEntry, unit: AmountUnit): bigint {
  return parseDecimal(entry || '0', UNIT_DECIMALS[unit]);
}

/** Returns the entry that a person would type for `amountMinor`: `5`, `5.50`, `0.00021`. */
export function convertMinorToEntry(amountMinor: bigint, unit: AmountUnit): KeypadEntry {
  if (amountMinor === 0n) return '';
  const surplusZeros = unit === 'btc' ? /\.?0+$/ : /\.0+$/;
  return formatDecimal(amountMinor, UNIT_DECIMALS[unit]).replace(surplusZeros, '');
}

/** Reads `text` in `entryUnit` unless it names another unit, up to the most that can be typed. */
export function parsePastedAmount(
  text: string,
  entryUnit: AmountUnit,
  separators: NumberSeparators,
): Result<Money, AmountErrorCode> {
  for (const unit of [entryUnit, 'usd', 'sats', 'btc'] as const) {
    const amount = parseAmount(text, unit, separators);
    if (!amount.ok && amount.error === 'malformed') continue;
    if (!amount.ok) return amount;
    return String(amount.value).length > MAX_INTEGER_DIGITS[unit] + UNIT_DECIMALS[unit]
      ? { ok: false, error: 'too_large' }
      : {
          ok: true,
          value: { kind: unit === 'usd' ? 'cash' : 'bitcoin', amountMinor: amount.value },
        };
  }
  return { ok: false, error: 'malformed' };
}
