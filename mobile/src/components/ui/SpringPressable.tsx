import { cssInterop } from 'nativewind';
import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { SPRING } from '@/theme';

export type SpringPressableProps = Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> & {
  style?: StyleProp<ViewStyle>;
};

const MovingPressable = Animated.createAnimatedComponent(Pressable);

/** Reanimated skips the spring by itself when the system asks for reduced motion. */
export function SpringPressable({ style, ...pressable }: SpringPressableProps): ReactElement {
  const scale = useSharedValue(1);
  const pressed = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <MovingPressable
      {...pressable}
      style={[style, pressed]}
      onPressIn={() => scale.set(withSpring(0.97, SPRING))}
      onPressOut={() => scale.set(withSpring(1, SPRING))}
    />
  );
}

// eslint-disable-next-line no-restricted-syntax -- Part of defining the component: it starts nothing.
cssInterop(SpringPressable, { className: 'style' });
