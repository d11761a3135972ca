import { buildCents, buildSats } from '../../../../test-support/buildMoney';
import { createEmptyKeystore } from '../../../../test-support/keystoreFixture';
import { PHRASE } from '../../../../test-support/phrases';
import { createStubBackend } from '../../../../test-support/stubBackend';
import { WALLET_CONFIG } from '../../../../test-support/walletHarness';
import { HistoryRecords } from '../../history/historyRecords';
import { PreferencesStore } from '../../session/preferences';
import { DISMISSED_DAMAGE_COUNT_RECORDS } from '../../wallet/dismissedDamageCount';
import { openWallet } from '../../wallet/openWallet';
import { encodeRecord } from '../recordFormat';
// What release 1.0 stored. Every later release must open it, so no record in it may change.
import fixture from './formatVersion1.json';

/** Unlocks the stored wallet on a phone that cannot reach the wallet network. */
async function openFixture() {
  const { keystore, keyValueStore } = createEmptyKeystore(
    new Map(Object.entries(fixture.secureStorage)),
  );
  for (const [key, text] of Object.entries(fixture.asyncStorage)) {
    keyValueStore.items.set(key, text);
  }
  const { keys, settings } = await keystore.unlockWithPasskey();
  const { fetch, requests } = createStubBackend();
  const loadSparkSdk = () => Promise.reject(new Error('offline'));
  const services = await openWallet(keys, {
    config: WALLET_CONFIG,
    fetch,
    keyValueStore,
    loadSparkSdk,
  });
  return { keystore, keyValueStore, settings, services, requests };
}

test('opens the seed and its settings', async () => {
  const { keystore, settings } = await openFixture();

  expect((await keystore.revealPhrase()).join(' ')).toBe(PHRASE);
  expect(settings).toEqual({ backedUp: true, lockTimeoutSec: 300 });
});

test('tells a lost seed from a first launch', async () => {
  const { keystore, keyValueStore } = createEmptyKeystore();
  keyValueStore.items.set('device/walletId', fixture.asyncStorage['device/walletId']);

  expect(await keystore.readStatus()).toBe('seed_unreadable');
});

test("opens Home's balances and recent transactions", async () => {
  const { balances, recentTransactions } = (await openFixture()).services.snapshot.getValue();

  expect(balances).toEqual({ cash: buildCents(5_168n), bitcoin: buildSats(75_985n) });
  expect(recentTransactions).toHaveLength(5);
});

test('opens the history, with its pending payments, labels and notes', async () => {
  const { services } = await openFixture();

  await services.sync.loadStoredHistory();

  expect(services.snapshot.getValue().transactions).toMatchObject([
    { kind: 'send', status: 'pending', amountMinor: 250n },
    { kind: 'send', status: 'pending', amountMinor: 3_000n, feeMinor: 10n },
    { kind: 'convert', status: 'pending', amountMinor: 999n, output: buildSats(15_369n) },
    { kind: 'convert', status: 'completed', amountMinor: 19_980n, feeMinor: 20n },
    { kind: 'send', status: 'completed', amountMinor: 130n, memo: 'Books' },
    { kind: 'send', counterparty: 'cafe@example.com', memo: 'Table 4', note: 'Lunch with Zoë' },
    { kind: 'receive', status: 'completed', amountMinor: 100_000n, memo: 'Birthday' },
    { kind: 'card_topup', status: 'pending', amountMinor: 2_500n },
    { kind: 'chain_topup', status: 'completed', counterparty: 'USDT on Tron' },
  ]);
});

test.each([
  ['journal', 'attempts'],
  ['labels', 'labels'],
  ['notes', 'notes'],
  ['transfers', 'transfers'],
  ['feeds', 'feedPositions'],
  ['swaps', 'swapLookups'],
  ['top-ups', 'topUps'],
] as const)('keeps every field of every %s row', async (recordName, tableName) => {
  const records = new HistoryRecords((await openFixture()).services.store);
  const storedRows = Object.entries(fixture.asyncStorage)
    .filter(([key]) => key.includes(`/${recordName}/`))
    .flatMap(([, text]) => JSON.parse(text).data);

  await records.load();

  expect(storedRows).not.toHaveLength(0);
  expect(JSON.parse(encodeRecord(records[tableName].listRows())).data).toMatchObject(storedRows);
});

test('resumes polling the pending swap', async () => {
  const { services, requests } = await openFixture();
  await services.sync.loadStoredHistory();

  await Promise.allSettled([services.sync.refreshWallet(), new Promise(setImmediate)]);

  expect(requests).toMatchObject([
    { query: { quoteId: 'q_e0d1a33e-e41e-707a-81a3-fb89a8f1da8a' } },
  ]);
});

test('opens the Favourites', async () => {
  const { services } = await openFixture();

  expect((await services.favourites.listFavourites()).favourites).toMatchObject([
    { name: 'Café', target: 'cafe@example.com', balance: 'bitcoin', lastAmountMinor: 1_000n },
  ]);
});

test('opens the Lightning address and the last price', async () => {
  const { lightningAddress, prices } = (await openFixture()).services;

  expect(await lightningAddress.getAddress()).toEqual({
    username: 'sample_user',
    domain: 'example.org',
  });
  expect(await prices.readStoredPrice('USD')).toMatchObject({ price: '65000.12' });
});

test('opens the preferences', async () => {
  const preferences = new PreferencesStore((await openFixture()).keyValueStore);

  await preferences.load();

  expect(preferences.getValue()).toMatchObject({
    appearance: 'dark',
    bitcoinUnit: 'btc',
    estimateCurrency: 'EUR',
    isBalanceHidden: true,
    paymentAuthThresholdCents: 5_000n,
  });
});

test.each([
  ['history', 2],
  ['favourites', 1],
] as const)('opens the dismissed damage count of %s', async (group, expectedCount) => {
  const { store } = (await openFixture()).services;

  expect(await store.readCache(DISMISSED_DAMAGE_COUNT_RECORDS[group])).toBe(expectedCount);
});
