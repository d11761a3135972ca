import { expect, test } from '../support/fixtures';
import { expectBalances } from '../support/home';
import { expectHeading, FIVE_DOLLARS_IN_SATS, getButton, getDetail } from '../support/send';

test('a scanned $5 invoice is paid from Digital Cash in two taps', async ({
  page,
  device,
  simulator,
}) => {
  const wallet = await device.launchUnlockedApp({ cashCents: 2_000n });
  const invoice = await simulator.createInvoice({ amountSats: FIVE_DOLLARS_IN_SATS });

  await getButton(page, 'Quick Pay').click();
  await device.updateState({ qrCode: invoice });
  await getButton(page, 'Pay $5.01').click();

  await expectHeading(page, 'Paid $5.00');
  await expect(getDetail(page, 'Fee, $0.01')).toBeVisible();
  await expectBalances(page, { cash: '$14.99', bitcoin: '0 sats' });
  expect(await wallet.getBalances()).toEqual({ cashCents: 1_499n, sats: 0n });
  expect((await simulator.getInvoice({ invoice })).paidSats).toBe(FIVE_DOLLARS_IN_SATS);
  await getButton(page, 'View details').click();
  await expect(page.getByText('Completed')).toBeVisible();
});
