import { TEXT_RULES, textProblem, type Critter, type Profile } from '@nature-guide/contract';
import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import User from 'lucide-react-native/icons/user';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { PhotoSourceButtons } from '@/components/compose/PhotoSourceButtons';
import { Avatar } from '@/components/shared/Avatar';
import { Button, Field, FormScroll, Screen, AppText } from '@/components/ui';
import { useAccountAction } from '@/hooks/useAccountAction';
import { usePhotoPicking } from '@/hooks/usePhotoPicking';
import { usePhotoUri } from '@/hooks/usePhotoUri';
import type { Account } from '@/runtime/account';
import { askToConfirm } from '@/runtime/screen';
import { updateOwnProfile } from '@/runtime/session';
import { resumeAfterSignIn } from '@/runtime/signInGate';
import { useSession } from '@/store/session';
import { goBack } from '@/utils/navigation';
import { CritterGrid } from './CritterGrid';
import type { SignInOrigin } from './signIn';
import { SignInNeeded } from './SignInNeeded';

const AVATAR_EDGE_PIXELS = 512;

/** With neither, the profile keeps the avatar that it has. */
interface Choice {
  critter?: Critter;
  photoName?: string;
}

function avatarFields(critter?: Critter, photoUrl?: string | null): Partial<Profile> {
  if (critter) return { avatarKind: 'preset', avatarPresetId: critter };
  return photoUrl ? { avatarKind: 'photo', avatarUrl: photoUrl } : {};
}

async function saveProfile(
  { api }: Account,
  displayName: string,
  { critter, photoName }: Choice,
): Promise<void> {
  const photoUrl = photoName && (await api.uploadPhoto(photoName));
  const changes = { displayName, ...avatarFields(critter, photoUrl) };
  updateOwnProfile(await api.updateOwnProfile(changes));
}

/** `from` is set on a first sign-in, and says where to go on to. */
function AvatarForm({ profile, from }: { profile: Profile; from?: SignInOrigin }): ReactElement {
  const startingName = from ? '' : profile.displayName;
  const [name, setName] = useState(startingName);
  const [choice, setChoice] = useState<Choice>({});
  const [hasTriedToSave, setHasTriedToSave] = useState(false);
  const [usesPhoto, setUsesPhoto] = useState(false);
  const picker = usePhotoPicking((photo) => setChoice({ photoName: photo.name }), {
    edgePixels: AVATAR_EDGE_PIXELS,
  });
  const photoUri = usePhotoUri(choice.photoName ?? null);
  const problem = textProblem(name, TEXT_RULES.displayName);

  const shown = { ...profile, ...avatarFields(choice.critter, photoUri) };

  const leave = (): void => (from === 'welcome' ? router.replace('/explore') : goBack());
  const navigation = useNavigation();
  const saving = useAccountAction(async (account, displayName: string) => {
    await saveProfile(account, displayName, choice);
    // A slow answer may come after the person has moved on.
    if (navigation.isFocused()) leave();
  });
  const isSaving = saving.isRunning;
  const leaveUnsaved = async (): Promise<void> => {
    const isUntouched = name === startingName && !choice.critter && !choice.photoName;
    const question = {
      title: 'Leave without saving?',
      message: 'Your name and avatar stay as they were.',
      action: 'Leave',
    };
    if (isUntouched || isSaving || (await askToConfirm(question))) leave();
  };
  const save = (): void => {
    setHasTriedToSave(true);
    if (!problem) saving.run(name);
  };

  return (
    <Screen
      title={from ? 'Make it yours' : 'Edit profile'}
      leave="close"
      onLeave={() => void leaveUnsaved()}
      footer={<Button label="Save" busy={isSaving} onPress={save} />}
    >
      <FormScroll contentContainerClassName="gap-6 px-4 pb-6 pt-2">
        <View className="items-center">
          <Avatar person={shown} size={112} label="Your avatar" />
        </View>
        <View className="gap-2">
          <AppText kind="label">Display name</AppText>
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
          <AppText kind="small" tone="faded">
            Everyone can see it. A nickname is fine.
          </AppText>
        </View>
        <View className="gap-3">
          <AppText kind="label">Pick a critter</AppText>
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
      </FormScroll>
    </Screen>
  );
}

export function AvatarScreen(): ReactElement {
  const { from } = useLocalSearchParams<{ from?: SignInOrigin }>();
  const profile = useSession((session) => session.profile);
  // However this screen is left, the action that led to signing in is then carried out.
  useEffect(() => (from === 'prompt' ? resumeAfterSignIn : undefined), [from]);
  if (profile) return <AvatarForm key={profile.id} profile={profile} from={from} />;
  return (
    <Screen title="Edit profile">
      <SignInNeeded subject="your name and avatar" />
    </Screen>
  );
}
