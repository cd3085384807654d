import { createStore } from 'zustand/vanilla';
import type { KeyValueStorage } from '@/lib/outbox';
import { draftPrefix, keysUnder, readRecord, writeRecord } from '@/lib/outbox/records';

export interface Draft<Value> {
  value: Value | null;
  /** True when the device could not store the last change, which is then only in memory. */
  isUnsaved: boolean;
}

/** One account's drafts, by name. */
export class Drafts {
  /** The drafts that have been loaded or changed. */
  readonly store = createStore<Record<string, Draft<unknown>>>(() => ({}));
  private readonly prefix: string;
  private isClosed = false;

  constructor(
    private readonly storage: KeyValueStorage,
    accountId: string,
  ) {
    this.prefix = draftPrefix(accountId);
  }

  get<Value>(name: string): Draft<Value> | undefined {
    return this.store.getState()[name] as Draft<Value> | undefined;
  }

  async storedNames(): Promise<string[]> {
    const keys = await keysUnder(this.storage, this.prefix).catch(() => []);
    return keys.map((key) => key.slice(this.prefix.length));
  }

  /** Every draft, with those that only another tab has seen and those that could not be stored. */
  async all<Value>(): Promise<Value[]> {
    await Promise.all((await this.storedNames()).map((name) => this.load(name)));
    return Object.values(this.store.getState()).flatMap(({ value }) => (value as Value) ?? []);
  }

  /** Reads a draft afresh, since another tab may have changed it. What is typed meanwhile wins. */
  async load(name: string): Promise<void> {
    const before = this.get(name);
    if (before?.isUnsaved) return;
    const value = await this.read(name).catch(() => before?.value ?? null);
    if (this.get(name) === before) this.show(name, { value, isUnsaved: false });
  }

  /** Stores every change at once, so that nothing is lost if the app is killed. Null clears it. */
  async set(name: string, value: unknown): Promise<void> {
    if (this.isClosed) return;
    const draft = { value, isUnsaved: this.get(name)?.isUnsaved ?? false };
    this.show(name, draft);
    const isUnsaved = await this.write(name, value).then(
      () => false,
      () => true,
    );
    if (this.get(name) === draft && isUnsaved !== draft.isUnsaved) {
      this.show(name, { value, isUnsaved });
    }
  }

  /** Moves a guest's drafts here. Those on screen move at once, so that no box is seen empty. */
  async takeOver(guest: Drafts): Promise<void> {
    const onScreen = Object.entries(guest.store.getState()).filter(([, { value }]) => value);
    await Promise.all(onScreen.map(([name, { value }]) => this.set(name, value)));
    for (const name of await guest.storedNames()) {
      if (!onScreen.some(([moved]) => moved === name)) await this.set(name, await guest.read(name));
      await guest.write(name, null);
    }
  }

  /** Later changes are ignored, so that slow work cannot store a draft after a sign-out. */
  close(): void {
    this.isClosed = true;
    this.store.setState({}, true);
  }

  private show(name: string, draft: Draft<unknown>): void {
    if (!this.isClosed) this.store.setState({ [name]: draft });
  }

  private read(name: string): Promise<unknown> {
    return readRecord(this.storage, this.prefix + name);
  }

  private write(name: string, value: unknown): Promise<void> {
    const key = this.prefix + name;
    return value === null ? this.storage.removeItem(key) : writeRecord(this.storage, key, value);
  }
}
