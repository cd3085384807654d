// Where a walker is along a route. One position cannot say: a loop's two ends lie together, and
// the way back may be the way out. So every reading that fits is followed, and the best one counts.
import {
  metersBetween,
  nearestOnRoute,
  placeAlong,
  routeMeters,
  routePasses,
  type Place,
  type RouteLine,
  type RoutePoint,
} from '@nature-guide/contract';

/** Farther than this from the line, a position says nothing about progress. */
const BESIDE_ROUTE_METERS = 50;
/** Farther than this, the walker is more likely crossing a lawn than following the line. */
const ON_ROUTE_METERS = 25;
/** An end of the route counts as reached from this near. */
const END_METERS = 30;
/** Bends and a jittering fix move a position this much farther along the line than over the ground. */
const SLACK_METERS = 50;
/** The start that a likelier reading gets: forwards over backwards, on the line over beside it. */
const LEAD_METERS = 100;
/** A stop counts as missed once it is this far behind. At a spur's tip, less could still be ahead. */
const MISSED_METERS = 100;
/** Joining within this share of the route is a late start, and the walk still ends at its end. */
const LATE_START = 1 / 4;

/** Headings that differ by less, about 50 m, are the same. An out-and-back route has none. */
const SAME_HEADING_DEGREES = 0.0005;

export interface Stop extends Place {
  id: string;
  /** How far along the route is, each time that it comes by. */
  passes: number[];
}

type Heading = [north: number, east: number];

/** An outing's route and waypoints, measured once. */
export interface Trail {
  route: RouteLine;
  meters: number;
  isLoop: boolean;
  /** Which way it runs: degrees north and east from its first quarter point to its last. */
  heading: Heading;
  stops: Stop[];
}

export type Direction = 1 | -1;

/** One reading of the positions so far. Distances count from the end at which its direction starts. */
interface Course {
  direction: Direction;
  joinedAt: number;
  /** On a loop it runs on past the route's length. */
  along: number;
  /** How much of the way was jumped or cut, and not followed. */
  skipped: number;
  /** How far the last position was from this part of the line. */
  metersOff: number;
}

export interface Progress {
  /** The length and heading of the route on which the courses were measured. */
  meters: number;
  heading: Heading;
  /** The best first. */
  courses: Course[];
}

export const NO_PROGRESS: Progress = { meters: 0, heading: [0, 0], courses: [] };

export function measureTrail(
  route: RouteLine,
  waypoints: readonly (Place & { id: string })[],
): Trail {
  const meters = routeMeters(route);
  const gap = metersBetween(placeAlong(route, 0), placeAlong(route, Infinity));
  const [from, to] = [placeAlong(route, meters / 4), placeAlong(route, (3 * meters) / 4)];
  const stops = waypoints.map(({ id, lat, lng }) => {
    const reach = nearestOnRoute(route, { lat, lng }).metersOff + ON_ROUTE_METERS;
    const passes = routePasses(route, { lat, lng }, reach).map(({ metersAlong }) => metersAlong);
    return { id, lat, lng, passes };
  });
  return {
    route,
    meters,
    isLoop: gap < Math.min(2 * BESIDE_ROUTE_METERS, meters / 4),
    heading: [to.lat - from.lat, to.lng - from.lng],
    stops,
  };
}

export const modulo = (value: number, period: number): number =>
  ((value % period) + period) % period;

/** Turns a distance from the route's start into one in a direction of travel, and back. */
const directed = ({ meters }: Trail, direction: Direction, along: number): number =>
  direction > 0 ? along : meters - along;

function placeOf(trail: Trail, { direction, along }: Course): Place {
  const onLap = trail.isLoop && along !== trail.meters ? modulo(along, trail.meters) : along;
  return placeAlong(trail.route, directed(trail, direction, onLap));
}

const merit = ({ joinedAt, along, skipped }: Course): number => along - joinedAt - 2 * skipped;
const rank = (course: Course): number =>
  merit(course) +
  (course.direction > 0 ? LEAD_METERS : 0) +
  (course.metersOff <= ON_ROUTE_METERS ? 2 * LEAD_METERS : 0);
const bestFirst = (courses: Course[]): Course[] => courses.sort((a, b) => rank(b) - rank(a));

/** Where the walk ends, or null for someone who seems to be only on the way to a start. */
function goalOf({ meters, isLoop }: Trail, { direction, joinedAt }: Course): number | null {
  if (joinedAt <= meters * LATE_START) return meters;
  if (isLoop) return joinedAt + meters;
  return direction > 0 && joinedAt <= meters * (1 - LATE_START) ? meters : null;
}

