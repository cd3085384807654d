import type { ReactElement } from 'react';
import { Button, Card, AppText } from '@/components/ui';
import { useCommentDraft } from '@/hooks/useCommentDraft';

/** What the reader was writing on a post that has gone. It is kept, since the post may be restored. */
export function StrandedDraft({ postId }: { postId: string }): ReactElement | null {
  const { text, clear } = useCommentDraft(postId);
  if (!text) return null;
  return (
    <Card edge="waiting" className="gap-1 px-3 pt-3">
      <AppText kind="smallLabel" tone="faded">
        Your unsent comment
      </AppText>
      <AppText selectable>{text}</AppText>
      <Button weight="text" tone="faded" label="Discard" onPress={clear} />
    </Card>
  );
}
