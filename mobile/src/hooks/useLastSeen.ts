import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '@/lib/api/queryKeys';
import { useAccount } from './useAccount';

/** The day of a species' latest sighting. Null if it has none, and undefined until that is known. */
export function useLastSeen(speciesId: string): string | null | undefined {
  const account = useAccount();
  return useQuery({
    queryKey: queryKeys.lastSighting(speciesId),
    queryFn: () => account.api.getLastSighting(speciesId),
    refetchOnMount: 'always',
  }).data?.seenOn;
}
