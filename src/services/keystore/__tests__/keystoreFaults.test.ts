import {
  createEmptyKeystore,
  createKeystoreWithWallet,
} from '../../../../test-support/keystoreFixture';
import { OTHER_WORDS, WORDS } from '../../../../test-support/phrases';

describe('after a reinstall that kept only the keychain', () => {
  test('the wallet is locked and Create is refused', async () => {
    const { keystore, keyValueStore } = await createKeystoreWithWallet();
    keyValueStore.items.clear();

    expect(await keystore.readStatus()).toBe('locked');
    await expect(keystore.createWallet()).rejects.toMatchObject({ code: 'wallet_exists' });
    expect(await keystore.revealPhrase()).toEqual(WORDS);
  });

  test('a later loss of the seed is still detected', async () => {
    const { keystore, keyValueStore, secureStore } = await createKeystoreWithWallet();
    keyValueStore.items.clear();
    await keystore.unlockWithPasskey();

    secureStore.items.clear();

    expect(await keystore.readStatus()).toBe('seed_unreadable');
  });
});

describe('when the seed reads as null', () => {
  async function createKeystoreWithLostSeed() {
    const fixture = await createKeystoreWithWallet();
    fixture.secureStore.items.clear();
    return fixture;
  }

  test('Create is refused', async () => {
    const { keystore } = await createKeystoreWithLostSeed();

    await expect(keystore.createWallet()).rejects.toMatchObject({ code: 'wallet_exists' });
  });

  test('the same phrase repairs the wallet and keeps its records', async () => {
    const { keystore, keyValueStore, keys } = await createKeystoreWithLostSeed();
    keyValueStore.items.set('wallet:1/favourites', '[]');

    await keystore.restoreWallet(WORDS);

    expect((await keystore.unlockWithPasskey()).keys).toEqual(keys);
    expect(keyValueStore.items.get('wallet:1/favourites')).toBe('[]');
  });

  test('another phrase needs confirmation', async () => {
    const { keystore } = await createKeystoreWithLostSeed();

    await expect(keystore.restoreWallet(OTHER_WORDS)).rejects.toMatchObject({
      code: 'wallet_exists',
    });
  });
});

test.each(['secureStore', 'keyValueStore'] as const)(
  'a failed read of %s is not taken for a first launch',
  async (storeName) => {
    const fixture = createEmptyKeystore();
    jest.spyOn(fixture[storeName], 'getItem').mockRejectedValue(new Error('unavailable'));

    expect(await fixture.keystore.readStatus()).toBe('seed_unreadable');
  },
);

test('a missing encryption key makes the seed unreadable and erases nothing', async () => {
  const { keystore, secureStore } = await createKeystoreWithWallet();
  const record = secureStore.items.get('wallet')!;
  secureStore.items.delete(JSON.parse(record).data.passkeyCredentialId);

  await expect(keystore.unlockWithPasskey()).rejects.toMatchObject({ code: 'seed_unreadable' });

  expect(secureStore.items.get('wallet')).toBe(record);
});

test('an altered ciphertext is detected', async () => {
  const { keystore, secureStore } = await createKeystoreWithWallet();
  const record = JSON.parse(secureStore.items.get('wallet')!);
  const ciphertext = Buffer.from(record.data.encryptedSeed, 'base64');
  ciphertext[40] ^= 1;
  record.data.encryptedSeed = ciphertext.toString('base64');
  secureStore.items.set('wallet', JSON.stringify(record));

  await expect(keystore.unlockWithPasskey()).rejects.toMatchObject({ code: 'seed_unreadable' });
});

test('a full disk does not prevent unlocking', async () => {
  const { keystore, keyValueStore, keys } = await createKeystoreWithWallet();
  jest.spyOn(keyValueStore, 'setItem').mockRejectedValue(new Error('disk full'));

  expect((await keystore.unlockWithPasskey()).keys).toEqual(keys);
});

describe.each([
  { keyPrefix: 'passkey', fault: 'rejected' },
  { keyPrefix: 'passkey', fault: 'dropped' },
  { keyPrefix: 'wallet', fault: 'rejected' },
  { keyPrefix: 'wallet', fault: 'dropped' },
  { keyPrefix: 'wallet', fault: 'applied but rejected' },
])('when the write of the $keyPrefix item is $fault', ({ keyPrefix, fault }) => {
  function injectWriteFault({ secureStore }: ReturnType<typeof createEmptyKeystore>) {
    const { setItem } = secureStore;
    secureStore.setItem = async (key, value) => {
      if (!key.startsWith(keyPrefix)) return setItem(key, value);
      secureStore.setItem = setItem;
      if (fault === 'applied but rejected') await setItem(key, value);
      if (fault !== 'dropped') throw new Error('write failed');
    };
  }

  test('Create fails and stores nothing', async () => {
    const fixture = createEmptyKeystore();
    injectWriteFault(fixture);

    await expect(fixture.keystore.createWallet()).rejects.toThrow();

    expect([...fixture.secureStore.items, ...fixture.keyValueStore.items]).toEqual([]);
  });

  test('a replacement fails and keeps the previous wallet', async () => {
    const fixture = await createKeystoreWithWallet();
    injectWriteFault(fixture);

    await expect(fixture.keystore.replaceWallet(OTHER_WORDS)).rejects.toThrow();

    expect(await fixture.keystore.revealPhrase()).toEqual(WORDS);
  });
});
