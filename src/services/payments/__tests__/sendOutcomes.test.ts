import { installFakeClock } from '../../../../test-support/fakeClock';
import { openWalletHarness } from '../../../../test-support/walletHarness';
import { FUNDS, injectSendFault, PAYMENT_ROUTES, readDebit } from './paymentRoutes';

installFakeClock();

describe.each(PAYMENT_ROUTES)('paying $route', ({ createPayee, request, debit }) => {
  test('makes one completed row with the quoted amount and fee', async () => {
    const app = await openWalletHarness(FUNDS);
    const quote = await app.quotePayment(await createPayee(app), request);

    const id = await app.services.quoteExecutor.executeQuote(quote);
    await app.settleWallet();

    const { balance, amountMinor, feeMinor } = quote;
    expect(app.listTransactions().filter(({ kind }) => kind === 'send')).toMatchObject([
      { id, status: 'completed', balance, amountMinor, feeMinor },
    ]);
    expect(app.listStoredKeys('journal')).toEqual([]);
  });

  test('debits once when Pay is pressed twice', async () => {
    const app = await openWalletHarness(FUNDS);
    const quote = await app.quotePayment(await createPayee(app), request);
    const { quoteExecutor } = app.services;

    await Promise.all([quoteExecutor.executeQuote(quote), quoteExecutor.executeQuote(quote)]);
    await app.settleWallet();

    expect(await readDebit(app)).toEqual(debit);
  });

  test('records nothing when the network refuses', async () => {
    const app = await openWalletHarness(FUNDS);
    await injectSendFault(app, 'refused');

    await expect(app.sendPayment(await createPayee(app), request)).rejects.toMatchObject({
      code: 'network_refused',
    });

    expect(app.listTransactions().map(({ kind }) => kind)).toEqual(['receive', 'receive']);
  });

  test('is pending after a lost response, and completes once after a restart', async () => {
    const app = await openWalletHarness(FUNDS);
    await injectSendFault(app, 'response_lost');

    const id = await app.sendPayment(await createPayee(app), request);
    const restartedApp = await app.restartApp();
    await restartedApp.settleWallet();

    expect(app.findTransaction(id)?.status).toBe('pending');
    expect(restartedApp.findTransaction(id)?.status).toBe('completed');
    expect(await readDebit(app)).toEqual(debit);
  });

  test("completes when operators reject the SDK's retry of a request that succeeded", async () => {
    const app = await openWalletHarness(FUNDS);
    await injectSendFault(app, 'retry_rejected');

    const id = await app.sendPayment(await createPayee(app), request);
    await app.settleWallet();

    expect(app.findTransaction(id)?.status).toBe('completed');
  });

  test('expires, and is never sent late, if the request did not arrive', async () => {
    const app = await openWalletHarness(FUNDS);
    await injectSendFault(app, 'unreachable');

    const id = await app.sendPayment(await createPayee(app), request);
    await app.settleWallet();
    const statusBeforeDeadline = app.findTransaction(id)?.status;
    await app.advanceTime(5 * 60_000);

    expect([statusBeforeDeadline, app.findTransaction(id)?.status]).toEqual(['pending', 'expired']);
    expect(await readDebit(app)).toEqual({ sats: 0n, usdbBaseUnits: 0n });
  });

  test('completes if its trace appears only after the deadline', async () => {
    const app = await openWalletHarness(FUNDS);
    await injectSendFault(app, 'response_lost');
    await app.injectFault({ kind: 'late_history' });
    const id = await app.sendPayment(await createPayee(app), request);
    await app.settleWallet();
    await app.advanceTime(5 * 60_000);

    await app.clearFaults();
    await app.settleWallet();

    expect(app.listTransactions().filter(({ kind }) => kind === 'send')).toMatchObject([
      { id, status: 'completed' },
    ]);
  });
});
