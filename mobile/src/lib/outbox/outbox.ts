import type { Comment, Post } from '@nature-guide/contract';
import { toServerTime } from '../api/serverTime';
import { deliveryOf } from './delivery';
import { nextEdition } from './edits';
import {
  isWritten,
  likeKey,
  unsentStanding,
  type CommentContent,
  type Delivery,
  type Pending,
  type PostContent,
  type Refusal,
  type WrittenItem,
} from './items';
import type { Device, OutboxApi } from './ports';
import { newKey } from './records';
import { Sender, type SenderHost } from './sender';
import { TapCounter } from './taps';

/** Above every edit, so that a discard wins over one made in another tab. */
const WITHDRAWN_EDITION = Number.MAX_SAFE_INTEGER;

/** An edit was saved after another tab had discarded its item. */
export class DiscardedError extends Error {
  constructor() {
    super('This was discarded in another tab. Copy your words into a new post.');
  }
}

/**
 * The one way in which posts, comments, likes and taken marks leave the device. The methods that
 * return a promise resolve once the item is stored, and reject if it cannot be.
 */
export class Outbox {
  private readonly listeners = new Set<(delivery: Delivery) => void>();
  private readonly announced = new WeakSet<object>();
  private readonly taps: TapCounter;
  private readonly host: SenderHost;
  private sender: Sender | null = null;
  private isOnline = true;
  private refusal: Refusal | undefined;
  private lastCreatedAt = 0;

  constructor(
    private readonly device: Device,
    /** Told of the present account's items, oldest first, whenever they may have changed. */
    onChange: (pending: Pending[]) => void,
  ) {
    this.taps = new TapCounter(device);
    this.host = {
      device,
      deviceId: this.taps.deviceId,
      isOnline: () => this.isOnline,
      onChange: () => onChange(this.sender?.pending() ?? []),
      onDelivered: (delivery) => this.listeners.forEach((listener) => listener(delivery)),
    };
  }

  /** `api` must be bound to a token of that profile. Without one, the items wait. */
  setAccount(profileId: string | null, api: OutboxApi | null): void {
    if (profileId !== this.sender?.profileId) {
      this.sender?.close();
      this.sender = profileId === null ? null : new Sender(profileId, this.host);
    }
    this.sender?.setApi(api);
    this.host.onChange();
  }

  setOnline(isOnline: boolean): void {
    if (isOnline === this.isOnline) return;
    this.isOnline = isOnline;
    if (isOnline) this.sender?.reconnect();
    this.host.onChange();
  }

  /** Tries "Not sent" items again. */
  wake(): void {
    this.sender?.wake();
  }

  /** The listener hears of an item before it leaves the queue, so that nothing flickers. */
  onDelivered(listener: (delivery: Delivery) => void): void {
    this.listeners.add(listener);
  }

  /** While this is set, what is written waits with this refusal until its author sends it. */
  setRefusal(refusal: Refusal | undefined): void {
    this.refusal = refusal;
  }

  /** Adding one key twice gives one post. */
  addPost(content: PostContent, key = newKey()): Promise<void> {
    return this.add({ kind: 'post', ...this.stamp(key), ...unsentStanding(key), content });
  }

  addComment(content: CommentContent, key = newKey()): Promise<void> {
    return this.add({ kind: 'comment', ...this.stamp(key), ...unsentStanding(key), content });
  }

  /**
   * Queues new content for an item, queued or published. `edited` is the item as it was when the
   * edit began, with that content.
   */
  async saveEdit(edited: WrittenItem): Promise<void> {
    await this.requireSender().queue.save(edited.key, (present, freeEdition) => {
      if (freeEdition > WITHDRAWN_EDITION) throw new DiscardedError();
      const queued = present && isWritten(present) ? present : undefined;
      return { ...nextEdition(edited, queued, freeEdition), refusal: this.refusal };
    });
  }

  /** Takes in an edit that has just been opened or closed. */
  async refresh(): Promise<void> {
    await this.sender?.queue.refresh();
  }

  /** What is queued under this key now, by any tab. */
  async findQueued(key: string): Promise<WrittenItem | undefined> {
    await this.refresh();
    const item = this.sender?.queue.get(key);
    return item && isWritten(item) ? item : undefined;
  }

  setLiked(postId: string, liked: boolean): void {
    const stamp = { ...this.stamp(likeKey(postId)), edition: this.taps.next() };
    this.sender?.queue.put({ kind: 'like', ...stamp, postId, liked });
  }

  async addTakenMark(outingId: string): Promise<void> {
    const stamp = this.stamp(newKey());
    await this.requireSender().queue.save(stamp.key, () => ({ kind: 'taken', ...stamp, outingId }));
  }

  /** After a conflict, this sends the edit over the other device's. */
  async retry(key: string): Promise<void> {
    const item = this.sender?.queue.get(key);
    if (item && isWritten(item) && item.refusal?.edition !== undefined) await this.saveEdit(item);
    else this.sender?.retry(key);
  }

  /** Also takes the item off the server, should it have arrived. */
  async discard(key: string): Promise<void> {
    const stamp = { ...this.stamp(key), edition: WITHDRAWN_EDITION };
    await this.requireSender().queue.save(key, () => ({ kind: 'withdrawal', ...stamp }));
  }

  /** Leaves alone whatever the server has. */
  async discardEdit(key: string): Promise<void> {
    await this.requireSender().queue.remove(key);
  }

  /**
   * Settles a first edition whose reply was lost, when the stream or a page shows that it arrived.
   * An edit waits for its reply, since another device may have made one with the same number.
   */
  noteArrived(arrived: Post | Comment): void {
    const { submissionKey: key, profileId } = arrived;
    const { sender } = this;
    if (key === null || profileId !== sender?.profileId) return;
    const item = sender.queue.get(key);
    // Announced only once, since a listener may call this again with the same post.
    if (item?.edition === 0 && !this.announced.has(item)) {
      this.announced.add(item);
      this.host.onDelivered(deliveryOf(arrived));
    }
    sender.queue.settle(key, 0);
    if (item && isWritten(item) && !item.isPublished) {
      void sender.queue.amend(item, { isPublished: true });
    }
  }

  /** Resolves when every read and write of storage asked for so far has ended. */
  async idle(): Promise<void> {
    await this.sender?.queue.idle();
  }

  /** Stops sending, and resolves when the last write has ended. What is stored stays. */
  close(): Promise<void> {
    const lastWrite = this.idle();
    this.setAccount(null, null);
    return lastWrite;
  }

  private async add(item: WrittenItem): Promise<void> {
    const { refusal } = this;
    await this.requireSender().queue.save(item.key, (present) =>
      present ? null : { ...item, refusal },
    );
  }

  private requireSender(): Sender {
    if (!this.sender) throw new Error('Nothing can be queued without an account.');
    return this.sender;
  }

  private stamp(key: string): { key: string; edition: number; createdAt: number } {
    this.lastCreatedAt = Math.max(toServerTime(this.device.clock.now()), this.lastCreatedAt + 1);
    return { key, edition: 0, createdAt: this.lastCreatedAt };
  }
}
