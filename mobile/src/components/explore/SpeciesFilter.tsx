import type { ReactElement } from 'react';
import { SearchSheet, type Choice } from '@/components/compose/SearchSheet';
import { useOutings, useSpecies } from '@/hooks/useCatalog';
import { counted } from '@/utils/wording';
import type { FilterProps } from './filters';

const SPECIES_WORDS = { title: 'Choose a species', plural: 'species', none: 'Any species' };

/** Offers only the species that some outing has, since any other would match nothing. */
export function SpeciesFilter({
  filter,
  onChange,
  onClose,
}: FilterProps & { onClose: () => void }): ReactElement {
  const species = useSpecies();
  const counts = new Map<string, number>();
  for (const { id } of useOutings().data?.flatMap((outing) => outing.species) ?? []) {
    counts.set(id, (counts.get(id) ?? 0) + 1);
  }
  const choices = species.data?.flatMap(({ id, commonName, scientificName }): Choice[] => {
    const count = counts.get(id);
    return count
      ? [{ id, title: commonName, detail: `${scientificName} · ${counted(count, 'outing')}` }]
      : [];
  });
  return (
    <SearchSheet
      words={SPECIES_WORDS}
      query={species}
      choices={choices}
      selectedId={filter.speciesTagId}
      onPick={(choice) => onChange({ speciesTagId: choice?.id })}
      onClose={onClose}
    />
  );
}
