import type { Comment, Post } from '@nature-guide/contract';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import {
  findWritten,
  isWritten,
  likeKey,
  needsAuthor,
  type Pending,
  type PendingComment,
  type PendingPost,
  type TakenItem,
  type WrittenItem,
} from '@/lib/outbox';
import { useAccount } from './useAccount';

function usePending<Part>(select: (state: { pending: Pending[] }) => Part): Part {
  return useStore(useAccount().pending, select);
}

const isComment = (entry: Pending): entry is PendingComment => entry.item.kind === 'comment';

export function useHasUnsentWriting(): boolean {
  return usePending(({ pending }) => pending.some(({ item }) => isWritten(item)));
}

/** Newest first. */
export function usePendingPosts(): PendingPost[] {
  return usePending(
    useShallow(({ pending }) =>
      pending.filter((entry): entry is PendingPost => entry.item.kind === 'post').reverse(),
    ),
  );
}

/** Oldest first. */
export function usePendingComments(postId: string): PendingComment[] {
  return usePending(
    useShallow(({ pending }) =>
      pending.filter(isComment).filter(({ item }) => item.content.postId === postId),
    ),
  );
}

/** The comments that wait for their author, on any post. */
export function useStuckComments(): PendingComment[] {
  return usePending(
    useShallow(({ pending }) =>
      pending.filter(isComment).filter(({ status }) => needsAuthor(status)),
    ),
  );
}

/** The reader's unsent or unfinished edit of something that they have published. */
export function usePendingEdit({
  submissionKey,
}: Post | Comment): Pending<WrittenItem> | undefined {
  return usePending(({ pending }) => {
    const entry = findWritten(pending, submissionKey);
    return entry && (entry.item.edition > 0 || entry.status.state === 'editing')
      ? entry
      : undefined;
  });
}

export function usePendingTakenMarks(): TakenItem[] {
  return usePending(
    useShallow(({ pending }) => pending.flatMap(({ item }) => (item.kind === 'taken' ? item : []))),
  );
}

/** The last tap on a post's Like, for as long as the server has not confirmed it. */
export function usePendingLike(postId: string): boolean | undefined {
  const key = likeKey(postId);
  return usePending(({ pending }) => {
    const like = pending.find(({ item }) => item.key === key)?.item;
    return like?.kind === 'like' ? like.liked : undefined;
  });
}

/** The keys whose copy on the server is not to be shown, since it is being withdrawn. */
export function useDiscardedKeys(): string[] {
  return usePending(
    useShallow(({ pending }) =>
      pending.filter(({ item }) => item.kind === 'withdrawal').map(({ item }) => item.key),
    ),
  );
}
