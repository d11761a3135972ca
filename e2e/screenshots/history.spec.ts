import type { Page } from '@playwright/test';

import { storeFavourites } from '../../test-support/storeFavourites';
import { storeRecentTransactions } from '../../test-support/storeRecentTransactions';
import { createTestWallet } from '../../test-support/testWallet';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { openHeadlessApp } from '../support/headlessApp';
import { getHistoryRow, holdWalletNetwork, openTab } from '../support/home';
import { emitDepositEvent } from '../support/topUp';

const LONG_NAME = 'Wolverhampton Wanderers Supporters Trust';

async function captureDetails(page: Page, rowName: string, screenName: string) {
  await page.getByRole('button', { name: rowName }).click();
  await expect(page.getByLabel('Status, ')).toBeVisible();
  await captureScreen(page, `history/${screenName}`);
  await page.getByRole('button', { name: 'Close' }).click();
}

test('history: list, filters, search and details', async ({ page, device, simulator }) => {
  const wallet = await createTestWallet(simulator, { cashCents: 24_860n, sats: 90_000n });
  await simulator.seedHistory({ wallet: wallet.sparkAddress, rowCount: 40 });
  const app = await openHeadlessApp(wallet);
  const { depositAddress } = await app.startDeposit('10');
  await emitDepositEvent(page, { depositAddress });
  const { address } = await simulator.createLightningAddress({
    address: 'corner-cafe@example.com',
    successAction: { tag: 'message', message: 'Thank you. Your order is number 42.' },
  });
  const failingInvoice = await simulator.createInvoice({ memo: 'Bookshop', outcome: 'fail' });
  await storeFavourites(wallet, [{ name: 'Corner Cafe', target: address }]);
  await app.convertFunds({ kind: 'cash', amountMinor: 5_000n });
  await app.sendPayment(failingInvoice, { kind: 'bitcoin', amountMinor: 27_700n }, 'failed');
  await app.sendPayment(address, { kind: 'cash', amountMinor: 450n });
  await device.launchApp({ storage: wallet.storage });
  await openTab(page, 'History');
  await expect(getHistoryRow(page, 'USDT on Tron, +$')).toBeVisible();
  await captureScreen(page, 'history/list');

  await captureDetails(page, 'Corner Cafe', 'details-payment');
  await captureDetails(page, 'Bookshop', 'details-failed');
  await captureDetails(page, 'Cash to Bitcoin', 'details-conversion');
  await captureDetails(page, 'USDT on Tron', 'details-top-up');

  await page.getByRole('button', { name: 'Type' }).click();
  await captureScreen(page, 'history/type-menu');

  await page.getByRole('radio', { name: 'Sent' }).click();
  await page.getByRole('button', { name: 'Search' }).click();
  await page.getByLabel('Search history').fill('order');
  await captureScreen(page, 'history/search');

  await page.getByLabel('Search history').fill('bakery');
  await expect(page.getByText('No matches')).toBeVisible();
  await captureScreen(page, 'history/no-match');
});

test('history: long values and a pending payment', async ({ page, device, simulator }) => {
  const wallet = await createTestWallet(simulator, {
    cashCents: 123_456_789n,
    sats: 2_100_100_000n,
  });
  const app = await openHeadlessApp(wallet);
  const { address } = await simulator.createLightningAddress({
    address: 'wolverhampton.supporters.trust@example.com',
    outcome: 'hold',
  });
  await storeFavourites(wallet, [{ name: LONG_NAME, target: address }]);
  await app.sendPayment(await simulator.createSparkAddress(), {
    kind: 'bitcoin',
    amountMinor: 2_100_000_000n,
  });
  await app.sendPayment(address, { kind: 'bitcoin', amountMinor: 50_000n }, 'pending');
  await device.launchApp({ storage: wallet.storage });
  await openTab(page, 'History');
  await expect(getHistoryRow(page, LONG_NAME)).toBeVisible();
  await captureScreen(page, 'history/long-list');

  await captureDetails(page, LONG_NAME, 'details-pending');
  await captureDetails(page, 'sparkrt1', 'details-long');
});

test('history: refunds and an expired payment', async ({ page, device, simulator }) => {
  const wallet = await createTestWallet(simulator);
  const failure = { status: 'failed', amountMinor: 76_900n, feeMinor: 0n } as const;
  await storeRecentTransactions(wallet, [
    { ...failure, kind: 'convert', changeUnits: { cash: 49_850_000n, bitcoin: -76_900n } },
    { ...failure, memo: 'Bookshop', isRefundPending: true },
    { ...failure, memo: 'Bakery', status: 'expired' },
  ]);
  await device.launchApp({ storage: wallet.storage, deviceState: { isAirplaneModeOn: true } });
  await captureScreen(page, 'history/refund-rows');

  await captureDetails(page, 'Bitcoin to Cash', 'details-refund');
  await captureDetails(page, 'Bookshop', 'details-refund-pending');
  await captureDetails(page, 'Bakery', 'details-expired');
});

test('history: loading and empty', async ({ page, device, simulator }) => {
  const { storage } = await createTestWallet(simulator);
  const releaseRequests = await holdWalletNetwork(page);
  await device.launchApp({ storage });
  await openTab(page, 'History');
  await expect(page.getByTestId('history').getByLabel('Loading payments')).toBeVisible();
  await captureScreen(page, 'history/loading');

  releaseRequests();
  await expect(page.getByTestId('history').getByText('No payments yet')).toBeVisible();
  await captureScreen(page, 'history/empty');
});

test('history: unreadable storage', async ({ page, device, simulator }) => {
  const { storage } = await createTestWallet(simulator, { sats: 1_000n });
  await page.addInitScript(() => {
    const getItem = localStorage.getItem.bind(localStorage);
    Storage.prototype.getItem = (key) => {
      if (key.includes('/feeds/')) throw new Error(`getItem failed for key=${key}`);
      return getItem(key);
    };
  });
  await device.launchApp({ storage });
  await expect(page.getByText('See all')).toBeVisible();
  await device.restartApp();
  await openTab(page, 'History');
  await expect(page.getByTestId('history').getByText("Couldn't load your payments")).toBeVisible();
  await captureScreen(page, 'history/error');
});
