import { toPosition } from '@nature-guide/contract';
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
import { useConnectivity } from '@/store/connectivity';
import { usePalette } from '@/theme';
import { baseStyle, mapboxStyleId, ZOOM_RANGE } from './baseStyle';
import { MapSketch } from './MapSketch';
import { filterFor, layersOf, type CanvasProps } from './scene';

/** Nothing is drawn until a style has loaded, so on a weak signal the route waits only this long. */
const STYLE_PATIENCE_MS = 6000;
/** The camera reports every frame of a zoom. Marks are laid out again only at steps this fine. */
const ZOOM_STEPS = 20;

let isTelemetryOff = false;

async function startSdk(token: string): Promise<void> {
  await setAccessToken(token);
  // On Android each call makes a whole map view, and never frees it.
  if (!isTelemetryOff) setTelemetryEnabled(false);
  isTelemetryOff = true;
}

export default function MapboxCanvas(
  props: CanvasProps & { mapboxToken: string },
): ReactElement | null {
  const { shapes, marks, box, padding, coveredBottom, paperBounds, mapboxToken } = props;
  const { interactive, isDragged, onPick, onDrag, onZoom } = props;
  const palette = usePalette();
  const reducedMotion = useReducedMotion();
  const [sdk, setSdk] = useState<'starting' | 'ready' | 'failed'>('starting');
  useEffect(() => {
    startSdk(mapboxToken).then(
      () => setSdk('ready'),
      () => setSdk('failed'),
    );
  }, [mapboxToken]);

  // The SDK's own style is billed by the user, where raster tiles are billed one by one. If it is
  // neither cached nor to be had, paper stands in until the signal returns.
  const styleURL = `mapbox://styles/${mapboxStyleId(palette)}`;
  const [loadedStyle, setLoadedStyle] = useState<string | null>(null);
  const [usesPaper, setUsesPaper] = useState(false);
  const awaitsStyle = !usesPaper && loadedStyle !== styleURL;
  const paper = useMemo(
    () => usesPaper && JSON.stringify(baseStyle(palette, { bounds: paperBounds }, null)),
    [usesPaper, palette, paperBounds],
  );
  useEffect(() => {
    if (!awaitsStyle) return;
    const timer = setTimeout(() => setUsesPaper(true), STYLE_PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [awaitsStyle]);
  useEffect(
    () =>
      useConnectivity.subscribe((now, before) => {
        if (now.isOnline && !before.isOnline) setUsesPaper(false);
      }),
    [],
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
    if (!loadedStyle || isDragged) return;
    camera.current?.setCamera({
      ...stop,
      animationMode: 'easeTo',
      animationDuration: reducedMotion ? 0 : 500,
    });
  }, [stop, loadedStyle, isDragged, reducedMotion]);

  if (sdk === 'failed') return <MapSketch {...props} />;
  if (sdk === 'starting') return null;
  return (
    <MapView
      testID="map-mapbox"
      style={{ flex: 1 }}
      {...(paper ? { styleJSON: paper } : { styleURL })}
      scrollEnabled={interactive}
      zoomEnabled={interactive}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{ left: 8, bottom: coveredBottom + 8 }}
      attributionPosition={{ right: 8, bottom: coveredBottom + 8 }}
      onPress={() => onPick(null)}
      onDidFinishLoadingStyle={() => setLoadedStyle(paper || styleURL)}
      onMapLoadingError={() => awaitsStyle && setUsesPaper(true)}
      onCameraChanged={({ properties, gestures }) => {
        onZoom(Math.round(properties.zoom * ZOOM_STEPS) / ZOOM_STEPS);
        if (gestures.isGestureActive) onDrag();
      }}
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
