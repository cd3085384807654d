import { ApiError } from '../api/client';
import { isWritten, type OutboxItem, type SendState } from './items';

/** The waits before the three retries of a round. */
const BACKOFF_MS = [1_000, 3_000, 9_000];
/** How often the queue looks at storage, and tries what has no timer of its own. */
export const SWEEP_MS = 20_000;
/** How long an item that makes no headway keeps later ones behind it. */
export const PATIENCE_MS = 8_000;
/** The device's clock may be wrong, so the time that a 429 names is held within these waits. */
const LIMIT_WAIT_MS = { least: 10_000, most: 60 * 60 * 1000 };
const PASSING_STATUSES: (number | null)[] = [401, 408, 429];

/** The attempts at one edition of an item. Rounds are not stored: each start begins new ones. */
export interface Round {
  edition: number;
  failures: number;
  notBefore: number;
  /** When the round began, or last uploaded some bytes. */
  headwayAt: number | null;
  progress: number;
  flight: AbortController | null;
  limit: { message: string; until: number } | null;
}

export function newRound(edition: number, notBefore = 0): Round {
  return {
    edition,
    failures: 0,
    notBefore,
    headwayAt: null,
    progress: 0,
    flight: null,
    limit: null,
  };
}

/** Likes, marks and withdrawals have no place to ask for a tap, so they keep trying. */
export function hasGivenUp(item: OutboxItem, round: Round): boolean {
  return item.refusal !== undefined || (isWritten(item) && round.failures > BACKOFF_MS.length);
}

/** Items of one lane go out in order. Those of different lanes do not wait for each other. */
export function laneOf(item: OutboxItem): string {
  if (item.kind === 'comment') return item.content.postId;
  return item.kind === 'post' ? 'posts' : item.key;
}

export function countFailure(round: Round, now: number): void {
  round.notBefore = now + (BACKOFF_MS[round.failures] ?? SWEEP_MS);
  round.failures += 1;
}

export function awaitLimit(round: Round, { message, body }: ApiError, now: number): void {
  const until = body?.retryAt ? Date.parse(body.retryAt) : now;
  const wait = Math.min(Math.max(until - now, LIMIT_WAIT_MS.least), LIMIT_WAIT_MS.most);
  Object.assign(round, newRound(round.edition, now + wait), { limit: { message, until } });
}

/** True when sending the same thing again cannot succeed. */
export function isRefusal(error: unknown): error is ApiError {
  if (!(error instanceof ApiError) || error.kind !== 'refused') return false;
  // Of a proxy's own error pages, only "too large" says anything about the item.
  if (error.body === null) return error.status === 413;
  return !PASSING_STATUSES.includes(error.status) && error.body.code !== 'photos_missing';
}

export function describeRound(
  item: OutboxItem,
  round: Round,
  { isOnline, isSignedIn }: { isOnline: boolean; isSignedIn: boolean },
): SendState {
  if (item.refusal !== undefined) return { state: 'refused', message: item.refusal };
  if (!isSignedIn) return { state: 'signed_out' };
  if (hasGivenUp(item, round)) return { state: 'failed' };
  if (!isOnline) return { state: 'queued', reason: 'offline' };
  if (round.flight) return { state: 'sending', progress: round.progress };
  if (round.limit) return { state: 'limited', ...round.limit };
  return { state: 'queued', reason: round.failures > 0 ? 'retrying' : 'turn' };
}
