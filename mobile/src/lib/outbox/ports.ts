import type {
  Comment,
  LikeResult,
  LikeWish,
  NewComment,
  NewPost,
  NewTakenMark,
  Post,
  TakenOuting,
} from '@nature-guide/contract';

/** The part of AsyncStorage that the outbox and the drafts use. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface PhotoFiles {
  names(): Promise<string[]>;
  remove(name: string): Promise<void>;
}

export interface Clock {
  now(): number;
  /** Returns the function that cancels the timer. */
  after(milliseconds: number, run: () => void): () => void;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  after(milliseconds, run) {
    const timer = setTimeout(run, milliseconds);
    return () => clearTimeout(timer);
  },
};

export interface UploadOptions {
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

/** The server, bound to one token. A refusal rejects with an ApiError. */
export interface OutboxApi {
  uploadPhoto(name: string, options: UploadOptions): Promise<string>;
  sendPost(key: string, post: NewPost, signal: AbortSignal): Promise<Post>;
  sendComment(key: string, comment: NewComment, signal: AbortSignal): Promise<Comment>;
  sendLike(postId: string, wish: LikeWish, signal: AbortSignal): Promise<LikeResult>;
  sendTakenMark(mark: NewTakenMark, signal: AbortSignal): Promise<TakenOuting>;
  withdraw(key: string, signal: AbortSignal): Promise<void>;
}

export interface Device {
  storage: KeyValueStorage;
  photos: PhotoFiles;
  clock: Clock;
}
