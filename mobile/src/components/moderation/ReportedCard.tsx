import { postPath, type Decision, type ReportedItem } from '@nature-guide/contract';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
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

const BUTTONS: Record<Decision, Omit<ComponentProps<typeof Button>, 'onPress'>> = {
  dismiss: { label: 'Dismiss', weight: 'outline' },
  hide: { label: 'Hide', tone: 'berry' },
  restore: { label: 'Restore', weight: 'outline' },
};

interface ReportedCardProps {
  item: ReportedItem;
  decisions: readonly Decision[];
}

export function ReportedCard({ item, decisions }: ReportedCardProps): ReactElement {
  const { targetType, targetId, postId, status } = item;
  const now = useNow();
  const { run, running } = useAccountAction(decide);
  const isComment = targetType === 'comment';
  const awaitsReview = decisions.includes('dismiss');
  return (
    <Card role="article" className="gap-2.5 p-3">
      <View className="min-h-11 flex-row items-center">
        <Byline author={item.author} />
        {(isComment || status === 'visible') && (
          <IconButton
            role="link"
            glyph={ChevronRight}
            label="Open the post"
            className="-mr-2"
            onPress={() => router.navigate(postPath(postId))}
          />
        )}
      </View>
      <FoldedText text={item.text} />
      <PhotoGrid photos={item.photos} />
      <View className="flex-row flex-wrap gap-2">
        <Badge label={isComment ? 'Comment' : 'Post'} tone="faded" />
        {awaitsReview && status === 'hidden' && (
          <Badge glyph={EyeOff} label="Hidden until reviewed" tone="berry" />
        )}
        {item.reasons.map((reason) => (
          <Badge key={reason} glyph={Flag} label={REASON_WORDS[reason].title} tone="amber" />
        ))}
      </View>
      <AppText kind="smallFigure" tone="faded">
        {counted(item.reportCount, 'report')} · first reported {timeAgo(item.firstReportedAt, now)}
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
