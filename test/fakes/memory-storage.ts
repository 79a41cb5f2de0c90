import type { KeyValueStorage } from '@/services/storage';

/** `values` is the backing map, which a test can inspect or share with a restarted app. */
export function createMemoryStorage(values = new Map<string, string>()): KeyValueStorage {
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    // Key by key, as on iOS, and through `setItem`, which tests replace.
    async multiSet(entries) {
      for (const [key, value] of entries) await this.setItem(key, value);
    },
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
    getAllKeys: async () => [...values.keys()],
  };
}
