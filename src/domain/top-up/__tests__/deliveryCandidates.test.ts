import { HOUR_MS } from '../../../../test-support/durations';
import type { TopUp } from '../../history/topUp';
import { listDeliveryCandidates } from '../deliveryCandidates';

const RECEIPT = { id: 'receipt', balance: 'cash', createdAt: '2027-01-09T12:00:00Z' } as const;

function buildTopUp(status: TopUp['status'], ageHours = 1): TopUp {
  return {
    id: `top-up-${ageHours}`,
    kind: 'card_topup',
    status,
    expectedCents: 5_000n,
    feeCents: 150n,
    createdAtMs: Date.parse(RECEIPT.createdAt) - ageHours * HOUR_MS,
  };
}

test.each([
  ['pending', 48, 1],
  ['expired', 25, 1],
  ['expired', 26, 0],
  ['completed', 1, 0],
] as const)('status=%s with ageHours=%d gives %d candidates', (status, ageHours, expected) => {
  expect(listDeliveryCandidates([buildTopUp(status, ageHours)], RECEIPT)).toHaveLength(expected);
});

test('keeps the three newest candidates', () => {
  const topUps = [4, 3, 2, 1].map((ageHours) => buildTopUp('expired', ageHours));

  const candidateIds = listDeliveryCandidates(topUps, RECEIPT).map(({ id }) => id);

  expect(candidateIds).toEqual(['top-up-1', 'top-up-2', 'top-up-3']);
});

test('a receipt of sats has no candidates', () => {
  const receipt = { ...RECEIPT, balance: 'bitcoin' } as const;

  expect(listDeliveryCandidates([buildTopUp('pending')], receipt)).toEqual([]);
});

test('a receipt that another top-up delivered has no candidates', () => {
  const topUps = [buildTopUp('pending'), { ...buildTopUp('completed'), transferId: RECEIPT.id }];

  expect(listDeliveryCandidates(topUps, RECEIPT)).toEqual([]);
});
