import type { Author, ProfileList } from '@nature-guide/contract';
import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { showToast } from '@/store/toast';
import { queryClient, read } from '@/store/queries';
import { api } from '@/store/session';

const blocksQuery = queryOptions({
  queryKey: ['blocks'],
  queryFn: async () => (await read<ProfileList>('/blocks')).profiles,
  refetchOnMount: 'always',
});

export function useBlockedPeople(): UseQueryResult<Author[]> {
  return useQuery(blocksQuery);
}

/** The stream answers with a resync, which brings the person's posts and comments back. */
export async function unblock({ id, displayName }: Author): Promise<void> {
  await api().delete(`/blocks/${id}`);
  queryClient.setQueryData(blocksQuery.queryKey, (people) =>
    people?.filter((person) => person.id !== id),
  );
  showToast(`${displayName} is unblocked`);
}
