import { ACCOUNT_DELETED, CLOSE_SIGNED_OUT } from '@nature-guide/contract';
import type { FastifyBaseLogger } from 'fastify';
import { toAuthor } from '../accounts/authors';
import { findProfile } from '../accounts/profiles';
import { resumeSession, wasAccountDeleted } from '../accounts/sessions';
import type { Notice } from '../db/notices';
import type { Context } from '../http/context';
import { listBlocked } from '../moderation/blocks';
import { countUnread, selectParticipants } from '../posts/replies';
import { Audience, type Member } from './audience';
import { broadcastComment, broadcastPost, sendUnreadCount } from './broadcasts';

/** Changes to a post within this time go out as one event. */
const COALESCE_MS = 150;
const CLOSE_TRY_AGAIN = 1013;

function take(set: Set<string>): string[] {
  const taken = [...set];
  set.clear();
  return taken;
}

/** Turns notices into events. It does one thing at a time, so events leave in commit order. */
export class Hub {
  readonly audience: Audience;
  readonly #context: Context;
  readonly #log: FastifyBaseLogger;
  readonly #changedPosts = new Set<string>();
  readonly #changedThreads = new Set<string>();
  #flushTimer: NodeJS.Timeout | undefined;
  #queue = Promise.resolve();

  constructor(context: Context, log: FastifyBaseLogger) {
    this.audience = new Audience(context.limits);
    this.#context = context;
    this.#log = log;
  }

  hear(notice: Notice): void {
    if (this.audience.members.size > 0) this.#enqueue(() => this.#handle(notice));
  }

  signIn(member: Member, tokenHash: string): void {
    this.#enqueue(async () => {
      member.tokenHash = tokenHash;
      const profileId = await this.#identify(member);
      if (!profileId) return;
      member.unreadCount = await countUnread(this.#context.db, profileId);
      this.audience.send([member], { type: 'ready', unreadCount: member.unreadCount });
    });
  }

  async stop(): Promise<void> {
    await this.#queue;
    clearTimeout(this.#flushTimer);
  }

  #enqueue(task: () => Promise<void>): void {
    this.#queue = this.#queue
      .then(() => (this.audience.members.size > 0 ? task() : undefined))
      .catch((error: unknown) => {
        // An event has been lost. Apps catch up whenever they reconnect.
        this.#log.error({ err: error }, 'live update failed');
        for (const member of this.audience.members) this.#dismiss(member, CLOSE_TRY_AGAIN);
      });
  }

  #dismiss(member: Member, code: number, reason?: string): void {
    this.audience.remove(member);
    member.socket.close(code, reason);
  }

  /** Reads a member's account and blocks afresh, and closes the socket if its token has ended. */
  async #identify(member: Member): Promise<string | undefined> {
    if (!member.tokenHash) return undefined;
    const account = await resumeSession(this.#context, member.tokenHash);
    if (!account) {
      const isDeleted = await wasAccountDeleted(this.#context.db, member.tokenHash);
      return void this.#dismiss(member, CLOSE_SIGNED_OUT, isDeleted ? ACCOUNT_DELETED : undefined);
    }
    const blocked = await listBlocked(this.#context.db, account.id);
    member.blockedIds = new Set(blocked.map(({ id }) => id));
    this.audience.assign(member, account.id);
    return account.id;
  }

  async #handle(notice: Notice): Promise<void> {
    const { audience } = this;
    const { db } = this.#context;
    switch (notice.kind) {
      case 'post.new':
        return broadcastPost(db, audience, 'post.new', notice.postId);
      case 'post':
        return this.#defer(this.#changedPosts, notice.postId);
      case 'like': {
        const { postId, profileId, result } = notice;
        audience.send(audience.of(profileId), { type: 'like.changed', postId, result });
        return this.#defer(this.#changedPosts, postId);
      }
      case 'comment':
        this.#defer(this.#changedPosts, notice.postId);
        this.#defer(this.#changedThreads, notice.postId);
        return broadcastComment(db, audience, notice.commentId);
      case 'thread':
        return this.#defer(this.#changedThreads, notice.postId);
      case 'unread':
        return sendUnreadCount(db, audience, notice.profileId);
      case 'profile':
        return this.#announceProfile(notice.profileId);
      case 'blocks':
        return this.#resync(audience.of(notice.profileId));
      case 'session':
        for (const member of audience.members) {
          if (member.tokenHash === notice.tokenHash) this.#dismiss(member, CLOSE_SIGNED_OUT);
        }
        return;
      case 'catalog':
        return audience.send(audience.members, { type: 'catalog.changed' });
      case 'resync':
        return this.#resync([...audience.members]);
    }
  }

  #defer(pending: Set<string>, postId: string): void {
    pending.add(postId);
    this.#flushTimer ??= setTimeout(() => {
      this.#flushTimer = undefined;
      const [posts, threads] = [take(this.#changedPosts), take(this.#changedThreads)];
      this.#enqueue(() => this.#flush(posts, threads));
    }, COALESCE_MS);
  }

  async #flush(postIds: string[], threadIds: string[]): Promise<void> {
    const { db } = this.#context;
    for (const postId of postIds) await broadcastPost(db, this.audience, 'post.changed', postId);
    const participants = new Set<string>();
    for (const postId of threadIds) {
      for (const { profileId } of await selectParticipants(db, { postId }))
        participants.add(profileId);
    }
    await this.#recount(participants);
  }

  async #recount(profileIds: Iterable<string>): Promise<void> {
    for (const id of profileIds) await sendUnreadCount(this.#context.db, this.audience, id);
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
    await this.#recount(audience.profileIds());
  }

  async #resync(members: Member[]): Promise<void> {
    const profileIds = new Set<string>();
    for (const member of members) {
      const profileId = await this.#identify(member);
      if (profileId) profileIds.add(profileId);
    }
    this.audience.send(members, { type: 'resync' });
    await this.#recount(profileIds);
  }
}
