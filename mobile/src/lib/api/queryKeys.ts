import type { FeedScope } from '@nature-guide/contract';
import type { QueryKey } from '@tanstack/react-query';
import type { ReportState } from './endpoints';

/** Starts the key of data that is the same for every account. */
export const EVERYONE = 'everyone';

/**
 * Every key of the query cache. A key also matches all the longer ones that start with it. A saved
 * copy is stored under its key, so changing one loses the copies on people's devices.
 */
export const queryKeys = {
  config: [EVERYONE, 'config'],
  catalog: [EVERYONE, 'catalog'],
  outings: [EVERYONE, 'catalog', 'outings'],
  outing: (id: string): QueryKey => [EVERYONE, 'catalog', 'outing', id],
  species: [EVERYONE, 'catalog', 'species'],

  allFeeds: ['feed'],
  feed: (scope: FeedScope): QueryKey => ['feed', scope],
  allPosts: ['post'],
  post: (postId: string): QueryKey => ['post', postId],
  allThreads: ['thread'],
  thread: (postId: string): QueryKey => ['thread', postId],
  allNamings: ['namings'],
  namings: (postId: string): QueryKey => ['namings', postId],
  openQuestions: ['open-questions'],
  replies: ['replies'],

  person: (profileId: string): QueryKey => ['person', profileId],
  allLastSightings: ['last-sighting'],
  lastSighting: (speciesId: string): QueryKey => ['last-sighting', speciesId],
  allYearLists: ['year-list'],
  yearList: (year: number): QueryKey => ['year-list', year],

  taken: ['taken'],
  blocks: ['blocks'],
  isPostBlocked: (postId: string): QueryKey => ['blocks', postId],
  moderationUpdates: ['moderation-updates'],

  allReports: ['reports'],
  reports: (state: ReportState): QueryKey => ['reports', state],
  reportedThread: (targetId: string): QueryKey => ['reported-thread', targetId],
  queueCounts: ['queue-counts'],
  allPeople: ['people'],
  people: (search: string): QueryKey => ['people', search],
} as const;

export const isPublicKey = (key: QueryKey): boolean => key[0] === EVERYONE;
export const scopeOfFeedKey = (key: QueryKey): FeedScope => key[1] as FeedScope;
export const postIdOfThreadKey = (key: QueryKey): string => key[1] as string;
