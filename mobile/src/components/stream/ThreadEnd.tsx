import type { Post } from '@nature-guide/contract';
import type { ReactElement } from 'react';
import { ListEnd } from '@/components/shared/ListEnd';
import { AppText, LoadFailure, RowSkeleton, Skeleton } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useBlockedPeople } from '@/hooks/useBlocks';
import type { ThreadState } from '@/hooks/useThread';

function EmptyNote({ post: { commentCount, hidden, isQuestion } }: { post: Post }): string {
  const { isGuest } = useAccount();
  // The count can also be a moment behind a removal.
  const blocked = useBlockedPeople({ enabled: commentCount > 0 && !isGuest }).data;
  if (commentCount > 0 && blocked?.length)
    return 'The comments here are from people you have blocked.';
  if (hidden) return 'No comments.';
  return `No comments yet. ${isQuestion ? 'Local naturalists can see this question.' : 'Be the first.'}`;
}

interface ThreadEndProps extends ThreadState {
  post: Post;
  isEmpty: boolean;
}

/** The foot of a thread: loading, failed, empty, or at its end. */
export function ThreadEnd({
  post,
  isEmpty,
  thread,
  error,
  refresh,
}: ThreadEndProps): ReactElement | null {
  if (!thread && error) return <LoadFailure subject="comments" error={error} onRetry={refresh} />;
  if (!thread) {
    return (
      <Skeleton label="Loading comments">
        <RowSkeleton />
        <RowSkeleton />
      </Skeleton>
    );
  }
  if (error) return <ListEnd endNote={null} error={error} onRetry={refresh} />;
  if (thread.gaps.length > 0) return null;
  return (
    <AppText kind="small" tone="faded" className="text-center">
      {isEmpty ? <EmptyNote post={post} /> : 'You are all caught up.'}
    </AppText>
  );
}
