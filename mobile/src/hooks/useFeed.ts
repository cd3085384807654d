import type { FeedScope } from '@nature-guide/contract';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { appendPage, applyToFeed, revealHeld, type Feed } from '@/lib/live/feed';
import { feedQuery, feedSaver, fetchFeedPage, isSavedFeed } from '@/store/feeds';
import { feedKey, updateCached, viewOf } from '@/store/liveCache';
import { queryClient } from '@/store/queries';
import { useNextPage, type NextPage } from './useNextPage';

const SAVE_DELAY_MS = 1000;

interface FeedState {
  feed: Feed | undefined;
  error: Error | null;
  refresh: () => Promise<unknown>;
  reveal: () => void;
  nextPage: NextPage;
}

export function useFeed(scope: FeedScope, isScrolledDown: () => boolean): FeedState {
  const queryKey = feedKey(scope);
  const { data: feed, error, refetch } = useQuery(feedQuery(scope, isScrolledDown));

  const { filter } = scope;
  const isSaved = isSavedFeed(scope);
  useEffect(() => {
    if (!isSaved || !feed) return;
    const timer = setTimeout(
      () => feedSaver.persistQueryByKey(feedKey({ filter }), queryClient),
      SAVE_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [isSaved, feed, filter]);

  return {
    feed,
    error,
    refresh: refetch,
    reveal: () =>
      updateCached<Feed>({ queryKey, exact: true }, (latest) => revealHeld(latest, viewOf(scope))),
    nextPage: useNextPage({
      queryKey,
      fetchPage: (cursor) => fetchFeedPage(scope, cursor),
      append: appendPage,
      apply: (list, change) => applyToFeed(list, change, viewOf(scope)),
    }),
  };
}
