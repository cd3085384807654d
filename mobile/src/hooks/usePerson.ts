import type { Author } from '@nature-guide/contract';
import { useQuery } from '@tanstack/react-query';
import { ApiError } from '@/lib/api/client';
import { queryKeys } from '@/lib/api/queryKeys';
import { useAccount } from './useAccount';

/** Until the server answers, and with no signal, a post of theirs on the device says who they are. */
export function usePerson(profileId: string): { person: Author | undefined; isGone: boolean } {
  const account = useAccount();
  const { data, error } = useQuery({
    queryKey: queryKeys.person(profileId),
    queryFn: () => account.api.getPerson(profileId),
    initialData: () => account.liveCache.knownPart({ filter: 'all', profileId })?.posts[0]?.author,
    refetchOnMount: 'always',
  });
  return { person: data, isGone: error instanceof ApiError && error.kind === 'refused' };
}
