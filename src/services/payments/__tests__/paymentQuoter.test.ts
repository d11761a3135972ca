import { buildCents, buildSats } from '../../../../test-support/buildMoney';
import { installFakeClock } from '../../../../test-support/fakeClock';
import { openWalletHarness } from '../../../../test-support/walletHarness';

installFakeClock();

const FUNDS = { sats: 100_000n, usdbBaseUnits: 20_000_000n };
const buildPrice = () => ({
  pair: 'BTC/USD',
  price: '50000.00',
  fetchedAt: new Date().toISOString(),
});

describe('the default balance', () => {
  test.each([
    ['Digital Cash when it covers the payment', FUNDS, 7_692n, 'cash'],
    ['Bitcoin when only that covers the payment', FUNDS, 50_000n, 'bitcoin'],
    ['Digital Cash when neither covers the payment', FUNDS, 500_000n, 'cash'],
    ['Bitcoin when Digital Cash is empty', { sats: 1_000n }, 5_000n, 'bitcoin'],
  ])('is %s', async (_title, funds, amountSats, expectedBalance) => {
    const app = await openWalletHarness(funds);

    const quote = await app.quotePayment(await app.control.createInvoice({ amountSats }));

    expect(quote.balance).toBe(expectedBalance);
  });

  test('is Bitcoin below the swap minimum, with the reason', async () => {
    const app = await openWalletHarness(FUNDS);

    const quote = await app.quotePayment(await app.control.createInvoice({ amountSats: 100n }));

    expect(quote.balance).toBe('bitcoin');
    expect(quote.cashError).toMatchObject({ code: 'swap_below_minimum', limit: buildCents(80n) });
  });

  test('is Bitcoin without an Orchestra key', async () => {
    const app = await openWalletHarness({ ...FUNDS, config: { orchestra: undefined } });

    const quote = await app.quotePayment(await app.control.createInvoice({ amountSats: 5_000n }));

    expect(quote.cashError).toMatchObject({ code: 'swap_not_configured' });
  });

  test('keeps the shortfall in Digital Cash when Bitcoin cannot be quoted', async () => {
    const app = await openWalletHarness(FUNDS);

    const quote = await app.quotePayment('cafe@example.com', { amount: buildCents(3_000n) });

    expect(quote).toMatchObject({ balance: 'cash', shortfallMinor: 1_003n });
  });

  test('never turns Max of Digital Cash into Max of Bitcoin', async () => {
    const app = await openWalletHarness({ sats: 100_000n, usdbBaseUnits: 500_000n });

    await expect(app.quotePayment('cafe@example.com', { amount: 'max' })).rejects.toMatchObject({
      code: 'swap_below_minimum',
    });
  });
});

test('includes the fee in the shortfall', async () => {
  const app = await openWalletHarness({ sats: 1_000n });

  const quote = await app.quotePayment(await app.control.createInvoice({ amountSats: 1_000n }));

  expect(quote).toMatchObject({ amountMinor: 1_000n, feeMinor: 5n, shortfallMinor: 5n });
});

test('reads the balance again before it reports a shortfall', async () => {
  const app = await openWalletHarness();
  await app.settleWallet();
  await app.control.fundWallet({ wallet: app.wallet, sats: 5_000n });

  expect(await app.quotePayment('cafe@example.com')).toMatchObject({ shortfallMinor: 0n });
});

test('rounds an invoice of 850 msat up to 1 sat', async () => {
  const app = await openWalletHarness({ sats: 1_000n });

  expect(
    await app.quotePayment(await app.control.createInvoice({ amountMsat: 850n })),
  ).toMatchObject({ amountMinor: 1n });
});

test('debits the dollars that were entered from Digital Cash, without a price', async () => {
  const app = await openWalletHarness(FUNDS);

  const quote = await app.quotePayment('cafe@example.com', { amount: buildCents(450n) });

  expect(quote).toMatchObject({ balance: 'cash', amountMinor: 450n, feeMinor: 1n });
});

test('converts dollars to sats at the given price', async () => {
  const app = await openWalletHarness(FUNDS);

  const quote = await app.quotePayment('cafe@example.com', {
    amount: buildCents(500n),
    balance: 'bitcoin',
    price: buildPrice(),
  });

  expect(quote.output).toEqual(buildSats(10_000n));
});

