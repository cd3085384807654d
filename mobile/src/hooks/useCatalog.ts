import type { Outing, OutingList, SpeciesList, SpeciesTag } from '@nature-guide/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { createSaver, EVERYONE } from '@/lib/api/savedQueries';
import { outingsThatFit } from '@/lib/guide/savedOutings';
import { publicSaver, read } from '@/store/queries';

const outingSaver = createSaver({
  owner: () => EVERYONE,
  maxLength: Infinity,
  trim: outingsThatFit,
});

export function useOutings(): UseQueryResult<Outing[]> {
  return useQuery({
    queryKey: [EVERYONE, 'catalog', 'outings'],
    queryFn: async () => (await read<OutingList>('/outings')).outings,
    persister: outingSaver.persisterFn,
    gcTime: Infinity,
  });
}

export function useSpecies(): UseQueryResult<SpeciesTag[]> {
  return useQuery({
    queryKey: [EVERYONE, 'catalog', 'species'],
    queryFn: async () => (await read<SpeciesList>('/species')).species,
    persister: publicSaver.persisterFn,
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
  const catalog = useOutings();
  const listed = catalog.data?.find((outing) => outing.id === id);
  const { data, error, refetch } = useQuery({
    queryKey: [EVERYONE, 'catalog', 'outing', id],
    queryFn: () => read<Outing>(`/outings/${encodeURIComponent(id)}`),
    enabled: !listed,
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
