import { mnemonicToEntropy, validateMnemonic } from 'bip39';

import {
  createEmptyKeystore,
  createKeystoreWithWallet,
} from '../../../../test-support/keystoreFixture';
import { OTHER_WORDS, PHRASE, WORDS } from '../../../../test-support/phrases';
import secureItemsV1 from './secureItemsV1.json';

describe('createWallet', () => {
  test('generates a different valid 12-word phrase each time', async () => {
    const first = await createEmptyKeystore().keystore.createWallet();
    const second = await createEmptyKeystore().keystore.createWallet();

    expect(first.words).toHaveLength(12);
    expect(validateMnemonic(first.words.join(' '))).toBe(true);
    expect(second.words).not.toEqual(first.words);
  });

  test('stores a wallet that unlocks with the same keys, not yet backed up', async () => {
    const { keystore } = createEmptyKeystore();

    const { keys } = await keystore.createWallet();

    expect(await keystore.unlockWithPasskey()).toEqual({
      keys,
      settings: { backedUp: false, lockTimeoutSec: 300 },
    });
  });

  test.each(['cancelled', 'failed', 'no_screen_lock'] as const)(
    'stores nothing if the prompt ends as %s',
    async (code) => {
      const { keystore, authenticate, secureStore } = createEmptyKeystore();
      authenticate.mockResolvedValue(code);

      await expect(keystore.createWallet()).rejects.toMatchObject({ code });

      expect(secureStore.items.size).toBe(0);
      expect(await keystore.readStatus()).toBe('no_wallet');
    },
  );
});

describe('a stored wallet', () => {
  test('appears in neither store as phrase, entropy or seed', async () => {
    const { secureStore, keyValueStore, keys } = await createKeystoreWithWallet();
    const storedText = [...secureStore.items, ...keyValueStore.items].join();

    expect(storedText).not.toContain('sausage');
    for (const secret of [Buffer.from(keys.seed), Buffer.from(mnemonicToEntropy(PHRASE), 'hex')]) {
      expect(storedText).not.toContain(secret.toString('hex'));
      expect(storedText).not.toContain(secret.toString('base64').slice(0, 20));
    }
  });

  test('opens from format version 1', async () => {
    const { keystore } = createEmptyKeystore(new Map(Object.entries(secureItemsV1)));
    const { keys } = await createKeystoreWithWallet();

    expect((await keystore.unlockWithPasskey()).keys).toEqual(keys);
    expect(await keystore.revealPhrase()).toEqual(WORDS);
  });

  test.each(['unlockWithPasskey', 'revealPhrase'] as const)(
    '%s reads nothing until the prompt succeeds',
    async (method) => {
      const { keystore, authenticate, secureStore } = await createKeystoreWithWallet();
      const getItem = jest.spyOn(secureStore, 'getItem');
      authenticate.mockResolvedValue('cancelled');

      await expect(keystore[method]()).rejects.toMatchObject({ code: 'cancelled' });

      expect(getItem).not.toHaveBeenCalled();
    },
  );

  test('keeps changed settings', async () => {
    const { keystore } = await createKeystoreWithWallet();

    await keystore.updateSettings({ lockTimeoutSec: 60 });

    expect((await keystore.unlockWithPasskey()).settings).toEqual({
      backedUp: true,
      lockTimeoutSec: 60,
    });
  });

  test('unlocks with its own phrase and no prompt', async () => {
    const { keystore, authenticate, keys } = await createKeystoreWithWallet();

    expect((await keystore.unlockWithPhrase(WORDS)).keys).toEqual(keys);
    expect(authenticate).not.toHaveBeenCalled();
  });

  test.each(['unlockWithPhrase', 'restoreWallet'] as const)(
    'is untouched by %s with another phrase',
    async (method) => {
      const { keystore } = await createKeystoreWithWallet();

      await expect(keystore[method](OTHER_WORDS)).rejects.toMatchObject({
        code: 'wallet_exists',
        isBackupMissing: false,
      });

      expect(await keystore.revealPhrase()).toEqual(WORDS);
    },
  );

  test('leaves both stores empty when deleted', async () => {
    const { keystore, secureStore, keyValueStore } = await createKeystoreWithWallet();
    keyValueStore.items.set('wallet:1/favourites', '[]');

    await keystore.deleteWallet();

    expect([...secureStore.items, ...keyValueStore.items]).toEqual([]);
  });
});

describe('replaceWallet', () => {
  test("removes the previous wallet's key and records", async () => {
    const { keystore, secureStore, keyValueStore } = await createKeystoreWithWallet();
    keyValueStore.items.set('wallet:1/favourites', '[]');

    await keystore.replaceWallet(OTHER_WORDS);

    expect(await keystore.revealPhrase()).toEqual(OTHER_WORDS);
    expect(secureStore.items.size).toBe(2);
    expect([...keyValueStore.items.keys()]).toEqual(['device/walletId']);
  });

  test('needs the passkey', async () => {
    const { keystore, authenticate } = await createKeystoreWithWallet();
    authenticate.mockResolvedValueOnce('failed');

    await expect(keystore.replaceWallet(OTHER_WORDS)).rejects.toMatchObject({ code: 'failed' });

    expect(await keystore.revealPhrase()).toEqual(WORDS);
  });
});
