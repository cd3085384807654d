import type { Activity, OutingFilter } from '@nature-guide/contract';
import { useSpecies } from '@/hooks/useCatalog';

export interface FilterProps {
  filter: OutingFilter;
  /** Gets only the parts that change. */
  onChange: (changes: OutingFilter) => void;
}

export function toggledActivity({ activity = [] }: OutingFilter, one: Activity): OutingFilter {
  return {
    activity: activity.includes(one)
      ? activity.filter((other) => other !== one)
      : [...activity, one],
  };
}

export function useFilteredSpeciesName({ speciesTagId }: OutingFilter): string | undefined {
  return useSpecies().data?.find(({ id }) => id === speciesTagId)?.commonName;
}
