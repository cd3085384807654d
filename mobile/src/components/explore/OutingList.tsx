import type { Outing, OutingFilter } from '@nature-guide/contract';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useEffect, useRef, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { PullToRefresh } from '@/components/shared/PullToRefresh';
import { Button } from '@/components/ui';
import { OutingCard } from './OutingCard';

interface OutingListProps {
  outings: Outing[];
  filter: OutingFilter;
  authoring: { label: string; onPress: () => void };
  onPull: () => Promise<unknown>;
}

export function OutingList({ outings, filter, authoring, onPull }: OutingListProps): ReactElement {
  const list = useRef<FlashListRef<Outing>>(null);
  useScrollToTop(list);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [filter]);
  return (
    <FlashList
      ref={list}
      data={outings}
      extraData={filter}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <View className="px-4 pb-3">
          <OutingCard outing={item} filter={filter} />
        </View>
      )}
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<PullToRefresh onPull={onPull} />}
      ListFooterComponent={
        <Button role="link" weight="text" className="mx-4 mb-4" {...authoring} />
      }
    />
  );
}
