import { foldForSearch, LIMITS, type Author } from '@nature-guide/contract';
import { idSchema } from '@nature-guide/contract/schemas';
import { sql, type SqlBool } from 'kysely';
import { AUTHOR_COLUMNS, toAuthor } from '../accounts/authors';
import { changeRole, requireProfile } from '../accounts/profiles';
import type { Storage } from '../db/storage';
import type { Db } from '../db/tables';
import { ApiError } from '../http/errors';

/** Finds people by the words of their name, ignoring case and accents, or by their id. */
export async function searchProfiles(db: Db, search: string): Promise<Author[]> {
  const folded = foldForSearch(search).trim();
  const hasWord = folded.split(/\s+/).map((word) => {
    const pattern = `%${word.replace(/[!%_]/g, '!$&')}%`;
    return sql<SqlBool>`"searchName" like ${pattern} escape '!'`;
  });
  // Asking for ids alone lets SQLite search the index of names, without reading each profile.
  const found = db
    .selectFrom('profiles')
    .select('id')
    .where((eb) => (idSchema.safeParse(folded).success ? eb('id', '=', folded) : eb.and(hasWord)))
    .orderBy('searchName')
    .limit(LIMITS.maxPageSize);
  const rows = await db
    .selectFrom('profiles')
    .select(AUTHOR_COLUMNS)
    .where('id', 'in', found)
    .where('authUid', 'is not', null)
    .orderBy('searchName')
    .execute();
  return rows.map(toAuthor);
}

export function setBadge({ write }: Storage, id: string, naturalist: boolean): Promise<Author> {
  return write(async (tx, announce) => {
    const profile = await requireProfile(tx, id);
    if (profile.role === 'moderator') {
      throw new ApiError(409, 'is_moderator', "A moderator's role cannot be changed here.");
    }
    const role = naturalist ? 'naturalist' : 'explorer';
    return toAuthor({ ...(await changeRole(tx, announce, profile, role)), profileId: id });
  });
}
