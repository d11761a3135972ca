import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from '../../../../test-support/advanceTime';
import { installFakeClock } from '../../../../test-support/fakeClock';
import { renderUnlockedApp } from '../../../../test-support/renderApp';
import { expectText, pressControl, pressKeys } from '../../../../test-support/screenActions';
import { buildErrorResponse, type BackendRoutes } from '../../../../test-support/stubBackend';
import { buildDepositResponse, DEPOSIT_LIFETIME_MS } from '../../../../test-support/topUpResponses';

const STATUS_ROUTE = 'GET /deposits/deposit';
const TRON_ROUTE = { token: 'USDT', chain: 'tron', chainName: 'Tron', minAmount: '5.00' };
const BASE_ROUTE = { token: 'USDC', chain: 'base', chainName: 'Base', minAmount: '1.00' };

installFakeClock();

function failRequest(): never {
  throw new TypeError('Network request failed');
}

async function openChainTopUp(routes?: BackendRoutes) {
  const deposit = buildDepositResponse();
  const app = await renderUnlockedApp({
    routes: {
      'GET /deposits/routes': { routes: [TRON_ROUTE, BASE_ROUTE] },
      'POST /deposits': deposit,
      [STATUS_ROUTE]: deposit,
      ...routes,
    },
  });
  await pressControl('Top up');
  await pressControl(/^With USDC or USDT/);
  return { ...app, deposit };
}

async function openAmountStep() {
  const app = await openChainTopUp();
  fireEvent.press(await screen.findByText('USDT'));
  await pressControl(/^Tron/);
  return app;
}

async function createDeposit() {
  const app = await openAmountStep();
  app.backend.routes['GET /top-ups'] = { items: [app.deposit] };
  await pressKeys('10');
  await pressControl('Continue');
  await screen.findByTestId('qr-code');
  await advanceTime(100);
  return app;
}

test("offers only the selected token's networks", async () => {
  await openChainTopUp();

  fireEvent.press(await screen.findByText('USDT'));

  expect(screen.getByLabelText('Tron, Min $5')).toBeOnTheScreen();
  expect(screen.queryByText('Base')).toBeNull();
});

test('is unavailable when no provider is configured', async () => {
  await openChainTopUp({
    'GET /deposits/routes': buildErrorResponse(503, 'provider_not_configured'),
  });

  await expectText('No networks available');
});

test("refuses an amount below the network's minimum", async () => {
  await openAmountStep();

  await pressKeys('4');

  await expectText('The minimum is 5.00 USDT.');
  expect(screen.getByLabelText('Continue')).toBeDisabled();
});

test('discards a recovery phrase that is pasted as the refund address', async () => {
  const { wallet } = await openAmountStep();
  await pressControl('Add refund address');
  const field = await screen.findByLabelText('Your Tron address (optional)');

  fireEvent.changeText(field, wallet.phrase);

  await expectText(/looks like a recovery phrase/);
  expect(field).toHaveDisplayValue('');
});

test('polls every 10 s until the deposit is credited', async () => {
  const { backend, deposit } = await createDeposit();
  const countPolls = () => backend.requests.filter(({ route }) => route === STATUS_ROUTE).length;
  backend.requests.length = 0;

  await advanceTime(25_000);
  expect(countPolls()).toBe(2);

  deposit.status = 'credited';
  await advanceTime(30_000);
  expect(countPolls()).toBe(3);
});

test('keeps the last status while the server is unreachable, with Retry', async () => {
  const { backend, deposit } = await createDeposit();
  deposit.status = 'detected';
  await advanceTime(10_000);

  backend.routes[STATUS_ROUTE] = failRequest;
  await advanceTime(10_000);
  await expectText(/last known status/);
  await expectText('USDT detected');

  backend.routes[STATUS_ROUTE] = { ...deposit, status: 'credited' };
  fireEvent.press(screen.getByText('Retry'));
  await advanceTime(100);
  expect(screen.getByText('Added $9.99')).toBeOnTheScreen();
});

test('after a restart offline, shows a status that changed while the sheet was closed', async () => {
  const { device, deposit } = await createDeposit();
  await pressControl('Close');
  deposit.status = 'detected';
  await advanceTime(15_000);

  await device.updateState({ isAirplaneModeOn: true });
  await device.restartApp();
  await pressControl(/^USDT on Tron.*Pending/);

  await expectText(/last known status/);
  await expectText('USDT detected');
});

test('hides an expired address even while the server is unreachable', async () => {
  const { backend } = await createDeposit();
  backend.routes[STATUS_ROUTE] = failRequest;

  jest.setSystemTime(Date.now() + DEPOSIT_LIFETIME_MS);

  await expectText('Address expired');
  expect(screen.queryByTestId('qr-code')).toBeNull();
  expect(screen.queryByLabelText('Copy')).toBeNull();
});

test('a late deposit replaces the expiry', async () => {
  const { deposit } = await createDeposit();
  deposit.status = 'expired';
  await advanceTime(10_000);
  await expectText('Address expired');

  deposit.status = 'credited';
  await advanceTime(10_000);

  await expectText('Added $9.99');
});
