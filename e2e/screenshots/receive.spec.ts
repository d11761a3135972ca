import { createTestWallet } from '../../test-support/testWallet';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { holdWalletNetwork } from '../support/home';
import { typeAmount } from '../support/keypad';
import { openReceive, openRequestAmount, readInvoice, registerAddress } from '../support/receive';

test('claiming an address', async ({ page, device, simulator }) => {
  const nameField = page.getByLabel('Choose a name');
  await registerAddress(await createTestWallet(simulator), 'robin');
  await device.launchUnlockedApp();
  await openReceive(page);
  await expect(page.getByText('Be paid by name')).toBeVisible();
  await captureScreen(page, 'receive/unclaimed');

  await page.getByRole('button', { name: 'Claim address' }).click();
  await expect(nameField).toBeVisible();
  await captureScreen(page, 'receive/claim-empty');

  await nameField.fill('robin');
  await expect(page.getByText('Available names')).toBeVisible();
  await captureScreen(page, 'receive/claim-taken');

  await page.route('**/address/check*', (route) => route.abort(), { times: 1 });
  await nameField.fill('robin.hale');
  await expect(page.getByText("Can't reach Twofold's server")).toBeVisible();
  await captureScreen(page, 'receive/claim-unreachable');

  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('robin.hale is available.')).toBeVisible();
  await captureScreen(page, 'receive/claim-available');

  await page.getByRole('button', { name: 'Claim', exact: true }).click();
  await expect(page.getByText('robin.hale@twofold.example')).toBeVisible();
  await expect(page.getByText('robin.hale is yours')).toHaveCount(0);
  await captureScreen(page, 'receive/address');

  await page.getByRole('radio', { name: 'Spark address' }).check();
  await captureScreen(page, 'receive/address-spark');
});

test('a slow look-up', async ({ page, device }) => {
  await page.route('**/address', () => undefined);
  await device.launchUnlockedApp();
  await openReceive(page);
  await expect(page.getByLabel('Looking up your address')).toBeVisible();
  await captureScreen(page, 'receive/address-loading');
});

test('a failed look-up and the longest address', async ({ page, device, simulator }) => {
  const wallet = await createTestWallet(simulator);
  const address = await registerAddress(wallet, 'the.longest_name.that_fits.12345');
  await page.route('**/address', (route) => route.abort());
  await device.launchApp({ storage: wallet.storage });
  await openReceive(page);
  await expect(page.getByText("Can't look up your address")).toBeVisible();
  await captureScreen(page, 'receive/address-error');

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText(address)).toBeVisible();
  await captureScreen(page, 'receive/address-long');
});

test('requesting an amount', async ({ page, device, simulator }) => {
  await device.launchUnlockedApp();
  await openRequestAmount(page);
  await typeAmount(page, '21000');
  await captureScreen(page, 'receive/request');

  await page.getByRole('textbox', { name: 'Note' }).fill('Dinner split');
  const releaseRequests = await holdWalletNetwork(page);
  await page.getByRole('button', { name: 'Create invoice' }).click();
  await expect(page.getByLabel('Creating invoice')).toBeVisible();
  await captureScreen(page, 'receive/invoice-loading');

  releaseRequests();
  const invoice = await readInvoice(page);
  await captureScreen(page, 'receive/invoice');

  await simulator.payInvoice({ invoice });
  await expect(page.getByText('Invoice paid')).toBeVisible();
  await captureScreen(page, 'receive/invoice-paid');
});

test('a large request that fails, goes offline and expires', async ({
  page,
  device,
  simulator,
}) => {
  await page.clock.install();
  const { sparkAddress: wallet } = await device.launchUnlockedApp();
  await simulator.injectFault({ wallet, kind: 'refused', operation: 'createLightningInvoice' });
  await openRequestAmount(page);
  await typeAmount(page, '2100000000');
  await page.getByRole('textbox', { name: 'Note' }).fill('Deposit for the house. '.repeat(6));
  await device.updateState({ isAirplaneModeOn: true });
  await expect(page.getByText('Requesting is paused')).toBeVisible();
  await captureScreen(page, 'receive/request-offline');

  await device.updateState({ isAirplaneModeOn: false });
  await page.getByRole('button', { name: 'Create invoice' }).click();
  await expect(page.getByText('No invoice created')).toBeVisible();
  await captureScreen(page, 'receive/invoice-error');

  await simulator.clearFaults({ wallet });
  await page.getByRole('button', { name: 'Retry' }).click();
  await readInvoice(page);
  await device.updateState({ isAirplaneModeOn: true });
  await expect(page.getByText('This invoice can still be paid')).toBeVisible();
  await captureScreen(page, 'receive/invoice-offline');

  await page.clock.setSystemTime(Date.now() + 61 * 60_000);
  await expect(page.getByText('Invoice expired')).toBeVisible();
  await captureScreen(page, 'receive/invoice-expired');
});
