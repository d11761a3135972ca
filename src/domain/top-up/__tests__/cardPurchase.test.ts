import { HOUR_MS } from '../../../../test-support/durations';
import { getCardStage, listPresetAmounts } from '../cardPurchase';

const PURCHASE = { amountCents: 5_000n, feeCents: 150n, totalCents: 5_150n, statusChangedAtMs: 0 };

test.each([
  ['processing', HOUR_MS - 1, 'processing'],
  ['processing', HOUR_MS, 'delayed'],
  ['credited', HOUR_MS, 'credited'],
] as const)('a purchase that has been %s for %d ms is %s', (status, nowMs, expected) => {
  expect(getCardStage({ ...PURCHASE, status }, nowMs)).toBe(expected);
});

test('offers only presets within the limits', () => {
  expect(listPresetAmounts({ minCents: 3_000n, maxCents: 10_000n })).toEqual([5_000n, 10_000n]);
});
