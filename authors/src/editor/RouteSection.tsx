import {
  distanceText,
  nearestOnRoute,
  OUTING_LIMITS,
  routeMeters,
  type Place,
  type RouteLine,
} from '@nature-guide/contract';
import type { NamedPlace } from '@nature-guide/contract/gpx';
import equal from 'fast-deep-equal';
import { Eraser, Undo2 } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { flushSync } from 'react-dom';
import { Problem } from '../components/Field';
import { RouteMap } from '../map/RouteMap';
import { Segments } from '../components/Segments';
import { addWaypoint, moveWaypoint, roundPlace } from '../lib/planning';
import { useSite } from '../site';
import type { Form } from './form';
import { GpxPicker } from './GpxPicker';
import { Trimmer } from './Trimmer';

const TOOLS = { draw: 'Draw the route', mark: 'Add waypoints' };
const HINTS = {
  draw: 'Click or tap along the way, from the start. Each click adds a stretch.',
  mark: 'Click or tap the route to add a waypoint. Drag one to move it.',
};

export function RouteSection({
  form,
  onPlaces,
}: {
  form: Form;
  onPlaces: (places: NamedPlace[]) => void;
}): ReactElement {
  const { distanceUnit } = useSite().config.region;
  const { draft, change, problems } = form;
  const { route, waypoints } = draft;
  const hasRoute = route.length > 1;
  const [chosenTool, setTool] = useState<keyof typeof TOOLS>(hasRoute ? 'mark' : 'draw');
  const [earlierRoutes, setEarlierRoutes] = useState<RouteLine[]>([]);
  const [framed, setFramed] = useState(route);
  const [lastSet, setLastSet] = useState(route);
  const tool = hasRoute ? chosenTool : 'draw';

  // A route from another tab or device may lie anywhere.
  if (!equal(route, lastSet)) {
    setLastSet(route);
    setFramed(route);
    setEarlierRoutes([...earlierRoutes, lastSet]);
  }

  function setRoute(next: RouteLine, isNewStep = true): void {
    if (isNewStep) setEarlierRoutes([...earlierRoutes, route]);
    flushSync(() => {
      setLastSet(next);
      change(() => ({ route: next }));
    });
  }

  function undo(): void {
    setRoute(earlierRoutes.at(-1) ?? route, false);
    setEarlierRoutes(earlierRoutes.slice(0, -1));
  }

  function handleClick(place: Place, reachMeters: number): void {
    if (tool === 'draw') {
      const { lat, lng } = roundPlace(place);
      setTool('draw');
      if (route.length < OUTING_LIMITS.routePoints) setRoute([...route, [lat, lng]]);
    } else if (waypoints.length < OUTING_LIMITS.waypoints) {
      const nearest = nearestOnRoute(route, place);
      if (nearest.metersOff <= reachMeters) change((now) => addWaypoint(now, nearest));
    }
  }

  return (
    <section className="stack route" aria-label="Route">
      <div className="row apart">
        <h3>Route</h3>
        {hasRoute && (
          <span className="figure">{distanceText(routeMeters(route), distanceUnit)}</span>
        )}
      </div>
      <GpxPicker
        onPick={(track, places) => {
          setRoute(track.route);
          setFramed(track.route);
          setTool('mark');
          onPlaces(places);
        }}
      >
        <button className="plain" disabled={earlierRoutes.length === 0} onClick={undo}>
          <Undo2 /> Undo
        </button>
        <button
          className="icon"
          aria-label="Clear the route"
          title="Clear the route"
          disabled={route.length === 0}
          onClick={() => setRoute([])}
        >
          <Eraser />
        </button>
      </GpxPicker>
      {hasRoute && (
        <Segments
          label="What a click on the map does"
          choices={TOOLS}
          value={tool}
          onChange={setTool}
        />
      )}
      <div className="field">
        <RouteMap
          route={route}
          waypoints={waypoints}
          framed={framed}
          onClick={handleClick}
          onMove={(key, place) => change((now) => moveWaypoint(now, key, place))}
        />
        <Problem>{problems.of('route')}</Problem>
        <p className="hint">{HINTS[tool]}</p>
      </div>
      {hasRoute && <Trimmer route={route} onTrim={setRoute} />}
    </section>
  );
}
