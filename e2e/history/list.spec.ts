import type { Page } from '@playwright/test';

import { storeFavourites } from '../../test-support/storeFavourites';
import { createTestWallet } from '../../test-support/testWallet';
import { expect, test } from '../support/fixtures';
import { openHeadlessApp } from '../support/headlessApp';
import { exportHistory, openTab, readHistoryRows } from '../support/home';

const FORMULA = '=HYPERLINK("https://example.org","Refund")';
const ROWS = {
  conversion: 'Cash to Bitcoin, -$10.00, +15,369 sats',
  formula: `${FORMULA}, -1,005 sats`,
  cafe: 'Café Zoë, -21,055 sats',
  sats: 'Received, +50,000 sats',
  cash: 'Received, +$248.60',
};

function expectRows(page: Page, expectedRows: string[]) {
  return expect.poll(() => readHistoryRows(page)).toEqual(expectedRows);
}

async function selectType(page: Page, name: string) {
  await page.getByRole('button', { name: 'Type' }).click();
  await page.getByRole('radio', { name }).click();
}

test.beforeEach(async ({ page, device, simulator }) => {
  const wallet = await createTestWallet(simulator, { cashCents: 24_860n });
  const app = await openHeadlessApp(wallet);
  await wallet.addFunds({ sats: 50_000n });
  await storeFavourites(wallet, [{ name: 'Café Zoë', target: 'zoe@example.com' }]);
  await app.sendPayment('zoe@example.com', { kind: 'bitcoin', amountMinor: 21_000n });
  await app.sendPayment(await simulator.createInvoice({ memo: FORMULA }), {
    kind: 'bitcoin',
    amountMinor: 1_000n,
  });
  await app.convertFunds({ kind: 'cash', amountMinor: 1_000n });
  await device.launchApp({ storage: wallet.storage, deviceState: { isAirplaneModeOn: true } });
  await openTab(page, 'History');
  await expectRows(page, Object.values(ROWS));
});

test('filters by balance and type, offline, with a conversion in both balances', async ({
  page,
}) => {
  await page.getByRole('radio', { name: 'Cash' }).click();
  await expectRows(page, [ROWS.conversion, ROWS.cash]);

  await page.getByRole('radio', { name: 'Bitcoin' }).click();
  await expectRows(page, [
    'Cash to Bitcoin, +15,369 sats, -$10.00',
    ROWS.formula,
    ROWS.cafe,
    ROWS.sats,
  ]);

  await selectType(page, 'Received');
  await expectRows(page, [ROWS.sats]);

  await selectType(page, 'Card top-ups');
  await expect(page.getByText('No matches')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Export as CSV' })).toBeDisabled();

  await page.getByRole('button', { name: 'Show everything' }).click();
  await expectRows(page, Object.values(ROWS));
});

test('searches payees and amounts, offline', async ({ page }) => {
  await page.getByRole('button', { name: 'Search' }).click();
  const searchField = page.getByLabel('Search history');

  await searchField.fill('CAFE ');
  await expectRows(page, [ROWS.cafe]);

  await searchField.fill('$248,60');
  await expectRows(page, [ROWS.cash]);

  await searchField.fill('50 000 sats');
  await expectRows(page, [ROWS.sats]);

  await page.getByRole('button', { name: 'Close search' }).click();
  await expectRows(page, Object.values(ROWS));
});

test('See all drops the filters that switching tabs keeps', async ({ page }) => {
  await selectType(page, 'Converted');
  await openTab(page, 'Home');
  await openTab(page, 'History');
  await expectRows(page, [ROWS.conversion]);

  await openTab(page, 'Home');
  await page.getByRole('button', { name: 'See all' }).click();

  await expectRows(page, Object.values(ROWS));
});

test('exports the filtered list, in which a formula stays text', async ({ page, device }) => {
  await selectType(page, 'Sent');
  await expectRows(page, [ROWS.formula, ROWS.cafe]);

  const records = await exportHistory(device);

  expect(records).toMatchObject([
    { Type: 'send', 'Bitcoin change (BTC)': '-0.00001005', Memo: `'${FORMULA}` },
    { Type: 'send', 'Bitcoin change (BTC)': '-0.00021055', Counterparty: 'zoe@example.com' },
  ]);
  expect((await device.getState()).sharedFiles).toMatchObject([
    { name: expect.stringMatching(/^twofold-history-\d{4}-\d\d-\d\d\.csv$/), mimeType: 'text/csv' },
  ]);
});
