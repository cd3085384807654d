// Drafts of posts and comments, and of edits to them.
import {
  CANNOT_SAVE,
  editDraftName,
  holdsWork,
  isSameContent,
  photoNames,
  type Writing,
  type ContentDraft,
  type Device,
  type WrittenItem,
} from '@/lib/outbox';
import { newKey, releasePhotos } from '@/lib/outbox/records';
import type { Account } from './account';

type Writer = Pick<Account, 'drafts' | 'outbox'> & { device: Device };

/** Where something is being written. */
export interface DraftSlot<Written extends Writing = Writing> {
  name: string;
  /** What stands there with no draft. An edit has none: once closed, it takes no more changes. */
  blank: Written | null;
}

/** Also frees the photos that the draft gives up, unless a queued item has them. */
export async function replaceDraft(
  { drafts, device }: Writer,
  name: string,
  next: ContentDraft<Writing> | null,
): Promise<void> {
  const photosOf = (draft?: ContentDraft<Writing> | null): string[] => [
    ...photoNames(draft?.content.photos),
    ...photoNames(draft?.original?.content.photos),
  ];
  const kept = photosOf(next);
  const had = photosOf(drafts.get<ContentDraft>(name)?.value);
  await drafts.set(name, next);
  await releasePhotos(
    device,
    had.filter((photo) => !kept.includes(photo)),
  );
}

export async function changeDraft<Written extends Writing>(
  writer: Writer,
  { name, blank }: DraftSlot<Written>,
  changesOf: (content: Written) => Partial<Written>,
): Promise<void> {
  const draft = writer.drafts.get<ContentDraft<Written>>(name)?.value;
  const before = draft?.content ?? blank;
  if (!before) return;
  const content = { ...before, ...changesOf(before) };
  const next = { ...draft, key: draft?.original?.key ?? newKey(), content };
  await replaceDraft(writer, name, isSameContent(content, blank) ? null : next);
}

/**
 * Finds the unfinished edit, or begins one from the last that was saved. The item is not sent until
 * that is saved or closed.
 */
export async function openEdit(writer: Writer, shown: WrittenItem): Promise<void> {
  const { drafts, outbox } = writer;
  const item = (await outbox.findQueued(shown.key)) ?? shown;
  const name = editDraftName(item.key);
  await drafts.load(name);
  if (drafts.get(name)?.value) return;
  await drafts.set(name, { key: item.key, content: item.content, original: item });
  // Only a stored draft holds its item back.
  if (drafts.get(name)?.isUnsaved) {
    await drafts.set(name, null);
    throw new Error(CANNOT_SAVE);
  }
  await outbox.refresh();
}

/** Drops what is unsaved. A queued item then goes as it was. */
export async function closeEdit(writer: Writer, key: string): Promise<void> {
  await writer.drafts.load(editDraftName(key));
  await replaceDraft(writer, editDraftName(key), null);
  await writer.outbox.refresh();
}

/** Rejects, and keeps the draft, when the edit cannot be queued. */
export async function saveEdit(writer: Writer, key: string): Promise<void> {
  const { drafts, outbox } = writer;
  const draft = drafts.get<ContentDraft>(editDraftName(key))?.value;
  if (!draft?.original) return;
  const edited = { ...draft.original, content: draft.content } as WrittenItem;
  await (holdsWork(draft) ? outbox.saveEdit(edited) : outbox.retry(key));
  await closeEdit(writer, key);
}

/** Drops all that is unsent of an item. One that is known to be published stays on the server. */
export async function discard(writer: Writer, { key, isPublished }: WrittenItem): Promise<void> {
  await (isPublished ? writer.outbox.discardEdit(key) : writer.outbox.discard(key));
  await closeEdit(writer, key);
}
