import { foldForSearch, nameProblem, visiblePart } from '@nature-guide/contract';
import { sql } from 'kysely';
import unhomoglyph from 'unhomoglyph';
import type { Db } from '../db/tables';
import { ApiError } from '../http/errors';

/** Unicode's skeleton of a text (UTS #39), without case, accents, blanks or punctuation. */
const skeleton = (text: string): string =>
  unhomoglyph(foldForSearch(text)).replace(/\p{P}/gu, '') || text;

/** Case is dropped both before and after, since a capital I is an i and also looks like an l. */
function readings(name: string): string[] {
  const seen = visiblePart(name).normalize('NFKD');
  return [skeleton(seen), skeleton(unhomoglyph(seen))];
}

export async function checkNewName(tx: Db, profileId: string, name: string): Promise<void> {
  const problem = nameProblem(name);
  if (problem) throw new ApiError(400, 'invalid_request', problem);
  const trusted = await tx
    .selectFrom('profiles')
    .select('displayName')
    .where('role', '<>', sql.lit('explorer'))
    .where('id', '<>', profileId)
    .execute();
  const wanted = readings(name);
  const taken = trusted.flatMap(({ displayName }) => readings(displayName));
  if (taken.some((reading) => wanted.includes(reading))) {
    const message = 'A naturalist or moderator here goes by that name. Please choose another.';
    throw new ApiError(400, 'invalid_request', message);
  }
}
