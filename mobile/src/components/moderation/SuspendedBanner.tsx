import { SERVER_PAGES, suspendedMessage } from '@nature-guide/contract';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner, Pinned } from '@/components/ui';
import { useAppConfig } from '@/hooks/useAppConfig';
import { openPage } from '@/lib/api/openPage';
import { useSession } from '@/store/session';

/** Tells a suspended person so, and whom to ask. */
export function SuspendedBanner(): ReactElement | null {
  const isSuspended = useSession(({ profile }) => profile?.suspended === true);
  const config = useAppConfig({ enabled: isSuspended });
  if (!isSuspended) return null;
  return (
    <View className="px-4 pb-3">
      <Pinned>
        <Banner
          glyph={Ban}
          tone="berry"
          message={suspendedMessage(config?.contactEmail)}
          action={{ label: 'Contact', onPress: () => openPage(SERVER_PAGES.contact) }}
        />
      </Pinned>
    </View>
  );
}
