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
  return describeResult(transaction, undefined, {
    separators: getNumberSeparators('en-US'),
    bitcoinUnit: 'sats',
  });
}

test('names a refund that is on its way', () => {
  expect(describePayment({ isRefundPending: true }).message).toBe(
    'Your $5.00 is on its way back to you.',
  );
});

test('names the fee that a refund left out', () => {
  expect(describePayment({ feeMinor: 2n }).message).toBe('Your money is back, less a $0.02 fee.');
});

test('does not call an expired payment failed', () => {
  expect(describePayment({ status: 'expired' })).toMatchObject({
    status: 'neutral',
    title: 'Payment expired',
  });
});
