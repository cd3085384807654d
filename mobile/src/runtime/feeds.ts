import { LIMITS, type FeedPage, type FeedScope } from '@nature-guide/contract';
import { partialMatchKey, type FetchQueryOptions, type Query } from '@tanstack/react-query';
import { queryKeys, scopeOfFeedKey } from '@/lib/api/queryKeys';
import { applyToFeed, catchUp, partToSave, type Feed } from '@/lib/live/feed';
import type { Account } from './account';

const STREAM: FeedScope = { filter: 'all' };
const SAVED_FILTERS = ['all', 'questions', 'naturalists', 'mine'];
const SAVED_LENGTH = 80_000;
const SAVE_DELAY_MS = 1000;
const SEARCH_KEPT_MS = 10_000;

const trimFeed = (feed: Feed): Feed => partToSave(feed, SAVED_LENGTH);

function isSavedFeed({ filter, ...narrowing }: FeedScope): boolean {
  return SAVED_FILTERS.includes(filter) && !Object.values(narrowing).some(Boolean);
}

function findFeedQuery({ queryClient }: Account, scope: FeedScope): Query | undefined {
  return queryClient.getQueryCache().find({ queryKey: queryKeys.feed(scope) });
}

/**
 * Saves feeds as they change, on screen or not, until the result is called. So what was hidden or
 * made private does not come back at a start with no signal.
 */
export function keepFeedsSaved({ queryClient, savedCopies, device }: Account): () => void {
  const changed = new Set<Query>();
  return queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || !['setState', 'success'].includes(event.action.type)) return;
    const { query } = event;
    const isFeed = partialMatchKey(query.queryKey, queryKeys.allFeeds);
    if (!isFeed || changed.has(query) || !isSavedFeed(scopeOfFeedKey(query.queryKey))) return;
    changed.add(query);
    device.clock.after(SAVE_DELAY_MS, () => {
      changed.delete(query);
      void savedCopies.saveQuery(query, trimFeed);
    });
  });
}

export async function fetchFeedPage(
  account: Account,
  scope: FeedScope,
  cursor: string | null,
  limit: number = LIMITS.defaultPageSize,
): Promise<FeedPage> {
  const page = await account.api.getFeed(scope, cursor, limit);
  for (const post of page.posts) account.outbox.noteArrived(post);
  // A search that has found nothing yet says where to go on.
  const goesOn = page.posts.length === 0 && page.nextCursor && findFeedQuery(account, scope);
  return goesOn ? fetchFeedPage(account, scope, page.nextCursor, limit) : page;
}

/** `keepsPlace` tells a refetch whether new posts must wait, so that nothing moves. */
export function feedQuery(
  account: Account,
  scope: FeedScope,
  keepsPlace: () => boolean = () => false,
): FetchQueryOptions<Feed> {
  const { liveCache, queryClient, savedCopies } = account;
  const queryKey = queryKeys.feed(scope);
  const view = liveCache.viewOf(scope);
  const source = {
    fetchPage: (cursor: string | null, limit: number) =>
      fetchFeedPage(account, scope, cursor, limit),
    postsBeingRead: () => (keepsPlace() && queryClient.getQueryData<Feed>(queryKey)?.posts) || [],
  };
  return {
    queryKey,
    queryFn: () =>
      liveCache.fetchAndReplay(
        () => catchUp(source, view),
        (feed, change) => applyToFeed(feed, change, view),
      ),
    persister: isSavedFeed(scope) ? savedCopies.persister(trimFeed) : undefined,
    // A search or a page starts with what the device has, which is all there is with no signal.
    ...((scope.q || scope.speciesTagId || scope.profileId) && {
      initialData: () => liveCache.knownPart(scope),
      staleTime: 0,
    }),
    // Every live event is tried on every search that is kept.
    ...(scope.q && { gcTime: SEARCH_KEPT_MS }),
    // Comparing by position would copy every post that moved down, and so render every card.
    structuralSharing: false,
  };
}

/**
 * Asks for the stream as soon as an account opens, so that it travels while the app draws, and is
 * on the device even if its tab is first opened with no signal.
 */
export function prefetchStream(account: Account): void {
  const stream = findFeedQuery(account, STREAM);
  // Just after a sign-in this is the guest's copy, which serves if the signal goes now.
  void account.savedCopies.saveQuery(stream, trimFeed);
  // A stream that is on screen fetches for itself, and keeps its reader's place.
  if (stream?.isActive()) return;
  void account.queryClient.prefetchQuery(feedQuery(account, STREAM));
}
