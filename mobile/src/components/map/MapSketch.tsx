import { toPosition } from '@nature-guide/contract';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';
import { AppText } from '@/components/ui';
import { usePalette } from '@/theme';
import { zoomFor } from './layout';
import { layersOf, longitudeScale, type CanvasProps } from './scene';

/** The room in which a mark is centred. */
const MARK_ROOM = 160;

/** A still drawing of the same scene, for wherever a map library cannot run. */
export function MapSketch({
  shapes,
  marks,
  box,
  padding,
  coveredBottom,
  onPick,
  onZoom,
}: CanvasProps): ReactElement {
  const palette = usePalette();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const squeeze = longitudeScale(box.south);
  const roomX = width - padding.left - padding.right;
  const roomY = height - padding.top - padding.bottom;
  const scale = Math.max(
    0,
    Math.min(roomX / ((box.east - box.west) * squeeze), roomY / (box.north - box.south)),
  );
  const project = ([lng = 0, lat = 0]: number[]): [number, number] => [
    padding.left + roomX / 2 + (lng - (box.west + box.east) / 2) * squeeze * scale,
    padding.top + roomY / 2 - (lat - (box.south + box.north) / 2) * scale,
  ];
  useEffect(() => {
    if (scale > 0) onZoom(zoomFor(squeeze * scale));
  }, [onZoom, squeeze, scale]);

  return (
    <View
      testID="map-sketch"
      className="flex-1 overflow-hidden"
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <Svg width={width} height={height}>
        {layersOf(palette).flatMap((layer) =>
          shapes.features.map(({ geometry, properties }, index) => {
            const key = `${layer.id} ${index}`;
            if (properties?.role !== layer.role) return null;
            if (layer.type === 'line' && geometry.type === 'LineString') {
              return (
                <Polyline
                  key={key}
                  points={geometry.coordinates.map(project).join(' ')}
                  fill="none"
                  stroke={layer.paint.lineColor}
                  strokeWidth={layer.paint.lineWidth}
                  strokeOpacity={layer.paint.lineOpacity}
                  strokeLinecap="round"
                  strokeLinejoin="round"
                />
              );
            }
            if (layer.type !== 'circle' || geometry.type !== 'Point') return null;
            const [cx, cy] = project(geometry.coordinates);
            return (
              <Circle
                key={key}
                cx={cx}
                cy={cy}
                r={layer.paint.circleRadius}
                fill={layer.paint.circleColor}
                onPress={() => onPick(properties.id)}
              />
            );
          }),
        )}
      </Svg>
      {marks.map((mark) => {
        const [x, y] = project(toPosition(mark));
        if (x < 0 || y < 0 || x > width || y > height) return null;
        return (
          <View
            key={mark.id}
            pointerEvents={mark.inert ? 'none' : 'box-none'}
            className="absolute items-center justify-center"
            style={{
              left: x - MARK_ROOM / 2,
              top: y - MARK_ROOM / 2,
              width: MARK_ROOM,
              height: MARK_ROOM,
              zIndex: mark.raised ? 1 : 0,
            }}
          >
            {mark.view}
          </View>
        );
      })}
      <AppText
        kind="caption"
        tone="faded"
        className="absolute left-1/2 right-4 text-right"
        style={{ bottom: coveredBottom + 8 }}
      >
        No base map: this is a sketch
      </AppText>
    </View>
  );
}
