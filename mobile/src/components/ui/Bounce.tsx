import { useEffect, type ReactElement, type ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { SPRING } from '@/theme';

export interface BounceProps {
  /** It bounces each time that this turns true. */
  isChosen: boolean;
  children: ReactNode;
}

export function Bounce({ isChosen, children }: BounceProps): ReactElement {
  const scale = useSharedValue(1);
  useEffect(() => {
    if (isChosen) scale.set(withSequence(withTiming(1.2, { duration: 90 }), withSpring(1, SPRING)));
  }, [isChosen, scale]);
  const bounce = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return <Animated.View style={bounce}>{children}</Animated.View>;
}
