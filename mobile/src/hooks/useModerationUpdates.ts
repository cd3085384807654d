import type { ModerationUpdate } from '@nature-guide/contract';
import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '@/lib/api/queryKeys';
import { useSession } from '@/store/session';
import { useAccount } from './useAccount';
import { useUnreadCount } from './useReplies';

const NONE: ModerationUpdate[] = [];

/** What has lately been hidden or restored, of all that this account wrote. */
export function useModerationUpdates({ enabled = true } = {}): ModerationUpdate[] {
  const account = useAccount();
  const { data } = useQuery({
    queryKey: queryKeys.moderationUpdates,
    queryFn: () => account.api.getModerationUpdates(),
    enabled: useSession(({ token }) => token !== null) && enabled,
  });
  return data ?? NONE;
}

/** All that is new on the Replies screen. OfflinePrefetch asks for the updates, after the first posts. */
export function useBellCount(): number {
  const updates = useModerationUpdates({ enabled: false });
  return useUnreadCount() + updates.filter(({ unread }) => unread).length;
}
