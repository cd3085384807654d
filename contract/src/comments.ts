import { EATING_CAUTION } from './eating';
import { postPath } from './links';
import type { Comment, Post } from './schemas';

/** A post's author cannot remove these. An answer or a naming stays one when the badge has gone. */
export function isNaturalistComment({ author, isAnswer, species }: Comment): boolean {
  return author.role === 'naturalist' || isAnswer || species !== null;
}

/** The address in the app that lands on a comment. */
export const commentPath = ({
  postId,
  sequence,
}: Pick<Comment, 'postId' | 'sequence'>): `/post/${string}` =>
  `${postPath(postId)}?comment=${sequence}`;

export const NATURALISTS_DIFFER = 'Naturalists differ';
export const EARLIER_PHOTOS = 'The answer was to earlier photos.';

/** The notes that go wherever a post's answer is shown. */
export const cautionsOf = (post: Post): string[] => [
  ...(post.answeredEarlierPhotos ? [EARLIER_PHOTOS] : []),
  ...(post.needsEatingCaution ? [EATING_CAUTION] : []),
];

/** What the naturalists' namings come to, in words. Null while there is none. */
export function verdictOf({
  namingCount,
  agreeCount,
}: Pick<Post, 'namingCount' | 'agreeCount'>): string | null {
  if (namingCount === 0) return null;
  if (agreeCount === 0) return NATURALISTS_DIFFER;
  if (namingCount === 1) return 'Named by 1 naturalist';
  const others = namingCount - agreeCount;
  const dissent = others === 0 ? '' : `, ${others} ${others === 1 ? 'differs' : 'differ'}`;
  return `${agreeCount} naturalists agree${dissent}`;
}
