import {
  convertCentsToFiatMinor,
  convertMoney,
  convertSatsToFiatMinor,
  isPriceStale,
} from '../price';

const FETCHED_AT = '2027-01-09T12:00:00Z';

function buildTick(currency: string, price: string) {
  return { pair: `BTC/${currency}`, price, fetchedAt: FETCHED_AT };
}

const usdTick = buildTick('USD', '50000.00');

test.each([
  ['USD', '65000.12', 6_500_012n],
  ['JPY', '9750000.4', 9_750_000n],
  ['KWD', '20000.125', 20_000_125n],
])('values one bitcoin in minor units of %s', (currency, price, expected) => {
  expect(convertSatsToFiatMinor(100_000_000n, buildTick(currency, price))).toBe(expected);
});

test.each([
  [9n, 0n],
  [10n, 1n],
])('rounds %s sats to the nearest cent', (sats, expected) => {
  expect(convertSatsToFiatMinor(sats, usdTick)).toBe(expected);
});

test.each([
  [1n, 15n],
  [2n, 31n],
])('rounds %s cents to the nearest sat', (cents, expected) => {
  const estimate = convertMoney({ kind: 'cash', amountMinor: cents }, buildTick('USD', '65000'));

  expect(estimate.amountMinor).toBe(expected);
});

test('converts money to the other kind', () => {
  const cash = { kind: 'cash', amountMinor: 500n };
  const bitcoin = { kind: 'bitcoin', amountMinor: 10_000n };

  expect(convertMoney(cash, usdTick)).toEqual(bitcoin);
  expect(convertMoney(bitcoin, usdTick)).toEqual(cash);
});

test('converts cents to a local currency without rounding to sats', () => {
  const dong = convertCentsToFiatMinor(
    1n,
    buildTick('USD', '65000'),
    buildTick('VND', '1625000000'),
  );

  expect(dong).toBe(250n);
});

test.each([
  [600_000, false],
  [600_001, true],
  [-30_000, false],
  [-600_001, true],
])('reports a price of ageMs=%i as stale=%s', (ageMs, expected) => {
  expect(isPriceStale(usdTick, Date.parse(FETCHED_AT) + ageMs)).toBe(expected);
});
