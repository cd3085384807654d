import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  experimental_createQueryPersister,
  type PersistedQuery,
} from '@tanstack/query-persist-client-core';

/** Raise this when the shape of saved data changes: older copies are dropped and fetched again. */
const FORMAT = '1';
const PREFIX = 'saved';

/** The owner of what is the same for everyone, such as the catalog. */
export const EVERYONE = 'everyone';

interface SaverOptions<Data> {
  owner: () => string;
  /**
   * Android gives AsyncStorage 6 MB in all and 2 MB an entry, and the queue must always fit.
   * A copy with more UTF-16 units than this (3 bytes each, at worst) is not kept.
   */
  maxLength: number;
  /** Picks the part worth keeping. */
  trim?: (data: Data) => Data;
}

export type Saver = ReturnType<typeof experimental_createQueryPersister<string>>;

/** Keeps a query's data on the device, to show at once on the next start and without a signal. */
export function createSaver<Data>({
  owner,
  maxLength,
  trim = (data) => data,
}: SaverOptions<Data>): Saver {
  const place = (key: string): string => `${PREFIX}/${owner()}/${key}`;
  return experimental_createQueryPersister<string>({
    buster: FORMAT,
    prefix: 'query',
    maxAge: Infinity,
    refetchOnRestore: 'always',
    serialize: (query: PersistedQuery) =>
      JSON.stringify({
        ...query,
        state: { ...query.state, data: query.state.data && trim(query.state.data as Data) },
      }),
    storage: {
      getItem: (key) => AsyncStorage.getItem(place(key)),
      removeItem: (key) => AsyncStorage.removeItem(place(key)),
      setItem: (key, value) =>
        (value.length > maxLength
          ? AsyncStorage.removeItem(place(key))
          : AsyncStorage.setItem(place(key), value)
        )
          // A full disk costs only this copy, which the server can give again.
          .catch(() => undefined),
    },
  });
}

/** Only one account's copies are kept, so that a shared phone does not fill up with them. */
export async function forgetSavedQueriesExcept(owner: string): Promise<void> {
  const kept = [owner, EVERYONE];
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(
    keys.filter((key) => key.startsWith(`${PREFIX}/`) && !kept.includes(key.split('/')[1] ?? '')),
  );
}
