import type { Reply, ReplyPage } from '@nature-guide/contract';
import { createStore } from 'zustand/vanilla';
import type { Api } from '@/lib/api/endpoints';
import { serverNow } from '@/lib/api/serverTime';
import type { Notifier } from '@/lib/notifications/types';
import { toNotification } from '@/lib/notifications/wording';
import type { SavedCopies } from '@/lib/storage/savedCopies';

const COPY_NAME = 'reply-notifications';
/** Some Android phones drop an app's notifications past 24. The rest wait under the bell. */
const MOST_AT_ONCE = 20;
const MOST_PAGES = 10;
const MOST_SEEN_POSTS = 200;

interface State {
  /** Null until the person has been asked, or has used the switch. */
  isOn: boolean | null;
  /** The server's time, up to which every reply has been dealt with. */
  since: number;
  /** How far each post's replies have been on screen. The server may not have learnt of that. */
  seen: { postId: string; through: number }[];
}

const timeOf = ({ comment }: Reply): number => Date.parse(comment.createdAt);

/** Newest first. */
async function fetchRepliesSince(api: Api, since: number): Promise<Reply[]> {
  const found: Reply[] = [];
  let cursor: string | null = null;
  for (let count = 0; count < MOST_PAGES; count++) {
    const page: ReplyPage = await api.getNewestReplies(cursor);
    const newer = page.replies.filter((reply) => timeOf(reply) > since);
    found.push(...newer);
    cursor = page.nextCursor;
    if (!cursor || newer.length < page.replies.length) break;
  }
  return found;
}

/** Answers before all else, so that a busy thread drowns none. They are shown oldest first. */
function mostWanted(newestFirst: Reply[]): Reply[] {
  return [...newestFirst]
    .sort((a, b) => Number(b.comment.isAnswer) - Number(a.comment.isAnswer))
    .slice(0, MOST_AT_ONCE)
    .sort((a, b) => a.comment.sequence - b.comment.sequence);
}

/** Raises one notification for each reply to an account that its person has not seen. */
export class ReplyNotifications {
  readonly store = createStore<State>(() => ({ isOn: null, since: 0, seen: [] }));
  private readonly restored: Promise<void>;
  private isClosed = false;
  private showing: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly notifier: Notifier,
    private readonly savedCopies: SavedCopies,
  ) {
    this.restored = savedCopies
      .read(COPY_NAME)
      .then((text) => this.store.setState({ ...JSON.parse(text ?? '{}') }))
      // Without its record, the person is asked again at their next question.
      .catch(() => undefined);
  }

  isAllowed(): Promise<boolean> {
    return this.notifier.isAllowed();
  }

  /** Gives false if the system does not allow them. They then begin once it does. */
  async turnOn(): Promise<boolean> {
    await this.change(() => ({ isOn: true, since: serverNow() }));
    return this.notifier.requestPermission();
  }

  turnOff(): Promise<void> {
    return this.change(() => ({ isOn: false }));
  }

  /** Asks only a person who has never chosen. */
  async offer(): Promise<void> {
    await this.restored;
    if (this.store.getState().isOn === null) await this.turnOn();
  }

  /** A post's replies are on screen, up to the sequence `through`. */
  async markSeen(postId: string, through: number): Promise<void> {
    await this.restored;
    if (!this.store.getState().isOn || this.hasSeen(postId, through)) return;
    await this.change(({ seen }) => {
      const others = seen.filter((mark) => mark.postId !== postId);
      return { seen: [...others, { postId, through }].slice(-MOST_SEEN_POSTS) };
    });
    await this.notifier.dismissForPost(postId);
  }

  async check(api: Api): Promise<void> {
    await this.restored;
    if (!this.store.getState().isOn) return;
    const fetched = await fetchRepliesSince(api, this.store.getState().since);
    const isAllowed = await this.notifier.isAllowed();

    // Read again, since another check or the switch may have come in between.
    const { isOn, since } = this.store.getState();
    const replies = fetched.filter((reply) => timeOf(reply) > since);
    if (!isOn || replies.length === 0) return;
    // Stored first, so that a task which the system cuts short repeats nothing.
    await this.save({ since: Math.max(...replies.map(timeOf)) });
    if (!isAllowed) return;

    const unseen = replies.filter(
      ({ unread, comment }) => unread && !this.hasSeen(comment.postId, comment.sequence),
    );
    for (const reply of mostWanted(unseen)) {
      if (this.isClosed) return;
      this.showing = this.notifier.show(toNotification(reply));
      await this.showing;
    }
  }

  /** Once this resolves, it shows nothing more. */
  async close(): Promise<void> {
    this.isClosed = true;
    await Promise.allSettled([this.showing]);
  }

  private hasSeen(postId: string, sequence: number): boolean {
    const { seen } = this.store.getState();
    return seen.some((mark) => mark.postId === postId && sequence <= mark.through);
  }

  private async change(update: (state: State) => Partial<State>): Promise<void> {
    await this.restored;
    await this.save(update(this.store.getState()));
  }

  private save(changes: Partial<State>): Promise<void> {
    this.store.setState(changes);
    return this.savedCopies.write(COPY_NAME, JSON.stringify(this.store.getState()));
  }
}
