import type { KeyValueStore } from '../src/services/storage/keyValueStore';

/** An AsyncStorage whose `items` a test can inspect, damage, or share with a restarted app. */
export function createMemoryKeyValueStore(
  items = new Map<string, string>(),
): KeyValueStore & { items: Map<string, string> } {
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    getAllKeys: async () => [...items.keys()],
    multiGet: async (keys) => keys.map((key) => [key, items.get(key) ?? null]),
    multiRemove: async (keys) => keys.forEach((key) => items.delete(key)),
  };
}
