import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui';
import { useAppConfig } from '@/hooks/useAppConfig';
import { useConnectivity } from '@/store/connectivity';

export function LiveStatus(): ReactElement {
  const isLive = useConnectivity(({ stream }) => stream === 'live');
  // OfflinePrefetch fetches it, once the first posts are in.
  const config = useAppConfig({ enabled: false });
  return (
    <View className="flex-row items-center gap-1.5">
      {isLive && <View className="size-2 rounded-full bg-fern" />}
      <AppText
        kind="smallFigure"
        tone="faded"
        numberOfLines={1}
        className="shrink tracking-[-0.3px]"
      >
        {[isLive && 'Live', config?.region.name].filter(Boolean).join(' · ') || ' '}
      </AppText>
    </View>
  );
}
