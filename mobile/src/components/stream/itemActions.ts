import {
  isNaturalistComment,
  shownName,
  type NewReport,
  type Post,
  type ReportReason,
  type ReportTarget,
} from '@nature-guide/contract';
import { startEditing } from '@/components/compose/editActions';
import { decide } from '@/hooks/useModeration';
import { hasStatus } from '@/lib/api/client';
import { queryKeys } from '@/lib/api/queryKeys';
import { findWritten } from '@/lib/outbox';
import { toEditable } from '@/lib/outbox/edits';
import type { Account } from '@/runtime/account';
import { refreshAnswer } from '@/runtime/answers';
import { askToConfirm, setScreenState } from '@/runtime/screen';
import { currentAccount } from '@/runtime/session';
import { withAccount } from '@/runtime/signInGate';
import { discard } from '@/runtime/writing';
import type { MenuItem } from '@/store/screen';
import { showToast } from '@/store/toast';

export const kindOf = (item: MenuItem): ReportTarget => ('postId' in item ? 'comment' : 'post');

export function openItemMenu(item: MenuItem): void {
  setScreenState({ menu: { item, step: 'actions' } });
}

export function closeItemMenu(): void {
  setScreenState({ menu: null });
}

/** A guest who signs in for the action may turn out to be the item's author. */
function asAnotherPerson(
  item: MenuItem,
  reason: 'report' | 'block',
  run: (account: Account) => unknown,
): void {
  closeItemMenu();
  withAccount(reason, (account) =>
    account.id === item.profileId
      ? showToast(`That ${kindOf(item)} is your own`, 'info')
      : run(account),
  );
}

export function startReport(item: MenuItem): void {
  asAnotherPerson(item, 'report', () => setScreenState({ menu: { item, step: 'reasons' } }));
}

export function sendReport(item: MenuItem, reason: ReportReason): void {
  const report: NewReport = { targetType: kindOf(item), targetId: item.id, reason };
  asAnotherPerson(item, 'report', async ({ api }) => {
    const reviewed = await api.report(report);
    if (reviewed) showToast(reviewed.message, 'info');
    else showToast('Thanks. A moderator will take a look.');
  });
}

export function hideItem(item: MenuItem): void {
  closeItemMenu();
  withAccount('expired', (account) =>
    decide(account, { targetType: kindOf(item), targetId: item.id, decision: 'hide' }),
  );
}

/** True for a comment that the account may take off its own post. */
export function canRemove({ id, queryClient }: Account, item: MenuItem): boolean {
  if (!('postId' in item) || isNaturalistComment(item)) return false;
  return queryClient.getQueryData<Post | null>(queryKeys.post(item.postId))?.profileId === id;
}

export function editItem(item: MenuItem): void {
  closeItemMenu();
  const editable = toEditable(item);
  if (editable) void startEditing(editable, 'postId' in item ? undefined : item.id);
  else showToast(`Your ${kindOf(item)} needs a moment of signal first. Try again then.`, 'info');
}

export async function deleteItem(item: MenuItem): Promise<void> {
  closeItemMenu();
  const isComment = 'postId' in item;
  const hasEdit = findWritten(currentAccount().pending.getState().pending, item.submissionKey);
  const confirmed = await askToConfirm({
    title: `Delete this ${kindOf(item)}${hasEdit ? ' and your unsent changes' : ''}?`,
    message: isComment
      ? 'This cannot be undone.'
      : 'Its photos and comments go with it. This cannot be undone.',
    action: 'Delete',
  });
  if (!confirmed) return;
  withAccount('expired', async (account) => {
    const { api, liveCache } = account;
    showToast('Deleting…', 'info');
    await (isComment ? api.deleteComment(item.id) : api.deletePost(item.id)).catch(
      (error: unknown) => {
        const wasAlreadyGone = hasStatus(error, 404);
        if (!wasAlreadyGone) throw error;
      },
    );
    liveCache.apply(
      isComment
        ? { type: 'comment.removed', postId: item.postId, commentId: item.id }
        : { type: 'post.removed', postId: item.id },
    );
    if (isComment) refreshAnswer(account, item.postId);
    const editable = toEditable(item);
    if (editable) await discard(account, editable);
    showToast(isComment ? 'Comment deleted' : 'Post deleted');
  });
}

export function blockAuthor(item: MenuItem): void {
  const { author } = item;
  asAnotherPerson(item, 'block', async ({ api, liveCache, queryClient }) => {
    const confirmed = await askToConfirm({
      title: `Block ${shownName(author)}?`,
      message:
        'You will not see their posts or comments, and they cannot like or comment on yours. You can undo this in Settings.',
      action: 'Block',
    });
    if (!confirmed) return;
    await api.block(author.id);
    liveCache.apply({ type: 'profile.removed', profileId: author.id });
    void queryClient.invalidateQueries({ queryKey: queryKeys.blocks });
    showToast(`${shownName(author)} is blocked`);
  });
}
