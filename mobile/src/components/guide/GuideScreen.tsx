import { outingPath, type Outing, type Place } from '@nature-guide/contract';
import { router, Stack, useIsFocused } from 'expo-router';
import { useKeepAwake } from 'expo-keep-awake';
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
import { IconButton, AppText, TitleSlot, ToastStrip, Pinned } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { useStoredWalk, useWalk } from '@/hooks/useWalk';
import type { Walk } from '@/lib/guide/walk';
import { useConnectivity } from '@/store/connectivity';
import { GuidePanel } from './GuidePanel';
import { PositionBanner } from './PositionBanner';

/** The panel's rounded corners lie over the map by this much. */
const OVERLAP = 20;
const CONTROLS_WIDTH = 44;
// From iOS 26 a swipe anywhere goes back, and panning the map is such a swipe.
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

/** What the map keeps in view. `walk` is the walker, with the card's stop until it is reached. */
type CameraTarget = 'walk' | 'walker' | 'route' | 'dragged';

function KeepAwake(): null {
  // A browser may refuse the lock, and then has none to give back.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

export function GuideScreen({ outing }: { outing: Outing }): ReactElement {
  const walk = useStoredWalk(outing.id);
  const isFocused = useIsFocused();
  // A browser drops the lock when its tab is hidden, so each return takes a new one.
  const isForeground = useConnectivity((state) => state.isForeground);
  return (
    <>
      <Stack.Screen options={SCREEN_OPTIONS} />
      {isFocused && isForeground && <KeepAwake />}
      {walk && <Guide outing={outing} walk={walk} />}
    </>
  );
}

function Guide({ outing, walk }: { outing: Outing; walk: Walk }): ReactElement {
  const { waypoints } = outing;
  const insets = useSafeAreaInsets();
  const now = useNow();
  const { show, fix, problem, ...guidance } = useWalk(outing, walk);
  const { shown, isOutOnRoute } = guidance;
  const waypoint = waypoints[shown];
  const [headHeight, setHeadHeight] = useState(insets.top + 56);
  const [focus, setFocus] = useState<CameraTarget>('walk');

  const wholeRoute = useMemo(() => outingPlaces(outing), [outing]);
  const leg = useMemo(() => legPlaces(outing, shown), [outing, shown]);
  const followed =
    focus === 'walker' || (focus === 'walk' && waypoint && isOutOnRoute) ? fix : null;
  const target = focus === 'walk' && !walk.reachedIds.includes(waypoint?.id ?? '') && waypoint;
  const overview = focus === 'route' || shown === 0 || !waypoint ? wholeRoute : leg;
  const frame = useMemo(
    (): Place[] => (followed ? [followed, target || followed] : overview),
    [followed, target, overview],
  );

  function turnTo(index: number): void {
    setFocus('walk');
    show(index);
  }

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
          frame={frame}
          isDragged={focus === 'dragged'}
          onDrag={() => setFocus('dragged')}
          keepClear={{ top: headHeight, right: CONTROLS_WIDTH }}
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
            <TitleSlot>
              <Pinned>
                <View className="min-h-11 justify-center rounded-full border border-line bg-paper px-4">
                  <AppText role="heading" kind="label" numberOfLines={1} className="text-center">
                    {outing.title}
                  </AppText>
                </View>
              </Pinned>
            </TitleSlot>
            <IconButton
              raised
              glyph={Share2}
              label="Share"
              onPress={() => shareOuting(outing, 'I am out on this outing')}
            />
          </View>
          <Pinned>
            {outing.status === 'retired' && <RetiredBanner />}
            {problem && <PositionBanner problem={problem} />}
          </Pinned>
        </View>
        <View pointerEvents="box-none" className="items-end gap-2 px-4 pt-2">
          <ToastStrip className="pointer-events-none absolute left-4 right-17 top-2 rounded-card" />
          <IconButton
            raised
            glyph={Route}
            label="Show the whole route"
            onPress={() => setFocus('route')}
          />
          {fix && (
            <IconButton
              raised
              glyph={LocateFixed}
              tone={followed ? 'river' : 'ink'}
              label="Show where I am"
              onPress={() => setFocus('walker')}
            />
          )}
        </View>
      </View>

      <GuidePanel outing={outing} guidance={guidance} onShow={turnTo} onDone={leave} />
    </View>
  );
}
