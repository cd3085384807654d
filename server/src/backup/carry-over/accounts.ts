import { CRITTERS } from '@nature-guide/contract';
import { deleteAccount, finishDeletions } from '../../accounts/deletion';
import { findProfile, setRole } from '../../accounts/profiles';
import { keepSuspensionOf } from '../../accounts/suspensions';
import { readSecret } from '../../db/secrets';
import type { Storage } from '../../db/storage';
import type { Db } from '../../db/tables';
import { replaceAvatarPhoto } from '../../media/uses';
import { setSuspension } from '../../moderation/suspension';
import type { ReplacedData, Row } from './replaced';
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

export const carryDeletions: Step = async (restored, replaced) => {
  const missing: Row<'profiles'>[] = [];
  // Data that is not later lacks the newest accounts because it never had them.
  let knownUntil = replaced.isLater ? Infinity : 0;
  for await (const [profile, later] of replaced.compare('profiles')) {
    if (later) knownUntil = Math.max(knownUntil, profile.createdAt);
    if (profile.authUid && !later?.authUid) missing.push(profile);
  }
  const deleted = missing.filter(({ createdAt }) => createdAt <= knownUntil);
  for (const { id } of deleted) await deleteAccount(restored, id);
  await finishDeletions(restored);
  if (replaced.schemaVersion >= 3) {
    const ended = await replaced.read((db) =>
      db.selectFrom('deletedSessions').selectAll().execute(),
    );
    await restored.write((tx) => addRows(tx, 'deletedSessions', ended));
  }
  return deleted.length;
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
