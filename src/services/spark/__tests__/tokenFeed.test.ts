import { buildCents } from '../../../../test-support/buildMoney';
import { installFakeClock } from '../../../../test-support/fakeClock';
import { openWalletHarness } from '../../../../test-support/walletHarness';
import type { SparkClient, SparkResult } from '../sparkSdk';

installFakeClock();

type Row = SparkResult<'queryTokenTransactionsByTxHashes'>['tokenTransactionsWithStatus'][number];

const STATUSES = { STARTED: 0, SIGNED: 1, FINALIZED: 2, SIGNED_CANCELLED: 4, REVEALED: 5 };
const FUNDS = { sats: 10_000n, usdbBaseUnits: 20_000_000n };

/** Opens a wallet that has sent $2.50 from another device, with `changes` applied to that row. */
async function openWalletWithSend(buildChanges: (row: Row) => object) {
  const app = await openWalletHarness({
    ...FUNDS,
    overrideClient: (client: SparkClient) => ({
      async queryTokenTransactionsWithFilters(params) {
        const page = await client.queryTokenTransactionsWithFilters(params);
        const [receipt, send] = page.tokenTransactionsWithStatus;
        return {
          ...page,
          tokenTransactionsWithStatus: [receipt, { ...send, ...buildChanges(send) }],
        };
      },
    }),
  });
  const otherApp = await app.openSecondDevice();
  await otherApp.sendPayment(await app.control.createSparkAddress(), { amount: buildCents(250n) });
  await app.settleWallet();
  return { ...app, getSendStatus: () => app.listTransactions()[0].status };
}

test.each([
  ['STARTED', 'pending', 'failed'],
  ['SIGNED', 'pending', 'failed'],
  ['REVEALED', 'pending', 'pending'],
  ['SIGNED_CANCELLED', 'failed', 'failed'],
] as const)(
  'a transaction that stays %s is %s, and %s after its validity',
  async (name, ...expected) => {
    const app = await openWalletWithSend(() => ({ status: STATUSES[name] }));
    const firstStatus = app.getSendStatus();

    await app.advanceTime(5 * 60_000);

    expect([firstStatus, app.getSendStatus()]).toEqual(expected);
  },
);

test('does not fail a signed transaction early when the clock is set forward', async () => {
  const app = await openWalletWithSend(() => ({ status: STATUSES.SIGNED }));

  jest.setSystemTime(Date.now() + 60 * 60_000);
  await app.advanceTime(0);

  expect(app.getSendStatus()).toBe('pending');
});

test('does not fail a signed transaction on a reply from within its validity', async () => {
  let sleepDurationMs = 0;
  const app = await openWalletWithSend(() => {
    jest.setSystemTime(Date.now() + sleepDurationMs);
    return { status: STATUSES.SIGNED };
  });

  sleepDurationMs = 5 * 60_000;
  await app.advanceTime(60_000);

  expect(app.getSendStatus()).toBe('pending');
});

test('completes a transaction that is finalized after its validity', async () => {
  const changes = { status: STATUSES.SIGNED };
  const app = await openWalletWithSend(() => changes);
  await app.advanceTime(5 * 60_000);

  changes.status = STATUSES.FINALIZED;
  await app.advanceTime(0);

  expect(app.getSendStatus()).toBe('completed');
});

test.each([
  ['has no body', () => ({ tokenTransaction: undefined })],
  [
    'has lost its inputs to another',
    ({ tokenTransaction }: Row) => ({
      status: STATUSES.STARTED,
      tokenTransaction: { ...tokenTransaction, tokenInputs: undefined },
    }),
  ],
])('leaves out a transaction that %s', async (_title, buildChanges) => {
  const app = await openWalletWithSend(buildChanges);

  expect(app.listTransactions().filter(({ balance }) => balance === 'cash')).toMatchObject([
    { kind: 'receive', amountMinor: 2_000n },
  ]);
});

test('shows a mint as a receipt', async () => {
  const app = await openWalletWithSend(({ tokenTransaction }) => ({
    tokenTransaction: { ...tokenTransaction, tokenInputs: { $case: 'mintInput' } },
  }));

  expect(app.listTransactions()[0]).toMatchObject({ kind: 'receive', status: 'completed' });
});

test("still pays when operators do not list a receipt's parent", async () => {
  const app = await openWalletHarness({
    ...FUNDS,
    overrideClient: (client) => ({
      queryTokenTransactionsByTxHashes: () => client.queryTokenTransactionsByTxHashes([]),
    }),
  });

  const id = await app.sendPayment('cafe@example.com', { balance: 'bitcoin' });
  await app.settleWallet();

  expect(app.findTransaction(id)?.status).toBe('completed');
});

/** Syncs 20 receipts, and then receives 31 more, of which the sender has backdated the last. */
async function receiveBackdatedPayment() {
  const app = await openWalletHarness();
  async function receiveCents(receiptCount: number) {
    for (let index = 0; index < receiptCount; index += 1) {
      jest.advanceTimersByTime(1_000);
      await app.control.fundWallet({ wallet: app.wallet, usdbBaseUnits: 10_000n });
    }
  }
  await receiveCents(20);
  await app.settleWallet();

  await receiveCents(30);
  jest.setSystemTime(Date.now() - 5 * 60_000);
  await receiveCents(1);
  return app;
}

test('leaves no gap behind a receipt that its sender has backdated', async () => {
  const app = await receiveBackdatedPayment();

  await app.settleWallet();

  expect(app.listTransactions()).toHaveLength(51);
});

test('leaves no gap when the page behind a backdated receipt fails to load', async () => {
  const app = await receiveBackdatedPayment();
  const fetchFromSimulator = app.sdkFetch.getMockImplementation()!;
  app.sdkFetch.mockImplementation((url, init) =>
    /"cursor":"/.test(String(init?.body))
      ? Promise.reject(new TypeError('Network request failed'))
      : fetchFromSimulator(url, init),
  );
  await expect(app.settleWallet()).rejects.toMatchObject({ code: 'network_unreachable' });

  app.sdkFetch.mockImplementation(fetchFromSimulator);
  await app.settleWallet();

  expect(app.listTransactions()).toHaveLength(51);
});
