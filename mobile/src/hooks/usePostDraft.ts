import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { photoNames, type PostContent, type PostItem } from '@/lib/outbox';
import { newKey, releasePhotos } from '@/lib/outbox/records';
import type { Account } from '@/runtime/account';
import type { Draft } from '@/runtime/drafts';
import { useAccount } from './useAccount';
import { useOutings } from './useCatalog';
import { usePendingPosts } from './useOutbox';

interface PostDraft {
  /**
   * The key that it will be posted with, new after every change. So a draft that outlives its
   * posting, in another tab or after a restart, cannot make a second post.
   */
  key: string;
  content: PostContent;
  /** The queued post that this is an edit of. */
  original?: PostItem;
}

const BLANK: PostContent = { text: '', photos: [], isQuestion: false, outing: null, species: null };

export interface PostDrafting {
  content: PostContent;
  isEdit: boolean;
  hasChanges: boolean;
  isUnsaved: boolean;
  change: (changes: (content: PostContent) => Partial<PostContent>) => void;
  clear: () => void;
  /** Rejects, and keeps the draft, when the device cannot store the post. */
  submit: () => Promise<void>;
}

function isSame(a: PostContent, b: PostContent): boolean {
  return JSON.stringify(a) === JSON.stringify(b);
}

/** Also frees the photos that the draft gives up, unless a queued post has them. */
async function replaceDraft(
  { drafts, device }: Account,
  slot: string,
  next: PostDraft | null,
): Promise<void> {
  const before = drafts.get<PostDraft>(slot)?.value;
  const kept = next?.content.photos.map(({ name }) => name) ?? [];
  const dropped = [
    ...(before?.content.photos.map(({ name }) => name) ?? []),
    ...(before?.original && !next ? photoNames(before.original) : []),
  ].filter((name) => !kept.includes(name));
  await drafts.set(slot, next);
  await releasePhotos(device, dropped);
}

/** The stored draft in a slot, or undefined until it has been read. */
function useSlot(slot: string): Draft<PostDraft> | undefined {
  const { drafts } = useAccount();
  const [opened, setOpened] = useState<string | null>(null);
  useEffect(() => void drafts.load(slot).then(() => setOpened(slot)), [drafts, slot]);
  const draft = useStore(drafts.store, (all) => all[slot] as Draft<PostDraft> | undefined);
  return opened === slot ? draft : undefined;
}

/** The draft of a new post. `outingId` fills the outing in, until the person chooses another. */
export function useNewPostDraft(outingId?: string): PostDrafting | 'loading' {
  const account = useAccount();
  const slot = 'post';
  const draft = useSlot(slot);
  const [prefillId, setPrefillId] = useState(outingId);
  const prefill = useOutings().data?.find(({ id }) => id === prefillId);
  if (!draft) return 'loading';

  const present = (): PostContent => account.drafts.get<PostDraft>(slot)?.value?.content ?? BLANK;
  const filledIn = (content: PostContent): PostContent =>
    prefill ? { ...content, outing: { id: prefill.id, title: prefill.title } } : content;
  return {
    content: filledIn(draft.value?.content ?? BLANK),
    isEdit: false,
    hasChanges: draft.value !== null,
    isUnsaved: draft.isUnsaved,
    change(changesOf) {
      const changes = changesOf(present());
      if ('outing' in changes) setPrefillId(undefined);
      const content = { ...filledIn(present()), ...changes };
      void replaceDraft(account, slot, isSame(content, BLANK) ? null : { key: newKey(), content });
    },
    clear: () => void replaceDraft(account, slot, null),
    async submit() {
      await account.outbox.addPost(
        filledIn(present()),
        account.drafts.get<PostDraft>(slot)?.value?.key,
      );
      void replaceDraft(account, slot, null);
    },
  };
}

/** An edit has a slot of its own, which leaves the draft of a new post alone. */
export function useEditDraft(key: string): PostDrafting | 'loading' | 'gone' {
  const account = useAccount();
  const slot = 'edit';
  const draft = useSlot(slot);
  const [isOver, setIsOver] = useState(false);
  const queued = usePendingPosts().find(({ item }) => item.key === key)?.item;
  const stored = draft?.value?.original;
  const original = stored?.key === key && stored.edition >= (queued?.edition ?? 0) ? stored : null;

  // Stored at once, so that the photos stay even if the post goes out while it is being edited.
  const needsCopy = draft !== undefined && !original && !isOver;
  useEffect(() => {
    if (!needsCopy || !queued) return;
    void replaceDraft(account, slot, {
      key: queued.key,
      content: queued.content,
      original: queued,
    });
  }, [account, needsCopy, queued]);

  if (!draft?.value || !original) return needsCopy && !queued ? 'gone' : 'loading';

  const { content } = draft.value;
  const present = (): PostContent => account.drafts.get<PostDraft>(slot)?.value?.content ?? content;
  const clear = (): void => {
    setIsOver(true);
    void replaceDraft(account, slot, null);
  };
  return {
    content,
    isEdit: true,
    hasChanges: !isSame(content, original.content),
    isUnsaved: draft.isUnsaved,
    change(changesOf) {
      void replaceDraft(account, slot, {
        key,
        original,
        content: { ...present(), ...changesOf(present()) },
      });
    },
    clear,
    async submit() {
      await account.outbox.editPost(original, present());
      clear();
    },
  };
}

/**
 * The key of a post whose edit was cut short, by Back or a restart: null when there is none,
 * and undefined until that is known. The answer then stays, so that saving swaps no screen.
 */
export function useInterruptedEdit(): string | null | undefined {
  const draft = useSlot('edit');
  const [key, setKey] = useState<string | null>();
  if (draft && key === undefined) {
    const edit = draft.value;
    setKey(edit?.original && !isSame(edit.content, edit.original.content) ? edit.key : null);
  }
  return key;
}
