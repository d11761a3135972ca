import { buildErrorResponse } from '../../../../test-support/stubBackend';
import { installFakeClock, openWalletHarness } from '../../../../test-support/walletHarness';

installFakeClock();

const COMMON_FIELDS = { createdAt: '2027-01-01T12:00:00Z', sparkTransactionId: null };
const PURCHASE = {
  ...COMMON_FIELDS,
  id: 'purchase',
  kind: 'card_topup',
  fiatAmount: '50.00',
  feeFiat: '1.50',
};
const DEPOSIT = {
  ...COMMON_FIELDS,
  id: 'deposit',
  kind: 'chain_topup',
  token: 'USDT',
  chainName: 'Tron',
  expectedCredit: '9.99',
  feeAmount: '0.01',
};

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
