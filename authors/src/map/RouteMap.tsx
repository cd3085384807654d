import { Component, lazy, Suspense, type ReactElement } from 'react';
import type { RouteMapProps } from './MapCanvas';

const MapCanvas = lazy(async () => ({ default: (await import('./MapCanvas')).MapCanvas }));

/** MapLibre loads apart from the form, which goes on working where it cannot load or draw. */
export class RouteMap extends Component<RouteMapProps> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override render(): ReactElement {
    return (
      <div className="map">
        {this.state.hasFailed ? (
          <p className="hint">This browser could not draw the map. A GPX file works without it.</p>
        ) : (
          <Suspense>
            <MapCanvas {...this.props} />
          </Suspense>
        )}
      </div>
    );
  }
}
