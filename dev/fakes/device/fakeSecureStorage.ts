import type { SecureStorage } from '../../../src/services/device/deviceServices';
import type { KeyValueStore } from '../../../src/services/storage/keyValueStore';

/** Keeps the items unprotected in `backingStore`. */
export function createFakeSecureStorage(backingStore: KeyValueStore): SecureStorage {
  return {
    getItem: (key) => backingStore.getItem(key),
    setItem: (key, value) => backingStore.setItem(key, value),
    removeItem: (key) => backingStore.multiRemove([key]),
  };
}
