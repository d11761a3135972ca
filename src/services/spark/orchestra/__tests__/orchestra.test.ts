import { installFakeClock } from '../../../../../test-support/fakeClock';
import { openWalletHarness, WALLET_KEYS } from '../../../../../test-support/walletHarness';
import { encodeSparkAddress } from '../../../../domain/payment-input/sparkAddress';

installFakeClock();

const FUNDS = { usdbBaseUnits: 20_000_000n };
const CONVERSION = { from: 'cash', amountMinor: 500n } as const;

describe('a quote', () => {
  test.each([
    ['another input', { amountIn: '5000001' }],
    ['other assets', { route: ['USDB', 'ETH'] }],
    ['no output', { estimatedOut: '0' }],
    ['a fee above its input', { totalFeeAmount: '5000000' }],
    ['a malformed deposit address', { depositAddress: 'sparkrt1x' }],
    [
      'a deposit address on another network',
      { depositAddress: encodeSparkAddress(WALLET_KEYS.identityPublicKey, 'mainnet') },
    ],
  ])('with %s is refused', async (_title, changes) => {
    const app = await openWalletHarness(FUNDS);
    app.rewriteReplies('/quote', (body) => ({ ...body, ...changes }));

    await expect(app.convertFunds(CONVERSION)).rejects.toMatchObject({
      code: 'swap_invalid_reply',
    });
  });

  test('that would pay less than the invoice is refused', async () => {
    const app = await openWalletHarness(FUNDS);
    app.rewriteReplies('/quote', (body) => ({ ...body, estimatedOut: '1999' }));
    const invoice = await app.control.createInvoice({ amountSats: 2_000n });

    await expect(app.quotePayment(invoice, { balance: 'cash' })).rejects.toMatchObject({
      code: 'swap_invalid_reply',
    });
  });

  test('is requested again with the same idempotency key after a lost response', async () => {
    const app = await openWalletHarness(FUNDS);
    await app.injectFault({ kind: 'response_lost', operation: 'orchestra.quote', count: 1 });

    await app.services.conversionQuoter.quoteConversion(CONVERSION);

    const keys = app.serviceFetch.mock.calls.map(([, init]) =>
      new Headers(init?.headers).get('X-Idempotency-Key'),
    );
    expect(keys).toEqual([expect.any(String), keys[0]]);
  });

  test.each([
    [503, 'swap_unreachable'],
    [429, 'swap_unreachable'],
    [403, 'swap_refused'],
  ])('that gets status %d fails with %s', async (status, code) => {
    const app = await openWalletHarness(FUNDS);
    app.rewriteReplies('/quote', () => new Response('<html>', { status }));

    await expect(app.convertFunds(CONVERSION)).rejects.toMatchObject({ code });
  });

  test.each([
    ['unavailable', () => new Response('', { status: 503 })],
    ['not published', () => ({ routes: [] })],
  ])('below the minimum names no limit if the limits are %s', async (_title, buildReply) => {
    const app = await openWalletHarness(FUNDS);
    app.rewriteReplies('/limits', buildReply);

    await expect(app.convertFunds({ from: 'cash', amountMinor: 5n })).rejects.toMatchObject({
      code: 'swap_below_minimum',
      limit: undefined,
    });
  });
});

describe('an order', () => {
  test('is read from the explorer if its quote has no read token', async () => {
    const app = await openWalletHarness(FUNDS);
    app.rewriteReplies('/quote', (body) => ({ ...body, readToken: null, route: undefined }));

    const id = await app.convertFunds(CONVERSION);
    await app.settleWallet();

    expect(app.findTransaction(id)?.status).toBe('completed');
  });

  test.each([
    ['a_future_status', { status: 'pending' }],
    ['unfulfilled', { status: 'pending' }],
    ['failed', { status: 'failed', isRefundPending: true }],
  ])('with status=%s and no refund is %o', async (status, expected) => {
    const app = await openWalletHarness(FUNDS);
    await app.injectFault({ kind: 'swap_stall' });
    app.rewriteReplies('/status', ({ order }) => ({ order: { ...order, status } }));

    const id = await app.convertFunds(CONVERSION);
    await app.settleWallet();

    expect(app.findTransaction(id)).toMatchObject({
      ...expected,
      changeUnits: { cash: -5_000_000n },
    });
  });

  test('is polled at most once in 3 seconds', async () => {
    const app = await openWalletHarness(FUNDS);
    await app.injectFault({ kind: 'swap_stall' });
    await app.convertFunds(CONVERSION);
    app.serviceFetch.mockClear();

    for (let second = 0; second < 6; second += 1) await app.advanceTime(1_000);

    expect(app.serviceFetch).toHaveBeenCalledTimes(2);
  });

  test.each([
    ['to another chain', { destinationChain: 'solana' }],
    ['to another wallet', { sparkTxHash: 'not-in-this-wallet' }],
  ])('%s leaves its deposit a plain send after a restore', async (_title, changes) => {
    const app = await openWalletHarness(FUNDS);
    await app.convertFunds(CONVERSION);
    const restoredApp = await app.openSecondDevice();
    restoredApp.rewriteReplies('/operations', ({ operations }) => ({
      operations: [{ operation: { ...operations[0].operation, ...changes } }],
    }));

    await restoredApp.settleWallet();

    expect(restoredApp.listTransactions().map(({ kind }) => kind)).toEqual([
      'receive',
      'send',
      'receive',
    ]);
  });
});
