import { commentPath, shownName, type Reply } from '@nature-guide/contract';
import { excerpt } from '@/utils/wording';
import type { ReplyNotification } from './types';

function whatHappened({ comment, post }: Reply): string {
  if (comment.isAnswer) return post.isMine ? 'answered your question' : 'answered a question';
  return post.isMine ? 'replied to your post' : 'also replied';
}

export function toNotification(reply: Reply): ReplyNotification {
  const { comment } = reply;
  return {
    id: comment.id,
    postId: comment.postId,
    title: `${shownName(comment.author)} ${whatHappened(reply)}`,
    // An answer is read on its post, beside any caution and any naturalist who differs.
    body: comment.isAnswer ? `“${excerpt(reply.post.text, 120)}”` : excerpt(comment.text, 160),
    path: commentPath(comment),
  };
}
