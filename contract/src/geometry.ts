import CheapRuler from 'cheap-ruler';
import type { Outing, Region } from './schemas';

export interface Place {
  lat: number;
  lng: number;
}

export type RouteLine = Outing['routeLine'];

/** The point of a route that lies beside some place. */
export interface RoutePoint extends Place {
  metersAlong: number;
  /** How far the place is from the route. */
  metersOff: number;
}

/** Rounding alone must not make the way back seem closer than the way out. */
const ROUNDING_METERS = 0.001;

/** The catalog has latitude first. GeoJSON, and so the ruler and the maps, have longitude first. */
export const toPosition = ({ lat, lng }: Place): [number, number] => [lng, lat];

/** Six decimals are a hand's width. */
export const roundDegrees = (degrees: number): number => Number(degrees.toFixed(6));

const swapped = ([first, second]: [number, number]): [number, number] => [second, first];

/** It takes the ground as flat, which within one city is off by far less than a GPS fix. */
const rulerAt = (lat = 0): CheapRuler => new CheapRuler(lat, 'meters');
const rulerFor = (route: RouteLine): CheapRuler => rulerAt(route[0]?.[0]);

export function metersBetween(a: Place, b: Place): number {
  return rulerAt((a.lat + b.lat) / 2).distance(toPosition(a), toPosition(b));
}

export function routeMeters(route: RouteLine): number {
  return route.length === 0 ? 0 : rulerFor(route).lineDistance(route.map(swapped));
}

/** An outing's `distanceKm`, to the nearest 10 m. */
export const routeKilometers = (route: RouteLine): number =>
  Math.round(routeMeters(route) / 10) / 100;

export function isInRegion({ bounds }: Region, { lat, lng }: Place): boolean {
  return bounds.south <= lat && lat <= bounds.north && bounds.west <= lng && lng <= bounds.east;
}

/** The message follows the name of the route's file. */
export function outsideRegionProblem(route: RouteLine, region: Region): string | null {
  const outside = route.filter(([lat, lng]) => !isInRegion(region, { lat, lng }));
  if (outside.length === 0) return null;
  const extent = outside.length < route.length ? 'goes partly' : 'lies';
  return `${extent} outside ${region.name}, at ${outside[0]?.join(', ')}. This guide covers only that region.`;
}

/** The route must have a point. A distance beyond either end gives that end. */
export function placeAlong(route: RouteLine, meters: number): Place {
  const [lng, lat] = rulerFor(route).along(route.map(swapped), meters);
  return { lat, lng };
}

/** The stretch between two distances from the start, in the route's own direction. */
export function sliceRoute(route: RouteLine, fromMeters: number, toMeters: number): RouteLine {
  if (route.length < 2) return route;
  return rulerFor(route).lineSliceAlong(fromMeters, toMeters, route.map(swapped)).map(swapped);
}

/**
 * The closest point of each stretch on which a route stays within reach of a place, from the start
 * on. A loop passes its trailhead twice, and an out-and-back route passes nearly everything twice.
 */
export function routePasses(route: RouteLine, place: Place, withinMeters: number): RoutePoint[] {
  const ruler = rulerFor(route);
  const target = toPosition(place);
  const passes: RoutePoint[] = [];
  let metersBefore = 0;
  let from: [number, number] | undefined;
  for (const to of route.map(swapped)) {
    from ??= to;
    const length = ruler.distance(from, to);
    const { point, t } = ruler.pointOnLine([from, to], target);
    const metersOff = ruler.distance(point, target);
    if (metersOff <= withinMeters) {
      const [lng, lat] = point;
      const sameStretch = ruler.distance(from, target) <= withinMeters ? passes.pop() : undefined;
      passes.push(
        sameStretch && sameStretch.metersOff <= metersOff + ROUNDING_METERS
          ? sameStretch
          : { lat, lng, metersAlong: metersBefore + t * length, metersOff },
      );
    }
    metersBefore += length;
    from = to;
  }
  return passes;
}

/** The route must have a point. Where it goes over the same ground twice, this is the first time. */
export function nearestOnRoute(route: RouteLine, place: Place): RoutePoint {
  const [nearest] = routePasses(route, place, Infinity);
  if (!nearest) throw new RangeError('The route has no points.');
  return nearest;
}
