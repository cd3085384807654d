import {
  CRITTERS,
  TEXT_RULES,
  textProblem,
  type Critter,
  type Profile,
  type ProfileChanges,
} from '@nature-guide/contract';
import { router, useLocalSearchParams } from 'expo-router';
import User from 'lucide-react-native/icons/user';
import { useEffect, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { PhotoSourceButtons } from '@/components/compose/PhotoSourceButtons';
import { Avatar } from '@/components/shared/Avatar';
import { CRITTER_PORTRAITS } from '@/components/shared/critters';
import { Blank, Button, Field, Screen, Tap, Words } from '@/components/ui';
import { usePhotoPicking } from '@/hooks/usePhotoPicking';
import { usePhotoUri } from '@/hooks/usePhotoUri';
import { uploadPhoto } from '@/lib/photos/upload';
import { askToConfirm } from '@/store/confirmation';
import { api, updateOwnProfile, useSession } from '@/store/session';
import type { SignInOrigin } from '@/store/signIn';
import { resumeHeldAction, withAccount } from '@/store/signInGate';
import { goBack } from '@/utils/navigation';

const AVATAR_EDGE_PIXELS = 512;

/** Null keeps the avatar that the profile has. */
type Choice = { critter: Critter } | { photoName: string } | null;

async function saveProfile(displayName: string, choice: Choice): Promise<void> {
  const client = api();
  const changes: ProfileChanges = { displayName };
  if (choice && 'critter' in choice) {
    Object.assign(changes, { avatarKind: 'preset', avatarPresetId: choice.critter });
  } else if (choice) {
    Object.assign(changes, {
      avatarKind: 'photo',
      avatarUrl: await uploadPhoto(client, choice.photoName),
    });
  }
  updateOwnProfile((await client.patch<Profile>('/me', changes)).data);
}

function CritterGrid({
  chosen,
  onChoose,
}: {
  chosen: Critter | null;
  onChoose: (critter: Critter) => void;
}): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label="Critters"
      className="flex-row flex-wrap justify-between gap-y-2"
    >
      {CRITTERS.map((critter) => (
        <Tap
          key={critter}
          role="radio"
          aria-checked={critter === chosen}
          onPress={() => onChoose(critter)}
          className="min-w-[25%] items-center gap-0.5"
        >
          <View
            className={`rounded-full border-2 p-0.5 ${critter === chosen ? 'border-fern' : 'border-transparent'}`}
          >
            <Avatar
              person={{ avatarKind: 'preset', avatarPresetId: critter, avatarUrl: null }}
              size={64}
            />
          </View>
          <Words
            kind={critter === chosen ? 'smallLabel' : 'small'}
            tone={critter === chosen ? 'fern' : 'faded'}
          >
            {CRITTER_PORTRAITS[critter].name}
          </Words>
        </Tap>
      ))}
    </View>
  );
}

/** `from` is set on a first sign-in, and says where to go on to. */
function AvatarForm({ profile, from }: { profile: Profile; from?: SignInOrigin }): ReactElement {
  const startingName = from ? '' : profile.displayName;
  const [name, setName] = useState(startingName);
  const [choice, setChoice] = useState<Choice>(null);
  const [hasTriedToSave, setHasTriedToSave] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const [usesPhoto, setUsesPhoto] = useState(false);
  const picker = usePhotoPicking((photo) => setChoice({ photoName: photo.name }), {
    edgePixels: AVATAR_EDGE_PIXELS,
  });
  const photoUri = usePhotoUri(choice && 'photoName' in choice ? choice.photoName : null);
  const problem = textProblem(name, TEXT_RULES.displayName);

  const shown: Profile = { ...profile };
  if (choice && 'critter' in choice)
    Object.assign(shown, { avatarKind: 'preset', avatarPresetId: choice.critter });
  else if (photoUri) Object.assign(shown, { avatarKind: 'photo', avatarUrl: photoUri });

  const leave = (): void => (from === 'welcome' ? router.replace('/explore') : goBack());
  const leaveUnsaved = async (): Promise<void> => {
    const isUntouched = name === startingName && !choice;
    const question = {
      title: 'Leave without saving?',
      message: 'Your name and avatar stay as they were.',
      action: 'Leave',
    };
    if (isUntouched || (await askToConfirm(question))) leave();
  };
  const save = (): void => {
    setHasTriedToSave(true);
    if (problem) return;
    withAccount('expired', async () => {
      setIsSaving(true);
      await saveProfile(name, choice).finally(() => setIsSaving(false));
      leave();
    });
  };

  return (
    <Screen
      title={from ? 'Make it yours' : 'Edit profile'}
      leave="close"
      onLeave={() => void leaveUnsaved()}
      footer={<Button label="Save" busy={isSaving} onPress={save} />}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-6 px-4 pb-6 pt-2"
      >
        <View className="items-center">
          <Avatar person={shown} size={112} label="Your avatar" />
        </View>
        <View className="gap-2">
          <Words kind="label">Display name</Words>
          <Field
            label="Display name"
            placeholder="What should people call you?"
            autoComplete="nickname"
            autoCapitalize="words"
            returnKeyType="done"
            value={name}
            onChangeText={setName}
            problem={hasTriedToSave ? problem : null}
          />
          <Words kind="small" tone="faded">
            Everyone can see it. A nickname is fine.
          </Words>
        </View>
        <View className="gap-3">
          <Words kind="label">Pick a critter</Words>
          <CritterGrid
            chosen={shown.avatarKind === 'preset' ? shown.avatarPresetId : null}
            onChoose={(critter) => setChoice({ critter })}
          />
          {usesPhoto ? (
            <PhotoSourceButtons picker={picker} limit={1} />
          ) : (
            <Button
              weight="outline"
              glyph={User}
              label="Use my photo"
              onPress={() => setUsesPhoto(true)}
            />
          )}
        </View>
      </ScrollView>
    </Screen>
  );
}

export function AvatarScreen(): ReactElement {
  const { from } = useLocalSearchParams<{ from?: SignInOrigin }>();
  const profile = useSession((session) => session.profile);
  // However this screen is left, the action that led to signing in is then carried out.
  useEffect(() => (from === 'prompt' ? resumeHeldAction : undefined), [from]);
  if (profile) return <AvatarForm key={profile.id} profile={profile} from={from} />;
  return (
    <Screen title="Edit profile">
      <Blank
        glyph={User}
        title="You are browsing as a guest"
        action={{ label: 'Sign in', onPress: () => router.replace('/welcome') }}
      />
    </Screen>
  );
}
