import { createHash, randomUUID } from 'node:crypto';
import { durationBucketOf } from '@nature-guide/contract';
import type { Db } from '../db/tables';
import type { OutingEntry, WaypointEntry } from './formats';
import type { Change } from './publish-species';

export interface OutingDraft {
  file: string;
  slug: string;
  /** Its pictures are URLs by now. */
  entry: OutingEntry;
}

/** What all the outings of one import share. */
interface Publication {
  findSpecies: (name: string) => string | undefined;
  problems: string[];
  time: number;
  keepOutings?: boolean;
}

const toTime = (timestamp: string | null): number | null =>
  timestamp ? Date.parse(timestamp) : null;

/** What makes a waypoint the same as before, the surest first. */
const LIKENESSES = [['name', 'lat', 'lng'], ['name'], ['lat', 'lng']] as const;

/** A waypoint keeps its id while it keeps its name or its place, so that links and walks find it. */
async function replaceWaypoints(tx: Db, outingId: string, entries: WaypointEntry[]): Promise<void> {
  const unclaimed = await tx
    .deleteFrom('waypoints')
    .where('outingId', '=', outingId)
    .returning(['id', 'name', 'lat', 'lng'])
    .execute();
  const keptIds: (string | undefined)[] = [];
  for (const fields of LIKENESSES) {
    for (const [index, entry] of entries.entries()) {
      const same = unclaimed.findIndex((old) =>
        fields.every((field) => old[field] === entry[field]),
      );
      if (same >= 0) keptIds[index] ??= unclaimed.splice(same, 1)[0]?.id;
    }
  }
  const rows = entries.map(({ photos, eventStart, eventEnd, ...fields }, index) => ({
    ...fields,
    id: keptIds[index] ?? randomUUID(),
    outingId,
    order: index + 1,
    photoUrls: JSON.stringify(photos),
    eventStart: toTime(eventStart),
    eventEnd: toTime(eventEnd),
  }));
  await tx.insertInto('waypoints').values(rows).execute();
}

async function replaceSpecies(tx: Db, outingId: string, speciesIds: string[]): Promise<void> {
  await tx.deleteFrom('outingSpecies').where('outingId', '=', outingId).execute();
  const rows = speciesIds.map((speciesTagId, position) => ({ outingId, speciesTagId, position }));
  if (rows.length > 0) await tx.insertInto('outingSpecies').values(rows).execute();
}

export async function publishOuting(
  tx: Db,
  { file, slug, entry }: OutingDraft,
  { findSpecies, problems, time, keepOutings }: Publication,
): Promise<{ id: string; change: Change }> {
  const { cover, activities, species, waypoints, route, ...fields } = entry;
  const speciesIds = species.flatMap((name, index) => {
    const id = findSpecies(name);
    if (!id)
      problems.push(`${file}: species[${index}]: "${name}" is unknown: add it to species.json`);
    return id ?? [];
  });
  const before = await tx
    .selectFrom('outings')
    .select(['id', 'fingerprint', 'status', 'publishedAt'])
    .where('slug', '=', slug)
    .executeTakeFirst();
  if (before && keepOutings) return { id: before.id, change: 'unchanged' };
  const wasPublic = before && before.status !== 'draft';
  if (wasPublic && entry.status === 'draft') {
    problems.push(
      `${file}: status: posts and profiles may link to it, so use "retired" to take it down`,
    );
  }

  const id = before?.id ?? randomUUID();
  const content = JSON.stringify({ ...entry, species: speciesIds });
  const fingerprint = createHash('sha256').update(content).digest('hex');
  if (before?.fingerprint === fingerprint) return { id, change: 'unchanged' };

  const [startLat, startLng] = route[0] as [number, number];
  const row = {
    ...fields,
    fingerprint,
    coverUrl: cover,
    durationBucket: durationBucketOf(entry.durationMinutes),
    activities: JSON.stringify(activities),
    startLat,
    startLng,
    routeLine: JSON.stringify(route),
    publishedAt: wasPublic ? before.publishedAt : time,
  };
  if (before) await tx.updateTable('outings').set(row).where('id', '=', id).execute();
  else
    await tx
      .insertInto('outings')
      .values({ ...row, id, slug })
      .execute();
  await replaceWaypoints(tx, id, waypoints);
  await replaceSpecies(tx, id, [...new Set(speciesIds)]);
  return { id, change: before ? 'updated' : 'added' };
}
