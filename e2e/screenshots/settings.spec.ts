import { createTestWallet } from '../../test-support/testWallet';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { openTab } from '../support/home';
import { registerAddress } from '../support/receive';
import { openSetting } from '../support/settings';

const PAGES = [
  { name: 'lock-timeout', label: 'Lock after', expectedText: '1 hour' },
  { name: 'payment-threshold', label: 'Confirm payments', expectedText: 'Over $500' },
  { name: 'currency', label: 'Currency', expectedText: 'Pound Sterling' },
  { name: 'appearance', label: 'Appearance', expectedText: 'Same as your phone' },
];

test('Settings and its pages', async ({ page, device, simulator }) => {
  const wallet = await createTestWallet(simulator);
  await registerAddress(wallet, 'alex.moreno');
  await device.launchApp({ storage: wallet.storage });
  await openTab(page, 'Settings');
  await expect(page.getByText('alex.moreno')).toBeVisible();
  await captureScreen(page, 'settings/settings');

  for (const { name, label, expectedText } of PAGES) {
    await openSetting(page, label);
    await expect(page.getByText(expectedText)).toBeVisible();
    await captureScreen(page, `settings/${name}`);
    await page.getByRole('button', { name: 'Close' }).click();
  }

  await openSetting(page, 'About and risks');
  await expect(page.getByText(/^Version/)).toBeVisible();
  await captureScreen(page, 'settings/about');
  await page.getByText('Your card details').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings/about-services');
});

test('warnings, offline, and the longest name', async ({ page, device, simulator }) => {
  const wallet = await createTestWallet(simulator, { backedUp: false, cashCents: 500n });
  await registerAddress(wallet, 'the.longest_name.that_fits.67890');
  await device.launchApp({ storage: wallet.storage });
  await expect(page.getByTestId('cash-balance')).toHaveText('$5.00');
  await openTab(page, 'Settings');
  await expect(page.getByText('the.longest_name')).toBeVisible();
  await captureScreen(page, 'settings/settings-long');

  await device.updateState({ isAirplaneModeOn: true });
  await openSetting(page, 'Currency');
  await expect(page.getByText("Can't load more currencies")).toBeVisible();
  await captureScreen(page, 'settings/currency-offline');
  await page.getByRole('button', { name: 'Close' }).click();

  await openSetting(page, 'Delete wallet');
  await expect(page.getByText('This wallet still holds money')).toBeVisible();
  await captureScreen(page, 'settings/delete-wallet');
});
