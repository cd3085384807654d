import type { Author, Comment, LikeResult, Post, PostCounts } from './schemas';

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
  | { type: 'profile.removed'; profileId: string }
  /** To the account's own sockets, ahead of the `post.counts` that counts the like. */
  | { type: 'like.changed'; postId: string; result: LikeResult }
  /** To the account's own sockets. */
  | { type: 'replies.unread'; unreadCount: number }
  | { type: 'catalog.changed' }
  /** Events may have been missed, or what this account may see has changed. */
  | { type: 'resync' };

export type StreamMessage = { type: 'auth'; token: string } | { type: 'ping' };

/** The close code for a token that is unknown or has ended. */
export const CLOSE_SIGNED_OUT = 4401;

/** The code of the 401, and the reason of the close, for a token whose account was deleted. */
export const ACCOUNT_DELETED = 'account_deleted';
