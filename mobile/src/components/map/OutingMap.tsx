import { metersBetween, type Outing, type Place, type RouteLine } from '@nature-guide/contract';
import { useMemo, useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { useAppConfig } from '@/hooks/useAppConfig';
import { useOutings } from '@/hooks/useCatalog';
import { pixelsFrom, spreadOut } from './layout';
import { MapCanvas } from './MapCanvas';
import { MapScale } from './MapScale';
import { districtMarks, PIN_SIZE, PositionDot } from './marks';
import { boxAround, startOf, toShapes, type Edges, type Mark, type Pin } from './scene';

const MARGIN = 32;
/** The part of a low map's height that may be left empty around the frame. */
const MOST_PADDING = 0.7;
const MOST_OTHER_ROUTES = 40;
const SURROUNDINGS_DEGREES = 0.6;
/** Mapbox's logo and credits take this much of the map's foot. */
const CREDITS_HEIGHT = 32;
const SCALE_HEIGHT = 20;
const NO_PINS: Pin[] = [];

interface OutingMapProps {
  label: string;
  route?: RouteLine;
  /** Drawn as a layer, so there can be any number. */
  pins?: readonly Pin[];
  marks?: readonly Mark[];
  position?: Place | null;
  /** The map moves to show these places whenever it is given a new list. */
  frame: readonly Place[];
  /** Leaves the map where the person has put it, whatever the frame. */
  isDragged?: boolean;
  onDrag?: () => void;
  /** Room that the frame leaves for what floats over the map. */
  keepClear?: Partial<Edges>;
  /** Lifts the scale and the base map's credit above whatever covers the map's foot. */
  coveredBottom?: number;
  /** Off for a map inside a page that scrolls. */
  interactive?: boolean;
  /** Gets the ids of all the pins under the finger: none for a tap on the bare map. */
  onPick?: (ids: string[]) => void;
}

function otherRoutes(catalog: readonly Outing[], route: RouteLine | undefined): RouteLine[] {
  const others = catalog.filter(({ routeLine }) => routeLine !== route);
  if (route?.[0]) {
    const [lat, lng] = route[0];
    const away = (outing: Outing): number => metersBetween({ lat, lng }, startOf(outing));
    others.sort((a, b) => away(a) - away(b));
  }
  return others.slice(0, MOST_OTHER_ROUTES).map(({ routeLine }) => routeLine);
}

/** The app's one map. It fills its parent. */
export function OutingMap({
  label,
  route,
  pins = NO_PINS,
  marks = [],
  position,
  frame,
  isDragged = false,
  onDrag = () => undefined,
  keepClear: { top = 0, right = 0, bottom = 0 } = {},
  coveredBottom = 0,
  interactive = true,
  onPick,
}: OutingMapProps): ReactElement {
  const config = useAppConfig();
  const mapboxToken =
    (Platform.OS === 'web' ? config?.mapboxToken : config?.mapboxPhoneToken) ?? null;
  const catalog = useOutings().data;
  // On bare paper, other outings' routes are all that there is to find one's way by.
  const shapes = useMemo(
    () => toShapes(route, pins, catalog && !mapboxToken ? otherRoutes(catalog, route) : []),
    [route, pins, catalog, mapboxToken],
  );
  const box = useMemo(() => boxAround(frame), [frame]);
  // Stands in for the region's bounds while the server's settings cannot be had.
  const [surroundings] = useState(() => boxAround(frame, SURROUNDINGS_DEGREES));
  const [zoom, setZoom] = useState<number | null>(null);
  const [height, setHeight] = useState(0);
  const credits = mapboxToken ? CREDITS_HEIGHT : 0;
  const foot = Math.max(bottom, coveredBottom + credits + SCALE_HEIGHT);
  // Made anew when the map's height changes, so that the camera fits the frame again.
  const padding = useMemo(() => {
    const share = Math.min(1, (height * MOST_PADDING) / (top + foot + 2 * MARGIN));
    return {
      top: (top + MARGIN) * share,
      right: right + MARGIN,
      bottom: (foot + MARGIN) * share,
      left: MARGIN,
    };
  }, [top, right, foot, height]);

  function pick(id: string | null): void {
    const tapped = pins.find((pin) => pin.id === id);
    if (!tapped) return onPick?.([]);
    const under = pins.filter((pin) => {
      const { x, y } = pixelsFrom(tapped, pin, zoom ?? 0);
      return pin !== tapped && Math.hypot(x, y) <= PIN_SIZE.width / 2;
    });
    onPick?.([tapped, ...under].map((pin) => pin.id));
  }

  // Names come last, so it is they that give way to pins.
  const standing = [...marks, ...districtMarks(config?.region.districts ?? [])];
  const dot: Mark[] = position
    ? [
        {
          ...position,
          id: 'position',
          size: PIN_SIZE,
          inert: true,
          raised: true,
          view: <PositionDot />,
        },
      ]
    : [];
  return (
    <View
      role="group"
      aria-label={label}
      className="absolute inset-0 z-0 bg-paper"
      // On the web, a screen behind another measures 0.
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setHeight(layout.height)}
    >
      {height > 0 && (
        <MapCanvas
          {...{ shapes, box, padding, coveredBottom, interactive, mapboxToken, isDragged, onDrag }}
          marks={[...(zoom === null ? standing : spreadOut(standing, zoom)), ...dot]}
          paperBounds={config?.region.bounds ?? surroundings}
          onZoom={setZoom}
          onPick={pick}
        />
      )}
      {zoom !== null && (
        <MapScale zoom={zoom} lat={box.south} bottom={coveredBottom + credits + 4} />
      )}
    </View>
  );
}
