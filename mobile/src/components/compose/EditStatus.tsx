import type { Comment, Post } from '@nature-guide/contract';
import type { ReactElement } from 'react';
import { AppText, Card } from '@/components/ui';
import { usePendingEdit } from '@/hooks/useOutbox';
import { isNotSent } from '@/lib/outbox';
import { SendStatus } from './SendStatus';

/** On a published post or comment: where its author's unsent or unfinished edit stands. */
export function EditStatus({ published }: { published: Post | Comment }): ReactElement | null {
  const pending = usePendingEdit(published);
  if (!pending) return null;
  const { item, status } = pending;
  return (
    <Card edge={isNotSent(status) ? 'failed' : 'waiting'} className="gap-1 px-3 pt-2">
      <AppText kind="smallLabel" tone="faded">
        Your changes, not sent yet
      </AppText>
      {status.state === 'refused' && <AppText selectable>{item.content.text}</AppText>}
      <SendStatus pending={pending} postId={item.kind === 'post' ? published.id : undefined} />
    </Card>
  );
}
