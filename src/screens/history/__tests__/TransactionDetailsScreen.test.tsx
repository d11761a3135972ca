import { fireEvent, screen } from '@testing-library/react-native';

import { renderUnlockedApp } from '../../../../test-support/renderApp';
import { storeRecentTransactions } from '../../../../test-support/storeRecentTransactions';
import type { Transaction } from '../../../domain/history/transaction';

async function renderDetails(transaction: Partial<Transaction>) {
  const { wallet, device } = await renderUnlockedApp({ deviceState: { isAirplaneModeOn: true } });
  await storeRecentTransactions(wallet, [transaction]);
  await device.restartApp();
  fireEvent.press(await screen.findByTestId('history-row'));
  await screen.findByLabelText(/^Status, /);
}

test.each([
  ['failed', 1],
  ['expired', 0],
] as const)('a payment with status=%s has %i Pay again buttons', async (status, expectedCount) => {
  await renderDetails({ status, reusableTarget: 'cafe@example.com' });

  expect(screen.queryAllByText('Pay again')).toHaveLength(expectedCount);
});

test('states the amount of a refund into the other balance', async () => {
  await renderDetails({ status: 'failed', changeUnits: { cash: 649_999n, bitcoin: -1_000n } });

  expect(screen.getByLabelText('Refund, $0.64')).toBeOnTheScreen();
});
