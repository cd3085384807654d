import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import {
  BLANK_POST,
  blankComment,
  commentDraftName,
  editDraftName,
  holdsWork,
  POST_DRAFT,
  type CommentContent,
  type Content,
  type ContentDraft,
  type OutingLabel,
  type PostContent,
  type Writing,
} from '@/lib/outbox';
import { cancelIntake } from '@/runtime/photoIntake';
import { changeDraft, closeEdit, replaceDraft, type DraftSlot } from '@/runtime/writing';
import { useAccount } from './useAccount';
import { useOuting, useSpecies } from './useCatalog';
import { useOtherTabs } from './useOtherTabs';

export type Change<Written> = (changesOf: (content: Written) => Partial<Written>) => void;

export interface Drafting<Written extends Writing> {
  slot: DraftSlot<Written>;
  /** Null when nothing is written, and undefined until storage has been read. */
  stored: ContentDraft<Written> | null | undefined;
  /** True when the device could not store the last change. */
  isUnsaved: boolean;
  change: Change<Written>;
  clear: () => void;
}

export function useDraft<Written extends Writing>(slot: DraftSlot<Written>): Drafting<Written> {
  const account = useAccount();
  const { drafts } = account;
  const { name } = slot;
  const [loadedName, setLoadedName] = useState<string>();
  useEffect(() => void drafts.load(name).then(() => setLoadedName(name)), [drafts, name]);
  // All tabs show the one draft, so none can save or discard it without seeing what another wrote.
  useOtherTabs(name, () => void drafts.load(name));
  const draft = useStore(drafts.store, () => drafts.get<ContentDraft<Written>>(name));
  return {
    slot,
    stored: loadedName === name ? (draft?.value ?? null) : undefined,
    isUnsaved: draft?.isUnsaved ?? false,
    change: (changesOf) => void changeDraft(account, slot, changesOf),
    clear() {
      cancelIntake(account, name);
      void replaceDraft(account, name, null);
    },
  };
}

export interface PostDrafting extends Drafting<PostContent> {
  content: PostContent;
  /** The outing that the composer was opened from, while an earlier draft is about another or none. */
  offeredOuting: OutingLabel | null;
}

/** What the composer was opened from. */
export interface PostSubject {
  outingId?: string;
  speciesTagId?: string;
}

/** The draft of a new post. Its subject is filled in, but never over that of an earlier draft. */
export function usePostDraft(openedFrom: PostSubject): PostDrafting {
  // Each part goes from here once the person has made that choice themselves.
  const [{ outingId = '', speciesTagId }, setSubject] = useState(openedFrom);
  const found = useOuting(outingId).outing;
  const outing = found && { id: found.id, title: found.title };
  const species = useSpecies().data?.find(({ id }) => id === speciesTagId);
  const [isEarlier, setIsEarlier] = useState<boolean>();
  const filled = isEarlier ? {} : { ...(outing && { outing }), ...(species && { species }) };
  const draft = useDraft({ name: POST_DRAFT, blank: { ...BLANK_POST, ...filled } });
  const { stored } = draft;
  if (isEarlier === undefined && stored !== undefined) {
    setIsEarlier(stored !== null && holdsWork(stored));
  }

  const content = { ...(stored?.content ?? BLANK_POST), ...filled };
  return {
    ...draft,
    content,
    offeredOuting: outing && outing.id !== content.outing?.id ? outing : null,
    change: (changesOf) =>
      draft.change((before) => {
        const changes = changesOf({ ...before, ...filled });
        if ('outing' in changes) setSubject({ speciesTagId });
        if ('species' in changes) setSubject({ outingId });
        return { ...filled, ...changes };
      }),
    clear() {
      setIsEarlier(false);
      setSubject(openedFrom);
      draft.clear();
    },
  };
}

export type CommentEntry = 'answer' | 'comment';

/** `openedAs` tells a return to the same box, which keeps its switch, from a new tap on Answer. */
export type CommentDraft = CommentContent & { openedAs?: CommentEntry };

export function useCommentDraft(
  postId: string,
  openedAs?: CommentEntry,
): Drafting<CommentDraft> & { content: CommentDraft } {
  const asOpened = (content: CommentDraft): CommentDraft =>
    openedAs && openedAs !== content.openedAs && !content.species
      ? { ...content, isAnswer: openedAs === 'answer', openedAs }
      : content;
  const blank = asOpened(blankComment(postId));
  const draft = useDraft({ name: commentDraftName(postId), blank });
  return {
    ...draft,
    content: asOpened(draft.stored?.content ?? blank),
    change: (changesOf) =>
      draft.change((before) => ({ ...asOpened(before), ...changesOf(asOpened(before)) })),
  };
}

/** An edit that is left untouched closes with its screen, however that is left. */
export function useEditDraft(key: string): Drafting<Content> {
  const account = useAccount();
  const name = editDraftName(key);
  useEffect(
    () => () => {
      const draft = account.drafts.get<ContentDraft>(name)?.value;
      const awaitsPhotos = account.screen.getState().intakes[name]?.batches.length;
      if (draft && !holdsWork(draft) && !awaitsPhotos) void closeEdit(account, key);
    },
    [account, key, name],
  );
  return useDraft<Content>({ name, blank: null });
}
