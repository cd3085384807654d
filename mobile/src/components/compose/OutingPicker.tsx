import { searchByTexts } from '@nature-guide/contract';
import type { ReactElement } from 'react';
import { useOutings } from '@/hooks/useCatalog';
import type { OutingLabel } from '@/lib/outbox';
import { SearchSheet } from './SearchSheet';

const WORDS = { title: 'Choose an outing', plural: 'outings', none: 'No outing' };

interface OutingPickerProps {
  selected: OutingLabel | null;
  onPick: (outing: OutingLabel | null) => void;
  onClose: () => void;
}

export function OutingPicker({ selected, onPick, onClose }: OutingPickerProps): ReactElement {
  const outings = useOutings();
  const all = outings.data?.map(({ id, title, area }) => ({ id, title, detail: area })) ?? [];
  return (
    <SearchSheet
      words={WORDS}
      query={outings}
      choicesFor={(search) => searchByTexts(all, search, ({ title, detail }) => [title, detail])}
      selectedId={selected?.id}
      onPick={(choice) => onPick(choice && { id: choice.id, title: choice.title })}
      onClose={onClose}
    />
  );
}
