// The heads of people's and species' pages, and the year lists. Only the server can work these
// out, so an event that may bear on one has it fetched again.
import type { StreamEvent, YearList } from '@nature-guide/contract';
import type { QueryKey } from '@tanstack/react-query';
import { queryKeys } from '@/lib/api/queryKeys';
import type { Account } from './account';

function keysAlteredBy({ id, liveCache, queryClient }: Account, event: StreamEvent): QueryKey[] {
  if (event.type === 'profile.changed') return [queryKeys.person(event.author.id)];
  if (event.type === 'profile.removed') {
    return [queryKeys.person(event.profileId), queryKeys.allLastSightings];
  }
  if (!('post' in event) && event.type !== 'post.removed') return [];
  const versions = [
    ...liveCache.copiesInFeeds(event.postId),
    ...('post' in event ? [event.post] : []),
  ];
  const speciesIds = new Set(versions.flatMap(({ speciesTagId }) => speciesTagId ?? []));
  const isOwnSighting = versions.some((post) => post.profileId === id && post.species);
  const isListed = queryClient
    .getQueriesData<YearList>({ queryKey: queryKeys.allYearLists })
    .some(([, list]) => list?.species.some(({ postId }) => postId === event.postId));
  const lastSightings = [...speciesIds].map(queryKeys.lastSighting);
  return isOwnSighting || isListed ? [...lastSightings, queryKeys.allYearLists] : lastSightings;
}

/** Call it before the event is applied, while the feeds still say what a post was. */
export function refreshPages(account: Account, event: StreamEvent): void {
  for (const queryKey of keysAlteredBy(account, event)) {
    void account.queryClient.invalidateQueries({ queryKey });
  }
}
