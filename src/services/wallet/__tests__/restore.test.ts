import { buildCents } from '../../../../test-support/buildMoney';
import { installFakeClock } from '../../../../test-support/fakeClock';
import { openWalletHarness } from '../../../../test-support/walletHarness';
import type { Transaction } from '../../../domain/history/transaction';

installFakeClock();

async function buildWalletWithHistory() {
  const app = await openWalletHarness({ sats: 100_000n, usdbBaseUnits: 50_000_000n });
  const actions = [
    () => app.sendPayment('cafe@example.com', { amount: buildCents(450n) }),
    () => app.sendPayment('cafe@example.com', { balance: 'bitcoin' }),
    async () =>
      app.sendPayment(await app.control.createSparkAddress(), { amount: buildCents(100n) }),
    () => app.convertFunds({ from: 'cash', amountMinor: 1_000n }),
    () => app.convertFunds({ from: 'bitcoin', amountMinor: 20_000n }),
    () => app.control.consolidateTokenOutputs(app),
    () => app.injectFault({ kind: 'swap_refund', count: 1 }),
    () => app.convertFunds({ from: 'bitcoin', amountMinor: 5_000n }),
  ];
  for (const runAction of actions) {
    await runAction();
    await app.settleWallet();
  }
  return app;
}

function pickRestoredFields({
  kind,
  balance,
  amountMinor,
  feeMinor,
  status,
  createdAt,
  output,
}: Transaction) {
  return { kind, balance, amountMinor, feeMinor, status, createdAt, output };
}

function sumChanges(transactions: Transaction[]) {
  return {
    sats: transactions.reduce((sum, { changeUnits }) => sum + changeUnits.bitcoin, 0n),
    usdbBaseUnits: transactions.reduce((sum, { changeUnits }) => sum + changeUnits.cash, 0n),
  };
}

test('gives the same rows as the first device', async () => {
  const app = await buildWalletWithHistory();
  const restoredApp = await app.openSecondDevice();

  await restoredApp.settleWallet();

  expect(app.listTransactions()).toHaveLength(8);
  expect(restoredApp.listTransactions().map(pickRestoredFields)).toEqual(
    app.listTransactions().map(pickRestoredFields),
  );
});

test("gives rows that add up to the balances without Orchestra's look-up", async () => {
  const restoredApp = await (await buildWalletWithHistory()).openSecondDevice();
  await restoredApp.injectFault({ kind: 'lookup_unavailable' });

  await restoredApp.settleWallet();

  expect(sumChanges(restoredApp.listTransactions())).toEqual(
    await restoredApp.control.getBalances(restoredApp),
  );
});

test('discloses none of its own plain sends to Orchestra', async () => {
  const app = await openWalletHarness({ sats: 10_000n });

  await app.sendPayment(await app.control.createSparkAddress());
  await app.settleWallet();

  expect(app.serviceFetch).not.toHaveBeenCalled();
});

test('shows the balances and the newest rows first, and finishes after a restart', async () => {
  const app = await openWalletHarness();
  await app.control.seedHistory({ wallet: app.wallet, rowCount: 400 });

  await app.services.sync.refreshWallet();
  const restartedApp = await app.restartApp();
  await restartedApp.settleWallet();

  expect(app.getSnapshot()).toMatchObject({
    balances: expect.anything(),
    restoredTransferCount: 40,
  });
  expect(restartedApp.getSnapshot().restoredTransferCount).toBeUndefined();
  expect(sumChanges(restartedApp.listTransactions())).toEqual(await app.control.getBalances(app));
});
