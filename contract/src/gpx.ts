// Reads GPX for the import and for the authors' site. It is apart from the index, which the app imports.
import { gpx } from '@tmcw/togeojson';
import { DOMParser, type Document } from '@xmldom/xmldom';
import CheapRuler from 'cheap-ruler';
import type { Geometry, Position } from 'geojson';
import simplify from 'simplify-js';
import { roundDegrees, type Place, type RouteLine } from './geometry';
import { OUTING_LIMITS } from './limits';

const LARGEST_FILE_MEGABYTES = 20;
/** Simplifying is quadratic at worst, so a long recording is taken a stretch at a time. */
const POINTS_PER_STRETCH = 500;
/** Most of a recording, and of the time to parse it. Some devices write them in unsound XML, too. */
const READINGS = /<(extensions|time|ele)>(?:(?!<\1>).)*?<\/\1>/gs;
/** togeojson would drop a segment of one point, so segments are joined before it sees them. */
const SEGMENT_BREAK = /<\/trkseg>\s*<trkseg>/g;

/** Why a file gives no route. The message follows the file's name. */
export class GpxProblem extends Error {}

/** A recorded track or a planned route. */
export interface GpxTrack {
  name: string;
  route: RouteLine;
}

export interface NamedPlace extends Place {
  name: string;
}

/** Only names and positions: no times, heart rate or device. */
export interface GpxContent {
  tracks: GpxTrack[];
  places: NamedPlace[];
}

function parse(text: string): Document {
  if (!/<gpx[\s/>]/.test(text)) {
    throw new GpxProblem('is not a GPX file. Export the track again as GPX, in UTF-8.');
  }
  try {
    // Slips that leave the markup readable, such as a bare & in a name, pass.
    const parser = new DOMParser({ onError: () => {}, locator: false });
    return parser.parseFromString(
      text.trim().replace(READINGS, '').replace(SEGMENT_BREAK, ''),
      'text/xml',
    );
  } catch (cause) {
    throw new GpxProblem('is damaged or cut short. Export the track again as GPX.', { cause });
  }
}

function positionsOf(geometry: Geometry): Position[] {
  if (geometry.type === 'MultiLineString') return geometry.coordinates.flat();
  if (geometry.type === 'LineString') return geometry.coordinates;
  return geometry.type === 'Point' ? [geometry.coordinates] : [];
}

/** Drops the points that matter least to the shape, until the route is within the limit. */
function simplified(route: RouteLine): RouteLine {
  const ruler = new CheapRuler(route[0]?.[0] ?? 0, 'meters');
  const [east, north] = [ruler.distance([0, 0], [1, 0]), ruler.distance([0, 0], [0, 1])];
  let points = route.map((pair) => ({ x: pair[1] * east, y: pair[0] * north, pair }));
  for (let meters = 0.25; points.length > OUTING_LIMITS.routePoints; meters *= 1.3) {
    const kept = points.slice(0, 1);
    for (let start = 0; start < points.length; start += POINTS_PER_STRETCH) {
      const stretch = points.slice(start, start + POINTS_PER_STRETCH + 1);
      kept.push(...(simplify(stretch, meters, true) as typeof points).slice(1));
    }
    points = kept;
  }
  return points.map(({ pair }) => pair);
}

/** Gives at least one track, or throws a GpxProblem. */
export async function readGpx(file: Pick<Blob, 'size' | 'text'>): Promise<GpxContent> {
  if (file.size > LARGEST_FILE_MEGABYTES * 1024 * 1024) {
    throw new GpxProblem(`is larger than ${LARGEST_FILE_MEGABYTES} MB. Export a shorter track.`);
  }
  const content: GpxContent = { tracks: [], places: [] };
  for (const { geometry, properties } of gpx(parse(await file.text())).features) {
    const name = String(properties?.name ?? '').trim();
    const route = positionsOf(geometry)
      .map(([lng = 0, lat = 0]): [number, number] => [roundDegrees(lat), roundDegrees(lng)])
      // A device with no fix yet writes 0, 0.
      .filter(([lat, lng]) => (lat !== 0 || lng !== 0) && Math.abs(lat) + Math.abs(lng) <= 270);
    const [first] = route;
    if (route.length > 1) {
      const number = content.tracks.length + 1;
      const isDistinct = name && content.tracks.every((track) => track.name !== name);
      const label = isDistinct ? name : `${name || 'Track'} ${number}`;
      content.tracks.push({ name: label, route: simplified(route) });
    } else if (geometry.type === 'Point' && name && first) {
      content.places.push({ name, lat: first[0], lng: first[1] });
    }
  }
  if (content.tracks.length === 0) {
    throw new GpxProblem('has no line in it. Export a recorded track or a planned route.');
  }
  return content;
}
