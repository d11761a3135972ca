import { QueryCache } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createSimulator } from '../../../../dev/simulator/createSimulator';
import { buildInvoice } from '../../../../test-support/buildInvoice';
import { renderUnlockedApp } from '../../../../test-support/renderApp';
import { expectText, pressControl, scanCode } from '../../../../test-support/screenActions';
import { encodeLnurl } from '../../../domain/payment-input/lnurlCode';
import { PayeeResolver } from '../../../services/payments/payeeResolver';

const ONCHAIN_ADDRESS = 'bc1qar0srrr7xfkvy5l643lydnw9re59gtzzwf5mdq';
const INVOICE = buildInvoice();
const ENDPOINT = 'example.com/.well-known/lnurlp/mum';
const SEVERAL_FRAMES_MS = 500;

/** Every simulator reply that has a `delayMs` waits until `endDelay` is called. */
async function renderWithDelayedReplies() {
  let endDelay = () => {};
  const delay = new Promise<void>((resolve) => (endDelay = resolve));
  const app = await renderUnlockedApp({ simulator: createSimulator({ sleep: () => delay }) });
  return { ...app, endDelay };
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['an upper-case invoice', `LIGHTNING:${INVOICE.toUpperCase()}`, 'Lightning invoice'],
  [
    'a unified code',
    `bitcoin:${ONCHAIN_ADDRESS}?label=x&LIGHTNING=${INVOICE}`,
    'Lightning invoice',
  ],
  [
    'an LNURL fallback link',
    `https://shop.test/?LIGHTNING=${encodeLnurl(`https://${ENDPOINT}`).toUpperCase()}`,
    'example.com',
  ],
  ['a wrapped lnurlp link', `LIGHTNING:lnurlp://${ENDPOINT}`, 'example.com'],
  ['a prefixed, capitalized address', 'lightning:Mum@example.com ', 'mum@example.com'],
])('scanning %s opens Confirm', async (_name, text, expectedPayee) => {
  const { device } = await renderUnlockedApp();

  await scanCode(device, text);

  await expectText(expectedPayee);
});

test.each([
  ['an on-chain address', ONCHAIN_ADDRESS, /\(on-chain\) bitcoin address/],
  ['an expired invoice', buildInvoice({ timestampSec: 1_700_000_000 }), /invoice has expired/],
  ['a truncated invoice', INVOICE.slice(0, -9), /incomplete or has a typo/],
])('%s is rejected before Confirm', async (_name, text, expectedMessage) => {
  const { device } = await renderUnlockedApp();

  await scanCode(device, text);

  await expectText(expectedMessage);
  expect(screen.queryByText('Confirm')).toBeNull();
});

test("an HTTP error shows the service's domain and reason", async () => {
  const { device, simulator } = await renderUnlockedApp();
  const error = { reason: 'Account closed.', stage: 'lookup', httpStatus: 500 } as const;

  await scanCode(device, (await simulator.createLightningAddress({ error })).address);

  await expectText('example.com says: “Account closed.” No money has moved.');
});

test('Confirm releases the camera, and Back scans the same invoice again', async () => {
  const { device } = await renderUnlockedApp();
  await scanCode(device, INVOICE);
  await expectText('Confirm');
  expect(device.getState().isCameraActive).toBe(false);

  await pressControl('Back');
  await expectText('Point at a payment code');
  await device.updateState({ qrCode: INVOICE });

  await expectText('Confirm');
});

test('the background turns off the camera and the torch', async () => {
  const { device } = await renderUnlockedApp();
  await pressControl('Quick Pay');
  await pressControl('Turn torch on');
  await waitFor(() => expect(device.getState().isTorchOn).toBe(true));

  await device.updateState({ appStatus: 'background' });

  expect(device.getState()).toMatchObject({ isCameraActive: false, isTorchOn: false });
});

test('a camera that is allowed in Settings starts on resume', async () => {
  const { device } = await renderUnlockedApp({
    deviceState: { cameraPermission: 'undetermined', cameraPromptResult: 'denied' },
  });
  await pressControl('Quick Pay');
  await pressControl('Open Settings');
  expect(device.getState().openedSettings).toEqual(['app']);

  await device.updateState({ appStatus: 'background', cameraPermission: 'granted' });
  await device.updateState({ appStatus: 'active' });

  await waitFor(() => expect(device.getState().isCameraActive).toBe(true));
});

test('a refused camera prompt is not repeated on resume', async () => {
  const { device, dependencies } = await renderUnlockedApp({
    deviceState: { cameraPermission: 'undetermined' },
  });
  const requestPermission = jest
    .spyOn(dependencies.device.scanner, 'requestPermission')
    .mockResolvedValue('denied');
  await pressControl('Quick Pay');
  await expectText('Camera access is off');

  await device.updateState({ appStatus: 'background' });
  await device.updateState({ appStatus: 'active' });

  expect(requestPermission).toHaveBeenCalledTimes(1);
});

test('a photo without a code says so', async () => {
  await renderUnlockedApp({ deviceState: { photo: { status: 'no_code' } } });
  await pressControl('Quick Pay');

  await pressControl('Choose a photo');

  await expectText(/Couldn't find a QR code/);
});

test('the keyboard neither capitalizes nor corrects a typed address', async () => {
  await renderUnlockedApp();

  await pressControl('Quick Pay');

  const field = await screen.findByLabelText('Invoice or address');
  expect(field.props).toMatchObject({ autoCapitalize: 'none', autoCorrect: false });
});

test('a recovery phrase in the field is cleared', async () => {
  const { wallet } = await renderUnlockedApp();
  await pressControl('Quick Pay');
  const field = await screen.findByLabelText('Invoice or address');
  fireEvent.changeText(field, wallet.phrase.slice(0, 10));

  fireEvent.changeText(field, wallet.phrase);

  await expectText(/looks like a recovery phrase/);
  expect(field).toHaveDisplayValue('');
});

test('a recovery phrase on the clipboard reaches no query key', async () => {
  const { device, wallet } = await renderUnlockedApp();
  const buildQuery = jest.spyOn(QueryCache.prototype, 'build');
  await device.updateState({ clipboardText: wallet.phrase });
  await pressControl('Quick Pay');

  fireEvent.press(await screen.findByText('Paste'));

  await expectText(/looks like a recovery phrase/);
  const queryKeys = buildQuery.mock.calls.map(([, { queryKey }]) => queryKey);
  expect(JSON.stringify(queryKeys)).not.toContain(wallet.phrase);
});

test('a reply that arrives after the user has left opens nothing', async () => {
  const { device, simulator, endDelay } = await renderWithDelayedReplies();
  const resolveInput = jest.spyOn(PayeeResolver.prototype, 'resolveInput');
  await scanCode(device, (await simulator.createLightningAddress({ delayMs: 1 })).address);
  await expectText('Checking…');
  await pressControl('Favourites');

  endDelay();
  await act(() => resolveInput.mock.results[0]?.value);

  await expectText('No Favourites yet');
  expect(screen.queryByText('Confirm')).toBeNull();
});

test('a second code is ignored while the first is being checked', async () => {
  const { device, simulator, endDelay } = await renderWithDelayedReplies();
  const { address } = await simulator.createLightningAddress({ delayMs: 1 });
  await scanCode(device, address);
  await expectText('Checking…');

  await device.updateState({ qrCode: INVOICE });
  await act(() => new Promise((resolve) => setTimeout(resolve, SEVERAL_FRAMES_MS)));
  endDelay();

  await expectText(address);
});
