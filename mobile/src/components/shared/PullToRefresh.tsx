import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { usePalette } from '@/theme';

export interface PullToRefreshProps extends Pick<RefreshControlProps, 'style' | 'children'> {
  onPull: () => Promise<unknown>;
}

/** For a list's `refreshControl`. The list adds the style and the children. */
export function PullToRefresh({ onPull, ...fromList }: PullToRefreshProps): ReactElement {
  const { fern, paper } = usePalette();
  const [refreshing, setRefreshing] = useState(false);
  const refresh = (): void => {
    setRefreshing(true);
    void onPull().finally(() => setRefreshing(false));
  };
  return (
    <RefreshControl
      {...fromList}
      refreshing={refreshing}
      onRefresh={refresh}
      tintColor={fern}
      colors={[fern]}
      progressBackgroundColor={paper}
    />
  );
}
