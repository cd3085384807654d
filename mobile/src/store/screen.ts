import type { Author, Comment, Photo, Post } from '@nature-guide/contract';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CommentItem } from '@/lib/outbox';

export interface Confirmation {
  title: string;
  message: string;
  /** The label of the button that goes ahead. */
  action: string;
}

export type MenuItem = Post | Comment;

/** A photo on the server, or one still on the device, which has only the one size. */
export type ViewablePhoto = Pick<Photo, 'url' | 'width' | 'height'> & Partial<Photo>;

export interface Viewing {
  photos: ViewablePhoto[];
  startIndex: number;
}

/** What an account's screens share. State that one screen alone needs stays in that screen. */
export interface ScreenState {
  confirmation: (Confirmation & { answer: (confirmed: boolean) => void }) | null;
  /** One menu serves every card, so that recycled cards hold no state of their own. */
  menu: { item: MenuItem; step: 'actions' | 'reasons' } | null;
  personToSuspend: Author | null;
  viewing: Viewing | null;
  editedComment: CommentItem | null;
  /** Photos go on being reduced when their screen closes, so one that opens again has to know. */
  picksUnderWay: number;
  pickProblems: string[];
}

export function createScreenStore(): StoreApi<ScreenState> {
  return createStore<ScreenState>(() => ({
    confirmation: null,
    menu: null,
    personToSuspend: null,
    viewing: null,
    editedComment: null,
    picksUnderWay: 0,
    pickProblems: [],
  }));
}
