import {
  metersBetween,
  toPosition,
  type Outing,
  type Place,
  type Region,
  type RouteLine,
} from '@nature-guide/contract';
import type { Palette } from '@nature-guide/contract/palette';
import type { Feature, FeatureCollection } from 'geojson';
import type { ReactElement } from 'react';

export interface Pin extends Place {
  id: string;
}

/** A view that stands on the map. Text is drawn this way, since a layer's text needs a network. */
export interface Mark extends Pin {
  view: ReactElement;
  /** The room that other marks leave it. */
  size: { width: number; height: number };
  /** Lets touches through to the map. */
  inert?: boolean;
  /** Stands above the others. */
  raised?: boolean;
}

export type Edges = Record<'top' | 'right' | 'bottom' | 'left', number>;

/** What each of the map's canvases draws: Mapbox on phones, MapLibre on the web, and the sketch. */
export interface CanvasProps {
  shapes: FeatureCollection;
  marks: Mark[];
  /** The camera moves to a box whenever it is given a new one, unless `isDragged`. */
  box: Region['bounds'];
  isDragged: boolean;
  padding: Edges;
  /** How much of the map's foot other things cover. */
  coveredBottom: number;
  paperBounds: Region['bounds'];
  mapboxToken: string | null;
  interactive: boolean;
  /** Gets a pin's id, or null for a tap on the bare map. */
  onPick: (id: string | null) => void;
  /** The person has moved or zoomed the map. */
  onDrag: () => void;
  onZoom: (zoom: number) => void;
}

/** How long a degree of longitude is drawn at a latitude, against a degree of latitude. */
export const longitudeScale = (lat: number): number => Math.cos((lat * Math.PI) / 180);

export const startOf = ({ id, startLat, startLng }: Outing): Pin => ({
  id,
  lat: startLat,
  lng: startLng,
});

const routePlaces = (route: RouteLine): Place[] => route.map(([lat, lng]) => ({ lat, lng }));

export const outingPlaces = ({ routeLine, waypoints }: Outing): Place[] => [
  ...routePlaces(routeLine),
  ...waypoints,
];

/** A waypoint with those before and after it, and the stretch of the route among them. */
export function legPlaces(outing: Outing, index: number): Place[] {
  const ends = outing.waypoints.slice(Math.max(0, index - 1), index + 2);
  const route = routePlaces(outing.routeLine);
  const along = ends.map((end) => {
    const distances = route.map((place) => metersBetween(place, end));
    return distances.indexOf(Math.min(...distances));
  });
  return [...ends, ...route.slice(Math.min(...along), Math.max(...along) + 1)];
}

const toLine = (role: Layer['role'], route: RouteLine): Feature => ({
  type: 'Feature',
  properties: { role },
  geometry: { type: 'LineString', coordinates: routePlaces(route).map(toPosition) },
});

export function toShapes(
  route: RouteLine | undefined,
  pins: readonly Pin[],
  otherRoutes: readonly RouteLine[] = [],
): FeatureCollection {
  const points = pins.map((pin): Feature => ({
    type: 'Feature',
    properties: { role: 'pin', id: pin.id },
    geometry: { type: 'Point', coordinates: toPosition(pin) },
  }));
  const lines = otherRoutes.map((other) => toLine('other-route', other));
  if (route) lines.push(toLine('route', route));
  return { type: 'FeatureCollection', features: [...points, ...lines] };
}

/** About 300 m, so that a single point does not zoom the map in without end. */
const LEAST_SPAN_DEGREES = 0.0027;

export function boxAround(
  places: readonly Place[],
  leastDegrees = LEAST_SPAN_DEGREES,
): Region['bounds'] {
  const span = (values: number[], least: number): [number, number] => {
    const [low, high] = [Math.min(...values), Math.max(...values)];
    const slack = Math.max(0, least - (high - low)) / 2;
    return [low - slack, high + slack];
  };
  const [south, north] = span(
    places.map(({ lat }) => lat),
    leastDegrees,
  );
  const [west, east] = span(
    places.map(({ lng }) => lng),
    leastDegrees / longitudeScale(south),
  );
  return { south, west, north, east };
}

export const PIN_LAYER = 'pins';

export type Layer = { id: string; role: 'route' | 'other-route' | 'pin' } & (
  | { type: 'line'; paint: { lineColor: string; lineWidth: number; lineOpacity?: number } }
  | {
      type: 'circle';
      paint: {
        circleColor: string;
        circleRadius: number;
        circleStrokeColor: string;
        circleStrokeWidth: number;
      };
    }
);

/** From the lowest to the highest. */
export function layersOf({ paper, river, faded }: Palette): Layer[] {
  return [
    {
      id: 'other-routes',
      role: 'other-route',
      type: 'line',
      paint: { lineColor: faded, lineWidth: 2, lineOpacity: 0.35 },
    },
    { id: 'route-edge', role: 'route', type: 'line', paint: { lineColor: paper, lineWidth: 7 } },
    { id: 'route', role: 'route', type: 'line', paint: { lineColor: river, lineWidth: 3 } },
    {
      id: PIN_LAYER,
      role: 'pin',
      type: 'circle',
      paint: {
        circleColor: river,
        circleRadius: 7,
        circleStrokeColor: paper,
        circleStrokeWidth: 2,
      },
    },
  ];
}

export const filterFor = (role: Layer['role']): ['==', ['get', string], string] => [
  '==',
  ['get', 'role'],
  role,
];
