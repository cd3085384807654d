import type { Comment, Post } from '@nature-guide/contract';
import { toServerTime } from '../api/serverTime';
import {
  isWritten,
  likeKey,
  type CommentContent,
  type CommentItem,
  type Delivery,
  type Pending,
  type PostContent,
  type PostItem,
} from './items';
import type { Device, OutboxApi } from './ports';
import { newKey } from './records';
import { Sender, type SenderHost } from './sender';
import { TapCounter } from './taps';

/** Above every edit, so that a discard wins over one made in another tab. */
const WITHDRAWN_EDITION = Number.MAX_SAFE_INTEGER;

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

  /** Adding one key twice gives one post. */
  async addPost(content: PostContent, key = newKey()): Promise<void> {
    const item: PostItem = { kind: 'post', ...this.stamp(key), content, uploads: {} };
    await this.requireSender().queue.save(key, (present) => (present ? null : item));
  }

  /** The edit replaces the first text on the server too, should that have arrived meanwhile. */
  async editPost(original: PostItem, content: PostContent): Promise<void> {
    await this.requireSender().queue.save(original.key, (present, edition) => {
      if (edition > WITHDRAWN_EDITION) return null;
      const { uploads } = present?.kind === 'post' ? present : original;
      const stillUsed = Object.entries(uploads).filter(([name]) =>
        content.photos.some((photo) => photo.name === name),
      );
      return { ...revised(original, edition), content, uploads: Object.fromEntries(stillUsed) };
    });
  }

  async addComment(content: CommentContent): Promise<void> {
    const item: CommentItem = { kind: 'comment', ...this.stamp(newKey()), content };
    await this.requireSender().queue.save(item.key, () => item);
  }

  async editComment(original: CommentItem, changes: Partial<CommentContent>): Promise<void> {
    const content = { ...original.content, ...changes };
    await this.requireSender().queue.save(original.key, (_, edition) =>
      edition > WITHDRAWN_EDITION ? null : { ...revised(original, edition), content },
    );
  }

  setLiked(postId: string, liked: boolean): void {
    const stamp = { ...this.stamp(likeKey(postId)), edition: this.taps.next() };
    this.sender?.queue.put({ kind: 'like', ...stamp, postId, liked });
  }

  async addTakenMark(outingId: string): Promise<void> {
    const stamp = this.stamp(newKey());
    await this.requireSender().queue.save(stamp.key, () => ({ kind: 'taken', ...stamp, outingId }));
  }

  retry(key: string): void {
    this.sender?.retry(key);
  }

  async discard(key: string): Promise<void> {
    const stamp = { ...this.stamp(key), edition: WITHDRAWN_EDITION };
    await this.requireSender().queue.save(key, () => ({ kind: 'withdrawal', ...stamp }));
  }

  /** Settles an item whose reply was lost, when the stream or a page shows that it arrived. */
  noteArrived(arrived: Post | Comment): void {
    const { submissionKey: key, edition, profileId } = arrived;
    const { sender } = this;
    if (key === null || profileId !== sender?.profileId) return;
    const item = sender.queue.get(key);
    // Announced only once, since a listener may call this again with the same post.
    if (item && isWritten(item) && item.edition <= edition && !this.announced.has(item)) {
      this.announced.add(item);
      this.host.onDelivered(
        'postId' in arrived
          ? { kind: 'comment', comment: arrived }
          : { kind: 'post', post: arrived },
      );
    }
    sender.queue.settle(key, edition);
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

  private requireSender(): Sender {
    if (!this.sender) throw new Error('Nothing can be queued without an account.');
    return this.sender;
  }

  private stamp(key: string): { key: string; edition: number; createdAt: number } {
    this.lastCreatedAt = Math.max(toServerTime(this.device.clock.now()), this.lastCreatedAt + 1);
    return { key, edition: 0, createdAt: this.lastCreatedAt };
  }
}

function revised<Item extends PostItem | CommentItem>(original: Item, freeEdition: number): Item {
  return { ...original, edition: Math.max(freeEdition, original.edition + 1), refusal: undefined };
}
