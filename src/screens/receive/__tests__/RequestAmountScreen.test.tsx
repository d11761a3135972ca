import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { installClockOffsets } from '../../../../test-support/clockOffsets';
import { renderUnlockedApp } from '../../../../test-support/renderApp';

type App = Awaited<ReturnType<typeof renderUnlockedApp>>;

async function enterAmount() {
  const app = await renderUnlockedApp();
  fireEvent.press(screen.getByLabelText('Receive'));
  fireEvent.press(await screen.findByText('Request amount'));
  fireEvent.press(await screen.findByLabelText('9'));
  return app;
}

function getCreateButton() {
  return screen.getByRole('button', { name: 'Create invoice' });
}

async function shareInvoice({ device }: App) {
  fireEvent.press(await screen.findByText('Share'));
  return device.getState().sharedTexts.at(-1)!;
}

const { advanceClock } = installClockOffsets();

test('keeps a note that is too long, and says how much to remove', async () => {
  await enterAmount();

  fireEvent.changeText(screen.getByLabelText('Note'), 'a'.repeat(143));

  expect(await screen.findByText('Up to 140 characters fit. Remove 3.')).toBeOnTheScreen();
  expect(getCreateButton()).toBeDisabled();
});

test('hides the keypad while the system keyboard is open', async () => {
  await enterAmount();
  await screen.findByLabelText(/Enter in dollars/);
  jest.mocked(useKeyboardState).mockReturnValueOnce(true);

  fireEvent.changeText(screen.getByLabelText('Note'), 'Lunch');

  expect(screen.queryByLabelText('Keypad')).toBeNull();
});

test('does not convert dollars at a stale price', async () => {
  await enterAmount();
  fireEvent.press(await screen.findByLabelText(/Enter in dollars/));

  advanceClock(11 * 60_000);
  fireEvent.press(screen.getByLabelText('5'));

  expect(screen.getByText('The bitcoin price is out of date.')).toBeOnTheScreen();
  expect(getCreateButton()).toBeDisabled();
});

test('disables Create invoice while offline', async () => {
  const { device } = await enterAmount();

  await device.updateState({ isAirplaneModeOn: true });

  await waitFor(() => expect(getCreateButton()).toBeDisabled());
});

test('shows on resume that the invoice was paid in the background', async () => {
  const app = await enterAmount();
  fireEvent.press(getCreateButton());
  const invoice = await shareInvoice(app);

  await app.device.updateState({ appStatus: 'background', isAirplaneModeOn: true });
  await app.simulator.payInvoice({ invoice });
  await app.simulator.settlePayments();
  await app.device.updateState({ appStatus: 'active', isAirplaneModeOn: false });

  expect(await screen.findByText('Invoice paid')).toBeOnTheScreen();
});

test('shows a payment that is seen only after the expiry', async () => {
  const app = await enterAmount();
  fireEvent.press(getCreateButton());
  const invoice = await shareInvoice(app);
  await app.device.updateState({ isAirplaneModeOn: true });
  await app.simulator.payInvoice({ invoice });
  await app.simulator.settlePayments();
  advanceClock(61 * 60_000);
  await screen.findByText('Invoice expired');

  await app.device.updateState({ isAirplaneModeOn: false });

  expect(await screen.findByText('Invoice paid')).toBeOnTheScreen();
});
