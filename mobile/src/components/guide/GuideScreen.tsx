import { outingPath, type Outing } from '@nature-guide/contract';
import { router } from 'expo-router';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Route from 'lucide-react-native/icons/route';
import Share2 from 'lucide-react-native/icons/share-2';
import X from 'lucide-react-native/icons/x';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shareOuting } from '@/components/explore/actions';
import { RetiredBanner } from '@/components/explore/RetiredBanner';
import { waypointMarks } from '@/components/map/marks';
import { OutingMap } from '@/components/map/OutingMap';
import { legPlaces, outingPlaces } from '@/components/map/scene';
import { IconButton, AppText } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { useWalk } from '@/hooks/useWalk';
import type { Place } from '@/lib/guide/places';
import { GuidePanel } from './GuidePanel';
import { PositionBanner } from './PositionBanner';

/** The panel's rounded corners lie over the map by this much. */
const OVERLAP = 20;
const CONTROLS_WIDTH = 44;

export function GuideScreen({ outing }: { outing: Outing }): ReactElement {
  const { waypoints } = outing;
  const insets = useSafeAreaInsets();
  const now = useNow();
  const walk = useWalk(waypoints);
  const { shown, show, fix, problem } = walk;
  const waypoint = waypoints[shown];
  const [headHeight, setHeadHeight] = useState(insets.top + 56);
  // What a map control asked to see. It holds until another card is shown.
  const [asked, setAsked] = useState<{ places: Place[]; shown: number } | null>(null);
  if (asked && asked.shown !== shown) setAsked(null);
  const wholeRoute = useMemo(() => outingPlaces(outing), [outing]);
  const leg = useMemo(() => legPlaces(outing, shown), [outing, shown]);
  const leave = (): void => router.dismissTo(outingPath(outing.id));

  return (
    <View className="flex-1 bg-paper">
      <View className="flex-1" style={{ marginBottom: -OVERLAP }}>
        <OutingMap
          label="Map of the route"
          route={outing.routeLine}
          marks={waypointMarks(waypoints, {
            now,
            chosenId: waypoint?.id,
            onPress: ({ order }) => show(order - 1),
          })}
          position={fix}
          frame={asked?.places ?? (shown === 0 || !waypoint ? wholeRoute : leg)}
          keepClear={{ top: headHeight, right: CONTROLS_WIDTH, bottom: OVERLAP }}
          coveredBottom={OVERLAP}
        />
        <View
          pointerEvents="box-none"
          className="gap-2 px-4"
          style={{ paddingTop: insets.top + 12 }}
          onLayout={({ nativeEvent }) => setHeadHeight(nativeEvent.layout.height)}
        >
          <View className="flex-row items-center gap-2">
            <IconButton raised glyph={X} label="Leave Guided Mode" onPress={leave} />
            <View className="min-h-11 flex-1 justify-center rounded-full border border-line bg-paper px-4">
              <AppText role="heading" kind="label" numberOfLines={1} className="text-center">
                {outing.title}
              </AppText>
            </View>
            <IconButton
              raised
              glyph={Share2}
              label="Share"
              onPress={() => shareOuting(outing, 'I am out on this outing')}
            />
          </View>
          {outing.status === 'retired' && <RetiredBanner />}
          {problem && <PositionBanner problem={problem} />}
        </View>
        <View pointerEvents="box-none" className="items-end gap-2 px-4 pt-2">
          <IconButton
            raised
            glyph={Route}
            label="Show the whole route"
            onPress={() => setAsked({ places: [...wholeRoute], shown })}
          />
          {fix && (
            <IconButton
              raised
              glyph={LocateFixed}
              label="Show where I am"
              onPress={() => setAsked({ places: [fix], shown })}
            />
          )}
        </View>
      </View>

      <GuidePanel outing={outing} walk={walk} onDone={leave} />
    </View>
  );
}
