import { openAsBlob } from 'node:fs';
import { outsideRegionProblem, type Region, type RouteLine } from '@nature-guide/contract';
import { readGpx } from '@nature-guide/contract/gpx';
import { findNamedFile } from './named-files';

/** Reads `walk.gpx`, or one track of it as `walk.gpx#NAME`. An error's message follows the path. */
export async function readGpxRoute(
  { root, file }: { root: string; file: string },
  reference: string,
  region: Region,
): Promise<RouteLine> {
  const [, path = reference, wanted] = /^(.*?\.gpx)#(.+)$/is.exec(reference) ?? [];
  const { tracks } = await readGpx(await openAsBlob(await findNamedFile(root, file, path)));
  const [track, another] = tracks.filter(({ name }) => !wanted || name.normalize() === wanted);
  if (!track || another) {
    const names = tracks.map(({ name }) => JSON.stringify(name)).join(', ');
    const cause = track ? `holds ${tracks.length} tracks` : 'names none of the tracks';
    const example = JSON.stringify(`${path}#${tracks[0]?.name}`);
    throw new Error(`${cause}: ${names}. Choose one, as in ${example}`);
  }
  const outside = outsideRegionProblem(track.route, region);
  if (outside) throw new Error(outside);
  return track.route;
}
