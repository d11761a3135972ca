import { installFakeClock } from '../../../../test-support/fakeClock';
import { openWalletHarness, WALLET_KEYS } from '../../../../test-support/walletHarness';

installFakeClock();

const SPARK_INVOICE = {
  encoded: 'sparkrt1invoice',
  receiverPublicKey: '02aa',
  tokenIdentifier: null,
  amountUnits: null,
  memo: null,
  senderPublicKey: null,
  expiresAtMs: null,
};

test('resolves an invoice without a request', async () => {
  const app = await openWalletHarness();
  const invoice = await app.control.createInvoice({ amountSats: 2_100n, memo: 'Flat white' });

  const resolved = await app.resolveText(invoice);

  expect(resolved).toMatchObject({
    payee: { fixedAmount: { amountMinor: 2_100n }, details: { memo: 'Flat white' } },
  });
  expect(app.sdkFetch).not.toHaveBeenCalled();
});

test('names an LNURL by its domain, and fixes an amount that has no range', async () => {
  const app = await openWalletHarness();
  const { lnurl } = await app.control.createLightningAddress({
    minSendableMsat: 5_000n,
    maxSendableMsat: 5_000n,
  });

  expect(await app.resolveText(lnurl)).toMatchObject({
    payee: { details: { counterparty: 'example.com' }, fixedAmount: { amountMinor: 5n } },
  });
});

test('resolves a voucher to a withdrawal', async () => {
  const app = await openWalletHarness();
  const { lnurl } = await app.control.createVoucher({ maxSats: 500n });

  expect(await app.resolveText(lnurl)).toMatchObject({
    kind: 'withdraw',
    request: { maxSats: 500n },
  });
});

test.each(['bitcoin', 'cash'] as const)(
  'refuses an invoice that was paid from %s',
  async (balance) => {
    const app = await openWalletHarness({ sats: 10_000n, usdbBaseUnits: 10_000_000n });
    const invoice = await app.control.createInvoice({ amountSats: 2_000n });
    await app.sendPayment(invoice, { balance });
    await app.settleWallet();

    await expect(app.resolveText(invoice)).rejects.toMatchObject({ code: 'already_paid' });
  },
);

test('refuses an invoice that is being paid, also after a restart', async () => {
  const app = await openWalletHarness({ sats: 10_000n });
  const invoice = await app.control.createInvoice({ amountSats: 2_000n, outcome: 'hold' });
  await app.sendPayment(invoice);

  const restartedApp = await app.restartApp();

  await expect(restartedApp.resolveText(invoice)).rejects.toMatchObject({
    code: 'payment_in_progress',
  });
});

test.each(['sats', 'usdb'] as const)(
  'refuses a paid Spark invoice in %s after a restore',
  async (asset) => {
    const app = await openWalletHarness({ sats: 10_000n, usdbBaseUnits: 10_000n });
    const invoice = await app.control.createSparkInvoice({ asset, amount: 500n });
    await app.sendPayment(invoice);
    const restoredApp = await app.openSecondDevice();
    await restoredApp.settleWallet();

    await expect(restoredApp.resolveText(invoice)).rejects.toMatchObject({ code: 'already_paid' });
  },
);

test("refuses the wallet's own Spark address", async () => {
  const app = await openWalletHarness();

  await expect(app.resolveText(app.wallet)).rejects.toMatchObject({ code: 'own_address' });
});

test("refuses the wallet's own invoice", async () => {
  const app = await openWalletHarness();
  const { encoded } = await app.services.invoices.createInvoice(100n);

  await expect(app.resolveText(encoded)).rejects.toMatchObject({ code: 'own_address' });
});

test("refuses the wallet's own Lightning address", async () => {
  const app = await openWalletHarness();
  app.backend.routes['POST /address'] = { username: 'alice', domain: 'twofold.example' };
  await app.services.lightningAddress.claimAddress('alice', app.wallet);

  await expect(app.resolveText('Alice@Twofold.example')).rejects.toMatchObject({
    code: 'own_address',
  });
});

test('refuses a Spark invoice for another token with the same ticker', async () => {
  const app = await openWalletHarness();
  const invoice = await app.control.createSparkInvoice({ asset: 'unrelatedToken', amount: 1n });

  await expect(app.resolveText(invoice)).rejects.toMatchObject({ code: 'unpayable_invoice' });
});

test('refuses a Spark invoice that names another sender', async () => {
  const { services } = await openWalletHarness();
  const invoice = { ...SPARK_INVOICE, senderPublicKey: '02bb' };

  await expect(
    services.payeeResolver.resolveInput({ kind: 'spark_invoice', invoice }),
  ).rejects.toMatchObject({ code: 'unpayable_invoice' });
});

test('accepts a Spark invoice that names this wallet as its sender', async () => {
  const { services } = await openWalletHarness();
  const invoice = { ...SPARK_INVOICE, senderPublicKey: WALLET_KEYS.identityPublicKey };

  expect(
    await services.payeeResolver.resolveInput({ kind: 'spark_invoice', invoice }),
  ).toMatchObject({ kind: 'pay' });
});
