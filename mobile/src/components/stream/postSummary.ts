import type { Post } from '@nature-guide/contract';
import { counted, timeAgo } from '@/utils/wording';

/** A whole card as a screen reader hears it, in one go. */
export function postSummary(post: Post, now: number): string {
  const { author, answer, photos } = post;
  return [
    `${author.displayName}${author.role === 'naturalist' ? ', naturalist' : ''}`,
    timeAgo(post.createdAt, now),
    post.isQuestion && (answer ? 'Answered question' : 'Open question'),
    post.text,
    photos.length > 0 && counted(photos.length, 'photo'),
    answer && `${answer.author.displayName} answered: ${answer.text}`,
  ]
    .filter(Boolean)
    .join('. ');
}
