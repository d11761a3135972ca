import { isInFlight } from '../transactionAmounts';

test.each([
  [{ status: 'pending' }, true],
  [{ status: 'failed', isRefundPending: true }, true],
  [{ status: 'failed', isRefundPending: false }, false],
  [{ status: 'completed' }, false],
])('%j has funds in flight: %s', (transaction, expected) => {
  expect(isInFlight(transaction)).toBe(expected);
});
