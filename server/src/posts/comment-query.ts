import type { Comment, CommentPage } from '@nature-guide/contract';
import type { SelectQueryBuilder, SqlBool } from 'kysely';
import { AUTHOR_COLUMNS } from '../accounts/authors';
import { prepared } from '../db/prepared';
import type { Db, Tables } from '../db/tables';
import { readCursor, toPage, type PageQuery } from '../http/paging';
import {
  contributionColumns,
  SPECIES_COLUMNS,
  toContribution,
  type ContributionRow,
} from './contributions';
import { requirePost } from './post-query';
import { canSee } from './visibility';

export interface CommentRow extends ContributionRow {
  postId: string;
  isAnswer: SqlBool;
}

type CommentQuery = SelectQueryBuilder<Tables, 'comments', CommentRow>;

/** Whole comments. The caller says which. */
export function selectComments(db: Db): CommentQuery {
  const query = db
    .selectFrom('comments')
    .leftJoin('profiles', 'profiles.id', 'comments.profileId')
    .leftJoin('speciesTags', 'speciesTags.id', 'comments.speciesTagId')
    .select([...contributionColumns('comments'), ...AUTHOR_COLUMNS])
    .select([...SPECIES_COLUMNS, 'comments.postId', 'comments.isAnswer']);
  return query as unknown as CommentQuery;
}

export function toComment(row: CommentRow, viewerId: string | null): Comment {
  const { postId, isAnswer } = row;
  return Object.assign(toContribution(row, viewerId), { postId, isAnswer: Boolean(isAnswer) });
}

/** False when a change of this comment can have changed nothing of its post but the count. */
export const bearsOnPost = (row: CommentRow): boolean =>
  Boolean(row.isAnswer || row.speciesTagId || row.editedAt || row.role === 'naturalist');

/** Whatever its status. */
export const selectComment = prepared((db, { id }: { id: string }) =>
  selectComments(db).where('comments.id', '=', id),
);

/** The comment as it now is, for the author who has just written to it. */
export async function readOwnComment(tx: Db, id: string, profileId: string): Promise<Comment> {
  const [row] = await selectComment(tx, { id });
  if (!row) throw new Error('A comment has gone in the middle of a write.');
  return toComment(row, profileId);
}

const selectThread = prepared(
  (db, values: { postId: string; viewerId: string | null; after: number; limit: number }) =>
    selectComments(db)
      .where('comments.postId', '=', values.postId)
      .where('comments.sequence', '>', values.after)
      .where(canSee('comments', values.viewerId))
      .orderBy('comments.sequence')
      .limit(values.limit),
);

export async function readThread(
  db: Db,
  postId: string,
  viewerId: string | null,
  { cursor, limit, from }: PageQuery & { from: number },
): Promise<CommentPage> {
  const [after = from - 1] = readCursor(cursor);
  await requirePost(db, postId, viewerId);
  const found = await selectThread(db, { postId, viewerId, after, limit: limit + 1 });
  const { rows, nextCursor } = toPage(found, limit, ({ sequence }) => [sequence]);
  const comments = rows.map((row) => toComment(row, viewerId));
  return { comments, nextCursor, nextSequence: found[limit]?.sequence ?? null };
}
