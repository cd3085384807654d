import { randomInt, randomUUID } from 'node:crypto';
import {
  CRITTERS,
  indexedWords,
  STARTING_NAME,
  type Author,
  type Critter,
  type Profile,
  type ProfileChanges,
  type Role,
} from '@nature-guide/contract';
import type { Selectable } from 'kysely';
import type { Announce } from '../db/notices';
import type { Storage } from '../db/storage';
import type { Db, Tables } from '../db/tables';
import { spendAllowance } from '../http/allowances';
import type { Context } from '../http/context';
import { ApiError, notFound } from '../http/errors';
import { replaceAvatarPhoto } from '../media/uses';
import { renameAuthor } from '../proposals/bylines';
import { toAuthor } from './authors';
import { digest, wasAccountDeleted } from './sessions';
import { checkNewName } from './names';
import { checkNotSuspended } from './suspensions';

export interface NewProfile {
  authUid: string;
  displayName?: string;
  avatarPresetId?: Critter;
  role?: Role;
  suspended?: boolean;
  createdAt?: number;
}

type Avatar = Pick<Profile, 'avatarKind' | 'avatarPresetId' | 'avatarUrl'>;

const named = (displayName: string): { displayName: string; searchName: string } => ({
  displayName,
  searchName: indexedWords(displayName).join(' '),
});

export function toProfile(row: Selectable<Tables['profiles']>): Profile {
  const createdAt = new Date(row.createdAt).toISOString();
  return {
    ...toAuthor({ ...row, profileId: row.id }),
    suspended: row.suspendedAt !== null,
    createdAt,
  };
}

export async function findProfile(db: Db, id: string): Promise<Profile | undefined> {
  const row = await db.selectFrom('profiles').selectAll().where('id', '=', id).executeTakeFirst();
  return row?.authUid ? toProfile(row) : undefined;
}

export async function requireProfile(db: Db, id: string): Promise<Profile> {
  const profile = await findProfile(db, id);
  if (!profile) throw notFound('profile');
  return profile;
}

/** What anyone may know of a person, unless a suspension hides their page. */
export async function requireAuthor(db: Db, id: string): Promise<Author> {
  const row = await db.selectFrom('profiles').selectAll().where('id', '=', id).executeTakeFirst();
  if (row?.authUid && !row.hideAll) return toAuthor({ ...row, profileId: id });
  const missing = notFound('profile');
  if (!row?.authUid && (await wasAccountDeleted(db, digest(id)))) missing.details.isDeleted = true;
  throw missing;
}

/** Takes nothing from the Google account: people choose the name that others see. */
export async function insertProfile(tx: Db, profile: NewProfile): Promise<Profile> {
  const row = await tx
    .insertInto('profiles')
    .values({
      id: randomUUID(),
      authUid: profile.authUid,
      ...named(profile.displayName ?? STARTING_NAME),
      avatarKind: 'preset',
      avatarPresetId: profile.avatarPresetId ?? CRITTERS[randomInt(CRITTERS.length)],
      role: profile.role,
      suspendedAt: profile.suspended ? Date.now() : null,
      createdAt: profile.createdAt ?? Date.now(),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  return toProfile(row);
}

export function createProfile({ write }: Storage, profile: NewProfile): Promise<Profile> {
  return write((tx) => insertProfile(tx, profile));
}

/** Naming only a critter, or only a photo, is enough to choose that kind. */
function chooseAvatar(current: Avatar, changes: ProfileChanges): Avatar {
  const implied = changes.avatarUrl ? 'photo' : changes.avatarPresetId ? 'preset' : undefined;
  const avatarKind = changes.avatarKind ?? implied ?? current.avatarKind;
  const { avatarUrl = current.avatarUrl, avatarPresetId = current.avatarPresetId } = changes;
  if (avatarKind === 'photo' && avatarUrl) return { avatarKind, avatarUrl, avatarPresetId: null };
  if (avatarKind === 'preset' && avatarPresetId) {
    return { avatarKind, avatarPresetId, avatarUrl: null };
  }
  throw new ApiError(400, 'invalid_request', 'Pick a critter or a photo for your avatar.');
}

export function changeProfile(
  { write, limits, settings }: Context,
  id: string,
  changes: ProfileChanges,
): Promise<Profile> {
  return write(async (tx, announce) => {
    await checkNotSuspended(tx, id, settings);
    await spendAllowance(tx, { action: 'profileChangesPerHour', holder: id, limits });
    const current = await requireProfile(tx, id);
    const avatar = chooseAvatar(current, changes);
    if (avatar.avatarUrl !== current.avatarUrl) await replaceAvatarPhoto(tx, id, avatar.avatarUrl);
    // A name stands on one line.
    const displayName = changes.displayName?.replace(/\s+/g, ' ') ?? current.displayName;
    if (displayName !== current.displayName) await checkNewName(tx, id, displayName);
    await tx
      .updateTable('profiles')
      .set({ ...avatar, ...named(displayName) })
      .where('id', '=', id)
      .execute();
    await renameAuthor(tx, announce, id, displayName);
    announce({ kind: 'profile', profileId: id });
    return { ...current, ...avatar, displayName };
  });
}

export async function changeRole(
  tx: Db,
  announce: Announce,
  profile: Profile,
  role: Role,
): Promise<Profile> {
  if (role === profile.role) return profile;
  await tx.updateTable('profiles').set({ role }).where('id', '=', profile.id).execute();
  announce({ kind: 'profile', profileId: profile.id });
  // The badge decides which posts the Naturalists filter holds.
  if (role === 'naturalist' || profile.role === 'naturalist') announce({ kind: 'resync' });
  return { ...profile, role };
}

export function setRole({ write }: Storage, id: string, role: Role): Promise<Profile> {
  return write(async (tx, announce) =>
    changeRole(tx, announce, await requireProfile(tx, id), role),
  );
}
