import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PullToRefresh } from '@/components/shared/PullToRefresh';
import { Blank, Bones, LoadFailure, RowBones, type BlankProps } from '@/components/ui';

interface QueryListProps<Item> {
  /** Completes "Loading …" and "Could not load …". */
  subject: string;
  query: { data: Item[] | undefined; error: unknown; refetch: () => Promise<unknown> };
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  empty: BlankProps;
  footer?: ReactElement;
  onEndReached?: () => void;
}

/** A list from the server, with its loading, failed and empty states. */
export function QueryList<Item>({
  subject,
  query: { data, error, refetch },
  keyOf,
  renderItem,
  empty,
  footer,
  onEndReached,
}: QueryListProps<Item>): ReactElement {
  const placeholder = (): ReactElement => {
    if (error) return <LoadFailure subject={subject} error={error} onRetry={refetch} />;
    if (data) return <Blank {...empty} />;
    return (
      <View className="p-4">
        <Bones label={`Loading ${subject}`}>
          <RowBones />
          <RowBones />
          <RowBones />
        </Bones>
      </View>
    );
  };
  return (
    <FlashList
      data={data}
      keyExtractor={keyOf}
      // The key keeps a recycled row from inheriting another's request.
      renderItem={({ item }) => (
        <View key={keyOf(item)} className="px-4 pb-3">
          {renderItem(item)}
        </View>
      )}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={onEndReached}
      refreshControl={<PullToRefresh onPull={refetch} />}
      ListFooterComponent={data?.length ? footer : placeholder()}
    />
  );
}
