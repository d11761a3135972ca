import { decodeAddress, encodeAddress } from '../../../../dev/simulator/spark/address';
import { installFakeClock } from '../../../../test-support/fakeClock';
import { openWalletHarness } from '../../../../test-support/walletHarness';
import { injectSendFault } from './paymentRoutes';

installFakeClock();

async function interruptSend(sats: bigint) {
  const app = await openWalletHarness({ sats });
  const invoice = await app.control.createInvoice({ amountSats: 2_000n });
  await app.injectFault({ kind: 'interrupted_send', count: 1 });
  const id = await app.sendPayment(invoice);
  return { app: await app.restartApp(), id };
}

test('resumes a Lightning send whose funds are locked', async () => {
  const { app, id } = await interruptSend(10_000n);

  await app.settleWallet();

  expect(app.findTransaction(id)?.status).toBe('completed');
  expect(await app.control.getBalances(app)).toMatchObject({ sats: 7_993n });
});

test('keeps a locked send pending when its resume fails for lack of funds', async () => {
  const { app, id } = await interruptSend(3_000n);

  await app.settleWallet();
  await app.advanceTime(60 * 60_000);

  expect(app.findTransaction(id)?.status).toBe('pending');
});

test('shows a failed Lightning send as awaiting its refund, and then as free of charge', async () => {
  const app = await openWalletHarness({ sats: 10_000n });
  const id = await app.sendPayment(
    await app.control.createInvoice({ amountSats: 2_000n, outcome: 'fail' }),
  );

  await app.advanceTime(300);
  const beforeRefund = app.findTransaction(id);
  await app.settleWallet();

  expect(beforeRefund).toMatchObject({ status: 'failed', isRefundPending: true });
  expect(app.findTransaction(id)).toMatchObject({
    status: 'failed',
    isRefundPending: false,
    feeMinor: 0n,
    changeUnits: { bitcoin: 0n },
  });
});

test('does not take a failed send for the retry of the same invoice', async () => {
  const app = await openWalletHarness({ sats: 10_000n });
  const invoice = await app.control.createInvoice({ amountSats: 2_000n, outcome: 'fail' });
  await (await app.openSecondDevice()).sendPayment(invoice);
  await app.settleWallet();
  await injectSendFault(app, 'unreachable');

  const retryId = await app.sendPayment(invoice);
  await app.settleWallet();

  expect(app.findTransaction(retryId)?.status).toBe('pending');
});

test('does not take an earlier, identical transfer for a send that never arrived', async () => {
  const app = await openWalletHarness({ sats: 10_000n });
  const address = await app.control.createSparkAddress();
  await (await app.openSecondDevice()).sendPayment(address);
  jest.advanceTimersByTime(1_000);
  await injectSendFault(app, 'unreachable');

  const id = await app.sendPayment(address);
  await app.settleWallet();

  expect(app.findTransaction(id)?.status).toBe('pending');
});

test('completes only one of two identical attempts if only one transfer exists', async () => {
  const app = await openWalletHarness({ sats: 10_000n });
  const address = await app.control.createSparkAddress();
  await injectSendFault(app, 'unreachable');
  const firstId = await app.sendPayment(address);
  await app.advanceTime(1_000);
  await injectSendFault(app, 'response_lost');

  const secondId = await app.sendPayment(address);
  await app.settleWallet();

  expect([firstId, secondId].map((id) => app.findTransaction(id)?.status)).toEqual([
    'pending',
    'completed',
  ]);
});

test('does not expire an attempt early when the clock is set forward', async () => {
  const app = await openWalletHarness({ sats: 10_000n });
  await injectSendFault(app, 'unreachable');
  const id = await app.sendPayment(await app.control.createSparkAddress());

  jest.setSystemTime(Date.now() + 24 * 60 * 60_000);
  await app.settleWallet();

  expect(app.findTransaction(id)?.status).toBe('pending');
});

test('does not expire an attempt on a reply from before its deadline', async () => {
  let sleepDurationMs = 0;
  const app = await openWalletHarness({
    sats: 10_000n,
    overrideClient: (client) => ({
      getTransfers: (...params) =>
        client
          .getTransfers(...params)
          .finally(() => jest.setSystemTime(Date.now() + sleepDurationMs)),
    }),
  });
  await injectSendFault(app, 'response_lost');
  await app.injectFault({ kind: 'late_history', delayMs: 200_000 });
  const id = await app.sendPayment(await app.control.createSparkAddress());
  await app.settleWallet();

  sleepDurationMs = 5 * 60_000;
  await app.advanceTime(60_000);

  expect(app.findTransaction(id)?.status).toBe('pending');
});

test('shows one row if the app stops between labelling an attempt and removing it', async () => {
  const app = await openWalletHarness({ sats: 10_000n });
  await injectSendFault(app, 'response_lost');
  const id = await app.sendPayment(await app.control.createSparkAddress());
  jest.spyOn(app.keyValueStore, 'multiRemove').mockRejectedValue(new Error('killed'));
  await expect(app.settleWallet()).rejects.toThrow('killed');

  const restartedApp = await app.restartApp();
  await restartedApp.settleWallet();

  expect(restartedApp.listTransactions()).toMatchObject([
    { id, status: 'completed' },
    { kind: 'receive' },
  ]);
  expect(restartedApp.listStoredKeys('journal')).toEqual([]);
});

test('does not take the payment of one Spark invoice for a send to the same receiver', async () => {
  const app = await openWalletHarness({ sats: 10_000n });
  const invoice = await app.control.createSparkInvoice({ asset: 'sats' });
  await injectSendFault(app, 'response_lost');
  const invoiceId = await app.sendPayment(invoice);
  jest.advanceTimersByTime(1);
  await injectSendFault(app, 'unreachable');

  await app.sendPayment(encodeAddress(decodeAddress(invoice).identityKey));
  await app.settleWallet();

  expect(app.findTransaction(invoiceId)?.status).toBe('completed');
});

test('finds a Lightning send by its payment hash if the provider names no transfer', async () => {
  const app = await openWalletHarness({
    sats: 10_000n,
    overrideClient: (client) => ({
      payLightningInvoice: async (params) => ({
        ...(await client.payLightningInvoice(params)),
        transfer: null,
      }),
    }),
  });

  const id = await app.sendPayment('cafe@example.com');
  await app.settleWallet();

  expect(app.findTransaction(id)?.status).toBe('completed');
});

test('does not report a send as failed because the SDK rolled back its first transfer', async () => {
  const app = await openWalletHarness({
    sats: 10_000n,
    overrideClient: (client) => ({
      async getTransfers() {
        const { transfers, offset } = await client.getTransfers();
        const rolledBackTransfers = transfers
          .filter(({ transferDirection }) => transferDirection === 'OUTGOING')
          .map((send) => ({ ...send, id: 'first', status: 'TRANSFER_STATUS_RETURNED' }));
        return { transfers: [...rolledBackTransfers, ...transfers], offset };
      },
    }),
  });
  await injectSendFault(app, 'response_lost');

  const id = await app.sendPayment('cafe@example.com');
  await app.settleWallet();

  expect(app.findTransaction(id)?.status).toBe('completed');
});
