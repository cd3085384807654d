import { Fraunces_400Regular } from '@expo-google-fonts/fraunces/400Regular';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { IBMPlexMono_400Regular } from '@expo-google-fonts/ibm-plex-mono/400Regular';
import { FontDisplay, useFonts } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { accountStore } from '@/runtime/session';
import { FONTS } from '@/theme';

const FONT_FILES = {
  [FONTS.text]: { uri: Fraunces_400Regular, display: FontDisplay.SWAP },
  [FONTS.strong]: { uri: Fraunces_600SemiBold, display: FontDisplay.SWAP },
  [FONTS.figure]: { uri: IBMPlexMono_400Regular, display: FontDisplay.SWAP },
};

/** Holds the splash screen until the app knows who is using it and has its fonts. */
export function useAppReady(): boolean {
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  // State, since a store's hook would draw the whole app at once, before the stream's request has left.
  const [hasAccount, setHasAccount] = useState(accountStore.getState().account !== null);
  useEffect(() => accountStore.subscribe(({ account }) => setHasAccount(account !== null)), []);
  // A browser downloads its fonts, and swaps them in when they come.
  const isReady = hasAccount && (hasFonts || fontError !== null || Platform.OS === 'web');
  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);
  return isReady;
}
