import { Fraunces_400Regular } from '@expo-google-fonts/fraunces/400Regular';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { IBMPlexMono_400Regular } from '@expo-google-fonts/ibm-plex-mono/400Regular';
import { FontDisplay, useFonts } from 'expo-font';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useSyncExternalStore } from 'react';
import { Platform } from 'react-native';
import { useSession } from '@/store/session';
import { FONTS } from '@/theme';

void preventAutoHideAsync();

const FONT_FILES = {
  [FONTS.text]: { uri: Fraunces_400Regular, display: FontDisplay.SWAP },
  [FONTS.strong]: { uri: Fraunces_600SemiBold, display: FontDisplay.SWAP },
  [FONTS.figure]: { uri: IBMPlexMono_400Regular, display: FontDisplay.SWAP },
};

/** Holds the splash screen until the app knows who is using it and has its fonts. */
export function useAppReady(): boolean {
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const hasSession = useSyncExternalStore(
    useSession.persist.onFinishHydration,
    useSession.persist.hasHydrated,
  );
  // A browser downloads its fonts, and swaps them in when they come.
  const isReady = hasSession && (hasFonts || fontError !== null || Platform.OS === 'web');
  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);
  return isReady;
}
