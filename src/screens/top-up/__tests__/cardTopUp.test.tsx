import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from '../../../../test-support/advanceTime';
import { installBackButton } from '../../../../test-support/backButton';
import { MINUTE_MS } from '../../../../test-support/durations';
import { installFakeClock } from '../../../../test-support/fakeClock';
import { renderUnlockedApp } from '../../../../test-support/renderApp';
import { expectText, pressControl, pressKeys } from '../../../../test-support/screenActions';
import { buildErrorResponse, type BackendRoutes } from '../../../../test-support/stubBackend';
import { buildPurchaseResponse } from '../../../../test-support/topUpResponses';

const CHECKOUT_URL = 'https://checkout.example/purchase';

installFakeClock();
const pressBack = installBackButton();

async function openCardTopUp(routes?: BackendRoutes, countryCode: string | null = 'US') {
  const purchase = buildPurchaseResponse();
  const app = await renderUnlockedApp({
    deviceState: { countryCode },
    routes: {
      'GET /card/countries': { countries: ['US'] },
      'GET /card/limits': { minFiat: '20.00', maxFiat: '2000.00' },
      'POST /card/quote': { feeFiat: '1.50', total: '51.50' },
      'POST /card/session': { id: 'purchase', url: CHECKOUT_URL },
      'GET /card/purchase': purchase,
      'POST /card/purchase/cancel': () => {
        if (purchase.status === 'in_provider') purchase.status = 'cancelled';
        return purchase;
      },
      ...routes,
    },
  });
  await pressControl('Top up');
  await pressControl(/^By card/);
  return { ...app, purchase };
}

async function quotePurchase(routes?: BackendRoutes) {
  const app = await openCardTopUp(routes);
  await pressControl('$50');
  await screen.findByLabelText('Provider fee, $1.50');
  return app;
}

async function openCheckout() {
  const app = await quotePurchase();
  app.backend.routes['GET /top-ups'] = { items: [app.purchase] };
  await pressControl('Continue');
  await expectText('Card payment');
  await advanceTime(100);
  return app;
}

test('points to chain top-up when no provider is configured', async () => {
  await openCardTopUp({
    'GET /card/countries': buildErrorResponse(503, 'provider_not_configured'),
  });

  await expectText("Card top-up isn't available");
  expect(screen.getByLabelText('Use USDC or USDT')).toBeEnabled();
});

test('asks for a region when the phone has none', async () => {
  await openCardTopUp({}, null);

  await expectText('Your region is not set');
});

test('names the maximum and asks for no quote above it', async () => {
  const { backend } = await openCardTopUp();

  await pressKeys('2001');

  await expectText('The maximum is $2,000.00.');
  expect(backend.requests.map(({ route }) => route)).not.toContain('POST /card/quote');
});

test("names the server's limits when they have changed", async () => {
  const limits = { minFiat: '30.00', maxFiat: '500.00' };
  await openCardTopUp({
    'POST /card/quote': buildErrorResponse(422, 'amount_out_of_range', limits),
  });

  await pressControl('$20');

  await expectText('The limits have changed. Enter $30.00 to $500.00.');
});

test('an edited amount cannot continue until it has its own quote', async () => {
  await quotePurchase();

  fireEvent.press(screen.getByLabelText('$100'));

  expect(screen.getByLabelText('Continue')).toBeDisabled();
});

test('rapid presses on Continue create one purchase', async () => {
  const { backend, device, wallet } = await quotePurchase();
  const continueButton = screen.getByLabelText('Continue');

  act(() => {
    fireEvent.press(continueButton);
    fireEvent.press(continueButton);
  });

  await expectText('Card payment');
  expect(device.getState().browserUrl).toBe(CHECKOUT_URL);
  expect(backend.requests.filter(({ route }) => route === 'POST /card/session')).toMatchObject([
    { body: { country: 'US', fiatAmount: '50.00', sparkAddress: wallet.sparkAddress } },
  ]);
});

test.each([
  ['refusal', buildErrorResponse(422, 'provider_refused'), /The provider refused/],
  ['timeout', () => new Promise<object>(() => {}), /Can't reach Twofold's server/],
])('a %s opens no browser', async (_name, reply, expectedMessage) => {
  const { device } = await quotePurchase({ 'POST /card/session': reply });

  await pressControl('Continue');

  await expectText(expectedMessage);
  expect(device.getState().browserUrl).toBeNull();
});

test("Android's Back closes the browser and cancels", async () => {
  const { device } = await openCheckout();

  pressBack();

  await expectText('Top-up cancelled');
  expect(device.getState().browserUrl).toBeNull();
});

test('closing the browser after paying reports the success', async () => {
  const { purchase } = await openCheckout();
  purchase.status = 'credited';

  await pressControl('Close');

  await expectText('Added $50.00');
});

test('a cancellation that the provider cannot confirm is not shown as cancelled', async () => {
  const { backend } = await openCheckout();
  const cancelPurchase = backend.routes['POST /card/purchase/cancel'];
  backend.routes['POST /card/purchase/cancel'] = buildErrorResponse(503, 'provider_unavailable');

  await pressControl('Close');

  await expectText(/Can't check for updates/);
  await expectText('No payment yet');
  backend.routes['POST /card/purchase/cancel'] = cancelPurchase;
  fireEvent.press(screen.getByText('Retry'));
  await expectText('Top-up cancelled');
});

test.each(['return', 'load_error'] as const)(
  'browserEvent=%s does not cancel',
  async (browserEvent) => {
    const { device, purchase } = await openCheckout();

    await device.updateState({ browserEvent });
    await advanceTime(5_000);

    await expectText(/don't pay again/);
    expect(purchase.status).toBe('in_provider');
  },
);

test("a lock during a visit to the bank's app leaves the purchase pending", async () => {
  const { device, purchase } = await openCheckout();

  await device.updateState({ appStatus: 'background' });
  jest.setSystemTime(Date.now() + 6 * MINUTE_MS);
  await device.updateState({ appStatus: 'active' });
  await pressControl(/^Card top-up.*Pending/);
  await advanceTime(5_000);

  await expectText(/don't pay again/);
  expect(purchase.status).toBe('in_provider');
});

test('shows the last status after a restart while the server is unreachable', async () => {
  const { device, purchase } = await openCheckout();
  purchase.status = 'processing';
  await advanceTime(5_000);

  await device.updateState({ isAirplaneModeOn: true });
  await device.restartApp();
  await pressControl(/^Card top-up.*Pending/);

  await expectText(/last known status/);
  await expectText('Processing');
});

test('an open checkout does not block the result of a payment link', async () => {
  const { device, simulator, wallet, purchase } = await openCheckout();
  await wallet.addFunds({ sats: 5_000n });
  await advanceTime(10_000);
  const invoice = await simulator.createInvoice({ amountSats: 1_000n });

  await device.updateState({ incomingUrl: `lightning:${invoice}` });
  await pressControl(/^Pay\b/);

  expect(await screen.findByLabelText('Done')).toBeOnTheScreen();
  expect(purchase.status).toBe('in_provider');
});

test('says to check later after 60 minutes of processing', async () => {
  const { purchase } = await openCheckout();
  purchase.status = 'processing';
  await expectText('Processing');

  jest.setSystemTime(Date.now() + 60 * MINUTE_MS);

  await expectText('Still processing; check later');
});
