import type { Outing } from '@nature-guide/contract';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RouteCredit } from '@/components/map/OutingMap';
import { Button } from '@/components/ui';
import type { GuidedWalk } from '@/hooks/useWalk';
import { SHADOWS } from '@/theme';
import { FinishCard } from './FinishCard';
import { WaypointCard } from './WaypointCard';

interface GuidePanelProps {
  outing: Outing;
  walk: GuidedWalk;
  onDone: () => void;
}

const QUIET = { className: 'flex-1', weight: 'outline', tone: 'faded' } as const;

/** The current card over its buttons. The card scrolls, so that large text leaves room for the map. */
export function GuidePanel({ outing, walk, onDone }: GuidePanelProps): ReactElement {
  const { shown, hasArrived, show, fix } = walk;
  const { bottom } = useSafeAreaInsets();
  const count = outing.waypoints.length;
  const waypoint = outing.waypoints[shown];
  return (
    <View
      role="group"
      aria-label="Current waypoint"
      className="max-h-[54%] gap-3 rounded-t-sheet border-t border-line bg-paper pt-4"
      style={[SHADOWS.floating, { paddingBottom: bottom + 12 }]}
    >
      {/* The key starts each card at its top. */}
      <ScrollView
        key={`${shown} ${hasArrived}`}
        className="grow-0"
        contentContainerClassName="px-4"
      >
        {waypoint ? (
          <WaypointCard waypoint={waypoint} count={count} position={fix} hasArrived={hasArrived} />
        ) : (
          <FinishCard outing={outing} />
        )}
        <RouteCredit credit={outing.credit} />
      </ScrollView>
      <View className="flex-row gap-2 px-4">
        <Button
          {...QUIET}
          label="Previous"
          disabled={shown === 0}
          onPress={() => show(shown - 1)}
        />
        {waypoint ? (
          <Button
            className="flex-1"
            label={shown === count - 1 ? 'Finish' : 'Next'}
            onPress={() => show(shown + 1)}
          />
        ) : (
          <Button {...QUIET} label="Done" onPress={onDone} />
        )}
      </View>
    </View>
  );
}
