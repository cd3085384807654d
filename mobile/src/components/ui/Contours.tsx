import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '@/theme';

const POINTS_PER_RING = 64;

/** Rings round a hilltop, each bent by the same two waves so that they never cross. */
function ring(radius: number): string {
  const points = Array.from({ length: POINTS_PER_RING }, (_, step) => {
    const angle = (step / POINTS_PER_RING) * 2 * Math.PI;
    const reach =
      radius * (1 + 0.11 * Math.sin(3 * angle + radius / 30) + 0.05 * Math.cos(5 * angle));
    return `${(270 + 2.3 * reach * Math.cos(angle)).toFixed(1)} ${(26 + 0.72 * reach * Math.sin(angle)).toFixed(1)}`;
  });
  return `M${points.join('L')}Z`;
}

const HILL = [14, 28, 43, 59, 76, 94].map(ring).join('');

/** Faint map lines in the top right corner of its parent. Put it first among the children. */
export const Contours = memo(function Contours(): ReactElement {
  const { line } = usePalette();
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 items-end overflow-hidden">
      <Svg width={360} height={110} viewBox="0 0 360 110" style={{ flexShrink: 0 }}>
        <Path d={HILL} fill="none" stroke={line} strokeOpacity={0.65} strokeLinejoin="round" />
      </Svg>
    </View>
  );
});
