import { lazy, Suspense, type ReactElement } from 'react';
import { NativeModules } from 'react-native';
import { MapSketch } from './MapSketch';
import type { CanvasProps } from './scene';

// @rnmapbox/maps throws on import in a build that lacks its native half, such as Expo Go.
const MapboxCanvas = lazy(() => import('./MapboxCanvas'));

/** Mapbox's SDK will not start without a token, so without one a phone draws the sketch. */
export function MapCanvas(props: CanvasProps): ReactElement {
  if (!NativeModules.RNMBXModule || !props.mapboxToken) return <MapSketch {...props} />;
  return (
    <Suspense>
      <MapboxCanvas {...props} mapboxToken={props.mapboxToken} />
    </Suspense>
  );
}

/** A phone has its map's code with it already. */
export function prepareMap(): void {}
