import {
  Accuracy,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
  type LocationSubscription,
} from 'expo-location';
import type { Fix } from './walk';

/** `approximate`: the person allowed only a position too coarse to tell a waypoint by. */
export type LocationAccess = 'allowed' | 'refused' | 'unavailable' | 'approximate';

export interface PositionWatch {
  mayAsk: boolean;
  onAccess: (access: LocationAccess) => void;
  onFix: (fix: Fix) => void;
  onLost: () => void;
}

/** A phone that has lost the satellites says nothing, so a silence this long is the only sign. */
const SILENCE_MS = 45_000;

const WATCH_OPTIONS = {
  accuracy: Accuracy.High,
  timeInterval: 2000,
  // Fixes must come for someone who stands still too, or that would look like silence.
  distanceInterval: 0,
  // Android's offer of "Location Accuracy" counts as leaving the app, so it would come back after
  // every refusal. The satellites do without it.
  mayShowUserSettingsDialog: false,
};

async function findAccess(mayAsk: boolean): Promise<LocationAccess> {
  const { status, ios, android } = await (mayAsk
    ? requestForegroundPermissionsAsync()
    : getForegroundPermissionsAsync());
  if (status !== 'granted') return 'refused';
  if (!(await hasServicesEnabledAsync())) return 'unavailable';
  return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' ? 'approximate' : 'allowed';
}

/** Gives the function that stops it. */
export function watchPosition({ mayAsk, onAccess, onFix, onLost }: PositionWatch): () => void {
  let isWanted = true;
  let silence: ReturnType<typeof setTimeout> | undefined;

  async function watch(): Promise<LocationSubscription | null> {
    const access = await findAccess(mayAsk);
    if (!isWanted) return null;
    onAccess(access);
    if (access === 'refused' || access === 'unavailable') return null;
    return watchPositionAsync(WATCH_OPTIONS, ({ coords }) => {
      clearTimeout(silence);
      silence = setTimeout(onLost, SILENCE_MS);
      onFix({ lat: coords.latitude, lng: coords.longitude, accuracy: coords.accuracy });
    });
  }

  const watching = watch().catch(() => onAccess('unavailable'));
  return () => {
    isWanted = false;
    void watching.then((subscription) => {
      subscription?.remove();
      clearTimeout(silence);
    });
  };
}
