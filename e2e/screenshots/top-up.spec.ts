import type { Page } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { typeAmount } from '../support/keypad';
import { readQrCode } from '../support/readQrCode';
import {
  emitDepositEvent,
  openTopUp,
  startCardPurchase,
  startDeposit,
  submitCheckout,
} from '../support/topUp';

const MS_PER_MINUTE = 60_000;

/** The app goes by the server's clock, so only a reply can age a top-up. */
async function overrideReplyFields(page: Page, urlPattern: string, fields: object) {
  await page.route(urlPattern, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), ...fields } });
  });
}

test('card amount and checkout', async ({ page, device }) => {
  await device.launchUnlockedApp();
  await openTopUp(page, 'By card');
  await page.getByText('Min $20').waitFor();
  await captureScreen(page, 'top-up-card/amount-empty');

  await typeAmount(page, '5');
  await page.getByText('The minimum is').waitFor();
  await captureScreen(page, 'top-up-card/amount-below-minimum');

  await page.getByRole('radio', { name: '$100' }).click();
  await page.getByLabel('Provider fee, $3.00').waitFor();
  await captureScreen(page, 'top-up-card/amount-quote');

  await page.route('**/card/session', (route) => route.abort(), { times: 1 });
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByText('No money has moved').waitFor();
  await captureScreen(page, 'top-up-card/amount-error');

  await page.getByRole('button', { name: /Continue|Retry/ }).click();
  await page.frameLocator('iframe').getByRole('heading').waitFor();
  await captureScreen(page, 'top-up-card/checkout');

  await submitCheckout(page, 'Decline');
  await page.getByText('Card payment failed').waitFor();
  await captureScreen(page, 'top-up-card/status-failed');
});

test('card status', async ({ page, device }) => {
  await device.launchUnlockedApp();
  await startCardPurchase(page, '2000');
  const checkoutUrl = await page.locator('iframe').getAttribute('src');
  await device.updateState({ browserEvent: 'load_error' });
  await page.getByText('No payment yet').waitFor();
  await captureScreen(page, 'top-up-card/status-unpaid');

  await page.getByRole('button', { name: 'Cancel top-up' }).click();
  await page.getByText('Top-up cancelled').waitFor();
  await captureScreen(page, 'top-up-card/status-cancelled');

  await page.request.post(`${checkoutUrl}/leave-processing`);
  await page.getByRole('heading', { name: 'Processing' }).waitFor();
  await captureScreen(page, 'top-up-card/status-processing');

  await overrideReplyFields(page, '**/card/*', {
    updatedAt: new Date(Date.now() - 61 * MS_PER_MINUTE),
  });
  await page.getByText('Still processing').waitFor();
  await captureScreen(page, 'top-up-card/status-delayed');

  await page.unrouteAll({ behavior: 'wait' });
  await page.request.post(`${checkoutUrl}/approve`);
  await page.getByText('Added $2,000.00').waitFor();
  await captureScreen(page, 'top-up-card/status-credited');
});

test('card unavailable', async ({ page, device }) => {
  await device.launchUnlockedApp({ deviceState: { countryCode: 'CD' } });
  await page.route('**/card/countries', (route) => route.abort(), { times: 1 });
  await openTopUp(page, 'By card');
  await page.getByText("Can't top up right now").waitFor();
  await captureScreen(page, 'top-up-card/unavailable-offline');

  await page.getByRole('button', { name: 'Retry' }).click();
  await page.getByText('Not available in').waitFor();
  await captureScreen(page, 'top-up-card/unavailable-country');
});

test('deposit', async ({ page, device }) => {
  await device.launchUnlockedApp();
  await openTopUp(page, 'With USDC or USDT');
  await page.getByRole('radio', { name: 'USDT' }).click();
  await captureScreen(page, 'top-up-chain/source');

  await page.getByRole('button', { name: 'BNB Smart Chain' }).click();
  await typeAmount(page, '98765.43');
  await captureScreen(page, 'top-up-chain/amount');

  await page.getByRole('button', { name: 'Add refund address' }).click();
  await page.getByRole('textbox').fill(`T${'abc'.repeat(11)}`);
  await captureScreen(page, 'top-up-chain/refund-address');

  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByText('Change or remove it').waitFor();
  await captureScreen(page, 'top-up-chain/amount-error');

  await page.getByRole('button', { name: 'Refund to' }).click();
  await page.getByRole('textbox').clear();
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  const depositAddress = await readQrCode(page);
  await captureScreen(page, 'top-up-chain/awaiting-long');

  await emitDepositEvent(page, { depositAddress, outcome: 'detected' });
  await page.getByText('USDT detected').waitFor();
  await captureScreen(page, 'top-up-chain/detected');

  await emitDepositEvent(page, { depositAddress });
  await page.getByRole('heading', { name: /^Added/ }).waitFor();
  await captureScreen(page, 'top-up-chain/credited');
});

test('deposit that is not credited', async ({ page, device }) => {
  await device.launchUnlockedApp();
  const depositAddress = await startDeposit(page, '10');
  await captureScreen(page, 'top-up-chain/awaiting');

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByText('In progress').waitFor();
  await captureScreen(page, 'top-up-chain/methods');

  await page.route('**/deposits/*', (route) => route.abort());
  await page.getByRole('group', { name: 'In progress' }).getByRole('button').click();
  await page.getByText("Can't check for updates").waitFor();
  await captureScreen(page, 'top-up-chain/unreachable');

  await page.unroute('**/deposits/*');
  await overrideReplyFields(page, '**/deposits/*', { status: 'expired' });
  await page.getByText('Address expired').waitFor();
  await captureScreen(page, 'top-up-chain/expired');

  await page.unrouteAll({ behavior: 'wait' });
  await emitDepositEvent(page, { depositAddress, outcome: 'failed' });
  await page.getByText('Top-up failed').waitFor();
  await captureScreen(page, 'top-up-chain/failed');
});
