import type { FeedScope } from '@nature-guide/contract';
import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '@/lib/api/queryKeys';
import { appendPage, applyToFeed, revealNewPosts, type Feed } from '@/lib/live/feed';
import { feedQuery, fetchFeedPage } from '@/runtime/feeds';
import { useAccount } from './useAccount';
import { useNextPage, type NextPage } from './useNextPage';

interface FeedState {
  feed: Feed | undefined;
  error: Error | null;
  refresh: () => Promise<unknown>;
  reveal: () => void;
  nextPage: NextPage<string>;
}

export function useFeed(scope: FeedScope, keepsPlace: () => boolean): FeedState {
  const account = useAccount();
  const queryKey = queryKeys.feed(scope);
  const view = account.liveCache.viewOf(scope);
  const { data: feed, error, refetch } = useQuery(feedQuery(account, scope, keepsPlace));

  return {
    feed,
    error,
    refresh: refetch,
    reveal: () =>
      account.liveCache.update<Feed>({ queryKey, exact: true }, (latest) =>
        revealNewPosts(latest, view),
      ),
    nextPage: useNextPage({
      queryKey,
      fetchPage: (cursor: string) => fetchFeedPage(account, scope, cursor),
      // After a refetch, the page may no longer join on to the list.
      add: (list: Feed, cursor, page) =>
        list.nextCursor === cursor ? appendPage(list, page) : list,
      apply: (list, change) => applyToFeed(list, change, view),
    }),
  };
}
