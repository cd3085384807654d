import { SIGNED_IN_ROUTE } from '@nature-guide/contract';
import { DefaultTheme, router, Stack, ThemeProvider, useIsFocused, usePathname } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { GestureHandlerRootView, KeyboardProvider } from '@/components/ui';
import { useAccount, useScreenState } from '@/hooks/useAccount';
import { useAppReady } from '@/hooks/useAppReady';
import { firstPageHolds, useTakeOver } from '@/hooks/useTakeOver';
import { notifier } from '@/lib/notifications/notifier';
import { changeSession } from '@/runtime/session';
import { startApp } from '@/runtime/startApp';
import { useSession } from '@/store/session';
import { usePalette } from '@/theme';
import { TOUCH_WATCHERS } from '@/utils/touch';
import { AccountScope } from './AccountScope';
import { ConfirmationDialog } from './ConfirmationDialog';
import { OfflinePrefetch } from './OfflinePrefetch';
import { PhotoViewer } from './PhotoViewer';
import { ToastTimer } from './ToastTimer';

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
  const viewing = useScreenState((state) => state.viewing);
  return viewing && <PhotoViewer {...viewing} />;
}

const BEFORE_BROWSING = ['/', '/welcome', `/${SIGNED_IN_ROUTE}`];

/** Someone who came by a link is already browsing, so no way to the stream leads them to Welcome. */
function SkipWelcome(): null {
  const isBrowsing = !BEFORE_BROWSING.includes(usePathname());
  useEffect(() => {
    if (isBrowsing && !useSession.getState().hasSeenWelcome)
      void changeSession({ hasSeenWelcome: true });
  }, [isBrowsing]);
  return null;
}

function TakeOver(): null {
  useTakeOver(!firstPageHolds(usePathname()));
  return null;
}

function useAccountChanges(): void {
  const account = useAccount();
  const last = useRef(account);
  useEffect(() => {
    const previous = last.current;
    last.current = account;
    if (account === previous) return;
    if (account.isGuest) router.dismissTo('/profile');
    // Only now have the guest's screens drawn again, and given their queries the new account.
    else if (previous.isGuest)
      void account.queryClient.refetchQueries({ type: 'active', stale: true });
  }, [account]);
}

interface AppShellProps {
  /** The menus and dialogs that any screen may open. */
  children: ReactNode;
}

function App({ children }: AppShellProps): ReactElement {
  useAccountChanges();
  useEffect(() => notifier?.onTap((path) => router.navigate(path)), []);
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
            screenLayout={({ route, children: screen }) => (
              <StackLayer>
                {route.name === '(tabs)' ? screen : <AccountScope>{screen}</AccountScope>}
              </StackLayer>
            )}
          >
            <Stack.Screen name="(tabs)" />
            <Stack.Screen name="compose" options={{ animation: 'slide_from_bottom' }} />
          </Stack>
          <ToastTimer />
        </View>
      </View>
      <SkipWelcome />
      <TakeOver />
      <AccountScope>
        <OfflinePrefetch />
        <Viewer />
        <ConfirmationDialog />
        {children}
      </AccountScope>
    </ThemeProvider>
  );
}

/** Starts the app, and shows the stack of screens once it is ready. */
export function AppShell({ children }: AppShellProps): ReactElement | null {
  useEffect(startApp, []);
  const isReady = useAppReady();
  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <KeyboardProvider>
        <App>{children}</App>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
