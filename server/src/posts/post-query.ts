import type { Author, OutingStatus, Post } from '@nature-guide/contract';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { AUTHOR_COLUMNS } from '../accounts/authors';
import { prepared } from '../db/prepared';
import type { Db, Tables } from '../db/tables';
import { toPhoto, type StoredPhoto } from '../media/files';
import { contributionColumns, toContribution, type ContributionRow } from './contributions';
import { canSee } from './visibility';

export interface PostRow extends ContributionRow {
  revision: number;
  outingId: string | null;
  outingTitle: string | null;
  outingStatus: OutingStatus | null;
  photos: string;
  isQuestion: SqlBool;
  hasNaturalist: SqlBool;
  likeCount: number;
  commentCount: number;
  liked: SqlBool;
  writtenAt: number | null;
  answerId: string | null;
  answerText: string;
  answererId: string;
  answererName: string;
  answererKind: Author['avatarKind'];
  answererPresetId: Author['avatarPresetId'];
  answererUrl: string | null;
  answererRole: Author['role'];
}

export type PostQuery = SelectQueryBuilder<Tables, 'posts', PostRow>;

/** Whole posts, with all that a card shows. The caller says which. */
export function selectPosts(db: Db, viewerId: string | null): PostQuery {
  const query = db
    .selectFrom('posts')
    // Every post has an author. A left join keeps the planner from starting with profiles.
    .leftJoin('profiles', 'profiles.id', 'posts.profileId')
    .leftJoin('outings', (join) =>
      join.onRef('outings.id', '=', 'posts.outingId').on('outings.status', '<>', sql.lit('draft')),
    )
    .leftJoin('speciesTags', 'speciesTags.id', 'posts.speciesTagId')
    .leftJoin('comments as answers', (join) =>
      join.onRef('answers.id', '=', 'posts.answerId').on(canSee('answers', viewerId)),
    )
    .leftJoin('profiles as answerers', 'answerers.id', 'answers.profileId')
    .select([...contributionColumns('posts'), ...AUTHOR_COLUMNS])
    .select([
      'speciesTags.commonName as speciesName',
      'posts.revision',
      'outings.id as outingId',
      'outings.title as outingTitle',
      'outings.status as outingStatus',
      'posts.photos',
      'posts.isQuestion',
      'posts.hasNaturalist',
      'posts.likeCount',
      'posts.commentCount',
      'posts.writtenAt',
      'answers.id as answerId',
      'answers.text as answerText',
      'answerers.id as answererId',
      'answerers.displayName as answererName',
      'answerers.avatarKind as answererKind',
      'answerers.avatarPresetId as answererPresetId',
      'answerers.avatarUrl as answererUrl',
      'answerers.role as answererRole',
      sql<SqlBool>`exists
        (select 1 from likes where "postId" = posts.id and "profileId" = ${viewerId})`.as('liked'),
    ]);
  return query as unknown as PostQuery;
}

function toAnswer(row: PostRow): Post['answer'] {
  if (!row.answerId) return null;
  const author = {
    id: row.answererId,
    displayName: row.answererName,
    avatarKind: row.answererKind,
    avatarPresetId: row.answererPresetId,
    avatarUrl: row.answererUrl,
    role: row.answererRole,
  };
  return { commentId: row.answerId, author, text: row.answerText };
}

export function toPost(row: PostRow, viewerId: string | null): Post {
  const { outingId, outingTitle, outingStatus, writtenAt } = row;
  const photos = (JSON.parse(row.photos) as StoredPhoto[]).map((photo) => toPhoto(photo));
  return Object.assign(toContribution(row, viewerId), {
    revision: row.revision,
    outingId,
    outing:
      outingId && outingTitle && outingStatus
        ? { id: outingId, title: outingTitle, status: outingStatus }
        : null,
    photoUrls: photos.map(({ url }) => url),
    photos,
    isQuestion: Boolean(row.isQuestion),
    answer: toAnswer(row),
    hasNaturalist: Boolean(row.hasNaturalist),
    likeCount: row.likeCount,
    commentCount: row.commentCount,
    liked: Boolean(row.liked),
    writtenAt: writtenAt === null ? null : new Date(writtenAt).toISOString(),
  });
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

/** The post as it now is, for the author who has just written to it. */
export async function readOwnPost(tx: Db, id: string, profileId: string): Promise<Post> {
  const [row] = await selectPost(tx, { id, viewerId: profileId });
  if (!row) throw new Error('A post has gone in the middle of a write.');
  return toPost(row, profileId);
}
