// Which card shows as a person walks. Stops are kept by id, since an import may change the list.
import { metersBetween, type Place } from '@nature-guide/contract';
import {
  advance,
  directionOf,
  isAtEnd,
  metersAhead,
  modulo,
  NO_PROGRESS,
  type Progress,
  type Stop,
  type Trail,
} from './progress';

export const ARRIVAL_METERS = 40;
/** Well beyond arriving, so that jitter at the edge does not count as leaving and coming back. */
const DEPARTURE_METERS = 80;
/** GPS cannot tell two distances apart when they differ by less than this. */
const TIE_METERS = 15;
/** A fix from Wi-Fi or a cell tower says nothing about a 40 m circle. */
const WORST_ACCURACY_METERS = 100;

export interface Fix extends Place {
  accuracy: number | null;
}

/** It is stored on the device, and holds no position. */
export interface Walk {
  /** The index stands in for a stop that an import has renamed or removed. */
  card: { id: string | null; index: number } | 'finish';
  /** In the order of arrival. These cards do not open by themselves again. */
  reachedIds: string[];
  /** The reached stops at which the walker is now. */
  visitingIds: string[];
  progress: Progress;
  hasReachedEnd: boolean;
}

export const NEW_WALK: Walk = {
  card: { id: null, index: 0 },
  reachedIds: [],
  visitingIds: [],
  progress: NO_PROGRESS,
  hasReachedEnd: false,
};

export const isVague = ({ accuracy }: Fix): boolean => (accuracy ?? 0) > WORST_ACCURACY_METERS;

/** Whether it has begun, and is not over. */
export function canResume({ card, reachedIds, hasReachedEnd }: Walk): boolean {
  return card !== 'finish' && !hasReachedEnd && (card.index > 0 || reachedIds.length > 0);
}

/** The index of the stop whose card shows. One past the last is the finish. */
export function shownIndex({ stops }: Trail, { card }: Walk): number {
  if (card === 'finish') return stops.length;
  const index = stops.findIndex(({ id }) => id === card.id);
  return index < 0 ? Math.min(card.index, stops.length - 1) : index;
}

export function showCard({ stops }: Trail, walk: Walk, index: number): Walk {
  const stop = stops[index];
  return { ...walk, card: stop ? { id: stop.id, index } : 'finish' };
}

/**
 * The stops still to be reached, in the order of travel. Where a route comes back to one spot for
 * a later stop, as for a café at a loop's trailhead, that stop waits for those in between,
 * unless they have been missed.
 */
function stopsToCome(trail: Trail, { reachedIds, progress }: Walk): Stop[] {
  const { stops } = trail;
  const direction = directionOf(progress);
  const latest = stops.findIndex(({ id }) => id === reachedIds.at(-1));
  const first = latest < 0 ? Math.min(0, direction) : latest;
  const ordered = stops.flatMap(
    (_, turn) => stops[modulo(first + turn * direction, stops.length)] ?? [],
  );
  const inTurn = ordered
    .map((stop, turn) => ({ stop, turn, isToCome: !reachedIds.includes(stop.id) }))
    .filter(({ turn, isToCome }) => isToCome || turn === 0);
  const isMissed = (stop: Stop): boolean =>
    progress.courses.length > 0 && metersAhead(trail, progress, stop) === null;
  const waits = (stop: Stop, turn: number): boolean => {
    const earlier = inTurn.find((other) => metersBetween(other.stop, stop) <= ARRIVAL_METERS);
    const between = ordered.slice((earlier?.turn ?? turn) + 1, turn);
    return !between.every(isMissed);
  };
  return inTurn.flatMap(({ stop, turn, isToCome }) => (isToCome && !waits(stop, turn) ? stop : []));
}

function findArrival(trail: Trail, walk: Walk, fix: Fix): Stop | undefined {
  const away = (stop: Stop): number => metersBetween(stop, fix);
  const inReach = stopsToCome(trail, walk).filter((stop) => away(stop) <= ARRIVAL_METERS);
  const least = Math.min(...inReach.map(away));
  return inReach.find((stop) => away(stop) <= least + TIE_METERS);
}

/** Opens each stop's card when it is first reached, and otherwise leaves the choice to the buttons. */
export function followFix(trail: Trail, before: Walk, fix: Fix): Walk {
  // Past the route's end there may still be a stop, such as a café. Only a tap on Finish ends it all.
  if ((before.card === 'finish' && !before.hasReachedEnd) || isVague(fix)) return before;
  let walk = { ...before, progress: advance(trail, before.progress, fix) };

  const arrival = findArrival(trail, walk, fix);
  if (arrival) {
    walk = showCard(trail, walk, trail.stops.indexOf(arrival));
    walk.reachedIds = [...walk.reachedIds, arrival.id];
  }

  walk.visitingIds = trail.stops.flatMap((stop) => {
    const wasThere = before.visitingIds.includes(stop.id);
    const reach = wasThere ? DEPARTURE_METERS + (fix.accuracy ?? 0) : ARRIVAL_METERS;
    return walk.reachedIds.includes(stop.id) && metersBetween(stop, fix) <= reach ? stop.id : [];
  });

  if (walk.hasReachedEnd || !isAtEnd(trail, walk.progress, fix)) return walk;
  // The card of a stop at the very end stays open, to be read.
  const shown = trail.stops[shownIndex(trail, walk)];
  const isReading = shown && walk.visitingIds.includes(shown.id);
  return { ...walk, hasReachedEnd: true, card: isReading ? walk.card : 'finish' };
}

/** The first stop ahead that has not been reached. One that was missed is not gone back for. */
export function nextStop(trail: Trail, walk: Walk): Stop | undefined {
  const toCome = stopsToCome(trail, walk);
  if (walk.progress.courses.length === 0) return toCome[0];
  const ahead = toCome.map((stop) => metersAhead(trail, walk.progress, stop) ?? Infinity);
  const least = Math.min(...ahead);
  return least < Infinity ? toCome[ahead.indexOf(least)] : undefined;
}
