import { useIsFocused } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { goBack } from '@/utils/navigation';
import { Contours } from './Contours';
import { IconButton } from './IconButton';
import { TitleSlot, ToastStrip } from './Toast';
import { KeyboardAvoidingView } from './phoneViews';
import { useSystemBack } from './useSystemBack';
import { AppText, Pinned } from './AppText';

interface TabScreenProps {
  title: string;
  subtitle?: ReactNode;
  actions?: ReactNode;
  children: ReactNode;
}

/** The frame of the three tabs. */
export function TabScreen({ title, subtitle, actions, children }: TabScreenProps): ReactElement {
  const { top } = useSafeAreaInsets();
  // On the web, a tab behind another stays in the page. This takes it out of the keyboard's reach.
  const reach = useIsFocused() ? '' : 'web:invisible';
  return (
    <View className={`flex-1 bg-page ${reach}`} style={{ paddingTop: top }}>
      <Contours />
      <View className="flex-row items-center gap-2 px-4 pb-3 pt-4">
        <TitleSlot>
          <Pinned>
            <AppText role="heading" kind="display">
              {title}
            </AppText>
            {subtitle}
          </Pinned>
        </TitleSlot>
        <Pinned>{actions}</Pinned>
      </View>
      <View className="flex-1">{children}</View>
      <ToastStrip />
    </View>
  );
}

interface ScreenProps {
  title: string;
  /** Which button leaves the screen: Close for a form, Back for a page. */
  leave?: 'back' | 'close';
  /** Takes the place of going back, for the button and for the phone's own Back. */
  onLeave?: () => void;
  actions?: ReactNode;
  /** Stays above the keyboard and the home bar. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen that opens over the tabs. */
export function Screen({
  title,
  leave = 'back',
  onLeave,
  actions,
  footer,
  children,
}: ScreenProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  useSystemBack(onLeave);
  return (
    // The keyboard covers the home bar, so the bar's padding is not needed above it.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={{ flex: 1 }}>
      <View
        className="flex-1 bg-page"
        style={{ paddingTop: top, paddingBottom: footer ? 0 : bottom }}
      >
        <View className="min-h-14 flex-row items-center gap-1 px-1.5 pt-1">
          <IconButton
            glyph={leave === 'back' ? ArrowLeft : X}
            label={leave === 'back' ? 'Back' : 'Close'}
            tone="ink"
            onPress={onLeave ?? goBack}
          />
          <TitleSlot>
            <Pinned>
              <AppText role="heading" kind="heading" numberOfLines={1} className="pr-2.5">
                {title}
              </AppText>
            </Pinned>
          </TitleSlot>
          <Pinned>{actions}</Pinned>
        </View>
        <View className="flex-1">{children}</View>
        <ToastStrip />
        {footer ? (
          <View
            className="gap-2 border-t border-line bg-paper px-4 pt-3"
            style={{ paddingBottom: bottom + 12 }}
          >
            {footer}
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}
