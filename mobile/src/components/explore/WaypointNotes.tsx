import type { Waypoint } from '@nature-guide/contract';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Badge, Icon, AppText } from '@/components/ui';
import { useAppConfig } from '@/hooks/useAppConfig';
import { useNow } from '@/hooks/useNow';
import { eventTimeText, isPastEvent } from '@/lib/catalog/events';
import { KIND_LOOKS } from './labels';

interface WaypointHeadingProps {
  waypoint: Waypoint;
  count: number;
  kind: 'title' | 'heading';
  /** Stands at the end of the line above the name. */
  status?: ReactNode;
}

export function WaypointHeading({
  waypoint,
  count,
  kind,
  status,
}: WaypointHeadingProps): ReactElement {
  const isPast = isPastEvent(waypoint, useNow());
  const { glyph, label } = KIND_LOOKS[waypoint.kind];
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center gap-2">
        <Badge
          glyph={glyph}
          label={isPast ? 'Past event' : label}
          tone={isPast ? 'faded' : 'river'}
        />
        <AppText kind="smallFigure" tone="faded" className="grow">
          {waypoint.order} of {count}
        </AppText>
        {status}
      </View>
      <AppText role="heading" aria-level={2} kind={kind} tone={isPast ? 'faded' : 'ink'}>
        {waypoint.name}
      </AppText>
    </View>
  );
}

/** An event's times, the description and the tips. */
export function WaypointNotes({ waypoint }: { waypoint: Waypoint }): ReactElement {
  const { eventStart, eventEnd, description, tips } = waypoint;
  const timeZone = useAppConfig()?.region.timeZone;
  return (
    <View className="gap-3">
      {eventStart && eventEnd && timeZone && (
        <View className="gap-1">
          {[
            ['Starts', eventStart],
            ['Ends', eventEnd],
          ].map(([label, time = '']) => (
            <View key={label} className="flex-row flex-wrap gap-x-2">
              <AppText kind="smallLabel" className="min-w-12">
                {label}
              </AppText>
              <AppText kind="figure" tone="faded" className="shrink">
                {eventTimeText(time, timeZone)}
              </AppText>
            </View>
          ))}
        </View>
      )}
      <AppText>{description}</AppText>
      {tips && (
        <View className="gap-1 rounded-chip bg-well p-3">
          <View className="flex-row items-center gap-1.5">
            <Icon glyph={Lightbulb} tone="amber" size={16} />
            <AppText kind="smallLabel" tone="amber">
              Insider tip
            </AppText>
          </View>
          <AppText kind="small">{tips}</AppText>
        </View>
      )}
    </View>
  );
}
