import type { CommentContent, Content, PostContent, WrittenItem } from './items';
import type { KeyValueStorage } from './ports';
import { draftPrefix, recordsUnder, writeRecord } from './records';

/** What is stored of a post, a comment or an edit while it is being written. */
export interface ContentDraft<Written = Content> {
  /**
   * The key that it will be sent with, new after every change. So a draft that outlives its
   * sending, in another tab or after a restart, cannot be sent twice. An edit keeps its item's.
   */
  key: string;
  content: Written;
  /** For an edit, the item as it was when the edit began. */
  original?: WrittenItem;
}

/** The part that every draft has. */
export type Writing = Pick<Content, 'text' | 'photos'>;

export const POST_DRAFT = 'post';
const EDIT_DRAFT = 'edit';
export const commentDraftName = (postId: string): string => `comment/${postId}`;
export const editDraftName = (key: string): string => `${EDIT_DRAFT}/${key}`;

export const BLANK_POST: PostContent = {
  text: '',
  photos: [],
  isQuestion: false,
  outing: null,
  species: null,
  seenOn: null,
  hidePlace: false,
};

export function blankComment(postId: string): CommentContent {
  return { postId, text: '', photos: [], isAnswer: false, species: null };
}

export function isSameContent(one: unknown, other: unknown): boolean {
  return JSON.stringify(one) === JSON.stringify(other);
}

/** False for a draft that nobody would miss: an untouched edit, or choices with no word or photo. */
export function holdsWork({ content, original }: ContentDraft<Writing>): boolean {
  if (original) return !isSameContent(content, original.content);
  return content.text.trim() !== '' || content.photos.length > 0;
}

/** By key, each item that has an unfinished edit, as it is shown when the queue does not hold it. */
export async function readEditedItems(
  storage: KeyValueStorage,
  profileId: string,
): Promise<Map<string, WrittenItem>> {
  const folder = draftPrefix(profileId);
  const items = new Map<string, WrittenItem>();
  for (const [suffix, draft] of await recordsUnder<ContentDraft>(storage, folder + EDIT_DRAFT)) {
    // Version 1 had one draft for all edits, and left it behind when nothing was changed.
    if (suffix === '') {
      await renameSoleEdit(storage, folder, draft).catch(() => undefined);
      if (!holdsWork(draft)) continue;
    }
    if (draft.original) items.set(draft.key, { ...draft.original, isPublished: true });
  }
  return items;
}

async function renameSoleEdit(
  storage: KeyValueStorage,
  folder: string,
  draft: ContentDraft,
): Promise<void> {
  if (holdsWork(draft)) await writeRecord(storage, folder + editDraftName(draft.key), draft);
  await storage.removeItem(folder + EDIT_DRAFT);
}
