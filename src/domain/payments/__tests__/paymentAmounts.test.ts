import { getPaymentAmounts } from '../paymentAmounts';

test('the total is amount plus fee, in the unit of the paying balance', () => {
  const { total } = getPaymentAmounts({ balance: 'cash', amountMinor: 500n, feeMinor: 2n });

  expect(total).toEqual({ kind: 'cash', amountMinor: 502n });
});