const hasEnded = (trail: Trail, course: Course): boolean =>
  course.along >= (goalOf(trail, course) ?? Infinity) - END_METERS;

function join(trail: Trail, direction: Direction, { metersAlong, metersOff }: RoutePoint): Course {
  const along = directed(trail, direction, metersAlong);
  const isBeforeStart = trail.isLoop && along >= trail.meters - END_METERS;
  const joinedAt = isBeforeStart ? along - trail.meters : along;
  return { direction, joinedAt, along: joinedAt, skipped: 2 * metersOff, metersOff };
}

function extend(trail: Trail, course: Course, point: RoutePoint): Course {
  const { meters, isLoop } = trail;
  const { direction, joinedAt } = course;
  const change = directed(trail, direction, point.metersAlong) - course.along;
  // No position comes while a phone is in a pocket. By then one has more likely gone on than back.
  const step = isLoop ? modulo(change + meters / 3, meters) - meters / 3 : change;
  const moved = metersBetween(placeOf(trail, course), point);
  const jumped = Math.max(0, Math.abs(step) - moved - SLACK_METERS);
  const skipped = course.skipped + (point.metersOff > ON_ROUTE_METERS ? Math.abs(step) : jumped);
  const extended = { ...course, along: course.along + step, skipped, metersOff: point.metersOff };

  // Whoever met the route on the way to its trailhead begins the walk there.
  const isAtAnEnd = Math.min(point.metersAlong, meters - point.metersAlong) <= END_METERS;
  const isGoingRound = isLoop && merit(extended) >= meters * LATE_START;
  const beginsHere = isAtAnEnd && joinedAt > END_METERS && !isGoingRound;
  return beginsHere && !hasEnded(trail, extended) ? join(trail, direction, point) : extended;
}

/** An import may have redrawn the route, or turned it round. The share that was walked still holds. */
function coursesOn(trail: Trail, { meters, heading, courses }: Progress): Course[] {
  const isLike = (sign: Direction): boolean =>
    Math.hypot(trail.heading[0] - sign * heading[0], trail.heading[1] - sign * heading[1]) <
    SAME_HEADING_DEGREES;
  const isTurned = isLike(-1) && !isLike(1);
  const scale = meters > 0 ? trail.meters / meters : 0;
  return courses.map((course) => ({
    ...course,
    direction: (isTurned ? -course.direction : course.direction) as Direction,
    joinedAt: course.joinedAt * scale,
    along: course.along * scale,
  }));
}

export function advance(trail: Trail, progress: Progress, position: Place): Progress {
  const points = routePasses(trail.route, position, BESIDE_ROUTE_METERS);
  if (points.length === 0) return progress;
  const known = coursesOn(trail, progress);
  const courses = ([1, -1] as const).flatMap((direction) =>
    (direction > 0 ? points : [...points].reverse()).map((point) => {
      const ways = known
        .filter((course) => course.direction === direction)
        .map((course) => extend(trail, course, point));
      return bestFirst(ways)[0] ?? join(trail, direction, point);
    }),
  );
  return { meters: trail.meters, heading: trail.heading, courses: bestFirst(courses) };
}

export const directionOf = ({ courses }: Progress): Direction => courses[0]?.direction ?? 1;

export function isAtEnd(trail: Trail, progress: Progress, position: Place): boolean {
  const [course] = coursesOn(trail, progress);
  if (!course || !hasEnded(trail, course)) return false;
  const end = placeOf(trail, { ...course, along: goalOf(trail, course) ?? 0 });
  return metersBetween(end, position) <= END_METERS;
}

/** Null until the walker has met the route. */
export function metersToEnd(trail: Trail, progress: Progress): number | null {
  const [course] = coursesOn(trail, progress);
  return course ? (goalOf(trail, course) ?? trail.meters) - course.along : null;
}

/** How far along the route a stop lies ahead. Null if the rest of the walk does not pass it. */
export function metersAhead(trail: Trail, progress: Progress, stop: Stop): number | null {
  const [course] = coursesOn(trail, progress);
  const left = metersToEnd(trail, progress);
  if (!course || left === null) return null;
  const ahead = stop.passes
    .map((pass) => directed(trail, course.direction, pass) - course.along + MISSED_METERS)
    .map((meters) => (trail.isLoop ? modulo(meters, trail.meters) : meters) - MISSED_METERS)
    .filter((meters) => meters >= -MISSED_METERS && meters <= left + SLACK_METERS);
  return ahead.length > 0 ? Math.min(...ahead) : null;
}
