import fc from 'fast-check';

import { formatDecimal, parseDecimal } from '../decimal';

test.each([
  ['19.99', 2, 1_999n],
  ['5', 6, 5_000_000n],
  ['10.500000', 2, 1_050n],
  ['-0.05', 2, -5n],
  ['0E-8', 2, 0n],
  ['1.5E+3', 2, 150_000n],
  ['9007199254740993', 0, 9_007_199_254_740_993n],
])('parses %s with %i decimals', (text, decimals, expected) => {
  expect(parseDecimal(text, decimals)).toBe(expected);
});

test('rounds surplus digits towards zero', () => {
  expect([parseDecimal('0.019', 2), parseDecimal('-0.019', 2)]).toEqual([1n, -1n]);
});

test.each(['', '1,5', ' 1', '0x10', 'NaN', '1e999'])('throws on %j', (text) => {
  expect(() => parseDecimal(text, 2)).toThrow('is not a decimal');
});

test.each([
  [5n, 2, '0.05'],
  [-5n, 2, '-0.05'],
  [21_000n, 8, '0.00021000'],
  [21_000n, 0, '21000'],
])('formats %s with %i decimals', (units, decimals, expected) => {
  expect(formatDecimal(units, decimals)).toBe(expected);
});

test('parses every decimal that it formats', () => {
  const property = fc.property(fc.bigInt(), fc.nat(18), (units, decimals) => {
    expect(parseDecimal(formatDecimal(units, decimals), decimals)).toBe(units);
  });

  fc.assert(property, { seed: 1 });
});
