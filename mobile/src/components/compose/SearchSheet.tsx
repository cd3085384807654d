import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { UseQueryResult } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ListPlaceholder } from '@/components/shared/ListPlaceholder';
import { SearchField } from '@/components/shared/SearchField';
import { Icon, Row, Sheet, type EmptyStateProps } from '@/components/ui';

export interface Choice {
  id: string;
  title: string;
  detail: string;
}

export type Advice = Pick<EmptyStateProps, 'message' | 'action'>;

interface SearchSheetProps {
  /** What is chosen, as in "Choose an outing", "Search outings" and "No outing". */
  words: { title: string; plural: string; none: string };
  query: UseQueryResult;
  /** The best match first. */
  choicesFor: (search: string) => Choice[];
  /** What to offer when nothing is found, in place of trying another word. */
  adviceFor?: (search: string) => Advice;
  selectedId: string | undefined;
  onPick: (choice: Choice | null) => void;
  onClose: () => void;
}

/** A searchable list from which one thing, or nothing, is chosen. Choosing closes it. */
export function SearchSheet({
  words,
  query,
  choicesFor,
  adviceFor,
  selectedId,
  onPick,
  onClose,
}: SearchSheetProps): ReactElement {
  const [search, setSearch] = useState('');
  const list = useRef<FlashListRef<Choice>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [search]);

  function pick(choice: Choice | null): void {
    onPick(choice);
    onClose();
  }

  return (
    <Sheet tall title={words.title} onClose={onClose}>
      <View className="px-4 pb-2">
        <SearchField
          label={`Search ${words.plural}`}
          placeholder={`Search ${words.plural}`}
          value={search}
          onChangeText={setSearch}
        />
      </View>
      {selectedId ? (
        <Row
          glyph={X}
          title={words.none}
          trailing={null}
          onPress={() => pick(null)}
          className="mx-1"
        />
      ) : null}
      <FlashList
        ref={list}
        data={choicesFor(search)}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => (
          <Row
            title={item.title}
            detail={item.detail}
            aria-label={item.id === selectedId ? `${item.title}, chosen` : undefined}
            trailing={item.id === selectedId ? <Icon glyph={Check} tone="fern" /> : null}
            onPress={() => pick(item)}
            className="mx-1"
          />
        )}
        ListEmptyComponent={
          <ListPlaceholder
            subject={words.plural}
            query={query}
            empty={{
              glyph: Search,
              tone: 'faded',
              title: `No ${words.plural} found`,
              message: 'Try another word.',
              ...adviceFor?.(search),
            }}
          />
        }
      />
    </Sheet>
  );
}
