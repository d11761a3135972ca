import { openConvert } from '../support/convert';
import { expect, test } from '../support/fixtures';
import { expectBalances, getRecentRows } from '../support/home';
import { typeAmount } from '../support/keypad';
import { emulatePhone, SMALL_PHONE } from '../support/phones';

test('delivers the amount that the quote showed', async ({ page, device }) => {
  const wallet = await device.launchUnlockedApp({ cashCents: 24_860n });

  await openConvert(page);
  await typeAmount(page, '50');
  await expect(page.getByRole('group', { name: 'To Bitcoin' })).toContainText('76,846 sats');
  await expect(page.getByLabel(/^Rate, 1 BTC = \$65,000\.\d\d$/)).toBeVisible();
  await expect(page.getByLabel('Fee, $0.05')).toBeVisible();
  await expect(page.getByLabel(/^Quote expires in, 0:[0-3]\d$/)).toBeVisible();
  await page.getByRole('button', { name: 'Confirm' }).click();

  await expectBalances(page, { cash: '$198.60', bitcoin: '76,846 sats' });
  expect(await wallet.getBalances()).toEqual({ cashCents: 19_860n, sats: 76_846n });
});

test('Max converts a sub-cent remainder too', async ({ page, device, simulator }) => {
  const { sparkAddress: wallet } = await device.launchUnlockedApp();
  await simulator.fundWallet({ wallet, usdbBaseUnits: 10_004_321n });

  await openConvert(page);
  await page.getByRole('button', { name: 'Max' }).click();
  await expect(page.getByText('Max includes a fraction of a cent.')).toBeVisible();
  await page.getByRole('button', { name: 'Confirm' }).click();

  await expectBalances(page, { cash: '$0.00', bitcoin: '15,375 sats' });
  expect(await simulator.getBalances({ wallet })).toEqual({ usdbBaseUnits: 0n, sats: 15_375n });
});

test('a stalled conversion is reported as pending', async ({ page, device, simulator }) => {
  const wallet = await device.launchUnlockedApp({ cashCents: 2_000n });
  await simulator.injectFault({ wallet: wallet.sparkAddress, kind: 'swap_stall' });

  await openConvert(page);
  await typeAmount(page, '5');
  await page.getByRole('button', { name: 'Confirm' }).click();

  await expect(page.getByText('Converting $5.00 to Bitcoin')).toBeVisible();
  await expect(getRecentRows(page).first()).toContainText('Pending');
});

test('a refunded conversion is a failed row, with the money back', async ({
  page,
  device,
  simulator,
}) => {
  const wallet = await device.launchUnlockedApp({ cashCents: 2_000n });
  await simulator.injectFault({ wallet: wallet.sparkAddress, kind: 'swap_refund' });

  await openConvert(page);
  await typeAmount(page, '5');
  await page.getByRole('button', { name: 'Confirm' }).click();

  await expect(
    page.getByText("Couldn't convert $5.00. Check History for the refund."),
  ).toBeVisible();
  await expect(getRecentRows(page)).toHaveText([/Cash to Bitcoin.*Failed/, /Received/]);
  await expectBalances(page, { cash: '$20.00', bitcoin: '0 sats' });
  expect(await wallet.getBalances()).toEqual({ cashCents: 2_000n, sats: 0n });
});

test('an expired quote is replaced, and needs a new confirmation', async ({
  page,
  device,
  simulator,
}) => {
  await page.clock.install();
  const { sparkAddress: wallet } = await device.launchUnlockedApp({ cashCents: 5_000n });
  await openConvert(page);
  await page.getByRole('button', { name: 'Max' }).click();
  await page.getByLabel('Fee, $0.05').waitFor();

  await simulator.setPrice({ wallet, price: '50000' });
  await page.clock.fastForward(30_000);

  await expect(page.getByText('That quote expired. Check the new one.')).toBeVisible();
  await expect(page.getByRole('group', { name: 'To Bitcoin' })).toContainText('99,900 sats');
  await page.getByRole('button', { name: 'Confirm new quote' }).click();
  await expectBalances(page, { cash: '$0.00', bitcoin: '99,900 sats' });
});

for (const { source, amount, expectedMessage } of [
  { source: 'Digital Cash', amount: '25', expectedMessage: 'You need $5.00 more in Digital Cash.' },
  { source: 'Digital Cash', amount: '0.5', expectedMessage: 'The minimum is $0.80.' },
  { source: 'Bitcoin', amount: '900', expectedMessage: 'The minimum is 1,200 sats.' },
] as const) {
  test(`refuses ${amount} from ${source}: ${expectedMessage}`, async ({ page, device }) => {
    await device.launchUnlockedApp({ cashCents: 2_000n, sats: 5_000n });

    await openConvert(page, source);
    await typeAmount(page, amount);

    await expect(page.getByRole('alert')).toContainText(expectedMessage);
    await expect(page.getByRole('button', { name: 'Confirm' })).toBeDisabled();
  });
}

test('the whole quote is in view on a small phone with large text', async ({ page, device }) => {
  await device.launchUnlockedApp({ cashCents: 2_000n, deviceState: { fontScale: 1.2 } });
  await emulatePhone(page, SMALL_PHONE);

  await openConvert(page);
  await typeAmount(page, '5');

  for (const name of [/^Rate, /, /^Fee, /, /^Quote expires in, /, /^From Digital/, /^To Bitcoin/]) {
    await expect(page.getByRole('group', { name })).toBeInViewport({ ratio: 1 });
  }
});
