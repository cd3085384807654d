import { createStore, del, get, keys, set } from 'idb-keyval';
import type { PhotoStore } from './types';

// A `blob:` address dies with the page, so the photos themselves are kept in IndexedDB.
const store = createStore('unsent-photos', 'photos');
const addresses = new Map<string, string>();

export function keepBlob(blob: Blob, name: string): Promise<void> {
  return set(name, blob, store);
}

export const photoFiles: PhotoStore = {
  names: () => keys<string>(store),
  async remove(name) {
    await del(name, store);
    URL.revokeObjectURL(addresses.get(name) ?? '');
    addresses.delete(name);
  },
  async uri(name) {
    const blob = await get<Blob>(name, store);
    if (blob && !addresses.has(name)) addresses.set(name, URL.createObjectURL(blob));
    return addresses.get(name) ?? null;
  },
  part: async (name) => (await get<Blob>(name, store)) ?? null,
};
