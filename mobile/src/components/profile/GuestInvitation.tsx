import type { Critter } from '@nature-guide/contract';
import Camera from 'lucide-react-native/icons/camera';
import Footprints from 'lucide-react-native/icons/footprints';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { GoogleButton } from '@/components/account/GoogleButton';
import { Avatar } from '@/components/shared/Avatar';
import { Card, Icon, AppText } from '@/components/ui';

const GREETERS: Critter[] = ['heron', 'otter', 'owl'];

const REASONS_TO_JOIN = [
  { glyph: Footprints, tone: 'river', text: 'List the outings you have taken' },
  { glyph: Camera, tone: 'fern', text: 'Post photos, and ask local naturalists what you saw' },
  { glyph: Heart, tone: 'berry', text: 'Come back to the posts you liked' },
] as const;

export function GuestInvitation(): ReactElement {
  return (
    <ScrollView contentContainerClassName="px-4 pb-6 pt-1">
      <Card className="gap-4 p-6">
        <View className="flex-row items-center justify-center gap-2">
          {GREETERS.map((critter, index) => (
            <Avatar
              key={critter}
              person={{ avatarKind: 'preset', avatarPresetId: critter, avatarUrl: null }}
              size={index === 1 ? 96 : 64}
            />
          ))}
        </View>
        <AppText role="heading" aria-level={2} kind="title" className="text-center">
          Start your field journal
        </AppText>
        <View className="mb-2 gap-3">
          {REASONS_TO_JOIN.map(({ glyph, tone, text }) => (
            <View key={text} className="flex-row items-center gap-3">
              <Icon glyph={glyph} tone={tone} size={22} />
              <AppText className="flex-1">{text}</AppText>
            </View>
          ))}
        </View>
        <GoogleButton origin="prompt" />
        <AppText kind="small" tone="faded" className="text-center">
          You pick your own name and critter. We never keep your email address.
        </AppText>
      </Card>
    </ScrollView>
  );
}
