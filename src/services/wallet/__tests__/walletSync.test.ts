import { installFakeClock } from '../../../../test-support/fakeClock';
import { openWalletHarness } from '../../../../test-support/walletHarness';
import { HistoryRecords } from '../../history/historyRecords';

installFakeClock();

async function openSyncedWallet(rowCount = 0) {
  const app = await openWalletHarness();
  await app.control.seedHistory({ wallet: app.wallet, rowCount });
  await app.control.fundWallet({ wallet: app.wallet, sats: 10_000n });
  await app.settleWallet();
  return app;
}

test('knows no balance and no history before the first sync', async () => {
  const app = await openWalletHarness({ sats: 10_000n });

  await app.services.sync.loadStoredHistory();

  expect(app.getSnapshot()).not.toHaveProperty('balances');
  expect(app.getSnapshot()).not.toHaveProperty('transactions');
});

test('shows the stored balances and recent rows at unlock, without a request', async () => {
  const app = await (await openSyncedWallet()).restartApp();

  expect(app.getSnapshot()).toMatchObject({
    balances: { bitcoin: { amountMinor: 10_000n } },
    recentTransactions: [{ amountMinor: 10_000n }],
  });
  expect(app.sdkFetch).not.toHaveBeenCalled();
});

test.each(['unreachable', 'refused'] as const)(
  'keeps the balances when the network is %s',
  async (kind) => {
    const app = await openSyncedWallet();
    await app.injectFault({ kind });

    await expect(app.advanceTime(0)).rejects.toMatchObject({ code: `network_${kind}` });

    expect(app.getSnapshot()).toMatchObject({
      isNetworkReachable: false,
      balances: { bitcoin: { amountMinor: 10_000n } },
    });
  },
);

test('changes no state and writes nothing when a poll finds nothing new', async () => {
  const app = await (await openSyncedWallet(60)).restartApp();
  await app.services.sync.loadStoredHistory();
  const { balances, transactions, recentTransactions } = app.getSnapshot();
  const setItem = jest.spyOn(app.keyValueStore, 'setItem');

  await app.services.sync.refreshWallet();

  expect(app.getSnapshot().balances).toBe(balances);
  expect(app.getSnapshot().transactions).toBe(transactions);
  expect(app.getSnapshot().recentTransactions).toBe(recentTransactions);
  expect(setItem.mock.calls.filter(([key]) => !key.endsWith('summary'))).toEqual([]);
});

test('takes as many requests for one new transfer among 600 as among 60', async () => {
  const requestCounts = [];
  for (const rowCount of [60, 600]) {
    const app = await openSyncedWallet(rowCount);
    await app.control.fundWallet({ wallet: app.wallet, usdbBaseUnits: 1_000_000n });
    app.sdkFetch.mockClear();

    await app.advanceTime(1_000);
    requestCounts.push(app.sdkFetch.mock.calls.length);
  }

  expect(requestCounts[1]).toBe(requestCounts[0]);
});

test('leaves no gap when several pages arrive between two syncs', async () => {
  const app = await openSyncedWallet(60);
  const rowCountBefore = app.listTransactions().length;
  for (let index = 0; index < 130; index += 1) {
    jest.advanceTimersByTime(1_000);
    await app.control.fundWallet({ wallet: app.wallet, sats: 1n, usdbBaseUnits: 10_000n });
  }

  await app.settleWallet();

  expect(app.listTransactions()).toHaveLength(rowCountBefore + 260);
});

test('settles a pending payment that newer rows have pushed off the newest page', async () => {
  const app = await openSyncedWallet();
  const invoice = await app.control.createInvoice({ amountSats: 500n, outcome: 'hold' });
  const id = await app.sendPayment(invoice);
  for (let index = 0; index < 25; index += 1) {
    await app.control.fundWallet({ wallet: app.wallet, sats: 1n });
    await app.advanceTime(1_000);
  }

  await app.control.releaseInvoice({ invoice });
  await app.settleWallet();

  expect(app.findTransaction(id)?.status).toBe('completed');
});

test('announces a payment that arrives, and none from the first sync', async () => {
  const app = await openSyncedWallet();
  const receiptAfterFirstSync = app.getSnapshot().latestReceipt;

  await app.control.fundWallet({ wallet: app.wallet, sats: 21n });
  await app.advanceTime(1_000);

  expect(receiptAfterFirstSync).toBeUndefined();
  expect(app.getSnapshot().latestReceipt).toMatchObject({ amountMinor: 21n });
});

