import { expect, test } from '../support/fixtures';
import { expectBalances, getRecentRows } from '../support/home';
import { emitDepositEvent, startDeposit } from '../support/topUp';

test('10 USDT on Tron is credited as Digital Cash, less the fee', async ({ page, device }) => {
  const wallet = await device.launchUnlockedApp();
  const progress = page.getByRole('progressbar', { name: 'Top-up status' });

  const depositAddress = await startDeposit(page, '10');
  await expect(page.getByLabel(/^Expires in, (30|2\d):\d\d$/)).toBeVisible();
  await expect(progress).toHaveAttribute('aria-valuetext', 'Awaiting');
  await emitDepositEvent(page, { depositAddress });

  await expect(progress).toHaveAttribute('aria-valuetext', 'Credited');
  await expect(page.getByRole('heading', { name: 'Added $9.99' })).toBeVisible();
  await page.getByRole('button', { name: 'Done' }).click();
  await expectBalances(page, { cash: '$9.99', bitcoin: '0 sats' });
  await expect(getRecentRows(page)).toHaveText([/USDT on Tron\+\$9\.99/]);
  expect(await wallet.getBalances()).toEqual({ cashCents: 999n, sats: 0n });
});
