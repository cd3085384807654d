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
  return (
    <SearchSheet
      words={WORDS}
      query={outings}
      choices={outings.data?.map(({ id, title, area }) => ({ id, title, detail: area }))}
      selectedId={selected?.id}
      onPick={(choice) => onPick(choice && { id: choice.id, title: choice.title })}
      onClose={onClose}
    />
  );
}
