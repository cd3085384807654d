import { LIMITS, type CommentPage } from '@nature-guide/contract';
import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '@/lib/api/queryKeys';
import type { Change } from '@/lib/live/changes';
import { appendComments, applyToThread, EMPTY_THREAD, type Thread } from '@/lib/live/thread';
import { useAccount } from './useAccount';
import { useNextPage, type NextPage } from './useNextPage';

export interface ThreadState {
  thread: Thread | undefined;
  error: Error | null;
  refresh: () => Promise<unknown>;
  nextPage: NextPage;
}

export function useThread(postId: string): ThreadState {
  const account = useAccount();
  const { liveCache, outbox, queryClient } = account;
  const queryKey = queryKeys.thread(postId);
  const apply = (thread: Thread, change: Change): Thread => applyToThread(thread, change, postId);
  const fetchPage = async (cursor: string | null): Promise<CommentPage> => {
    const page = await account.api.getComments(postId, cursor, LIMITS.maxPageSize);
    for (const comment of page.comments) outbox.noteArrived(comment);
    return page;
  };
  const fetchAsFarAsRead = async (): Promise<Thread> => {
    const lastRead = queryClient.getQueryData<Thread>(queryKey)?.comments.at(-1)?.sequence ?? 0;
    let thread = EMPTY_THREAD;
    do thread = appendComments(thread, await fetchPage(thread.nextCursor));
    while (thread.nextCursor && (thread.comments.at(-1)?.sequence ?? 0) < lastRead);
    return thread;
  };

  const {
    data: thread,
    error,
    refetch,
  } = useQuery({
    queryKey,
    queryFn: () => liveCache.fetchAndReplay(fetchAsFarAsRead, apply),
    structuralSharing: false,
  });
  return {
    thread,
    error,
    refresh: refetch,
    nextPage: useNextPage({ queryKey, fetchPage, append: appendComments, apply }),
  };
}
