import { LIMITS, type FeedPage, type FeedScope } from '@nature-guide/contract';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { createSaver } from '@/lib/api/savedQueries';
import type { Change } from '@/lib/live/changes';
import {
  appendPage,
  applyToFeed,
  catchUp,
  partToSave,
  revealHeld,
  type Feed,
} from '@/lib/live/feed';
import { feedKey, fetchAndReplay, updateCached, viewOf } from '@/store/liveCache';
import { outbox } from '@/store/outbox';
import { currentOwner, queryClient, read } from '@/store/queries';
import { useNextPage, type NextPage } from './useNextPage';

const SAVED_FILTERS = ['all', 'questions', 'naturalists', 'mine'];
const SAVED_LENGTH = 80_000;
const SAVE_DELAY_MS = 1000;

const feedSaver = createSaver<Feed>({
  owner: currentOwner,
  maxLength: SAVED_LENGTH + 10_000,
  trim: (feed) => partToSave(feed, SAVED_LENGTH),
});

export interface FeedState {
  feed: Feed | undefined;
  error: Error | null;
  refresh: () => Promise<unknown>;
  reveal: () => void;
  nextPage: NextPage;
}

/** `isScrolledDown` tells a refetch whether it must keep the reader's place. */
export function useFeed(scope: FeedScope, isScrolledDown: () => boolean): FeedState {
  const queryKey = feedKey(scope);
  const isSaved = SAVED_FILTERS.includes(scope.filter) && !scope.outingId && !scope.speciesTagId;
  const apply = (feed: Feed, change: Change): Feed => applyToFeed(feed, change, viewOf(scope));
  const fetchPage = async (
    cursor: string | null,
    limit: number = LIMITS.defaultPageSize,
  ): Promise<FeedPage> => {
    const page = await read<FeedPage>('/posts', { ...scope, cursor, limit });
    for (const post of page.posts) outbox.noteArrived(post);
    return page;
  };
  const postsBeingRead = (): Feed['posts'] =>
    (isScrolledDown() && queryClient.getQueryData<Feed>(queryKey)?.posts) || [];

  const {
    data: feed,
    error,
    refetch,
  } = useQuery({
    queryKey,
    queryFn: () =>
      fetchAndReplay(() => catchUp({ fetchPage, postsBeingRead }, viewOf(scope)), apply),
    persister: isSaved ? feedSaver.persisterFn : undefined,
    // Comparing by position would copy every post that moved down, and so render every card.
    structuralSharing: false,
  });

  const { filter } = scope;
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
    nextPage: useNextPage({ queryKey, fetchPage, append: appendPage, apply }),
  };
}
