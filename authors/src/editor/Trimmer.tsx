import { distanceText, routeMeters, type RouteLine } from '@nature-guide/contract';
import equal from 'fast-deep-equal';
import { useState, type ReactElement } from 'react';
import { trimRoute } from '../lib/planning';
import { useSite } from '../site';

const STEP_METERS = 10;

interface Trim {
  whole: RouteLine;
  start: number;
  end: number;
  result: RouteLine;
}

interface TrimmerProps {
  route: RouteLine;
  /** `isFirstCut` is true as a trim begins, and false while it is adjusted. */
  onTrim: (route: RouteLine, isFirstCut: boolean) => void;
}

/** What is cut off stays in this tab's memory alone, so that a slider can go back. */
export function Trimmer({ route, onTrim }: TrimmerProps): ReactElement {
  const { distanceUnit } = useSite().config.region;
  const [last, setLast] = useState<Trim>();
  const trim = last && equal(last.result, route) ? last : { whole: route, start: 0, end: 0 };
  const length = routeMeters(trim.whole);

  function cut(side: 'start' | 'end', meters: number): void {
    const room = length - STEP_METERS - (side === 'start' ? trim.end : trim.start);
    const next = { ...trim, [side]: Math.max(0, Math.min(meters, room)) };
    const result = trimRoute(next.whole, next.start, next.end);
    setLast({ ...next, result });
    onTrim(result, trim !== last);
  }

  return (
    <div>
      <div className="pair always">
        {(['start', 'end'] as const).map((side) => (
          <label key={side} className="slider">
            <span className="row apart">
              Trim the {side}{' '}
              <span className="figure hint" aria-hidden>
                {distanceText(trim[side], distanceUnit)}
              </span>
            </span>
            <input
              type="range"
              dir={side === 'end' ? 'rtl' : 'ltr'}
              max={Math.floor(length)}
              step={STEP_METERS}
              value={trim[side]}
              aria-valuetext={distanceText(trim[side], distanceUnit)}
              onChange={({ target }) => cut(side, target.valueAsNumber)}
            />
          </label>
        ))}
      </div>
      <p className="hint">Does the track begin or end at your door? Trim that part off.</p>
    </div>
  );
}
