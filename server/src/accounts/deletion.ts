import type { Profile } from '@nature-guide/contract';
import type { SelectQueryBuilder } from 'kysely';
import { unlessOutage } from '../db/errors';
import type { Announce, Notice } from '../db/notices';
import type { Storage } from '../db/storage';
import type { Db, Tables } from '../db/tables';
import { removeDueFiles } from '../media/removal';
import { closeCasesWithoutReports } from '../moderation/cases';
import { removeAuthor } from '../proposals/bylines';
import { requireProfile } from './profiles';
import { endSessionsOfDeleted } from './sessions';
import { keepSuspension } from './suspensions';

// An account's rows lie all over the file, about two pages each. Removing a few to a write lets
// other requests in between.
export const ROWS_PER_ROUND = 50;
/** Erasing a post's words from SQLite's search index takes 3 ms among a million posts. */
const POSTS_PER_ROUND = 15;
/** The comments or likes that may go along with a round's posts. */
export const REACTIONS_PER_ROUND = 200;

/** The newest go first, since those are the ones on people's screens. */
const nextPosts = (
  tx: Db,
  profileId: string,
): SelectQueryBuilder<Tables, 'posts', { id: string }> =>
  tx
    .selectFrom('posts')
    .select('id')
    .where('profileId', '=', profileId)
    .orderBy('sequence', 'desc')
    .limit(POSTS_PER_ROUND);

function removePosts(tx: Db, profileId: string): Promise<unknown[]> {
  return tx
    .deleteFrom('posts')
    .where('id', 'in', nextPosts(tx, profileId))
    .returning('id')
    .execute();
}

/** Removes some of what the next posts have beyond a round's worth. False when there is no such thing. */
async function thinOut(tx: Db, table: 'comments' | 'likes', profileId: string): Promise<boolean> {
  const surplus = tx
    .selectFrom(table)
    .select('sequence')
    .where('postId', 'in', nextPosts(tx, profileId))
    .limit(REACTIONS_PER_ROUND)
    .offset(REACTIONS_PER_ROUND);
  const removal = tx.deleteFrom(table).where('sequence', 'in', surplus);
  return (await removal.executeTakeFirstOrThrow()).numDeletedRows > 0;
}

/** Gives the post that each was on. */
async function removeReactions(
  tx: Db,
  table: 'comments' | 'likes',
  profileId: string,
): Promise<string[]> {
  const own = tx.selectFrom(table).select('sequence').where('profileId', '=', profileId);
  const removed = await tx
    .deleteFrom(table)
    .where('sequence', 'in', own.limit(ROWS_PER_ROUND))
    .returning('postId')
    .execute();
  return removed.map(({ postId }) => postId);
}

function removeReadMarks(tx: Db, profileId: string): Promise<unknown[]> {
  const own = tx.selectFrom('readMarks').select('postId').where('profileId', '=', profileId);
  return tx
    .deleteFrom('readMarks')
    .where('profileId', '=', profileId)
    .where('postId', 'in', own.limit(ROWS_PER_ROUND))
    .returning('postId')
    .execute();
}

/**
 * Removes some of a closed account's rows, and the profile with the last of them. Foreign keys take
 * what hangs on each row, and triggers put other people's counts right. Gives null while rows may
 * remain, and then the notices of what this last round changed on others' posts.
 */
async function removeRound(tx: Db, profileId: string): Promise<Notice[] | null> {
  if (await thinOut(tx, 'comments', profileId)) return null;
  if (await thinOut(tx, 'likes', profileId)) return null;
  // Posts go next, so that no trigger recounts a thread that is about to go too.
  if ((await removePosts(tx, profileId)).length === POSTS_PER_ROUND) return null;
  const commented = await removeReactions(tx, 'comments', profileId);
  if (commented.length === ROWS_PER_ROUND) return null;
  const liked = await removeReactions(tx, 'likes', profileId);
  if (liked.length === ROWS_PER_ROUND) return null;
  if ((await removeReadMarks(tx, profileId)).length === ROWS_PER_ROUND) return null;

  await tx.deleteFrom('allowances').where('holder', '=', profileId).execute();
  await tx.deleteFrom('profiles').where('id', '=', profileId).execute();
  await closeCasesWithoutReports(tx);
  return [
    ...commented.map((postId) => ({ kind: 'post' as const, postId })),
    ...liked.map((postId) => ({ kind: 'counts' as const, postId })),
  ];
}

async function removeRest({ write }: Storage, profileId: string): Promise<void> {
  const round = async (tx: Db, announce: Announce): Promise<boolean> => {
    if (!(await removeRound(tx, profileId))) return false;
    // An app may have fetched its posts again since it first heard. With this many changes, one
    // refetch costs a phone less than an event for each.
    announce({ kind: 'profile', profileId });
    announce({ kind: 'resync' });
    return true;
  };
  while (!(await write(round)));
}

/**
 * The first write closes the account for good, and is all that most accounts need. Resolves once
 * all that it had is gone. What an outage or a crash leaves, `finishDeletions` takes.
 */
export async function deleteAccount(storage: Storage, profileId: string): Promise<Profile> {
  const { profile, isGone } = await storage.write(async (tx, announce) => {
    const profile = await requireProfile(tx, profileId);
    await keepSuspension(tx, profileId);
    await tx.updateTable('profiles').set({ authUid: null }).where('id', '=', profileId).execute();
    await endSessionsOfDeleted(tx, profileId);
    await removeAuthor(tx, announce, profileId);
    announce({ kind: 'profile', profileId });
    const changes = await removeRound(tx, profileId);
    for (const notice of changes ?? []) announce(notice);
    announce({ kind: 'queue' });
    return { profile, isGone: changes !== null };
  });
  if (!isGone) await removeRest(storage, profileId).catch(unlessOutage);
  await removeDueFiles(storage);
  return profile;
}

export async function finishDeletions(storage: Storage): Promise<void> {
  const closed = storage.db.selectFrom('profiles').select('id').where('authUid', 'is', null);
  for (const { id } of await closed.execute()) {
    await removeRest(storage, id);
    await removeDueFiles(storage);
  }
}
