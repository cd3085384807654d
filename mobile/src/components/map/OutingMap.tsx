import type { Outing, Region } from '@nature-guide/contract';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui';
import { useAppConfig } from '@/hooks/useAppConfig';
import type { Place } from '@/lib/guide/places';
import { MapCanvas } from './MapCanvas';
import { DistrictName, PositionDot } from './marks';
import { boxAround, toShapes, type Edges, type Mark, type Pin } from './scene';

const MARGIN = 32;
/** The part of a low map's height that may be left empty around the frame. */
const MOST_PADDING = 0.7;
const NO_PINS: Pin[] = [];

interface OutingMapProps {
  label: string;
  route?: Outing['routeLine'];
  /** Drawn as a layer, so there can be any number. */
  pins?: readonly Pin[];
  marks?: readonly Mark[];
  position?: Place | null;
  /** The map moves to show these places whenever it is given a new list. */
  frame: readonly Place[];
  /** Room that the frame leaves for what floats over the map. */
  keepClear?: Partial<Edges>;
  /** Lifts the base map's credit above whatever covers the map's foot. */
  coveredBottom?: number;
  /** Off for a map inside a page that scrolls. */
  interactive?: boolean;
  onPick?: (id: string | null) => void;
}

const districtMarks = ({ districts }: Region): Mark[] =>
  districts.map(({ name, lat, lng }) => ({
    id: `district ${name}`,
    lat,
    lng,
    inert: true,
    view: <DistrictName name={name} />,
  }));

/** The app's one map. It fills its parent. */
export function OutingMap({
  label,
  route,
  pins = NO_PINS,
  marks = [],
  position,
  frame,
  keepClear: { top = 0, right = 0, bottom = 0 } = {},
  coveredBottom = 0,
  interactive = true,
  onPick = () => undefined,
}: OutingMapProps): ReactElement {
  const config = useAppConfig();
  const shapes = useMemo(() => toShapes(route, pins), [route, pins]);
  const box = useMemo(() => boxAround(frame), [frame]);
  const [height, setHeight] = useState(0);
  // Made anew when the map's height changes, so that the camera fits the frame again.
  const padding = useMemo(() => {
    const share = Math.min(1, (height * MOST_PADDING) / (top + bottom + 2 * MARGIN));
    return {
      top: (top + MARGIN) * share,
      right: right + MARGIN,
      bottom: (bottom + MARGIN) * share,
      left: MARGIN,
    };
  }, [top, right, bottom, height]);
  const dot: Mark[] = position
    ? [{ ...position, id: 'position', inert: true, raised: true, view: <PositionDot /> }]
    : [];
  return (
    <View
      role="group"
      aria-label={label}
      className="absolute inset-0 z-0 bg-paper"
      // On the web, a screen behind another measures 0.
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setHeight(layout.height)}
    >
      {config && height > 0 && (
        <MapCanvas
          {...{ shapes, box, padding, coveredBottom, interactive, onPick }}
          marks={[...districtMarks(config.region), ...marks, ...dot]}
          region={config.region}
          mapboxToken={config.mapboxToken}
        />
      )}
    </View>
  );
}

/** A route's data may come with a credit, which goes wherever the route is drawn. */
export function RouteCredit({ credit }: { credit: string | null }): ReactElement | null {
  if (!credit) return null;
  return (
    <AppText kind="caption" tone="faded" maxFontSizeMultiplier={1.2}>
      {credit}
    </AppText>
  );
}
