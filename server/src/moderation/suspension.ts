import type { ModeratedProfile, Post, SuspensionChange } from '@nature-guide/contract';
import { sql } from 'kysely';
import { unlessOutage } from '../db/errors';
import type { Announce } from '../db/notices';
import type { Storage } from '../db/storage';
import type { Db } from '../db/tables';
import { ApiError } from '../http/errors';
import { requirePerson } from './people';

// Triggers settle a post for each row. Changing a few to a write lets other requests in between.
export const ITEMS_PER_ROUND = 100;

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

/** Reads `hideAll` afresh, so a moderator may change their mind in the middle. True once done. */
async function hidingRound(tx: Db, announce: Announce, profileId: string): Promise<boolean> {
  const profile = await tx
    .selectFrom('profiles')
    .select(['hideAll', 'hidingUnfinished'])
    .where('id', '=', profileId)
    .executeTakeFirst();
  if (!profile?.hidingUnfinished) return true;
  const hideAll = Boolean(profile.hideAll);
  if (await changeSome(tx, 'posts', profileId, hideAll)) return false;
  if (await changeSome(tx, 'comments', profileId, hideAll)) return false;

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
  while (!(await write((tx, announce) => hidingRound(tx, announce, profileId))));
}

async function hasNamings(tx: Db, profileId: string): Promise<boolean> {
  const own = tx.selectFrom('comments').select('id').where('profileId', '=', profileId);
  const found = await own.where('speciesTagId', 'is not', null).limit(1).executeTakeFirst();
  return found !== undefined;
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
    if (hideAll !== before.hideAll) {
      await profile.set({ hideAll, hidingUnfinished: true }).execute();
      if (hideAll) announce({ kind: 'profile.hidden', profileId });
    } else if (suspended !== before.suspended && (await hasNamings(tx, profileId))) {
      announce({ kind: 'resync' });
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
