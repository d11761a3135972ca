import { expect, test } from '../support/fixtures';
import { typeAmount } from '../support/keypad';
import { getButton, scanCode } from '../support/send';

const SHORTFALL_MESSAGE = 'You need 4,015 sats more in Bitcoin, including the 15 sats fee.';

test('an invoice above the balance disables Pay and names the shortfall', async ({
  page,
  device,
  simulator,
}) => {
  const wallet = await device.launchUnlockedApp({ sats: 1_000n });

  await scanCode(device, await simulator.createInvoice({ amountSats: 5_000n }));

  await expect(page.getByRole('alert')).toContainText(SHORTFALL_MESSAGE);
  await expect(getButton(page, 'Pay')).toBeDisabled();
  expect((await wallet.getBalances()).sats).toBe(1_000n);
});

test('a typed amount above the balance disables Pay and names the shortfall', async ({
  page,
  device,
}) => {
  await device.launchUnlockedApp({ sats: 1_000n });
  await scanCode(device, 'mum@example.com');

  await typeAmount(page, '5000');

  await expect(page.getByRole('alert')).toContainText(SHORTFALL_MESSAGE);
  await expect(getButton(page, 'Pay')).toBeDisabled();
});
