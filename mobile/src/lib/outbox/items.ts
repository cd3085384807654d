import type {
  Comment,
  ErrorBody,
  LikeResult,
  Photo,
  Post,
  SpeciesLabel,
  TakenOuting,
} from '@nature-guide/contract';

/** A reduced photo in the device's photo store. */
export interface KeptPhoto {
  name: string;
  width: number;
  height: number;
  /** The day on the camera's clock, as YYYY-MM-DD. */
  takenOn?: string;
}

export interface AttachedPhoto extends KeptPhoto {
  description: string;
  /** Set for a photo that only the server has. Its name is then its URL. */
  published?: Photo;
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
  /** Null until a day is chosen. */
  seenOn: string | null;
  /** An edit leaves it out until its author sets it, so a place made private meanwhile stays so. */
  hidePlace?: boolean;
}

export interface CommentContent {
  postId: string;
  text: string;
  photos: AttachedPhoto[];
  isAnswer: boolean;
  species: SpeciesLabel | null;
}

export type Content = PostContent | CommentContent;

export type Refusal = Pick<ErrorBody, 'code' | 'message' | 'edition'>;

interface ItemBase {
  /** For a post or a comment, also its Idempotency-Key. */
  key: string;
  /** Of the items with one key only the highest edition counts, here and on the server. */
  edition: number;
  /** When it was first made, in milliseconds of the server's time. Orders the queue. */
  createdAt: number;
  /** Why the server will not take it as it stands. */
  refusal?: Refusal;
}

/** How a post or a comment on the device stands to its copy on the server. */
export interface ServerStanding {
  /** The server's URL for each photo uploaded so far, by the photo's name. */
  uploads: Record<string, string>;
  /** The server is known to have some edition of it, so this is an edit. */
  isPublished: boolean;
  /** The last edition that left the device. It may have arrived with its answer lost. */
  sentEdition: number | null;
  /** The published edition that the edits began from. */
  baseEdition: number;
  /**
   * Shared by the edits that were made one upon another since then, and sent as their `device`.
   * The device's own id would not do: an edit that was discarded, or made in another tab, would
   * pass for an earlier step of this one.
   */
  series: string;
}

export interface PostItem extends ItemBase, ServerStanding {
  kind: 'post';
  content: PostContent;
}

export interface CommentItem extends ItemBase, ServerStanding {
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

export function unsentStanding(key: string): ServerStanding {
  return { uploads: {}, isPublished: false, sentEdition: null, baseEdition: 0, series: key };
}

/** Editions can be compared only within one series. */
export function seriesOf(item: OutboxItem): string {
  return isWritten(item) ? item.series : item.key;
}

export function editionId(item: OutboxItem | undefined): string | undefined {
  return item && `${seriesOf(item)}/${item.edition}`;
}

/** The names of those photos that are on the device. */
export function photoNames(photos: AttachedPhoto[] = []): string[] {
  return photos.flatMap(({ name, published }) => (published ? [] : name));
}

export type SendState =
  | { state: 'queued'; reason: 'offline' | 'turn' | 'retrying' }
  /** `progress` runs from 0 to 1. */
  | { state: 'sending'; progress: number }
  | { state: 'limited'; message: string; until: number }
  | { state: 'signed_out' }
  | { state: 'failed' }
  /** An edit of it is open, or was interrupted. */
  | { state: 'editing' }
  | ({ state: 'refused' } & Refusal);

export function isNotSent({ state }: SendState): boolean {
  return state === 'failed' || state === 'refused';
}

/** True when nothing more happens to an item until its author acts. */
export function needsAuthor(status: SendState): boolean {
  return isNotSent(status) || status.state === 'editing';
}

/** True when the item, or the post that it is on, has gone. No retry or edit can then help. */
export function hasNowhereToGo(status: SendState): boolean {
  return status.state === 'refused' && ['not_found', 'withdrawn'].includes(status.code);
}

export interface Pending<Item extends OutboxItem = OutboxItem> {
  item: Item;
  status: SendState;
}
export type PendingPost = Pending<PostItem>;
export type PendingComment = Pending<CommentItem>;

export function findWritten(
  pending: Pending[],
  key: string | null,
): Pending<WrittenItem> | undefined {
  return pending.find(
    (entry): entry is Pending<WrittenItem> => entry.item.key === key && isWritten(entry.item),
  );
}

/** An edit shows on its published item. Where that is not listed, it shows only if it needs its author. */
export function needingOwnRow<Entry extends Pending<WrittenItem>>(
  pending: Entry[],
  listed: Pick<Post, 'submissionKey'>[],
): Entry[] {
  return pending.filter(
    ({ item, status }) =>
      (!item.isPublished || needsAuthor(status)) &&
      !listed.some(({ submissionKey }) => submissionKey === item.key),
  );
}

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
