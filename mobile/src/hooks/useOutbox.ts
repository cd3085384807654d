import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import {
  isNotSent,
  isWritten,
  likeKey,
  type Pending,
  type PendingComment,
  type PendingPost,
  type TakenItem,
} from '@/lib/outbox';
import { useAccount } from './useAccount';

function usePending<Part>(select: (state: { pending: Pending[] }) => Part): Part {
  return useStore(useAccount().pending, select);
}

const isComment = (entry: Pending): entry is PendingComment => entry.item.kind === 'comment';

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

/** The comments marked "Not sent", on any post. */
export function useStuckComments(): PendingComment[] {
  return usePending(
    useShallow(({ pending }) =>
      pending.filter(isComment).filter(({ status }) => isNotSent(status)),
    ),
  );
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

/** The keys whose copy on the server is not to be shown: it is being withdrawn or replaced. */
export function useDiscardedKeys(): string[] {
  return usePending(
    useShallow(({ pending }) =>
      pending
        .filter(({ item }) => item.kind === 'withdrawal' || (isWritten(item) && item.edition > 0))
        .map(({ item }) => item.key),
    ),
  );
}
