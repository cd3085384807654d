import { WAYPOINT_KINDS, type Waypoint } from '@nature-guide/contract';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { NumberDisc } from '@/components/map/marks';
import { Badge, Card, Icon, Touchable, AppText } from '@/components/ui';
import { useAppConfig } from '@/hooks/useAppConfig';
import { eventTimeText, isPastEvent } from '@/lib/catalog/events';
import { openWaypoint } from './actions';
import { KIND_LOOKS } from './labels';
import { Section } from './Section';

function WaypointRow({ waypoint, isPast }: { waypoint: Waypoint; isPast: boolean }): ReactElement {
  const timeZone = useAppConfig()?.region.timeZone;
  return (
    <Touchable
      role="link"
      onPress={() => openWaypoint(waypoint)}
      className="min-h-14 flex-row items-center gap-3 px-3 py-2"
    >
      <NumberDisc number={waypoint.order} greyed={isPast} />
      <View className="flex-1 items-start gap-1">
        <AppText tone={isPast ? 'faded' : 'ink'} className="max-w-full">
          {waypoint.name}
        </AppText>
        {isPast && <Badge label="Past event" tone="faded" />}
        {!isPast && waypoint.eventStart && timeZone && (
          <AppText kind="smallFigure" tone="faded">
            {eventTimeText(waypoint.eventStart, timeZone)}
          </AppText>
        )}
      </View>
      <Icon glyph={ChevronRight} />
    </Touchable>
  );
}

/** A section for each kind of waypoint that the outing has. */
export function WaypointGroups({
  waypoints,
  now,
}: {
  waypoints: Waypoint[];
  now: number;
}): ReactElement {
  return (
    <>
      {WAYPOINT_KINDS.map((kind) => {
        const ofKind = waypoints.filter((waypoint) => waypoint.kind === kind);
        return (
          ofKind.length > 0 && (
            <Section key={kind} title={KIND_LOOKS[kind].heading}>
              <Card>
                {ofKind.map((waypoint) => (
                  <WaypointRow
                    key={waypoint.id}
                    waypoint={waypoint}
                    isPast={isPastEvent(waypoint, now)}
                  />
                ))}
              </Card>
            </Section>
          )
        );
      })}
    </>
  );
}
