import { setImmediate as nextTurn } from 'node:timers/promises';
import { ACCOUNT_DELETED, CLOSE_SIGNED_OUT } from '@nature-guide/contract';
import type { FastifyBaseLogger } from 'fastify';
import { toAuthor } from '../accounts/authors';
import { findProfile } from '../accounts/profiles';
import { resumeSession, wasAccountDeleted } from '../accounts/sessions';
import type { Notice } from '../db/notices';
import type { Context } from '../http/context';
import { listBlocked } from '../moderation/blocks';
import { readUnreadCount, selectParticipants } from '../posts/replies';
import { Audience, type Member } from './audience';
import { Backlog, type Pace } from './backlog';
import { broadcastComment, broadcastCounts, broadcastPost, sendUnreadCount } from './broadcasts';
import { sendProfileHidden, sendQueueCounts, sendRestoredLikes } from './moderation-events';
import { checkReachable } from './health';

const CLOSE_TRY_AGAIN = 1013;
const LONG_TASK_MS = 5;

const PACES = {
  posts: { batchSize: 1, pauseMs: 10 },
  counts: { batchSize: 500, pauseMs: 1000 },
  accounts: { batchSize: 20, pauseMs: 0 },
  /** For events that a phone answers with requests: a crowd is told a few at a time. */
  refetches: { batchSize: 20, pauseMs: 100 },
  recoveries: { batchSize: Infinity, pauseMs: 5000 },
} satisfies Record<string, Pace>;

/**
 * Turns notices into events. It does one short task at a time, so new posts and comments leave in
 * commit order. All else waits in a backlog, and takes its turn between those a batch at a time.
 */
export class Hub {
  readonly audience: Audience;
  readonly #context: Context;
  readonly #log: FastifyBaseLogger;
  #queue = Promise.resolve();
  #isStopped = false;

