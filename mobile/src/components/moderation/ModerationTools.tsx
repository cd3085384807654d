import { AUTHOR_PAGES } from '@nature-guide/contract';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Route from 'lucide-react-native/icons/route';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Icon, Row, Segments, Pinned } from '@/components/ui';
import { useQueueCounts } from '@/hooks/useModeration';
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

export default function ModerationTools({ report }: { report?: string }): ReactElement {
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]['value']>('open');
  if (report) return <ReportedThread targetId={report} />;
  return (
    <>
      <View className="px-4 pb-3 pt-1">
        <Segments options={SEGMENTS} value={segment} onChange={setSegment} />
      </View>
      {segment === 'open' && (
        <Pinned>
          <ProposalsRow />
        </Pinned>
      )}
      {segment === 'people' ? <PeopleSearch /> : <ReportedList key={segment} state={segment} />}
    </>
  );
}
