import { screen } from '@testing-library/react-native';

import { buildTransaction } from '../../../../test-support/buildTransaction';
import { renderThemed } from '../../../components/__tests__/renderThemed';
import type { Transaction } from '../../../domain/history/transaction';
import { OutcomeBanner } from '../OutcomeBanner';

test.each<[string, Partial<Transaction>]>([
  ["Don't send it again.", { status: 'pending' }],
  ['Check with the payee before you pay again.', { status: 'expired' }],
  ['Check your balances before you convert again.', { kind: 'convert', status: 'expired' }],
  ['The money is on its way back to your Bitcoin.', { status: 'failed', isRefundPending: true }],
  ['The money is back in your Bitcoin.', { status: 'failed', feeMinor: 0n }],
  ['The money is back in your Bitcoin, less the fee.', { status: 'failed' }],
  [
    'The money came back as Digital Cash.',
    { status: 'failed', changeUnits: { cash: 640_000n, bitcoin: -1_000n } },
  ],
  ["This isn't in your Bitcoin yet.", { kind: 'receive', status: 'pending' }],
  [
    'Nothing was added to your Digital Cash.',
    { kind: 'card_topup', balance: 'cash', status: 'failed' },
  ],
])('says where the money is: %s', async (expectedText, overrides) => {
  await renderThemed(<OutcomeBanner transaction={buildTransaction(overrides)} />);

  expect(screen.getByText(expectedText, { exact: false })).toBeOnTheScreen();
});
