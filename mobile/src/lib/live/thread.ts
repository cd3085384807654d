import type { Comment, CommentPage } from '@nature-guide/contract';
import { applyToComment, updateEach, type Change } from './changes';

export interface Thread extends CommentPage {
  /** Arrived live while earlier pages were still unread. They show after the gap. */
  latest: Comment[];
}

export const EMPTY_THREAD: Thread = { comments: [], latest: [], nextCursor: null };

function oldestFirst(comments: Comment[]): Comment[] {
  return [...comments].sort((one, other) => one.sequence - other.sequence);
}

export function appendComments(thread: Thread, { comments, nextCursor }: CommentPage): Thread {
  const known = new Set([...thread.comments, ...thread.latest].map((comment) => comment.id));
  const reached = nextCursor ? (comments.at(-1)?.sequence ?? 0) : Infinity;
  return {
    comments: oldestFirst([
      ...thread.comments,
      ...comments.filter((comment) => !known.has(comment.id)),
      ...thread.latest.filter((comment) => comment.sequence <= reached),
    ]),
    latest: thread.latest.filter((comment) => comment.sequence > reached),
    nextCursor,
  };
}

export function applyToThread(thread: Thread, change: Change, postId: string): Thread {
  if (
    change.type === 'comment.changed' &&
    change.postId === postId &&
    change.comment.status !== 'deleted'
  ) {
    const { comment } = change;
    if (![...thread.comments, ...thread.latest].some(({ id }) => id === comment.id)) {
      const isPastGap =
        thread.nextCursor !== null && comment.sequence > (thread.comments.at(-1)?.sequence ?? 0);
      const part = isPastGap ? 'latest' : 'comments';
      return { ...thread, [part]: oldestFirst([...thread[part], comment]) };
    }
  }
  const comments = updateEach(thread.comments, (comment) => applyToComment(comment, change));
  const latest = updateEach(thread.latest, (comment) => applyToComment(comment, change));
  return comments === thread.comments && latest === thread.latest
    ? thread
    : { ...thread, comments, latest };
}
