import { AUTHOR_PAGES, SERVER_PAGES } from '@nature-guide/contract';
import { setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Ban from 'lucide-react-native/icons/ban';
import Leaf from 'lucide-react-native/icons/leaf';
import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Route from 'lucide-react-native/icons/route';
import Shield from 'lucide-react-native/icons/shield';
import Trash from 'lucide-react-native/icons/trash';
import User from 'lucide-react-native/icons/user';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { GoogleButton } from '@/components/account/GoogleButton';
import { Button, Card, Icon, Row, Screen, AppText, type Glyph } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useAccountAction } from '@/hooks/useAccountAction';
import { useAppConfig } from '@/hooks/useAppConfig';
import { openPage } from '@/lib/api/openPage';
import { deleteAccount, signOut } from '@/runtime/accountActions';
import { askToConfirm } from '@/runtime/screen';
import { useSession } from '@/store/session';
import { showToast } from '@/store/toast';
import { NotificationSwitch } from './NotificationSwitch';

function Group({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View className="gap-2">
      <AppText role="heading" aria-level={2} kind="smallLabel" tone="faded" className="px-1">
        {title}
      </AppText>
      <Card className="py-1">{children}</Card>
    </View>
  );
}

function LinkRow({ page, ...row }: { page: string; glyph: Glyph; title: string }): ReactElement {
  return (
    <Row
      {...row}
      role="link"
      trailing={<Icon glyph={ArrowUpRight} />}
      onPress={() => openPage(page)}
    />
  );
}

function ProfileId({ id }: { id: string }): ReactElement {
  const copy = async (): Promise<void> => {
    if (await setStringAsync(id)) showToast('Profile ID copied');
    else showToast('That did not copy. Try selecting the ID.', 'problem');
  };
  return (
    <View className="flex-row items-center gap-3 py-2 pl-3">
      <Icon glyph={User} size={22} />
      <View className="flex-1">
        <AppText kind="label">Profile ID</AppText>
        <AppText selectable kind="smallFigure" tone="faded">
          {id}
        </AppText>
      </View>
      <Button weight="text" label="Copy" aria-label="Copy profile ID" onPress={() => void copy()} />
    </View>
  );
}

const DELETION_QUESTION = {
  title: 'Delete your account?',
  message:
    'Your profile, posts, photos, comments, likes, list of outings and draft outings go for good. Outings that you published are retired, without your name and photos. This cannot be undone.',
  action: 'Delete my account',
};

function LeavingRows(): ReactElement {
  const account = useAccount();
  const deletion = useAccountAction(deleteAccount);
  const isDeleting = deletion.isRunning;
  const askToDelete = async (): Promise<void> => {
    if (await askToConfirm(DELETION_QUESTION)) deletion.run();
  };
  return (
    <Card className="py-1">
      <Row
        glyph={LogOut}
        title="Sign out"
        trailing={null}
        disabled={isDeleting}
        onPress={() => void signOut(account)}
      />
      <Row
        glyph={Trash}
        tone="berry"
        title={isDeleting ? 'Deleting your account…' : 'Delete account'}
        trailing={null}
        disabled={isDeleting}
        onPress={() => void askToDelete()}
      />
    </Card>
  );
}

export function SettingsScreen(): ReactElement {
  const profile = useSession((session) => session.profile);
  const { notifications } = useAccount();
  const authorSite = useAppConfig()?.authorSiteUrl ?? AUTHOR_PAGES.home;
  return (
    <Screen title="Settings">
      <ScrollView contentContainerClassName="gap-6 px-4 pb-6 pt-2">
        <Group title="Account">
          {profile ? (
            <>
              <ProfileId id={profile.id} />
              {notifications && <NotificationSwitch notifications={notifications} />}
              <Row
                glyph={Ban}
                title="Blocked people"
                onPress={() => router.navigate('/settings/blocked')}
              />
            </>
          ) : (
            <View className="gap-3 px-3 py-2">
              <AppText tone="faded">
                You are browsing as a guest. Sign in to manage or delete your account.
              </AppText>
              <GoogleButton origin="prompt" />
            </View>
          )}
        </Group>
        <Group title="Community">
          <LinkRow glyph={Route} title="Create your own outing" page={authorSite} />
          <LinkRow glyph={Leaf} title="Community rules" page={SERVER_PAGES.rules} />
          <LinkRow glyph={Shield} title="Child safety" page={SERVER_PAGES.childSafety} />
          <LinkRow glyph={Lock} title="Privacy" page={SERVER_PAGES.privacy} />
          <LinkRow glyph={MessageCircle} title="Contact" page={SERVER_PAGES.contact} />
        </Group>
        {profile && <LeavingRows />}
      </ScrollView>
    </Screen>
  );
}
