import type { Reply } from '@nature-guide/contract';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { queryKeys } from '@/lib/api/queryKeys';
import { useConnectivity } from '@/store/connectivity';
import { useSession } from '@/store/session';
import { useAccount } from './useAccount';

export function useUnreadCount(): number {
  return useStore(useAccount().unreadReplies.store, ({ count }) => count);
}

export function useReplies(): UseInfiniteQueryResult<Reply[]> {
  const account = useAccount();
  return useInfiniteQuery({
    queryKey: queryKeys.replies,
    queryFn: ({ pageParam }) => account.api.getReplies(pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.replies),
    refetchOnMount: 'always',
  });
}

/** Marks a post's replies as read while its comments are on screen, those that arrive too. */
export function useMarkRepliesRead(postId: string, areCommentsShown: boolean): void {
  const account = useAccount();
  const unread = useUnreadCount();
  const token = useSession((session) => session.token);
  const isPresent = useConnectivity(({ isOnline, isForeground }) => isOnline && isForeground);
  const isReading = useIsFocused() && isPresent && areCommentsShown;
  useEffect(() => {
    if (!isReading || !token || unread === 0) return;
    let isCurrent = true;
    account.api
      .markRepliesRead(postId)
      .then(({ unreadCount }) => isCurrent && account.unreadReplies.set(unreadCount))
      // They stay unread, and the next visit tries again.
      .catch(() => undefined);
    return () => {
      isCurrent = false;
    };
  }, [account, isReading, token, unread, postId]);
}
