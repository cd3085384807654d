import welcome from '@assets/welcome.webp';
import { APP_NAME } from '@nature-guide/contract';
import { Image } from 'expo-image';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, AppText } from '@/components/ui';
import { useAppConfig } from '@/hooks/useAppConfig';
import { changeSession } from '@/runtime/session';
import { GoogleButton } from './GoogleButton';

function browseAsGuest(): void {
  void changeSession({ hasSeenWelcome: true });
  router.replace('/explore');
}

export function WelcomeScreen(): ReactElement {
  const config = useAppConfig();
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView className="flex-1 bg-page" contentContainerClassName="grow" bounces={false}>
      <View className="min-h-52 flex-1">
        <Image source={welcome} accessibilityLabel="" style={{ flex: 1 }} />
      </View>
      <View
        className="-mt-5 gap-3 rounded-t-sheet bg-page px-6 pt-6"
        style={{ paddingBottom: bottom + 24 }}
      >
        <View className="mb-3 gap-2">
          <AppText kind="smallFigure" tone="fern">
            {config ? `${config.region.name}${config.isDemo ? ' · demo' : ''}` : ' '}
          </AppText>
          <AppText role="heading" kind="display">
            {APP_NAME}
          </AppText>
          <AppText kind="lead" tone="faded">
            Find an outing that fits your day, share what you saw, and ask a local naturalist.
          </AppText>
        </View>
        <GoogleButton origin="welcome" />
        <Button weight="outline" label="Browse as guest" onPress={browseAsGuest} />
      </View>
    </ScrollView>
  );
}
