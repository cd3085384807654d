import type { Outing, Region } from '@nature-guide/contract';
import type { Feature, FeatureCollection, Position } from 'geojson';
import type { ReactElement } from 'react';
import { longitudeScale, metersBetween, type Place } from '@/lib/guide/places';
import type { Palette } from '@/theme';

export interface Pin extends Place {
  id: string;
}

/** A view that stands on the map. Text is drawn this way, since a layer's text needs a network. */
export interface Mark extends Pin {
  view: ReactElement;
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
  /** The camera moves to a box whenever it is given a new one. */
  box: Region['bounds'];
  padding: Edges;
  /** How much of the map's foot other things cover. */
  coveredBottom: number;
  region: Region;
  mapboxToken: string | null;
  interactive: boolean;
  /** Gets a pin's id, or null for a tap on the bare map. */
  onPick: (id: string | null) => void;
}

/** The catalog has latitude first. GeoJSON, and so both map libraries, have longitude first. */
export const toPosition = ({ lat, lng }: Place): [number, number] => [lng, lat];

const routePlaces = (route: Outing['routeLine']): Place[] =>
  route.map(([lat, lng]) => ({ lat, lng }));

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

export function toShapes(
  route: Outing['routeLine'] | undefined,
  pins: readonly Pin[],
): FeatureCollection {
  const features: Feature[] = pins.map((pin) => ({
    type: 'Feature',
    properties: { role: 'pin', id: pin.id },
    geometry: { type: 'Point', coordinates: toPosition(pin) },
  }));
  if (route) {
    const coordinates: Position[] = routePlaces(route).map(toPosition);
    features.push({
      type: 'Feature',
      properties: { role: 'route' },
      geometry: { type: 'LineString', coordinates },
    });
  }
  return { type: 'FeatureCollection', features };
}

/** About 300 m, so that a single point does not zoom the map in without end. */
const LEAST_SPAN_DEGREES = 0.0027;

export function boxAround(places: readonly Place[]): Region['bounds'] {
  const span = (values: number[], least: number): [number, number] => {
    const [low, high] = [Math.min(...values), Math.max(...values)];
    const slack = Math.max(0, least - (high - low)) / 2;
    return [low - slack, high + slack];
  };
  const [south, north] = span(
    places.map(({ lat }) => lat),
    LEAST_SPAN_DEGREES,
  );
  const [west, east] = span(
    places.map(({ lng }) => lng),
    LEAST_SPAN_DEGREES / longitudeScale(south),
  );
  return { south, west, north, east };
}

export const PIN_LAYER = 'pins';

export type Layer = { id: string; role: 'route' | 'pin' } & (
  | { type: 'line'; paint: { lineColor: string; lineWidth: number } }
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
export function layersOf({ paper, river }: Palette): Layer[] {
  return [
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
