import {
  SPECIES_GROUPS,
  yearOf,
  type FirstSighting,
  type LastSighting,
  type YearList,
} from '@nature-guide/contract';
import { sql, type SqlBool } from 'kysely';
import type { Db } from '../db/tables';
import { isOpenTo } from '../posts/visibility';

/** The tag on a question is only its asker's guess, until a naturalist names the species. */
const IS_SIGHTING = sql<SqlBool>`(not posts."isQuestion" or posts."namingCount" > 0)`;

export async function readYearList(db: Db, profileId: string, year: number): Promise<YearList> {
  const sightings = await db
    .selectFrom('posts')
    .innerJoin('speciesTags', 'speciesTags.id', 'posts.speciesTagId')
    .select([
      'speciesTags.id',
      'commonName',
      'group',
      'seenOn as firstSeenOn',
      'posts.id as postId',
    ])
    .where('posts.profileId', '=', profileId)
    .where('posts.status', '=', 'visible')
    .where(IS_SIGHTING)
    .orderBy('seenOn')
    .orderBy('posts.sequence')
    .execute();

  const firsts = new Map<string, FirstSighting>();
  for (const sighting of sightings) {
    if (yearOf(sighting.firstSeenOn) === year && !firsts.has(sighting.id)) {
      firsts.set(sighting.id, sighting);
    }
  }
  const place = ({ group }: FirstSighting): number => SPECIES_GROUPS.indexOf(group);
  return {
    species: [...firsts.values()].sort((a, b) => place(a) - place(b)),
    years: [...new Set(sightings.map(({ firstSeenOn }) => yearOf(firstSeenOn)))].reverse(),
  };
}

/** The latest day, which need not be the latest post's: people also post what they saw long ago. */
export async function readLastSighting(
  db: Db,
  speciesTagId: string,
  viewerId: string | null,
): Promise<LastSighting> {
  const last = await db
    .selectFrom('posts')
    .select('seenOn')
    .where('speciesTagId', '=', speciesTagId)
    .where(isOpenTo('posts', viewerId))
    .where(IS_SIGHTING)
    .orderBy('seenOn', 'desc')
    .limit(1)
    .executeTakeFirst();
  return last ?? { seenOn: null };
}
