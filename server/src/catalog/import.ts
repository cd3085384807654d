import { routeKilometers, type Region, type RouteLine } from '@nature-guide/contract';
import type { Storage } from '../db/storage';
import { CatalogError } from './errors';
import { readCatalogFolder, type CatalogFile, type CatalogFolder } from './folder';
import { strayWaypoints, type OutingEntry } from './formats';
import { readGpxRoute } from './gpx-route';
import { CatalogPictures, picturesFolder } from './pictures';
import { publishOuting, type OutingDraft } from './publish-outing';
import { publishSpecies, speciesFinder, type Change, type SpeciesDraft } from './publish-species';
import { readSpecies } from './queries';
import { markCatalogChanged } from './snapshot';

export interface ImportSummary {
  outings: Record<Change, number>;
  species: Record<Change, number>;
  /** The folder's outings, by slug. */
  outingIds: Map<string, string>;
  /** Every species, by common name. */
  speciesIds: Map<string, string>;
  skippedFiles: string[];
}

function tally(changes: Change[]): Record<Change, number> {
  const counts = { added: 0, updated: 0, unchanged: 0 };
  for (const change of changes) counts[change] += 1;
  return counts;
}

function draftSpecies(
  { species }: CatalogFolder,
  pictures: CatalogPictures,
): Promise<SpeciesDraft[]> {
  const { file = '', content = [] } = species ?? {};
  return Promise.all(
    content.map(async ({ image, ...tag }, index) => ({
      file,
      tag: { ...tag, imageUrl: image && (await pictures.add(file, `[${index}].image`, image)) },
    })),
  );
}

/** Reads the route if it is in a GPX file, which then also gives the distance. */
async function withRoute(
  { root, problems }: CatalogFolder,
  { file, content }: CatalogFile<OutingEntry<RouteLine | string>>,
  region: Region,
): Promise<OutingEntry> {
  if (typeof content.route !== 'string') return { ...content, route: content.route };
  try {
    const route = await readGpxRoute({ root, file }, content.route, region);
    return { ...content, route, distanceKm: content.distanceKm ?? routeKilometers(route) };
  } catch (error) {
    problems.push(`${file}: route: "${content.route}" ${(error as Error).message}`);
    return { ...content, route: [] };
  }
}

async function draftOuting(
  slug: string,
  { file, content }: CatalogFile<OutingEntry>,
  pictures: CatalogPictures,
): Promise<OutingDraft> {
  const cover = await pictures.add(file, 'cover', content.cover);
  const waypoints = await Promise.all(
    content.waypoints.map(async (waypoint, index) => ({
      ...waypoint,
      photos: await Promise.all(
        waypoint.photos.map((path) => pictures.add(file, `waypoints[${index}].photos`, path)),
      ),
    })),
  );
  return { file, slug, entry: { ...content, cover, waypoints } };
}

/**
 * Publishes, updates or retires what a folder holds, all or nothing, and leaves alone what it does
 * not name. Throws a CatalogError that lists what is wrong. With `keepOutings`, it also leaves
 * alone the outings that are there already.
 */
export async function importCatalog(
  storage: Storage,
  directory: string,
  { keepOutings = false } = {},
): Promise<ImportSummary> {
  const { region } = storage.settings;
  const folder = await readCatalogFolder(directory, region);
  const { problems } = folder;
  const stopOnProblems = (): void => {
    if (problems.length > 0) throw new CatalogError(problems);
  };

  const pictures = new CatalogPictures(folder, picturesFolder(storage.mediaDir));
  const speciesDrafts = await draftSpecies(folder, pictures);
  const drafting: Promise<OutingDraft>[] = [];
  // One at a time, since a long recording takes much memory to read.
  for (const [slug, outing] of folder.outings) {
    const content = await withRoute(folder, outing, region);
    for (const { field, message } of strayWaypoints(content, region)) {
      problems.push(`${outing.file}: ${field}: ${message}`);
    }
    drafting.push(draftOuting(slug, { file: outing.file, content }, pictures));
  }
  const outingDrafts = await Promise.all(drafting);
  stopOnProblems();
  // Files go first, so that no row ever names a picture that is not on disk.
  await pictures.save();

  return storage.write(async (tx, announce) => {
    const speciesChanges = await publishSpecies(tx, speciesDrafts, problems, announce);
    const species = await readSpecies(tx);
    const publication = {
      findSpecies: speciesFinder(species),
      problems,
      time: Date.now(),
      keepOutings,
    };
    const outingIds = new Map<string, string>();
    const outingChanges: Change[] = [];
    for (const draft of outingDrafts) {
      const { id, change } = await publishOuting(tx, draft, publication);
      outingIds.set(draft.slug, id);
      outingChanges.push(change);
    }
    stopOnProblems();

    if ([...speciesChanges, ...outingChanges].some((change) => change !== 'unchanged')) {
      await markCatalogChanged(tx, announce);
    }
    return {
      outings: tally(outingChanges),
      species: tally(speciesChanges),
      outingIds,
      skippedFiles: folder.skipped,
      speciesIds: new Map(species.map(({ commonName, id }) => [commonName, id])),
    };
  });
}
