import type { Place } from '@nature-guide/contract';
import { Marker, type Map as LibreMap } from 'maplibre-gl';
import { useEffect, useEffectEvent, useState, type KeyboardEvent, type ReactElement } from 'react';
import { createPortal } from 'react-dom';

const ARROW_PIXELS: Record<string, [number, number]> = {
  ArrowLeft: [-8, 0],
  ArrowRight: [8, 0],
  ArrowUp: [0, -8],
  ArrowDown: [0, 8],
};

interface MarkerProps {
  map: LibreMap;
  place: Place;
  onMove?: (place: Place) => void;
}

/** Gives the element that stands at the place. */
function useMarker({ map, place: { lat, lng }, onMove }: MarkerProps): HTMLElement {
  const [marker] = useState(
    () => new Marker({ element: document.createElement('div'), draggable: Boolean(onMove) }),
  );
  const reportMove = useEffectEvent(() => onMove?.(marker.getLngLat()));
  useEffect(() => void marker.setLngLat({ lat, lng }), [marker, lat, lng]);
  useEffect(() => {
    const dragging = marker.addTo(map).on('dragend', () => reportMove());
    return () => {
      dragging.unsubscribe();
      marker.remove();
    };
  }, [marker, map]);
  return marker.getElement();
}

export function MapLabel({
  text,
  side,
  ...marker
}: MarkerProps & { text: string; side?: 'above' | 'below' }): ReactElement {
  return createPortal(
    <span aria-hidden className={side ? `route-end ${side}` : 'district'}>
      <span>{text}</span>
    </span>,
    useMarker(marker),
  );
}

export function WaypointMarker({
  number,
  ...marker
}: MarkerProps & { number: number }): ReactElement {
  const { map, place, onMove } = marker;
  function nudge(event: KeyboardEvent): void {
    const step = ARROW_PIXELS[event.key];
    if (!step) return;
    // The map would pan too.
    event.stopPropagation();
    event.preventDefault();
    const { x, y } = map.project(place);
    onMove?.(map.unproject([x + step[0], y + step[1]]));
  }
  const disc = <span className="disc">{number}</span>;
  return createPortal(
    onMove ? (
      <button
        className="icon"
        aria-label={`Waypoint ${number} on the map. Drag it, or use the arrow keys.`}
        onKeyDownCapture={nudge}
      >
        {disc}
      </button>
    ) : (
      disc
    ),
    useMarker(marker),
  );
}
