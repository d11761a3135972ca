import { screen, waitFor } from '@testing-library/react-native';

import { buildNfcTag } from '../../../../dev/fakes/device/fakeNfcReader';
import { buildInvoice } from '../../../../test-support/buildInvoice';
import { renderUnlockedApp } from '../../../../test-support/renderApp';
import { expectText, pressControl } from '../../../../test-support/screenActions';
import type { NfcReadResult } from '../../../services/device/deviceServices';

async function startReader() {
  const { device } = await renderUnlockedApp();
  await pressControl('Tap to pay');
  await waitFor(() => expect(device.getState().isNfcReading).toBe(true));
  return device;
}

test('a tag that is read in an explicit session opens Confirm', async () => {
  const device = await startReader();

  await device.updateState({ nfcTag: buildNfcTag(`lightning:${buildInvoice()}`) });

  await expectText('Lightning invoice');
  expect(device.getState().isNfcReading).toBe(false);
});

test.each<[NfcReadResult, RegExp]>([
  [{ status: 'read', records: [] }, /has nothing to pay/],
  [{ status: 'timeout' }, /No reader was found/],
  [{ status: 'failed' }, /connection to the reader was lost/],
])('%j ends the session until Retry', async (nfcTag, expectedMessage) => {
  const device = await startReader();

  await device.updateState({ nfcTag });

  await expectText(expectedMessage);
  expect(device.getState().isNfcReading).toBe(false);
  await pressControl('Retry');
  await waitFor(() => expect(device.getState().isNfcReading).toBe(true));
});

test('Cancel releases the reader', async () => {
  const device = await startReader();

  await pressControl('Cancel');

  await waitFor(() => expect(device.getState().isNfcReading).toBe(false));
});

test("cancelling the system's NFC sheet closes the screen", async () => {
  const device = await startReader();

  await device.updateState({ nfcTag: { status: 'cancelled' } });

  expect(screen.queryByText('Hold near reader')).toBeNull();
});

test('the session survives an inactive app and ends in the background', async () => {
  const device = await startReader();

  await device.updateState({ appStatus: 'inactive' });
  expect(device.getState().isNfcReading).toBe(true);

  await device.updateState({ appStatus: 'background' });
  expect(device.getState().isNfcReading).toBe(false);
});

test('reading starts once NFC is turned on', async () => {
  const { device } = await renderUnlockedApp({ deviceState: { nfcAvailability: 'off' } });
  await pressControl('Tap to pay');
  await expectText('Turn on NFC');
  await pressControl('Open Settings');

  await device.updateState({ nfcAvailability: 'on' });

  await waitFor(() =>
    expect(device.getState()).toMatchObject({ isNfcReading: true, openedSettings: ['nfc'] }),
  );
});

test('a phone without NFC offers no Tap to pay', async () => {
  await renderUnlockedApp({ deviceState: { nfcAvailability: 'absent' } });

  await pressControl('Quick Pay');

  await expectText('Point at a payment code');
  expect(screen.queryByLabelText('Tap to pay')).toBeNull();
});
