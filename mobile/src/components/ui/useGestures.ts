import * as gestures from './gestures';

export type Gestures = typeof gestures;

export function prefetchGestures(): void {}

/** The libraries that drag a sheet and zoom a photo. On the web, null until they have come. */
export function useGestures(): Gestures | null {
  return gestures;
}
