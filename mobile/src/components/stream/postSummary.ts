import {
  calendarDay,
  EARLIER_PHOTOS,
  EATING_CAUTION,
  verdictOf,
  type Post,
} from '@nature-guide/contract';
import { counted, timeAgo } from '@/utils/wording';

/** A whole card as a screen reader hears it, in one go. */
export function postSummary(post: Post, now: number): string {
  const { author, photos } = post;
  return [
    `${author.displayName}${author.role === 'naturalist' ? ', naturalist' : ''}`,
    timeAgo(post.createdAt, now),
    post.isQuestion && (post.isAnswered ? 'Answered question' : 'Open question'),
    post.text,
    photos.length > 0 && counted(photos.length, 'photo'),
    verdictOf(post),
    ...[post.answer, post.latestAnswer].map(
      (answer) => answer && `${answer.author.displayName} answered: ${answer.text}`,
    ),
    post.answeredEarlierPhotos && EARLIER_PHOTOS,
    post.needsEatingCaution && EATING_CAUTION,
  ]
    .filter(Boolean)
    .join('. ');
}

/** When it was seen or written, if that was not when it was posted. */
export function earlierTime(
  { seenOn, createdAt, writtenAt }: Post,
  now: number,
  timeZone: string | undefined,
): string | null {
  const postedOn = timeZone ? calendarDay(new Date(createdAt), timeZone) : seenOn;
  if (seenOn === postedOn) return writtenAt && `written ${timeAgo(writtenAt, now)}`;
  const year = seenOn.startsWith(postedOn.slice(0, 4)) ? undefined : 'numeric';
  const format = { timeZone: 'UTC', month: 'short', day: 'numeric', year } as const;
  return `Seen ${new Date(seenOn).toLocaleDateString('en-US', format)}`;
}
