import { foldForSearch, LIMITS, type ModeratedProfile } from '@nature-guide/contract';
import { sql, type Selectable, type SelectQueryBuilder, type SqlBool } from 'kysely';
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

function selectByName(db: Db, folded: string): PeopleQuery {
  const hasWord = folded.split(/\s+/).map((word) => {
    const pattern = `%${word.replace(/[!%_]/g, '!$&')}%`;
    return sql<SqlBool>`"searchName" like ${pattern} escape '!'`;
  });
  // Asking for ids alone lets SQLite search the index of names, without reading each profile.
  const found = db
    .selectFrom('profiles')
    .select('id')
    .where((eb) => eb.and(hasWord))
    .orderBy('searchName')
    .limit(LIMITS.maxPageSize);
  return selectPeople(db).where('id', 'in', found).orderBy('searchName');
}

const selectByStartOfId = (db: Db, start: string): PeopleQuery =>
  selectPeople(db).where((eb) => eb.between('id', start, start + LAST_ID.slice(start.length)));

const selectSuspended = (db: Db): PeopleQuery =>
  selectPeople(db).where('suspendedAt', 'is not', null).orderBy('suspendedAt', 'desc');

/**
 * Finds people by the words of their name, ignoring case and accents, or by their id. With no
 * search the suspended come first, the latest at the top.
 */
export async function searchProfiles(db: Db, search: string): Promise<ModeratedProfile[]> {
  const folded = foldForSearch(search).trim();
  const queries = [selectByName(db, folded)];
  if (START_OF_ID.test(folded)) queries.unshift(selectByStartOfId(db, folded));
  if (folded === '') queries.unshift(selectSuspended(db));
  const rows = (await Promise.all(queries.map((query) => query.execute()))).flat();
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
