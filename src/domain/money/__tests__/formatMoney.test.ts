import { formatFiat, formatMoney, formatMoneyParts } from '../formatMoney';

const separators = { decimal: '.', grouping: ',' };

test.each([
  ['$0.00', 'cash', 0n, 'sats'],
  ['$999.99', 'cash', 99_999n, 'sats'],
  ['$1,234.50', 'cash', 123_450n, 'btc'],
  ['-$123.45', 'cash', -12_345n, 'sats'],
  ['0 sats', 'bitcoin', 0n, 'sats'],
  ['1 sat', 'bitcoin', 1n, 'sats'],
  ['-1 sat', 'bitcoin', -1n, 'sats'],
  ['2,100,000,000,000,000 sats', 'bitcoin', 2_100_000_000_000_000n, 'sats'],
  ['0.00021000 BTC', 'bitcoin', 21_000n, 'btc'],
])('formats %s', (expected, kind, amountMinor, bitcoinUnit) => {
  expect(formatMoney({ kind, amountMinor }, { separators, bitcoinUnit })).toBe(expected);
});

test('uses the separators of the locale', () => {
  expect(formatFiat(123_456_789n, 'USD', { decimal: ',', grouping: '.' })).toBe('$1.234.567,89');
});

test('separates the unit from the value', () => {
  const parts = formatMoneyParts(
    { kind: 'bitcoin', amountMinor: 21_000n },
    { separators, bitcoinUnit: 'sats' },
  );

  expect(parts).toEqual({ value: '21,000', unit: 'sats' });
});

test.each([
  ['EUR', '€1,234.56'],
  ['JPY', '¥123,456'],
  ['CLP', '123,456 CLP'],
  ['CAD', '1,234.56 CAD'],
  ['KWD', '123.456 KWD'],
])('formats minor units of %s', (currency, expected) => {
  expect(formatFiat(123_456n, currency, separators)).toBe(expected);
});
