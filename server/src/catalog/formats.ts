import {
  ACTIVITIES,
  OUTING_STATUSES,
  SPECIES_GROUPS,
  WAYPOINT_KINDS,
  type Outing,
  type Region,
  type SpeciesTag,
  type Waypoint,
} from '@nature-guide/contract';
import { z } from 'zod';
import {
  choice,
  moment,
  nameKey,
  number,
  optional,
  optionalList,
  placeProblem,
  text,
} from './fields';

type KeptIfOmitted = 'alsoCalled' | 'sensitive';
export type SpeciesContent = Omit<SpeciesTag, 'id' | KeptIfOmitted> &
  Partial<Pick<SpeciesTag, KeptIfOmitted>>;

// In these, a picture is a path from the file that names it.
export type SpeciesEntry = Omit<SpeciesContent, 'imageUrl'> & { image: string | null };

export type WaypointEntry = Omit<Waypoint, 'id' | 'outingId' | 'order' | 'photoUrls'> & {
  photos: string[];
};

export interface OutingEntry extends Pick<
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
  route: Outing['routeLine'];
}

const name = text(100);
const picture = text(300);

export const speciesFormat: z.ZodType<SpeciesEntry[]> = z
  .array(
    z.strictObject({
      commonName: name,
      scientificName: name,
      group: choice(SPECIES_GROUPS),
      externalId: optional(z.preprocess((id) => (typeof id === 'number' ? String(id) : id), name)),
      image: optional(picture),
      alsoCalled: z.array(name).max(20).optional(),
      sensitive: z.boolean().optional(),
    }),
  )
  .max(5000)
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

export function outingFormat(region: Region): z.ZodType<OutingEntry> {
  const waypoint = z
    .strictObject({
      name,
      kind: choice(WAYPOINT_KINDS),
      lat: number(),
      lng: number(),
      description: text(4000),
      tips: optional(text(2000)),
      photos: optionalList(picture, 8),
      eventStart: optional(moment(region)),
      eventEnd: optional(moment(region)),
    })
    .superRefine((entry, context) => {
      const misplaced = placeProblem(region, entry.lat, entry.lng);
      if (misplaced) context.addIssue({ code: 'custom', path: ['lat'], message: misplaced });
      const mistimed = eventProblem(entry);
      if (mistimed) context.addIssue(mistimed);
    });

  const route = z
    .array(z.tuple([number(), number()], 'expected a pair: [latitude, longitude]'))
    .min(2, 'a route needs at least 2 points')
    .max(2000, 'a route can have at most 2,000 points: simplify the track')
    .superRefine((points, context) => {
      // A swapped route is wrong at every point, and the first says it all.
      for (const [index, [lat, lng]] of points.entries()) {
        const message = placeProblem(region, lat, lng);
        if (message) return context.addIssue({ code: 'custom', path: [index], message });
      }
    });

  return z.strictObject({
    title: name,
    status: choice(OUTING_STATUSES),
    authorName: name,
    summary: text(1000),
    credit: optional(text(500)),
    cover: picture,
    area: choice(region.districts.map((district) => district.name)),
    activities: z
      .array(choice(ACTIVITIES))
      .min(1, 'name at least one')
      .transform((activities) => [...new Set(activities)]),
    durationMinutes: number(
      z.int().min(5, 'give it in minutes, from 5').max(1440, 'an outing lasts a day at most'),
    ),
    distanceKm: optional(number(z.number().min(0).max(300, 'give it in kilometers, up to 300'))),
    species: optionalList(name, 100),
    waypoints: z.array(waypoint).min(1, 'an outing needs at least one').max(60),
    route,
  });
}
