import { screen } from '@testing-library/react-native';

import { renderUnlockedApp } from '../../../../test-support/renderApp';
import {
  expectText,
  openConfirm,
  pressControl,
  pressKeys,
  scanCode,
} from '../../../../test-support/screenActions';
import { LnurlClient } from '../../../services/lnurl/lnurlClient';
import { LnurlError } from '../../../services/lnurl/lnurlError';

afterEach(() => jest.restoreAllMocks());

test('a scanned voucher is looked up once', async () => {
  const { device, simulator } = await renderUnlockedApp();
  const fetchRequest = jest.spyOn(LnurlClient.prototype, 'fetchRequest');

  await scanCode(device, (await simulator.createVoucher({ maxSats: 2_100n })).lnurl);

  await expectText('Redeem 2,100 sats');
  expect(fetchRequest).toHaveBeenCalledTimes(1);
});

test("only an amount within the voucher's limits can be redeemed", async () => {
  const { device, simulator } = await renderUnlockedApp();
  await openConfirm(
    device,
    (await simulator.createVoucher({ minSats: 100n, maxSats: 2_100n })).lnurl,
  );

  await pressKeys('50');
  await expectText('Choose between 100 sats and 2,100 sats.');
  expect(screen.getByLabelText('Redeem')).toBeDisabled();

  await pressKeys('0');
  await pressControl('Redeem 500 sats');
  await expectText('Redeemed 500 sats');
});

test("a refusal shows the service's reason", async () => {
  const { device, simulator } = await renderUnlockedApp();
  const error = { reason: 'Out of funds.' };
  await openConfirm(device, (await simulator.createVoucher({ maxSats: 2_100n, error })).lnurl);

  await pressControl('Redeem 2,100 sats');

  await expectText('example.com says: “Out of funds.” No money has moved.');
});

test.each(['unreachable', 'invalid_response'] as const)(
  'a payment after code=%s is reported',
  async (code) => {
    const { device, simulator } = await renderUnlockedApp();
    const submitWithdrawal = jest
      .spyOn(LnurlClient.prototype, 'submitWithdrawal')
      .mockRejectedValue(new LnurlError(code, 'example.com'));
    await openConfirm(device, (await simulator.createVoucher({ maxSats: 2_100n })).lnurl);
    await pressControl('Redeem 2,100 sats');
    await expectText(/it may still send the money/);

    await simulator.payInvoice({ invoice: submitWithdrawal.mock.lastCall![1] });

    await expectText('Redeemed 2,100 sats');
  },
);

test('going offline disables Redeem', async () => {
  const { device, simulator } = await renderUnlockedApp();
  await openConfirm(device, (await simulator.createVoucher({ maxSats: 2_100n })).lnurl);
  await expectText('Redeem 2,100 sats');

  await device.updateState({ isAirplaneModeOn: true });

  await expectText("You're offline. Redeeming is paused until you reconnect.");
  expect(screen.getByLabelText('Redeem 2,100 sats')).toBeDisabled();
});
