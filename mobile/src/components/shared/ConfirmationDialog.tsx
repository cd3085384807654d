import type { ReactElement } from 'react';
import { Button, Dialog } from '@/components/ui';
import { useConfirmation } from '@/store/confirmation';

export function ConfirmationDialog(): ReactElement | null {
  const asked = useConfirmation((state) => state.asked);
  if (!asked) return null;
  const cancel = (): void => asked.answer(false);
  return (
    <Dialog title={asked.title} message={asked.message} onClose={cancel}>
      <Button tone="berry" label={asked.action} onPress={() => asked.answer(true)} />
      <Button weight="text" tone="faded" label="Cancel" onPress={cancel} />
    </Dialog>
  );
}
