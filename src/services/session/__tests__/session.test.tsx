import { createDevDependencies } from '../../../../dev/createDevDependencies';
import { buildDevOrigins, LOOPBACK_HOST } from '../../../../dev/devOrigins';
import { createFakeDevice } from '../../../../dev/fakes/device/createFakeDevice';
import { DeviceStore } from '../../../../dev/fakes/device/deviceStore';
import { createMemoryKeyValueStore } from '../../../../test-support/memoryKeyValueStore';
import { PHRASE } from '../../../../test-support/phrases';
import { Session, type UnlockedState } from '../session';

async function createUnlockedSession() {
  const store = new DeviceStore();
  const secureStore = createMemoryKeyValueStore();
  const keyValueStore = createMemoryKeyValueStore();
  const fetch = jest.fn().mockRejectedValue(new TypeError('offline'));
  const device = createFakeDevice({ store, secureStore });
  const session = new Session(
    createDevDependencies({ device, keyValueStore }, buildDevOrigins(LOOPBACK_HOST), fetch),
  );
  await session.load();
  await session.createWallet();
  const closeServices = jest.spyOn((session.getState() as UnlockedState).services, 'close');
  return { session, store, secureStore, keyValueStore, fetch, closeServices };
}

afterEach(() => jest.useRealTimers());

test('creates, locks and unlocks without the network', async () => {
  const { session, fetch } = await createUnlockedSession();

  await session.lock();
  await session.unlock();

  expect(session.getState()).toMatchObject({ status: 'unlocked', newPhrase: undefined });
  expect(fetch).not.toHaveBeenCalled();
});

test('locking drops the wallet at once and then closes its services', async () => {
  const { session, closeServices } = await createUnlockedSession();

  const locking = session.lock();
  expect(session.getState()).toEqual({ status: 'locked' });

  await locking;
  expect(closeServices).toHaveBeenCalledTimes(1);
});

test('a changed lock timeout applies to the open session', async () => {
  const { session, store } = await createUnlockedSession();
  await session.updateSettings({ lockTimeoutSec: 60 });
  jest.useFakeTimers();

  store.update({ appStatus: 'background' });
  jest.advanceTimersByTime(60_000);
  store.update({ appStatus: 'active' });

  expect(session.getState().status).toBe('locked');
});

test('a settings write that ends after a lock does not reopen the wallet', async () => {
  const { session } = await createUnlockedSession();

  await Promise.all([session.updateSettings({ backedUp: true }), session.lock()]);

  expect(session.getState()).toEqual({ status: 'locked' });
});

test('deleting empties both stores, including what the services write as they close', async () => {
  const { session, secureStore, keyValueStore, closeServices } = await createUnlockedSession();
  closeServices.mockImplementation(async () => {
    await new Promise(setImmediate);
    await keyValueStore.setItem('wallet:1/balances', '{}');
  });

  await session.deleteWallet();

  expect(closeServices).toHaveBeenCalled();
  expect([...secureStore.items, ...keyValueStore.items]).toEqual([]);
  expect(session.getState()).toEqual({ status: 'no_wallet' });
});

test('deleting resets the preferences', async () => {
  const { session } = await createUnlockedSession();
  await session.preferences.update({ paymentAuthThresholdCents: null });

  await session.deleteWallet();

  expect(session.preferences.getValue().paymentAuthThresholdCents).toBe(10_000n);
});

test('replacing the wallet resets the preferences', async () => {
  const { session } = await createUnlockedSession();
  await session.preferences.update({ paymentAuthThresholdCents: null });
  await session.lock();

  await session.replaceWallet(PHRASE.split(' '));

  expect(session.preferences.getValue().paymentAuthThresholdCents).toBe(10_000n);
});

test('a failed deletion is reported and leaves a wallet that unlocks', async () => {
  const { session, secureStore } = await createUnlockedSession();
  jest.spyOn(secureStore, 'multiRemove').mockRejectedValue(new Error('keychain busy'));

  await session.deleteWallet();
  expect(session.getState()).toEqual({ status: 'locked', hasDeletionFailed: true });

  await session.unlock();
  expect(session.getState().status).toBe('unlocked');
});

test('deleting the wallet removes a recent export', async () => {
  const { session, store } = await createUnlockedSession();
  store.append('sharedFiles', { name: 'history.csv', mimeType: 'text/csv', content: 'a,b' });

  await session.deleteWallet();

  expect(store.getState().sharedFiles).toEqual([]);
});
