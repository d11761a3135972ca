import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from '../../../../test-support/advanceTime';
import { installBackButton } from '../../../../test-support/backButton';
import { installFakeClock } from '../../../../test-support/fakeClock';
import { renderUnlockedApp } from '../../../../test-support/renderApp';
import {
  expectEnabled,
  expectText,
  pressControl,
  pressKeys,
} from '../../../../test-support/screenActions';

installFakeClock();
const pressBack = installBackButton();

async function quoteConversion(amount: string) {
  const app = await renderUnlockedApp({ cashCents: 10_000n });
  await pressControl('Convert');
  await pressKeys(amount);
  await screen.findByLabelText(/^Fee, /);
  return { ...app, sparkAddress: app.wallet.sparkAddress };
}

test('rapid presses on Confirm convert once', async () => {
  const { wallet } = await quoteConversion('20');
  const confirmButton = screen.getByLabelText('Confirm');

  act(() => {
    fireEvent.press(confirmButton);
    fireEvent.press(confirmButton);
  });

  await expectText('Converted $20.00 to Bitcoin');
  expect((await wallet.getBalances()).cashCents).toBe(8_000n);
});

test('the quote for an earlier amount cannot be confirmed', async () => {
  await quoteConversion('2');

  fireEvent.press(screen.getByLabelText('0'));

  expect(screen.getByLabelText('Confirm')).toBeDisabled();
  expect(await screen.findByLabelText('Fee, $0.02')).toBeOnTheScreen();
});

test('switching direction clears the amount and its quote', async () => {
  await quoteConversion('20');

  await pressControl('Switch direction');

  expect(screen.getByLabelText('To Digital Cash')).toHaveTextContent(/\$0\.00/);
  expect(screen.getByLabelText('Confirm')).toBeDisabled();
});

test('Max follows money that arrives before Confirm', async () => {
  const { wallet } = await quoteConversion('20');
  await pressControl('Max');
  await screen.findByLabelText('Fee, $0.10');

  await wallet.addFunds({ cashCents: 10_000n });
  await screen.findByLabelText('Fee, $0.20');
  await pressControl('Confirm');

  await expectText('Converted $200.00 to Bitcoin');
  expect((await wallet.getBalances()).cashCents).toBe(0n);
});

test('the sheet cannot be dismissed while the conversion is submitted', async () => {
  const { simulator, sparkAddress: wallet } = await quoteConversion('20');
  await simulator.injectFault({
    wallet,
    kind: 'slow',
    operation: 'transferTokens',
    delayMs: 3_000,
  });
  await pressControl('Confirm');
  await advanceTime(1_000);

  pressBack();

  expect(screen.getByLabelText('Confirm')).toBeBusy();
  expect(screen.queryByLabelText('Close')).toBeNull();
  await expectText('Converted $20.00 to Bitcoin');
  expect(screen.queryByLabelText('Confirm')).toBeNull();
});

test('a quote that expires as it is confirmed is replaced, and nothing moves', async () => {
  const { wallet } = await quoteConversion('20');
  const confirmButton = screen.getByLabelText('Confirm');

  jest.setSystemTime(Date.now() + 30_000);
  fireEvent.press(confirmButton);

  await expectText('That quote expired. Check the new one.');
  expect(screen.getByLabelText('Confirm new quote')).toBeEnabled();
  expect((await wallet.getBalances()).cashCents).toBe(10_000n);
});

test('a quote that arrives expired is not fetched again until Retry', async () => {
  const { simulator, sparkAddress: wallet } = await quoteConversion('2');
  await simulator.injectFault({ wallet, kind: 'slow', operation: 'orchestra.quote', count: 1 });
  await pressKeys('0');
  await advanceTime(500);
  await advanceTime(500);

  jest.setSystemTime(Date.now() + 30_000);

  await pressControl('Retry');
  await expectEnabled('Confirm');
});

test('setting the clock back replaces the quote', async () => {
  await quoteConversion('20');

  jest.setSystemTime(Date.now() - 600_000);

  await expectEnabled('Confirm new quote');
});

test('a payment link that arrives during the conversion opens after it', async () => {
  const { device, simulator, sparkAddress: wallet } = await quoteConversion('20');
  await simulator.injectFault({ wallet, kind: 'slow', operation: 'transferTokens' });
  await pressControl('Confirm');
  await advanceTime(1_000);

  await device.updateState({ incomingUrl: 'lightning:mum@example.com' });

  await expectText('Converted $20.00 to Bitcoin');
  expect(screen.getByText('mum@example.com')).toBeOnTheScreen();
});

test('a failed replacement for an expired quote can be retried', async () => {
  const { simulator, sparkAddress: wallet } = await quoteConversion('20');
  await simulator.injectFault({ wallet, kind: 'unreachable', operation: 'orchestra.quote' });
  await advanceTime(30_000);
  await expectText(/Can't reach the conversion service. No money has moved/);

  await simulator.clearFaults({ wallet });
  await pressControl('Retry');

  expect(await screen.findByLabelText('Confirm new quote')).toBeEnabled();
});

test('going offline disables Confirm', async () => {
  const { device } = await quoteConversion('20');

  await device.updateState({ isAirplaneModeOn: true });

  await expectText("You're offline. Converting is paused until you reconnect.");
  expect(screen.getByLabelText('Confirm')).toBeDisabled();
});

test('is unavailable without an Orchestra key', async () => {
  const { device, dependencies } = await renderUnlockedApp();
  dependencies.config.orchestra = undefined;
  await device.restartApp();

  await pressControl('Convert');

  await expectText("Convert isn't available");
});
