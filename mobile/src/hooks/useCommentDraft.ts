import { useCallback, useEffect } from 'react';
import { changeDraft, draftAt, draftKey, openDraft, useDrafts } from '@/store/drafts';
import { GUEST, ownerOf, useSession } from '@/store/session';

const keyOf = (owner: string, postId: string): string => draftKey(owner, `comment/${postId}`);

function setCommentDraft(postId: string, text: string): void {
  // Looked up now, since an action held for sign-in calls the setter that the guest was given.
  const owner = ownerOf(useSession.getState());
  const guestKey = keyOf(GUEST, postId);
  void changeDraft(keyOf(owner, postId), text || null);
  if (owner !== GUEST && draftAt(guestKey)?.value) void changeDraft(guestKey, null);
}

/** What a guest typed follows them into the account with which they sign in. */
async function openCommentDraft(owner: string, postId: string): Promise<void> {
  const guestKey = keyOf(GUEST, postId);
  await Promise.all([...new Set([keyOf(owner, postId), guestKey])].map(openDraft));
  const guestText = draftAt<string>(guestKey)?.value;
  if (guestText && owner !== GUEST) setCommentDraft(postId, guestText);
}

/** The text in a post's comment box. Setting it to '' clears the draft. */
export function useCommentDraft(postId: string): [string, (text: string) => void] {
  const owner = useSession(ownerOf);
  const text = useDrafts((drafts) => drafts[keyOf(owner, postId)]?.value as string | undefined);
  useEffect(() => void openCommentDraft(owner, postId), [owner, postId]);
  return [text ?? '', useCallback((next) => setCommentDraft(postId, next), [postId])];
}
