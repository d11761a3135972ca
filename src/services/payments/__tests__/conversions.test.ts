import { buildCents, buildSats } from '../../../../test-support/buildMoney';
import { installFakeClock } from '../../../../test-support/fakeClock';
import { openWalletHarness } from '../../../../test-support/walletHarness';

installFakeClock();

const FUNDS = { sats: 100_000n, usdbBaseUnits: 20_004_321n };

test('quotes the rate, the fee and the output for 30 seconds', async () => {
  const { services } = await openWalletHarness(FUNDS);

  const quote = await services.conversionQuoter.quoteConversion({
    from: 'bitcoin',
    amountMinor: 100_000n,
  });

  expect(quote).toMatchObject({
    to: 'cash',
    inMinor: 100_000n,
    outMinor: 6_493n,
    feeMinor: 7n,
    rateCents: 6_500_012n,
    expiresAtMs: Date.now() + 30_000,
  });
});

test.each([
  ['cash', 50n, 'swap_below_minimum', buildCents(80n)],
  ['bitcoin', 50n, 'swap_below_minimum', buildSats(1_200n)],
  ['cash', 20_000_000n, 'swap_above_maximum', buildCents(10_000_000n)],
] as const)(
  'names the limit that %s amountMinor=%d breaks',
  async (from, amountMinor, code, limit) => {
    const { services } = await openWalletHarness(FUNDS);

    await expect(
      services.conversionQuoter.quoteConversion({ from, amountMinor }),
    ).rejects.toMatchObject({ code, limit });
  },
);

describe.each([
  { from: 'cash', ledgerField: 'usdbBaseUnits' },
  { from: 'bitcoin', ledgerField: 'sats' },
] as const)('converting Max from $from', ({ from, ledgerField }) => {
  const request = { from, amountMinor: 'max' } as const;

  test('leaves exactly 0', async () => {
    const app = await openWalletHarness(FUNDS);

    await app.convertFunds(request);
    await app.settleWallet();

    expect((await app.control.getBalances(app))[ledgerField]).toBe(0n);
  });

  test('makes one completed row with the quoted output, and no receipt', async () => {
    const app = await openWalletHarness(FUNDS);
    const quote = await app.services.conversionQuoter.quoteConversion(request);

    await app.services.quoteExecutor.executeQuote(quote);
    await app.settleWallet();

    expect(app.listTransactions()).toMatchObject([
      { kind: 'convert', status: 'completed', output: { amountMinor: quote.outMinor } },
      { kind: 'receive' },
      { kind: 'receive' },
    ]);
    expect(app.getSnapshot().latestReceipt).toBeUndefined();
  });

  test('shows a refund as one failed row with the money back', async () => {
    const app = await openWalletHarness(FUNDS);
    await app.injectFault({ kind: 'swap_refund' });

    const id = await app.convertFunds(request);
    await app.settleWallet();

    expect(app.listTransactions()).toHaveLength(3);
    expect(app.findTransaction(id)).toMatchObject({
      status: 'failed',
      isRefundPending: false,
      changeUnits: { cash: 0n, bitcoin: 0n },
    });
  });

  test.each([{ isRefunded: false }, { isRefunded: true }])(
    'stays one pending row while Orchestra gives no status (isRefunded=$isRefunded)',
    async ({ isRefunded }) => {
      const app = await openWalletHarness(FUNDS);
      await app.injectFault({ kind: 'unreachable', operation: 'orchestra.status' });
      if (isRefunded) await app.injectFault({ kind: 'swap_refund' });

      await app.convertFunds(request);
      await app.settleWallet();

      expect(app.listTransactions().map(({ status }) => status)).toEqual([
        'pending',
        'completed',
        'completed',
      ]);
    },
  );

  test('completes after a restart, funded once, if the deposit was never submitted', async () => {
    const app = await openWalletHarness(FUNDS);
    await app.injectFault({ kind: 'unreachable', operation: 'orchestra.submit' });

    const id = await app.convertFunds(request);
    const restartedApp = await app.restartApp();
    await restartedApp.settleWallet();

    expect(restartedApp.findTransaction(id)?.status).toBe('completed');
    expect(await app.control.listSwaps(app)).toMatchObject([{ depositCount: 1 }]);
  });
});

test('stays pending until the wallet has claimed the sats that Orchestra delivered', async () => {
  const app = await openWalletHarness(FUNDS);
  await app.injectFault({ kind: 'late_claim' });

  const id = await app.convertFunds({ from: 'cash', amountMinor: 500n });
  await app.settleWallet();

  expect(app.findTransaction(id)?.status).toBe('pending');
});
