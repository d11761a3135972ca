import { DEFAULT_SIMULATOR_URL } from '../../../../dev/simulator/constants';
import { installFakeClock } from '../../../../test-support/fakeClock';
import { buildErrorResponse } from '../../../../test-support/stubBackend';
import {
  buildDepositResponse,
  buildPurchaseResponse,
} from '../../../../test-support/topUpResponses';
import { openWalletHarness } from '../../../../test-support/walletHarness';

installFakeClock();

const CREATED_AT_MS = Date.now() - 2 * 3_600_000;
const PURCHASE = buildPurchaseResponse(CREATED_AT_MS);
const DEPOSIT = buildDepositResponse(CREATED_AT_MS);

async function openWalletWithTopUps(items: object[], funds = {}) {
  const app = await openWalletHarness(funds);
  app.backend.routes['GET /top-ups'] = ({ query }) => {
    const endIndex = Number(query.cursor ?? 0) + Number(query.limit);
    return {
      items: items.slice(Number(query.cursor ?? 0), endIndex),
      nextCursor: endIndex < items.length ? String(endIndex) : null,
    };
  };
  await app.advanceTime(0);
  return app;
}

test.each([
  ['processing', 'pending'],
  ['cancelled', 'expired'],
  ['failed', 'failed'],
])('shows a %s purchase as %s', async (status, expectedStatus) => {
  const app = await openWalletWithTopUps([{ ...PURCHASE, status }]);

  expect(app.listTransactions()).toMatchObject([
    { kind: 'card_topup', status: expectedStatus, amountMinor: 5_000n, feeMinor: 150n },
  ]);
});

test('keeps a credited top-up pending until the wallet network lists its transfer', async () => {
  const app = await openWalletWithTopUps([
    { ...DEPOSIT, status: 'credited', sparkTransactionId: 'ab12' },
  ]);

  expect(app.listTransactions()).toMatchObject([{ status: 'pending', changeUnits: { cash: 0n } }]);
});

test('merges a top-up with its transfer, keeping the amount that arrived and its note', async () => {
  const items = [];
  const app = await openWalletWithTopUps(items, { usdbBaseUnits: 7_500_000n });
  const transferId = app.listTransactions()[0].id;
  await app.services.saveNote(transferId, 'Salary');

  items.push({ ...DEPOSIT, status: 'credited', sparkTransactionId: transferId });
  await app.services.sync.refreshTopUps();

  expect(app.listTransactions()).toMatchObject([
    {
      id: 'deposit',
      status: 'completed',
      amountMinor: 750n,
      counterparty: 'USDT on Tron',
      note: 'Salary',
    },
  ]);
});

test('does not take a delivery for the refund of a stalled swap of the same amount', async () => {
  const items = [];
  const app = await openWalletWithTopUps(items, { usdbBaseUnits: 9_990_000n });
  await app.injectFault({ kind: 'swap_stall' });
  await app.convertFunds({ from: 'cash', amountMinor: 999n });
  await app.settleWallet();

  const response = await app.serviceFetch(`${DEFAULT_SIMULATOR_URL}/backend/token-transfers`, {
    method: 'POST',
    body: JSON.stringify({
      idempotencyKey: DEPOSIT.id,
      sparkAddress: app.wallet,
      amountBaseUnits: '9990000',
    }),
  });
  items.push({ ...DEPOSIT, status: 'credited', ...(await response.json()) });
  await app.services.sync.refreshTopUps();
  await app.settleWallet();

  expect(app.findTransaction(DEPOSIT.id)?.status).toBe('completed');
});

test('pages back as far as the oldest pending top-up', async () => {
  const items = Array.from({ length: 160 }, (_, index) => ({
    ...PURCHASE,
    id: `purchase-${index}`,
    status: index === 70 ? 'processing' : 'failed',
  }));
  const app = await openWalletWithTopUps(items);
  app.backend.requests.length = 0;

  await app.advanceTime(5_000);

  expect(app.listTransactions()).toHaveLength(160);
  expect(app.backend.requests).toHaveLength(2);
});

test('fetches the top-ups of a damaged page again', async () => {
  const items = Array.from({ length: 160 }, (_, index) => ({
    ...PURCHASE,
    id: `purchase-${index}`,
    status: 'failed',
  }));
  const app = await openWalletWithTopUps(items);
  app.keyValueStore.items.set(app.listStoredKeys('top-ups')[0], 'damaged');

  const restartedApp = await app.restartApp();
  Object.assign(restartedApp.backend.routes, app.backend.routes);
  await restartedApp.settleWallet();

  expect(restartedApp.listTransactions()).toHaveLength(160);
});

test('does not poll the backend often while no top-up is pending', async () => {
  const app = await openWalletWithTopUps([]);

  await app.settleWallet();

  expect(app.backend.requests).toHaveLength(1);
});

test('shows a delivery as a plain receipt while the backend is down', async () => {
  const app = await openWalletHarness({ usdbBaseUnits: 7_500_000n });
  app.backend.routes['GET /top-ups'] = buildErrorResponse(503, 'database_unavailable');

  await app.settleWallet();

  expect(app.listTransactions()).toMatchObject([{ kind: 'receive', amountMinor: 750n }]);
});

test('keeps polling a purchase that was just cancelled', async () => {
  const purchase = { ...PURCHASE, status: 'cancelled', createdAt: new Date().toISOString() };
  const app = await openWalletWithTopUps([purchase]);

  purchase.status = 'processing';
  await app.advanceTime(5_000);

  expect(app.listTransactions()).toMatchObject([{ status: 'pending' }]);
});

test.each([
  ['cancelled', PURCHASE, 'GET /card/purchase'],
  ['expired', DEPOSIT, 'GET /deposits/deposit'],
  ['awaiting', DEPOSIT, 'GET /deposits/deposit'],
] as const)(
  'merges the delivery of a top-up listed as %s in one poll',
  async (status, response, route) => {
    const topUp = { ...response, status };
    const app = await openWalletWithTopUps([topUp]);
    app.backend.routes[route] = () =>
      Object.assign(topUp, {
        status: 'credited',
        sparkTransactionId: app.getSnapshot().latestReceipt?.id,
      });

    await app.control.fundWallet({ wallet: app.wallet, usdbBaseUnits: 9_990_000n });
    await app.advanceTime(1_000);

    expect(app.listTransactions()).toMatchObject([{ id: topUp.id, status: 'completed' }]);
  },
);

test('stops checking a receipt that no top-up delivered', async () => {
  const app = await openWalletWithTopUps([{ ...DEPOSIT, status: 'expired' }]);
  await app.control.fundWallet({ wallet: app.wallet, usdbBaseUnits: 1_000_000n });
  await app.settleWallet();
  await app.settleWallet();
  app.backend.requests.length = 0;

  await app.settleWallet();

  expect(app.backend.requests).toEqual([]);
});
