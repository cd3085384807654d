import { searchSpecies } from '@nature-guide/contract';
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
  const listed = species.data?.filter(({ id }) => counts.has(id)) ?? [];
  const choicesFor = (search: string): Choice[] =>
    searchSpecies(listed, search).map(({ id, commonName, scientificName }) => ({
      id,
      title: commonName,
      detail: `${scientificName} · ${counted(counts.get(id) ?? 0, 'outing')}`,
    }));
  return (
    <SearchSheet
      words={SPECIES_WORDS}
      query={species}
      choicesFor={choicesFor}
      selectedId={filter.speciesTagId}
      onPick={(choice) => onChange({ speciesTagId: choice?.id })}
      onClose={onClose}
    />
  );
}
