import type { KeyValueStore } from '../../src/services/storage/keyValueStore';

/** A phone has two separate stores, so each has its own part of `localStorage`. */
export const STORAGE_PREFIXES = { secureItems: 'secure/', records: 'records/' } as const;

export function createBrowserKeyValueStore(prefix: string): KeyValueStore {
  const readItem = (key: string): string | null => localStorage.getItem(prefix + key);
  return {
    getItem: (key) => Promise.resolve(readItem(key)),
    setItem: (key, value) => Promise.resolve(localStorage.setItem(prefix + key, value)),
    getAllKeys: () =>
      Promise.resolve(
        Object.keys(localStorage)
          .filter((key) => key.startsWith(prefix))
          .map((key) => key.slice(prefix.length)),
      ),
    multiGet: (keys) => Promise.resolve(keys.map((key) => [key, readItem(key)])),
    multiRemove: (keys) =>
      Promise.resolve(keys.forEach((key) => localStorage.removeItem(prefix + key))),
  };
}
