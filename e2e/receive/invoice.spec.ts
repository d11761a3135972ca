import { decodeBolt11 } from '../../src/domain/payment-input/bolt11';
import { unwrapResult } from '../../test-support/unwrapResult';
import { expect, test } from '../support/fixtures';
import { typeAmount } from '../support/keypad';
import { createInvoice, openRequestAmount, readInvoice } from '../support/receive';

test('an invoice turns into a receipt when it is paid', async ({ page, device, simulator }) => {
  const wallet = await device.launchUnlockedApp();
  await openRequestAmount(page);
  await expect(page.getByRole('button', { name: 'Create invoice' })).toBeDisabled();
  await typeAmount(page, '21000');
  const invoice = await createInvoice(page);
  await expect(page.getByLabel(/^Expires in, \d\d:\d\d$/)).toBeVisible();

  await simulator.payInvoice({ invoice });

  await expect(page.getByText('21,000 sats arrived in Bitcoin.')).toBeVisible();
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByTestId('bitcoin-balance')).toHaveText('21,000 sats');
  await expect.poll(wallet.getBalances).toEqual({ cashCents: 0n, sats: 21_000n });
});

test('a request in dollars gives an invoice with their value in sats and the note', async ({
  page,
  device,
}) => {
  await device.launchUnlockedApp();
  await openRequestAmount(page);
  await page.getByRole('button', { name: 'Enter in dollars' }).click();
  await typeAmount(page, '4.50');
  await page.getByRole('textbox', { name: 'Note' }).fill(' Café ☕ ');
  const invoice = await createInvoice(page);

  await page.getByRole('button', { name: 'Copy' }).click();
  await page.getByRole('button', { name: 'Share' }).click();

  expect(await device.getState()).toMatchObject({ clipboardText: invoice, sharedTexts: [invoice] });
  expect(unwrapResult(decodeBolt11(invoice))).toMatchObject({
    amountMsat: 6_923_000n,
    description: 'Café ☕',
  });
});

test('an expired invoice hides its code and can be replaced', async ({
  page,
  device,
  simulator,
}) => {
  await page.clock.install();
  await device.launchUnlockedApp();
  await openRequestAmount(page);
  await typeAmount(page, '500');
  const expiredInvoice = await createInvoice(page);

  await page.clock.setSystemTime(Date.now() + 61 * 60_000);
  await expect(page.getByText('Invoice expired')).toBeVisible();
  await expect(page.getByTestId('qr-code')).toHaveCount(0);

  await page.getByRole('button', { name: 'New invoice' }).click();
  const invoice = await readInvoice(page);
  expect(invoice).not.toBe(expiredInvoice);
  await simulator.payInvoice({ invoice });
  await expect(page.getByText('500 sats arrived in Bitcoin.')).toBeVisible();
});

test('a refused request can be retried', async ({ page, device, simulator }) => {
  const { sparkAddress: wallet } = await device.launchUnlockedApp();
  await simulator.injectFault({ wallet, kind: 'refused', operation: 'createLightningInvoice' });
  await openRequestAmount(page);
  await typeAmount(page, '500');
  await page.getByRole('button', { name: 'Create invoice' }).click();
  await expect(page.getByText('No invoice created')).toBeVisible();

  await simulator.clearFaults({ wallet });
  await page.getByRole('button', { name: 'Retry' }).click();

  expect(unwrapResult(decodeBolt11(await readInvoice(page))).amountMsat).toBe(500_000n);
});
