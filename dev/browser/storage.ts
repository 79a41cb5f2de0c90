import { createStore, del, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';

import type { KeyValueStorage } from '@/services/storage';

const store = createStore('daytile-storage', 'values');

/** In a browser AsyncStorage uses `localStorage`, whose 5 MB hold about 8,000 expenses. */
export const storage: KeyValueStorage = {
  getItem: async (key) => (await get<string>(key, store)) ?? null,
  setItem: (key, value) => set(key, value, store),
  removeItem: (key) => del(key, store),
  async multiGet(requestedKeys) {
    const values = await getMany<string | undefined>([...requestedKeys], store);
    return requestedKeys.map((key, index) => [key, values[index] ?? null]);
  },
  multiSet: (entries) => setMany(entries, store),
  multiRemove: (removedKeys) => delMany([...removedKeys], store),
  getAllKeys: () => keys<string>(store),
};
