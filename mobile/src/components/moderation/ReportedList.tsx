import type { Decision } from '@nature-guide/contract';
import Check from 'lucide-react-native/icons/check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { PagedList } from '@/components/shared/PagedList';
import type { EmptyStateProps } from '@/components/ui';
import { useReportedItems } from '@/hooks/useModeration';
import type { ReportState } from '@/lib/api/endpoints';
import { ReportedCard } from './ReportedCard';

const LISTS: Record<
  ReportState,
  { decisions: Decision[]; endNote: string; empty: EmptyStateProps }
> = {
  open: {
    decisions: ['dismiss', 'hide'],
    endNote: 'That is the whole queue.',
    empty: {
      glyph: Check,
      title: 'Nothing to review',
      message: 'Reported posts and comments wait here.',
    },
  },
  actioned: {
    decisions: ['restore'],
    endNote: 'Nothing else is hidden.',
    empty: {
      glyph: EyeOff,
      tone: 'faded',
      title: 'Nothing is hidden',
      message: 'What moderators hide is kept here, and can be restored.',
    },
  },
};

export function ReportedList({ state }: { state: ReportState }): ReactElement {
  const query = useReportedItems(state);
  const { decisions, endNote, empty } = LISTS[state];
  return (
    <PagedList
      subject="reports"
      query={query}
      keyOf={({ targetId }) => targetId}
      renderItem={(item) => <ReportedCard item={item} decisions={decisions} />}
      empty={empty}
      endNote={endNote}
    />
  );
}
