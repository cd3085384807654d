import type { ModeratedProfile, Post, SuspensionChange } from '@nature-guide/contract';
import { sql } from 'kysely';
import { settlePosts } from '../db/answer-rules';
import { unlessOutage } from '../db/errors';
import type { Announce } from '../db/notices';
import type { Storage } from '../db/storage';
import type { Db } from '../db/tables';
import { ApiError } from '../http/errors';
import { requirePerson } from './people';

// Triggers settle a post for each row. Changing a few to a write lets other requests in between.
export const ITEMS_PER_ROUND = 50;

const BY_SUSPENSION = JSON.stringify({ by: 'suspension', reasons: [] } satisfies Post['hidden']);

/** The order of each table's index by author. Both put what is on people's screens first. */
const NEWEST_FIRST = { posts: sql`sequence desc`, comments: sql`"postId" desc` };

/** A comment whose post was deleted meanwhile stays hidden, as the rest of that thread is. */
const STATUS_WHEN_LIFTED = {
  posts: sql<'visible'>`'visible'`,
  comments: sql<'visible' | 'hidden'>`(
    select case posts.status when 'deleted' then 'hidden' else 'visible' end
    from posts where posts.id = comments."postId")`,
};

/** Hides some of the person's items, or shows some that only the suspension hid. True if more remain. */
async function changeSome(
  tx: Db,
  table: 'posts' | 'comments',
  profileId: string,
  hideAll: boolean,
): Promise<boolean> {
  const own = tx.selectFrom(table).select('sequence').where('profileId', '=', profileId);
  const due = hideAll
    ? own.where('status', '=', 'visible')
    : own.where('hidden', '=', BY_SUSPENSION);
  const changed = await tx
    .updateTable(table)
    .set({
      status: hideAll ? 'hidden' : STATUS_WHEN_LIFTED[table],
      hidden: hideAll ? BY_SUSPENSION : null,
    })
    .where('sequence', 'in', due.orderBy(NEWEST_FIRST[table]).limit(ITEMS_PER_ROUND))
    .returning('sequence')
    .execute();
  return changed.length === ITEMS_PER_ROUND;
}

function selectNamedPosts(tx: Db, profileId: string, afterId = ''): Promise<{ postId: string }[]> {
  return tx
    .selectFrom('comments')
    .select('postId')
    .where('profileId', '=', profileId)
    .where('postId', '>', afterId)
    .where('speciesTagId', 'is not', null)
    .where('status', '=', 'visible')
    .orderBy('postId')
    .limit(ITEMS_PER_ROUND)
    .execute();
}

/** How far the posts that the person named have been settled, for which state of their suspension. */
interface Progress {
  suspendedAt?: number | null;
  lastPostId?: string | undefined;
}

/** Counts their namings out of some posts, or in again. True if more remain. */
async function settleSome(tx: Db, profileId: string, progress: Progress): Promise<boolean> {
  const named = await selectNamedPosts(tx, profileId, progress.lastPostId);
  if (named.length === 0) return false;
  const ids = named.map(({ postId }) => postId);
  for (const statement of settlePosts(sql`id in (${sql.join(ids)})`)) await statement.execute(tx);
  progress.lastPostId = ids.at(-1);
  return ids.length === ITEMS_PER_ROUND;
}

/** Reads the profile afresh, so a moderator may change their mind in the middle. True once done. */
async function hidingRound(
  tx: Db,
  announce: Announce,
  profileId: string,
  progress: Progress,
): Promise<boolean> {
  const profile = await tx
    .selectFrom('profiles')
    .select(['suspendedAt', 'hideAll', 'hidingUnfinished'])
    .where('id', '=', profileId)
    .executeTakeFirst();
  if (!profile?.hidingUnfinished) return true;
  if (profile.suspendedAt !== progress.suspendedAt) progress.lastPostId = undefined;
  progress.suspendedAt = profile.suspendedAt;
  const hideAll = Boolean(profile.hideAll);
  if (await changeSome(tx, 'posts', profileId, hideAll)) return false;
  if (await changeSome(tx, 'comments', profileId, hideAll)) return false;
  if (await settleSome(tx, profileId, progress)) return false;

  await tx
    .updateTable('profiles')
    .set({ hidingUnfinished: false })
    .where('id', '=', profileId)
    .execute();
  // An app may have fetched some of them again since it first heard.
  if (hideAll) announce({ kind: 'profile.hidden', profileId });
  // Counts, answers and replies have changed too. One refetch costs a phone less than an event each.
  announce({ kind: 'resync' });
  return true;
}

async function finishHiding({ write }: Storage, profileId: string): Promise<void> {
  const progress: Progress = {};
  while (!(await write((tx, announce) => hidingRound(tx, announce, profileId, progress))));
}

/**
 * The first write stops the person, or frees them. Resolves once all that they wrote is in line
 * with that. What an outage or a crash leaves, `finishHidings` takes.
 */
export async function setSuspension(
  storage: Storage,
  profileId: string,
  change: SuspensionChange,
): Promise<ModeratedProfile> {
  const person = await storage.write(async (tx, announce) => {
    const before = await requirePerson(tx, profileId);
    const { suspended } = change;
    if (suspended && before.role === 'moderator') {
      throw new ApiError(409, 'is_moderator', 'A moderator cannot be suspended.');
    }
    const hideAll = suspended && (change.hideAll ?? before.hideAll);
    const profile = tx.updateTable('profiles').where('id', '=', profileId);
    if (suspended !== before.suspended) {
      await profile.set({ suspendedAt: suspended ? Date.now() : null }).execute();
      announce({ kind: 'personal', profileId, event: { type: 'suspension.changed', suspended } });
    }
    const changesNamings =
      suspended !== before.suspended && (await selectNamedPosts(tx, profileId)).length > 0;
    if (changesNamings || hideAll !== before.hideAll) {
      await profile.set({ hideAll, hidingUnfinished: true }).execute();
      if (hideAll) announce({ kind: 'profile.hidden', profileId });
    }
    announce({ kind: 'queue' });
    return { ...before, suspended, hideAll };
  });
  await finishHiding(storage, profileId).catch(unlessOutage);
  return person;
}

export async function finishHidings(storage: Storage): Promise<void> {
  const unfinished = storage.db
    .selectFrom('profiles')
    .select('id')
    // Spelled as the partial index spells it.
    .where(sql<boolean>`"hidingUnfinished"`);
  for (const { id } of await unfinished.execute()) await finishHiding(storage, id);
}
