import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { InvoiceOptions } from '../../../../dev/simulator/ledger/invoices';
import { installBackButton } from '../../../../test-support/backButton';
import { installClockOffsets } from '../../../../test-support/clockOffsets';
import { renderUnlockedApp } from '../../../../test-support/renderApp';
import {
  expectText,
  openConfirm,
  pressControl,
  scanCode,
} from '../../../../test-support/screenActions';
import { buildErrorResponse, type BackendRoutes } from '../../../../test-support/stubBackend';
import { PaymentQuoter } from '../../../services/payments/paymentQuoter';

/** $130, which is above the default threshold of the passkey prompt. */
const LARGE_INVOICE = { amountSats: 200_000n };

async function confirmInvoice(options: InvoiceOptions = {}, routes?: BackendRoutes) {
  const app = await renderUnlockedApp({ sats: 500_000n, routes });
  const invoice = await app.simulator.createInvoice({ amountSats: 1_000n, ...options });
  await openConfirm(app.device, invoice);
  const payButton = await screen.findByLabelText(/^Pay \d/);
  await app.device.updateState({ authenticationPrompts: [] });
  const getAttemptCount = async () => (await app.simulator.getInvoice({ invoice })).attemptCount;
  return { ...app, invoice, payButton, getAttemptCount };
}

const { advanceClock } = installClockOffsets();
const pressBack = installBackButton();

afterEach(() => jest.restoreAllMocks());

test('rapid presses on Pay prompt once and pay once', async () => {
  const { device, payButton, getAttemptCount } = await confirmInvoice(LARGE_INVOICE);

  act(() => {
    fireEvent.press(payButton);
    fireEvent.press(payButton);
  });

  await expectText('Paid 200,000 sats');
  expect(device.getState().authenticationPrompts).toEqual(['Pay 200,502 sats']);
  expect(await getAttemptCount()).toBe(1);
});

test('a small payment needs no passkey', async () => {
  const { device, payButton } = await confirmInvoice();

  fireEvent.press(payButton);

  await expectText('Paid 1,000 sats');
  expect(device.getState().authenticationPrompts).toEqual([]);
});

test('sats without a price are not paid when the passkey fails', async () => {
  const routes = { 'GET /price/btcusd': buildErrorResponse(503, 'provider_not_configured') };
  const { device, payButton, getAttemptCount } = await confirmInvoice({}, routes);
  await device.updateState({ authenticationResult: 'failed' });

  fireEvent.press(payButton);

  await expectText(/Try again, or use its passcode/);
  expect(payButton).toBeEnabled();
  expect(await getAttemptCount()).toBe(0);
});

test('the sheet cannot be dismissed while paying', async () => {
  const { device, payButton } = await confirmInvoice(LARGE_INVOICE);
  await device.updateState({ authenticationResult: null });
  fireEvent.press(payButton);
  await waitFor(() => expect(payButton).toBeBusy());

  pressBack();

  expect(screen.queryByLabelText('Close')).toBeNull();
  await device.updateState({ authenticationResult: 'success' });
  await expectText('Paid 200,000 sats');
});

test('a link waits until the payment has been submitted', async () => {
  const { device, payButton, getAttemptCount } = await confirmInvoice(LARGE_INVOICE);
  await device.updateState({ authenticationResult: null });
  fireEvent.press(payButton);
  await waitFor(() => expect(payButton).toBeBusy());

  await device.updateState({ incomingUrl: 'lightning:mum@example.com' });
  expect(payButton).toBeOnTheScreen();
  await device.updateState({ authenticationResult: 'success' });

  await expectText('mum@example.com');
  await pressControl('Back');
  await expectText('Paid 200,000 sats');
  expect(await getAttemptCount()).toBe(1);
});

