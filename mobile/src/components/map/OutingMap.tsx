import type { Outing, Region } from '@nature-guide/contract';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Words } from '@/components/ui';
import { useAppConfig } from '@/hooks/useAppConfig';
import type { Place } from '@/lib/guide/places';
import { MapCanvas } from './MapCanvas';
import { DistrictName, PositionDot } from './marks';
import { boxAround, toShapes, type Mark, type Pin } from './scene';

const MARGIN = 32;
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
  /** How much of the map's head and foot other things cover. */
  coveredTop?: number;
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
  coveredTop = 0,
  coveredBottom = 0,
  interactive = true,
  onPick = () => undefined,
}: OutingMapProps): ReactElement {
  const config = useAppConfig();
  const shapes = useMemo(() => toShapes(route, pins), [route, pins]);
  const box = useMemo(() => boxAround(frame), [frame]);
  const padding = useMemo(
    () => ({
      top: coveredTop + MARGIN,
      right: MARGIN,
      bottom: coveredBottom + MARGIN,
      left: MARGIN,
    }),
    [coveredTop, coveredBottom],
  );
  const dot: Mark[] = position
    ? [{ ...position, id: 'position', inert: true, raised: true, view: <PositionDot /> }]
    : [];
  return (
    <View role="group" aria-label={label} className="absolute inset-0 z-0 bg-paper">
      {config && (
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
    <Words kind="caption" tone="faded" maxFontSizeMultiplier={1.2}>
      {credit}
    </Words>
  );
}
