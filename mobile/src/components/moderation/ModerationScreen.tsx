import { AUTHOR_PAGES, SERVER_PAGES } from '@nature-guide/contract';
import { useLocalSearchParams } from 'expo-router';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Route from 'lucide-react-native/icons/route';
import Shield from 'lucide-react-native/icons/shield';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { SignInNeeded } from '@/components/account/SignInNeeded';
import { Card, EmptyState, Icon, Row, Screen, Segments } from '@/components/ui';
import { useQueueCounts } from '@/hooks/useModeration';
import { useSession } from '@/store/session';
import { openPage } from '@/lib/api/openPage';
import { PeopleSearch } from './PeopleSearch';
import { ReportedList } from './ReportedList';
import { ReportedThread } from './ReportedThread';

const SEGMENTS = [
  { value: 'open', label: 'Queue' },
  { value: 'actioned', label: 'Hidden' },
  { value: 'people', label: 'People' },
] as const;

function ProposalsRow(): ReactElement {
  const { submittedProposals } = useQueueCounts();
  return (
    <Card className="mx-4 mb-3">
      <Row
        role="link"
        glyph={Route}
        tone="river"
        title="Proposed outings"
        detail={`${submittedProposals || 'None'} waiting on the authors’ site`}
        trailing={<Icon glyph={ArrowUpRight} />}
        onPress={() => openPage(AUTHOR_PAGES.review)}
      />
    </Card>
  );
}

function Tools({ report }: { report?: string }): ReactElement {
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
  if (report) return <ReportedThread targetId={report} />;
  return (
    <>
      <View className="px-4 pb-3 pt-1">
        <Segments options={SEGMENTS} value={segment} onChange={setSegment} />
      </View>
      {segment === 'open' && <ProposalsRow />}
      {segment === 'people' ? <PeopleSearch /> : <ReportedList key={segment} state={segment} />}
    </>
  );
}

export function ModerationScreen(): ReactElement {
  const { report } = useLocalSearchParams<{ report?: string }>();
  return (
    <Screen title={report ? 'Around the report' : 'Moderation'}>
      <Tools report={report} />
    </Screen>
  );
}
