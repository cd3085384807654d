import type { Waypoint } from '@nature-guide/contract';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { openWaypoint } from '@/components/explore/actions';
import { WaypointHeading, WaypointNotes } from '@/components/explore/WaypointNotes';
import { Badge, Touchable, AppText } from '@/components/ui';
import { metersBetween, type Place } from '@/lib/guide/places';
import { awayText } from '@/utils/measures';

interface WaypointCardProps {
  waypoint: Waypoint;
  count: number;
  position: Place | null;
  /** On arrival the card opens to its full text. */
  hasArrived: boolean;
}

export function WaypointCard({
  waypoint,
  count,
  position,
  hasArrived,
}: WaypointCardProps): ReactElement {
  const status = hasArrived ? (
    <Badge glyph={MapPin} label="You are here" tone="fern" />
  ) : (
    position && (
      <AppText kind="smallFigure" tone="faded">
        {awayText(metersBetween(position, waypoint))}
      </AppText>
    )
  );
  return (
    <View className="gap-2">
      <WaypointHeading waypoint={waypoint} count={count} kind="heading" status={status} />
      <View>
        {hasArrived ? (
          <WaypointNotes waypoint={waypoint} />
        ) : (
          <AppText kind="small" tone="faded" numberOfLines={2}>
            {waypoint.description}
          </AppText>
        )}
        <Touchable
          role="link"
          onPress={() => openWaypoint(waypoint)}
          className="min-h-11 justify-center self-start"
        >
          <AppText kind="smallLabel" tone="fern">
            Details and directions
          </AppText>
        </Touchable>
      </View>
    </View>
  );
}
