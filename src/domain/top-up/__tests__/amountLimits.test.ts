import { findLimitViolation } from '../amountLimits';

test.each([
  [1_999n, { bound: 'minimum', limitCents: 2_000n }],
  [2_000n, undefined],
  [200_000n, undefined],
  [200_001n, { bound: 'maximum', limitCents: 200_000n }],
])('checks %s cents against inclusive limits', (amountCents, expected) => {
  const limits = { minCents: 2_000n, maxCents: 200_000n };

  expect(findLimitViolation(amountCents, limits)).toEqual(expected);
});

test('accepts any large amount when there is no maximum', () => {
  expect(findLimitViolation(10n ** 12n, { minCents: 100n, maxCents: undefined })).toBeUndefined();
});
