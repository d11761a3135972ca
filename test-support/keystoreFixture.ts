import { createFakeSecureStorage } from '../dev/fakes/device/fakeSecureStorage';
import type { AuthenticationResult } from '../src/services/device/deviceServices';
import { Keystore } from '../src/services/keystore/keystore';
import { createMemoryKeyValueStore } from './memoryKeyValueStore';
import { WORDS } from './phrases';

export function createEmptyKeystore(secureItems = new Map<string, string>()) {
  const secureStore = createMemoryKeyValueStore(secureItems);
  const keyValueStore = createMemoryKeyValueStore();
  const authenticate = jest.fn(async (): Promise<AuthenticationResult> => 'success');
  const device = {
    secureStorage: createFakeSecureStorage(secureStore),
    authentication: { authenticate },
  };
  const keystore = new Keystore(device, keyValueStore, 'regtest');
  return { keystore, secureStore, keyValueStore, authenticate };
}

/** A keystore that holds the wallet of `WORDS`. */
export async function createKeystoreWithWallet() {
  const fixture = createEmptyKeystore();
  const { keys } = await fixture.keystore.restoreWallet(WORDS);
  fixture.authenticate.mockClear();
  return { ...fixture, keys };
}
