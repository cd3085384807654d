import { LIMITS, type FeedPage, type FeedScope } from '@nature-guide/contract';
import type { FetchQueryOptions } from '@tanstack/react-query';
import { createSaver } from '@/lib/api/savedQueries';
import { applyToFeed, catchUp, partToSave, type Feed } from '@/lib/live/feed';
import { feedKey, fetchAndReplay, viewOf } from './liveCache';
import { outbox } from './outbox';
import { currentOwner, queryClient, read } from './queries';
import { useSession } from './session';

const SAVED_FILTERS = ['all', 'questions', 'naturalists', 'mine'];
const SAVED_LENGTH = 80_000;

export const feedSaver = createSaver<Feed>({
  owner: currentOwner,
  maxLength: SAVED_LENGTH + 10_000,
  trim: (feed) => partToSave(feed, SAVED_LENGTH),
});

export function isSavedFeed({ filter, outingId, speciesTagId }: FeedScope): boolean {
  return SAVED_FILTERS.includes(filter) && !outingId && !speciesTagId;
}

export async function fetchFeedPage(
  scope: FeedScope,
  cursor: string | null,
  limit: number = LIMITS.defaultPageSize,
): Promise<FeedPage> {
  const page = await read<FeedPage>('/posts', { ...scope, cursor, limit });
  for (const post of page.posts) outbox.noteArrived(post);
  return page;
}

/** `isScrolledDown` tells a refetch whether it must keep the reader's place. */
export function feedQuery(
  scope: FeedScope,
  isScrolledDown: () => boolean,
): FetchQueryOptions<Feed> {
  const queryKey = feedKey(scope);
  const source = {
    fetchPage: (cursor: string | null, limit: number) => fetchFeedPage(scope, cursor, limit),
    postsBeingRead: () =>
      (isScrolledDown() && queryClient.getQueryData<Feed>(queryKey)?.posts) || [],
  };
  return {
    queryKey,
    queryFn: () =>
      fetchAndReplay(
        () => catchUp(source, viewOf(scope)),
        (feed, change) => applyToFeed(feed, change, viewOf(scope)),
      ),
    persister: isSavedFeed(scope) ? feedSaver.persisterFn : undefined,
    // Comparing by position would copy every post that moved down, and so render every card.
    structuralSharing: false,
  };
}

/** Asks for the stream as soon as it is known for whom, so that it travels while the app draws. */
export function prefetchStream(): void {
  const prefetch = (): void =>
    void queryClient.prefetchQuery(feedQuery({ filter: 'all' }, () => false));
  if (useSession.persist.hasHydrated()) prefetch();
  else useSession.persist.onFinishHydration(prefetch);
}
