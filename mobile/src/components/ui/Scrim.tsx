import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDeliberateTap } from './useDeliberateTap';

/** The dimmed screen behind a sheet or dialog. It takes no focus: those have their own buttons. */
export function Scrim({ onPress }: { onPress: () => void }): ReactElement {
  const tap = useDeliberateTap(onPress);
  return (
    <View
      aria-hidden
      className="absolute inset-0 bg-black/50"
      onStartShouldSetResponder={() => true}
      onResponderRelease={tap.onPress}
    />
  );
}
