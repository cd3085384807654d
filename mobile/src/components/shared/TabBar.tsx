import { router } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import Camera from 'lucide-react-native/icons/camera';
import Compass from 'lucide-react-native/icons/compass';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Bounce, Icon, Touchable, AppText } from '@/components/ui';
import { useQueueCounts } from '@/hooks/useModeration';
import { useBellCount } from '@/hooks/useModerationUpdates';
import { withAccount } from '@/runtime/signInGate';
import { UnreadDot } from './UnreadDot';

const TABS = [
  { name: 'explore', label: 'Explore', glyph: Compass },
  { name: 'index', label: 'Stream', glyph: MessagesSquare },
  { name: 'profile', label: 'Profile', glyph: User },
] as const;

function Tabs({ state, navigation }: BottomTabBarProps): ReactElement {
  const { openReports, submittedProposals } = useQueueCounts();
  const counts = { explore: 0, index: useBellCount(), profile: openReports + submittedProposals };
  return (
    <View role="tablist" className="flex-1 flex-row">
      {TABS.map(({ name, label, glyph }) => {
        const route = state.routes.find((each) => each.name === name);
        const isChosen = route === state.routes[state.index];
        const count = counts[name];
        const spokenCount = `${count} ${name === 'index' ? 'unread' : 'to review'}`;
        const choose = (): void => {
          // A list scrolls to its top on this event when its tab is already the chosen one.
          navigation.emit({ type: 'tabPress', target: route?.key, canPreventDefault: true });
          if (!isChosen) navigation.navigate(name);
        };
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isChosen}
            aria-label={count > 0 ? `${label}, ${spokenCount}` : label}
            onPress={choose}
            className="min-h-15 flex-1 items-center justify-center gap-0.5 py-2"
          >
            <View>
              <Bounce isChosen={isChosen}>
                <Icon glyph={glyph} tone={isChosen ? 'fern' : 'faded'} size={24} />
              </Bounce>
              <UnreadDot count={count} className="-top-1.5 left-4" />
            </View>
            <AppText
              kind="captionLabel"
              tone={isChosen ? 'fern' : 'faded'}
              maxFontSizeMultiplier={1.3}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

/** The Post button stands in the bar, where it is always under the thumb and never over a post. */
export function TabBar(bar: BottomTabBarProps): ReactElement {
  const compose = (): void =>
    withAccount('post', () => {
      // So that closing the composer shows the post on its way.
      bar.navigation.navigate('index');
      router.navigate('/compose');
    });
  return (
    <View
      className="flex-row items-center border-t border-line bg-paper pr-3"
      style={{ paddingBottom: bar.insets.bottom }}
    >
      <Tabs {...bar} />
      <Touchable
        onPress={compose}
        className="ml-1 min-h-11 flex-row items-center gap-1.5 rounded-full bg-fern px-4"
      >
        <Icon glyph={Camera} tone="onFill" />
        <AppText kind="label" tone="onFill" maxFontSizeMultiplier={1.15}>
          Post
        </AppText>
      </Touchable>
    </View>
  );
}
