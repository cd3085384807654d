import type { Profile } from '@nature-guide/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/shared/Avatar';
import { CRITTER_PORTRAITS } from '@/components/shared/critters';
import { Button, AppText } from '@/components/ui';
import { PersonName } from './PersonName';

export function ProfileHeader({ profile }: { profile: Profile }): ReactElement {
  const { avatarKind, avatarPresetId, createdAt } = profile;
  const pictured =
    avatarKind === 'preset' && avatarPresetId ? CRITTER_PORTRAITS[avatarPresetId].name : 'photo';
  return (
    <View className="flex-row items-center gap-3">
      <Avatar person={profile} size={64} label={`Your avatar: ${pictured}`} />
      <View className="flex-1 gap-1">
        <PersonName person={profile} />
        <AppText kind="smallFigure" tone="faded">
          Joined{' '}
          {new Date(createdAt).toLocaleDateString('en-US', { month: 'short', year: 'numeric' })}
        </AppText>
      </View>
      <Button
        weight="outline"
        label="Edit"
        aria-label="Edit profile"
        className="bg-paper"
        onPress={() => router.navigate('/avatar')}
      />
    </View>
  );
}
