import { shownName, type Author } from '@nature-guide/contract';
import type { ReactElement } from 'react';
import { Button, Dialog } from '@/components/ui';
import { useScreenState } from '@/hooks/useAccount';
import { setSuspension } from '@/hooks/useModeration';
import { setScreenState } from '@/runtime/screen';
import { withAccount } from '@/runtime/signInGate';
import { showToast } from '@/store/toast';

export const askToSuspend = (person: Author): void => setScreenState({ personToSuspend: person });

const close = (): void => setScreenState({ personToSuspend: null });

/** The root layout renders it once. */
export function SuspendDialog(): ReactElement | null {
  const person = useScreenState((state) => state.personToSuspend);
  if (!person) return null;
  const suspend = (hideAll?: true): void => {
    close();
    withAccount('expired', (account) => {
      showToast('Suspending…', 'info');
      return setSuspension(account, { id: person.id, suspended: true, hideAll });
    });
  };
  return (
    <Dialog
      title={`Suspend ${shownName(person)}?`}
      message="They can still read, but not post, comment or like. You can lift this later, and all that it hid comes back."
      onClose={close}
    >
      <Button tone="berry" label="Suspend and hide all they wrote" onPress={() => suspend(true)} />
      <Button weight="outline" tone="berry" label="Suspend only" onPress={() => suspend()} />
      <Button weight="text" tone="faded" label="Cancel" onPress={close} />
    </Dialog>
  );
}
