import type { Region, Waypoint } from '@nature-guide/contract';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable, AppText } from '@/components/ui';
import { isPastEvent } from '@/lib/catalog/events';
import type { Mark } from './scene';

export const PIN_SIZE = { width: 34, height: 34 };
/** Like a base map's labels, names keep one size. Their type is monospaced, so it can be foretold. */
const NAME_TYPE = { fontSize: 12, lineHeight: 16 };
const LETTER = { width: 7.5, height: 16 };

interface DiscProps {
  chosen?: boolean;
  greyed?: boolean;
  children: ReactNode;
}

export function Disc({ chosen, greyed, children }: DiscProps): ReactElement {
  const restingFill = greyed ? 'bg-faded' : 'bg-river';
  return (
    <View
      className={`items-center justify-center rounded-full border-2 border-paper ${chosen ? 'size-10 bg-fern' : `size-8 ${restingFill}`}`}
    >
      {children}
    </View>
  );
}

/** A waypoint's number, the same on the map as in the lists. */
export function NumberDisc({
  number,
  ...disc
}: Omit<DiscProps, 'children'> & { number: number }): ReactElement {
  return (
    <Disc {...disc}>
      <AppText kind="smallLabel" tone="onFill" maxFontSizeMultiplier={1.2}>
        {number}
      </AppText>
    </Disc>
  );
}

export function MarkButton(props: {
  label: string;
  onPress: () => void;
  children: ReactNode;
}): ReactElement {
  return (
    <Touchable
      aria-label={props.label}
      onPress={props.onPress}
      className="size-11 items-center justify-center rounded-full"
    >
      {props.children}
    </Touchable>
  );
}

export function waypointMarks(
  waypoints: readonly Waypoint[],
  {
    now,
    chosenId,
    onPress,
  }: { now: number; chosenId?: string; onPress: (waypoint: Waypoint) => void },
): Mark[] {
  return waypoints.map((waypoint) => {
    const { id, lat, lng, order, name } = waypoint;
    return {
      id,
      lat,
      lng,
      size: PIN_SIZE,
      raised: id === chosenId,
      view: (
        <MarkButton label={`Waypoint ${order}: ${name}`} onPress={() => onPress(waypoint)}>
          <NumberDisc number={order} chosen={id === chosenId} greyed={isPastEvent(waypoint, now)} />
        </MarkButton>
      ),
    };
  });
}

export function districtMarks(districts: Region['districts']): Mark[] {
  return districts.map(({ name, lat, lng }) => ({
    id: `district ${name}`,
    lat,
    lng,
    size: { ...LETTER, width: name.length * LETTER.width },
    inert: true,
    view: (
      <AppText
        aria-hidden
        kind="smallFigure"
        tone="faded"
        numberOfLines={1}
        allowFontScaling={false}
        style={NAME_TYPE}
      >
        {name}
      </AppText>
    ),
  }));
}

export function PositionDot(): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label="Your location"
      className="size-10 items-center justify-center rounded-full bg-river/25"
    >
      <View className="size-5 rounded-full border-[3px] border-white bg-river" />
    </View>
  );
}
