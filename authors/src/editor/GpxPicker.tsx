import {
  distanceText,
  isInRegion,
  outsideRegionProblem,
  routeMeters,
} from '@nature-guide/contract';
import type { GpxContent, GpxTrack, NamedPlace } from '@nature-guide/contract/gpx';
import { FileUp } from 'lucide-react';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Problem } from '../components/Field';
import type { GpxReading } from '../lib/gpxWorker';
import { useSite } from '../site';

interface GpxPickerProps {
  onPick: (track: GpxTrack, places: NamedPlace[]) => void;
  /** Stands in the button's row. */
  children: ReactNode;
}

/** A long recording takes seconds, in which the page would stand still. */
function readInWorker(file: File): Promise<GpxReading> {
  const worker = new Worker(new URL('gpx-worker.js', import.meta.url), { type: 'module' });
  return new Promise<GpxReading>((resolve) => {
    worker.onmessage = ({ data }) => resolve(data);
    worker.onerror = () =>
      resolve({ problem: 'could not be read. Check your signal, and try it again.' });
    worker.postMessage(file);
  }).finally(() => worker.terminate());
}

/** The file is read here in the browser, so its times and heart rates never leave the device. */
export function GpxPicker({ onPick, children }: GpxPickerProps): ReactElement {
  const { region } = useSite().config;
  const input = useRef<HTMLInputElement>(null);
  const [isReading, setIsReading] = useState(false);
  const [undecided, setUndecided] = useState<GpxContent | null>(null);
  const [problem, setProblem] = useState<string | null>(null);

  function choose(name: string, track: GpxTrack, { places }: GpxContent): void {
    // A track that only begins outside the region can be trimmed.
    if (!track.route.some(([lat, lng]) => isInRegion(region, { lat, lng }))) {
      return setProblem(`“${name}” ${outsideRegionProblem(track.route, region)}`);
    }
    setProblem(null);
    setUndecided(null);
    onPick(
      track,
      places.filter((place) => isInRegion(region, place)),
    );
  }

  async function read(file: File): Promise<void> {
    setIsReading(true);
    setProblem(null);
    setUndecided(null);
    const reading = await readInWorker(file);
    setIsReading(false);
    if ('problem' in reading) return setProblem(`“${file.name}” ${reading.problem}`);
    const [track, another] = reading.tracks;
    if (track && !another) choose(file.name, track, reading);
    else setUndecided(reading);
  }

  return (
    <>
      <div className="row">
        <button disabled={isReading} onClick={() => input.current?.click()}>
          <FileUp /> {isReading ? 'Reading…' : 'Use a GPX file'}
        </button>
        {children}
      </div>
      {/* It has no `accept`, with which an iPhone greys out every GPX file. */}
      <input
        ref={input}
        type="file"
        hidden
        onChange={({ target }) => {
          const file = target.files?.[0];
          if (file) void read(file).then(() => (target.value = ''));
        }}
      />
      {undecided && (
        <fieldset className="field">
          <legend>
            This file holds {undecided.tracks.length} tracks. Which one is your outing?
          </legend>
          <div className="row">
            {undecided.tracks.map((track) => (
              <button
                key={track.name}
                className="chip"
                onClick={() => choose(track.name, track, undecided)}
              >
                {track.name}{' '}
                <span className="figure">
                  {distanceText(routeMeters(track.route), region.distanceUnit)}
                </span>
              </button>
            ))}
          </div>
        </fieldset>
      )}
      <Problem>{problem}</Problem>
    </>
  );
}
