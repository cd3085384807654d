import { distanceText, isInRegion, routeMeters } from '@nature-guide/contract';
import type { GpxContent, GpxTrack, NamedPlace } from '@nature-guide/contract/gpx';
import { GpxProblem, outsideRegionProblem, readGpx } from '@nature-guide/contract/gpx';
import { FileUp } from 'lucide-react';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Problem } from '../components/Field';
import { useSite } from '../site';

interface GpxPickerProps {
  onPick: (track: GpxTrack, places: NamedPlace[]) => void;
  /** Stands in the button's row. */
  children: ReactNode;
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
      return setProblem(`“${name}” ${outsideRegionProblem(track, region)}`);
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
    try {
      const content = await readGpx(file);
      const [track, another] = content.tracks;
      if (track && !another) choose(file.name, track, content);
      else setUndecided(content);
    } catch (error) {
      const cause =
        error instanceof GpxProblem ? error.message : 'could not be read. Try it again.';
      setProblem(`“${file.name}” ${cause}`);
    }
    setIsReading(false);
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
