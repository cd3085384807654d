import { nameProblem, type Critter, type Profile } from '@nature-guide/contract';
import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import User from 'lucide-react-native/icons/user';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { PhotoMessages, PhotoSourceButtons } from '@/components/compose/PhotoSourceButtons';
import { Avatar } from '@/components/shared/Avatar';
import { Button, Field, FormScroll, Screen, AppText } from '@/components/ui';
import { useAccountAction } from '@/hooks/useAccountAction';
import { useDraft } from '@/hooks/useDraft';
import { usePhotoPicking } from '@/hooks/usePhotoPicking';
import { useShownPhotos } from '@/hooks/useShownPhotos';
import { hasStatus, messageOf } from '@/lib/api/client';
import type { ContentDraft, Writing } from '@/lib/outbox';
import type { Account } from '@/runtime/account';
import { whenPhotosAreIn } from '@/runtime/photoIntake';
import { askToConfirm } from '@/runtime/screen';
import { updateOwnProfile } from '@/runtime/session';
import { resumeAfterSignIn } from '@/runtime/signInGate';
import { replaceDraft } from '@/runtime/writing';
import { useSession } from '@/store/session';
import { goBack } from '@/utils/navigation';
import { CritterGrid } from './CritterGrid';
import type { SignInOrigin } from './signIn';
import { SignInNeeded } from './SignInNeeded';

/** Holds the photo that was picked. */
const AVATAR_DRAFT = { name: 'avatar', blank: { text: '', photos: [] } };

/** With neither, the profile keeps the avatar that it has. */
function avatarFields(critter?: Critter, photoUrl?: string): Partial<Profile> {
  if (photoUrl) return { avatarKind: 'photo', avatarUrl: photoUrl };
  return critter ? { avatarKind: 'preset', avatarPresetId: critter } : {};
}

async function saveProfile(
  account: Account,
  displayName: string,
  critter?: Critter,
): Promise<void> {
  await whenPhotosAreIn(account, AVATAR_DRAFT.name);
  const photo = account.drafts.get<ContentDraft>(AVATAR_DRAFT.name)?.value?.content.photos[0];
  const photoUrl = photo && (await account.api.uploadPhoto(photo.name));
  const changes = { displayName, ...avatarFields(critter, photoUrl) };
  updateOwnProfile(await account.api.updateOwnProfile(changes));
  await replaceDraft(account, AVATAR_DRAFT.name, null);
}

/** `from` is set on a first sign-in, and says where to go on to. */
function AvatarForm({ profile, from }: { profile: Profile; from?: SignInOrigin }): ReactElement {
  const startingName = from ? '' : profile.displayName;
  const [name, setName] = useState(startingName);
  const [critter, setCritter] = useState<Critter>();
  const [hasTriedToSave, setHasTriedToSave] = useState(false);
  const [usesPhoto, setUsesPhoto] = useState(false);
  const draft = useDraft<Writing>(AVATAR_DRAFT);
  const picker = usePhotoPicking({ ...AVATAR_DRAFT, use: 'avatar' });
  const [photo] = useShownPhotos(draft.stored?.content.photos);
  const [refusals, setRefusals] = useState(new Map<string, string>());
  // A stored name stays, even one that would be refused today.
  const problem = name === profile.displayName ? null : (refusals.get(name) ?? nameProblem(name));

  const shown = { ...profile, ...avatarFields(critter, photo?.url) };

  const leave = (): void => (from === 'welcome' ? router.replace('/explore') : goBack());
  const navigation = useNavigation();
  const saving = useAccountAction(async (account, displayName: string) => {
    try {
      await saveProfile(account, displayName, critter);
    } catch (error) {
      if (!hasStatus(error, 400)) throw error;
      return setRefusals(new Map([[displayName, messageOf(error)]]));
    }
    // A slow answer may come after the person has moved on.
    if (navigation.isFocused()) leave();
  });
  const isSaving = saving.isRunning;
  const dropUnsavedPhoto = useEffectEvent(() => isSaving || draft.clear());
  useEffect(() => () => void dropUnsavedPhoto(), []);
  const leaveUnsaved = async (): Promise<void> => {
    const isUntouched = name === startingName && !critter && !photo && !picker.busy;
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
            onChoose={(chosen) => {
              setCritter(chosen);
              draft.clear();
            }}
          />
          {usesPhoto ? (
            <PhotoSourceButtons picker={picker} />
          ) : (
            <Button
              weight="outline"
              glyph={User}
              label="Use my photo"
              onPress={() => setUsesPhoto(true)}
            />
          )}
          <PhotoMessages picker={picker} />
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