test('awaits a result only for the first minute of a pending payment', async () => {
  const app = await openSyncedWallet();
  await app.sendPayment(await app.control.createInvoice({ amountSats: 500n, outcome: 'hold' }));
  const wasAwaitingResult = app.services.sync.isAwaitingResult;

  await app.advanceTime(60_000);

  expect([wasAwaitingResult, app.services.sync.isAwaitingResult]).toEqual([true, false]);
});

test('keeps a private note across a restart', async () => {
  const app = await openSyncedWallet();
  await app.services.saveNote(app.listTransactions()[0].id, 'From Gran');

  const restartedApp = await app.restartApp();
  await restartedApp.services.sync.loadStoredHistory();

  expect(restartedApp.listTransactions()).toMatchObject([{ note: 'From Gran' }]);
});

test('publishes no partial history when a note is saved while the records load', async () => {
  const app = await (await openSyncedWallet()).restartApp();
  const { multiGet } = app.keyValueStore;
  jest.spyOn(app.keyValueStore, 'multiGet').mockImplementation(async (keys) => {
    if (keys[0].includes('/transfers/')) await new Promise(setImmediate);
    return multiGet(keys);
  });
  const loading = app.services.sync.loadStoredHistory();

  await app.services.saveNote(app.getSnapshot().recentTransactions[0].id, 'From Gran');

  expect(app.getSnapshot().recentTransactions).toMatchObject([{ note: 'From Gran' }]);
  await loading;
});

test.each(['transfers', 'feeds', 'swaps', 'summary'])(
  'rebuilds a damaged %s record from the network',
  async (name) => {
    const app = await openSyncedWallet(150);
    app.keyValueStore.items.set(app.listStoredKeys(name).at(-1), '{"version":1,"data":[{');

    const restartedApp = await app.restartApp();
    await restartedApp.settleWallet();

    expect(restartedApp.listTransactions()).toEqual(app.listTransactions());
  },
);

test('reports a damaged journal entry and never overwrites it', async () => {
  const app = await openSyncedWallet();
  await app.sendPayment('cafe@example.com');
  const [journalKey] = app.listStoredKeys('journal');
  app.keyValueStore.items.set(journalKey, 'damaged');

  const restartedApp = await app.restartApp();
  await restartedApp.sendPayment('shop@example.com');
  await restartedApp.settleWallet();

  expect(restartedApp.getSnapshot().damagedRecordCount).toBe(1);
  expect(app.keyValueStore.items.get(journalKey)).toBe('damaged');
});

test('pays no invoice while the journal cannot be read', async () => {
  const previousApp = await openWalletHarness({ sats: 10_000n });
  await previousApp.sendPayment('cafe@example.com');
  const app = await previousApp.restartApp();
  jest.spyOn(app.keyValueStore, 'multiGet').mockRejectedValue(new Error('I/O error'));

  await expect(app.sendPayment('cafe@example.com')).rejects.toMatchObject({
    code: 'storage_failed',
  });
});

test('writes nothing after it is closed, even when a reply arrives late', async () => {
  const app = await openWalletHarness({
    sats: 10_000n,
    overrideClient: (client) => ({
      getTransfers: () => app.services.close().then(() => client.getTransfers()),
    }),
  });

  await expect(app.advanceTime(0)).rejects.toThrow();

  expect(app.keyValueStore.items.size).toBe(0);
});

test('keeps the identity of a labelled row when another payment arrives', async () => {
  const app = await openSyncedWallet();
  await app.sendPayment(await app.control.createInvoice({ amountSats: 2_000n }));
  await app.settleWallet();
  const findSend = () => app.getSnapshot().transactions.find(({ kind }) => kind === 'send');
  const previousRow = findSend();

  await app.control.fundWallet({ wallet: app.wallet, sats: 500n });
  await app.settleWallet();

  expect(app.getSnapshot().transactions).toHaveLength(3);
  expect(findSend()).toBe(previousRow);
});

test('rebuilds a labelled row when its transfer changes and its label does not', async () => {
  const app = await openSyncedWallet();
  const id = await app.sendPayment(await app.control.createInvoice({ amountSats: 2_000n }));
  await app.settleWallet();
  const records = new HistoryRecords(app.services.store);
  await records.load();
  const { transferId } = records.labels.rows.get(id);
  const findStatus = () => records.getHistory().find((row) => row.id === id).status;
  expect(findStatus()).toBe('completed');

  await records.transfers.updateRow(transferId, { status: 'failed' });

  expect(findStatus()).toBe('failed');
});
