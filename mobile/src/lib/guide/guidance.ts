import { metersBetween, nearestOnRoute, type Place } from '@nature-guide/contract';
import { directionOf, metersAhead, metersToEnd, type Stop, type Trail } from './progress';
import { nextStop, shownIndex, type Walk } from './walk';

/** Farther from the route than this, a person is reading ahead and not out on it. */
const OUT_ON_ROUTE_METERS = 500;

/** What Guided Mode shows. Cards are named by their stop's index; one past the last is the finish. */
export interface Guidance {
  shown: number;
  previous: number | null;
  next: number;
  /** Whether the walker is at the shown stop. */
  hasArrived: boolean;
  /** The way to the shown stop, until it has been reached. */
  metersAway: number | null;
  /** After that, the way on from it. */
  onward: { index: number; meters: number } | null;
  isOutOnRoute: boolean;
  hasReachedEnd: boolean;
}

export function guidanceFor(trail: Trail, walk: Walk, position: Place | null): Guidance {
  const { stops, route } = trail;
  const { progress, reachedIds, visitingIds, hasReachedEnd } = walk;
  const shown = shownIndex(trail, walk);
  const stop = stops[shown];
  const direction = directionOf(progress);
  const ahead = nextStop(trail, walk);
  const aheadIndex = ahead ? stops.indexOf(ahead) : stops.length;

  // The buttons go through the cards in the direction of travel, and from the stop that was last
  // reached to the one that really comes next.
  const cardAt = (index: number): number | null => (stops[index] ? index : null);
  const isLatest = stop?.id === reachedIds.at(-1);
  const lastCard = direction > 0 ? stops.length - 1 : 0;
  const cards = {
    shown,
    hasReachedEnd,
    previous: cardAt(stop ? shown - direction : lastCard),
    next:
      isLatest && (ahead || hasReachedEnd || reachedIds.length >= stops.length)
        ? aheadIndex
        : (cardAt(shown + direction) ?? stops.length),
    isOutOnRoute: !!position && nearestOnRoute(route, position).metersOff <= OUT_ON_ROUTE_METERS,
  };
  if (!position || !stop) return { ...cards, hasArrived: false, metersAway: null, onward: null };

  // By the route to a stop that lies ahead on it, and otherwise as the crow flies.
  const metersTo = (target: Stop): number =>
    Math.max(metersAhead(trail, progress, target) ?? 0, metersBetween(target, position));
  const isReached = reachedIds.includes(stop.id);
  const meters = ahead ? metersTo(ahead) : metersToEnd(trail, progress);
  return {
    ...cards,
    hasArrived: visitingIds.includes(stop.id),
    metersAway: isReached ? null : metersTo(stop),
    onward:
      isReached && !hasReachedEnd && meters !== null
        ? { index: aheadIndex, meters: Math.abs(meters) }
        : null,
  };
}
