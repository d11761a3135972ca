import { expect, test } from '../support/fixtures';
import { expectHeading, getButton, pressPay, reviewAmount, scanCode } from '../support/send';

test('a saved Favourite is paid its last amount in two taps', async ({
  page,
  device,
  simulator,
}) => {
  await device.launchUnlockedApp({ cashCents: 2_000n });
  const { address } = await simulator.createLightningAddress({});
  await scanCode(device, address);
  await reviewAmount(page, '4.50');
  await page.getByRole('switch', { name: 'Save as Favourite' }).click();
  await pressPay(page);
  await expectHeading(page, 'Paid $4.50');
  await device.restartApp();

  await getButton(page, `${address}, $4.50`).click();
  await pressPay(page);

  await expectHeading(page, 'Paid $4.50');
  const { payments } = await simulator.getLightningAddress({ address });
  expect(payments.map(({ amountSats }) => amountSats)).toEqual([6_923n, 6_923n]);
});
