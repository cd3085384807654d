import type { ModerationUpdate } from '@nature-guide/contract';
import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '@/lib/api/queryKeys';
import { useSession } from '@/store/session';
import { useAccount } from './useAccount';
import { useUnreadCount } from './useReplies';

const NONE: ModerationUpdate[] = [];

/** What has lately been hidden or restored, of all that this account wrote. */
export function useModerationUpdates(): ModerationUpdate[] {
  const account = useAccount();
  const { data } = useQuery({
    queryKey: queryKeys.moderationUpdates,
    queryFn: () => account.api.getModerationUpdates(),
    enabled: useSession(({ token }) => token !== null),
  });
  return data ?? NONE;
}

/** All that is new on the Replies screen. */
export function useBellCount(): number {
  return useUnreadCount() + useModerationUpdates().filter(({ unread }) => unread).length;
}
