// What follows from a route: the order of its waypoints, and first guesses at the other fields.
import {
  metersBetween,
  nearestOnRoute,
  placeAlong,
  routeKilometers,
  routeMeters,
  sliceRoute,
  type Activity,
  type Place,
  type Region,
  type RouteLine,
  roundDegrees,
} from '@nature-guide/contract';
import { newKey } from '@/lib/outbox/records';
import { changeWaypoint, toDraftWaypoint, type Draft } from './draft';

/** At a family's pace. */
const KILOMETERS_PER_HOUR: Record<string, number> = {
  walking: 3.5,
  biking: 12,
  paddling: 3,
  hammocking: 3.5,
} satisfies Record<Activity, number>;
const MINUTES_PER_WAYPOINT = 5;

export const roundPlace = ({ lat, lng }: Place): Place => ({
  lat: roundDegrees(lat),
  lng: roundDegrees(lng),
});

function guessMinutes({ route, activities, waypoints }: Draft): number | null {
  const speed = KILOMETERS_PER_HOUR[activities[0] ?? 'walking'];
  if (route.length < 2 || !speed) return null;
  const minutes = (routeKilometers(route) / speed) * 60 + waypoints.length * MINUTES_PER_WAYPOINT;
  return Math.max(5, Math.ceil(minutes / 5) * 5);
}

function guessArea({ route }: Draft, { districts }: Region): string {
  if (route.length === 0) return '';
  const start = placeAlong(route, 0);
  const [nearest] = districts.toSorted((a, b) => metersBetween(a, start) - metersBetween(b, start));
  return nearest?.name ?? '';
}

/** A guess follows the route until the author puts something else in its place. */
export function withGuesses(before: Draft, after: Draft, region: Region): Draft {
  const follow = <Field extends 'area' | 'durationMinutes'>(
    field: Field,
    guess: (draft: Draft, region: Region) => Draft[Field],
  ): Draft[Field] =>
    after[field] === before[field] && before[field] === guess(before, region)
      ? guess(after, region)
      : after[field];
  return {
    ...after,
    area: follow('area', guessArea),
    durationMinutes: follow('durationMinutes', guessMinutes),
  };
}

export function trimRoute(route: RouteLine, startMeters: number, endMeters: number): RouteLine {
  if (startMeters + endMeters === 0) return route;
  const kept = sliceRoute(route, startMeters, routeMeters(route) - endMeters);
  return kept.map(([lat, lng]) => [roundDegrees(lat), roundDegrees(lng)]);
}

const metersAlong = (route: RouteLine, place: Place): number =>
  route.length > 0 ? nearestOnRoute(route, place).metersAlong : 0;

export function inRouteOrder(draft: Draft): Draft {
  const waypoints = draft.waypoints
    .map((waypoint) => ({ waypoint, meters: metersAlong(draft.route, waypoint) }))
    .sort((a, b) => a.meters - b.meters)
    .map(({ waypoint }) => waypoint);
  return { ...draft, waypoints };
}

export function isInRouteOrder(draft: Draft): boolean {
  return inRouteOrder(draft).waypoints.every(
    (waypoint, index) => waypoint === draft.waypoints[index],
  );
}

/** It goes before the first waypoint that lies farther along, so an order of one's own is kept. */
export function addWaypoint(draft: Draft, place: Place, name = ''): Draft {
  const { route, waypoints } = draft;
  const added = toDraftWaypoint({ key: newKey(), kind: 'nature', name, ...roundPlace(place) });
  const meters = metersAlong(route, added);
  const next = waypoints.findIndex((waypoint) => metersAlong(route, waypoint) > meters);
  return { ...draft, waypoints: waypoints.toSpliced(next < 0 ? waypoints.length : next, 0, added) };
}

export function moveWaypoint(draft: Draft, key: string, place: Place): Draft {
  const moved = changeWaypoint(draft, key, () => roundPlace(place));
  return isInRouteOrder(draft) ? inRouteOrder(moved) : moved;
}

/** The start, and after that halfway from the last waypoint to the end. */
export function nextFreePlace({ route, waypoints }: Draft): Place {
  const last = waypoints.at(-1);
  return placeAlong(route, last ? (metersAlong(route, last) + routeMeters(route)) / 2 : 0);
}