test('an invoice that expires on Confirm is not paid', async () => {
  const { payButton, getAttemptCount } = await confirmInvoice({ expirySec: 600 });
  advanceClock(601_000);

  fireEvent.press(payButton);

  await expectText(/This invoice has expired/);
  expect(await getAttemptCount()).toBe(0);
});

test('an expired quote is replaced and needs a new tap', async () => {
  const { payButton, getAttemptCount } = await confirmInvoice();
  advanceClock(61_000);

  fireEvent.press(payButton);

  await expectText(/That quote has expired/);
  expect(await getAttemptCount()).toBe(0);
  await pressControl('Pay 1,005 sats');
  await waitFor(async () => expect(await getAttemptCount()).toBe(1));
});

test('a quote that expired in the background is replaced on resume', async () => {
  const { device, getAttemptCount } = await confirmInvoice();
  const quotePayment = jest.spyOn(PaymentQuoter.prototype, 'quotePayment');
  await device.updateState({ appStatus: 'background' });
  advanceClock(61_000);

  await device.updateState({ appStatus: 'active' });

  await waitFor(() => expect(quotePayment).toHaveBeenCalledTimes(1));
  expect(await getAttemptCount()).toBe(0);
});

test('a payment whose reply is lost stays pending without a retry, then completes', async () => {
  const { simulator, wallet, invoice, payButton, getAttemptCount } = await confirmInvoice({
    outcome: 'hold',
  });
  await simulator.injectFault({
    wallet: wallet.sparkAddress,
    kind: 'response_lost',
    operation: 'payLightningInvoice',
    count: 1,
  });

  fireEvent.press(payButton);

  await expectText('Sending 1,000 sats');
  expect(screen.queryByLabelText('Retry')).toBeNull();
  await simulator.releaseInvoice({ invoice });
  await expectText('Paid 1,000 sats');
  expect(await getAttemptCount()).toBe(1);
});

test('a payment that the network does not list yet is pending', async () => {
  const { simulator, wallet, payButton } = await confirmInvoice();
  await simulator.injectFault({ wallet: wallet.sparkAddress, kind: 'late_history' });

  fireEvent.press(payButton);

  await expectText('Sending 1,000 sats');
  await simulator.clearFaults({ wallet: wallet.sparkAddress });
  await expectText('Paid 1,000 sats');
});

test('a payment that settles in the background is paid on resume', async () => {
  const { device, simulator, invoice, payButton } = await confirmInvoice({ outcome: 'hold' });
  fireEvent.press(payButton);
  await expectText('Sending 1,000 sats');

  await device.updateState({ appStatus: 'background' });
  await simulator.releaseInvoice({ invoice });
  await device.updateState({ appStatus: 'active' });

  await expectText('Paid 1,000 sats');
});

test('a failed payment is retried through Confirm', async () => {
  const { simulator, wallet, invoice, payButton } = await confirmInvoice({ outcome: 'fail' });
  fireEvent.press(payButton);

  await pressControl('Retry');
  await simulator.releaseInvoice({ invoice, outcome: 'succeed' });
  await pressControl('Pay 1,005 sats');

  await expectText('Paid 1,000 sats');
  expect((await wallet.getBalances()).sats).toBe(498_995n);
});

test('a failed payment from Digital Cash is offered again once it is refunded', async () => {
  const { device, simulator, wallet } = await renderUnlockedApp({ cashCents: 2_000n });
  await openConfirm(device, await simulator.createInvoice({ amountSats: 7_692n, outcome: 'fail' }));

  await pressControl('Pay $5.01');

  await expectText('Retry');
  expect((await wallet.getBalances()).cashCents).toBe(2_000n);
});

test('a paid invoice is rejected when it is scanned again', async () => {
  const { device, invoice, payButton } = await confirmInvoice();
  fireEvent.press(payButton);
  await expectText('Paid 1,000 sats');
  await pressControl('Done');

  await scanCode(device, invoice);

  await expectText(/already paid/);
  expect(screen.queryByText('Confirm')).toBeNull();
});
