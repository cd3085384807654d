import type {
  Comment,
  Post,
  PostAnswer,
  PostCounts,
  ReplyPage,
  StreamEvent,
} from '@nature-guide/contract';

/** Anything that alters posts and comments already on the device. */
export type Change =
  | StreamEvent
  /** The server's answer to this account's own request, so its `liked` can be trusted. */
  | { type: 'post.read'; post: Post }
  | { type: 'submission.withdrawn'; key: string };

/**
 * The reader's `liked` and the counts each come in events of their own, so each has its own
 * revision. Then a newer count cannot make an edit or an answer that it overtook look old.
 */
export type LivePost = Post & { likedRevision?: number; countsRevision?: number };

type Counts = Omit<PostCounts, 'postId'>;

/** Null means that the item is gone. */
function applyToPostOrComment<Item extends Post | Comment>(
  item: Item,
  change: Change,
): Item | null {
  if (change.type === 'submission.withdrawn')
    return item.submissionKey === change.key ? null : item;
  if (change.type === 'profile.removed') return item.profileId === change.profileId ? null : item;
  if (change.type === 'profile.changed' && item.profileId === change.author.id) {
    return { ...item, author: change.author };
  }
  return item;
}

function withLiked(post: LivePost, liked: boolean, revision: number): LivePost {
  if (revision < (post.likedRevision ?? post.revision)) return post;
  return { ...post, liked, likedRevision: revision };
}

const countsRevisionOf = (post: LivePost): number => post.countsRevision ?? post.revision;

function withCounts(post: LivePost, { likeCount, commentCount, revision }: Counts): LivePost {
  if (revision < countsRevisionOf(post)) return post;
  return { ...post, likeCount, commentCount, countsRevision: revision };
}

function withNewerCopy(post: LivePost, copy: Post): LivePost {
  if (copy.revision < post.revision) return post;
  const updated = {
    ...copy,
    liked: post.liked,
    likedRevision: post.likedRevision ?? post.revision,
  };
  const revision = countsRevisionOf(post);
  return revision > copy.revision ? withCounts(updated, { ...post, revision }) : updated;
}

/** Gives the same object back when the change is about something else, and null when it is gone. */
export function applyToPost(post: LivePost, change: Change): LivePost | null {
  if ('post' in change) {
    if (change.post.id !== post.id) return post;
    if (change.post.status === 'deleted') return null;
    const updated = withNewerCopy(post, change.post);
    return change.type === 'post.read'
      ? withLiked(updated, change.post.liked, change.post.revision)
      : updated;
  }
  if (change.type === 'post.removed') return change.postId === post.id ? null : post;
  if (change.type === 'like.changed' && change.postId === post.id) {
    const { result } = change;
    return withCounts(withLiked(post, result.liked, result.revision), { ...post, ...result });
  }
  if (change.type === 'post.counts') {
    const counts = change.counts.find(({ postId }) => postId === post.id);
    return counts ? withCounts(post, counts) : post;
  }
  return applyToPostOrComment(applyToAnswers(post, change), change);
}

function applyToAnswer(answer: PostAnswer | null, change: Change): PostAnswer | null {
  if (change.type === 'profile.changed' && answer?.author.id === change.author.id) {
    return { ...answer, author: change.author };
  }
  return change.type === 'profile.removed' && answer?.author.id === change.profileId
    ? null
    : answer;
}

function applyToAnswers(post: LivePost, change: Change): LivePost {
  const answer = applyToAnswer(post.answer, change);
  const latestAnswer = applyToAnswer(post.latestAnswer, change);
  const isSame = answer === post.answer && latestAnswer === post.latestAnswer;
  return isSame ? post : { ...post, answer, latestAnswer };
}

export function applyToReplies(page: ReplyPage, change: Change): ReplyPage {
  const replies = updateEach(page.replies, (reply) => {
    const comment = applyToComment(reply.comment, change);
    return comment === reply.comment ? reply : comment && { ...reply, comment };
  });
  return replies === page.replies ? page : { ...page, replies };
}

export function applyToComment(comment: Comment, change: Change): Comment | null {
  if (change.type === 'comment.removed') return change.commentId === comment.id ? null : comment;
  if (change.type === 'comment.changed' && change.comment.id === comment.id) {
    if (change.comment.status === 'deleted') return null;
    return change.comment.edition < comment.edition ? comment : change.comment;
  }
  return applyToPostOrComment(comment, change);
}

/** Keeps the list's identity when no item changed, so that nothing renders again. */
export function updateEach<Item>(items: Item[], update: (item: Item) => Item | null): Item[] {
  const updated = items.map(update);
  if (updated.every((item, index) => item === items[index])) return items;
  return updated.filter((item) => item !== null);
}
