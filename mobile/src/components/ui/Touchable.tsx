import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { SpringPressable, type SpringPressableProps } from './SpringPressable';
import { useDeliberateTap } from './useDeliberateTap';

export interface TouchableProps extends Omit<SpringPressableProps, 'onPress'> {
  onPress: () => void;
  /** When a tap changes this, as from Next to Finish, a double tap does not do both. */
  purpose?: string;
}

function tick(): void {
  if (Platform.OS === 'ios') void impactAsync(ImpactFeedbackStyle.Light);
  // On Android an impact runs the motor itself, whatever the person's touch feedback setting.
  if (Platform.OS === 'android') void performAndroidHapticsAsync(AndroidHaptics.Virtual_Key);
}

/** Everything that can be pressed is built on this. */
export function Touchable({
  onPress,
  purpose,
  role = 'button',
  className = '',
  ...pressable
}: TouchableProps): ReactElement {
  const tap = useDeliberateTap(() => {
    tick();
    onPress();
  }, purpose);
  // iOS has no trait for a tab, so VoiceOver would read one as plain text.
  const spokenRole = Platform.OS === 'ios' && role === 'tab' ? 'button' : role;
  return <SpringPressable {...pressable} role={spokenRole} className={className} {...tap} />;
}
