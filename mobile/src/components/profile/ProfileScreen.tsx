import type { Profile } from '@nature-guide/contract';
import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Heart from 'lucide-react-native/icons/heart';
import Settings from 'lucide-react-native/icons/settings';
import Shield from 'lucide-react-native/icons/shield';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { SignInNeeded } from '@/components/account/SignInNeeded';
import { QueueBanner } from '@/components/moderation/QueueBanner';
import { SuspendedBanner } from '@/components/moderation/SuspendedBanner';
import { YearListLink } from '@/components/species/YearScreen';
import { PostFeed } from '@/components/stream/PostFeed';
import { IconButton, Segments, TabScreen, type EmptyStateProps, Pinned } from '@/components/ui';
import { useSession } from '@/store/session';
import { GuestInvitation } from './GuestInvitation';
import { ProfileHeader } from './ProfileHeader';
import { TakenList } from './TakenList';

const SEGMENTS = [
  { value: 'taken', label: 'Taken' },
  { value: 'mine', label: 'My posts' },
  { value: 'liked', label: 'Liked' },
] as const;

const EMPTY_FEEDS: Record<'mine' | 'liked', EmptyStateProps> = {
  mine: {
    glyph: Camera,
    title: 'No posts yet',
    message: 'Your sightings and questions will gather here.',
    action: { label: 'Share a sighting', onPress: () => router.navigate('/compose') },
  },
  liked: {
    glyph: Heart,
    tone: 'berry',
    title: 'Nothing liked yet',
    message: 'Tap the heart on a post to find it here again.',
    action: { label: 'Go to the stream', onPress: () => router.navigate('/') },
  },
};

function ProfileTabs(): ReactElement {
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]['value']>('taken');
  return (
    <>
      <View className="px-4 pb-3">
        <Segments options={SEGMENTS} value={segment} onChange={setSegment} />
      </View>
      {segment === 'taken' ? (
        <TakenList />
      ) : (
        <PostFeed
          key={segment}
          scope={{ filter: segment }}
          header={segment === 'mine' ? <YearListLink /> : undefined}
          empty={EMPTY_FEEDS[segment]}
        />
      )}
    </>
  );
}

function OwnProfile({ profile }: { profile: Profile }): ReactElement {
  const isSignedIn = useSession(({ token }) => token !== null);
  return (
    <>
      <Pinned>
        <View className="px-4 pb-4">
          <ProfileHeader profile={profile} />
        </View>
        <SuspendedBanner />
        <QueueBanner />
      </Pinned>
      {isSignedIn ? <ProfileTabs /> : <SignInNeeded subject="your outings, posts and likes" />}
    </>
  );
}

export function ProfileScreen(): ReactElement {
  const profile = useSession((session) => session.profile);
  const actions = (
    <>
      {profile?.role === 'moderator' && (
        <IconButton
          raised
          glyph={Shield}
          label="Moderation"
          onPress={() => router.navigate('/moderation')}
        />
      )}
      <IconButton
        raised
        glyph={Settings}
        label="Settings"
        onPress={() => router.navigate('/settings')}
      />
    </>
  );
  return (
    <TabScreen title="Profile" actions={actions}>
      {profile ? <OwnProfile key={profile.id} profile={profile} /> : <GuestInvitation />}
    </TabScreen>
  );
}
