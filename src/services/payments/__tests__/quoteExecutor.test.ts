import { installFakeClock } from '../../../../test-support/fakeClock';
import { runUntilSettled } from '../../../../test-support/faults/virtualTime';
import { openWalletHarness } from '../../../../test-support/walletHarness';

installFakeClock();

async function quoteInvoice(options = {}, invoiceOptions = {}) {
  const app = await openWalletHarness({ sats: 10_000n, ...options });
  const invoice = await app.control.createInvoice({ amountSats: 2_000n, ...invoiceOptions });
  const quote = await app.quotePayment(invoice);
  return {
    app,
    invoice,
    executeQuote: () => app.services.quoteExecutor.executeQuote(quote),
    countSubmissions: async () => (await app.control.getInvoice({ invoice })).attemptCount,
  };
}

test('submits one of two quotes for the same invoice', async () => {
  const { app, invoice, executeQuote, countSubmissions } = await quoteInvoice();
  const secondQuote = await app.quotePayment(invoice);

  const results = await Promise.allSettled([
    executeQuote(),
    app.services.quoteExecutor.executeQuote(secondQuote),
  ]);

  expect(results).toMatchObject([
    { status: 'fulfilled' },
    { reason: { code: 'payment_in_progress' } },
  ]);
  expect(await countSubmissions()).toBe(1);
});

test('refuses an invoice that another device paid after the quote', async () => {
  const { app, invoice, executeQuote } = await quoteInvoice();
  await (await app.openSecondDevice()).sendPayment(invoice);
  jest.advanceTimersByTime(2_000);

  await expect(executeQuote()).rejects.toMatchObject({ code: 'already_paid' });
});

test('refuses an invoice that expired after the quote', async () => {
  const { executeQuote } = await quoteInvoice({}, { expirySec: 20 });
  jest.advanceTimersByTime(21_000);

  await expect(executeQuote()).rejects.toMatchObject({ code: 'expired_invoice' });
});

test.each([60_000, -1_000])('refuses a quote after the clock moves by %d ms', async (offsetMs) => {
  const { executeQuote } = await quoteInvoice();
  jest.setSystemTime(Date.now() + offsetMs);

  await expect(executeQuote()).rejects.toMatchObject({ code: 'quote_expired' });
});

test('refuses a quote with a shortfall', async () => {
  const { executeQuote } = await quoteInvoice({ sats: 2_000n });

  await expect(executeQuote()).rejects.toMatchObject({ code: 'insufficient_funds' });
});

test('pays nothing if the fee has risen above the quoted one', async () => {
  const { executeQuote } = await quoteInvoice({
    overrideClient: () => ({ getLightningSendFeeEstimate: async () => 1 }),
  });

  await expect(executeQuote()).rejects.toMatchObject({ code: 'quote_expired' });
});

test('submits nothing if the journal cannot be written', async () => {
  const { app, executeQuote, countSubmissions } = await quoteInvoice();
  await app.advanceTime(0);
  jest.spyOn(app.keyValueStore, 'setItem').mockRejectedValue(new Error('disk full'));

  await expect(executeQuote()).rejects.toMatchObject({ code: 'storage_failed' });

  expect(await countSubmissions()).toBe(0);
});

test('reports an outage as an error, after which the same quote can be paid', async () => {
  const { app, executeQuote, countSubmissions } = await quoteInvoice();
  await app.injectFault({ kind: 'unreachable' });
  await expect(executeQuote()).rejects.toMatchObject({ code: 'network_unreachable' });

  await app.clearFaults();
  await executeQuote();

  expect(await countSubmissions()).toBe(1);
});

test('returns a pending transaction while the SDK hangs, and never expires it meanwhile', async () => {
  const { app, executeQuote } = await quoteInvoice({
    overrideClient: () => ({
      payLightningInvoice: () => new Promise(() => jest.advanceTimersByTime(10_000)),
    }),
  });

  const id = await executeQuote();
  await app.advanceTime(10 * 60_000);
  await app.advanceTime(10 * 60_000);

  expect(app.findTransaction(id)?.status).toBe('pending');
});

test('keeps the payee, comment and success action of an LNURL payment', async () => {
  const app = await openWalletHarness({ sats: 10_000n });
  const successAction = { tag: 'message', message: 'Thank you' } as const;
  const { address } = await app.control.createLightningAddress({
    commentAllowed: 20,
    successAction,
  });

  const id = await app.sendPayment(address, { comment: 'For lunch' });
  await app.settleWallet();
  const restartedApp = await app.restartApp();
  await restartedApp.services.sync.loadStoredHistory();

  expect(restartedApp.findTransaction(id)).toMatchObject({
    counterparty: address,
    reusableTarget: address,
    memo: 'For lunch',
    successAction,
  });
});

test('expires a pending transaction whose refusal arrives after the timeout', async () => {
  const { app, executeQuote } = await quoteInvoice();
  await app.injectFault({ kind: 'slow', operation: 'payLightningInvoice', delayMs: 15_000 });
  await app.injectFault({ kind: 'refused', operation: 'payLightningInvoice' });

  const id = await runUntilSettled(executeQuote());
  await app.settleWallet();

  expect(app.findTransaction(id)?.status).toBe('expired');
});

test('reports a refusal whose journal removal ends after the timeout', async () => {
  const { app, executeQuote } = await quoteInvoice();
  await app.injectFault({ kind: 'refused', operation: 'payLightningInvoice' });
  const { multiRemove } = app.keyValueStore;
  jest.spyOn(app.keyValueStore, 'multiRemove').mockImplementation(async (keys) => {
    await jest.advanceTimersByTimeAsync(11_000);
    await multiRemove(keys);
  });

  await expect(executeQuote()).rejects.toMatchObject({ code: 'network_refused' });
});

test('records nothing when the SDK finds a Spark invoice invalid', async () => {
  const app = await openWalletHarness({
    sats: 10_000n,
    overrideClient: (client) => ({
      fulfillSparkInvoice(requests) {
        jest.setSystemTime(Date.now() + 60_000);
        return client.fulfillSparkInvoice(requests);
      },
    }),
  });
  const invoice = await app.control.createSparkInvoice({ asset: 'sats', expirySec: 30 });

  await expect(app.sendPayment(invoice)).rejects.toMatchObject({ code: 'unpayable_invoice' });

  expect(app.listStoredKeys('journal')).toEqual([]);
});

test('keeps a refused payment pending if its journal entry cannot be removed', async () => {
  const { app, executeQuote } = await quoteInvoice();
  await app.injectFault({ kind: 'refused', operation: 'payLightningInvoice' });
  jest.spyOn(app.keyValueStore, 'multiRemove').mockRejectedValue(new Error('I/O error'));

  const id = await executeQuote();

  expect(app.findTransaction(id)?.status).toBe('pending');
});
