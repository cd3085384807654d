import type { Region } from '@nature-guide/contract';
import { PALETTES, type Palette } from '@nature-guide/contract/palette';
import type { FeatureCollection, MultiLineString, Position } from 'geojson';
import type { LayerSpecification, StyleSpecification } from 'maplibre-gl';
import { filterFor, layersOf, longitudeScale, type Layer } from './scene';

export const ZOOM_RANGE = { min: 8, max: 18 };

export const MAPBOX_CREDITS = [
  { label: '© Mapbox', url: 'https://www.mapbox.com/about/maps' },
  { label: '© OpenStreetMap', url: 'https://www.openstreetmap.org/copyright' },
  { label: 'Improve this map', url: 'https://apps.mapbox.com/feedback/' },
];

/** Squares of about 2 km and 200 m, which give bare paper a sense of scale and of movement. */
const GRIDS = [
  { id: 'wide-grid', degrees: 0.018, minzoom: ZOOM_RANGE.min },
  { id: 'fine-grid', degrees: 0.0018, minzoom: 11.5 },
];

function grid({ south, west, north, east }: Region['bounds'], degrees: number): MultiLineString {
  const coordinates: Position[][] = [];
  for (let lat = south; lat <= north; lat += degrees)
    coordinates.push([
      [west, lat],
      [east, lat],
    ]);
  const across = degrees / longitudeScale((south + north) / 2);
  for (let lng = west; lng <= east; lng += across)
    coordinates.push([
      [lng, south],
      [lng, north],
    ]);
  return { type: 'MultiLineString', coordinates };
}

export const mapboxStyleId = (palette: Palette): string =>
  palette === PALETTES.dark ? 'mapbox/dark-v11' : 'mapbox/outdoors-v12';

/**
 * Squared paper, and over it Mapbox's tiles when there is a token. The style itself needs no
 * network, so wherever a tile cannot be had, the paper shows and the route is drawn all the same.
 */
export function baseStyle(
  palette: Palette,
  region: Pick<Region, 'bounds'>,
  mapboxToken: string | null,
): StyleSpecification {
  const style: StyleSpecification = {
    version: 8,
    sources: {},
    layers: [{ id: 'paper', type: 'background', paint: { 'background-color': palette.paper } }],
  };
  for (const { id, degrees, minzoom } of GRIDS) {
    style.sources[id] = { type: 'geojson', data: grid(region.bounds, degrees) };
    style.layers.push({
      id,
      source: id,
      type: 'line',
      minzoom,
      paint: { 'line-color': palette.line, 'line-opacity': 0.45 },
    });
  }
  if (mapboxToken) {
    const tiles = `https://api.mapbox.com/styles/v1/${mapboxStyleId(palette)}/tiles/512/{z}/{x}/{y}@2x`;
    style.sources.mapbox = {
      type: 'raster',
      tileSize: 512,
      tiles: [`${tiles}?access_token=${encodeURIComponent(mapboxToken)}`],
    };
    style.layers.push({ id: 'mapbox', source: 'mapbox', type: 'raster' });
  }
  return style;
}

function toSpecification({ id, type, role, paint }: Layer): LayerSpecification {
  const hyphenated = Object.entries(paint).map(([name, value]) => [
    name.replace(/[A-Z]/g, '-$&').toLowerCase(),
    value,
  ]);
  const common = {
    id,
    source: 'shapes',
    filter: filterFor(role),
    paint: Object.fromEntries(hyphenated),
  };
  return type === 'line'
    ? { ...common, type, layout: { 'line-cap': 'round', 'line-join': 'round' } }
    : { ...common, type };
}

/** Lays the routes and pins over a base style, for MapLibre. */
export function withShapes(
  base: StyleSpecification,
  shapes: FeatureCollection,
  palette: Palette,
): StyleSpecification {
  return {
    ...base,
    sources: { ...base.sources, shapes: { type: 'geojson', data: shapes } },
    layers: [...base.layers, ...layersOf(palette).map(toSpecification)],
  };
}
