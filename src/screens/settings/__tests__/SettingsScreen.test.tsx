import { fireEvent, screen } from '@testing-library/react-native';

import { renderUnlockedApp } from '../../../../test-support/renderApp';
import { storeRecentTransactions } from '../../../../test-support/storeRecentTransactions';
import type { BackendRoutes } from '../../../../test-support/stubBackend';

async function openSetting(label: RegExp, routes?: BackendRoutes) {
  const app = await renderUnlockedApp({ routes });
  await screen.findByText('No payments yet');
  fireEvent.press(screen.getByLabelText('Settings'));
  fireEvent.press(await screen.findByLabelText(label));
  return app;
}

test('keeps the lock timeout and says so when it cannot be saved', async () => {
  const { dependencies } = await openSetting(/^Lock after/);
  const error = new Error('disk full');
  jest.spyOn(dependencies.keyValueStore, 'setItem').mockRejectedValue(error);
  jest.spyOn(dependencies.device.secureStorage, 'setItem').mockRejectedValue(error);

  fireEvent.press(screen.getByLabelText('1 hour'));

  expect(await screen.findByText(/Couldn't change when Twofold locks/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Lock after, 5 minutes')).toBeOnTheScreen();
});

test('Delete wallet has no warning for an empty wallet that is backed up', async () => {
  await openSetting(/^Delete wallet/);

  await screen.findByLabelText('Type DELETE to confirm');

  expect(screen.queryByText(/^This wallet|still pending|stays active/)).toBeNull();
});

test('Delete wallet warns that a Lightning address keeps receiving', async () => {
  await openSetting(/^Delete wallet/, {
    'GET /address': { username: 'sam', domain: 'twofold.example' },
  });

  expect(await screen.findByText('Its Lightning address stays active.')).toBeOnTheScreen();
});

test('Delete wallet does not trust a stored balance of zero while offline', async () => {
  const { device } = await openSetting(/^Delete wallet/);

  await device.updateState({ isAirplaneModeOn: true });

  expect(await screen.findByRole('alert')).toHaveTextContent(/may still hold money/);
});

test('Delete wallet warns of a refund that has not arrived', async () => {
  const { wallet, device } = await renderUnlockedApp({ deviceState: { isAirplaneModeOn: true } });
  await storeRecentTransactions(wallet, [{ status: 'failed', isRefundPending: true }]);
  await device.restartApp();

  fireEvent.press(await screen.findByLabelText('Settings'));
  fireEvent.press(await screen.findByLabelText('Delete wallet'));

  expect(await screen.findByText('A payment is still pending.')).toBeOnTheScreen();
});

test('About discloses that Digital Cash payments may be public', async () => {
  await openSetting(/^About/);

  expect(await screen.findByText(/may see your Digital Cash payments/)).toBeOnTheScreen();
});
