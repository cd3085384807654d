import type { LikeResult, PersonalEvent } from '@nature-guide/contract';

/**
 * What a transaction tells every server about itself, once it has committed. A notice names what
 * changed and carries no text, so that it fits PostgreSQL's NOTIFY.
 */
export type Notice =
  | { kind: 'post.new'; postId: string }
  | { kind: 'post'; postId: string }
  /** Nothing of the post has changed but its likes or its number of comments. */
  | { kind: 'counts'; postId: string }
  | { kind: 'like'; postId: string; profileId: string; result: LikeResult }
  /** `isNew` is false for an edit, and left out when the comment was removed, hidden or restored. */
  | { kind: 'comment'; postId: string; commentId: string; isNew?: boolean }
  /** The unread counts of those who take part in this post's thread may have changed. */
  | { kind: 'thread'; postId: string }
  | { kind: 'unread'; profileId: string }
  | { kind: 'profile'; profileId: string }
  /** A suspension hides all that the person wrote. */
  | { kind: 'profile.hidden'; profileId: string }
  | { kind: 'personal'; profileId: string; event: PersonalEvent }
  | { kind: 'restored'; postId: string }
  /** What awaits a moderator may have changed. */
  | { kind: 'queue' }
  | { kind: 'blocks'; profileId: string }
  | { kind: 'session'; tokenHash: string }
  | { kind: 'catalog' }
  /** Too much changed to list, or notices may have been missed. */
  | { kind: 'resync' };

export type Announce = (notice: Notice) => void;
