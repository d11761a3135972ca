import type { Page } from '@playwright/test';

import { parseDecimal } from '../../src/domain/money/decimal';
import type { TestWallet } from '../../test-support/testWallet';
import { openConvert } from '../support/convert';
import type { Device } from '../support/device';
import { test as base, expect } from '../support/fixtures';
import {
  expectBalances,
  exportHistory,
  getRecentRows,
  openTab,
  readHistoryRows,
} from '../support/home';
import { typeAmount } from '../support/keypad';
import { restoreWalletThroughScreens } from '../support/onboarding';
import { FIVE_DOLLARS_IN_SATS, pressPay, scanCode } from '../support/send';

async function waitForSettledRows(page: Page, rowCount: number) {
  await expect(getRecentRows(page)).toHaveCount(rowCount);
  await expect(getRecentRows(page).filter({ hasText: 'Pending' })).toHaveCount(0);
}

async function convertFunds(page: Page, source: 'Digital Cash' | 'Bitcoin', amount: string) {
  await openConvert(page, source);
  await typeAmount(page, amount);
  await page.getByRole('button', { name: 'Confirm' }).click();
}

async function restoreWallet(device: Device, phrase: string) {
  await device.launchApp();
  await restoreWalletThroughScreens(device, phrase);
}

async function expectSameBalances(page: Page, expectedPage: Page) {
  await expectBalances(page, {
    cash: (await expectedPage.getByTestId('cash-balance').textContent()) ?? '',
    bitcoin: (await expectedPage.getByTestId('bitcoin-balance').textContent()) ?? '',
  });
}

/** Adds up the exported rows, in the units of the simulator's ledger. */
async function sumHistory(device: Device) {
  const records = await exportHistory(device);
  const sumColumn = (column: string, decimals: number) =>
    records.reduce((sum, record) => sum + parseDecimal(record[column] ?? '', decimals), 0n);
  return {
    usdbBaseUnits: sumColumn('Digital Cash change (USD)', 6),
    sats: sumColumn('Bitcoin change (BTC)', 8),
  };
}

/** On the first device, `wallet` has two receipts, a conversion each way and a payment from Digital Cash. */
const test = base.extend<{ wallet: TestWallet }>({
  wallet: async ({ page, device, simulator }, provide) => {
    const wallet = await device.launchUnlockedApp({ cashCents: 5_000n, sats: 30_000n });
    await waitForSettledRows(page, 2);
    await convertFunds(page, 'Digital Cash', '10');
    await waitForSettledRows(page, 3);
    await convertFunds(page, 'Bitcoin', '4000');
    await waitForSettledRows(page, 4);

    await scanCode(device, await simulator.createInvoice({ amountSats: FIVE_DOLLARS_IN_SATS }));
    await pressPay(page);
    await page.getByRole('button', { name: 'Done' }).click();
    await waitForSettledRows(page, 5);
    await provide(wallet);
  },
});

test('a second device shows the same balances and history', async ({
  page,
  secondDevice,
  simulator,
  wallet,
}) => {
  await openTab(page, 'History');
  await expect.poll(() => readHistoryRows(page)).toHaveLength(5);

  await restoreWallet(secondDevice, wallet.phrase);

  await expectSameBalances(secondDevice.page, page);
  await openTab(secondDevice.page, 'History');
  await expect.poll(() => readHistoryRows(secondDevice.page)).toEqual(await readHistoryRows(page));
  expect(await sumHistory(secondDevice)).toEqual(
    await simulator.getBalances({ wallet: wallet.sparkAddress }),
  );
});

test("without Orchestra's look-up, the restored rows still add up to the balances", async ({
  page,
  secondDevice,
  simulator,
  wallet,
}) => {
  await simulator.injectFault({ wallet: wallet.sparkAddress, kind: 'lookup_unavailable' });

  await restoreWallet(secondDevice, wallet.phrase);

  await expectSameBalances(secondDevice.page, page);
  await openTab(secondDevice.page, 'History');
  await expect
    .poll(() => readHistoryRows(secondDevice.page))
    .toEqual([
      'Payment, -$5.01',
      'Received, +$2.59',
      'Payment, -4,000 sats',
      'Received, +15,369 sats',
      'Payment, -$10.00',
      expect.stringMatching(/^Received/),
      expect.stringMatching(/^Received/),
    ]);
  expect(await sumHistory(secondDevice)).toEqual(
    await simulator.getBalances({ wallet: wallet.sparkAddress }),
  );
});
