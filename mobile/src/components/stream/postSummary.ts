import { cautionsOf, verdictOf, shownName, type Post } from '@nature-guide/contract';
import { counted, timeAgo } from '@/utils/wording';

/** A whole card as a screen reader hears it, in one go. */
export function postSummary(post: Post, now: number): string {
  const { author, photos } = post;
  return [
    `${shownName(author)}${author.role === 'naturalist' ? ', naturalist' : ''}`,
    timeAgo(post.createdAt, now),
    post.isQuestion && (post.isAnswered ? 'Answered question' : 'Open question'),
    post.text,
    photos.length > 0 && counted(photos.length, 'photo'),
    verdictOf(post),
    ...[post.answer, post.latestAnswer].map(
      (answer) => answer && `${shownName(answer.author)} answered: ${answer.text}`,
    ),
    ...cautionsOf(post),
  ]
    .filter(Boolean)
    .join('. ');
}
