import { fireEvent, screen, within } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { RefreshControl } from 'react-native';

import { createSimulator } from '../../../../dev/simulator/createSimulator';
import { advanceTime } from '../../../../test-support/advanceTime';
import { MINUTE_MS } from '../../../../test-support/durations';
import { installFakeClock } from '../../../../test-support/fakeClock';
import { createMemoryKeyValueStore } from '../../../../test-support/memoryKeyValueStore';
import { renderApp, renderUnlockedApp } from '../../../../test-support/renderApp';
import { buildErrorResponse } from '../../../../test-support/stubBackend';
import { createTestWallet } from '../../../../test-support/testWallet';
import * as textModule from '../../../components/Text';
import { PreferencesStore } from '../../../services/session/preferences';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(() => Promise.resolve()),
}));

const POLL_INTERVAL_MS = 5_000;
const PRICE_RETRY_INTERVAL_MS = 10_000;
const FUNDS = { cashCents: 24_860n, sats: 1_284_300n };

/** Every visible part of Home contains a `Text`, so its calls are Home's renders. */
const renderText = jest.spyOn(textModule, 'Text');

async function renderHome(options: Parameters<typeof renderUnlockedApp>[0] = {}) {
  const app = await renderUnlockedApp({ ...FUNDS, ...options });
  await advanceTime(POLL_INTERVAL_MS);
  return app;
}

function getRefreshControl() {
  return within(screen.getByTestId('home')).UNSAFE_getByType(RefreshControl);
}

installFakeClock(new Date('2027-01-09T09:12'));

test('renders nothing while polling finds no change', async () => {
  await renderHome();
  await advanceTime(MINUTE_MS / 2);
  renderText.mockClear();

  await advanceTime(3 * MINUTE_MS);

  expect(renderText).not.toHaveBeenCalled();
});

test('never renders an amount at launch while balances are hidden', async () => {
  const { device } = await renderHome();
  fireEvent.press(screen.getByLabelText('Hide balances'));
  await advanceTime(POLL_INTERVAL_MS);
  renderText.mockClear();

  await device.restartApp();
  await advanceTime(POLL_INTERVAL_MS);

  const renderedText = renderText.mock.calls.flatMap(([props]) => props.children).join(' ');
  expect(renderedText).toContain('••••');
  expect(renderedText).not.toMatch(/\$|sats/);
});

test('keeps the last price, and marks it stale after 10 minutes', async () => {
  const { backend } = await renderHome();
  backend.routes['GET /price/btcusd'] = buildErrorResponse(503, 'price_unavailable');

  await advanceTime(9 * MINUTE_MS);
  expect(screen.getByText('≈ $834.80')).toBeOnTheScreen();

  await advanceTime(2 * MINUTE_MS);
  expect(screen.getByText('≈ $834.80 · stale')).toBeOnTheScreen();
});

test('removes the stale mark when the same price is fetched again', async () => {
  const { backend } = await renderHome();
  const priceRoute = backend.routes['GET /price/btcusd']!;
  backend.routes['GET /price/btcusd'] = buildErrorResponse(503, 'price_unavailable');
  await advanceTime(11 * MINUTE_MS);

  backend.routes['GET /price/btcusd'] = priceRoute;
  await advanceTime(PRICE_RETRY_INTERVAL_MS);

  expect(screen.getByText('≈ $834.80')).toBeOnTheScreen();
});

test('keeps Digital Cash in dollars, with both estimates in the chosen currency', async () => {
  const { device, storage } = await renderHome({
    routes: {
      'GET /price/btceur': () => ({ pair: 'BTC/EUR', price: '60000', fetchedAt: new Date() }),
    },
  });
  const preferences = new PreferencesStore(createMemoryKeyValueStore(storage.records));
  await preferences.update({ estimateCurrency: 'EUR', bitcoinUnit: 'btc' });

  await device.restartApp();
  await advanceTime(POLL_INTERVAL_MS);

  expect(screen.getByTestId('cash-card')).toHaveTextContent(/\$248\.60≈ €229\.48$/);
  expect(screen.getByTestId('bitcoin-card')).toHaveTextContent(/0\.01284300 BTC≈ €770\.58$/);
});

test('offline, adds the date to the update time after midnight', async () => {
  const { device } = await renderHome();

  await device.updateState({ isAirplaneModeOn: true });
  expect(screen.getAllByText('Last updated 9:12')).toHaveLength(2);

  jest.setSystemTime(new Date('2027-01-10T00:00'));
  await advanceTime(MINUTE_MS);
  expect(screen.getAllByText('Last updated 9 Jan 2027, 9:12')).toHaveLength(2);
});

test('an unknown balance is a placeholder, never zero', async () => {
  await renderHome({ deviceState: { isAirplaneModeOn: true } });

  expect(screen.getAllByLabelText('Loading amount')).toHaveLength(2);
  expect(screen.getByText('Payments not loaded yet')).toBeOnTheScreen();
});

test('pull to refresh fetches the balances before the next poll', async () => {
  const { wallet } = await renderHome();
  await wallet.addFunds({ cashCents: 140n });

  fireEvent(getRefreshControl(), 'refresh');
  expect(getRefreshControl().props.refreshing).toBe(true);
  await advanceTime(0);

  expect(await screen.findByText('$250.00')).toBeOnTheScreen();
  expect(getRefreshControl().props.refreshing).toBe(false);
});

test('announces a receipt once, with a toast and a haptic', async () => {
  const { wallet } = await renderHome();
  jest.mocked(notificationAsync).mockClear();

  await wallet.addFunds({ sats: 21_000n });

  expect(
    await screen.findByText('Received 21,000 sats', {}, { timeout: MINUTE_MS }),
  ).toBeOnTheScreen();
  fireEvent.press(screen.getByLabelText('Hide balances'));
  await advanceTime(MINUTE_MS);
  expect(jest.mocked(notificationAsync).mock.calls).toEqual([['success']]);
});

test('the toast names no amount while balances are hidden', async () => {
  const { wallet } = await renderHome();
  fireEvent.press(screen.getByLabelText('Hide balances'));

  await wallet.addFunds({ sats: 21_000n });

  expect(
    await screen.findByText('Received a payment', {}, { timeout: MINUTE_MS }),
  ).toBeOnTheScreen();
});

test.each([
  ['absent', 0],
  ['off', 1],
] as const)(
  'with NFC %s, there are %i Tap to pay buttons',
  async (nfcAvailability, expectedCount) => {
    await renderHome({ deviceState: { nfcAvailability } });

    expect(screen.queryAllByLabelText('Tap to pay')).toHaveLength(expectedCount);
  },
);

test('shows the balances and its progress while older history is restored', async () => {
  const simulator = createSimulator();
  const { storage, sparkAddress: wallet } = await createTestWallet(simulator.control);
  await simulator.control.seedHistory({ wallet, rowCount: 400 });
  await simulator.control.injectFault({
    wallet,
    kind: 'slow',
    operation: 'getTransfers',
    delayMs: 1_000,
  });

  await renderApp({ simulator, storage });

  expect(
    await screen.findByText(/Restoring your history\. \d+ payments/, {}, { timeout: MINUTE_MS }),
  ).toBeOnTheScreen();
  expect(screen.getByText('$12.50')).toBeOnTheScreen();
  await advanceTime(MINUTE_MS / 2);
  expect(screen.queryByText(/Restoring your history/)).toBeNull();
});
