// Catalog folders for tests and benchmarks.
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import sharp from 'sharp';
import type { Storage } from '../db/storage';
import { importCatalog, type ImportSummary } from './import';

export interface CatalogFixture {
  /** By slug: the fields in which each differs from `outingFile`. */
  outings?: Record<string, object>;
  species?: object[];
  /** Further files, by their path in the folder. */
  files?: Record<string, string | Buffer>;
}

/** Three waypoints, each about 330 m north of the last. */
export const WAYPOINTS = ['Trailhead', 'Heron pond', 'Old oak'].map((name, index) => ({
  name,
  kind: 'nature',
  lat: [45.47, 45.473, 45.476][index],
  lng: -122.65,
  description: `What there is to see at the ${name.toLowerCase()}.`,
}));

export const ROUTE = WAYPOINTS.map(({ lat, lng }) => [lat, lng]);

/** A GPX file of these tracks, by their names, and of these named points. */
export function gpxFile(
  tracks: Record<string, typeof ROUTE>,
  places: typeof WAYPOINTS = [],
): string {
  const parts = [
    ...places.map(
      ({ name, lat, lng }) => `<wpt lat="${lat}" lon="${lng}"><name>${name}</name></wpt>`,
    ),
    ...Object.entries(tracks).map(([name, route]) => {
      const points = route.map(([lat, lng]) => `<trkpt lat="${lat}" lon="${lng}"/>`);
      return `<trk><name>${name}</name><trkseg>${points.join('')}</trkseg></trk>`;
    }),
  ];
  return `<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">${parts.join('')}</gpx>`;
}

export function outingFile(title: string, changes: object = {}): object {
  return {
    title,
    status: 'published',
    authorName: 'Sample author',
    summary: 'A short walk to a pond.',
    cover: 'cover.jpg',
    area: 'Southeast',
    activities: ['walking'],
    durationMinutes: 90,
    distanceKm: 0.7,
    waypoints: WAYPOINTS,
    route: ROUTE,
    ...changes,
  };
}

/** Writes a temporary folder, which the caller removes. */
export async function writeCatalog({
  outings = {},
  species,
  files,
}: CatalogFixture): Promise<string> {
  const folder = await mkdtemp(join(tmpdir(), 'catalog-'));
  const cover = sharp({ create: { width: 60, height: 40, channels: 3, background: '#4a7' } });
  const contents = {
    'outings/cover.jpg': await cover.jpeg().toBuffer(),
    ...(species && { 'species.json': JSON.stringify(species) }),
    ...Object.fromEntries(
      Object.entries(outings).map(([slug, changes]) => [
        `outings/${slug}.json`,
        JSON.stringify(outingFile(slug, changes)),
      ]),
    ),
    ...files,
  };
  for (const [file, content] of Object.entries(contents)) {
    await mkdir(dirname(join(folder, file)), { recursive: true });
    await writeFile(join(folder, file), content);
  }
  return folder;
}

export async function importFixture(
  storage: Storage,
  fixture: CatalogFixture,
): Promise<ImportSummary> {
  const folder = await writeCatalog(fixture);
  try {
    return await importCatalog(storage, folder);
  } finally {
    await rm(folder, { recursive: true });
  }
}
