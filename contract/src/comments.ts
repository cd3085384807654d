import type { Comment } from './schemas';

/** A post's author cannot remove these. An answer or a naming stays one when the badge has gone. */
export function isNaturalistComment({ author, isAnswer, species }: Comment): boolean {
  return author.role === 'naturalist' || isAnswer || species !== null;
}
