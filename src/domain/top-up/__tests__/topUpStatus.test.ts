import { selectNewerCopy } from '../topUpStatus';

test.each([
  ['awaiting', undefined, 'fetched'],
  [undefined, 'awaiting', 'stored'],
  ['awaiting', 'awaiting', 'fetched'],
  ['expired', 'detected', 'stored'],
  ['credited', 'cancelled', 'fetched'],
] as const)('of fetched=%s and stored=%s, selects the %s copy', (fetched, stored, expected) => {
  const copy = selectNewerCopy(
    fetched && { status: fetched, source: 'fetched' },
    stored && { status: stored, source: 'stored' },
  );

  expect(copy?.source).toBe(expected);
});
