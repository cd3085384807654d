import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SendStatus } from '@/components/compose/SendStatus';
import { Byline } from '@/components/shared/Byline';
import { FoldedText } from '@/components/shared/FoldedText';
import { PhotoGrid } from '@/components/shared/PhotoGrid';
import { Badge, Card } from '@/components/ui';
import { useShownPhotos } from '@/hooks/useShownPhotos';
import { isNotSent, type PendingComment } from '@/lib/outbox';
import { useSession } from '@/store/session';
import { PostTags } from './PostTags';

interface PendingCommentRowProps {
  pending: PendingComment;
  isPostOpen?: boolean;
}

export function PendingCommentRow({
  pending,
  isPostOpen,
}: PendingCommentRowProps): ReactElement | null {
  const profile = useSession((session) => session.profile);
  const { item, status } = pending;
  const photos = useShownPhotos(item.content.photos);
  if (!profile) return null;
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
          badges={<Badge label={item.content.isAnswer ? 'Answer' : 'Comment'} tone="faded" />}
        />
      </View>
      <View className="gap-2.5 pl-13">
        <FoldedText text={item.content.text} />
        <PhotoGrid photos={photos} />
        <PostTags species={item.content.species} />
      </View>
      <SendStatus pending={pending} isPostOpen={isPostOpen && !item.isPublished} />
    </Card>
  );
}
