import { buildCents, buildSats } from '../../../../test-support/buildMoney';
import { type openWalletHarness } from '../../../../test-support/walletHarness';

type Harness = Awaited<ReturnType<typeof openWalletHarness>>;

export const FUNDS = { sats: 100_000n, usdbBaseUnits: 20_000_000n };

/** Every way to pay, with the exact debit of each. */
export const PAYMENT_ROUTES = [
  {
    route: 'an invoice from Bitcoin',
    createPayee: (app: Harness) => app.control.createInvoice({ amountSats: 2_000n }),
    request: { balance: 'bitcoin' },
    debit: { sats: 2_007n, usdbBaseUnits: 0n },
  },
  {
    route: 'an invoice without an amount',
    createPayee: (app: Harness) => app.control.createInvoice(),
    request: { amount: buildSats(2_000n) },
    debit: { sats: 2_007n, usdbBaseUnits: 0n },
  },
  {
    route: 'an invoice from Digital Cash',
    createPayee: (app: Harness) => app.control.createInvoice({ amountSats: 2_000n }),
    request: { balance: 'cash' },
    debit: { sats: 0n, usdbBaseUnits: 1_301_304n },
  },
  {
    route: 'a Spark address from Bitcoin',
    createPayee: (app: Harness) => app.control.createSparkAddress(),
    request: { balance: 'bitcoin', amount: buildSats(2_000n) },
    debit: { sats: 2_000n, usdbBaseUnits: 0n },
  },
  {
    route: 'a Spark address from Digital Cash',
    createPayee: (app: Harness) => app.control.createSparkAddress(),
    request: { amount: buildCents(250n) },
    debit: { sats: 0n, usdbBaseUnits: 2_500_000n },
  },
  {
    route: 'a Spark invoice in sats',
    createPayee: (app: Harness) => app.control.createSparkInvoice({ asset: 'sats', memo: 'Tea' }),
    request: { amount: buildSats(2_000n) },
    debit: { sats: 2_000n, usdbBaseUnits: 0n },
  },
  {
    route: 'a Spark invoice in USDB',
    createPayee: (app: Harness) =>
      app.control.createSparkInvoice({ asset: 'usdb', amount: 2_500_001n, expirySec: 3_600 }),
    request: {},
    debit: { sats: 0n, usdbBaseUnits: 2_500_001n },
  },
] as const;

export async function readDebit(app: Harness) {
  const { sats, usdbBaseUnits } = await app.control.getBalances(app);
  return { sats: FUNDS.sats - sats, usdbBaseUnits: FUNDS.usdbBaseUnits - usdbBaseUnits };
}

export async function injectSendFault(
  app: Harness,
  kind: 'refused' | 'unreachable' | 'response_lost' | 'retry_rejected',
) {
  for (const operation of ['payLightningInvoice', 'transfer', 'transferTokens'] as const) {
    await app.injectFault({ kind, operation, count: 1 });
  }
}
