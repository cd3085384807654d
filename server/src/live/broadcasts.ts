import type { ContentStatus, StreamEvent } from '@nature-guide/contract';
import type { Db } from '../db/tables';
import { selectComment, toComment } from '../posts/comment-query';
import { findPost, selectPost, toPost } from '../posts/post-query';
import { countUnread } from '../posts/replies';
import { isSeenBy } from '../posts/visibility';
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

/** Sends each member the event for their view, and builds each view's frame once. */
function sendViews(
  audience: Audience,
  pick: (member: Member) => View | undefined,
  eventFor: (view: View) => StreamEvent,
): void {
  const frames: Partial<Record<View, Buffer>> = {};
  for (const member of audience.members) {
    const view = pick(member);
    if (view) audience.sendFrame(member, (frames[view] ??= toFrame(eventFor(view))));
  }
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
  // Its author, and those who have blocked an answerer, each see a post of their own.
  const readerIds = new Set<string>();
  sendViews(
    audience,
    (member) => {
      const view = viewOf(row, member);
      const isPersonal =
        view === 'own' ||
        (view === 'public' && answererIds.some((id) => member.blockedIds.has(id)));
      return isPersonal && member.profileId ? void readerIds.add(member.profileId) : view;
    },
    (view) => (view === 'removed' ? { type: 'post.removed', postId } : { type, postId, post }),
  );
  for (const readerId of readerIds) {
    const theirs = await findPost(db, postId, readerId);
    if (theirs)
      audience.send(audience.of(readerId), { type, postId, post: { ...theirs, liked: false } });
  }
}

export async function broadcastComment(
  db: Db,
  audience: Audience,
  commentId: string,
): Promise<void> {
  const [row] = await selectComment(db, { id: commentId });
  const [post] = row ? await selectPost(db, { id: row.postId, viewerId: null }) : [];
  if (!row || !post) return;
  const { postId } = row;
  sendViews(
    audience,
    (member) => (isSeenBy(post, member) ? viewOf(row, member) : undefined),
    (view) => {
      if (view === 'removed') return { type: 'comment.removed', postId, commentId };
      const comment = toComment(row, view === 'own' ? row.profileId : null);
      return { type: 'comment.changed', postId, comment };
    },
  );
}

/** Tells those of the account's sockets whose count is out of date. */
export async function sendUnreadCount(
  db: Db,
  audience: Audience,
  profileId: string,
): Promise<void> {
  if (audience.of(profileId).length === 0) return;
  const unreadCount = await countUnread(db, profileId);
  const behind = audience.of(profileId).filter((member) => member.unreadCount !== unreadCount);
  for (const member of behind) member.unreadCount = unreadCount;
  audience.send(behind, { type: 'replies.unread', unreadCount });
}
