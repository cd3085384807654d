import { useIsFetching, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Words } from '@/components/ui';
import { appConfigQuery } from '@/hooks/useAppConfig';
import { useConnectivity } from '@/store/connectivity';

export function LiveStatus(): ReactElement {
  const isLive = useConnectivity(({ stream }) => stream === 'live');
  // On a weak signal the first posts get the connection to themselves.
  const awaitsFirstPosts =
    useIsFetching({ queryKey: ['feed'], predicate: ({ state }) => !state.data }) > 0;
  const hasTried = useConnectivity(({ isOnline, stream }) => !isOnline || stream !== 'connecting');
  const { data: config } = useQuery({ ...appConfigQuery, enabled: hasTried && !awaitsFirstPosts });
  return (
    <View className="flex-row items-center gap-1.5">
      {isLive && <View className="size-2 rounded-full bg-fern" />}
      <Words kind="smallFigure" tone="faded" numberOfLines={1} className="shrink">
        {[isLive && 'Live', config?.region.name].filter(Boolean).join(' · ') || ' '}
      </Words>
    </View>
  );
}
