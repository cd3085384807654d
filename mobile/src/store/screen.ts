import type { Author, Comment, Photo, Post } from '@nature-guide/contract';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface Confirmation {
  title: string;
  message: string;
  /** The label of the button that goes ahead. */
  action: string;
  /** Set where going ahead loses nothing. */
  isHarmless?: boolean;
}

export type MenuItem = Post | Comment;

/** A photo on the server, or one still on the device, which has only the one size. */
export type ViewablePhoto = Pick<Photo, 'url' | 'width' | 'height'> & Partial<Photo>;

export interface Viewing {
  photos: ViewablePhoto[];
  startIndex: number;
  /** The published post or comment that they belong to. The viewer closes if it goes. */
  owner?: Post | Comment;
}

/** The photos that are being added to one draft. */
export interface Intake {
  /** One for each pick that is still being reduced. */
  batches: object[];
  /** Why files of the last pick were left out. */
  problems: string[];
  notes: string[];
}

/** What an account's screens share. State that one screen alone needs stays in that screen. */
export interface ScreenState {
  confirmation: (Confirmation & { answer: (confirmed: boolean) => void }) | null;
  /** One menu serves every card, so that recycled cards hold no state of their own. */
  menu: { item: MenuItem; step: 'actions' | 'reasons' } | null;
  personToSuspend: Author | null;
  viewing: Viewing | null;
  /** Set while someone is being asked for their name. */
  answerName: ((goesOn: boolean) => void) | null;
  hasAnsweredName: boolean;
  /** By draft. Photos go on being reduced when their screen closes, so one that opens again has to know. */
  intakes: Record<string, Intake>;
}

export function createScreenStore(): StoreApi<ScreenState> {
  return createStore<ScreenState>(() => ({
    confirmation: null,
    menu: null,
    personToSuspend: null,
    viewing: null,
    answerName: null,
    hasAnsweredName: false,
    intakes: {},
  }));
}
