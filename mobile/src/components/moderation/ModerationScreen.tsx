import { SERVER_PAGES } from '@nature-guide/contract';
import Shield from 'lucide-react-native/icons/shield';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { SignInNeeded } from '@/components/account/SignInNeeded';
import { EmptyState, Screen, Segments } from '@/components/ui';
import { useSession } from '@/store/session';
import { openPage } from '@/lib/api/openPage';
import { PeopleSearch } from './PeopleSearch';
import { ReportedList } from './ReportedList';

const SEGMENTS = [
  { value: 'open', label: 'Queue' },
  { value: 'actioned', label: 'Hidden' },
  { value: 'people', label: 'People' },
] as const;

function Tools(): ReactElement {
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]['value']>('open');
  const { profile, token } = useSession();
  if (!token) return <SignInNeeded subject="the queue, if you are a moderator" />;
  if (profile?.role !== 'moderator') {
    return (
      <EmptyState
        glyph={Shield}
        tone="faded"
        title="For moderators only"
        message="To report a post or comment, open its menu."
        action={{ label: 'Read the community rules', onPress: () => openPage(SERVER_PAGES.rules) }}
      />
    );
  }
  return (
    <>
      <View className="px-4 pb-3 pt-1">
        <Segments options={SEGMENTS} value={segment} onChange={setSegment} />
      </View>
      {segment === 'people' ? <PeopleSearch /> : <ReportedList key={segment} state={segment} />}
    </>
  );
}

export function ModerationScreen(): ReactElement {
  return (
    <Screen title="Moderation">
      <Tools />
    </Screen>
  );
}
