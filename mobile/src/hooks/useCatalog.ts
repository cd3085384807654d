import type { Outing, OutingList, SpeciesList, SpeciesTag } from '@nature-guide/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createSaver, EVERYONE } from '@/lib/api/savedQueries';
import { publicSaver, read } from '@/store/queries';

const outingSaver = createSaver({ owner: () => EVERYONE, maxLength: 600_000 });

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
