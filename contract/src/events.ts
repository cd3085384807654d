import type { Author, Comment, LikeResult, Post, PostCounts, QueueCounts } from './schemas';

/** To one account's own sockets. */
export type PersonalEvent =
  | { type: 'suspension.changed'; suspended: boolean }
  /** Something of theirs was hidden or restored, or they have read of that on another device. */
  | { type: 'updates.changed' }
  | { type: 'taken.changed' };

/**
 * What the server sends on /stream. Posts come whole, so that no phone has to refetch, and as a
 * guest sees them: `liked` is false and means nothing. Only the author's own sockets get
 * `submissionKey`, and get a hidden item as a change rather than a removal.
 */
export type StreamEvent =
  /** Sent on connecting, with null, and again once an `auth` message is accepted. */
  | { type: 'ready'; unreadCount: number | null }
  | { type: 'pong' }
  | { type: 'post.new'; postId: string; post: Post }
  /** Its answer, species, content or status changed, or it was restored. Coalesced. */
  | { type: 'post.changed'; postId: string; post: Post }
  /** For all posts, at most once a second. A count's `revision` says nothing of the rest of its post. */
  | { type: 'post.counts'; counts: PostCounts[] }
  | { type: 'post.removed'; postId: string }
  /** A comment was added, edited or restored. */
  | { type: 'comment.changed'; postId: string; comment: Comment }
  | { type: 'comment.removed'; postId: string; commentId: string }
  | { type: 'profile.changed'; author: Author }
  /** The account was deleted, or a suspension hides all that it wrote. */
  | { type: 'profile.removed'; profileId: string }
  /** To the account's own sockets, ahead of the `post.counts` that counts the like. */
  | { type: 'like.changed'; postId: string; result: LikeResult }
  /** To the account's own sockets. */
  | { type: 'replies.unread'; unreadCount: number }
  | PersonalEvent
  /** To moderators. */
  | { type: 'queue.changed'; counts: QueueCounts }
  | { type: 'catalog.changed' }
  /** Events may have been missed, or what this account may see has changed. */
  | { type: 'resync' };

export type StreamMessage = { type: 'auth'; token: string } | { type: 'ping' };

/** The close code for a token that is unknown or has ended. */
export const CLOSE_SIGNED_OUT = 4401;

/** The code of the 401, and the reason of the close, for a token whose account was deleted. */
export const ACCOUNT_DELETED = 'account_deleted';

/** The code of the 403 for a write by a suspended account. */
export const SUSPENDED = 'suspended';

export function suspendedMessage(contactEmail?: string | null): string {
  const contact = contactEmail ? `write to ${contactEmail}` : 'see the Contact page';
  return `Your account is suspended, so you can read but not share. To ask about it, ${contact}.`;
}
