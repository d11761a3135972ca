import { expect, test } from '../support/fixtures';
import { expectBalances, getRecentRows } from '../support/home';

test('in airplane mode, Home shows cached balances with their time, and Send is disabled', async ({
  page,
  device,
}) => {
  const wallet = await device.launchUnlockedApp({ cashCents: 24_860n, sats: 21_000n });
  await expectBalances(page, { cash: '$248.60', bitcoin: '21,000 sats' });
  await expect(getRecentRows(page)).toHaveCount(2);

  await device.updateState({ isAirplaneModeOn: true });
  await device.restartApp();
  await wallet.addFunds({ cashCents: 100n });

  const sendButton = page.getByRole('button', { name: 'Send', exact: true });
  await expect(page.getByText("You're offline.")).toBeVisible();
  await expectBalances(page, { cash: '$248.60', bitcoin: '21,000 sats' });
  await expect(page.getByTestId('cash-card')).toContainText(/Last updated .*\d:\d\d/);
  await expect(getRecentRows(page)).toHaveCount(2);
  await expect(sendButton).toBeDisabled();

  await device.updateState({ isAirplaneModeOn: false });

  await expectBalances(page, { cash: '$249.60', bitcoin: '21,000 sats' });
  await expect(sendButton).toBeEnabled();
  await expect(page.getByText('Last updated')).toHaveCount(0);
});
