import type { Comment, NewReport, Post, ReportReason, ReportTarget } from '@nature-guide/contract';
import { create } from 'zustand';
import { hasStatus } from '@/lib/api/client';
import { askToConfirm } from './confirmation';
import { applyChange } from './liveCache';
import { showToast } from './toast';
import { queryClient } from './queries';
import { api } from './session';
import { withAccount } from './signInGate';

export type MenuItem = Post | Comment;

interface OpenMenu {
  item: MenuItem;
  step: 'actions' | 'reasons';
}

/** One menu serves every card, so that recycled cards hold no state of their own. */
export const useItemMenu = create<{ menu: OpenMenu | null }>(() => ({ menu: null }));

export const kindOf = (item: MenuItem): ReportTarget => ('postId' in item ? 'comment' : 'post');

export function openItemMenu(item: MenuItem): void {
  useItemMenu.setState({ menu: { item, step: 'actions' } });
}

export function closeItemMenu(): void {
  useItemMenu.setState({ menu: null });
}

export function startReport(item: MenuItem): void {
  closeItemMenu();
  withAccount('report', () => useItemMenu.setState({ menu: { item, step: 'reasons' } }));
}

export function sendReport(item: MenuItem, reason: ReportReason): void {
  closeItemMenu();
  const report: NewReport = { targetType: kindOf(item), targetId: item.id, reason };
  withAccount('report', async () => {
    await api().post('/reports', report);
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
  withAccount('expired', async () => {
    showToast('Deleting…', 'info');
    await api()
      .delete(`/${kindOf(item)}s/${item.id}`)
      .catch((error: unknown) => {
        const wasAlreadyGone = hasStatus(error, 404);
        if (!wasAlreadyGone) throw error;
      });
    applyChange(
      isComment
        ? { type: 'comment.removed', postId: item.postId, commentId: item.id }
        : { type: 'post.removed', postId: item.id },
    );
    showToast(isComment ? 'Comment deleted' : 'Post deleted');
  });
}

export function blockAuthor({ author }: MenuItem): void {
  closeItemMenu();
  withAccount('block', async () => {
    const confirmed = await askToConfirm({
      title: `Block ${author.displayName}?`,
      message:
        'You will not see their posts or comments, and they cannot like or comment on yours. You can undo this in Settings.',
      action: 'Block',
    });
    if (!confirmed) return;
    await api().put(`/blocks/${author.id}`);
    applyChange({ type: 'profile.removed', profileId: author.id });
    void queryClient.invalidateQueries({ queryKey: ['blocks'] });
    showToast(`${author.displayName} is blocked`);
  });
}
