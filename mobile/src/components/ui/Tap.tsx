import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { SpringPressable, type SpringPressableProps } from './SpringPressable';

export interface TapProps extends Omit<SpringPressableProps, 'onPress'> {
  onPress: () => void;
}

/** Everything that can be pressed is built on this. */
export function Tap({ onPress, className = '', ...pressable }: TapProps): ReactElement {
  const press = (): void => {
    if (Platform.OS !== 'web') void impactAsync(ImpactFeedbackStyle.Light);
    onPress();
  };
  return <SpringPressable role="button" className={className} {...pressable} onPress={press} />;
}
