import { NavigationContext } from 'expo-router/react-navigation';
import { use, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/**
 * Sends the phone's own Back through `onBack`, which may ask before leaving.
 * Android's Back calls it. The swipe on iOS cannot wait for an answer, so it is turned off.
 */
export function useSystemBack(onBack: (() => void) | undefined): void {
  const navigation = use(NavigationContext);
  const isGuarded = onBack !== undefined && Platform.OS !== 'web';
  const takeBack = useEffectEvent((): boolean => {
    if (!navigation?.isFocused()) return false;
    onBack?.();
    return true;
  });
  useEffect(() => {
    if (!isGuarded) return;
    navigation?.setOptions({ gestureEnabled: false });
    const listener = BackHandler.addEventListener('hardwareBackPress', () => takeBack());
    return () => {
      listener.remove();
      navigation?.setOptions({ gestureEnabled: undefined });
    };
  }, [isGuarded, navigation]);
}
