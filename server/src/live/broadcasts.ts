import type { ContentStatus, StreamEvent } from '@nature-guide/contract';
import type { Db } from '../db/tables';
import { bearsOnPost, selectComment, toComment } from '../posts/comment-query';
import { findPost, selectPost, toPost } from '../posts/post-query';
import { readUnreadCount, selectAwaitingReaders } from '../posts/replies';
import { isOpenTo, isSeenBy } from '../posts/visibility';
import { toFrame, type Audience, type Member } from './audience';

interface Item {
  status: ContentStatus;
  profileId: string;
}

type View = 'public' | 'own' | 'removed';

/** How a member sees an item. One whose author they have blocked is no news to them. */
function viewOf(item: Item, member: Member): View | undefined {
  if (isSeenBy(item, member)) return item.profileId === member.profileId ? 'own' : 'public';
  return item.status === 'visible' ? undefined : 'removed';
}

/** Builds each different frame once, when the first member needs it. */
function framesBy<Key>(eventFor: (key: Key) => StreamEvent): (key: Key) => Buffer {
  const frames = new Map<Key, Buffer>();
  return (key) => {
    let frame = frames.get(key);
    if (!frame) frames.set(key, (frame = toFrame(eventFor(key))));
    return frame;
  };
}

export async function broadcastPost(
  db: Db,
  audience: Audience,
  type: 'post.new' | 'post.changed',
  postId: string,
): Promise<void> {
  const [row] = await selectPost(db, { id: postId, viewerId: null });
  // It went with its author's account, which `profile.removed` reports.
  if (!row) return;
  const post = toPost(row, null);
  const answererIds = [post.answer, post.latestAnswer].flatMap((answer) => answer?.author.id ?? []);
  const frameFor = framesBy<View>((view) =>
    view === 'removed' ? { type: 'post.removed', postId } : { type, postId, post },
  );
  // Its author, and those who have blocked an answerer, each see a post of their own.
  const readerIds = new Set<string>();
  for (const member of audience.members) {
    const view = viewOf(row, member);
    const isPersonal =
      view === 'own' || (view === 'public' && answererIds.some((id) => member.blockedIds.has(id)));
    if (isPersonal && member.profileId) readerIds.add(member.profileId);
    else if (view) audience.sendFrames(member, frameFor(view));
  }
  for (const readerId of readerIds) {
    const theirs = await findPost(db, postId, readerId);
    if (theirs)
      audience.send(audience.of(readerId), { type, postId, post: { ...theirs, liked: false } });
  }
}

export async function broadcastCounts(
  db: Db,
  audience: Audience,
  postIds: string[],
): Promise<void> {
  const counts = await db
    .selectFrom('posts')
    .select(['id as postId', 'likeCount', 'commentCount', 'revision'])
    .where('id', 'in', postIds)
    .where(isOpenTo('posts', null))
    .execute();
  if (counts.length > 0) audience.send(audience.members, { type: 'post.counts', counts });
}

/**
 * A new comment adds one to the unread count of those whom it replies to, which spares counting a
 * long thread again for each of them. Gives whether more of the post has changed than its counts.
 */
export async function broadcastComment(
  db: Db,
  audience: Audience,
  { commentId, isNew }: { commentId: string; isNew?: boolean },
): Promise<boolean> {
  const [row] = await selectComment(db, { id: commentId });
  const [post] = row ? await selectPost(db, { id: row.postId, viewerId: null }) : [];
  if (!row || !post) return false;
  const { postId } = row;
  const isReply = isNew && row.status === 'visible' && post.status === 'visible';
  const readers = isReply ? await selectAwaitingReaders(db, row) : [];
  const recipientIds = new Set<string | null>(readers.map(({ profileId }) => profileId));
  const wasInThread = recipientIds.delete(row.profileId);

  const countFrame = framesBy<number>((unreadCount) => ({ type: 'replies.unread', unreadCount }));
  const frameFor = framesBy<View>((view) => {
    if (view === 'removed') return { type: 'comment.removed', postId, commentId };
    const comment = toComment(row, view === 'own' ? row.profileId : null);
    return { type: 'comment.changed', postId, comment };
  });
  for (const member of audience.members) {
    const view = isSeenBy(post, member) && viewOf(row, member);
    if (!view) continue;
    const { unread } = member;
    if (unread && unread.countedThrough < row.sequence && recipientIds.has(member.profileId)) {
      audience.sendFrames(member, frameFor(view), countFrame(++unread.count));
    } else audience.sendFrames(member, frameFor(view));
  }
  // Coming back to a thread marks its earlier replies as read.
  if (isReply && !wasInThread) await sendUnreadCount(db, audience, row.profileId);
  // A hidden post's counts are no one's news but its author's, who gets it whole.
  return bearsOnPost(row) || post.status !== 'visible';
}

/** Counts afresh, and tells those of the account's sockets whose count was out of date. */
export async function sendUnreadCount(
  db: Db,
  audience: Audience,
  profileId: string,
): Promise<void> {
  if (audience.of(profileId).length === 0) return;
  const unread = await readUnreadCount(db, profileId);
  const members = audience.of(profileId);
  const behind = members.filter((member) => member.unread?.count !== unread.count);
  for (const member of members) member.unread = { ...unread };
  audience.send(behind, { type: 'replies.unread', unreadCount: unread.count });
}
