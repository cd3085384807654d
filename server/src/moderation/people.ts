import {
  LIMITS,
  searchByTexts,
  termsOf,
  type ModeratedProfile,
  type Reading,
} from '@nature-guide/contract';
import {
  sql,
  type RawBuilder,
  type Selectable,
  type SelectQueryBuilder,
  type SqlBool,
} from 'kysely';
import { toAuthor } from '../accounts/authors';
import { changeRole, requireProfile } from '../accounts/profiles';
import type { Storage } from '../db/storage';
import type { Db, Tables } from '../db/tables';
import { ApiError, notFound } from '../http/errors';

type ProfileRow = Selectable<Tables['profiles']>;
type PeopleQuery = SelectQueryBuilder<Tables, 'profiles', ProfileRow>;

/** The short id that cards show, or any more of the whole one. */
const START_OF_ID = /^[0-9a-f]{8}[-0-9a-f]{0,28}$/;
const LAST_ID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';
const NAMES_RANKED = 500;

const selectPeople = (db: Db): PeopleQuery =>
  db.selectFrom('profiles').selectAll().where('authUid', 'is not', null).limit(LIMITS.maxPageSize);

function toPerson(row: ProfileRow): ModeratedProfile {
  const author = toAuthor({ ...row, profileId: row.id });
  return { ...author, suspended: row.suspendedAt !== null, hideAll: Boolean(row.hideAll) };
}

export async function requirePerson(db: Db, id: string): Promise<ModeratedProfile> {
  const row = await selectPeople(db).where('id', '=', id).executeTakeFirst();
  if (!row) throw notFound('profile');
  return toPerson(row);
}

/** The database narrows the names down, and the contract's matching ranks them. */
async function findByName(db: Db, search: string): Promise<ProfileRow[]> {
  const has = (part: string): RawBuilder<SqlBool> => sql`"searchName" like ${`%${part}%`}`;
  const starts = (start: string): RawBuilder<SqlBool> =>
    sql`(${has(start)} and ' ' || "searchName" like ${`% ${start}%`})`;
  const hasReading = ({ after, spelling, root }: Reading): RawBuilder<SqlBool> =>
    sql`(${after ? starts(after) : sql`true`} and (${starts(root)} or ${starts(spelling)}))`;
  // Asking for ids alone lets SQLite search the index of names, without reading each profile.
  const found = db
    .selectFrom('profiles')
    .select('id')
    .where((eb) => eb.and(termsOf(search).map((term) => eb.or(term.map(hasReading)))))
    .orderBy('searchName')
    .limit(NAMES_RANKED);
  const rows = selectPeople(db).where('id', 'in', found).orderBy('searchName').clearLimit();
  return searchByTexts(await rows.execute(), search, ({ displayName }) => [displayName]);
}

const selectByStartOfId = (db: Db, start: string): PeopleQuery =>
  selectPeople(db).where((eb) => eb.between('id', start, start + LAST_ID.slice(start.length)));

const selectSuspended = (db: Db): PeopleQuery =>
  selectPeople(db).where('suspendedAt', 'is not', null).orderBy('suspendedAt', 'desc');

/**
 * Finds people by the words of their name, the best match first, or by their id. With no
 * search the suspended come first, the latest at the top.
 */
export async function searchProfiles(db: Db, search: string): Promise<ModeratedProfile[]> {
  const typed = search.trim().toLowerCase();
  const rows = [
    ...(typed === '' ? await selectSuspended(db).execute() : []),
    ...(START_OF_ID.test(typed) ? await selectByStartOfId(db, typed).execute() : []),
    ...(await findByName(db, typed)),
  ];
  const eachOnce = new Map(rows.map((row) => [row.id, row]));
  return [...eachOnce.values()].slice(0, LIMITS.maxPageSize).map(toPerson);
}

export function setBadge(
  { write }: Storage,
  id: string,
  naturalist: boolean,
): Promise<ModeratedProfile> {
  return write(async (tx, announce) => {
    const profile = await requireProfile(tx, id);
    if (profile.role === 'moderator') {
      throw new ApiError(409, 'is_moderator', "A moderator's role cannot be changed here.");
    }
    await changeRole(tx, announce, profile, naturalist ? 'naturalist' : 'explorer');
    return requirePerson(tx, id);
  });
}
