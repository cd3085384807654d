import { LIMITS, type Author } from '@nature-guide/contract';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { QueryList } from '@/components/shared/QueryList';
import { Avatar } from '@/components/shared/Avatar';
import { SearchField } from '@/components/shared/SearchField';
import { Card, SwitchRow, AppText, type EmptyStateProps } from '@/components/ui';
import { useAccountAction } from '@/hooks/useAccountAction';
import { setBadge, usePeopleSearch } from '@/hooks/useModeration';

const NOBODY: EmptyStateProps = {
  glyph: SearchX,
  tone: 'faded',
  title: 'Nobody found',
  message: 'Try part of a name, or the profile ID from their Settings.',
};

const ROLE_WORDS = { explorer: 'Explorer', naturalist: 'Naturalist', moderator: 'Moderator' };
/** Names are not unique. This much of an id tells two people apart. */
const SHORT_ID_LENGTH = 8;

function PersonCard({ person }: { person: Author }): ReactElement {
  const { id, displayName, role } = person;
  const { run, running } = useAccountAction(setBadge);
  const shortId = id.slice(0, SHORT_ID_LENGTH);
  const isModerator = role === 'moderator';
  return (
    <Card className="flex-row items-center py-1 pl-3">
      <Avatar person={person} />
      <SwitchRow
        title={displayName}
        detail={`${ROLE_WORDS[role]} · ${shortId}`}
        aria-label={`Naturalist badge for ${displayName}, ${role}, ID ${shortId}`}
        value={running?.naturalist ?? role === 'naturalist'}
        onChange={(naturalist) => run({ id, naturalist })}
        disabled={isModerator || running !== undefined}
        className="flex-1"
        {...(isModerator && { trailing: null })}
      />
    </Card>
  );
}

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
