import { screen } from '@testing-library/react-native';

import { buildInvoice } from '../../../../test-support/buildInvoice';
import { renderUnlockedApp } from '../../../../test-support/renderApp';
import {
  expectText,
  openConfirm,
  pressControl,
  pressKeys,
} from '../../../../test-support/screenActions';

test.each([
  ['bitcoin', `?lightning=${buildInvoice()}`, 'Lightning invoice'],
  ['lnurlp', '//example.com/.well-known/lnurlp/mum', 'example.com'],
])('a %s link opens Confirm', async (scheme, body, expectedPayee) => {
  const { device } = await renderUnlockedApp();

  await device.updateState({ incomingUrl: `${scheme}:${body}` });

  await expectText(expectedPayee);
});

test('a link that arrives while locked opens only after unlock', async () => {
  const { device } = await renderUnlockedApp();
  await device.updateState({ authenticationResult: null });
  await device.restartApp();
  await expectText('Twofold is locked');

  await device.updateState({ incomingUrl: 'lightning:mum@example.com' });
  expect(screen.queryByText('Confirm')).toBeNull();

  await device.updateState({ authenticationResult: 'success' });
  await expectText('mum@example.com');
});

test('a second link does not inherit the amount entered for the first', async () => {
  const { device } = await renderUnlockedApp({ sats: 5_000n });
  await openConfirm(device, 'mum@example.com');
  await pressKeys('1000');
  await pressControl('Review and pay');
  await screen.findByLabelText('Pay 1,005 sats');

  await device.updateState({ incomingUrl: 'lightning:stranger@example.net' });

  await expectText('stranger@example.net');
  expect(screen.getByLabelText('Pay')).toBeDisabled();
});

test('a link that cannot be paid gives the reason without opening the camera', async () => {
  const { device } = await renderUnlockedApp();

  await device.updateState({ incomingUrl: 'bitcoin:bc1qar0srrr7xfkvy5l643lydnw9re59gtzzwf5mdq' });

  await expectText(/\(on-chain\) bitcoin address/);
  expect(device.getState().isCameraActive).toBe(false);
});

test('an unreachable payee can be tried again', async () => {
  const { device, simulator } = await renderUnlockedApp();
  const { address } = await simulator.createLightningAddress({ isUnreachable: true });
  await openConfirm(device, address);
  await expectText(/example.com can't be reached/);

  await simulator.createLightningAddress({ address });
  await pressControl('Retry');

  await expectText(address);
});

test("a card checkout's return link opens no sheet", async () => {
  const { device } = await renderUnlockedApp();

  await device.updateState({ incomingUrl: 'twofold://card/done' });

  expect(screen.queryByLabelText('Close')).toBeNull();
});
