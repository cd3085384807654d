import type { Comment, Post, TakenOuting } from '@nature-guide/contract';
import { queryKeys } from '@/lib/api/queryKeys';
import type { Delivery } from '@/lib/outbox';
import { showToast } from '@/store/toast';
import type { Account } from './account';
import { refreshAnswer } from './answers';
import { cheerFirstOfYear } from './yearList';

function sayIfHidden({ hidden, editedAt }: Post | Comment, noun: string): void {
  if (hidden && editedAt) {
    showToast(`Your changes are saved, but the ${noun} is hidden, so only you see them.`, 'info');
  }
}

/** Shows what the queue has sent, without waiting for the stream to say so. */
export function showDelivery(account: Account, delivery: Delivery): void {
  const { liveCache, queryClient } = account;
  switch (delivery.kind) {
    case 'post':
      sayIfHidden(delivery.post, 'post');
      void cheerFirstOfYear(account, delivery.post);
      return liveCache.apply({ type: 'post.read', post: delivery.post });
    case 'comment': {
      const { comment } = delivery;
      sayIfHidden(comment, 'comment');
      refreshAnswer(account, comment.postId);
      return liveCache.apply({ type: 'comment.changed', postId: comment.postId, comment });
    }
    case 'like':
      liveCache.apply({ type: 'like.changed', postId: delivery.postId, result: delivery.result });
      return void queryClient.invalidateQueries({ queryKey: queryKeys.feed({ filter: 'liked' }) });
    case 'taken': {
      const { taken } = delivery;
      // With no list yet, one row must not pass for the whole of it.
      queryClient.setQueryData<TakenOuting[]>(
        queryKeys.taken,
        (rows) => rows && [taken, ...rows.filter(({ outing }) => outing.id !== taken.outing.id)],
      );
      return void queryClient.invalidateQueries({ queryKey: queryKeys.taken });
    }
    case 'withdrawal':
      return liveCache.apply({ type: 'submission.withdrawn', key: delivery.key });
    case 'refusal':
      showToast(delivery.message, delivery.code === 'already_taken' ? 'info' : 'problem');
      if (delivery.item.kind === 'taken') {
        void queryClient.invalidateQueries({ queryKey: queryKeys.taken });
      }
  }
}
