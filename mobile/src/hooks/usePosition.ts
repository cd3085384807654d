import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { watchPosition, type LocationAccess } from '@/lib/guide/position';
import { isVague, type Fix } from '@/lib/guide/walk';
import { useConnectivity } from '@/store/connectivity';

export type PositionProblem = Exclude<LocationAccess, 'allowed'> | 'missing' | 'vague';

interface Position {
  /** The last one known. */
  fix: Fix | null;
  problem: PositionProblem | null;
}

/** A fix often takes a few seconds, which needs no explaining. */
const PATIENCE_MS = 6000;

/** Watches the device's position while the app is in front. The position is never sent anywhere. */
export function usePosition(onFix: (fix: Fix) => void): Position {
  const [fix, setFix] = useState<Fix | null>(null);
  const [access, setAccess] = useState<LocationAccess>('allowed');
  const [isMissing, setIsMissing] = useState(false);
  const isForeground = useConnectivity((state) => state.isForeground);
  const report = useEffectEvent(onFix);
  const wasAsked = useRef(false);

  // Runs again on each return to the app, which may be from Settings. Android's own prompt counts
  // as leaving too, so a person is asked only once.
  useEffect(() => {
    if (!isForeground) return;
    const startWaiting = (): ReturnType<typeof setTimeout> =>
      setTimeout(() => setIsMissing(true), PATIENCE_MS);
    let waiting: ReturnType<typeof setTimeout> | undefined = startWaiting();
    const stop = watchPosition({
      mayAsk: !wasAsked.current,
      onAccess: setAccess,
      onLost: () => (waiting ??= startWaiting()),
      onFix: (next) => {
        clearTimeout(waiting);
        waiting = undefined;
        setIsMissing(false);
        setFix(next);
        report(next);
      },
    });
    wasAsked.current = true;
    return () => {
      clearTimeout(waiting);
      stop();
    };
  }, [isForeground]);

  if (access !== 'allowed') return { fix: access === 'approximate' ? fix : null, problem: access };
  if (isMissing) return { fix, problem: 'missing' };
  return { fix, problem: fix && isVague(fix) ? 'vague' : null };
}
