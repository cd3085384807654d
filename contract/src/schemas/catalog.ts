import { z } from 'zod';
import {
  ACTIVITIES,
  DISTANCE_UNITS,
  DURATION_BUCKETS,
  OUTING_STATUSES,
  SPECIES_GROUPS,
  WAYPOINT_KINDS,
} from '../choices';
import { idSchema, timestampSchema } from './common';

export const regionSchema = z.object({
  name: z.string(),
  timeZone: z.string(),
  distanceUnit: z.enum(DISTANCE_UNITS).default('kilometers'),
  bounds: z.object({ south: z.number(), west: z.number(), north: z.number(), east: z.number() }),
  districts: z.array(z.object({ name: z.string(), lat: z.number(), lng: z.number() })),
});
export type Region = z.infer<typeof regionSchema>;

export const appConfigSchema = z.object({
  region: regionSchema,
  publicUrl: z.string(),
  signIn: z.object({
    clientId: z.string(),
    authorizationEndpoint: z.string(),
    redirectUri: z.string(),
  }),
  mapboxToken: z.string().nullable(),
  mapboxPhoneToken: z.string().nullable().describe('MAPBOX_PHONE_TOKEN, or else MAPBOX_TOKEN.'),
  authorSiteUrl: z.string().describe("AUTHOR_SITE_URL, or else the server's own page."),
  contactEmail: z.string().nullable(),
  isDemo: z.boolean(),
});
export type AppConfig = z.infer<typeof appConfigSchema>;

export const speciesTagSchema = z.object({
  id: idSchema,
  commonName: z.string(),
  scientificName: z.string(),
  group: z.enum(SPECIES_GROUPS),
  externalId: z.string().nullable(),
  imageUrl: z.string().nullable(),
  alsoCalled: z.array(z.string()).describe('Other names, and kind words such as "duck".'),
  sensitive: z.boolean().describe('Crowds harm it, so its posts keep their place private.'),
});
export type SpeciesTag = z.infer<typeof speciesTagSchema>;

export const speciesListSchema = z.object({ species: z.array(speciesTagSchema) });
export type SpeciesList = z.infer<typeof speciesListSchema>;

const waypointSchema = z.object({
  id: idSchema,
  outingId: idSchema,
  order: z.int().describe('From 1.'),
  kind: z.enum(WAYPOINT_KINDS),
  name: z.string(),
  description: z.string(),
  tips: z.string().nullable(),
  lat: z.number(),
  lng: z.number(),
  photoUrls: z.array(z.string()),
  eventStart: timestampSchema.nullable(),
  eventEnd: timestampSchema.nullable(),
});
export type Waypoint = z.infer<typeof waypointSchema>;

export const outingSchema = z.object({
  id: idSchema,
  title: z.string(),
  summary: z.string(),
  authorName: z.string(),
  credit: z.string().nullable().describe('Shown wherever the route is.'),
  coverUrl: z.string(),
  durationMinutes: z.int(),
  durationBucket: z.enum(DURATION_BUCKETS),
  area: z.string().describe("One of the region's districts."),
  activities: z.array(z.enum(ACTIVITIES)),
  distanceKm: z.number().nullable(),
  startLat: z.number(),
  startLng: z.number(),
  routeLine: z.array(z.tuple([z.number(), z.number()])).describe('[lat, lng] pairs.'),
  status: z.enum(OUTING_STATUSES),
  publishedAt: timestampSchema,
  species: z.array(speciesTagSchema.pick({ id: true, commonName: true })),
  waypoints: z.array(waypointSchema),
});
export type Outing = z.infer<typeof outingSchema>;

export const outingListSchema = z.object({ outings: z.array(outingSchema) });
export type OutingList = z.infer<typeof outingListSchema>;

export const newTakenMarkSchema = z.object({
  outingId: idSchema,
  takenAt: timestampSchema.optional(),
});
export type NewTakenMark = z.input<typeof newTakenMarkSchema>;

export const takenOutingSchema = z.object({
  outing: outingSchema.pick({ id: true, title: true, coverUrl: true, status: true }),
  lastTakenAt: timestampSchema,
  count: z.int(),
});
export type TakenOuting = z.infer<typeof takenOutingSchema>;

export const takenListSchema = z.object({ taken: z.array(takenOutingSchema) });
export type TakenList = z.infer<typeof takenListSchema>;
