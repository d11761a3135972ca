import { expect, test } from '../support/fixtures';
import { expectBalances } from '../support/home';
import { typeAmount } from '../support/keypad';
import { createWalletThroughScreens } from '../support/onboarding';
import { readQrCode } from '../support/readQrCode';
import { createInvoice, openRequestAmount } from '../support/receive';
import { expectHeading, getButton, pressPay, scanCode } from '../support/send';

test('a new wallet is paid through its QR code, then pays an invoice', async ({
  page,
  device,
  secondDevice,
  simulator,
}) => {
  test.slow();
  await device.launchApp();
  await createWalletThroughScreens(device);
  await openRequestAmount(page);
  await typeAmount(page, '5000');
  await createInvoice(page);

  await secondDevice.launchUnlockedApp({ sats: 10_000n });
  await scanCode(secondDevice, await readQrCode(page));
  await pressPay(secondDevice.page);
  await expectHeading(page, 'Invoice paid');
  await getButton(page, 'Done').click();
  await expectBalances(page, { cash: '$0.00', bitcoin: '5,000 sats' });

  const invoice = await simulator.createInvoice({ amountSats: 1_000n });
  await scanCode(device, invoice);
  await getButton(page, 'Pay 1,005 sats').click();

  await expectHeading(page, 'Paid 1,000 sats');
  await expectBalances(page, { cash: '$0.00', bitcoin: '3,995 sats' });
  expect((await simulator.getInvoice({ invoice })).paidSats).toBe(1_000n);
});