test('converts no amount at a stale price', async () => {
  const app = await openWalletHarness(FUNDS);
  const request = { amount: buildCents(500n), balance: 'bitcoin', price: buildPrice() } as const;
  await app.advanceTime(11 * 60_000);

  await expect(app.quotePayment('cafe@example.com', request)).rejects.toMatchObject({
    code: 'price_unavailable',
  });
});

test('refuses sats that are worth less than a cent of Digital Cash', async () => {
  const app = await openWalletHarness(FUNDS);
  const request = { amount: buildSats(1n), balance: 'cash', price: buildPrice() } as const;

  await expect(
    app.quotePayment(await app.control.createSparkAddress(), request),
  ).rejects.toMatchObject({ code: 'below_minimum', limit: buildCents(1n) });
});

test.each([
  [100n, 'below_minimum', 101n],
  [201n, 'above_maximum', 200n],
])("names the payee's limit that %d sats break", async (amountSats, code, limitSats) => {
  const app = await openWalletHarness({ sats: 1_000n });
  const { address } = await app.control.createLightningAddress({
    minSendableMsat: 100_500n,
    maxSendableMsat: 200_500n,
  });

  await expect(app.quotePayment(address, { amount: buildSats(amountSats) })).rejects.toMatchObject({
    code,
    limit: buildSats(limitSats),
  });
});

test('refuses a balance that the payee does not accept', async () => {
  const app = await openWalletHarness(FUNDS);
  const invoice = await app.control.createSparkInvoice({ asset: 'sats', amount: 5n });

  await expect(app.quotePayment(invoice, { balance: 'cash' })).rejects.toMatchObject({
    code: 'wrong_balance',
  });
});

test('waits for locked token outputs instead of falling back to Bitcoin', async () => {
  const app = await openWalletHarness(FUNDS);
  await app.control.lockTokenOutputs({ wallet: app.wallet });

  await expect(
    app.quotePayment('cafe@example.com', { amount: buildSats(5_000n) }),
  ).rejects.toMatchObject({ code: 'balance_settling' });
});

describe('Max', () => {
  test('to a Lightning address empties Bitcoin, fee included', async () => {
    const app = await openWalletHarness({ sats: 100_000n });

    const quote = await app.quotePayment('cafe@example.com', { amount: 'max' });

    expect(quote.amountMinor + quote.feeMinor).toBe(100_000n);
  });

  test('to a Lightning address leaves less than a cent of Digital Cash', async () => {
    const app = await openWalletHarness({ usdbBaseUnits: 20_004_321n });

    await app.sendPayment('cafe@example.com', { amount: 'max' });

    expect((await app.control.getBalances(app)).usdbBaseUnits).toBeLessThan(10_000n);
  });

  test('to a Spark address includes the fraction of a cent', async () => {
    const app = await openWalletHarness({ usdbBaseUnits: 20_004_321n });
    const address = await app.control.createSparkAddress();

    await app.sendPayment(address, { amount: 'max' });

    expect(await app.control.getBalances({ wallet: address })).toMatchObject({
      usdbBaseUnits: 20_004_321n,
    });
  });

  test("stops at the payee's maximum", async () => {
    const app = await openWalletHarness({ sats: 100_000n });
    const { address } = await app.control.createLightningAddress({ maxSendableMsat: 200_000n });

    expect(await app.quotePayment(address, { amount: 'max' })).toMatchObject({ amountMinor: 200n });
  });

  test.each([0n, 2n])('of %d sats does not cover a fee', async (sats) => {
    const app = await openWalletHarness({ sats });

    await expect(app.quotePayment('cafe@example.com', { amount: 'max' })).rejects.toMatchObject({
      code: 'insufficient_funds',
    });
  });

  test('waits for a leaf swap', async () => {
    const app = await openWalletHarness({ sats: 100_000n });
    await app.control.startLeafSwap({ wallet: app.wallet, sats: 40_000n, durationMs: 5_000 });

    await expect(app.quotePayment('cafe@example.com', { amount: 'max' })).rejects.toMatchObject({
      code: 'balance_settling',
    });
  });
});

test('pays from Bitcoin when the success action needs the preimage', async () => {
  const app = await openWalletHarness(FUNDS);
  const { address } = await app.control.createLightningAddress({
    successAction: { tag: 'aes', description: 'Door code', plaintext: '1234' },
  });

  const quote = await app.quotePayment(address, { amount: buildSats(2_000n) });

  expect(quote).toMatchObject({ balance: 'bitcoin', cashError: { code: 'wrong_balance' } });
});
