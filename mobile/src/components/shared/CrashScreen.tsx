import type { ErrorBoundaryProps } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui';
import { useTakeOver } from '@/hooks/useTakeOver';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  useTakeOver(true);
  return (
    <View className="flex-1 justify-center bg-page">
      <EmptyState
        glyph={CircleAlert}
        tone="berry"
        title="Something went wrong"
        message="Your drafts and unsent posts are safe on this device."
        action={{ label: 'Try again', onPress: () => void retry() }}
      />
    </View>
  );
}
