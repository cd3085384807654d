import { createStore, del, get, keys, set } from 'idb-keyval';
import type { KeyValueStorage } from '../outbox/ports';

const store = createStore('saved-copies', 'copies');

export const largeStorage: KeyValueStorage = {
  getAllKeys: () => keys<string>(store),
  getItem: async (key) => (await get<string>(key, store)) ?? null,
  setItem: (key, text) => set(key, text, store),
  removeItem: (key) => del(key, store),
};
