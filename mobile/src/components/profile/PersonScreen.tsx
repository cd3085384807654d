import type { Author } from '@nature-guide/contract';
import { router } from 'expo-router';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/shared/Avatar';
import { PostFeed } from '@/components/stream/PostFeed';
import { AppText, EmptyState, Screen } from '@/components/ui';
import { usePerson } from '@/hooks/usePerson';
import { PersonName } from './PersonName';

const ROLE_NOTES = {
  explorer: 'Out exploring, like you.',
  naturalist: 'Answers questions, and names what people find.',
  moderator: 'Looks after the stream.',
};

const BACK_TO_STREAM = {
  glyph: Footprints,
  tone: 'faded',
  message: 'There is more to see in the stream.',
  action: { label: 'Go to the stream', onPress: () => router.dismissTo('/') },
} as const;

function PersonHeader({ person }: { person: Author }): ReactElement {
  return (
    <View className="flex-row items-center gap-3 px-4 pb-4 pt-1">
      <Avatar person={person} size={64} />
      <View className="flex-1 gap-1">
        <PersonName person={person} />
        <AppText kind="small" tone="faded">
          {ROLE_NOTES[person.role]}
        </AppText>
      </View>
    </View>
  );
}

export function PersonScreen({ profileId }: { profileId: string }): ReactElement {
  const { person, isGone } = usePerson(profileId);
  return (
    <Screen title="Posts">
      {isGone ? (
        <EmptyState title="This page is no longer available" {...BACK_TO_STREAM} />
      ) : (
        <PostFeed
          scope={{ filter: 'all', profileId }}
          header={person && <PersonHeader person={person} />}
          empty={{ title: 'No posts to show', ...BACK_TO_STREAM }}
        />
      )}
    </Screen>
  );
}
