import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { renderApp } from './renderApp';

type TestDevice = Awaited<ReturnType<typeof renderApp>>['device'];

/** Presses the last control with that label, once it is enabled. The sheet comes after Home. */
export async function pressControl(label: string | RegExp) {
  const getControl = () => screen.getAllByLabelText(label).at(-1)!;
  await waitFor(() => expect(getControl()).toBeEnabled());
  fireEvent.press(getControl());
}

export async function expectEnabled(label: string) {
  await waitFor(() => expect(screen.getByLabelText(label)).toBeEnabled());
}

export async function pressKeys(digits: string) {
  for (const digit of digits) await pressControl(digit);
}

export async function scanCode(device: TestDevice, qrCode: string) {
  await pressControl('Quick Pay');
  await device.updateState({ qrCode });
}

/** Waits for the balances first, because they choose the unit of the keypad. */
export async function openConfirm(device: TestDevice, text: string) {
  await screen.findByText(/^\$[\d,]+\.\d\d$/);
  await device.updateState({ incomingUrl: `twofold:${text}` });
}

export async function expectText(text: string | RegExp) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}
