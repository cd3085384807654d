import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { hasStatus } from '@/lib/api/client';
import { queryKeys } from '@/lib/api/queryKeys';
import { applyToPost, type LivePost } from '@/lib/live/changes';
import type { Account } from '@/runtime/account';
import { useAccount } from './useAccount';

async function fetchPost({ api }: Account, postId: string): Promise<LivePost | null> {
  try {
    return await api.getPost(postId);
  } catch (error) {
    // A mistyped link is refused with 400, and reads the same as a removed post's.
    if (hasStatus(error, 404) || hasStatus(error, 400)) return null;
    throw error;
  }
}

/** Its data is null when the post is gone. A feed's copy shows at once, and without a signal. */
export function usePost(postId: string): UseQueryResult<LivePost | null> {
  const account = useAccount();
  const { liveCache, queryClient } = account;
  const queryKey = queryKeys.post(postId);
  function showFeedCopy(): void {
    const [copy] = liveCache.copiesInFeeds(postId);
    if (copy && queryClient.getQueryData(queryKey) === undefined)
      queryClient.setQueryData(queryKey, copy);
  }
  return useQuery({
    queryKey,
    queryFn: () => {
      showFeedCopy();
      return liveCache
        .fetchAndReplay(
          () => fetchPost(account, postId),
          (post, change) => post && applyToPost(post, change),
        )
        .catch((error: unknown) => {
          // When the app starts on this page, the saved stream has been read only since.
          showFeedCopy();
          throw error;
        });
    },
    refetchOnMount: 'always',
  });
}
