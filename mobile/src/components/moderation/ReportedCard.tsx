import {
  shownName,
  type Decision,
  type ReportedContent,
  type ReportedItem,
} from '@nature-guide/contract';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import UserX from 'lucide-react-native/icons/user-x';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { Byline } from '@/components/shared/Byline';
import { FoldedText } from '@/components/shared/FoldedText';
import { PhotoGrid } from '@/components/shared/PhotoGrid';
import { Badge, Button, Card, IconButton, AppText } from '@/components/ui';
import { useAccountAction } from '@/hooks/useAccountAction';
import { useNow } from '@/hooks/useNow';
import { decide } from '@/hooks/useModeration';
import { REASON_WORDS } from '@/utils/reportReasons';
import { counted, timeAgo } from '@/utils/wording';
import { askToSuspend } from './SuspendDialog';

const BUTTONS: Record<Decision, Omit<ComponentProps<typeof Button>, 'onPress'>> = {
  dismiss: { label: 'Dismiss', weight: 'outline' },
  hide: { label: 'Hide', tone: 'berry' },
  restore: { label: 'Restore', weight: 'outline' },
};

function Edit({ title, text, photos }: ReportedContent & { title: string }): ReactElement {
  return (
    <View className="gap-1.5 rounded-chip bg-page p-2.5">
      <AppText kind="captionLabel" tone="faded">
        {title}
      </AppText>
      <FoldedText text={text} />
      <PhotoGrid photos={photos} />
    </View>
  );
}

/** A moderator can hide with no report, and reports go with the accounts that made them. */
function history({ reportCount }: ReportedItem, awaitsReview: boolean, age: string): string {
  if (reportCount > 0) return `${counted(reportCount, 'report')} · first reported ${age}`;
  return awaitsReview ? `Reported ${age} by people who have left` : 'Hidden by a moderator';
}

interface ReportedCardProps {
  item: ReportedItem;
  decisions: readonly Decision[];
}

export function ReportedCard({ item, decisions }: ReportedCardProps): ReactElement {
  const { targetType, targetId, author, status, current } = item;
  const now = useNow();
  const { run, running } = useAccountAction(decide);
  const awaitsReview = decisions.includes('dismiss');
  return (
    <Card role="article" className="gap-2.5 p-3">
      <View className="min-h-11 flex-row items-center">
        <Byline author={author} />
        {author.role !== 'moderator' && (
          <IconButton
            glyph={UserX}
            label={`Suspend ${shownName(author)}`}
            onPress={() => askToSuspend(author)}
          />
        )}
        <IconButton
          role="link"
          glyph={ChevronRight}
          label="Open the post"
          className="-mr-2"
          onPress={() => router.push({ pathname: '/moderation', params: { report: targetId } })}
        />
      </View>
      <FoldedText text={item.text} />
      <PhotoGrid photos={item.photos} />
      {item.reportedEdits.map((edit, index) => (
        <Edit key={index} title="Edited, and reported again" {...edit} />
      ))}
      {current && <Edit title="Edited since the report" {...current} />}
      <View className="flex-row flex-wrap gap-2">
        <Badge label={targetType === 'comment' ? 'Comment' : 'Post'} tone="faded" />
        {awaitsReview && status === 'hidden' && (
          <Badge glyph={EyeOff} label="Hidden until reviewed" tone="berry" />
        )}
        {status === 'deleted' && <Badge label="Removed by the post’s author" tone="faded" />}
        {item.reasons.map((reason) => (
          <Badge key={reason} glyph={Flag} label={REASON_WORDS[reason].title} tone="amber" />
        ))}
      </View>
      <AppText kind="smallFigure" tone="faded">
        {history(item, awaitsReview, timeAgo(item.firstReportedAt, now))}
      </AppText>
      <View className="flex-row gap-2">
        {decisions.map((decision) => (
          <Button
            key={decision}
            {...BUTTONS[decision]}
            className="flex-1"
            busy={running?.decision === decision}
            disabled={running && running.decision !== decision}
            onPress={() => run({ targetType, targetId, decision })}
          />
        ))}
      </View>
    </Card>
  );
}
