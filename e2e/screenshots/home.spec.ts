import { storeFavourites } from '../../test-support/storeFavourites';
import { createTestWallet } from '../../test-support/testWallet';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { openHeadlessApp } from '../support/headlessApp';
import { getRecentRows, holdWalletNetwork } from '../support/home';

const DAY_MS = 86_400_000;

test('home: in use, hidden and offline', async ({ page, device, simulator }) => {
  const wallet = await createTestWallet(simulator, { cashCents: 30_311n, sats: 1_207_454n });
  const app = await openHeadlessApp(wallet);
  await storeFavourites(wallet, [
    { name: 'Corner Cafe', target: 'cafe@example.com', lastAmountMinor: 450n },
    { name: 'Mum', target: 'mum@example.com', lastAmountMinor: 2_500n },
    { name: 'Rent', target: 'flat4@example.net', lastAmountMinor: 64_000n },
  ]);
  await app.convertFunds({ kind: 'cash', amountMinor: 5_000n });
  await app.startCardTopUp('100');
  await app.sendPayment('cafe@example.com', { kind: 'cash', amountMinor: 450n });
  await device.launchApp({ storage: wallet.storage });
  await expect(getRecentRows(page).getByText('Card top-up')).toBeVisible();
  await expect(page.getByTestId('cash-card')).toContainText('≈');
  await captureScreen(page, 'home/cash');

  await page.getByRole('button', { name: 'Show Bitcoin' }).click();
  await captureScreen(page, 'home/bitcoin');

  await page.getByRole('button', { name: 'Hide balances' }).click();
  await captureScreen(page, 'home/hidden');

  await page.getByRole('button', { name: 'Show balances' }).click();
  await device.updateState({ isAirplaneModeOn: true });
  await page.clock.setSystemTime(Date.now() + 2 * DAY_MS);
  await device.restartApp();
  await expect(page.getByTestId('cash-card')).toContainText('stale');
  await captureScreen(page, 'home/offline');
});

test('home: loading, unreachable and empty', async ({ page, device, simulator }) => {
  const { storage, sparkAddress: wallet } = await createTestWallet(simulator, { backedUp: false });
  await simulator.injectFault({ wallet, kind: 'unreachable' });
  const releaseRequests = await holdWalletNetwork(page);
  await device.launchApp({ storage });
  await expect(page.getByLabel('Loading payments')).toBeVisible();
  await captureScreen(page, 'home/loading');

  releaseRequests();
  await expect(page.getByText('Payments not loaded yet')).toBeVisible();
  await captureScreen(page, 'home/unreachable');

  await simulator.clearFaults({ wallet });
  await expect(page.getByText('No payments yet')).toBeVisible();
  await captureScreen(page, 'home/empty');
});

test('home: long values and damaged records', async ({ page, device, simulator }) => {
  const wallet = await createTestWallet(simulator, {
    cashCents: 123_456_789n,
    sats: 2_100_000_000n,
  });
  wallet.storage.records.set(`wallet:${wallet.keys.walletId}/notes/0`, '{');
  await device.launchApp({ storage: wallet.storage });
  await expect(getRecentRows(page)).toHaveCount(2);
  await expect(page.getByText("Some saved details can't be read.")).toBeVisible();
  await captureScreen(page, 'home/long-cash');

  await page.getByRole('button', { name: 'Show Bitcoin' }).click();
  await captureScreen(page, 'home/long-bitcoin');
});

test('home: restoring', async ({ page, device, simulator }) => {
  const { storage, sparkAddress: wallet } = await createTestWallet(simulator);
  await simulator.seedHistory({ wallet, rowCount: 2_000 });
  await simulator.injectFault({ wallet, kind: 'slow', operation: 'getTransfers' });
  await device.launchApp({ storage });
  await expect(page.getByText('Restoring your history.')).toBeVisible();
  await captureScreen(page, 'home/restoring');
});
