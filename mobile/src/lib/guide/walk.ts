import { metersBetween, type Place } from './places';

const ARRIVAL_METERS = 40;
/** Well beyond arriving, so that jitter at the edge does not count as leaving and coming back. */
const DEPARTURE_METERS = 80;
/** GPS cannot tell which of two waypoints is nearer when they differ by less than this. */
const TIE_METERS = 15;
/** A fix from Wi-Fi or a cell tower says nothing about a 40 m circle. */
const WORST_ACCURACY_METERS = 100;

export interface Fix extends Place {
  accuracy: number | null;
}

/** Waypoints are named by their index. */
export interface Walk {
  /** Whose card is showing. One past the last means that the outing is finished. */
  shown: number;
  /** The last one arrived at, or -1. */
  reached: number;
  /** Arrived at and not yet left. These do not open again. */
  visiting: number[];
  /** Counts the arrivals, so that a screen can tell a new one. */
  arrivals: number;
  /** The last waypoint has been reached by way of the others, so the way now leads back. */
  isHomeward: boolean;
}

export const WALK_START: Walk = {
  shown: 0,
  reached: -1,
  visiting: [],
  arrivals: 0,
  isHomeward: false,
};

function findArrival({ visiting, reached }: Walk, distances: number[]): number | undefined {
  const least = Math.min(...distances);
  if (least > ARRIVAL_METERS) return undefined;
  const nearest = distances.indexOf(least);
  const tied = distances.flatMap((meters, index) => (meters <= least + TIE_METERS ? index : []));
  if (tied.some((index) => visiting.includes(index))) return undefined;

  // Where a loop's two ends lie together, the one that comes next on the route is meant.
  const next = tied.find((index) => index > reached) ?? nearest;
  if ((distances[next] ?? Infinity) <= ARRIVAL_METERS) return next;
  return Math.abs(next - nearest) === 1 ? nearest : undefined;
}

/**
 * Opens a waypoint's card once for each arrival, and otherwise leaves the choice to the buttons.
 * Coming home to the first waypoint finishes the outing, rather than start it again.
 */
export function followFix(walk: Walk, waypoints: readonly Place[], fix: Fix): Walk {
  const accuracy = fix.accuracy ?? 0;
  const isFinished = walk.shown >= waypoints.length;
  if (isFinished || accuracy > WORST_ACCURACY_METERS) return walk;
  const distances = waypoints.map((waypoint) => metersBetween(waypoint, fix));
  const visiting = walk.visiting.filter(
    (index) => (distances[index] ?? Infinity) <= DEPARTURE_METERS + accuracy,
  );
  const arrival = findArrival({ ...walk, visiting }, distances);
  if (arrival === undefined) return { ...walk, visiting };
  const last = waypoints.length - 1;
  const completes = arrival === last && walk.reached > 0 && walk.reached < last;
  const finishes = walk.isHomeward && arrival === 0;
  return {
    shown: finishes ? waypoints.length : arrival,
    reached: arrival,
    visiting: [...visiting, arrival],
    arrivals: walk.arrivals + 1,
    isHomeward: !finishes && (walk.isHomeward || completes),
  };
}
