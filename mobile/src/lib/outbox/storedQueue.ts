import { photoNames, type OutboxItem } from './items';
import type { Device } from './ports';
import { accountPrefix, keysUnder, readRecord, releasePhotos, writeRecord } from './records';

/**
 * One account's queued items, in memory and in storage. Every edition of every item has a storage
 * key of its own, so two browser tabs never write over each other's work: the worst that a race
 * can do is to send something again, which the server ignores.
 */
export class StoredQueue {
  private readonly items = new Map<string, OutboxItem>();
  /** Keys of the items in memory that storage does not hold yet. */
  private readonly unsaved = new Set<string>();
  private readonly settledEditions = new Map<string, number>();
  private readonly seenEditions = new Map<string, number>();
  private readonly prefix: string;
  private lastTask: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly device: Device,
    profileId: string,
    private readonly onChange: () => void,
  ) {
    this.prefix = `${accountPrefix(profileId)}queue/`;
  }

  get(key: string): OutboxItem | undefined {
    return this.items.get(key);
  }

  oldestFirst(): OutboxItem[] {
    return [...this.items.values()].sort((a, b) => a.createdAt - b.createdAt);
  }

  /** Resolves when every write asked for so far has ended. */
  idle(): Promise<void> {
    return this.afterLastTask(async () => undefined);
  }

  /** Takes in what an earlier run or another tab has stored or removed. */
  refresh(): Promise<void> {
    return this.afterLastTask(() => this.read());
  }

  /**
   * Stores an item before it is shown or sent, and rejects if that fails. `make` is given the
   * key's present item and its next free edition, and may decline with null.
   */
  save(
    key: string,
    make: (present: OutboxItem | undefined, edition: number) => OutboxItem | null,
  ): Promise<void> {
    return this.afterLastTask(async () => {
      await this.read();
      const present = this.items.get(key);
      const item = make(present, (this.seenEditions.get(key) ?? -1) + 1);
      if (!item) return;
      await this.write(item);
      this.admit(item);
      this.onChange();
      if (present && present.edition !== item.edition) await this.erase(present);
    });
  }

  /** Shows an item at once. It is sent from memory even if it cannot be stored. */
  put(item: OutboxItem): void {
    const present = this.items.get(item.key);
    this.admit(item);
    this.unsaved.add(item.key);
    this.onChange();
    this.inBackground(async () => {
      await this.write(item);
      if (this.items.get(item.key) === item) this.unsaved.delete(item.key);
      if (present) await this.erase(present);
    });
  }

  /** Records how far an item has come, unless it has been replaced or settled meanwhile. */
  async amend(item: OutboxItem): Promise<void> {
    if (this.items.get(item.key)?.edition !== item.edition) return;
    this.items.set(item.key, item);
    this.onChange();
    await this.afterLastTask(async () => {
      const isStillStored = (await this.device.storage.getItem(this.storageKey(item))) !== null;
      await (isStillStored ? this.write(item) : this.read());
    }).catch(() => undefined); // Unrecorded progress costs a repeated request, and nothing more.
  }

  /** Notes that the server holds this edition of the key, which ends it and all before it. */
  settle(key: string, edition: number): void {
    raise(this.settledEditions, key, edition);
    raise(this.seenEditions, key, edition);
    const item = this.items.get(key);
    if (!item || item.edition > edition) return;
    this.items.delete(key);
    this.unsaved.delete(key);
    this.onChange();
    this.inBackground(() => this.erase(item));
  }

  private async read(): Promise<void> {
    const { storage } = this.device;
    const keys = await keysUnder(storage, this.prefix);
    const records = await Promise.all(keys.map((key) => readRecord<OutboxItem>(storage, key)));
    const stored = records.filter((item) => item !== null);
    const storedKeys = new Set(keys);
    for (const [key, item] of this.items) {
      if (!this.unsaved.has(key) && !storedKeys.has(this.storageKey(item))) this.items.delete(key);
    }
    for (const item of stored) {
      if (item.edition > (this.items.get(item.key)?.edition ?? -1)) this.admit(item);
    }
    const outdated = stored.filter(
      ({ key, edition }) => edition !== this.items.get(key)?.edition && !this.unsaved.has(key),
    );
    this.onChange();
    for (const item of outdated) await this.erase(item);
  }

  private admit(item: OutboxItem): void {
    raise(this.seenEditions, item.key, item.edition);
    if (item.edition <= (this.settledEditions.get(item.key) ?? -1)) return;
    this.items.set(item.key, item);
  }

  private write(item: OutboxItem): Promise<void> {
    return writeRecord(this.device.storage, this.storageKey(item), item);
  }

  /** A record that cannot be removed now is outdated, so the next read tries again. */
  private async erase(item: OutboxItem): Promise<void> {
    await this.device.storage.removeItem(this.storageKey(item)).catch(() => undefined);
    await releasePhotos(this.device, photoNames(item));
  }

  private storageKey({ key, edition }: OutboxItem): string {
    return `${this.prefix}${key}/${edition}`;
  }

  private afterLastTask(task: () => Promise<void>): Promise<void> {
    const result = this.lastTask.then(task);
    this.lastTask = result.catch(() => undefined);
    return result;
  }

  private inBackground(task: () => Promise<void>): void {
    this.lastTask = this.lastTask.then(task).catch(() => undefined);
  }
}

function raise(editions: Map<string, number>, key: string, edition: number): void {
  editions.set(key, Math.max(edition, editions.get(key) ?? edition));
}
