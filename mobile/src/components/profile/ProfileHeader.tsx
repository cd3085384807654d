import { shownName, type Profile } from '@nature-guide/contract';
import { router } from 'expo-router';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/shared/Avatar';
import { NaturalistBadge } from '@/components/shared/Byline';
import { CRITTER_PORTRAITS } from '@/components/shared/critters';
import { Badge, Button, AppText } from '@/components/ui';

export function RoleBadge({ role }: Pick<Profile, 'role'>): ReactElement | null {
  if (role === 'moderator') return <Badge glyph={Shield} label="Moderator" tone="river" />;
  return role === 'naturalist' ? <NaturalistBadge /> : null;
}

export function ProfileHeader({ profile }: { profile: Profile }): ReactElement {
  const { avatarKind, avatarPresetId, role, createdAt } = profile;
  const pictured =
    avatarKind === 'preset' && avatarPresetId ? CRITTER_PORTRAITS[avatarPresetId].name : 'photo';
  return (
    <View className="flex-row items-center gap-3">
      <Avatar person={profile} size={72} label={`Your avatar: ${pictured}`} />
      <View className="flex-1 items-start gap-1">
        <AppText
          role="heading"
          aria-level={2}
          kind="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
          className="max-w-full"
        >
          {shownName(profile)}
        </AppText>
        <RoleBadge role={role} />
        {role === 'explorer' && (
          <AppText kind="smallFigure" tone="faded" maxFontSizeMultiplier={1.4}>
            Joined{' '}
            {new Date(createdAt).toLocaleDateString('en-US', { month: 'short', year: 'numeric' })}
          </AppText>
        )}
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
