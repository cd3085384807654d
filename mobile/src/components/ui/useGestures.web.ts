import { useEffect } from 'react';
import { create } from 'zustand';
import type { Gestures } from './useGestures';

const useLoaded = create<{ gestures: Gestures | null }>(() => ({ gestures: null }));

/** They are a third of the app's code, and the stream can be read and posted to without them. */
export function prefetchGestures(): void {
  import('./gestures').then(
    (gestures) => useLoaded.setState({ gestures }),
    // The next sheet or photo that is opened tries again.
    () => undefined,
  );
}

export function useGestures(): Gestures | null {
  useEffect(prefetchGestures, []);
  return useLoaded(({ gestures }) => gestures);
}
