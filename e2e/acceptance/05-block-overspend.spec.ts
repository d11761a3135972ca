import { expect, test } from '../support/fixtures';
import { getButton, scanCode } from '../support/send';

test('an overspend disables Pay and names the shortfall', async ({ page, device, simulator }) => {
  const wallet = await device.launchUnlockedApp({ sats: 1_000n });

  await scanCode(device, await simulator.createInvoice({ amountSats: 5_000n }));

  await expect(page.getByRole('alert')).toContainText(
    'You need 4,015 sats more in Bitcoin, including the 15 sats fee.',
  );
  await expect(getButton(page, 'Pay')).toBeDisabled();
  expect((await wallet.getBalances()).sats).toBe(1_000n);
});
