import { LIMITS, type ModerationUpdate } from '@nature-guide/contract';
import { sql } from 'kysely';
import type { Announce } from '../db/notices';
import { prepared } from '../db/prepared';
import type { Storage } from '../db/storage';
import type { Db } from '../db/tables';
import { DAY_MS } from '../http/limits';

/** An update that has been read is listed until it is this old. */
const LISTED_MS = 7 * DAY_MS;

type Item = Pick<ModerationUpdate, 'targetType' | 'targetId' | 'postId'> & { profileId: string };

function announceUpdates(announce: Announce, profileId: string): void {
  announce({ kind: 'personal', profileId, event: { type: 'updates.changed' } });
}

export async function tellAuthor(
  tx: Db,
  announce: Announce,
  { targetType, targetId, postId, profileId }: Item,
  change: ModerationUpdate['change'],
): Promise<void> {
  const latest = { change, unread: true, createdAt: Date.now() };
  await tx
    .insertInto('moderationUpdates')
    .values({ targetType, targetId, postId, profileId, ...latest })
    .onConflict((conflict) => conflict.column('targetId').doUpdateSet(latest))
    .execute();
  announceUpdates(announce, profileId);
}

const selectUpdates = prepared((db, { profileId, since }: { profileId: string; since: number }) =>
  db
    .selectFrom('moderationUpdates as updates')
    .innerJoin('posts', 'posts.id', 'updates.postId')
    .leftJoin('comments', 'comments.id', 'updates.targetId')
    .select(['targetType', 'targetId', 'updates.postId', 'change', 'unread', 'updates.createdAt'])
    .select(({ fn }) => fn.coalesce('comments.text', 'posts.text').as('text'))
    .select(
      sql<
        string | null
      >`case when comments.id is null then posts.hidden else comments.hidden end`.as('hidden'),
    )
    .where('updates.profileId', '=', profileId)
    .where((eb) => eb('unread', '=', true).or('updates.createdAt', '>', since))
    .where('posts.status', '<>', 'deleted')
    .where((eb) => eb('comments.id', 'is', null).or('comments.status', '<>', 'deleted'))
    .orderBy('updates.createdAt', 'desc')
    .limit(sql.lit(LIMITS.maxPageSize)),
);

/** What has lately been hidden or restored, of all that the person wrote. */
export async function readUpdates(db: Db, profileId: string): Promise<ModerationUpdate[]> {
  const rows = await selectUpdates(db, { profileId, since: Date.now() - LISTED_MS });
  return rows.map((row) => ({
    ...row,
    hidden: JSON.parse(row.hidden ?? 'null'),
    unread: Boolean(row.unread),
    createdAt: new Date(row.createdAt).toISOString(),
  }));
}

export function markUpdatesRead({ write }: Storage, profileId: string): Promise<void> {
  return write(async (tx, announce) => {
    const { numUpdatedRows } = await tx
      .updateTable('moderationUpdates')
      .set({ unread: false })
      .where('profileId', '=', profileId)
      .where('unread', '=', true)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows > 0) announceUpdates(announce, profileId);
  });
}
