import { useEffect, useState } from 'react';
import { photoNames, type PostContent, type PostItem } from '@/lib/outbox';
import { newKey, releasePhotos } from '@/lib/outbox/records';
import { device } from '@/store/device';
import { changeDraft, draftAt, draftKey, openDraft, useDrafts, type Draft } from '@/store/drafts';
import { outbox } from '@/store/outbox';
import { useOutings } from './useCatalog';
import { usePendingPosts } from './useOutbox';

interface PostDraft {
  /**
   * The key that it will be posted with, new after every change. So a draft that outlives its
   * posting, in another tab or after the app's death, cannot make a second post.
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
async function replaceDraft(slot: string, next: PostDraft | null): Promise<void> {
  const before = draftAt<PostDraft>(slot)?.value;
  const kept = next?.content.photos.map(({ name }) => name) ?? [];
  const dropped = [
    ...(before?.content.photos.map(({ name }) => name) ?? []),
    ...(before?.original && !next ? photoNames(before.original) : []),
  ].filter((name) => !kept.includes(name));
  await changeDraft(slot, next);
  await releasePhotos(device, dropped);
}

/** The stored draft in a slot, or undefined until it has been read. */
function useSlot(slot: string): Draft<PostDraft> | undefined {
  const [opened, setOpened] = useState<string | null>(null);
  useEffect(() => void openDraft(slot).then(() => setOpened(slot)), [slot]);
  const draft = useDrafts((drafts) => drafts[slot] as Draft<PostDraft> | undefined);
  return opened === slot ? draft : undefined;
}

/** The draft of a new post. `outingId` fills the outing in, until the person chooses another. */
export function useNewPostDraft(profileId: string, outingId?: string): PostDrafting | 'loading' {
  const slot = draftKey(profileId, 'post');
  const draft = useSlot(slot);
  const [prefillId, setPrefillId] = useState(outingId);
  const prefill = useOutings().data?.find(({ id }) => id === prefillId);
  if (!draft) return 'loading';

  const present = (): PostContent => draftAt<PostDraft>(slot)?.value?.content ?? BLANK;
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
      void replaceDraft(slot, isSame(content, BLANK) ? null : { key: newKey(), content });
    },
    clear: () => void replaceDraft(slot, null),
    async submit() {
      await outbox.addPost(filledIn(present()), draftAt<PostDraft>(slot)?.value?.key);
      void replaceDraft(slot, null);
    },
  };
}

/** An edit has a slot of its own, which leaves the draft of a new post alone. */
export function useEditDraft(profileId: string, key: string): PostDrafting | 'loading' | 'gone' {
  const slot = draftKey(profileId, 'edit');
  const draft = useSlot(slot);
  const [isOver, setIsOver] = useState(false);
  const queued = usePendingPosts().find(({ item }) => item.key === key)?.item;
  const stored = draft?.value?.original;
  const original = stored?.key === key && stored.edition >= (queued?.edition ?? 0) ? stored : null;

  // Stored at once, so that the photos stay even if the post goes out while it is being edited.
  const needsCopy = draft !== undefined && !original && !isOver;
  useEffect(() => {
    if (!needsCopy || !queued) return;
    void replaceDraft(slot, { key: queued.key, content: queued.content, original: queued });
  }, [needsCopy, queued, slot]);

  if (!draft?.value || !original) return needsCopy && !queued ? 'gone' : 'loading';

  const { content } = draft.value;
  const present = (): PostContent => draftAt<PostDraft>(slot)?.value?.content ?? content;
  const clear = (): void => {
    setIsOver(true);
    void replaceDraft(slot, null);
  };
  return {
    content,
    isEdit: true,
    hasChanges: !isSame(content, original.content),
    isUnsaved: draft.isUnsaved,
    change(changesOf) {
      void replaceDraft(slot, {
        key,
        original,
        content: { ...present(), ...changesOf(present()) },
      });
    },
    clear,
    async submit() {
      await outbox.editPost(original, present());
      clear();
    },
  };
}

/**
 * The key of a post whose edit was cut short, by Back or the app's death: null when there is none,
 * and undefined until that is known. The answer then stays, so that saving swaps no screen.
 */
export function useInterruptedEdit(profileId: string): string | null | undefined {
  const draft = useSlot(draftKey(profileId, 'edit'));
  const [key, setKey] = useState<string | null>();
  if (draft && key === undefined) {
    const edit = draft.value;
    setKey(edit?.original && !isSame(edit.content, edit.original.content) ? edit.key : null);
  }
  return key;
}
