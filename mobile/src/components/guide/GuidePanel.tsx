import { distanceText, type Outing } from '@nature-guide/contract';
import Camera from 'lucide-react-native/icons/camera';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Flag from 'lucide-react-native/icons/flag';
import Info from 'lucide-react-native/icons/info';
import Navigation from 'lucide-react-native/icons/navigation';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { postAbout } from '@/components/explore/actions';
import { AppText, Button, Icon, IconButton, Touchable } from '@/components/ui';
import { useDistanceUnit } from '@/hooks/useAppConfig';
import type { Guidance } from '@/lib/guide/guidance';
import { SHADOWS } from '@/theme';
import { FinishCard } from './FinishCard';
import { WaypointCard } from './WaypointCard';

interface GuidePanelProps {
  outing: Outing;
  guidance: Guidance;
  onShow: (index: number) => void;
  onDone: () => void;
}

function WayOnward({
  outing,
  guidance: { onward, hasReachedEnd },
}: Pick<GuidePanelProps, 'outing' | 'guidance'>): ReactElement | null {
  const unit = useDistanceUnit();
  if (!onward && !hasReachedEnd) return null;
  const stop = onward && outing.waypoints[onward.index];
  return (
    <View className="flex-row items-center gap-2">
      <Icon glyph={stop ? Navigation : Flag} tone="river" size={16} />
      <AppText kind="smallLabel" tone="river" numberOfLines={1} className="flex-1">
        {onward ? `Next: ${stop?.name ?? 'the finish'}` : 'You made it to the end!'}
      </AppText>
      {onward && (
        <AppText kind="figure" tone="river">
          {distanceText(onward.meters, unit)}
        </AppText>
      )}
    </View>
  );
}

function FoldedCredit({ credit }: { credit: string }): ReactElement {
  const [isUnfolded, setIsUnfolded] = useState(false);
  return (
    <Touchable
      aria-expanded={isUnfolded}
      onPress={() => setIsUnfolded(!isUnfolded)}
      className="-mb-3 min-h-11 flex-row items-center gap-1.5 px-4 py-2"
    >
      <Icon glyph={Info} tone="faded" size={14} />
      <AppText
        kind="caption"
        tone="faded"
        numberOfLines={isUnfolded ? undefined : 1}
        maxFontSizeMultiplier={1.2}
        className="flex-1"
      >
        {credit}
      </AppText>
    </Touchable>
  );
}

/** The current card over its buttons. The card scrolls, so that large text leaves room for the map. */
export function GuidePanel({ outing, guidance, onShow, onDone }: GuidePanelProps): ReactElement {
  const { shown, previous, next, hasArrived, metersAway } = guidance;
  const { bottom } = useSafeAreaInsets();
  // It holds from card to card, for someone who walks the whole outing with no location.
  const [isUnfolded, setIsUnfolded] = useState(false);
  const count = outing.waypoints.length;
  const waypoint = outing.waypoints[shown];
  return (
    <View
      role="group"
      aria-label="Current waypoint"
      className="max-h-[54%] rounded-t-sheet border-t border-line bg-paper pt-4"
      style={[SHADOWS.floating, { paddingBottom: bottom + 12 }]}
    >
      {/* The key starts each card at its top. */}
      <ScrollView
        key={`${shown} ${hasArrived}`}
        className="grow-0"
        contentContainerClassName="px-4"
      >
        {waypoint ? (
          <WaypointCard
            {...{ waypoint, count, hasArrived, metersAway, isUnfolded }}
            onUnfold={setIsUnfolded}
          />
        ) : (
          <FinishCard outing={outing} />
        )}
      </ScrollView>
      <View className="gap-3 px-4 pt-2">
        {waypoint && <WayOnward outing={outing} guidance={guidance} />}
        <View className="flex-row flex-wrap items-center gap-2">
          <IconButton
            raised
            glyph={ChevronLeft}
            label="Previous"
            disabled={previous === null}
            className={previous === null ? 'opacity-50' : ''}
            onPress={() => onShow(previous ?? shown)}
          />
          {waypoint ? (
            <>
              <Button
                className="grow"
                weight="outline"
                glyph={Camera}
                label="Post"
                aria-label="Post or ask"
                onPress={() => postAbout(outing)}
              />
              <Button
                className="grow-[2]"
                label={next === count ? 'Finish' : 'Next'}
                onPress={() => onShow(next)}
              />
            </>
          ) : (
            <Button className="grow" weight="outline" tone="faded" label="Done" onPress={onDone} />
          )}
        </View>
      </View>
      {outing.credit && <FoldedCredit credit={outing.credit} />}
    </View>
  );
}
