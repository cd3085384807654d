import type { OutingStatus, Post, SpeciesGroup } from '@nature-guide/contract';
import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { AUTHOR_COLUMNS } from '../accounts/authors';
import { prepared } from '../db/prepared';
import type { Db, Tables } from '../db/tables';
import { explainMissingPost } from '../moderation/blocks';
import { answerColumns, shownAnswerId, toAnswerFields, type AnswerRow } from './answers';
import {
  contributionColumns,
  SPECIES_COLUMNS,
  toContribution,
  toOptionalTimestamp,
  toSpeciesLabel,
  type ContributionRow,
} from './contributions';
import { canSee, canSeePlace } from './visibility';

export interface PostRow extends ContributionRow, AnswerRow {
  revision: number;
  outingId: string | null;
  outingTitle: string | null;
  outingStatus: OutingStatus | null;
  hidePlace: SqlBool;
  seenOn: string;
  ownSpeciesTagId: string | null;
  ownSpeciesName: string | null;
  ownSpeciesGroup: SpeciesGroup | null;
  isQuestion: SqlBool;
  hasNaturalist: SqlBool;
  likeCount: number;
  commentCount: number;
  liked: SqlBool;
  writtenAt: number | null;
}

export type PostQuery = SelectQueryBuilder<Tables, 'posts', PostRow>;

export const isLikedBy = (viewerId: string | null): RawBuilder<SqlBool> =>
  sql`exists (select 1 from likes where "postId" = posts.id and "profileId" = ${viewerId})`;

/** Whole posts as this viewer sees them, with all that a card shows. The caller says which. */
export function selectPosts(db: Db, viewerId: string | null): PostQuery {
  const query = db
    .selectFrom('posts')
    // Every post has an author. A left join keeps the planner from starting with profiles.
    .leftJoin('profiles', 'profiles.id', 'posts.profileId')
    .leftJoin('outings', (join) =>
      join
        .onRef('outings.id', '=', 'posts.outingId')
        .on('outings.status', '<>', sql.lit('draft'))
        .on(canSeePlace(viewerId)),
    )
    .leftJoin('speciesTags', 'speciesTags.id', 'posts.speciesTagId')
    .leftJoin('speciesTags as ownSpecies', 'ownSpecies.id', 'posts.ownSpeciesTagId')
    .leftJoin('comments as answers', (join) => join.on('answers.id', '=', shownAnswerId(viewerId)))
    .select([...contributionColumns('posts'), ...AUTHOR_COLUMNS, ...SPECIES_COLUMNS])
    .select([
      'posts.revision',
      'outings.id as outingId',
      'outings.title as outingTitle',
      'outings.status as outingStatus',
      'posts.hidePlace',
      'posts.seenOn',
      'posts.ownSpeciesTagId',
      'ownSpecies.commonName as ownSpeciesName',
      'ownSpecies.group as ownSpeciesGroup',
      'posts.isQuestion',
      'posts.hasNaturalist',
      'posts.likeCount',
      'posts.commentCount',
      'posts.writtenAt',
      isLikedBy(viewerId).as('liked'),
    ])
    .select(answerColumns(db, viewerId));
  return query as unknown as PostQuery;
}

export function toPost(row: PostRow, viewerId: string | null): Post {
  const { outingId, outingTitle, outingStatus } = row;
  const post = Object.assign(toContribution(row, viewerId), {
    revision: row.revision,
    outingId,
    outing:
      outingId && outingTitle && outingStatus
        ? { id: outingId, title: outingTitle, status: outingStatus }
        : null,
    hidePlace: Boolean(row.hidePlace),
    seenOn: row.seenOn,
    authorSpecies: toSpeciesLabel(row.ownSpeciesTagId, row.ownSpeciesName, row.ownSpeciesGroup),
    isQuestion: Boolean(row.isQuestion),
    hasNaturalist: Boolean(row.hasNaturalist),
    likeCount: row.likeCount,
    commentCount: row.commentCount,
    liked: Boolean(row.liked),
    writtenAt: toOptionalTimestamp(row.writtenAt),
  });
  return Object.assign(post, toAnswerFields(row, post));
}

export interface Lookup {
  id: string;
  viewerId: string | null;
}

/** Whatever its status. */
export const selectPost = prepared((db, { id, viewerId }: Lookup) =>
  selectPosts(db, viewerId).where('posts.id', '=', id),
);

const selectSeenPost = prepared((db, { id, viewerId }: Lookup) =>
  selectPosts(db, viewerId).where('posts.id', '=', id).where(canSee('posts', viewerId)),
);

/** The post, if this viewer may see it. A guest's id is null. */
export async function findPost(
  db: Db,
  id: string,
  viewerId: string | null,
): Promise<Post | undefined> {
  const [row] = await selectSeenPost(db, { id, viewerId });
  return row && toPost(row, viewerId);
}

export async function requirePost(db: Db, id: string, viewerId: string | null): Promise<Post> {
  const post = await findPost(db, id, viewerId);
  if (!post) throw await explainMissingPost(db, id, viewerId);
  return post;
}

/** The post as it now is, for the author who has just written to it. */
export async function readOwnPost(tx: Db, id: string, profileId: string): Promise<Post> {
  const [row] = await selectPost(tx, { id, viewerId: profileId });
  if (!row) throw new Error('A post has gone in the middle of a write.');
  return toPost(row, profileId);
}
