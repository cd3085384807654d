import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { UnreadDot } from '@/components/shared/UnreadDot';
import { IconButton } from '@/components/ui';
import { useBellCount } from '@/hooks/useModerationUpdates';
import { withAccount } from '@/runtime/signInGate';

export function RepliesBell(): ReactElement {
  const unread = useBellCount();
  return (
    <View>
      <IconButton
        raised
        glyph={Bell}
        label={unread > 0 ? `Replies, ${unread} unread` : 'Replies'}
        onPress={() => withAccount('replies', () => router.navigate('/inbox'))}
      />
      <UnreadDot count={unread} className="-right-1 -top-1" />
    </View>
  );
}
