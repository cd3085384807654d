import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Picture } from '@/components/shared/Picture';
import { Contours } from '@/components/ui';
import { serverUrl } from '@/lib/api/serverUrl';

/** Contour lines hold the place of a cover that is loading, cannot be had offline, or is gone. */
export function Cover({ url, className }: { url: string; className: string }): ReactElement {
  return (
    <View className={`overflow-hidden bg-well ${className}`}>
      <Contours />
      {url !== '' && <Picture source={serverUrl(url)} transition={200} style={{ flex: 1 }} />}
    </View>
  );
}
