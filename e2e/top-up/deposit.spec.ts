import { expect, test } from '../support/fixtures';
import { expectBalances, getHistoryRow, getRecentRows, openTab } from '../support/home';
import { typeAmount } from '../support/keypad';
import { restoreWalletThroughScreens } from '../support/onboarding';
import { readQrCode } from '../support/readQrCode';
import { emitDepositEvent, openDepositAmount, startDeposit } from '../support/topUp';

test('shows the address with its warnings and expected credit', async ({ page, device }) => {
  await device.launchUnlockedApp();

  const depositAddress = await startDeposit(page, '10');

  await expect(page.getByText('Send only USDT on the Tron network.')).toBeVisible();
  await expect(page.getByText('Less than 1.00 USDT is not credited.')).toBeVisible();
  await expect(page.getByLabel('Send, 10.00 USDT')).toBeVisible();
  await expect(page.getByLabel('You get, ≈ $9.99')).toBeVisible();
  await page.getByRole('button', { name: 'Copy', exact: true }).click();
  await expect.poll(() => device.getState()).toMatchObject({ clipboardText: depositAddress });
});

test('counts down 30 minutes on a phone whose clock is 2 hours fast', async ({ page, device }) => {
  await page.clock.setSystemTime(Date.now() + 2 * 3_600_000);
  await device.launchUnlockedApp();

  await startDeposit(page, '10');

  await expect(page.getByLabel(/^Expires in, (30|29):\d\d$/)).toBeVisible();
});

test('survives a restart, reopens from History and is one row after a restore', async ({
  page,
  device,
  secondDevice,
}) => {
  const wallet = await device.launchUnlockedApp();
  const depositAddress = await startDeposit(page, '10');

  await device.restartApp();
  await openTab(page, 'History');
  await getHistoryRow(page, /^USDT on Tron.*Pending/).click();
  expect(await readQrCode(page)).toBe(depositAddress);
  await emitDepositEvent(page, { depositAddress });
  await expect(page.getByRole('heading', { name: 'Added $9.99' })).toBeVisible();

  await secondDevice.launchApp();
  await restoreWalletThroughScreens(secondDevice, wallet.phrase);
  await expectBalances(secondDevice.page, { cash: '$9.99', bitcoin: '0 sats' });
  await expect(getRecentRows(secondDevice.page)).toHaveText([/USDT on Tron\+\$9\.99/]);
});

test('reports what arrived when it differs from the entered amount', async ({ page, device }) => {
  await device.launchUnlockedApp();
  const depositAddress = await startDeposit(page, '10');

  await emitDepositEvent(page, { depositAddress, amount: '20.00' });

  await expect(page.getByRole('heading', { name: 'Added $19.98' })).toBeVisible();
  await expect(page.getByLabel('You sent, 20.00 USDT')).toBeVisible();
});

test('a deposit below the minimum adds nothing', async ({ page, device }) => {
  const wallet = await device.launchUnlockedApp();
  const depositAddress = await startDeposit(page, '10');

  await emitDepositEvent(page, { depositAddress, amount: '0.50' });

  await expect(page.getByRole('heading', { name: 'Below the minimum' })).toBeVisible();
  expect(await wallet.getBalances()).toEqual({ cashCents: 0n, sats: 0n });
});

test('a refund address from another network is refused until it is corrected', async ({
  page,
  device,
}) => {
  async function submitRefundAddress(address: string) {
    await page.getByRole('button', { name: /refund/i }).click();
    await page.getByRole('textbox').fill(address);
    await page.getByRole('button', { name: 'Save' }).click();
    await page.getByRole('button', { name: 'Continue' }).click();
  }
  await device.launchUnlockedApp();
  await openDepositAmount(page);
  await typeAmount(page, '10');

  await submitRefundAddress(`0x${'ab'.repeat(20)}`);
  await expect(page.getByRole('alert')).toContainText("That refund address isn't on Tron.");

  await submitRefundAddress(` T${'abc'.repeat(11)} `);
  await expect(page.getByLabel('Send, 10.00 USDT')).toBeVisible();
});

test('a retry after a lost reply creates no second deposit', async ({ page, device }) => {
  await device.launchUnlockedApp();
  await page.route('**/deposits', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await openDepositAmount(page);
  await typeAmount(page, '10');
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByRole('alert')).toContainText('No money has moved');

  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByLabel('Send, 10.00 USDT').waitFor();

  await expect(getRecentRows(page)).toHaveText([/USDT on Tron.*Pending/]);
});
