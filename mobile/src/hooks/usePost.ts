import type { Post } from '@nature-guide/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { hasStatus } from '@/lib/api/client';
import { applyToPost, type LivePost } from '@/lib/live/changes';
import { copiesInFeeds, fetchAndReplay, postKey } from '@/store/liveCache';
import { queryClient, read } from '@/store/queries';

async function fetchPost(postId: string): Promise<LivePost | null> {
  try {
    return await read<Post>(`/posts/${encodeURIComponent(postId)}`);
  } catch (error) {
    // A mistyped link is refused with 400, and reads the same as a removed post's.
    if (hasStatus(error, 404) || hasStatus(error, 400)) return null;
    throw error;
  }
}

/** Its data is null when the post is gone. A feed's copy shows at once, and without a signal. */
export function usePost(postId: string): UseQueryResult<LivePost | null> {
  const queryKey = postKey(postId);
  return useQuery({
    queryKey,
    queryFn: () => {
      // Not `initialData`, which would come back when the cache is reset for another account.
      const [copy] = copiesInFeeds(postId);
      if (copy && queryClient.getQueryData(queryKey) === undefined)
        queryClient.setQueryData(queryKey, copy);
      return fetchAndReplay(
        () => fetchPost(postId),
        (post, change) => post && applyToPost(post, change),
      );
    },
    refetchOnMount: 'always',
  });
}
