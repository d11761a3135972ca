import { installFakeClock, openWalletHarness } from '../../../../test-support/walletHarness';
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
