import type { Reply, ReplyPage, UnreadReplies } from '@nature-guide/contract';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useConnectivity } from '@/store/connectivity';
import { read } from '@/store/queries';
import { api, useSession } from '@/store/session';
import { REPLIES_KEY, setUnreadReplies, useUnreadReplies } from '@/store/unreadReplies';

export function useReplies(): UseInfiniteQueryResult<Reply[]> {
  return useInfiniteQuery({
    queryKey: REPLIES_KEY,
    queryFn: ({ pageParam }) => read<ReplyPage>('/replies', { cursor: pageParam }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.replies),
    refetchOnMount: 'always',
  });
}

/** Marks a post's replies as read while its comments are on screen, those that arrive too. */
export function useMarkRepliesRead(postId: string, areCommentsShown: boolean): void {
  const unread = useUnreadReplies(({ count }) => count);
  const token = useSession((session) => session.token);
  const isPresent = useConnectivity(({ isOnline, isForeground }) => isOnline && isForeground);
  const isReading = useIsFocused() && isPresent && areCommentsShown;
  useEffect(() => {
    if (!isReading || !token || unread === 0) return;
    let isCurrent = true;
    api()
      .post<UnreadReplies>('/replies/read', { postId })
      .then(({ data }) => isCurrent && setUnreadReplies(data.unreadCount))
      // They stay unread, and the next visit tries again.
      .catch(() => undefined);
    return () => {
      isCurrent = false;
    };
  }, [isReading, token, unread, postId]);
}
