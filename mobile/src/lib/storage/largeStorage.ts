import { Directory, File, Paths } from 'expo-file-system';
import type { KeyValueStorage } from '../outbox/ports';

// Not the cache folder, which the system may empty while someone is on the trail.
const folder = (): Directory => new Directory(Paths.document, 'saved-copies');

// A file is named by a URI, where "%" would be decoded again. Keys hold no "~".
const fileOf = (key: string): File =>
  new File(folder(), encodeURIComponent(key).replaceAll('%', '~'));
const keyOf = ({ name }: { name: string }): string => decodeURIComponent(name.replaceAll('~', '%'));

/** Texts of any size, a file to each. */
export const largeStorage: KeyValueStorage = {
  getAllKeys: async () => (folder().exists ? folder().list().map(keyOf) : []),
  getItem: async (key) => (fileOf(key).exists ? fileOf(key).text() : null),
  async setItem(key, text) {
    folder().create({ idempotent: true });
    fileOf(key).write(text);
  },
  async removeItem(key) {
    if (fileOf(key).exists) fileOf(key).delete();
  },
};
