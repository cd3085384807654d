import type { Comment, LikeResult, Post, SpeciesLabel, TakenOuting } from '@nature-guide/contract';

/** A reduced photo in the device's photo store. */
export interface KeptPhoto {
  name: string;
  width: number;
  height: number;
}

export interface AttachedPhoto extends KeptPhoto {
  description: string;
}

export interface OutingLabel {
  id: string;
  title: string;
}

export interface PostContent {
  text: string;
  photos: AttachedPhoto[];
  isQuestion: boolean;
  outing: OutingLabel | null;
  species: SpeciesLabel | null;
}

export interface CommentContent {
  postId: string;
  text: string;
  isAnswer: boolean;
  species: SpeciesLabel | null;
}

interface ItemBase {
  /** For a post or a comment, also its Idempotency-Key. */
  key: string;
  /** Of the items with one key only the highest edition counts, here and on the server. */
  edition: number;
  /** When it was first made, in milliseconds. Orders the queue. */
  createdAt: number;
  /** Why the server will not take it as it stands. */
  refusal?: string;
}

export interface PostItem extends ItemBase {
  kind: 'post';
  content: PostContent;
  /** The server's URL for each photo uploaded so far, by the photo's name. */
  uploads: Record<string, string>;
}

export interface CommentItem extends ItemBase {
  kind: 'comment';
  content: CommentContent;
}

/** Its edition is the number of the tap. */
export interface LikeItem extends ItemBase {
  kind: 'like';
  postId: string;
  liked: boolean;
}

export interface TakenItem extends ItemBase {
  kind: 'taken';
  outingId: string;
}

/** What Discard leaves in an item's place, since the item may have arrived with its reply lost. */
export interface WithdrawalItem extends ItemBase {
  kind: 'withdrawal';
}

/** The items that hold a person's words. Only these are shown, edited, and ever marked "Not sent". */
export type WrittenItem = PostItem | CommentItem;
export type OutboxItem = WrittenItem | LikeItem | TakenItem | WithdrawalItem;

export function isWritten(item: OutboxItem): item is WrittenItem {
  return item.kind === 'post' || item.kind === 'comment';
}

export function likeKey(postId: string): string {
  return `like-${postId}`;
}

export function photoNames(item: OutboxItem): string[] {
  return item.kind === 'post' ? item.content.photos.map((photo) => photo.name) : [];
}

export type SendState =
  | { state: 'queued'; reason: 'offline' | 'turn' | 'retrying' }
  /** `progress` runs from 0 to 1. */
  | { state: 'sending'; progress: number }
  | { state: 'limited'; message: string; until: number }
  | { state: 'signed_out' }
  | { state: 'failed' }
  | { state: 'refused'; message: string };

export function isNotSent({ state }: SendState): boolean {
  return state === 'failed' || state === 'refused';
}

export interface Pending<Item extends OutboxItem = OutboxItem> {
  item: Item;
  status: SendState;
}
export type PendingPost = Pending<PostItem>;
export type PendingComment = Pending<CommentItem>;

/** False once an item waits for a signal, a limit, a sign-in or a tap, or is retried without end. */
export function isOnItsWay({ item, status }: Pending): boolean {
  if (status.state !== 'queued') return status.state === 'sending';
  return status.reason === 'turn' || (status.reason === 'retrying' && isWritten(item));
}

export type Delivery =
  | { kind: 'post'; post: Post }
  | { kind: 'comment'; comment: Comment }
  | { kind: 'like'; postId: string; result: LikeResult }
  | { kind: 'taken'; taken: TakenOuting }
  | { kind: 'withdrawal'; key: string }
  | { kind: 'refusal'; item: LikeItem | TakenItem; code: string; message: string };
