import { expect, type Page } from '@playwright/test';

import { ORIGINS } from './environment';
import { typeAmount } from './keypad';
import { readQrCode } from './readQrCode';

export async function openTopUp(page: Page, method: 'By card' | 'With USDC or USDT') {
  await page.getByRole('button', { name: 'Top up', exact: true }).first().click();
  await page.getByRole('button', { name: method }).click();
}

/** From Home to the provider's checkout page. */
export async function startCardPurchase(page: Page, amount: string) {
  await openTopUp(page, 'By card');
  await typeAmount(page, amount);
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.frameLocator('iframe').getByRole('heading', { name: 'Test checkout' }).waitFor();
}

export async function submitCheckout(page: Page, name: 'Approve' | 'Decline' | 'Leave processing') {
  await page.frameLocator('iframe').getByRole('button', { name }).click();
}

/** From Home to the amount step for USDT on Tron. */
export async function openDepositAmount(page: Page) {
  await openTopUp(page, 'With USDC or USDT');
  await page.getByRole('radio', { name: 'USDT' }).click();
  await page.getByRole('button', { name: /^Tron/ }).click();
}

/** From Home to a deposit of USDT on Tron. Returns the address in its QR code. */
export async function startDeposit(page: Page, amount: string): Promise<string> {
  await openDepositAmount(page);
  await typeAmount(page, amount);
  await page.getByRole('button', { name: 'Continue' }).click();
  return readQrCode(page);
}

export async function emitDepositEvent(
  page: Page,
  data: { depositAddress: string; amount?: string; outcome?: 'detected' | 'failed' },
) {
  await expect(await page.request.post(`${ORIGINS.apiUrl}/dev/deposit-events`, { data })).toBeOK();
}
