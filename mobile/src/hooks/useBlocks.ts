import type { Author } from '@nature-guide/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { queryKeys } from '@/lib/api/queryKeys';
import type { Account } from '@/runtime/account';
import { showToast } from '@/store/toast';
import { useAccount } from './useAccount';

export function useBlockedPeople(): UseQueryResult<Author[]> {
  const account = useAccount();
  return useQuery({
    queryKey: queryKeys.blocks,
    queryFn: () => account.api.getBlockedPeople(),
    refetchOnMount: 'always',
  });
}

/** The stream answers with a resync, which brings the person's posts and comments back. */
export async function unblock(account: Account, { id, displayName }: Author): Promise<void> {
  await account.api.unblock(id);
  account.queryClient.setQueryData<Author[]>(queryKeys.blocks, (people) =>
    people?.filter((person) => person.id !== id),
  );
  showToast(`${displayName} is unblocked`);
}
