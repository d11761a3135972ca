import { expect, test } from '../support/fixtures';
import {
  expectHeading,
  FIVE_DOLLARS_IN_SATS,
  getButton,
  getDetail,
  openQuickPay,
  pressPay,
  reviewAmount,
  scanCode,
} from '../support/send';

test('From switches a payment from Digital Cash to Bitcoin', async ({
  page,
  device,
  simulator,
}) => {
  const wallet = await device.launchUnlockedApp({ cashCents: 2_000n, sats: 10_000n });
  await scanCode(device, await simulator.createInvoice({ amountSats: FIVE_DOLLARS_IN_SATS }));

  await getButton(page, 'From, Digital Cash').click();
  await page.getByRole('radio', { name: 'Bitcoin, 10,000 sats' }).click();
  await getButton(page, 'Pay 7,714 sats').click();

  await expect(getDetail(page, 'Bitcoin left, 2,286 sats')).toBeVisible();
  await expect(getButton(page, 'Back')).toBeHidden();
  expect(await wallet.getBalances()).toEqual({ cashCents: 2_000n, sats: 2_286n });
});

test('a typed address gets the message, and its reply is shown', async ({
  page,
  device,
  simulator,
}) => {
  await device.launchUnlockedApp({ cashCents: 2_000n });
  const successAction = { tag: 'message', message: 'See you soon' } as const;
  const { address } = await simulator.createLightningAddress({ commentAllowed: 40, successAction });
  await openQuickPay(page);

  await page.getByLabel('Invoice or address').fill(`${address.toUpperCase()} `);
  await getButton(page, 'Next').click();
  await reviewAmount(page, '5');
  await page.getByLabel('Message to the payee').fill('Table 4 & tip');
  await pressPay(page);

  await expect(page.getByText('See you soon')).toBeVisible();
  const { payments } = await simulator.getLightningAddress({ address });
  expect(payments).toEqual([{ amountSats: FIVE_DOLLARS_IN_SATS, comment: 'Table 4 & tip' }]);
});

test('Send max empties Digital Cash to a Spark address and leaves Bitcoin', async ({
  page,
  device,
  simulator,
}) => {
  const wallet = await device.launchUnlockedApp({ cashCents: 1_234n, sats: 500n });
  await scanCode(device, await simulator.createSparkAddress());

  await getButton(page, 'Send max').click();
  await getButton(page, 'Review and pay').click();
  await getButton(page, 'Pay $12.34').click();

  await expectHeading(page, 'Paid $12.34');
  expect(await wallet.getBalances()).toEqual({ cashCents: 0n, sats: 500n });
});

test('a link that launches the app opens Confirm and pays nothing', async ({
  page,
  device,
  simulator,
}) => {
  const invoice = await simulator.createInvoice({ amountSats: 1_000n });

  await device.launchUnlockedApp({
    sats: 5_000n,
    deviceState: { initialUrl: `lightning:${invoice}` },
  });

  await expect(getButton(page, 'Pay 1,005 sats')).toBeEnabled();
  expect((await simulator.getInvoice({ invoice })).attemptCount).toBe(0);
});
