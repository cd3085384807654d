import type { Outing, SpeciesTag, Waypoint } from '@nature-guide/contract';
import type { SelectQueryBuilder } from 'kysely';
import type { Db, Tables } from '../db/tables';

// Sorted here, since the two databases order text differently.
const alphabetical = new Intl.Collator('en').compare;
const toTimestamp = (time: number): string => new Date(time).toISOString();

export async function readSpecies(db: Db): Promise<SpeciesTag[]> {
  const rows = await db.selectFrom('speciesTags').selectAll().execute();
  const species = rows.map(({ isImported: _, ...row }) => ({
    ...row,
    alsoCalled: JSON.parse(row.alsoCalled),
    sensitive: Boolean(row.sensitive),
  }));
  return species.sort((a, b) => alphabetical(a.commonName, b.commonName));
}

function toWaypoint(row: Tables['waypoints']): Waypoint {
  return {
    ...row,
    photoUrls: JSON.parse(row.photoUrls),
    eventStart: row.eventStart === null ? null : toTimestamp(row.eventStart),
    eventEnd: row.eventEnd === null ? null : toTimestamp(row.eventEnd),
  };
}

async function readOutings(
  db: Db,
  chosen: SelectQueryBuilder<Tables, 'outings', object>,
): Promise<Outing[]> {
  const [rows, waypoints, tags] = await Promise.all([
    chosen
      .select(['id', 'title', 'summary', 'authorName', 'credit', 'coverUrl', 'area', 'activities'])
      .select(['durationMinutes', 'durationBucket', 'distanceKm', 'status', 'publishedAt'])
      .select(['startLat', 'startLng', 'routeLine'])
      .execute(),
    db
      .selectFrom('waypoints')
      .selectAll()
      .where('outingId', 'in', chosen.select('id'))
      .orderBy('order')
      .execute(),
    db
      .selectFrom('outingSpecies')
      .innerJoin('speciesTags', 'speciesTags.id', 'speciesTagId')
      .select(['outingId', 'speciesTags.id', 'commonName'])
      .where('outingId', 'in', chosen.select('id'))
      .orderBy('position')
      .execute(),
  ]);
  rows.sort((a, b) => b.publishedAt - a.publishedAt || alphabetical(a.title, b.title));

  const outings = new Map<string, Outing>();
  for (const row of rows) {
    outings.set(row.id, {
      ...row,
      activities: JSON.parse(row.activities),
      routeLine: JSON.parse(row.routeLine),
      publishedAt: toTimestamp(row.publishedAt),
      species: [],
      waypoints: [],
    });
  }
  for (const row of waypoints) outings.get(row.outingId)?.waypoints.push(toWaypoint(row));
  for (const { outingId, ...tag } of tags) outings.get(outingId)?.species.push(tag);
  return [...outings.values()];
}

/** The newest first. */
export function readPublishedOutings(db: Db): Promise<Outing[]> {
  return readOutings(db, db.selectFrom('outings').where('status', '=', 'published'));
}

/** Finds a retired outing too, but never a draft. */
export async function findOuting(db: Db, id: string): Promise<Outing | undefined> {
  const chosen = db.selectFrom('outings').where('id', '=', id).where('status', '!=', 'draft');
  return (await readOutings(db, chosen))[0];
}
