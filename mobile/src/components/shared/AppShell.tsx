import { QueryClientProvider } from '@tanstack/react-query';
import { DefaultTheme, Stack, ThemeProvider, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import type { ReactElement, ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useAppReady } from '@/hooks/useAppReady';
import { useLive } from '@/hooks/useLive';
import { prefetchStream } from '@/store/feeds';
import { followOutbox } from '@/store/live';
import { usePhotoViewer } from '@/store/photoViewer';
import { queryClient } from '@/store/queries';
import { promptWhenSignedOut } from '@/store/signInGate';
import { followTakenMarks } from '@/store/taken';
import { TOUCH_WATCHERS } from '@/store/touch';
import { usePalette } from '@/theme';
import { ConfirmationDialog } from './ConfirmationDialog';
import { ToastHost } from './ToastHost';
import { OfflinePack } from './OfflinePack';
import { PhotoViewer } from './PhotoViewer';

// On the web, sign-in returns to the app in a pop-up, which hands the answer over and is closed.
const isSignInWindow = maybeCompleteAuthSession().type === 'success';
if (!isSignInWindow) {
  // The listeners come first: the queue and the stream may be answered before anything is drawn.
  promptWhenSignedOut();
  followOutbox();
  followTakenMarks();
  prefetchStream();
}

// The web stack takes a covered screen out of the layout, which loses a list's place, unless the
// screen above is transparent. So all are, and StackLayer hides the covered ones instead.
const SCREEN_OPTIONS = {
  headerShown: false,
  presentation: Platform.OS === 'web' ? 'transparentModal' : 'card',
} as const;

function StackLayer({ children }: { children: ReactElement }): ReactElement {
  return (
    <View className={`flex-1 bg-page ${useIsFocused() ? '' : 'web:invisible'}`}>{children}</View>
  );
}

function Viewer(): ReactElement | null {
  const viewing = usePhotoViewer((state) => state.viewing);
  return viewing && <PhotoViewer {...viewing} />;
}

interface AppShellProps {
  /** The menus and dialogs that any screen may open. */
  children: ReactNode;
}

function App({ children }: AppShellProps): ReactElement {
  useLive();
  const { page } = usePalette();
  return (
    <ThemeProvider
      value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }}
    >
      <StatusBar style="auto" />
      <View className="flex-1 items-center bg-page" {...TOUCH_WATCHERS}>
        <View role="main" className="w-full max-w-column flex-1">
          <Stack
            screenOptions={SCREEN_OPTIONS}
            screenLayout={(screen) => <StackLayer>{screen.children}</StackLayer>}
          >
            <Stack.Screen name="(tabs)" />
            <Stack.Screen name="compose" options={{ animation: 'slide_from_bottom' }} />
          </Stack>
          <ToastHost />
        </View>
      </View>
      <OfflinePack />
      <Viewer />
      <ConfirmationDialog />
      {children}
    </ThemeProvider>
  );
}

/** The providers and the stack of screens, once the app is ready. */
export function AppShell({ children }: AppShellProps): ReactElement | null {
  const isReady = useAppReady();
  if (!isReady || isSignInWindow) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <App>{children}</App>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
