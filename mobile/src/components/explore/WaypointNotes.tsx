import type { Waypoint } from '@nature-guide/contract';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Badge, Icon, Words } from '@/components/ui';
import { useAppConfig } from '@/hooks/useAppConfig';
import { useNow } from '@/hooks/useNow';
import { eventTimeText, isPastEvent } from '@/lib/guide/wording';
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
        <Words kind="smallFigure" tone="faded" className="grow">
          {waypoint.order} of {count}
        </Words>
        {status}
      </View>
      <Words role="heading" aria-level={2} kind={kind} tone={isPast ? 'faded' : 'ink'}>
        {waypoint.name}
      </Words>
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
              <Words kind="smallLabel" className="min-w-12">
                {label}
              </Words>
              <Words kind="figure" tone="faded" className="shrink">
                {eventTimeText(time, timeZone)}
              </Words>
            </View>
          ))}
        </View>
      )}
      <Words>{description}</Words>
      {tips && (
        <View className="gap-1 rounded-chip bg-well p-3">
          <View className="flex-row items-center gap-1.5">
            <Icon glyph={Lightbulb} tone="amber" size={16} />
            <Words kind="smallLabel" tone="amber">
              Insider tip
            </Words>
          </View>
          <Words kind="small">{tips}</Words>
        </View>
      )}
    </View>
  );
}
