import { shownName, type Author } from '@nature-guide/contract';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { SignInNeeded } from '@/components/account/SignInNeeded';
import { Avatar } from '@/components/shared/Avatar';
import { Button, Card, Screen, AppText, type EmptyStateProps } from '@/components/ui';
import { useAccountAction } from '@/hooks/useAccountAction';
import { unblock, useBlockedPeople } from '@/hooks/useBlocks';
import { useSession } from '@/store/session';
import { QueryList } from '@/components/shared/QueryList';

const NOBODY: EmptyStateProps = {
  glyph: Ban,
  tone: 'faded',
  title: 'Nobody is blocked',
  message: 'To block someone, open the menu on their post or comment.',
};

function BlockedCard({ person }: { person: Author }): ReactElement {
  const { run, running } = useAccountAction(unblock);
  return (
    <Card className="flex-row flex-wrap items-center justify-end gap-3 p-3">
      <Avatar person={person} />
      <AppText kind="label" className="min-w-[35%] flex-1">
        {shownName(person)}
      </AppText>
      <Button
        weight="outline"
        label="Unblock"
        aria-label={`Unblock ${shownName(person)}`}
        busy={running !== undefined}
        onPress={() => run(person)}
      />
    </Card>
  );
}

function BlockedList(): ReactElement {
  return (
    <QueryList
      subject="blocked people"
      query={useBlockedPeople()}
      keyOf={({ id }) => id}
      renderItem={(person) => <BlockedCard person={person} />}
      empty={NOBODY}
    />
  );
}

export function BlockedScreen(): ReactElement {
  const isSignedIn = useSession(({ token }) => token !== null);
  return (
    <Screen title="Blocked people">
      {isSignedIn ? <BlockedList /> : <SignInNeeded subject="the people you have blocked" />}
    </Screen>
  );
}
