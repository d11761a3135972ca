import type { Page, Route } from '@playwright/test';

import { createEmptyStorage, createTestWallet } from '../../test-support/testWallet';
import { expect, test } from '../support/fixtures';
import { getRecentRows, openTab } from '../support/home';
import { createWallet } from '../support/onboarding';
import { generateUsername, registerAddress } from '../support/receive';
import { pressPay, scanCode } from '../support/send';
import { openSetting } from '../support/settings';

/** Holds back the next request to `urlPattern`, and resolves once the app has made it. */
async function holdNextRequest(page: Page, urlPattern: string, trigger: () => Promise<void>) {
  const heldRoutes: Route[] = [];
  await page.route(urlPattern, (route) => heldRoutes.push(route), { times: 1 });
  await trigger();
  await expect.poll(() => heldRoutes.length).toBe(1);
  return heldRoutes[0]!;
}

async function releaseRequest(route: Route) {
  await route.continue();
  await route.request().response();
}

async function confirmDeletion(page: Page) {
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await page.getByRole('button', { name: 'Delete wallet' }).last().click();
  await expect(page.getByRole('button', { name: 'Create wallet' })).toBeVisible();
}

test('warns of money and a missing backup, and needs the typed word', async ({ page, device }) => {
  await device.launchUnlockedApp({ backedUp: false, cashCents: 500n });

  await openSetting(page, 'Delete wallet');
  await page.getByLabel('Type DELETE to confirm').fill('DELET');

  await expect(page.getByText('This wallet was never backed up')).toBeVisible();
  await expect(page.getByText('This wallet still holds money')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Delete wallet' }).last()).toBeDisabled();
});

test('warns of a pending payment', async ({ page, device, simulator }) => {
  await device.launchUnlockedApp({ sats: 5_000n });
  const invoice = await simulator.createInvoice({ amountSats: 1_000n, outcome: 'hold' });
  await scanCode(device, invoice);
  await pressPay(page);
  await expect.poll(() => simulator.getInvoice({ invoice })).toMatchObject({ attemptCount: 1 });
  await device.restartApp();

  await openSetting(page, 'Delete wallet');

  await expect(page.getByText('A payment is still pending')).toBeVisible();
});

test('empties both stores and leaves the money on the network', async ({
  page,
  device,
  simulator,
}) => {
  const wallet = await createTestWallet(simulator, { cashCents: 2_000n, sats: 21_000n });
  await registerAddress(wallet);
  await device.launchApp({ storage: wallet.storage });
  await expect(getRecentRows(page)).toHaveCount(2);
  await page.getByRole('button', { name: 'Hide balances' }).click();

  await openSetting(page, 'Delete wallet');
  await confirmDeletion(page);

  expect(await device.readStorage()).toEqual(createEmptyStorage());
  expect(await wallet.getBalances()).toEqual({ cashCents: 2_000n, sats: 21_000n });
});

test('late replies for a deleted wallet reach neither storage nor the next wallet', async ({
  page,
  device,
  simulator,
}) => {
  const oldWallet = await createTestWallet(simulator, { cashCents: 2_000n, sats: 21_000n });
  const oldUsername = generateUsername();
  await registerAddress(oldWallet, oldUsername);
  // The failed look-up is repeated on resume, where it can be held back.
  await page.route('**/address', (route) => route.abort());
  await device.launchApp({ storage: oldWallet.storage });
  await expect(page.getByTestId('cash-balance')).toHaveText('$20.00');
  await openSetting(page, 'Delete wallet');
  const heldRoutes = [
    await holdNextRequest(page, '**/spark/getBalance', () => oldWallet.addFunds({ sats: 500n })),
    await holdNextRequest(page, '**/address', async () => {
      await device.updateState({ appStatus: 'background' });
      await page.getByTestId('app-switcher-cover').waitFor();
      await device.updateState({ appStatus: 'active' });
    }),
  ];
  await page.route('**/address', (route) => route.continue());

  await confirmDeletion(page);
  await createWallet(page);
  await Promise.all(heldRoutes.map(releaseRequest));
  await page.getByRole('button', { name: 'Skip for now' }).click();

  await expect(page.getByText('No payments yet')).toBeVisible();
  await expect(page.getByTestId('cash-balance')).toHaveText('$0.00');
  await expect(page.getByTestId('bitcoin-balance')).toHaveText('0 sats');
  await openTab(page, 'Settings');
  await expect(page.getByRole('button', { name: 'Address, Not claimed' })).toBeVisible();
  const { secureItems, records } = await device.readStorage();
  const storedText = [...secureItems, ...records].join();
  expect(storedText).not.toContain(oldWallet.keys.walletId);
  expect(storedText).not.toContain(oldUsername);
});
