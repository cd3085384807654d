import { CANNOT_SAVE, editDraftName, findWritten } from '@/lib/outbox';
import { discardQuestion } from '@/lib/outbox/losses';
import { showToast } from '@/store/toast';
import type { Account } from './account';
import { cancelIntake } from './photoIntake';
import { askToConfirm } from './screen';
import { discard } from './writing';

/** The item may go out while the question is open. Nothing is done that the question did not say. */
export async function askToDiscard(account: Account, key: string): Promise<void> {
  const asked = findWritten(account.pending.getState().pending, key);
  if (!asked) return;
  const question = discardQuestion(asked);
  if (!(await askToConfirm(question))) return;

  // Another tab may have begun an edit of it.
  await account.outbox.refresh().catch(() => undefined);
  const present = findWritten(account.pending.getState().pending, key);
  if (!present) {
    return showToast('It was sent just now. You can edit or delete it from its menu.', 'info');
  }
  if (discardQuestion(present).message !== question.message) return askToDiscard(account, key);
  cancelIntake(account, editDraftName(key));
  await discard(account, present.item).catch(() => showToast(CANNOT_SAVE, 'problem'));
}
