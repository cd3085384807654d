import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SendStatus } from '@/components/compose/SendStatus';
import { Byline } from '@/components/shared/Byline';
import { FoldedText } from '@/components/shared/FoldedText';
import { Badge, Card } from '@/components/ui';
import { isNotSent, type PendingComment } from '@/lib/outbox';
import { useSession } from '@/store/session';
import { openCommentEditor } from './CommentEditor';

export function PendingCommentRow({ pending }: { pending: PendingComment }): ReactElement | null {
  const profile = useSession((session) => session.profile);
  if (!profile) return null;
  const { item, status } = pending;
  return (
    <Card
      role="article"
      edge={isNotSent(status) ? 'failed' : 'waiting'}
      className="gap-1.5 px-3 pt-2"
    >
      <View className="flex-row">
        <Byline
          author={profile}
          time={new Date(item.createdAt).toISOString()}
          badges={<Badge label="Comment" tone="faded" />}
        />
      </View>
      <View className="pl-13">
        <FoldedText text={item.content.text} />
      </View>
      <SendStatus pending={pending} onEdit={() => openCommentEditor(item)} />
    </Card>
  );
}
