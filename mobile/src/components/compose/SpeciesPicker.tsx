import type { SpeciesLabel } from '@nature-guide/contract';
import type { ReactElement } from 'react';
import { useOutings, useSpecies } from '@/hooks/useCatalog';
import { SearchSheet, type Choice } from './SearchSheet';

const WORDS = { title: 'Choose a species', plural: 'species', none: 'No species' };

interface SpeciesPickerProps {
  selected: SpeciesLabel | null;
  /** Lists this outing's species first. */
  outingId?: string | null;
  onPick: (species: SpeciesLabel | null) => void;
  onClose: () => void;
}

/** It is open for as long as it is rendered. */
export function SpeciesPicker({
  selected,
  outingId,
  onPick,
  onClose,
}: SpeciesPickerProps): ReactElement {
  const species = useSpecies();
  const likely = useOutings().data?.find(({ id }) => id === outingId)?.species ?? [];
  const isLikely = ({ id }: { id: string }): boolean => likely.some((tag) => tag.id === id);
  const all = species.data?.map((tag): Choice => ({
    id: tag.id,
    title: tag.commonName,
    detail: isLikely(tag) ? `${tag.scientificName} · on this outing` : tag.scientificName,
  }));
  return (
    <SearchSheet
      words={WORDS}
      query={species}
      choices={all && [...all.filter(isLikely), ...all.filter((choice) => !isLikely(choice))]}
      selectedId={selected?.id}
      onPick={(choice) => onPick(species.data?.find(({ id }) => id === choice?.id) ?? null)}
      onClose={onClose}
    />
  );
}
