import { distanceText, type Waypoint } from '@nature-guide/contract';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { openWaypoint } from '@/components/explore/actions';
import { WaypointHeading, WaypointNotes } from '@/components/explore/WaypointNotes';
import { Badge, Touchable, AppText } from '@/components/ui';
import { useDistanceUnit } from '@/hooks/useAppConfig';
import type { Guidance } from '@/lib/guide/guidance';

interface WaypointCardProps extends Pick<Guidance, 'hasArrived' | 'metersAway'> {
  waypoint: Waypoint;
  count: number;
  /** On arrival the card opens to its full text, whatever this is. */
  isUnfolded: boolean;
  onUnfold: (isUnfolded: boolean) => void;
}

export function WaypointCard({
  waypoint,
  count,
  hasArrived,
  metersAway,
  isUnfolded,
  onUnfold,
}: WaypointCardProps): ReactElement {
  const unit = useDistanceUnit();
  const status = hasArrived ? (
    <Badge glyph={MapPin} label="You are here" tone="fern" />
  ) : (
    metersAway !== null && (
      <AppText kind="smallFigure" tone="faded">
        {distanceText(metersAway, unit)} away
      </AppText>
    )
  );
  return (
    <View className="gap-2">
      <WaypointHeading waypoint={waypoint} count={count} kind="heading" status={status} />
      <View>
        {hasArrived || isUnfolded ? (
          <WaypointNotes waypoint={waypoint} />
        ) : (
          <AppText kind="small" tone="faded" numberOfLines={2}>
            {waypoint.description}
          </AppText>
        )}
        <View className="flex-row flex-wrap gap-x-6">
          {!hasArrived && (
            <Touchable
              aria-expanded={isUnfolded}
              onPress={() => onUnfold(!isUnfolded)}
              className="min-h-11 justify-center"
            >
              <AppText kind="smallLabel" tone="fern">
                {isUnfolded ? 'Show less' : 'Show more'}
              </AppText>
            </Touchable>
          )}
          <Touchable
            role="link"
            onPress={() => openWaypoint(waypoint)}
            className="min-h-11 shrink justify-center"
          >
            <AppText kind="smallLabel" tone="fern">
              Details and directions
            </AppText>
          </Touchable>
        </View>
      </View>
    </View>
  );
}
