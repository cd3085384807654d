import {
  Camera,
  CircleLayer,
  LineLayer,
  MapView,
  MarkerView,
  setAccessToken,
  setTelemetryEnabled,
  ShapeSource,
} from '@rnmapbox/maps';
import { useEffect, useMemo, useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { usePalette } from '@/theme';
import { baseStyle, ZOOM_RANGE } from './baseStyle';
import { MapSketch } from './MapSketch';
import { filterFor, layersOf, toPosition, type CanvasProps } from './scene';

export default function MapboxCanvas(
  props: CanvasProps & { mapboxToken: string },
): ReactElement | null {
  const { shapes, marks, box, padding, coveredBottom, region, mapboxToken, interactive, onPick } =
    props;
  const palette = usePalette();
  const reducedMotion = useReducedMotion();
  const [sdk, setSdk] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [hasLoaded, setHasLoaded] = useState(false);

  useEffect(() => {
    setAccessToken(mapboxToken)
      .then(() => setTelemetryEnabled(false))
      .then(
        () => setSdk('ready'),
        () => setSdk('failed'),
      );
  }, [mapboxToken]);

  const styleJSON = useMemo(
    () => JSON.stringify(baseStyle(palette, region, mapboxToken)),
    [palette, region, mapboxToken],
  );
  const stop = useMemo(
    () => ({
      bounds: { sw: [box.west, box.south], ne: [box.east, box.north] },
      padding: {
        paddingTop: padding.top,
        paddingRight: padding.right,
        paddingBottom: padding.bottom,
        paddingLeft: padding.left,
      },
    }),
    [box, padding],
  );

  const camera = useRef<ComponentRef<typeof Camera>>(null);
  useEffect(() => {
    if (!hasLoaded) return;
    camera.current?.setCamera({
      ...stop,
      animationMode: 'easeTo',
      animationDuration: reducedMotion ? 0 : 500,
    });
  }, [stop, hasLoaded, reducedMotion]);

  if (sdk === 'failed') return <MapSketch {...props} />;
  if (sdk === 'starting') return null;
  return (
    <MapView
      testID="map-mapbox"
      style={{ flex: 1 }}
      styleJSON={styleJSON}
      scrollEnabled={interactive}
      zoomEnabled={interactive}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{ left: 8, bottom: coveredBottom + 8 }}
      attributionPosition={{ right: 8, bottom: coveredBottom + 8 }}
      onPress={() => onPick(null)}
      onDidFinishLoadingStyle={() => setHasLoaded(true)}
    >
      <Camera
        ref={camera}
        defaultSettings={stop}
        minZoomLevel={ZOOM_RANGE.min}
        maxZoomLevel={ZOOM_RANGE.max}
      />
      <ShapeSource
        id="shapes"
        shape={shapes}
        onPress={({ features }) =>
          onPick(features.find(({ properties }) => properties?.id)?.properties?.id ?? null)
        }
      >
        {layersOf(palette).map((layer) =>
          layer.type === 'line' ? (
            <LineLayer
              key={layer.id}
              id={layer.id}
              filter={filterFor(layer.role)}
              style={{ ...layer.paint, lineCap: 'round', lineJoin: 'round' }}
            />
          ) : (
            <CircleLayer
              key={layer.id}
              id={layer.id}
              filter={filterFor(layer.role)}
              style={layer.paint}
            />
          ),
        )}
      </ShapeSource>
      {marks.map((mark) => (
        <MarkerView
          key={mark.id}
          coordinate={toPosition(mark)}
          allowOverlap
          isSelected={mark.raised}
          pointerEvents={mark.inert ? 'none' : undefined}
        >
          {mark.view}
        </MarkerView>
      ))}
    </MapView>
  );
}
