import {
  AUTHOR_PAGES,
  mayAddSpecies,
  searchSpecies,
  type SpeciesLabel,
} from '@nature-guide/contract';
import type { ReactElement } from 'react';
import { useOutings, useSpecies } from '@/hooks/useCatalog';
import { openPage } from '@/lib/api/openPage';
import { useSession } from '@/store/session';
import { SearchSheet, type Advice, type Choice } from './SearchSheet';

const WORDS = { title: 'Choose a species', plural: 'species', none: 'No species' };

interface SpeciesPickerProps {
  selected: SpeciesLabel | null;
  /** Lists this outing's species first. */
  outingId?: string | null;
  onPick: (species: SpeciesLabel | null) => void;
  onClose: () => void;
}

const offerToAdd = (search: string): Advice => ({
  message: "Is it missing from our list? You can add it on the authors' website.",
  action: {
    label: 'Add this species',
    onPress: () =>
      openPage(`${AUTHOR_PAGES.species}?${new URLSearchParams({ name: search.trim() })}`),
  },
});

/** It is open for as long as it is rendered. */
export function SpeciesPicker({
  selected,
  outingId,
  onPick,
  onClose,
}: SpeciesPickerProps): ReactElement {
  const species = useSpecies();
  const mayAdd = useSession(({ profile }) => mayAddSpecies(profile?.role));
  const likely = useOutings().data?.find(({ id }) => id === outingId)?.species ?? [];
  const isLikely = ({ id }: { id: string }): boolean => likely.some((tag) => tag.id === id);
  const all = species.data ?? [];
  const likelyFirst = [...all.filter(isLikely), ...all.filter((tag) => !isLikely(tag))];
  const choicesFor = (search: string): Choice[] =>
    searchSpecies(likelyFirst, search).map((tag) => ({
      id: tag.id,
      title: tag.commonName,
      detail: isLikely(tag) ? `${tag.scientificName} · on this outing` : tag.scientificName,
    }));
  return (
    <SearchSheet
      words={WORDS}
      query={species}
      choicesFor={choicesFor}
      adviceFor={mayAdd ? offerToAdd : undefined}
      selectedId={selected?.id}
      onPick={(choice) => onPick(species.data?.find(({ id }) => id === choice?.id) ?? null)}
      onClose={onClose}
    />
  );
}
