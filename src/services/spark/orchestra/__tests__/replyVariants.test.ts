import { buildCents } from '../../../../../test-support/buildMoney';
import { installFakeClock } from '../../../../../test-support/fakeClock';
import { openWalletHarness } from '../../../../../test-support/walletHarness';

installFakeClock();

const FUNDS = { sats: 200_000n, usdbBaseUnits: 200_000_000n };
const CONVERSION = { from: 'cash', amountMinor: 6_500n } as const;

async function quoteConversion(changes: object, request: object = CONVERSION) {
  const app = await openWalletHarness(FUNDS);
  app.rewriteReplies('/quote', (body) => ({ ...body, ...changes }));
  return app.services.conversionQuoter.quoteConversion(request);
}

async function openWalletWithOrders(buildChanges: (order: Record<string, string>) => object) {
  const app = await openWalletHarness(FUNDS);
  app.rewriteReplies('/status', ({ order }) => ({ order: { ...order, ...buildChanges(order) } }));
  return app;
}

test.each([[['USDB->BTC']], ['spark:USDB->spark:BTC'], [['usdb', 'btc']], [null]])(
  'accepts a quote with route=%j',
  async (route) => {
    expect(await quoteConversion({ route })).toMatchObject({ inMinor: 6_500n });
  },
);

test.each([
  { feeAsset: 'USDC', totalFeeAmount: '65000', request: CONVERSION },
  { feeAsset: 'BTC', totalFeeAmount: '100', request: CONVERSION },
  { feeAsset: 'btc', totalFeeAmount: '100', request: { from: 'bitcoin', amountMinor: 100_000n } },
])('values a fee in $feeAsset from $request.from in cents', async ({ request, ...fee }) => {
  expect(await quoteConversion(fee, request)).toMatchObject({ feeMinor: 7n });
});

test('refuses an estimate whose fee takes the whole amount', async () => {
  const app = await openWalletHarness(FUNDS);
  app.rewriteReplies('/estimate', (body) => ({ ...body, totalFeeAmount: '1000000' }));

  await expect(
    app.quotePayment('cafe@example.com', { balance: 'cash', amount: buildCents(100n) }),
  ).rejects.toMatchObject({ code: 'swap_below_minimum' });
});

test.each([
  ['ids in upper case', (order) => ({ sparkTxHash: order.sparkTxHash.toUpperCase() })],
  ['a deposit id in another form', (order) => ({ sourceTxHash: `0x${order.sourceTxHash}` })],
  ['only a destinationTxHash', () => ({ sparkTxHash: null })],
  ['no delivery id', () => ({ sparkTxHash: null, destinationTxHash: null })],
  ['no fee and no output', () => ({ feeAmount: null, totalFeeAmount: null, amountOut: null })],
])(
  'a completed conversion with %s is one row with the quoted amounts',
  async (_title, buildChanges) => {
    const app = await openWalletWithOrders(buildChanges);

    const id = await app.convertFunds(CONVERSION);
    await app.settleWallet();

    expect(app.listTransactions().slice(0, -2)).toMatchObject([
      { id, status: 'completed', feeMinor: 6n, output: { amountMinor: 99_899n } },
    ]);
  },
);

test('a conversion with no delivery id does not hide a later, similar receipt', async () => {
  const app = await openWalletWithOrders(() => ({ sparkTxHash: null, destinationTxHash: null }));
  await app.convertFunds(CONVERSION);
  jest.advanceTimersByTime(60_000);

  await app.control.fundWallet({ wallet: app.wallet, sats: 100_000n });
  await app.settleWallet();

  expect(app.listTransactions()[0]).toMatchObject({ kind: 'receive', amountMinor: 100_000n });
});

test('a pending conversion may have a fee in sats and no amounts yet', async () => {
  const fields = { feeAsset: 'BTC', totalFeeAmount: '0', amountOut: null, status: 'swapping' };
  const app = await openWalletWithOrders(() => fields);

  await app.convertFunds(CONVERSION);
  await app.settleWallet();

  expect(app.listStoredKeys('swaps')).toHaveLength(1);
});

test('a paid invoice stays completed when Orchestra also refunds unused input', async () => {
  const app = await openWalletWithOrders(() => ({ refundTxHash: 'ab12' }));
  const invoice = await app.control.createInvoice({ amountSats: 2_000n });

  await app.sendPayment(invoice);
  await app.settleWallet();

  await expect(app.resolveText(invoice)).rejects.toMatchObject({ code: 'already_paid' });
});

test('an order is read from the explorer after the API key is revoked', async () => {
  const app = await openWalletHarness(FUNDS);
  app.rewriteReplies('/status', () => new Response('', { status: 401 }));

  const id = await app.convertFunds(CONVERSION);
  await app.settleWallet();

  expect(app.findTransaction(id)?.status).toBe('completed');
});

test("labels another device's swap that Orchestra detects late, although the clock is ahead", async () => {
  const app = await openWalletHarness(FUNDS);
  await (await app.openSecondDevice()).convertFunds(CONVERSION);
  jest.setSystemTime(Date.now() + 60 * 60_000);
  app.rewriteReplies('/operations', () => ({ operations: [] }));
  await app.advanceTime(0);

  app.rewriteReplies('/operations', (body) => body);
  await app.settleWallet();

  expect(app.listTransactions()[0]).toMatchObject({ kind: 'convert' });
});
