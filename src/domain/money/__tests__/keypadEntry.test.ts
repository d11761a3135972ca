import fc from 'fast-check';

import {
  applyKey,
  convertEntryToMinor,
  convertMinorToEntry,
  formatEntry,
  parsePastedAmount,
} from '../keypadEntry';
import { parseAmount } from '../parseAmount';

const GERMAN_SEPARATORS = { decimal: ',', grouping: '.' };
const anyUnit = fc.constantFrom('usd', 'sats', 'btc');

test.each([
  ['appends a digit', '1', '2', 'usd', '12'],
  ['replaces a leading zero', '0', '5', 'usd', '5'],
  ['keeps a single leading zero', '0', '0', 'sats', '0'],
  ['puts a zero before a leading separator', '', 'decimal', 'usd', '0.'],
  ['ignores a second separator', '1.5', 'decimal', 'usd', '1.5'],
  ['ignores a separator in sats', '1', 'decimal', 'sats', '1'],
  ['ignores a third decimal of a dollar', '1.25', '9', 'usd', '1.25'],
  ['accepts the eighth decimal of a bitcoin', '0.0000000', '1', 'btc', '0.00000001'],
  ['ignores a digit past the length limit', '9999999', '9', 'usd', '9999999'],
  ['accepts a separator at the length limit', '9999999', 'decimal', 'usd', '9999999.'],
  ['deletes the last key', '1.', 'backspace', 'usd', '1'],
  ['ignores backspace on an empty entry', '', 'backspace', 'usd', ''],
  ['clears the entry', '12.5', 'clear', 'usd', ''],
])('%s', (_name, entry, key, unit, expected) => {
  expect(applyKey(entry, key, unit)).toBe(expected);
});

test.each([
  ['', '0'],
  ['1234.', '1.234,'],
  ['1234567.50', '1.234.567,50'],
  ['0.00001', '0,00001'],
])('displays %j as %s', (entry, expected) => {
  expect(formatEntry(entry, GERMAN_SEPARATORS)).toBe(expected);
});

test.each([
  [0n, 'usd', ''],
  [10_000n, 'usd', '100'],
  [550n, 'usd', '5.50'],
  [21_000n, 'sats', '21000'],
  [21_000n, 'btc', '0.00021'],
  [1_000_000_000n, 'btc', '10'],
])('writes %s minor units in %s as %j', (amountMinor, unit, expected) => {
  expect(convertMinorToEntry(amountMinor, unit)).toBe(expected);
});

test('converts every amount to an entry and back', () => {
  const property = fc.property(fc.bigInt(0n, 10n ** 15n), anyUnit, (amountMinor, unit) => {
    expect(convertEntryToMinor(convertMinorToEntry(amountMinor, unit), unit)).toBe(amountMinor);
  });

  fc.assert(property, { seed: 1 });
});

test('displays the amount that it returns, after any sequence of keys', () => {
  const anyKeys = fc.array(fc.constantFrom(...'0123456789', 'decimal', 'backspace'));
  const property = fc.property(anyKeys, anyUnit, (keys, unit) => {
    const entry = keys.reduce((previous, key) => applyKey(previous, key, unit), '');
    const value = convertEntryToMinor(entry, unit);

    expect(parseAmount(formatEntry(entry, GERMAN_SEPARATORS), unit, GERMAN_SEPARATORS)).toEqual(
      value > 0n ? { ok: true, value } : { ok: false, error: 'not_positive' },
    );
  });

  fc.assert(property, { seed: 1, numRuns: 500 });
});

test.each([
  ['85.879', 'sats', { kind: 'bitcoin', amountMinor: 85_879n }],
  ['5,50 $', 'sats', { kind: 'cash', amountMinor: 550n }],
  ['2.100 sats', 'usd', { kind: 'bitcoin', amountMinor: 2_100n }],
  ['0,00001 BTC', 'sats', { kind: 'bitcoin', amountMinor: 1_000n }],
])('reads %j pasted into an entry in %s', (text, unit, expected) => {
  expect(parsePastedAmount(text, unit, GERMAN_SEPARATORS).value).toEqual(expected);
});

test.each([
  ['0,00001', 'usd', 'too_many_decimals'],
  ['10.000.000', 'usd', 'too_large'],
  ['5 €', 'usd', 'malformed'],
])('refuses %j pasted into an entry in %s', (text, unit, expectedError) => {
  expect(parsePastedAmount(text, unit, GERMAN_SEPARATORS).error).toBe(expectedError);
});
