// Which posts a feed holds, whatever their order.
import type { FeedFilter, FeedScope } from '@nature-guide/contract';
import { sql, type SqlBool } from 'kysely';
import type { Db } from '../db/tables';
import { signedOut } from '../http/errors';
import { NEEDS_AN_ANSWER } from './answers';
import { isLikedBy, selectPosts, type PostQuery } from './post-query';
import { canSee, canSeePlace, isOpenTo } from './visibility';

export interface ScopeValues {
  viewerId: string | null;
  outingId: string;
  speciesTagId: string;
  profileId: string;
}

export interface ScopeShape {
  filter: FeedFilter;
  byOuting: boolean;
  bySpecies: boolean;
  byProfile: boolean;
}

// Spelled as the partial indexes spell them, which is how SQLite knows to use those.
const IS_QUESTION = sql<SqlBool>`posts."isQuestion"`;
const HAS_NATURALIST = sql<SqlBool>`posts."hasNaturalist"`;

export function describeScope(
  { filter, outingId = '', speciesTagId = '', profileId = '' }: FeedScope,
  viewerId: string | null,
): { values: ScopeValues; shape: ScopeShape } {
  if (!viewerId && (filter === 'mine' || filter === 'liked')) throw signedOut();
  return {
    values: { viewerId, outingId, speciesTagId, profileId },
    shape: {
      filter,
      byOuting: Boolean(outingId),
      bySpecies: Boolean(speciesTagId),
      byProfile: Boolean(profileId),
    },
  };
}

export function selectInScope(db: Db, values: ScopeValues, shape: ScopeShape): PostQuery {
  const { viewerId } = values;
  const isShown = shape.filter === 'mine' ? canSee : isOpenTo;
  let posts = selectPosts(db, viewerId).where(isShown('posts', viewerId));
  if (shape.byOuting)
    posts = posts.where('posts.outingId', '=', values.outingId).where(canSeePlace(viewerId));
  if (shape.bySpecies) posts = posts.where('posts.speciesTagId', '=', values.speciesTagId);
  if (shape.byProfile) posts = posts.where('posts.profileId', '=', values.profileId);

  switch (shape.filter) {
    case 'all':
      return posts;
    case 'questions':
      return posts.where(IS_QUESTION);
    case 'naturalists':
      return posts.where(HAS_NATURALIST);
    case 'mine':
      return posts.where('posts.profileId', '=', viewerId);
    case 'unanswered':
      return posts.where(NEEDS_AN_ANSWER);
    case 'liked':
      return posts.where(isLikedBy(viewerId));
  }
}
