import { LIMITS, type CommentPage } from '@nature-guide/contract';
import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '@/lib/api/queryKeys';
import type { Change } from '@/lib/live/changes';
import { addPage, applyToThread, isInGap, readThread, type Thread } from '@/lib/live/thread';
import { useAccount } from './useAccount';
import { useNextPage, type NextPage } from './useNextPage';

export interface ThreadState {
  thread: Thread | undefined;
  error: Error | null;
  refresh: () => Promise<unknown>;
  nextPage: NextPage<number>;
}

/** A post's first comments, and those from the sequence `target` on. */
export function useThread(postId: string, target = 0): ThreadState {
  const account = useAccount();
  const { liveCache, outbox, queryClient } = account;
  const queryKey = queryKeys.thread(postId);
  const apply = (thread: Thread, change: Change): Thread => applyToThread(thread, change, postId);
  const fetchPage = async (from: number): Promise<CommentPage> => {
    const page = await account.api.getComments(postId, from, LIMITS.maxPageSize);
    for (const comment of page.comments) outbox.noteArrived(comment);
    return page;
  };
  const shown = (): number[] =>
    queryClient.getQueryData<Thread>(queryKey)?.comments.map(({ sequence }) => sequence) ?? [];

  const { data, error, refetch } = useQuery({
    queryKey,
    queryFn: () =>
      liveCache.fetchAndReplay(() => readThread(fetchPage, [...shown(), target]), apply),
    refetchOnMount: ({ state }) => (state.data && isInGap(state.data, target) ? 'always' : true),
    structuralSharing: false,
  });
  return {
    thread: data,
    error,
    refresh: refetch,
    nextPage: useNextPage({ queryKey, fetchPage, add: addPage, apply }),
  };
}
