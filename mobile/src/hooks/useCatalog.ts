import type { Outing, SpeciesTag } from '@nature-guide/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { queryKeys } from '@/lib/api/queryKeys';
import { useAccount } from './useAccount';

export function useOutings(): UseQueryResult<Outing[]> {
  const account = useAccount();
  return useQuery({
    queryKey: queryKeys.outings,
    queryFn: () => account.api.getOutings(),
    persister: account.savedCopies.persister(),
    gcTime: Infinity,
  });
}

export function useSpecies(): UseQueryResult<SpeciesTag[]> {
  const account = useAccount();
  return useQuery({
    queryKey: queryKeys.species,
    queryFn: () => account.api.getSpecies(),
    persister: account.savedCopies.persister(),
    gcTime: Infinity,
  });
}

interface OutingResult {
  outing: Outing | undefined;
  error: unknown;
  refetch: () => unknown;
}

/** Reads the cached catalog. An outing that is not in it yet is asked for alone, which is quicker. */
export function useOuting(id: string): OutingResult {
  const account = useAccount();
  const catalog = useOutings();
  const listed = catalog.data?.find((outing) => outing.id === id);
  const { data, error, refetch } = useQuery({
    queryKey: queryKeys.outing(id),
    queryFn: () => account.api.getOuting(id),
    enabled: id !== '' && !listed,
  });
  // An outing that is retired under a walker stays on screen until its new copy arrives.
  const found = listed ?? data;
  const [last, setLast] = useState(found);
  if (found && found !== last) setLast(found);
  return {
    outing: found ?? (last?.id === id ? last : undefined),
    // The saved catalog may still turn out to hold the outing.
    error: catalog.isPending ? null : error,
    refetch,
  };
}
