import { shownName, type Author } from '@nature-guide/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { ApiError } from '@/lib/api/client';
import { queryKeys } from '@/lib/api/queryKeys';
import type { Account } from '@/runtime/account';
import { showToast } from '@/store/toast';
import { useAccount } from './useAccount';

export function useBlockedPeople({ enabled = true } = {}): UseQueryResult<Author[]> {
  const account = useAccount();
  return useQuery({
    queryKey: queryKeys.blocks,
    queryFn: () => account.api.getBlockedPeople(),
    refetchOnMount: 'always',
    enabled,
  });
}

/** For a post that is missing: whether only the reader's own block keeps it away. */
export function useIsPostBlocked(postId: string): UseQueryResult<boolean> {
  const account = useAccount();
  return useQuery({
    queryKey: queryKeys.isPostBlocked(postId),
    queryFn: () =>
      account.api.getPost(postId).then(
        () => false,
        (error: unknown) => error instanceof ApiError && error.body?.isBlocked === true,
      ),
    enabled: !account.isGuest,
    gcTime: 0,
  });
}

/** The stream answers with a resync, which brings the person's posts and comments back. */
export async function unblock(account: Account, blocked: Author): Promise<void> {
  const { id } = blocked;
  await account.api.unblock(id);
  account.queryClient.setQueryData<Author[]>(queryKeys.blocks, (people) =>
    people?.filter((person) => person.id !== id),
  );
  showToast(`${shownName(blocked)} is unblocked`);
}
