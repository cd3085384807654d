import type { Comment, CommentPage } from '@nature-guide/contract';
import { applyToComment, updateEach, type Change } from './changes';

/** A stretch of a thread that has not been read: the sequences from `from` up to `before`. */
export interface Gap {
  from: number;
  before: number;
}

/** A long thread is held in parts: its start, the reply that led here, and what arrived live. */
export interface Thread {
  /** Oldest first. */
  comments: Comment[];
  gaps: Gap[];
}

export const UNREAD_THREAD: Thread = { comments: [], gaps: [{ from: 0, before: Infinity }] };

function withComments({ comments }: Thread, arrivals: Comment[]): Comment[] {
  const known = new Set(comments.map(({ id }) => id));
  return [...comments, ...arrivals.filter(({ id }) => !known.has(id))].sort(
    (one, other) => one.sequence - other.sequence,
  );
}

/** Adds the page that was read from the sequence `from` on. */
export function addPage(thread: Thread, from: number, page: CommentPage): Thread {
  const end = page.nextSequence ?? Infinity;
  const gaps = thread.gaps.flatMap((gap) => [
    { from: gap.from, before: Math.min(gap.before, from) },
    { from: Math.max(gap.from, end), before: gap.before },
  ]);
  return {
    comments: withComments(thread, page.comments),
    gaps: gaps.filter((gap) => gap.from < gap.before),
  };
}

/** A comment that arrived live can lie in a gap too. */
export const isInGap = ({ gaps }: Thread, sequence: number): boolean =>
  gaps.some(({ from, before }) => from <= sequence && sequence < before);

/** Reads a thread afresh: its start, and the page of each of these sequences. */
export async function readThread(
  fetchPage: (from: number) => Promise<CommentPage>,
  wanted: number[],
): Promise<Thread> {
  let thread = UNREAD_THREAD;
  for (const sequence of [0, ...wanted].sort((one, other) => one - other)) {
    if (isInGap(thread, sequence)) thread = addPage(thread, sequence, await fetchPage(sequence));
  }
  return thread;
}

/** The sequence of the last comment that the reader was brought to. Later replies stay unread. */
export function lastReached({ comments, gaps }: Thread): number | undefined {
  const end = gaps.find(({ before }) => before === Infinity)?.from ?? Infinity;
  return comments.findLast(({ sequence }) => sequence < end)?.sequence;
}

export function applyToThread(thread: Thread, change: Change, postId: string): Thread {
  const isAboutThread = change.type === 'comment.changed' && change.postId === postId;
  const all =
    isAboutThread && !thread.comments.some(({ id }) => id === change.comment.id)
      ? withComments(thread, [change.comment])
      : thread.comments;
  const comments = updateEach(all, (comment) => applyToComment(comment, change));
  return comments === thread.comments ? thread : { ...thread, comments };
}
