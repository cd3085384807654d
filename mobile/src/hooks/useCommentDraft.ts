import { useEffect } from 'react';
import { useStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import type { CommentContent } from '@/lib/outbox';
import { currentAccount } from '@/runtime/session';
import { useAccount } from './useAccount';

type CommentDraft = Omit<CommentContent, 'postId'>;

const BLANK: CommentDraft = { text: '', isAnswer: true, species: null };

const draftName = (postId: string): string => `comment/${postId}`;

function changeCommentDraft(postId: string, changes: Partial<CommentDraft>): void {
  // Looked up now, since a guest's Send runs after sign-in, when the draft has moved to the account.
  const { drafts } = currentAccount();
  const name = draftName(postId);
  const draft = { ...BLANK, ...drafts.get<CommentDraft>(name)?.value, ...changes };
  void drafts.set(name, shallow(draft, BLANK) ? null : draft);
}

interface CommentDrafting extends CommentDraft {
  change: (changes: Partial<CommentDraft>) => void;
  clear: () => void;
}

/** What stands in a post's comment box, a naturalist's choices included. */
export function useCommentDraft(postId: string): CommentDrafting {
  const { drafts } = useAccount();
  const name = draftName(postId);
  const draft = useStore(drafts.store, (all) => all[name]?.value as CommentDraft | null);
  useEffect(() => void drafts.load(name), [drafts, name]);
  return {
    ...(draft ?? BLANK),
    change: (changes) => changeCommentDraft(postId, changes),
    clear: () => changeCommentDraft(postId, BLANK),
  };
}
