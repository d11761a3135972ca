import { buildNfcTag } from '../../dev/fakes/device/fakeNfcReader';
import type { Device } from '../support/device';
import { expect, test } from '../support/fixtures';
import { expectBalances } from '../support/home';
import { expectHeading, getButton, openQuickPay, scanCode } from '../support/send';

const INPUT_ROUTES: Record<string, (device: Device, text: string) => Promise<void>> = {
  scan: scanCode,
  async paste(device, text) {
    await device.updateState({ clipboardText: text });
    await openQuickPay(device.page);
    await getButton(device.page, 'Paste').click();
  },
  async photo(device, text) {
    await device.updateState({ photo: { status: 'found', text } });
    await openQuickPay(device.page);
    await getButton(device.page, 'Choose a photo').click();
  },
  async NFC(device, text) {
    await getButton(device.page, 'Tap to pay').click();
    await expect.poll(() => device.getState()).toMatchObject({ isNfcReading: true });
    await device.updateState({ nfcTag: buildNfcTag(`lightning:${text}`) });
  },
  link: (device, text) => device.updateState({ incomingUrl: `lightning:${text}` }),
};

for (const [routeName, presentCode] of Object.entries(INPUT_ROUTES)) {
  test(`a voucher is redeemed by ${routeName}`, async ({ page, device, simulator }) => {
    const wallet = await device.launchUnlockedApp();
    const { lnurl } = await simulator.createVoucher({ maxSats: 2_100n });

    await presentCode(device, lnurl);
    await getButton(page, 'Redeem 2,100 sats').click();

    await expectHeading(page, 'Redeemed 2,100 sats');
    await expectBalances(page, { cash: '$0.00', bitcoin: '2,100 sats' });
    await expect.poll(() => wallet.getBalances()).toMatchObject({ sats: 2_100n });
  });
}
