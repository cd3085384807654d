import { setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import { CANNOT_SAVE, type WrittenItem } from '@/lib/outbox';
import { currentAccount } from '@/runtime/session';
import { openEdit } from '@/runtime/writing';
import { showToast } from '@/store/toast';

/** `postId` is given for a published post, whose answers and namings bear on what can be changed. */
export async function startEditing(item: WrittenItem, postId?: string): Promise<void> {
  await openEdit(currentAccount(), item).then(
    () => router.navigate({ pathname: '/compose', params: { edit: item.key, postId } }),
    () => showToast(CANNOT_SAVE, 'problem'),
  );
}

export async function copyWords(text: string): Promise<void> {
  if (await setStringAsync(text)) showToast('Your words are copied');
  else showToast('That did not copy. Try selecting the words.', 'problem');
}
