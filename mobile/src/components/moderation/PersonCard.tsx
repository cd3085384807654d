import { shortId, shownName, type ModeratedProfile } from '@nature-guide/contract';
import Ban from 'lucide-react-native/icons/ban';
import EyeOff from 'lucide-react-native/icons/eye-off';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/shared/Avatar';
import { Badge, Button, Card, IconButton, SwitchRow } from '@/components/ui';
import { useAccountAction } from '@/hooks/useAccountAction';
import { setBadge, setSuspension } from '@/hooks/useModeration';
import { askToSuspend } from './SuspendDialog';

const ROLE_WORDS = { explorer: 'Explorer', naturalist: 'Naturalist', moderator: 'Moderator' };

function Suspension({ person }: { person: ModeratedProfile }): ReactElement {
  const { id, hideAll } = person;
  const { run, running } = useAccountAction(setSuspension);
  return (
    <View className="gap-2.5 px-3 pb-2">
      <View className="flex-row flex-wrap gap-2">
        <Badge glyph={Ban} label="Suspended" tone="berry" />
        {hideAll && <Badge glyph={EyeOff} label="All they wrote is hidden" tone="faded" />}
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          weight="outline"
          label="Lift suspension"
          aria-label={`Lift suspension of ${shownName(person)}`}
          className="grow"
          busy={running?.suspended === false}
          onPress={() => run({ id, suspended: false })}
        />
        {!hideAll && (
          <Button
            weight="outline"
            tone="berry"
            label="Hide all"
            aria-label={`Hide all that ${shownName(person)} wrote`}
            className="grow"
            busy={running?.hideAll}
            onPress={() => run({ id, suspended: true, hideAll: true })}
          />
        )}
      </View>
    </View>
  );
}

export function PersonCard({ person }: { person: ModeratedProfile }): ReactElement {
  const { id, role, suspended, hideAll } = person;
  const { run, running } = useAccountAction(setBadge);
  const name = shownName(person);
  const isModerator = role === 'moderator';
  return (
    <Card className="py-1">
      <View className="flex-row items-center pl-3">
        <Avatar person={hideAll ? { ...person, avatarUrl: null } : person} />
        <SwitchRow
          title={name}
          detail={`${ROLE_WORDS[role]} · ${shortId(id)}`}
          aria-label={`Naturalist badge for ${name}, ${role}, ID ${shortId(id)}`}
          value={running?.naturalist ?? role === 'naturalist'}
          onChange={(naturalist) => run({ id, naturalist })}
          disabled={isModerator || running !== undefined}
          className={`flex-1 ${suspended ? 'mr-11' : ''}`}
          {...(isModerator && { trailing: null })}
        />
        {!isModerator && !suspended && (
          <IconButton
            glyph={UserX}
            label={`Suspend ${name}`}
            className="-ml-1 mr-1"
            onPress={() => askToSuspend(person)}
          />
        )}
      </View>
      {suspended && <Suspension person={person} />}
    </Card>
  );
}