  readonly #signIns = this.#backlog<Member>(PACES.accounts, (member) => this.#greet(member));
  readonly #resyncs = this.#backlog<Member>(PACES.refetches, (member) => this.#resync(member));
  readonly #catalogReaders = new Backlog<Member>(PACES.refetches, async (members) =>
    this.audience.send(members, { type: 'catalog.changed' }),
  );
  readonly #changedPosts = this.#backlog<string>(PACES.posts, (postId) =>
    broadcastPost(this.#context.db, this.audience, 'post.changed', postId),
  );
  readonly #unreadCounts = this.#backlog<string>(PACES.accounts, (profileId) =>
    sendUnreadCount(this.#context.db, this.audience, profileId),
  );
  readonly #changedCounts = new Backlog<string>(PACES.counts, (postIds) =>
    this.#enqueue(() => broadcastCounts(this.#context.db, this.audience, postIds)),
  );
  /** Those who may have missed an event. They are told to catch up once that can work. */
  readonly #recoveries = new Backlog<Member>(PACES.recoveries, (members) =>
    this.#enqueue(() => checkReachable(this.#context.db).then(() => this.#resyncs.add(members))),
  );

  constructor(context: Context, log: FastifyBaseLogger) {
    this.audience = new Audience(context.limits);
    this.#context = context;
    this.#log = log;
  }

  hear(notice: Notice): void {
    if (this.audience.members.size > 0) void this.#enqueue(() => this.#handle(notice));
  }

  signIn(member: Member, tokenHash: string): void {
    member.tokenHash = tokenHash;
    this.#signIns.add([member]);
  }

  async stop(): Promise<void> {
    this.#isStopped = true;
    await this.#queue;
  }

  #enqueue(task: () => Promise<unknown>): Promise<void> {
    const run = async (): Promise<void> => {
      if (this.#isStopped || this.audience.members.size === 0) return;
      const start = performance.now();
      await task().catch((error: unknown) => this.#recoverFrom(error));
      // SQLite answers without a turn of the event loop, so long tasks in a row would keep requests out.
      if (performance.now() - start > LONG_TASK_MS) await nextTurn();
    };
    return (this.#queue = this.#queue.then(run));
  }

  #backlog<Item>(pace: Pace, handle: (item: Item) => Promise<void>): Backlog<Item> {
    const attempt = (item: Item): Promise<void> =>
      handle(item).catch((error: unknown) => this.#recoverFrom(error));
    return new Backlog(pace, (batch) => this.#enqueue(() => Promise.all(batch.map(attempt))));
  }

  #recoverFrom(error: unknown): void {
    this.#log.error({ err: error }, 'live update failed');
    this.#recoveries.add(this.audience.members);
  }

  async #handle(notice: Notice): Promise<void> {
    const { audience } = this;
    const { db } = this.#context;
    switch (notice.kind) {
      case 'post.new':
        return broadcastPost(db, audience, 'post.new', notice.postId);
      case 'post':
        return this.#changedPosts.add([notice.postId]);
      case 'counts':
        return this.#changedCounts.add([notice.postId]);
      case 'like': {
        const { postId, profileId, result } = notice;
        audience.send(audience.of(profileId), { type: 'like.changed', postId, result });
        return this.#changedCounts.add([postId]);
      }
      case 'comment': {
        const hasChangedPost = await broadcastComment(db, audience, notice);
        (hasChangedPost ? this.#changedPosts : this.#changedCounts).add([notice.postId]);
        const hasChangedStatus = notice.isNew === undefined;
        return hasChangedStatus ? this.#recountThread(notice.postId) : undefined;
      }
      case 'thread':
        return this.#recountThread(notice.postId);
      case 'unread':
        return sendUnreadCount(db, audience, notice.profileId);
      case 'profile':
        return this.#announceProfile(notice.profileId);
      case 'profile.hidden':
        return sendProfileHidden(audience, notice.profileId);
      case 'personal':
        return audience.send(audience.of(notice.profileId), notice.event);
      case 'restored':
        return sendRestoredLikes(db, audience, notice.postId);
      case 'queue':
        return sendQueueCounts(db, audience);
      case 'blocks':
        for (const member of audience.of(notice.profileId)) await this.#resync(member);
        return;
      case 'session':
        for (const member of audience.members) {
          if (member.tokenHash === notice.tokenHash) this.#dismiss(member, CLOSE_SIGNED_OUT);
        }
        return;
      case 'catalog':
        return this.#catalogReaders.add(audience.members);
      case 'resync':
        return this.#resyncs.add(audience.members);
    }
  }

  #dismiss(member: Member, code: number, reason?: string): void {
    this.audience.remove(member);
    member.socket.close(code, reason);
  }

  /** Reads a member's account and blocks afresh, and closes the socket if its token has ended. */
  async #identify(member: Member): Promise<string | undefined> {
    const { tokenHash } = member;
    if (!tokenHash || !this.audience.members.has(member)) return undefined;
    const account = await resumeSession(this.#context, tokenHash);
    if (!account) {
      const isDeleted = await wasAccountDeleted(this.#context.db, tokenHash);
      return void this.#dismiss(member, CLOSE_SIGNED_OUT, isDeleted ? ACCOUNT_DELETED : undefined);
    }
    const blocked = await listBlocked(this.#context.db, account.id);
    member.blockedIds = new Set(blocked.map(({ id }) => id));
    this.audience.assign(member, account.id);
    return account.id;
  }

  /** A failure here is this socket's alone, and its app reconnects. */
  async #greet(member: Member): Promise<void> {
    try {
      const profileId = await this.#identify(member);
      if (!profileId) return;
      member.unread = await readUnreadCount(this.#context.db, profileId);
      this.audience.send([member], { type: 'ready', unreadCount: member.unread.count });
    } catch (error) {
      this.#log.error({ err: error }, 'socket sign-in failed');
      this.#dismiss(member, CLOSE_TRY_AGAIN);
    }
  }

  async #resync(member: Member): Promise<void> {
    const profileId = await this.#identify(member);
    this.audience.send([member], { type: 'resync' });
    if (profileId) this.#unreadCounts.add([profileId]);
  }

  async #recountThread(postId: string): Promise<void> {
    const participants = await selectParticipants(this.#context.db, { postId });
    this.#unreadCounts.add(participants.map(({ profileId }) => profileId));
  }

  async #announceProfile(profileId: string): Promise<void> {
    const { audience } = this;
    const profile = await findProfile(this.#context.db, profileId);
    if (profile) {
      const author = toAuthor({ ...profile, profileId });
      return audience.send(audience.members, { type: 'profile.changed', author });
    }
    // Its own devices hear of it too, so that they clear their copies.
    audience.send(audience.members, { type: 'profile.removed', profileId });
    for (const member of audience.of(profileId))
      this.#dismiss(member, CLOSE_SIGNED_OUT, ACCOUNT_DELETED);
    // Its threads have gone with it, so there is no telling whose replies they held.
    this.#unreadCounts.add(audience.profileIds());
  }
}
