import {
  calendarDay,
  speaksOfEating,
  type AppConfig,
  type Post,
  type SpeciesTag,
} from '@nature-guide/contract';
import type { PersistedQuery } from '@tanstack/query-persist-client-core';
import { partialMatchKey } from '@tanstack/react-query';
import { queryKeys } from '../api/queryKeys';
import type { Feed } from '../live/feed';

/** Raise it when the shape of saved data changes, and add the step from the last one here. */
export const COPIES_VERSION = '2';

// What version 1 lacks gets a plain value, which stands until the server is next reached.

function upgradePost(post: Post): Post {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const species = post.species && { ...post.species, group: 'other' as const };
  return {
    ...post,
    species,
    authorSpecies: species,
    // The species may be the answer's, which an edit would take for its author's own tag.
    submissionKey: post.answer && species ? null : post.submissionKey,
    editedAt: null,
    hidePlace: false,
    seenOn: calendarDay(new Date(post.writtenAt ?? post.createdAt), timeZone),
    isAnswered: post.answer !== null,
    latestAnswer: null,
    answerCount: post.answer ? 1 : 0,
    namingCount: 0,
    agreeCount: 0,
    isDisputed: false,
    answeredEarlierPhotos: false,
    needsEatingCaution: post.answer !== null && speaksOfEating(`${post.text} ${post.answer.text}`),
  };
}

function upgradeFeed({ posts, nextCursor, isComplete }: Feed): Feed {
  return { posts: posts.map(upgradePost), newPosts: [], nextCursor, isComplete };
}

function upgradeSpecies(species: SpeciesTag[]): SpeciesTag[] {
  return species.map((tag) => ({ ...tag, alsoCalled: [], sensitive: false }));
}

function upgradeConfig(config: AppConfig): AppConfig {
  const region = { ...config.region, distanceUnit: 'kilometers' as const };
  return { ...config, region, mapboxPhoneToken: config.mapboxToken, contactEmail: null };
}

function upgradeData({ queryKey, state: { data } }: PersistedQuery): unknown {
  if (partialMatchKey(queryKey, queryKeys.allFeeds)) return upgradeFeed(data as Feed);
  if (partialMatchKey(queryKey, queryKeys.species)) return upgradeSpecies(data as SpeciesTag[]);
  if (partialMatchKey(queryKey, queryKeys.config)) return upgradeConfig(data as AppConfig);
  return data;
}

/** Brings a copy that release 0.1.0 saved to today's shape. */
export function upgradeCopy(copy: PersistedQuery): PersistedQuery {
  if (copy.buster !== '1') return copy;
  return { ...copy, buster: COPIES_VERSION, state: { ...copy.state, data: upgradeData(copy) } };
}
