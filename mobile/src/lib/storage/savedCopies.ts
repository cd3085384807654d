import {
  experimental_createQueryPersister,
  type PersistedQuery,
} from '@tanstack/query-persist-client-core';
import type { Query } from '@tanstack/react-query';
import { EVERYONE, isPublicKey } from '../api/queryKeys';
import type { KeyValueStorage } from '../outbox/ports';
import { keysUnder } from '../outbox/records';
import { COPIES_VERSION, upgradeCopy } from './upgradeCopies';

const ROOT = 'saved/';
/**
 * In UTF-16 units, of 3 bytes at worst. Android gives AsyncStorage 2 MB an entry and 6 MB in all,
 * and the queue must always fit.
 */
const LONGEST_IN_STORAGE = 500_000;

export interface CopyStores {
  storage: KeyValueStorage;
  /** For copies that are too large for `storage`. */
  largeStorage: KeyValueStorage;
}

/** Picks the part of a query's data that is worth keeping, which is small enough for `storage`. */
type Trim<Data> = (data: Data) => Data;

type Persister = ReturnType<typeof experimental_createQueryPersister<string>>;

const folderOf = (owner: string): string => `${ROOT}${owner}/`;

function trimmed<Data>(copy: PersistedQuery, trim?: Trim<Data>): PersistedQuery {
  return trim ? { ...copy, state: { ...copy.state, data: trim(copy.state.data as Data) } } : copy;
}

/** Server data kept on the device, to show at once on the next start and without a signal. */
export class SavedCopies {
  private isClosed = false;
  private lastWrite: Promise<void> = Promise.resolve();

  constructor(
    private readonly stores: CopyStores,
    private readonly accountId: string,
  ) {}

  /** As a query's `persister`, it starts the query from its copy and saves every answer. */
  persister<Data>(trim?: Trim<Data>): Persister['persisterFn'] {
    return (queryFn, context, query) =>
      this.persisterFor(query, trim).persisterFn(queryFn, context, query);
  }

  /** Saves data that has changed with no fetch, as by a live event. */
  async saveQuery<Data>(query: Query | undefined, trim?: Trim<Data>): Promise<void> {
    if (query?.state.data) await this.persisterFor(query, trim).persistQuery(query);
  }

  async read(name: string, owner = this.accountId): Promise<string | null> {
    const key = folderOf(owner) + name;
    return (await this.stores.storage.getItem(key)) ?? this.stores.largeStorage.getItem(key);
  }

  /** Null removes the copy. */
  write(name: string, text: string | null, owner = this.accountId): Promise<void> {
    if (this.isClosed) return this.lastWrite;
    this.lastWrite = this.lastWrite
      .then(() => this.store(folderOf(owner) + name, text))
      // A full disk costs only this copy, which the server can give again.
      .catch(() => undefined);
    return this.lastWrite;
  }

  /** Only the open account's copies and the public ones stay on the device. */
  async removeOtherAccounts(): Promise<void> {
    const kept = [this.accountId, EVERYONE].map(folderOf);
    for (const store of [this.stores.storage, this.stores.largeStorage]) {
      const keys = await keysUnder(store, ROOT);
      const others = keys.filter((key) => !kept.some((folder) => key.startsWith(folder)));
      await Promise.all(others.map((key) => store.removeItem(key)));
    }
  }

  /** Resolves when the last write has ended. An answer that comes later is not saved. */
  close(): Promise<void> {
    this.isClosed = true;
    return this.lastWrite;
  }

  private async store(key: string, text: string | null): Promise<void> {
    const { storage, largeStorage } = this.stores;
    const isLarge = text !== null && text.length > LONGEST_IN_STORAGE;
    const [home, other] = isLarge ? [largeStorage, storage] : [storage, largeStorage];
    await (text === null ? home.removeItem(key) : home.setItem(key, text));
    await other.removeItem(key);
  }

  private persisterFor<Data>({ queryKey }: Query, trim?: Trim<Data>): Persister {
    const owner = isPublicKey(queryKey) ? EVERYONE : this.accountId;
    return experimental_createQueryPersister<string>({
      buster: COPIES_VERSION,
      prefix: 'query',
      maxAge: Infinity,
      refetchOnRestore: 'always',
      serialize: (copy) => JSON.stringify(trimmed(copy, trim)),
      deserialize: (text) => upgradeCopy(JSON.parse(text)),
      storage: {
        // The stream's first request waits for this, and the large store is slow to open.
        getItem: (name) =>
          trim ? this.stores.storage.getItem(folderOf(owner) + name) : this.read(name, owner),
        setItem: (name, text) => this.write(name, text, owner),
        removeItem: (name) => this.write(name, null, owner),
      },
    });
  }
}
