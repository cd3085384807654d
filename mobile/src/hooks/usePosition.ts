import {
  Accuracy,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
  type LocationSubscription,
} from 'expo-location';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { Fix } from '@/lib/guide/walk';
import { useConnectivity } from '@/store/connectivity';

/** `approximate`: the person allowed only a position too coarse to tell a waypoint by. */
export type PositionProblem = 'refused' | 'unavailable' | 'approximate';

interface Position {
  fix: Fix | null;
  problem: PositionProblem | null;
}

const WATCH_OPTIONS = {
  accuracy: Accuracy.High,
  timeInterval: 2000,
  distanceInterval: 3,
  // Android's offer of "Location Accuracy" counts as leaving the app, so it would come back after
  // every refusal. The satellites do without it.
  mayShowUserSettingsDialog: false,
};

async function findProblem(mayAsk: boolean): Promise<PositionProblem | null> {
  const { status, ios, android } = await (mayAsk
    ? requestForegroundPermissionsAsync()
    : getForegroundPermissionsAsync());
  if (status !== 'granted') return 'refused';
  if (!(await hasServicesEnabledAsync())) return 'unavailable';
  return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' ? 'approximate' : null;
}

/** Watches the device's position while the app is in front. The position is never sent anywhere. */
export function usePosition(onFix: (fix: Fix) => void): Position {
  const [fix, setFix] = useState<Fix | null>(null);
  const [problem, setProblem] = useState<PositionProblem | null>(null);
  const isForeground = useConnectivity((state) => state.isForeground);
  const report = useEffectEvent(onFix);
  const wasAsked = useRef(false);

  // Runs again on each return to the app, which may be from Settings. Android's own prompt counts
  // as leaving too, so a person is asked only once.
  useEffect(() => {
    if (!isForeground) return;
    let isWanted = true;

    async function watch(): Promise<LocationSubscription | null> {
      const mayAsk = !wasAsked.current;
      wasAsked.current = true;
      const found = await findProblem(mayAsk);
      if (!isWanted) return null;
      setProblem(found);
      if (found && found !== 'approximate') {
        setFix(null);
        return null;
      }
      return watchPositionAsync(WATCH_OPTIONS, ({ coords }) => {
        const next = { lat: coords.latitude, lng: coords.longitude, accuracy: coords.accuracy };
        setFix(next);
        report(next);
      });
    }

    const watching = watch().catch(() => setProblem('unavailable'));
    return () => {
      isWanted = false;
      void watching.then((subscription) => subscription?.remove());
    };
  }, [isForeground]);

  return { fix, problem };
}
