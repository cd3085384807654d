import type { FeedScope, Post } from '@nature-guide/contract';
import { needingOwnRow, type PendingComment, type PendingPost } from '@/lib/outbox';

export type FeedRow =
  | { type: 'offline'; key: string }
  | { type: 'pending'; key: string; pending: PendingPost }
  | { type: 'comment'; key: string; pending: PendingComment }
  | { type: 'post'; key: string; post: Post };

function willAppearIn({ item: { content } }: PendingPost, scope: FeedScope): boolean {
  if (scope.q || scope.profileId) return false;
  if (scope.outingId && content.outing?.id !== scope.outingId) return false;
  if (scope.speciesTagId && content.species?.id !== scope.speciesTagId) return false;
  return (
    scope.filter === 'all' ||
    scope.filter === 'mine' ||
    (scope.filter === 'questions' && content.isQuestion)
  );
}

interface RowSources {
  scope: FeedScope;
  posts: Post[];
  pendingPosts: PendingPost[];
  /** Shown on the main stream too, since their post may be gone or never opened again. */
  stuckComments: PendingComment[];
  /** Posts that the author has discarded, of which the server has not heard yet. */
  discardedKeys: string[];
  isCutOff: boolean;
}

export function feedRows({
  scope,
  posts,
  pendingPosts,
  stuckComments,
  discardedKeys,
  isCutOff,
}: RowSources): FeedRow[] {
  const { filter, ...narrowing } = scope;
  const isMainStream = filter === 'all' && !Object.values(narrowing).some(Boolean);
  const rows: FeedRow[] = [
    ...needingOwnRow(pendingPosts, posts)
      .filter((pending) => willAppearIn(pending, scope))
      .map((pending): FeedRow => ({ type: 'pending', key: pending.item.key, pending })),
    ...(isMainStream ? stuckComments : []).map((pending): FeedRow => ({
      type: 'comment',
      key: pending.item.key,
      pending,
    })),
    ...posts
      .filter(({ submissionKey }) => !submissionKey || !discardedKeys.includes(submissionKey))
      .map((post): FeedRow => ({ type: 'post', key: post.id, post })),
  ];
  return isCutOff && rows.length > 0 ? [{ type: 'offline', key: 'offline' }, ...rows] : rows;
}
