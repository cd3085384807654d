import { LIMITS } from '@nature-guide/contract';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { QueryList } from '@/components/shared/QueryList';
import { SearchField } from '@/components/shared/SearchField';
import { AppText, type EmptyStateProps } from '@/components/ui';
import { usePeopleSearch } from '@/hooks/useModeration';
import { PersonCard } from './PersonCard';

const NOBODY: EmptyStateProps = {
  glyph: SearchX,
  tone: 'faded',
  title: 'Nobody found',
  message: 'Try part of a name, or the profile ID from their Settings.',
};

export function PeopleSearch(): ReactElement {
  const [search, setSearch] = useState('');
  const query = usePeopleSearch(search);
  const isCutShort = query.data?.length === LIMITS.maxPageSize;
  return (
    <>
      <View className="gap-2 px-4 pb-2">
        <SearchField
          label="Search people"
          placeholder="Name or profile ID"
          value={search}
          onChangeText={setSearch}
        />
        <AppText kind="small" tone="faded" className="px-1">
          The switch gives the naturalist badge.
        </AppText>
      </View>
      <QueryList
        subject="people"
        query={query}
        keyOf={({ id }) => id}
        renderItem={(person) => <PersonCard person={person} />}
        empty={NOBODY}
        footer={
          isCutShort ? (
            <AppText kind="small" tone="faded" className="px-4 pb-6 text-center">
              These are the first {LIMITS.maxPageSize}. Type more to narrow them down.
            </AppText>
          ) : undefined
        }
      />
    </>
  );
}
