import type { NewReport, ReportReason, ReportTarget } from '@nature-guide/contract';
import { hasStatus } from '@/lib/api/client';
import { queryKeys } from '@/lib/api/queryKeys';
import { askToConfirm, setScreenState } from '@/runtime/screen';
import { withAccount } from '@/runtime/signInGate';
import type { MenuItem } from '@/store/screen';
import { showToast } from '@/store/toast';

export const kindOf = (item: MenuItem): ReportTarget => ('postId' in item ? 'comment' : 'post');

export function openItemMenu(item: MenuItem): void {
  setScreenState({ menu: { item, step: 'actions' } });
}

export function closeItemMenu(): void {
  setScreenState({ menu: null });
}

export function startReport(item: MenuItem): void {
  closeItemMenu();
  withAccount('report', () => setScreenState({ menu: { item, step: 'reasons' } }));
}

export function sendReport(item: MenuItem, reason: ReportReason): void {
  closeItemMenu();
  const report: NewReport = { targetType: kindOf(item), targetId: item.id, reason };
  withAccount('report', async ({ api }) => {
    await api.report(report);
    showToast('Reported. A moderator will take a look.');
  });
}

export async function deleteItem(item: MenuItem): Promise<void> {
  closeItemMenu();
  const isComment = 'postId' in item;
  const confirmed = await askToConfirm({
    title: `Delete this ${kindOf(item)}?`,
    message: isComment
      ? 'This cannot be undone.'
      : 'Its photos and comments go with it. This cannot be undone.',
    action: 'Delete',
  });
  if (!confirmed) return;
  withAccount('expired', async ({ api, liveCache }) => {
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
    showToast(isComment ? 'Comment deleted' : 'Post deleted');
  });
}

export function blockAuthor({ author }: MenuItem): void {
  closeItemMenu();
  withAccount('block', async ({ api, liveCache, queryClient }) => {
    const confirmed = await askToConfirm({
      title: `Block ${author.displayName}?`,
      message:
        'You will not see their posts or comments, and they cannot like or comment on yours. You can undo this in Settings.',
      action: 'Block',
    });
    if (!confirmed) return;
    await api.block(author.id);
    liveCache.apply({ type: 'profile.removed', profileId: author.id });
    void queryClient.invalidateQueries({ queryKey: queryKeys.blocks });
    showToast(`${author.displayName} is blocked`);
  });
}
