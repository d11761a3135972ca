import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { typeAmount } from '../support/keypad';
import { expectHeading, getButton, scanCode } from '../support/send';

test('a voucher for a fixed amount', async ({ page, device, simulator }) => {
  await device.launchUnlockedApp();
  const { lnurl } = await simulator.createVoucher({
    maxSats: 21_000n,
    description: 'Happy birthday',
  });
  await scanCode(device, lnurl);
  await expectHeading(page, 'Redeem');
  await captureScreen(page, 'withdraw/fixed');

  await getButton(page, 'Redeem 21,000 sats').click();
  await expectHeading(page, 'Redeemed 21,000 sats');
  await captureScreen(page, 'withdraw/redeemed');
});

test('a voucher with a range', async ({ page, device, simulator }) => {
  await device.launchUnlockedApp();
  const { lnurl } = await simulator.createVoucher({ minSats: 100n, maxSats: 2_100_000_000n });
  await scanCode(device, lnurl);
  await expectHeading(page, 'Redeem');
  await captureScreen(page, 'withdraw/range');

  await typeAmount(page, '5');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'withdraw/out-of-range');

  await typeAmount(page, '00');
  await page.route('**/callback?*', (route) => route.abort());
  await getButton(page, 'Redeem 500 sats').click();
  await expectHeading(page, 'Waiting for 500 sats');
  await captureScreen(page, 'withdraw/pending');
});
