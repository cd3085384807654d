import type { ReactElement } from 'react';
import { Button, Dialog } from '@/components/ui';
import { useScreenState } from '@/hooks/useAccount';

export function ConfirmationDialog(): ReactElement | null {
  const confirmation = useScreenState((state) => state.confirmation);
  if (!confirmation) return null;
  const cancel = (): void => confirmation.answer(false);
  return (
    <Dialog title={confirmation.title} message={confirmation.message} onClose={cancel}>
      <Button
        tone={confirmation.isHarmless ? 'fern' : 'berry'}
        label={confirmation.action}
        onPress={() => confirmation.answer(true)}
      />
      <Button weight="text" tone="faded" label="Cancel" onPress={cancel} />
    </Dialog>
  );
}
