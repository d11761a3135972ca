import { createTestWallet } from '../../test-support/testWallet';
import { expect, test } from '../support/fixtures';
import {
  expectBalances,
  getHistoryRow,
  getRecentRows,
  openTab,
  readHistoryRows,
} from '../support/home';

test('estimates each balance in the other unit', async ({ page, device }) => {
  await device.launchUnlockedApp({ cashCents: 24_860n, sats: 1_284_300n });

  await expect(page.getByTestId('cash-card')).toContainText('$248.60≈ 382,461 sats');
  await expect(page.getByTestId('bitcoin-card')).toContainText('1,284,300 sats≈ $834.80');
});

test('Convert starts from the card that a swipe brought into view', async ({ page, device }) => {
  await device.launchUnlockedApp({ sats: 50_000n });
  await page.getByTestId('cash-balance').hover({ position: { x: 260, y: 10 } });

  await page.mouse.down();
  await page.mouse.move(30, 200, { steps: 10 });
  await page.mouse.up();
  await expect(page.getByRole('button', { name: 'Show Digital Cash' })).toBeVisible();
  await page.getByRole('button', { name: 'Convert' }).click();

  await expect(page.getByText('From Bitcoin')).toBeVisible();
});

test('lists the last 5 transactions, and See all opens the rest', async ({
  page,
  device,
  simulator,
}) => {
  const wallet = await createTestWallet(simulator);
  await simulator.seedHistory({ wallet: wallet.sparkAddress, rowCount: 7 });
  await device.launchApp({ storage: wallet.storage });
  await expect(getRecentRows(page)).toHaveCount(5);
  await expect(getRecentRows(page).first()).toContainText('-$4.75');

  await page.getByRole('button', { name: 'See all' }).click();

  await expect.poll(() => readHistoryRows(page)).toHaveLength(7);
});

test('pauses sending while the phone is online but the wallet network is not', async ({
  page,
  device,
  simulator,
}) => {
  const wallet = await device.launchUnlockedApp({ cashCents: 2_000n });
  await expectBalances(page, { cash: '$20.00', bitcoin: '0 sats' });

  await simulator.injectFault({ wallet: wallet.sparkAddress, kind: 'unreachable' });

  await expect(page.getByText("Can't reach the wallet network.")).toBeVisible();
  await expect(page.getByTestId('cash-card')).toContainText(/\$20\.00.*Last updated/);
  await expect(page.getByRole('button', { name: 'Send', exact: true })).toBeDisabled();
});

test('hidden balances leave no amount on screen or in a label, after a restart too', async ({
  page,
  device,
}) => {
  await device.launchUnlockedApp({ cashCents: 24_860n, sats: 21_000n });
  await expect(getRecentRows(page)).toHaveCount(2);

  await page.getByRole('button', { name: 'Hide balances' }).click();
  await device.restartApp();
  await expect(getRecentRows(page)).toHaveCount(2);
  await openTab(page, 'History');

  await expect(getHistoryRow(page, 'Amount hidden')).toHaveCount(2);
  expect(await page.locator('#root').innerHTML()).not.toMatch(/\$\d|\bsats\b/);

  await openTab(page, 'Home');
  await page.getByRole('button', { name: 'Show balances' }).click();

  await expectBalances(page, { cash: '$248.60', bitcoin: '21,000 sats' });
});
