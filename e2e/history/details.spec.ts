import type { Page } from '@playwright/test';

import { createTestWallet } from '../../test-support/testWallet';
import { expect, test } from '../support/fixtures';
import { openHeadlessApp } from '../support/headlessApp';
import { getRecentRows, openTab, readHistoryRows } from '../support/home';
import { pressPay } from '../support/send';
import { emitDepositEvent } from '../support/topUp';

const THOUSAND_SATS = { kind: 'bitcoin', amountMinor: 1_000n } as const;

async function expectDetails(page: Page, expectedLabels: string[]) {
  for (const label of expectedLabels) {
    await expect(page.getByTestId('transaction-details').getByLabel(label)).toBeVisible();
  }
}

test('shows a payment with its fee, and copies its whole reference', async ({
  page,
  device,
  simulator,
}) => {
  const wallet = await createTestWallet(simulator, { sats: 5_000n });
  const invoice = await simulator.createInvoice({ memo: 'Flat white' });
  const app = await openHeadlessApp(wallet);
  await app.sendPayment(invoice, THOUSAND_SATS);
  await device.launchApp({ storage: wallet.storage });

  await page.getByRole('button', { name: 'Flat white, -1,005 sats' }).click();
  await expectDetails(page, [
    'Status, Completed',
    'From, Bitcoin',
    'Amount, 1,000 sats',
    'Fee, 5 sats',
    'For, Flat white',
    'Started, ',
    'Finished, ',
  ]);
  await page.getByRole('button', { name: 'Reference' }).click();

  const { paymentHash } = await simulator.getInvoice({ invoice });
  await expect.poll(() => device.getState()).toMatchObject({ clipboardText: paymentHash });
  await expect(page.getByRole('button', { name: 'Pay again' })).toBeHidden();
});

test('shows both sides of a conversion', async ({ page, device, simulator }) => {
  const wallet = await createTestWallet(simulator, { cashCents: 5_000n });
  const app = await openHeadlessApp(wallet);
  await app.convertFunds({ kind: 'cash', amountMinor: 5_000n });
  await device.launchApp({ storage: wallet.storage });

  await page.getByRole('button', { name: 'Cash to Bitcoin, -$50.00' }).click();

  const { sats } = await wallet.getBalances();
  await expectDetails(page, [
    'From, Digital Cash',
    'To, Bitcoin',
    'Amount, $49.95',
    'Fee, $0.05',
    `You got, ${sats.toLocaleString('en-US')} sats`,
  ]);
});

test('keeps a note that was typed just before closing, and search finds it', async ({
  page,
  device,
}) => {
  await device.launchUnlockedApp({ cashCents: 2_000n, sats: 700n });
  await page.getByRole('button', { name: 'Received, +700 sats' }).click();

  await page.getByLabel('Private note').fill('Birthday present');
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByTestId('transaction-details')).toBeHidden();
  await device.restartApp();
  await openTab(page, 'History');
  await page.getByRole('button', { name: 'Search' }).click();
  await page.getByLabel('Search history').fill('birthday');

  await expect.poll(() => readHistoryRows(page)).toEqual(['Birthday present, +700 sats']);
});

test('saves a payee as a Favourite, which then names its row', async ({
  page,
  device,
  simulator,
}) => {
  const wallet = await createTestWallet(simulator, { sats: 5_000n });
  const app = await openHeadlessApp(wallet);
  await app.sendPayment(await simulator.createSparkAddress(), THOUSAND_SATS);
  await device.launchApp({ storage: wallet.storage });

  await page.getByRole('button', { name: /^sparkrt1\w{4}…\w{4}, -1,000 sats/ }).click();
  await page.getByRole('button', { name: 'Save as Favourite' }).click();
  await page.getByLabel('Name').fill('Mum');
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect(page.getByRole('button', { name: 'Pay again' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Save as Favourite' })).toBeHidden();
  await expect(getRecentRows(page).first()).toContainText('Mum');
});

test('pays a Lightning address again', async ({ page, device, simulator }) => {
  const wallet = await createTestWallet(simulator, { sats: 5_000n });
  const { address } = await simulator.createLightningAddress({
    minSendableMsat: 1_000_000n,
    maxSendableMsat: 1_000_000n,
  });
  const app = await openHeadlessApp(wallet);
  await app.sendPayment(address, THOUSAND_SATS);
  await device.launchApp({ storage: wallet.storage });

  await page.getByRole('button', { name: address }).click();
  await page.getByRole('button', { name: 'Pay again' }).click();
  await pressPay(page);

  await expect.poll(wallet.getBalances).toMatchObject({ sats: 2_990n });
});

test("opens the payee's success link, and names its host first", async ({
  page,
  device,
  simulator,
}) => {
  const wallet = await createTestWallet(simulator, { sats: 5_000n });
  const url = 'https://example.org/tickets/17';
  const { address } = await simulator.createLightningAddress({
    successAction: { tag: 'url', description: 'Your ticket', url },
  });
  const app = await openHeadlessApp(wallet);
  await app.sendPayment(address, THOUSAND_SATS);
  await device.launchApp({ storage: wallet.storage });

  await page.getByRole('button', { name: address }).click();
  await page.getByRole('button', { name: /Your ticket.*example\.org/ }).click();

  await expect.poll(() => device.getState()).toMatchObject({ openedUrls: [url] });
});

test('offers Pay again only once a pending payment has an outcome', async ({
  page,
  device,
  simulator,
}) => {
  const wallet = await createTestWallet(simulator, { sats: 5_000n });
  const { address } = await simulator.createLightningAddress({ outcome: 'hold' });
  const app = await openHeadlessApp(wallet);
  await app.sendPayment(address, THOUSAND_SATS, 'pending');
  await device.launchApp({ storage: wallet.storage });
  await page.getByRole('button', { name: address }).click();
  await expectDetails(page, ['Status, Pending']);
  await expect(page.getByRole('button', { name: 'Pay again' })).toBeHidden();

  const [invoice = ''] = (await simulator.getLightningAddress({ address })).invoices;
  await simulator.releaseInvoice({ invoice, outcome: 'fail' });

  await expectDetails(page, ['Status, Failed', 'Fee, 0 sats']);
  await expect(page.getByText('The money is back in your Bitcoin.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Pay again' })).toBeVisible();
});

test('a top-up opens its status while unfinished, and its details afterwards', async ({
  page,
  device,
  simulator,
}) => {
  const wallet = await createTestWallet(simulator);
  const app = await openHeadlessApp(wallet);
  const { depositAddress } = await app.startDeposit('10');
  await device.launchApp({ storage: wallet.storage });

  await page.getByRole('button', { name: /^USDT on Tron, .*Pending/ }).click();
  await expect(page.getByTestId('qr-code')).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).click();

  await emitDepositEvent(page, { depositAddress });
  await page.getByRole('button', { name: 'USDT on Tron, +$' }).click();
  await expectDetails(page, ['Status, Completed', 'From, USDT on Tron', 'To, Digital Cash']);
  await page.getByRole('button', { name: 'See top-up status' }).click();

  await expect(page.getByRole('button', { name: 'Done' })).toBeVisible();
});
