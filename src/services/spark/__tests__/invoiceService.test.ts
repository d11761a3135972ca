import { installFakeClock } from '../../../../test-support/fakeClock';
import { openWalletHarness } from '../../../../test-support/walletHarness';

installFakeClock();

test('reports an invoice as paid only after its payment', async () => {
  const { services, control } = await openWalletHarness();
  const { id, encoded } = await services.invoices.createInvoice(2_100n);
  const wasPaidBefore = await services.invoices.isInvoicePaid(id);

  await control.payInvoice({ invoice: encoded });
  await control.settlePayments();

  expect([wasPaidBefore, await services.invoices.isInvoicePaid(id)]).toEqual([false, true]);
});

test('does not ask the SDK to embed the Spark address in an invoice', async () => {
  const createLightningInvoice = jest.fn();
  const { services } = await openWalletHarness({
    overrideClient: (client) => ({
      createLightningInvoice: createLightningInvoice.mockImplementation(
        client.createLightningInvoice,
      ),
    }),
  });

  await services.invoices.createInvoice(2_100n, 'Tea');

  expect(createLightningInvoice).toHaveBeenCalledWith({
    amountSats: 2_100,
    memo: 'Tea',
    expirySeconds: 3_600,
  });
});

test("removes bidirectional characters from a receipt's memo", async () => {
  const app = await openWalletHarness();
  const { encoded, paymentHash } = await app.services.invoices.createInvoice(2_100n, 'Tea\u202E');

  await app.control.payInvoice({ invoice: encoded });
  await app.settleWallet();

  expect(app.listTransactions()).toMatchObject([
    { kind: 'receive', memo: 'Tea', externalRef: paymentHash },
  ]);
});
