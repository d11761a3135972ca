import { getOtherBalanceKind } from '../money';

test.each([
  ['cash', 'bitcoin'],
  ['bitcoin', 'cash'],
])('returns the other balance of %s', (kind, expected) => {
  expect(getOtherBalanceKind(kind)).toBe(expected);
});
