import { toPosition } from '@nature-guide/contract';
import type { Map as LibreMap } from 'maplibre-gl';
import { useEffect, useEffectEvent, useMemo, useRef, useState, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { usePalette } from '@/theme';
import { baseStyle, MAPBOX_CREDITS, withShapes, ZOOM_RANGE } from './baseStyle';
import { mapboxLogoUrl } from './mapboxLogo';
import { loadMapLibre, type MapLibre } from './maplibre.web';
import { MapSketch } from './MapSketch';
import { PIN_LAYER, type CanvasProps, type Mark } from './scene';

const TAP_REACH = 22;

interface OpenMap {
  maplibre: MapLibre;
  map: LibreMap;
}

/** Loads the map's code ahead of need, while there is a signal. */
export function prepareMap(): void {
  loadMapLibre().catch(() => undefined);
}

export function MapCanvas(props: CanvasProps): ReactElement {
  const { shapes, marks, box, padding, coveredBottom, paperBounds, mapboxToken } = props;
  const { interactive, isDragged } = props;
  const palette = usePalette();
  const container = useRef<HTMLDivElement>(null);
  const [open, setOpen] = useState<OpenMap | null>(null);
  const [failed, setFailed] = useState(false);

  const base = useMemo(
    () => baseStyle(palette, { bounds: paperBounds }, mapboxToken),
    [palette, paperBounds, mapboxToken],
  );
  const style = useMemo(() => withShapes(base, shapes, palette), [base, shapes, palette]);
  const bounds = useMemo(
    (): [number, number, number, number] => [box.west, box.south, box.east, box.north],
    [box],
  );

  const pick = useEffectEvent(props.onPick);
  const reportDrag = useEffectEvent(props.onDrag);
  const reportZoom = useEffectEvent(props.onZoom);
  const create = useEffectEvent((maplibre: MapLibre, element: HTMLElement): LibreMap => {
    const map = new maplibre.Map({
      container: element,
      style,
      bounds,
      fitBoundsOptions: { padding },
      minZoom: ZOOM_RANGE.min,
      maxZoom: ZOOM_RANGE.max,
      maxPitch: 0,
      dragRotate: false,
      attributionControl: false,
      interactive,
    });
    map.touchZoomRotate.disableRotation();
    map.keyboard.disableRotation();
    // These two rules are all that is needed of MapLibre's stylesheet.
    map.getCanvas().style.position = 'absolute';
    if (interactive) map.getCanvasContainer().style.touchAction = 'none';
    // A tile that cannot be had leaves the paper showing, which needs no message.
    map.on('error', (event) => 'tile' in event || console.error(event.error));
    map.on('click', ({ point: { x, y }, originalEvent }) => {
      if (originalEvent.target !== map.getCanvas()) return;
      const [pin] = map.queryRenderedFeatures(
        [
          [x - TAP_REACH, y - TAP_REACH],
          [x + TAP_REACH, y + TAP_REACH],
        ],
        { layers: [PIN_LAYER] },
      );
      pick(pin?.properties.id ?? null);
    });
    // A move that the app made has no event of the browser's behind it.
    map.on('movestart', ({ originalEvent }) => originalEvent && reportDrag());
    map.on('wheel', () => reportDrag());
    map.on('moveend', () => reportZoom(map.getZoom()));
    map.once('style.load', () => {
      reportZoom(map.getZoom());
      setOpen({ maplibre, map });
    });
    return map;
  });

  useEffect(() => {
    const creating = loadMapLibre().then(
      (maplibre) => container.current && create(maplibre, container.current),
    );
    creating.catch(() => setFailed(true));
    return () =>
      void creating.then(
        (map) => map?.remove(),
        () => undefined,
      );
  }, []);
  useEffect(() => void open?.map.setStyle(style), [open, style]);
  useEffect(() => {
    if (!isDragged) open?.map.resize().fitBounds(bounds, { padding, linear: true, duration: 500 });
  }, [open, bounds, padding, isDragged]);

  if (failed) return <MapSketch {...props} />;
  return (
    <>
      <div ref={container} className="absolute inset-0 overflow-hidden" />
      {open && marks.map((mark) => <MarkerPortal key={mark.id} mark={mark} {...open} />)}
      {mapboxToken && (
        <div
          className="absolute left-2 mr-2 flex flex-wrap items-center gap-x-2 rounded-chip bg-paper px-2 py-1"
          style={{ bottom: coveredBottom + 4 }}
        >
          <a href="https://www.mapbox.com/" target="_blank" rel="noreferrer">
            <img src={mapboxLogoUrl(palette.ink)} alt="Mapbox" className="h-4" />
          </a>
          {MAPBOX_CREDITS.map(({ label, url }) => (
            <a
              key={url}
              href={url}
              target="_blank"
              rel="noreferrer"
              className="font-text text-12 text-faded"
            >
              {label}
            </a>
          ))}
        </div>
      )}
    </>
  );
}

function MarkerPortal({ maplibre, map, mark }: OpenMap & { mark: Mark }): ReactElement {
  const { lat, lng, inert, raised, view } = mark;
  const [element] = useState(() => document.createElement('div'));
  const [marker] = useState(() => new maplibre.Marker({ element }));
  useEffect(() => {
    Object.assign(element.style, {
      position: 'absolute',
      top: 0,
      left: 0,
      zIndex: raised ? 1 : 0,
      pointerEvents: inert ? 'none' : 'auto',
    });
  }, [element, inert, raised]);
  useEffect(() => void marker.setLngLat(toPosition({ lat, lng })), [marker, lat, lng]);
  useEffect(() => {
    marker.addTo(map);
    return () => void marker.remove();
  }, [marker, map]);
  return createPortal(view, element);
}
