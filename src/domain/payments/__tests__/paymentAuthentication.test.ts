import { requiresAuthentication } from '../paymentAuthentication';

const price = { pair: 'BTC/USD', price: '100000', fetchedAt: '2027-01-09T12:00:00Z' };
const POLICY = { thresholdCents: 10_000n, price, nowMs: Date.parse(price.fetchedAt) };
const ONE_SAT = { kind: 'bitcoin', amountMinor: 1n } as const;

test.each([
  ['cash', 10_000n, false],
  ['cash', 10_001n, true],
  ['bitcoin', 100_000n, false],
  ['bitcoin', 100_010n, true],
] as const)('kind=%s amountMinor=%s against $100 gives %s', (kind, amountMinor, expected) => {
  expect(requiresAuthentication({ kind, amountMinor }, POLICY)).toBe(expected);
});

test.each([
  ['no price', { price: undefined }],
  ['a stale price', { nowMs: POLICY.nowMs + 11 * 60_000 }],
  ['a threshold of 0', { thresholdCents: 0n }],
])('one sat needs the passkey with %s', (_name, changes) => {
  expect(requiresAuthentication(ONE_SAT, { ...POLICY, ...changes })).toBe(true);
});

test('nothing needs the passkey when the threshold is off', () => {
  expect(
    requiresAuthentication(ONE_SAT, { ...POLICY, thresholdCents: null, price: undefined }),
  ).toBe(false);
});
