import type { Comment } from '@nature-guide/contract';
import type { Thread } from '@/lib/live/thread';
import { needingOwnRow, type PendingComment } from '@/lib/outbox';

export type ThreadRow = { key: string; sequence: number } & (
  | { type: 'comment'; comment: Comment }
  | { type: 'gap' }
  | { type: 'pending'; pending: PendingComment }
);

/** `discardedKeys` are those of comments that the author has discarded, unknown to the server. */
export function threadRows(
  thread: Thread | undefined,
  pendingComments: PendingComment[],
  discardedKeys: string[],
): ThreadRow[] {
  const { gaps = [], comments = [] } = thread ?? {};
  return [
    ...gaps.map(({ from }): ThreadRow => ({ type: 'gap', key: `gap ${from}`, sequence: from })),
    ...comments
      .filter(({ submissionKey }) => !submissionKey || !discardedKeys.includes(submissionKey))
      .map((comment): ThreadRow => ({
        type: 'comment',
        key: comment.id,
        sequence: comment.sequence,
        comment,
      })),
    ...needingOwnRow(pendingComments, comments).map((pending): ThreadRow => ({
      type: 'pending',
      key: pending.item.key,
      sequence: Number.MAX_SAFE_INTEGER,
      pending,
    })),
  ].sort((one, other) => one.sequence - other.sequence);
}
