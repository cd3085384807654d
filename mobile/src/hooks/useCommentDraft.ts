import { useEffect } from 'react';
import { shallow } from 'zustand/shallow';
import type { CommentContent } from '@/lib/outbox';
import { changeDraft, draftAt, draftKey, openDraft, useDrafts } from '@/store/drafts';
import { GUEST, ownerOf, useSession } from '@/store/session';

type CommentDraft = Omit<CommentContent, 'postId'>;

const BLANK: CommentDraft = { text: '', isAnswer: true, species: null };

const keyOf = (owner: string, postId: string): string => draftKey(owner, `comment/${postId}`);

function changeCommentDraft(postId: string, changes: Partial<CommentDraft>): void {
  // Looked up now, since an action held for sign-in calls the function that the guest was given.
  const owner = ownerOf(useSession.getState());
  const [key, guestKey] = [keyOf(owner, postId), keyOf(GUEST, postId)];
  const draft = { ...BLANK, ...draftAt<CommentDraft>(key)?.value, ...changes };
  void changeDraft(key, shallow(draft, BLANK) ? null : draft);
  if (owner !== GUEST && draftAt(guestKey)?.value) void changeDraft(guestKey, null);
}

/** What a guest typed follows them into the account with which they sign in. */
async function openCommentDraft(owner: string, postId: string): Promise<void> {
  const guestKey = keyOf(GUEST, postId);
  await Promise.all([...new Set([keyOf(owner, postId), guestKey])].map(openDraft));
  const guestDraft = draftAt<CommentDraft>(guestKey)?.value;
  if (guestDraft && owner !== GUEST) changeCommentDraft(postId, guestDraft);
}

interface CommentDrafting extends CommentDraft {
  change: (changes: Partial<CommentDraft>) => void;
  clear: () => void;
}

/** What stands in a post's comment box, a naturalist's choices included. */
export function useCommentDraft(postId: string): CommentDrafting {
  const owner = useSession(ownerOf);
  const draft = useDrafts((drafts) => drafts[keyOf(owner, postId)]?.value as CommentDraft | null);
  useEffect(() => void openCommentDraft(owner, postId), [owner, postId]);
  return {
    ...(draft ?? BLANK),
    change: (changes) => changeCommentDraft(postId, changes),
    clear: () => changeCommentDraft(postId, BLANK),
  };
}
