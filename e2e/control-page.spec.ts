import type { Page } from '@playwright/test';

import { DEMO_PHRASE } from '../dev/demoWallet';
import { createDevFetch, PUBLIC_API_URL } from '../dev/devFetch';
import { createApiClient, unwrapReply } from '../src/services/api/apiClient';
import type { Device } from './support/device';
import { ORIGINS } from './support/environment';
import { expect, test } from './support/fixtures';

// The page drives the most recently opened device, so these tests must not overlap.
test.describe.configure({ mode: 'default' });

async function openControlPage(device: Device) {
  const wallet = await device.launchUnlockedApp({ usesControlPage: true });
  const controlPage = await device.page.context().newPage();
  await controlPage.goto(ORIGINS.simulatorUrl);
  await controlPage.getByRole('combobox', { name: 'Wallet' }).selectOption(wallet.sparkAddress);
  const devFetch = createDevFetch(ORIGINS, fetch);
  const api = createApiClient({ baseUrl: PUBLIC_API_URL, fetch: devFetch, keys: wallet.keys });
  return { controlPage, wallet, api };
}

async function submitForm(controlPage: Page, name: string, values: Record<string, string> = {}) {
  const form = controlPage.getByRole('form', { name });
  for (const [label, value] of Object.entries(values)) await form.getByLabel(label).fill(value);
  await form.getByRole('button').click();
}

test('adds funds to the selected wallet', async ({ device }) => {
  const { controlPage, wallet } = await openControlPage(device);

  await submitForm(controlPage, 'Add funds', { 'Digital Cash': '12.5', Bitcoin: '300' });

  await expect.poll(wallet.getBalances).toEqual({ cashCents: 1_250n, sats: 300n });
});

test("pays the wallet's Lightning address", async ({ device }) => {
  const { controlPage, wallet, api } = await openControlPage(device);
  const body = { username: wallet.keys.walletId, sparkAddress: wallet.sparkAddress };
  const { username, domain } = await unwrapReply(api.POST('/address', { body }));

  await submitForm(controlPage, 'Pay from another wallet', {
    'Lightning address': `${username}@${domain}`,
    Sats: '2100',
  });

  await expect.poll(wallet.getBalances).toEqual({ cashCents: 0n, sats: 2_100n });
});

test('sends a chain deposit', async ({ device }) => {
  const { controlPage, wallet, api } = await openControlPage(device);
  const { depositAddress } = await unwrapReply(
    api.POST('/deposits', {
      body: { token: 'USDT', chain: 'tron', amount: '10', sparkAddress: wallet.sparkAddress },
    }),
  );

  await submitForm(controlPage, 'Deposit', { 'Deposit address': depositAddress });

  await expect.poll(wallet.getBalances).toEqual({ cashCents: 999n, sats: 0n });
});

test('presents an invoice to the camera', async ({ device }) => {
  const { controlPage } = await openControlPage(device);

  await submitForm(controlPage, "Present a merchant's invoice");

  await expect
    .poll(() => device.getState())
    .toMatchObject({ qrCode: expect.stringMatching(/^lnbcrt/) });
});

test('draws a QR code for a real phone', async ({ page }) => {
  await page.goto(ORIGINS.simulatorUrl);
  const form = page.getByRole('form', { name: 'Present a voucher' });
  await form.getByLabel('Present as').selectOption('QR code for a real phone');

  await form.getByRole('button').click();

  await expect(form.getByRole('img')).not.toHaveJSProperty('naturalWidth', 0);
});

test("copies the demo phrase to the device's clipboard", async ({ device }) => {
  const { controlPage } = await openControlPage(device);

  await controlPage.getByText(DEMO_PHRASE).click();
  await controlPage.keyboard.press('ControlOrMeta+c');

  await expect.poll(() => device.getState()).toMatchObject({ clipboardText: DEMO_PHRASE });
});
