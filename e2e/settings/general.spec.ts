import { expect, test } from '../support/fixtures';
import { openTab } from '../support/home';
import { generateUsername } from '../support/receive';
import { launchWithFavourites } from '../support/send';
import { openSetting } from '../support/settings';

test('the bitcoin unit applies to Home and is remembered', async ({ page, device }) => {
  await device.launchUnlockedApp({ sats: 21_000n });
  await openSetting(page, 'Currency, USD · sats');

  await page.getByRole('radio', { name: /^BTC/ }).check();
  await device.restartApp();

  await expect(page.getByTestId('bitcoin-balance')).toHaveText('0.00021000 BTC');
});

test('estimates use the chosen currency, and Digital Cash stays in dollars', async ({
  page,
  device,
}) => {
  await device.launchUnlockedApp({ cashCents: 2_000n, sats: 21_000n });
  await openSetting(page, 'Currency');

  await page.getByRole('radio', { name: 'EUR, Euro' }).check();
  await device.restartApp();

  await expect(page.getByTestId('cash-balance')).toHaveText('$20.00');
  await expect(page.getByTestId('cash-card')).toContainText('≈ €');
  await expect(page.getByTestId('bitcoin-card')).toContainText('≈ €');
});

test('Retry loads the currencies after a failure', async ({ page, device }) => {
  await page.route('**/price/currencies', (route) => route.abort());
  await device.launchUnlockedApp();
  await openSetting(page, 'Currency');
  await expect(page.getByText("Can't load more currencies")).toBeVisible();
  await expect(page.getByRole('radio', { name: 'USD, US Dollar' })).toBeChecked();

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByRole('radio', { name: 'BRL, Brazilian Real' })).toBeVisible();
});

test('the appearance overrides the system and is remembered', async ({ page, device }) => {
  const heading = page.getByRole('heading', { name: 'Settings' });
  await device.launchUnlockedApp();
  await openTab(page, 'Settings');
  await expect(heading).toHaveCSS('color', 'rgb(0, 0, 0)');

  await openSetting(page, 'Appearance, System');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(heading).toHaveCSS('color', 'rgb(255, 255, 255)');

  await device.restartApp();
  await openTab(page, 'Settings');
  await expect(heading).toHaveCSS('color', 'rgb(255, 255, 255)');
});

test('an address claimed from Settings appears in its row', async ({ page, device }) => {
  const username = generateUsername();
  await device.launchUnlockedApp();
  await openSetting(page, 'Address, Not claimed');

  await page.getByLabel('Choose a name').fill(username);
  await page.getByRole('button', { name: 'Claim', exact: true }).click();
  await expect(page.getByText(`${username}@twofold.example`)).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).click();

  await expect(page.getByRole('button', { name: `Address, ${username}` })).toBeVisible();
});

test('the Favourites row counts them and opens their list', async ({ page, device, simulator }) => {
  await launchWithFavourites(device, simulator, [
    { name: 'Mum', target: 'mum@example.com', lastAmountMinor: 2_500n },
  ]);

  await openSetting(page, 'Favourites, 1');

  await expect(page.getByText('mum@example.com')).toBeVisible();
});

test('About gives the version, the risks and the configured server', async ({ page, device }) => {
  await device.launchUnlockedApp();

  await openSetting(page, 'About and risks');

  await expect(page.getByText(/^Version \d+\.\d+\.\d+/)).toBeVisible();
  await expect(page.getByText('Twofold is not a bank')).toBeVisible();
  await expect(page.getByText('At twofold.example')).toBeVisible();
});
