import type { Transaction } from '../../../domain/history/transaction';
import { getNumberSeparators } from '../../../domain/money/locale';
import { describeResult } from '../describeResult';

function describePayment(fields: Partial<Transaction>) {
  const transaction: Transaction = {
    id: 'payment',
    kind: 'send',
    balance: 'cash',
    amountMinor: 500n,
    feeMinor: 0n,
    status: 'failed',
    createdAt: '2027-01-09T12:00:00Z',
    changeUnits: { cash: 0n, bitcoin: 0n },
    ...fields,
  };
  return describeResult(transaction, 'Mum', {
    separators: getNumberSeparators('en-US'),
    bitcoinUnit: 'sats',
  });
}

test.each(['completed', 'pending', 'failed', 'expired'] as const)(
  'states the amount and payee of a %s payment',
  (status) => {
    const { title, message } = describePayment({ status });

    expect(`${title} ${message}`).toContain('$5.00 to Mum');
  },
);

test('does not report a pending refund as returned', () => {
  expect(describePayment({ isRefundPending: true }).notice.message).toMatch(/hasn't arrived yet/);
});

test('names the fee that a refund left out', () => {
  expect(describePayment({ feeMinor: 2n }).notice.message).toMatch(/less a \$0.02 fee/);
});

test('names a refund into the other balance', () => {
  const { notice } = describePayment({ changeUnits: { cash: -5_000_000n, bitcoin: 7_690n } });

  expect(notice.message).toBe('Your money came back as Bitcoin.');
});

test('does not claim that an expired payment was not made', () => {
  expect(describePayment({ status: 'expired' })).toMatchObject({
    status: 'neutral',
    notice: { lead: 'It was probably never sent.' },
  });
});
