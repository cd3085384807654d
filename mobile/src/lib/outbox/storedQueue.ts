import { editDraftName, readEditedItems } from './drafts';
import {
  editionId,
  isWritten,
  photoNames,
  seriesOf,
  type OutboxItem,
  type WrittenItem,
} from './items';
import type { Device } from './ports';
import { draftPrefix, queuePrefix, recordsUnder, releasePhotos, writeRecord } from './records';

export type Progress = Partial<
  Pick<WrittenItem, 'uploads' | 'sentEdition' | 'isPublished' | 'refusal'>
>;

/**
 * One account's queued items, in memory and in storage. Every edition of every item has a storage
 * key of its own, so two browser tabs never write over each other's work: the worst that a race
 * can do is to send something again, which the server ignores.
 */
export class StoredQueue {
  private readonly items = new Map<string, OutboxItem>();
  /** Keys of the items in memory that storage does not hold yet. */
  private readonly unsaved = new Set<string>();
  /** By key, each item that has an unfinished edit, as it was when that began. */
  private edited = new Map<string, WrittenItem>();
  /** By series. */
  private readonly settledEditions = new Map<string, number>();
  private readonly seenEditions = new Map<string, number>();
  private readonly prefix: string;
  private lastTask: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly device: Device,
    private readonly profileId: string,
    private readonly onChange: () => void,
  ) {
    this.prefix = queuePrefix(profileId);
  }

  get(key: string): OutboxItem | undefined {
    return this.items.get(key);
  }

  oldestFirst(): OutboxItem[] {
    return [...this.items.values()].sort((a, b) => a.createdAt - b.createdAt);
  }

  isBeingEdited(item: OutboxItem): boolean {
    return isWritten(item) && this.edited.has(item.key);
  }

  /** The items that have an unfinished edit, and nothing in the queue. */
  editedOnServer(): WrittenItem[] {
    return [...this.edited.values()].filter(({ key }) => !this.items.has(key));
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

  /**
   * Records how far an item has come, unless it has been replaced or settled meanwhile. It also
   * takes in what other tabs have stored, so an edit that one has opened is known on return.
   */
  async amend(item: OutboxItem, progress: Progress): Promise<void> {
    const current = (): OutboxItem | undefined => {
      const present = this.items.get(item.key);
      return editionId(present) === editionId(item) ? present : undefined;
    };
    const before = current();
    if (!before) return;
    this.items.set(item.key, { ...before, ...progress });
    this.onChange();
    await this.afterLastTask(async () => {
      await this.read();
      const amended = current();
      if (amended) await this.write(amended);
    }).catch(() => undefined); // Unrecorded progress costs a repeated request, and nothing more.
  }

  /** Takes an item out with no word to the server. */
  remove(key: string): Promise<void> {
    return this.afterLastTask(async () => {
      await this.read();
      const item = this.items.get(key);
      if (!item || !isWritten(item)) return;
      await this.erase(item);
      await this.read();
    });
  }

  /** Notes that the server holds this edition, which ends it and all before it in its series. */
  settle(key: string, edition: number, series = key): void {
    raise(this.settledEditions, series, edition);
    raise(this.seenEditions, key, edition);
    const item = this.items.get(key);
    if (!item || !this.isSettled(item)) return;
    this.items.delete(key);
    this.unsaved.delete(key);
    this.onChange();
    this.inBackground(() => this.erase(item));
  }

  private async read(): Promise<void> {
    const { storage } = this.device;
    // The edits are read first: one that another tab saves is queued before its draft goes.
    const edited = await readEditedItems(storage, this.profileId);
    const stored = [...(await recordsUnder<OutboxItem>(storage, this.prefix)).values()];
    // The app may have died between discarding an item and dropping its unfinished edit.
    for (const { kind, key } of stored) {
      if (kind !== 'withdrawal' || !edited.delete(key)) continue;
      await storage.removeItem(draftPrefix(this.profileId) + editDraftName(key));
    }
    this.edited = edited;
    const storedIds = new Set(stored.map(editionId));
    for (const [key, item] of this.items) {
      if (!this.unsaved.has(key) && !storedIds.has(editionId(item))) this.items.delete(key);
    }
    for (const item of stored) {
      if (item.edition <= (this.items.get(item.key)?.edition ?? -1)) continue;
      // The run or the tab that stored it may have sent it, and been unable to record that.
      this.admit(isWritten(item) ? { ...item, sentEdition: item.edition } : item);
    }
    const outdated = stored.filter(
      ({ key, edition }) => edition !== this.items.get(key)?.edition && !this.unsaved.has(key),
    );
    this.onChange();
    for (const item of outdated) await this.erase(item);
  }

  private isSettled(item: OutboxItem): boolean {
    return item.edition <= (this.settledEditions.get(seriesOf(item)) ?? -1);
  }

  private admit(item: OutboxItem): void {
    raise(this.seenEditions, item.key, item.edition);
    if (!this.isSettled(item)) this.items.set(item.key, item);
  }

  private write(item: OutboxItem): Promise<void> {
    return writeRecord(this.device.storage, this.storageKey(item), item);
  }

  /** A record that cannot be removed now is outdated, so the next read tries again. */
  private async erase(item: OutboxItem): Promise<void> {
    await this.device.storage.removeItem(this.storageKey(item)).catch(() => undefined);
    if (isWritten(item)) await releasePhotos(this.device, photoNames(item.content.photos));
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
