import type { ReactElement } from 'react';
import { View } from 'react-native';
import { copyWords } from '@/components/compose/editActions';
import { PhotoGrid } from '@/components/shared/PhotoGrid';
import { Button, Card, AppText } from '@/components/ui';
import { useCommentDraft } from '@/hooks/useDraft';
import { usePendingComments } from '@/hooks/useOutbox';
import { useShownPhotos } from '@/hooks/useShownPhotos';
import { holdsWork } from '@/lib/outbox';
import { PendingCommentRow } from './PendingCommentRow';

/** What the reader wrote on a post that has gone. It is kept, since the post may be restored. */
export function StrandedDraft({ postId }: { postId: string }): ReactElement {
  const { stored, content, clear } = useCommentDraft(postId);
  const photos = useShownPhotos(content.photos);
  return (
    <>
      {usePendingComments(postId).map((pending) => (
        <PendingCommentRow key={pending.item.key} pending={pending} />
      ))}
      {stored && holdsWork(stored) && (
        <Card edge="waiting" className="gap-1 px-3 pt-3">
          <AppText kind="smallLabel" tone="faded">
            Your unsent comment
          </AppText>
          <AppText selectable>{content.text}</AppText>
          <PhotoGrid photos={photos} />
          <View className="-mr-3 flex-row justify-end">
            <Button weight="text" tone="faded" label="Discard" onPress={clear} />
            <Button weight="text" label="Copy" onPress={() => void copyWords(content.text)} />
          </View>
        </Card>
      )}
    </>
  );
}
