import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { createDevFetch, PUBLIC_API_URL } from '../../dev/devFetch';
import { createApiClient, unwrapReply } from '../../src/services/api/apiClient';
import type { TestWallet } from '../../test-support/testWallet';
import { ORIGINS } from './environment';
import { readQrCode } from './readQrCode';

/** All tests of a run share one database, and a name is never released. */
export function generateUsername(): string {
  return `user_${randomUUID().slice(0, 8)}`;
}

/** Claims through the API, as the wallet would on another phone. Returns the whole address. */
export async function registerAddress(wallet: TestWallet, username = generateUsername()) {
  const api = createApiClient({
    baseUrl: PUBLIC_API_URL,
    fetch: createDevFetch(ORIGINS, fetch),
    keys: wallet.keys,
  });
  const body = { username, sparkAddress: wallet.sparkAddress };
  const { domain } = await unwrapReply(api.POST('/address', { body }));
  return `${username}@${domain}`;
}

export async function openReceive(page: Page) {
  await page.getByRole('button', { name: 'Receive', exact: true }).click();
}

export async function openClaimAddress(page: Page) {
  await openReceive(page);
  await page.getByRole('button', { name: 'Claim address' }).click();
}

export async function openRequestAmount(page: Page) {
  await openReceive(page);
  await page.getByRole('button', { name: 'Request amount' }).click();
}

/** On Request amount, creates the invoice and decodes it from the pixels of its QR code. */
export async function createInvoice(page: Page): Promise<string> {
  await page.getByRole('button', { name: 'Create invoice' }).click();
  return readInvoice(page);
}

export async function readInvoice(page: Page): Promise<string> {
  await page.getByRole('button', { name: 'Invoice QR code' }).waitFor();
  return (await readQrCode(page)).toLowerCase().replace('lightning:', '');
}
