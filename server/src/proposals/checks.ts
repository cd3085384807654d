// Holds a proposal to the import's rules, and words what they find for someone filling in a form.
import {
  ACTIVITIES,
  routeKilometers,
  WAYPOINT_KINDS,
  type FieldProblem,
  type ProposedOuting,
  type ProposedWaypoint,
  type Region,
} from '@nature-guide/contract';
import { z } from 'zod';
import { choice, describeIssue } from '../catalog/fields';
import { outingFormat, routeFormat, strayWaypoints, type OutingEntry } from '../catalog/formats';
import { ISO_MOMENT, moment } from '../catalog/moments';
import { speciesFinder } from '../catalog/publish-species';
import { readSpecies } from '../catalog/queries';
import type { Db } from '../db/tables';
import { ApiError } from '../http/errors';

const WHEN_EMPTY: Record<PropertyKey, string> = {
  title: 'Give your outing a title.',
  summary: 'Say in a few sentences why it is worth the trip.',
  cover: 'Add a cover photo.',
  area: 'Pick a part of town.',
  activities: 'Pick at least one way to go.',
  durationMinutes: 'Say about how many minutes it takes.',
  route: 'Add a route, from a GPX file or by drawing it on the map.',
  waypoints: 'Add at least one waypoint.',
  name: 'Give this waypoint a name.',
  kind: 'Pick what kind of stop this is.',
  description: 'Say what there is to see or do here.',
};

function asSentence(cause: string): string {
  const plain = cause.replace('eventStart', 'its start').replace('eventEnd', 'its end');
  return `${plain.charAt(0).toUpperCase()}${plain.slice(1).replace(/\.$/, '')}.`;
}

const isEmpty = (value: unknown): boolean => String(value ?? '').trim() === '';

function toProblem({ path, message }: z.core.$ZodIssue, outing: object): FieldProblem {
  const value = path.reduce<unknown>((parent, key) => Object(parent)[key], outing);
  // All that the import finds wrong with a waypoint as a whole is an event's times.
  if (path[0] === 'waypoints' && path.length === 2) {
    const time = isEmpty((value as ProposedWaypoint).eventStart) ? 'eventStart' : 'eventEnd';
    return { field: z.core.toDotPath([...path, time]), message };
  }
  const advice = isEmpty(value) && WHEN_EMPTY[path.at(-1) ?? ''];
  return { field: z.core.toDotPath(path), message: advice || message };
}

/** What is stored of a draft: choices and times in one spelling, and nothing that the server sets. */
export function tidyDraft(outing: ProposedOuting, region: Region): ProposedOuting {
  const { authorName, status, ...draft } = structuredClone(outing);
  const spelt = (choices: readonly string[], given: string): string =>
    choice(choices).safeParse(given).data ?? given;
  const asIso = (time: string): string =>
    ISO_MOMENT.test(time) ? time : (moment(region).safeParse(time).data ?? time);
  draft.area &&= spelt(
    region.districts.map(({ name }) => name),
    draft.area,
  );
  draft.activities &&= draft.activities.map((activity) => spelt(ACTIVITIES, activity));
  for (const waypoint of draft.waypoints ?? []) {
    waypoint.kind &&= spelt(WAYPOINT_KINDS, waypoint.kind);
    waypoint.eventStart &&= asIso(waypoint.eventStart);
    waypoint.eventEnd &&= asIso(waypoint.eventEnd);
  }
  return draft;
}

interface Checked {
  entry: OutingEntry | undefined;
  findSpecies: (name: string) => string | undefined;
  problems: FieldProblem[];
}

export async function checkOuting(
  db: Db,
  outing: ProposedOuting,
  region: Region,
): Promise<Checked> {
  const route = outing.route ?? [];
  const species = outing.species ?? [];
  const waypoints = (outing.waypoints ?? []).map(({ key, ...waypoint }) => waypoint);
  const distanceKm = outing.distanceKm ?? routeKilometers(route);
  const candidate = { ...outing, status: 'published', distanceKm, waypoints };
  const { data: entry, error } = outingFormat(region, routeFormat(region)).safeParse(candidate, {
    error: describeIssue,
  });
  const findSpecies = speciesFinder(species.length > 0 ? await readSpecies(db) : []);
  const places = waypoints.map(({ lat, lng }) => (lat && lng ? { lat, lng } : null));
  const problems = [
    ...(error?.issues ?? []).map((issue) => toProblem(issue, candidate)),
    ...strayWaypoints({ route, waypoints: places }, region),
    ...species.flatMap((name, index) =>
      findSpecies(name)
        ? []
        : { field: `species[${index}]`, message: `The guide has no species named “${name}”` },
    ),
  ].map(({ field, message }) => ({ field, message: asSentence(message) }));
  return { entry, findSpecies, problems };
}

export async function requireComplete(
  db: Db,
  outing: ProposedOuting,
  region: Region,
): Promise<Checked & { entry: OutingEntry }> {
  const { entry, findSpecies, problems } = await checkOuting(db, outing, region);
  if (entry && problems.length === 0) return { entry, findSpecies, problems };
  const message = `This outing is not quite ready. ${problems[0]?.message}`;
  throw new ApiError(422, 'incomplete_outing', message, { problems });
}
