import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListPlaceholder, type ListPlaceholderProps } from './ListPlaceholder';
import { PullToRefresh } from './PullToRefresh';

export interface QueryListProps<Item> extends ListPlaceholderProps<Item[]> {
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
  onEndReached?: () => void;
}

/** A list from the server, with its loading, failed and empty states. */
export function QueryList<Item>({
  keyOf,
  renderItem,
  header,
  footer,
  onEndReached,
  ...placeholder
}: QueryListProps<Item>): ReactElement {
  const { data, refetch } = placeholder.query;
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
      ListHeaderComponent={header}
      ListFooterComponent={data?.length ? footer : <ListPlaceholder {...placeholder} />}
    />
  );
}
