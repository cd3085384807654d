import type { Comment, Post } from '@nature-guide/contract';
import { Courier, type CourierHost } from './courier';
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
import { eraseAccount, newKey } from './records';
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
  private readonly host: CourierHost;
  private courier: Courier | null = null;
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
      onChange: () => onChange(this.courier?.pending() ?? []),
      onDelivered: (delivery) => this.listeners.forEach((listener) => listener(delivery)),
    };
  }

  /** `api` must be bound to a token of that profile. Without one, the items wait. */
  setAccount(profileId: string | null, api: OutboxApi | null): void {
    if (profileId !== this.courier?.profileId) {
      this.courier?.close();
      this.courier = profileId === null ? null : new Courier(profileId, this.host);
    }
    this.courier?.useApi(api);
    this.host.onChange();
  }

  setOnline(isOnline: boolean): void {
    if (isOnline === this.isOnline) return;
    this.isOnline = isOnline;
    if (isOnline) this.courier?.reconnect();
    this.host.onChange();
  }

  /** Gives "Not sent" items a new round. */
  wake(): void {
    this.courier?.wake();
  }

  /** The listener hears of an item before it leaves the queue, so that nothing flickers. */
  onDelivered(listener: (delivery: Delivery) => void): void {
    this.listeners.add(listener);
  }

  /** Adding one key twice gives one post. */
  async addPost(content: PostContent, key = newKey()): Promise<void> {
    const item: PostItem = { kind: 'post', ...this.stamp(key), content, uploads: {} };
    await this.owner().ledger.save(key, (present) => (present ? null : item));
  }

  /** The edit replaces the first text on the server too, should that have arrived meanwhile. */
  async editPost(original: PostItem, content: PostContent): Promise<void> {
    await this.owner().ledger.save(original.key, (present, edition) => {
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
    await this.owner().ledger.save(item.key, () => item);
  }

  async editComment(original: CommentItem, changes: Partial<CommentContent>): Promise<void> {
    const content = { ...original.content, ...changes };
    await this.owner().ledger.save(original.key, (_, edition) =>
      edition > WITHDRAWN_EDITION ? null : { ...revised(original, edition), content },
    );
  }

  wishLike(postId: string, liked: boolean): void {
    const stamp = { ...this.stamp(likeKey(postId)), edition: this.taps.next() };
    this.courier?.ledger.put({ kind: 'like', ...stamp, postId, liked });
  }

  async addTakenMark(outingId: string): Promise<void> {
    const stamp = this.stamp(newKey());
    await this.owner().ledger.save(stamp.key, () => ({ kind: 'taken', ...stamp, outingId }));
  }

  retry(key: string): void {
    this.courier?.retry(key);
  }

  async discard(key: string): Promise<void> {
    const stamp = { ...this.stamp(key), edition: WITHDRAWN_EDITION };
    await this.owner().ledger.save(key, () => ({ kind: 'withdrawal', ...stamp }));
  }

  /** Settles an item whose reply was lost, when the stream or a page shows that it arrived. */
  noteArrived(arrived: Post | Comment): void {
    const { submissionKey: key, edition, profileId } = arrived;
    const { courier } = this;
    if (key === null || profileId !== courier?.profileId) return;
    const item = courier.ledger.get(key);
    // A listener may well hand the same post straight back.
    if (item && isWritten(item) && item.edition <= edition && !this.announced.has(item)) {
      this.announced.add(item);
      this.host.onDelivered(
        'postId' in arrived
          ? { kind: 'comment', comment: arrived }
          : { kind: 'post', post: arrived },
      );
    }
    courier.ledger.settle(key, edition);
  }

  /** Removes the account's queue, drafts and photos from the device. */
  async forgetAccount(profileId: string): Promise<void> {
    const { courier } = this;
    if (courier?.profileId === profileId) {
      this.setAccount(null, null);
      await courier.ledger.idle();
    }
    await eraseAccount(this.device, profileId);
  }

  private owner(): Courier {
    if (!this.courier) throw new Error('Nothing can be queued without an account.');
    return this.courier;
  }

  private stamp(key: string): { key: string; edition: number; createdAt: number } {
    this.lastCreatedAt = Math.max(this.device.clock.now(), this.lastCreatedAt + 1);
    return { key, edition: 0, createdAt: this.lastCreatedAt };
  }
}

function revised<Item extends PostItem | CommentItem>(original: Item, freeEdition: number): Item {
  return { ...original, edition: Math.max(freeEdition, original.edition + 1), refusal: undefined };
}
