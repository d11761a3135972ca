import {
  formatDepositSource,
  getDepositStage,
  listTokens,
  normalizeChainAddress,
  type ChainDeposit,
} from '../chainDeposit';

const SOURCE = { token: 'USDT', chain: 'tron', chainName: 'Tron' } as const;
const DEPOSIT: ChainDeposit = {
  ...SOURCE,
  id: 'deposit',
  status: 'awaiting',
  address: 'TXk4',
  expectedCents: 1_000n,
  minCents: 100n,
  receivedCents: undefined,
  creditCents: 999n,
  feeCents: 1n,
  expiresAtMs: 1_000,
};

test.each([
  ['awaiting', 999, 'awaiting'],
  ['awaiting', 1_000, 'expired'],
  ['detected', 1_000, 'detected'],
  ['expired', 0, 'expired'],
] as const)('a deposit with status=%s at nowMs=%d is %s', (status, nowMs, expected) => {
  expect(getDepositStage({ ...DEPOSIT, status }, nowMs)).toBe(expected);
});

test.each([
  [99n, 'below_minimum'],
  [100n, 'failed'],
  [undefined, 'failed'],
])('a failed deposit with receivedCents=%s is %s', (receivedCents, expected) => {
  expect(getDepositStage({ ...DEPOSIT, status: 'failed', receivedCents }, 0)).toBe(expected);
});

test('names the token and its network', () => {
  expect(formatDepositSource(SOURCE)).toBe('USDT on Tron');
});

test('lists each token once, in alphabetical order', () => {
  const route = { ...SOURCE, limits: { minCents: 100n, maxCents: undefined } };

  expect(listTokens([route, { ...route, token: 'USDC' }, route])).toEqual(['USDC', 'USDT']);
});

test.each([
  [' TXk4 exam\nple9\u200B', 'TXk4example9'],
  ['tron:TXk4example9?amount=10', 'TXk4example9'],
  ['ethereum:0xAb12@8453', '0xAb12'],
  ['  ', undefined],
])('normalizes the address %j to %j', (text, expected) => {
  expect(normalizeChainAddress(text)).toBe(expected);
});

test("does not take a token request's contract for the address", () => {
  const tokenRequest = 'ethereum:0xContract@1/transfer?address=0xAb12';

  expect(normalizeChainAddress(tokenRequest)).toBe(tokenRequest);
});
