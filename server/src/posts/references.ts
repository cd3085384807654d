import { sql, type SqlBool } from 'kysely';
import { prepared } from '../db/prepared';
import type { Db } from '../db/tables';
import { ApiError, notFound } from '../http/errors';
import { isOpenTo } from './visibility';

const selectOuting = prepared((db, { id }: { id: string }) =>
  db.selectFrom('outings').select('id').where('id', '=', id).where('status', '<>', 'draft'),
);

const selectSpecies = prepared((db, { id }: { id: string }) =>
  db.selectFrom('speciesTags').select('id').where('id', '=', id),
);

export async function checkOuting(tx: Db, id: string | null): Promise<void> {
  if (id && (await selectOuting(tx, { id })).length === 0) {
    throw new ApiError(422, 'unknown_outing', 'That outing is not in the guide. Pick another.');
  }
}

export async function checkSpecies(tx: Db, id: string | null): Promise<void> {
  if (id && (await selectSpecies(tx, { id })).length === 0) {
    throw new ApiError(422, 'unknown_species', 'That species is not in the guide. Pick another.');
  }
}

export interface OpenPost {
  profileId: string;
  isQuestion: SqlBool;
  /** Its author has blocked the viewer. */
  isBarred: SqlBool;
}

const selectOpenPost = prepared((db, { id, viewerId }: { id: string; viewerId: string }) =>
  db
    .selectFrom('posts')
    .select(['profileId', 'isQuestion'])
    .select(
      sql<SqlBool>`exists (select 1 from blocks
        where "blockerId" = posts."profileId" and "blockedId" = ${viewerId})`.as('isBarred'),
    )
    .where('id', '=', id)
    .where(isOpenTo('posts', viewerId)),
);

/** The post that someone wants to like or comment on. */
export async function requireOpenPost(tx: Db, id: string, viewerId: string): Promise<OpenPost> {
  const [post] = await selectOpenPost(tx, { id, viewerId });
  if (!post) throw notFound('post');
  return post;
}
