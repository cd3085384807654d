import {
  ACTIVITIES,
  distanceText,
  nearestOnRoute,
  OUTING_LIMITS,
  OUTING_STATUSES,
  SPECIES_GROUPS,
  WAYPOINT_KINDS,
  type FieldProblem,
  type Outing,
  type Place,
  type Region,
  type RouteLine,
  type SpeciesTag,
  type Waypoint,
} from '@nature-guide/contract';
import { z } from 'zod';
import {
  choice,
  describeIssue,
  nameKey,
  number,
  optional,
  optionalList,
  placeProblem,
  text,
} from './fields';
import { moment } from './moments';

type KeptIfOmitted = 'alsoCalled' | 'sensitive';
export type SpeciesContent = Omit<SpeciesTag, 'id' | KeptIfOmitted> &
  Partial<Pick<SpeciesTag, KeptIfOmitted>>;

// In these, a picture is a path from the file that names it.
export type SpeciesEntry = Omit<SpeciesContent, 'imageUrl'> & { image: string | null };

export type WaypointEntry = Omit<Waypoint, 'id' | 'outingId' | 'order' | 'photoUrls'> & {
  photos: string[];
};

export interface OutingEntry<Route = RouteLine> extends Pick<
  Outing,
  | 'title'
  | 'status'
  | 'authorName'
  | 'summary'
  | 'credit'
  | 'area'
  | 'activities'
  | 'durationMinutes'
  | 'distanceKm'
> {
  cover: string;
  /** Common or scientific names. */
  species: string[];
  waypoints: WaypointEntry[];
  route: Route;
}

const name = text(100);
const filePath = text(300);

export const MAX_SPECIES = 5000;

export const speciesFormat: z.ZodType<SpeciesEntry[]> = z
  .array(
    z.strictObject({
      commonName: name,
      scientificName: name,
      group: choice(SPECIES_GROUPS),
      externalId: optional(z.preprocess((id) => (typeof id === 'number' ? String(id) : id), name)),
      image: optional(filePath),
      alsoCalled: z.array(name).max(20).optional(),
      sensitive: z.boolean().optional(),
    }),
  )
  .max(MAX_SPECIES)
  .superRefine((entries, context) => {
    for (const field of ['commonName', 'scientificName'] as const) {
      const seen = new Set<string>();
      entries.forEach((entry, index) => {
        const key = nameKey(entry[field]);
        const message = `${JSON.stringify(entry[field])} is listed twice`;
        if (seen.has(key)) context.addIssue({ code: 'custom', path: [index, field], message });
        seen.add(key);
      });
    }
  });

function eventProblem({ kind, eventStart, eventEnd }: WaypointEntry): string | null {
  if (kind !== 'event') {
    return eventStart || eventEnd ? 'only the kind "event" has eventStart and eventEnd' : null;
  }
  if (!eventStart || !eventEnd) return 'an event needs both eventStart and eventEnd';
  return eventEnd < eventStart ? 'eventEnd is before eventStart' : null;
}

export function routeFormat(region: Region): z.ZodType<RouteLine> {
  return z
    .array(z.tuple([number(), number()], 'expected a pair: [latitude, longitude]'))
    .min(2, 'a route needs at least 2 points')
    .max(OUTING_LIMITS.routePoints, 'a route can have at most 2,000 points: use a GPX file')
    .superRefine((points, context) => {
      // A swapped route is wrong at every point, and the first says it all.
      for (const [index, [lat, lng]] of points.entries()) {
        const message = placeProblem(region, lat, lng);
        if (message) return context.addIssue({ code: 'custom', path: [index], message });
      }
    });
}

/** In a file, a route is its points or the path of a GPX file. */
export function routeOrPathFormat(region: Region): z.ZodType<RouteLine | string> {
  const points = routeFormat(region);
  // A union would not say which of the two was meant, or what is wrong with it.
  return z.unknown().transform((value, context) => {
    const format = typeof value === 'string' ? filePath : points;
    const { data, error } = format.safeParse(value, { error: describeIssue });
    for (const { path, message } of error?.issues ?? []) {
      context.addIssue({ code: 'custom', path, message });
    }
    return data ?? z.NEVER;
  });
}

/** Apart from the format, since a route in a GPX file is known only once that has been read. */
export function strayWaypoints(
  { route, waypoints }: { route: RouteLine; waypoints: (Place | null)[] },
  { distanceUnit }: Region,
): FieldProblem[] {
  if (route.length < 2) return [];
  return waypoints.flatMap((place, index) => {
    const metersOff = place ? nearestOnRoute(route, place).metersOff : 0;
    if (metersOff <= OUTING_LIMITS.waypointMetersOffRoute) return [];
    const message = `it lies ${distanceText(metersOff, distanceUnit)} from the route: move it closer, or lead the route past it`;
    return { field: `waypoints[${index}]`, message };
  });
}

export function outingFormat<Route>(
  region: Region,
  route: z.ZodType<Route>,
): z.ZodType<OutingEntry<Route>> {
  const waypoint = z
    .strictObject({
      name,
      kind: choice(WAYPOINT_KINDS),
      lat: number(),
      lng: number(),
      description: text(4000),
      tips: optional(text(2000)),
      photos: optionalList(filePath, OUTING_LIMITS.photosPerWaypoint),
      eventStart: optional(moment(region)),
      eventEnd: optional(moment(region)),
    })
    .superRefine((entry, context) => {
      const misplaced = placeProblem(region, entry.lat, entry.lng);
      if (misplaced) context.addIssue({ code: 'custom', path: ['lat'], message: misplaced });
      const mistimed = eventProblem(entry);
      if (mistimed) context.addIssue(mistimed);
    });

  return z.strictObject({
    title: name,
    status: choice(OUTING_STATUSES),
    authorName: name,
    summary: text(1000),
    credit: optional(text(500)),
    cover: filePath,
    area: choice(region.districts.map((district) => district.name)),
    activities: z
      .array(choice(ACTIVITIES))
      .min(1, 'name at least one')
      .transform((activities) => [...new Set(activities)]),
    durationMinutes: number(
      z.int().min(5, 'give it in minutes, from 5').max(1440, 'an outing lasts a day at most'),
    ),
    distanceKm: optional(number(z.number().min(0).max(300, 'give it in kilometers, up to 300'))),
    species: optionalList(name, OUTING_LIMITS.species),
    waypoints: z
      .array(waypoint)
      .min(1, 'an outing needs at least one')
      .max(OUTING_LIMITS.waypoints),
    route,
  });
}
