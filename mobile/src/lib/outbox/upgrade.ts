// Reads the queue and the drafts that release 0.1.0 stored, which are version 1.
import { nanoid } from 'nanoid/non-secure';
import { unsentStanding, type CommentContent, type PostContent } from './items';

type OldPost = Omit<PostContent, 'seenOn' | 'hidePlace'>;
type OldComment = Omit<CommentContent, 'photos'>;

type OldItem = { key: string; edition: number; refusal?: string } & (
  | { kind: 'post'; content: OldPost }
  | { kind: 'comment'; content: OldComment }
  | { kind: 'like' | 'taken' | 'withdrawal' }
);

interface OldPostDraft {
  key: string;
  content: OldPost;
  original?: OldItem;
}

const upgradePost = (post: OldPost): PostContent => ({ ...post, seenOn: null, hidePlace: false });
const upgradeComment = (comment: OldComment): CommentContent => ({ ...comment, photos: [] });

function upgradeItem(item: OldItem): object {
  if (item.kind !== 'post' && item.kind !== 'comment') return item;
  return {
    ...unsentStanding(item.key),
    ...item,
    // Nothing says whether it was ever tried.
    sentEdition: item.edition,
    content: item.kind === 'post' ? upgradePost(item.content) : upgradeComment(item.content),
    refusal: item.refusal && { code: 'refused', message: item.refusal },
  };
}

export function upgradeRecord(storageKey: string, data: unknown): unknown {
  const [, owner, folder, name, postId] = storageKey.split('/');
  if (folder === 'queue') return upgradeItem(data as OldItem);
  if (folder !== 'draft') return data;
  if (name === 'comment' && postId) {
    const draft = data as Omit<OldComment, 'postId'>;
    // The mark was on by default, and a guest never saw it.
    const isAnswer = draft.isAnswer && owner !== 'guest';
    return { key: nanoid(), content: upgradeComment({ ...draft, postId, isAnswer }) };
  }
  const { key, content, original } = data as OldPostDraft;
  return { key, content: upgradePost(content), original: original && upgradeItem(original) };
}
