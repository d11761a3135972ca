import { installFakeClock } from '../../../../test-support/fakeClock';
import { openWalletHarness } from '../../../../test-support/walletHarness';
import type { SparkClient } from '../sparkSdk';

installFakeClock();

/** Without an event stream, the real SDK keeps counting spent leaves as owned. */
function keepSpentLeavesOwned(client: SparkClient) {
  return {
    async getBalance() {
      const balance = await client.getBalance();
      return { ...balance, satsBalance: { ...balance.satsBalance, owned: 10_000n } };
    },
  };
}

test('rounds Digital Cash down and ignores other tokens', async () => {
  const app = await openWalletHarness({ usdbBaseUnits: 1_239_999n });
  await app.control.fundWallet({ wallet: app.wallet, unrelatedTokenBaseUnits: 5_000_000n });

  await app.settleWallet();

  expect(app.getSnapshot().balances?.cash.amountMinor).toBe(123n);
  expect(app.listTransactions()).toHaveLength(1);
});

test('does not dip during a leaf swap', async () => {
  const app = await openWalletHarness({ sats: 10_000n });
  await app.control.startLeafSwap({ wallet: app.wallet, sats: 4_000n, durationMs: 10_000 });

  await app.advanceTime(1_000);

  expect(app.getSnapshot().balances?.bitcoin.amountMinor).toBe(10_000n);
});

test('leaves out a pending Lightning send, also after a restart', async () => {
  const app = await openWalletHarness({ sats: 10_000n });
  await app.sendPayment(await app.control.createInvoice({ amountSats: 2_000n, outcome: 'hold' }));

  const restartedApp = await app.restartApp();
  await restartedApp.advanceTime(0);

  expect(restartedApp.getSnapshot().balances?.bitcoin.amountMinor).toBe(7_993n);
});

test('leaves out completed Lightning sends that the SDK still counts as owned', async () => {
  const app = await openWalletHarness({ sats: 10_000n, overrideClient: keepSpentLeavesOwned });

  for (const amountSats of [2_000n, 1_000n]) {
    await app.sendPayment(await app.control.createInvoice({ amountSats }));
    await app.advanceTime(1_000);
  }

  expect(app.getSnapshot().balances?.bitcoin.amountMinor).toBe(6_988n);
});

test('leaves out what another device spent once no leaf swap can explain it', async () => {
  const app = await openWalletHarness({ sats: 6_000n, overrideClient: keepSpentLeavesOwned });

  await app.advanceTime(0);
  await app.advanceTime(30_000);

  expect(app.getSnapshot().balances?.bitcoin.amountMinor).toBe(6_000n);
});

/** Without an event stream, the real SDK keeps the leaves of a send locked until its next sync. */
function keepSentLeavesLocked(client: SparkClient): Partial<SparkClient> {
  let areLeavesLocked = false;
  return {
    experimental_syncWallet: async () => void (areLeavesLocked = false),
    async payLightningInvoice(params) {
      if (areLeavesLocked) throw new Error('Total target amount exceeds available balance');
      areLeavesLocked = true;
      return client.payLightningInvoice(params);
    },
  };
}

test('can spend the sats that a failed Lightning send has returned', async () => {
  const app = await openWalletHarness({ sats: 10_000n, overrideClient: keepSentLeavesLocked });
  await app.sendPayment(await app.control.createInvoice({ amountSats: 9_000n, outcome: 'fail' }));
  await app.settleWallet();

  const id = await app.sendPayment(await app.control.createInvoice({ amountSats: 9_000n }));
  await app.settleWallet();

  expect(app.findTransaction(id)?.status).toBe('completed');
});
