import { ApiError } from '../api/client';
import { toServerTime } from '../api/serverTime';
import { isWritten, type OutboxItem, type SendState } from './items';

/** The waits before the three retries. */
const BACKOFF_MS = [1_000, 3_000, 9_000];
/** How often the queue looks at storage, and tries what has no timer of its own. */
export const SWEEP_MS = 20_000;
/** How long an item may make no progress before later ones go ahead of it. */
export const STALLED_AFTER_MS = 8_000;
/** The time that a 429 names is kept within these waits, since a clock may jump. */
const LIMIT_WAIT_MS = { least: 10_000, most: 60 * 60 * 1000 };
const TEMPORARY_STATUSES: (number | null)[] = [401, 408, 429];

/** How sending one edition of an item is going. It is not stored, so a restart begins afresh. */
export interface RetryState {
  editionId: string | undefined;
  failures: number;
  notBefore: number;
  /** When the first attempt began, or some bytes were last uploaded. */
  lastProgressAt: number | null;
  progress: number;
  /** Aborts the request that is under way, if one is. */
  request: AbortController | null;
  limit: { message: string; until: number } | null;
}

export function newRetryState(editionId: RetryState['editionId'], notBefore = 0): RetryState {
  return {
    editionId,
    failures: 0,
    notBefore,
    lastProgressAt: null,
    progress: 0,
    request: null,
    limit: null,
  };
}

/** Likes, marks and withdrawals have no card on which to offer a retry, so they keep trying. */
export function hasGivenUp(item: OutboxItem, retryState: RetryState): boolean {
  return item.refusal !== undefined || (isWritten(item) && retryState.failures > BACKOFF_MS.length);
}

/** Items of one lane go out in order. Those of different lanes do not wait for each other. */
export function laneOf(item: OutboxItem): string {
  if (item.kind === 'comment') return item.content.postId;
  return item.kind === 'post' ? 'posts' : item.key;
}

export function countFailure(retryState: RetryState, now: number): void {
  retryState.notBefore = now + (BACKOFF_MS[retryState.failures] ?? SWEEP_MS);
  retryState.failures += 1;
}

export function waitForRateLimit(
  retryState: RetryState,
  { message, body }: ApiError,
  now: number,
): void {
  const until = body?.retryAt ? Date.parse(body.retryAt) : toServerTime(now);
  const wait = Math.min(
    Math.max(until - toServerTime(now), LIMIT_WAIT_MS.least),
    LIMIT_WAIT_MS.most,
  );
  Object.assign(retryState, newRetryState(retryState.editionId, now + wait), {
    limit: { message, until },
  });
}

/** True when sending the same thing again cannot succeed. */
export function isRefusal(error: unknown): error is ApiError {
  if (!(error instanceof ApiError) || error.kind !== 'refused') return false;
  // Of a proxy's own error pages, only "too large" says anything about the item.
  if (error.body === null) return error.status === 413;
  return !TEMPORARY_STATUSES.includes(error.status) && error.body.code !== 'photos_missing';
}

export function sendStateOf(
  item: OutboxItem,
  retryState: RetryState,
  { isOnline, isSignedIn }: { isOnline: boolean; isSignedIn: boolean },
): SendState {
  if (item.refusal !== undefined) return { state: 'refused', ...item.refusal };
  if (!isSignedIn) return { state: 'signed_out' };
  if (hasGivenUp(item, retryState)) return { state: 'failed' };
  if (!isOnline) return { state: 'queued', reason: 'offline' };
  if (retryState.request) return { state: 'sending', progress: retryState.progress };
  if (retryState.limit) return { state: 'limited', ...retryState.limit };
  return { state: 'queued', reason: retryState.failures > 0 ? 'retrying' : 'turn' };
}
