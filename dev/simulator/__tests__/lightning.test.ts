import { createTestNetwork } from './createTestNetwork';

async function startPayment(invoiceOptions = {}, sats = 10_000n) {
  const network = await createTestNetwork({ sats });
  const invoice = await network.control.createInvoice({ amountSats: 1_000n, ...invoiceOptions });
  const params = { invoice, maxFeeSats: 5, idempotencyKey: 'first' };
  const request = await network.client.payLightningInvoice(params);
  const getStatus = async () =>
    (await network.client.getTransfer(request.transfer.sparkId)).userRequest.status;
  return { ...network, invoice, params, request, getStatus };
}

async function interruptPayment() {
  const network = await createTestNetwork({ sats: 10_000n });
  const { control, client, wallet } = network;
  const invoice = await control.createInvoice({ amountSats: 1_000n });
  const params = { invoice, maxFeeSats: 5, idempotencyKey: 'first' };
  await control.injectFault({ wallet, kind: 'interrupted_send', count: 1 });
  await expect(client.payLightningInvoice(params)).rejects.toThrow('UNAVAILABLE');
  return { ...network, invoice, params };
}

test('a send returns before it settles', async () => {
  const { request, getStatus, advanceClock } = await startPayment();
  expect(request.status).toBe('LIGHTNING_PAYMENT_INITIATED');

  advanceClock();

  expect(await getStatus()).toBe('TRANSFER_COMPLETED');
});

test('a send debits amount and fee, and pays the amount', async () => {
  const { control, wallet, invoice } = await startPayment();

  await control.settlePayments();

  expect(await control.getWallet({ wallet })).toMatchObject({ sats: 8_995n, lockedSats: 0n });
  expect(await control.getInvoice({ invoice })).toMatchObject({ paidSats: 1_000n });
});

test.each([
  ['fails to route', { outcome: 'fail' }],
  ['has expired', { expirySec: 60, ageSec: 61 }],
])('returns amount and fee when the invoice %s', async (_name, invoiceOptions) => {
  const { control, wallet, getStatus, advanceClock } = await startPayment(invoiceOptions);

  advanceClock();

  expect(await getStatus()).toBe('USER_SWAP_RETURNED');
  expect((await control.getBalances({ wallet })).sats).toBe(10_000n);
});

test('a held payment stays pending until its invoice is released', async () => {
  const { control, invoice, getStatus, advanceClock } = await startPayment({ outcome: 'hold' });
  advanceClock(86_400_000);
  expect(await getStatus()).toBe('LIGHTNING_PAYMENT_INITIATED');

  await control.releaseInvoice({ invoice });

  expect(await getStatus()).toBe('TRANSFER_COMPLETED');
});

test('a repeated idempotency key returns the first request and debits nothing', async () => {
  const { client, control, wallet, params, request } = await startPayment();

  expect(await client.payLightningInvoice(params)).toMatchObject({ id: request.id });
  expect((await control.getBalances({ wallet })).sats).toBe(8_995n);
});

test('a repeated idempotency key fails if the balance no longer covers the payment', async () => {
  const { client, params } = await startPayment({}, 1_500n);

  await expect(client.payLightningInvoice(params)).rejects.toThrow('exceeds available balance');
});

test('refuses a second payment of an invoice under another idempotency key', async () => {
  const { client, control, invoice, params } = await startPayment();

  const payment = client.payLightningInvoice({ ...params, idempotencyKey: 'second' });

  await expect(payment).rejects.toMatchObject({ originalError: { code: 6 } });
  expect(await control.getInvoice({ invoice })).toMatchObject({ attemptCount: 2 });
});

test.each([
  [{ amountSats: 1_000n }, { maxFeeSats: 4 }, 'maxFeeSats does not cover fee estimate'],
  [{ amountSats: 1_000n }, { maxFeeSats: 5, amountSatsToSend: 1_000 }, 'can only specify'],
  [{}, { maxFeeSats: 5 }, 'must specify amountSatsToSend'],
])('rejects invalid payment parameters (%#)', async (invoiceOptions, params, message) => {
  const { client, control } = await createTestNetwork({ sats: 10_000n });
  const invoice = await control.createInvoice(invoiceOptions);

  await expect(client.payLightningInvoice({ invoice, ...params })).rejects.toThrow(message);
});

test('an interrupted send resumes under the same idempotency key', async () => {
  const { client, control, wallet, invoice, params, advanceClock } = await interruptPayment();

  await client.payLightningInvoice(params);
  advanceClock();

  expect(await control.getInvoice({ invoice })).toMatchObject({ paidSats: 1_000n });
  expect((await control.getBalances({ wallet })).sats).toBe(8_995n);
});

test('an interrupted send locks its funds for 16 days', async () => {
  const { control, wallet, advanceClock } = await interruptPayment();

  advanceClock(16 * 86_400_000 - 1);
  expect((await control.getBalances({ wallet })).sats).toBe(8_995n);
  advanceClock(1);
  expect((await control.getBalances({ wallet })).sats).toBe(10_000n);
});

test('a completed send is not returned when its lock would have expired', async () => {
  const { control, wallet, advanceClock } = await startPayment();

  advanceClock(17 * 86_400_000);

  expect((await control.getBalances({ wallet })).sats).toBe(8_995n);
});

test('one wallet pays the invoice of another', async () => {
  const { client, connectWallet, advanceClock } = await createTestNetwork({ sats: 10_000n });
  const { client: receiver } = await connectWallet();
  const request = await receiver.createLightningInvoice({ amountSats: 0, memo: 'Lunch' });
  const invoice = request.invoice.encodedInvoice;

  await client.payLightningInvoice({ invoice, maxFeeSats: 7, amountSatsToSend: 2_000 });
  advanceClock();

  expect((await receiver.getTransfers()).transfers).toMatchObject([
    {
      transferDirection: 'INCOMING',
      totalValue: 2_000,
      userRequest: { id: request.id, status: 'TRANSFER_COMPLETED', invoice: { memo: 'Lunch' } },
    },
  ]);
});

test('a leaf swap keeps a receipt unavailable for a moment', async () => {
  const { client, control, wallet, advanceClock } = await createTestNetwork();

  await control.payInvoice({ invoice: await control.createInvoice({ wallet, amountSats: 500n }) });

  expect((await client.getBalance()).satsBalance).toMatchObject({ available: 0n, owned: 500n });
  advanceClock();
  expect((await client.getBalance()).satsBalance).toMatchObject({ available: 500n, owned: 500n });
});
