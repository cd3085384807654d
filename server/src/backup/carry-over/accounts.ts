import { counted, CRITTERS } from '@nature-guide/contract';
import { deleteAccount, finishDeletions } from '../../accounts/deletion';
import { findProfile, setRole } from '../../accounts/profiles';
import { keepSuspensionOf } from '../../accounts/suspensions';
import { readSecret } from '../../db/secrets';
import type { Storage } from '../../db/storage';
import type { Db } from '../../db/tables';
import { replaceAvatarPhoto } from '../../media/uses';
import { setSuspension } from '../../moderation/suspension';
import { UnreadableData, type ReplacedData, type Row } from './replaced';
import type { Step } from './step';

type Copied = 'deletedSessions' | 'suspensions' | 'blocks';

/** Gives how many of them were new. */
async function addRows(tx: Db, table: Copied, rows: Row<Copied>[]): Promise<number> {
  let count = 0;
  for (const row of rows) {
    const { numInsertedOrUpdatedRows } = await tx
      .insertInto(table)
      .values(row)
      .onConflict((conflict) => conflict.doNothing())
      .executeTakeFirstOrThrow();
    count += Number(numInsertedOrUpdatedRows);
  }
  return count;
}

const readDeletedSessions = async (replaced: ReplacedData): Promise<Row<'deletedSessions'>[]> =>
  replaced.schemaVersion < 3
    ? []
    : replaced.read((db) => db.selectFrom('deletedSessions').selectAll().execute());

/** Deleting an account leaves its tokens' hashes behind, and the backup knows whose those were. */
export const carryKnownDeletions: Step = async (restored, replaced) => {
  const ids = new Set<string>();
  for (const { tokenHash } of await readDeletedSessions(replaced)) {
    const session = restored.db.selectFrom('sessions').where('tokenHash', '=', tokenHash);
    for (const { profileId } of await session.select('profileId').execute()) ids.add(profileId);
  }
  for (const id of ids) await deleteAccount(restored, id);
  return ids.size;
};

/** Any other missing account was deleted with a later token, or else lost, and must come back. */
export const carryOtherDeletions: Step = async (restored, replaced) => {
  const missing: Row<'profiles'>[] = [];
  // Data that is not later lacks the newest accounts because it never had them.
  let knownUntil = replaced.isLater ? Infinity : 0;
  for await (const [profile, later] of replaced.compare('profiles')) {
    if (later) knownUntil = Math.max(knownUntil, profile.createdAt);
    if (profile.authUid && !later?.authUid) missing.push(profile);
  }
  const gone = missing.filter(({ createdAt }) => createdAt <= knownUntil);
  const ended = await readDeletedSessions(replaced);
  const laterTokens = await restored.write((tx) => addRows(tx, 'deletedSessions', ended));
  if (replaced.tracesDeletions && gone.length > laterTokens) {
    const count = counted(gone.length, 'account');
    throw new UnreadableData(`it lacks ${count} that may have been lost rather than deleted`);
  }
  for (const { id } of gone) await deleteAccount(restored, id);
  await finishDeletions(restored);
  return gone.length;
};

export const carryAvatars: Step = async ({ write }, replaced) => {
  if (!replaced.isLater) return 0;
  let count = 0;
  for await (const [{ id, avatarUrl }, later] of replaced.compare('profiles')) {
    if (!avatarUrl || !later || later.avatarUrl === avatarUrl) continue;
    const avatarPresetId = later.avatarPresetId ?? CRITTERS[0];
    await write(async (tx) => {
      await replaceAvatarPhoto(tx, id, null);
      await tx
        .updateTable('profiles')
        .set({ avatarKind: 'preset', avatarPresetId, avatarUrl: null })
        .where('id', '=', id)
        .execute();
    });
    count++;
  }
  return count;
};

export const carryLostRoles: Step = async (restored, replaced) => {
  if (!replaced.isLater) return 0;
  let count = 0;
  for await (const [{ id, role }, later] of replaced.compare('profiles')) {
    if (role === 'explorer' || !later?.authUid || !later.role || later.role === role) continue;
    await setRole(restored, id, later.role);
    count++;
  }
  return count;
};

/** Those that outlast their accounts. Their key comes too: migrating a backup makes another. */
async function carryKeptSuspensions({ write }: Storage, replaced: ReplacedData): Promise<void> {
  const kept = await replaced.read((db) => db.selectFrom('suspensions').selectAll().execute());
  const value = await replaced.read((db) => readSecret(db, 'suspensions'));
  await write(async (tx) => {
    if (replaced.isLater) {
      await tx.deleteFrom('suspensions').execute();
      await tx.updateTable('secrets').set({ value }).where('name', '=', 'suspensions').execute();
    }
    await addRows(tx, 'suspensions', kept);
  });
}

export const carrySuspensions: Step = async (restored, replaced) => {
  if (replaced.schemaVersion < 3) return 0;
  await carryKeptSuspensions(restored, replaced);
  const suspended = await replaced.read((db) =>
    db.selectFrom('profiles').selectAll().where('suspendedAt', 'is not', null).execute(),
  );
  let count = 0;
  for (const { id, authUid, hideAll } of suspended) {
    const own = restored.db.selectFrom('profiles').selectAll().where('id', '=', id);
    const profile = await own.executeTakeFirst();
    const isInForce = profile?.suspendedAt && (profile.hideAll || !hideAll);
    if (!authUid || isInForce || profile?.role === 'moderator') continue;
    if (profile) await setSuspension(restored, id, { suspended: true, hideAll: Boolean(hideAll) });
    // Someone who joined after the backup would otherwise sign in to a new, free account.
    else await restored.write((tx) => keepSuspensionOf(tx, authUid));
    count++;
  }
  return count;
};

export const carryBlocks: Step = async ({ db, write }, replaced) => {
  const blocks: Row<'blocks'>[] = [];
  for (const block of await replaced.read((old) =>
    old.selectFrom('blocks').selectAll().execute(),
  )) {
    const areBothHere =
      (await findProfile(db, block.blockerId)) && (await findProfile(db, block.blockedId));
    if (areBothHere) blocks.push(block);
  }
  return write((tx) => addRows(tx, 'blocks', blocks));
};
