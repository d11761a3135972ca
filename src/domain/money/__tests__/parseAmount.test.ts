import fc from 'fast-check';

import { formatMoney } from '../formatMoney';
import { getNumberSeparators } from '../locale';
import { parseAmount } from '../parseAmount';
import { BITCOIN_SUPPLY_SATS } from '../units';

const anyUnit = fc.constantFrom('usd', 'sats', 'btc');
const anySeparators = fc.constantFrom(
  ...['en-US', 'de-DE', 'fr-FR', 'de-CH', 'sv-SE', 'ar-EG'].map(getNumberSeparators),
);

test.each([
  ['19.99', 'en-US', 'usd', 1_999n],
  [' $1,234.5\n', 'en-US', 'usd', 123_450n],
  ['US$ 5.', 'en-US', 'usd', 500n],
  ['\u200e21,000 sats', 'en-US', 'sats', 21_000n],
  ['1,23,456.78', 'en-IN', 'usd', 12_345_678n],
  [',5', 'de-DE', 'usd', 50n],
  ['19,99\u00a0$', 'de-DE', 'usd', 1_999n],
  ['21 000', 'fr-FR', 'sats', 21_000n],
  ["21'000", 'de-CH', 'sats', 21_000n],
  ['١٬٢٣٤٫٥٠', 'ar-EG', 'usd', 123_450n],
  ['१२३', 'hi-IN', 'sats', 123n],
  ['１２．５', 'ja-JP', 'usd', 1_250n],
  ['0.00021 BTC', 'en-US', 'btc', 21_000n],
])('parses %j in %s as %s', (text, locale, unit, value) => {
  expect(parseAmount(text, unit, getNumberSeparators(locale))).toEqual({ ok: true, value });
});

test.each([
  ['5.50', 'de-DE', 550n],
  ['5,50', 'en-US', 550n],
  ['1,234.56', 'de-DE', 123_456n],
  ['1.234,56', 'en-US', 123_456n],
])('parses the foreign but unambiguous %s in %s', (text, locale, value) => {
  expect(parseAmount(text, 'usd', getNumberSeparators(locale))).toEqual({ ok: true, value });
});

test.each([
  ['en-US', { ok: true, value: 85_879n }],
  ['de-DE', { ok: false, error: 'too_many_decimals' }],
  ['de-CH', { ok: false, error: 'ambiguous' }],
])('never truncates 85,879 sats in %s', (locale, expected) => {
  expect(parseAmount('85,879', 'sats', getNumberSeparators(locale))).toEqual(expected);
});

test.each([
  ['btc', { ok: true, value: 1_000n }],
  ['sats', { ok: false, error: 'too_many_decimals' }],
])('never reads 0,00001 %s as no amount', (unit, expected) => {
  expect(parseAmount('0,00001', unit, getNumberSeparators('en-US'))).toEqual(expected);
});

test.each([
  ['', 'usd', 'malformed'],
  ['.', 'usd', 'malformed'],
  ['1e3', 'sats', 'malformed'],
  ['10²', 'sats', 'malformed'],
  ['1.2.3', 'usd', 'malformed'],
  ['1,2,3', 'usd', 'malformed'],
  ['5 50', 'usd', 'malformed'],
  ['5\n500', 'sats', 'malformed'],
  ['$5', 'sats', 'malformed'],
  ['5 sats', 'usd', 'malformed'],
  ['€5', 'usd', 'malformed'],
  ['0.001', 'usd', 'too_many_decimals'],
  ['85.000', 'sats', 'too_many_decimals'],
  ['0.00', 'usd', 'not_positive'],
  ['-5', 'usd', 'not_positive'],
  ['-$5', 'usd', 'not_positive'],
  ['21000000.00000001', 'btc', 'too_large'],
  ['9'.repeat(101), 'usd', 'too_large'],
])('refuses %j in %s as %s', (text, unit, error) => {
  expect(parseAmount(text, unit, getNumberSeparators('en-US'))).toEqual({ ok: false, error });
});

test('parses every amount that formatMoney writes', () => {
  const anyAmount = fc.bigInt(1n, BITCOIN_SUPPLY_SATS);
  const property = fc.property(anyAmount, anyUnit, anySeparators, (value, unit, separators) => {
    const money = { kind: unit === 'usd' ? 'cash' : 'bitcoin', amountMinor: value };
    const text = formatMoney(money, { separators, bitcoinUnit: unit === 'btc' ? 'btc' : 'sats' });

    expect(parseAmount(text, unit, separators)).toEqual({ ok: true, value });
  });

  fc.assert(property, { seed: 1, numRuns: 1_000 });
});

test('returns a positive amount or an error for any text', () => {
  const anyText = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: fc.constantFrom(..."0019.,' $-٫") }),
  );
  const property = fc.property(anyText, anyUnit, anySeparators, (text, unit, separators) => {
    const result = parseAmount(text, unit, separators);

    expect(!result.ok || result.value > 0n).toBe(true);
  });

  fc.assert(property, { seed: 1, numRuns: 2_000 });
});
