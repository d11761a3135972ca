import { createMemoryKeyValueStore } from '../../../../test-support/memoryKeyValueStore';
import { PreferencesStore } from '../preferences';

test.each([0n, 2_500n, null])(
  'keeps a payment threshold of %s across a restart',
  async (paymentAuthThresholdCents) => {
    const keyValueStore = createMemoryKeyValueStore();
    const changes = { paymentAuthThresholdCents, isBalanceHidden: true };
    await new PreferencesStore(keyValueStore).update(changes);
    const restarted = new PreferencesStore(keyValueStore);

    await restarted.load();

    expect(restarted.getValue()).toMatchObject(changes);
  },
);

test('falls back to the defaults if the record is damaged', async () => {
  const store = new PreferencesStore(
    createMemoryKeyValueStore(new Map([['device/preferences', '{']])),
  );

  await store.load();

  expect(store.getValue()).toEqual({
    appearance: 'system',
    bitcoinUnit: 'sats',
    estimateCurrency: 'USD',
    isBalanceHidden: false,
    paymentAuthThresholdCents: 10_000n,
  });
});

test('applies a change at once and undoes it if it cannot be stored', async () => {
  const keyValueStore = createMemoryKeyValueStore();
  jest.spyOn(keyValueStore, 'setItem').mockRejectedValue(new Error('disk full'));
  const store = new PreferencesStore(keyValueStore);

  const update = store.update({ appearance: 'dark' });
  expect(store.getValue().appearance).toBe('dark');

  await expect(update).rejects.toThrow('disk full');
  expect(store.getValue().appearance).toBe('system');
});
