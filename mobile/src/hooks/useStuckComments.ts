import { useShallow } from 'zustand/shallow';
import type { PendingComment } from '@/lib/outbox';
import { usePending } from '@/store/outbox';

/** The comments marked "Not sent", on any post. */
export function useStuckComments(): PendingComment[] {
  return usePending(
    useShallow(({ pending }) =>
      pending.filter(
        (entry): entry is PendingComment =>
          entry.item.kind === 'comment' && ['failed', 'refused'].includes(entry.status.state),
      ),
    ),
  );
}
