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

export interface PostReplies {
  post: Reply['post'];
  replies: Reply[];
}

function groupByPost(replies: Reply[]): PostReplies[] {
  const groups: Record<string, PostReplies> = {};
  for (const reply of replies) {
    (groups[reply.post.id] ??= { post: reply.post, replies: [] }).replies.push(reply);
  }
  return Object.values(groups);
}

/** The post with the newest reply comes first. */
export function useReplies(): UseInfiniteQueryResult<PostReplies[]> {
  const account = useAccount();
  return useInfiniteQuery({
    queryKey: queryKeys.replies,
    queryFn: ({ pageParam }) => account.api.getReplies(pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => groupByPost(pages.flatMap((page) => page.replies)),
    refetchOnMount: 'always',
  });
}

/** Replies that have been on screen, up to the sequence `through`, raise no notification. */
export function useMarkRepliesSeen(postId: string, through: number | undefined): void {
  const { notifications } = useAccount();
  const isForeground = useConnectivity((state) => state.isForeground);
  const isShowing = useIsFocused() && isForeground;
  useEffect(() => {
    if (isShowing && through) void notifications?.markSeen(postId, through);
  }, [notifications, isShowing, postId, through]);
}

/** Marks a post's replies as read, up to the sequence `through`, while they are on screen. */
export function useMarkRepliesRead(postId: string, through: number | undefined): void {
  useMarkRepliesSeen(postId, through);
  const account = useAccount();
  const unread = useUnreadCount();
  const token = useSession((session) => session.token);
  const isPresent = useConnectivity(({ isOnline, isForeground }) => isOnline && isForeground);
  const isReading = useIsFocused() && isPresent && through !== undefined;
  useEffect(() => {
    if (!isReading || !token || unread === 0) return;
    let isCurrent = true;
    account.api
      .markRepliesRead({ postId, through })
      .then(({ unreadCount }) => isCurrent && account.unreadReplies.set(unreadCount))
      // They stay unread, and the next visit tries again.
      .catch(() => undefined);
    return () => {
      isCurrent = false;
    };
  }, [account, isReading, token, unread, postId, through]);
}
