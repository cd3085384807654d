import { router } from 'expo-router';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactElement } from 'react';
import { EmptyState, Screen } from '@/components/ui';

export default function NotFoundRoute(): ReactElement {
  return (
    <Screen title="Off the trail">
      <EmptyState
        glyph={Footprints}
        tone="faded"
        title="This path leads nowhere"
        action={{ label: 'Go to the stream', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
