import { metersBetween, type Place, type RouteLine } from '@nature-guide/contract';
import { PALETTES, type Palette } from '@nature-guide/contract/palette';
import { useQuery } from '@tanstack/react-query';
import { Minus, Plus } from 'lucide-react';
import { Map as LibreMap, setWorkerUrl, type LngLatBoundsLike } from 'maplibre-gl';
import {
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  useSyncExternalStore,
  type ReactElement,
} from 'react';
import { baseStyle, MAPBOX_CREDITS, withShapes, ZOOM_RANGE } from '@/components/map/baseStyle';
import { mapboxLogoUrl } from '@/components/map/mapboxLogo';
import { boxAround, toShapes } from '@/components/map/scene';
import type { DraftWaypoint } from '../lib/draft';
import { useSite } from '../site';
import { MapLabel, WaypointMarker } from './markers';

const CLICK_REACH_PIXELS = 24;
const FRAMING = { padding: 40, animate: false };

export interface RouteMapProps {
  route: RouteLine;
  waypoints: DraftWaypoint[];
  /** The camera moves to this route whenever it is given a new one. */
  framed?: RouteLine;
  /** Without it, the map is only a picture. `reachMeters` is a fingertip at the present zoom. */
  onClick?: (place: Place, reachMeters: number) => void;
  onMove?: (key: string, place: Place) => void;
}

const darkMode = matchMedia('(prefers-color-scheme: dark)');

function watchDarkMode(listener: () => void): () => void {
  darkMode.addEventListener('change', listener);
  return () => darkMode.removeEventListener('change', listener);
}

const currentPalette = (): Palette => PALETTES[darkMode.matches ? 'dark' : 'light'];
const toPlace = ([lat, lng]: [number, number]): Place => ({ lat, lng });

export function MapCanvas({
  route,
  waypoints,
  framed = route,
  onClick,
  onMove,
}: RouteMapProps): ReactElement {
  const { api, config } = useSite();
  const { region, mapboxToken } = config;
  const palette = useSyncExternalStore(watchDarkMode, currentPalette);
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<LibreMap | null>(null);
  // On bare paper, the districts and the guide's other routes give an author their bearings.
  const needsBearings = !mapboxToken && Boolean(onClick);
  const { data: otherRoutes } = useQuery({
    queryKey: ['routes'],
    queryFn: async () => (await api.getOutings()).map(({ routeLine }) => routeLine),
    enabled: needsBearings,
  });
  const base = useMemo(
    () => baseStyle(palette, region, mapboxToken),
    [palette, region, mapboxToken],
  );
  const style = useMemo(
    () => withShapes(base, toShapes(route, [], needsBearings ? otherRoutes : []), palette),
    [base, route, needsBearings, otherRoutes, palette],
  );
  const bounds = useMemo((): LngLatBoundsLike => {
    const { west, south, east, north } = boxAround(
      framed.length > 0 ? framed.map(toPlace) : region.districts,
    );
    return [west, south, east, north];
  }, [framed, region]);

  const reportClick = useEffectEvent((place: Place, reachMeters: number) =>
    onClick?.(place, reachMeters),
  );
  const create = useEffectEvent((): LibreMap => {
    setWorkerUrl(new URL('map-worker.js', import.meta.url).href);
    const created = new LibreMap({
      container: container.current as HTMLElement,
      style,
      bounds,
      fitBoundsOptions: FRAMING,
      minZoom: ZOOM_RANGE.min,
      maxZoom: ZOOM_RANGE.max,
      maxPitch: 0,
      dragRotate: false,
      doubleClickZoom: false,
      attributionControl: false,
      interactive: Boolean(onClick),
    });
    created.touchZoomRotate.disableRotation();
    created.on('click', ({ lngLat, point: { x, y }, originalEvent }) => {
      if (originalEvent.target !== created.getCanvas()) return;
      reportClick(lngLat, metersBetween(lngLat, created.unproject([x + CLICK_REACH_PIXELS, y])));
    });
    created.once('style.load', () => setMap(created));
    return created;
  });
  useEffect(() => {
    const created = create();
    return () => created.remove();
  }, []);
  useEffect(() => void map?.setStyle(style), [map, style]);
  useEffect(() => void map?.fitBounds(bounds, FRAMING), [map, bounds]);

  const [start, end] = [route[0], route.slice(1).at(-1)];
  return (
    <>
      <div ref={container} className="canvas" />
      {map && (
        <>
          {needsBearings &&
            region.districts.map((district) => (
              <MapLabel key={district.name} map={map} place={district} text={district.name} />
            ))}
          {onClick && start && (
            <MapLabel map={map} place={toPlace(start)} text="Start" side="above" />
          )}
          {onClick && end && <MapLabel map={map} place={toPlace(end)} text="End" side="below" />}
          {waypoints.map((waypoint, index) => (
            <WaypointMarker
              key={waypoint.key}
              map={map}
              place={waypoint}
              number={index + 1}
              onMove={onMove && ((place) => onMove(waypoint.key, place))}
            />
          ))}
        </>
      )}
      {onClick && (
        <div className="zoom stack tight">
          <button className="icon" aria-label="Zoom in" onClick={() => map?.zoomIn()}>
            <Plus />
          </button>
          <button className="icon" aria-label="Zoom out" onClick={() => map?.zoomOut()}>
            <Minus />
          </button>
        </div>
      )}
      {mapboxToken && (
        <p className="map-credits">
          <a href="https://www.mapbox.com/" target="_blank" rel="noreferrer">
            <img src={mapboxLogoUrl(palette.ink)} alt="Mapbox" />
          </a>
          {MAPBOX_CREDITS.map(({ label, url }) => (
            <a key={url} href={url} target="_blank" rel="noreferrer">
              {label}
            </a>
          ))}
        </p>
      )}
    </>
  );
}
