import type { Db } from '../db/tables';
import { tooOften } from './errors';
import { DAY_MS, HOUR_MS, MINUTE_MS, type Limits } from './limits';

const RATES = {
  signInCallsPerMinute: { windowMs: MINUTE_MS, what: 'sign-ins from this network' },
  uploadsPerHour: { windowMs: HOUR_MS, what: 'photo uploads' },
  uploadBytesPerDay: {
    windowMs: DAY_MS,
    message: 'You have shared as many photos as we can take in one day.',
  },
  commentsPerHour: { windowMs: HOUR_MS, what: 'comments' },
  editsPerHour: { windowMs: HOUR_MS, what: 'edits' },
  reportsPerHour: { windowMs: HOUR_MS, what: 'reports' },
  profileChangesPerHour: { windowMs: HOUR_MS, what: 'profile changes' },
  proposalsPerHour: { windowMs: HOUR_MS, what: 'new outings' },
  proposalSavesPerMinute: { windowMs: MINUTE_MS, what: 'saves' },
  submissionsPerHour: { windowMs: HOUR_MS, what: 'outings sent for review' },
  speciesPerHour: { windowMs: HOUR_MS, what: 'new species' },
} satisfies Partial<Record<keyof Limits, unknown>>;

interface Spending {
  action: keyof typeof RATES;
  /** A profile's id, or a hash of an address. */
  holder: string;
  limits: Limits;
  /** Zero only checks that some is left. */
  amount?: number;
  now?: number;
}

function tryAgain(what: string, waitMs: number): string {
  const minutes = Math.ceil(waitMs / MINUTE_MS);
  const wait = minutes === 1 ? 'a minute' : `${minutes} minutes`;
  return `That is a lot of ${what} in a short while. Try again in ${wait}.`;
}

/**
 * Counts a use of a rate limit, or refuses with a 429. The count lives in the database, so that
 * it holds across servers, and is undone with a write that fails.
 */
export async function spendAllowance(
  tx: Db,
  { action, holder, limits, amount = 1, now = Date.now() }: Spending,
): Promise<void> {
  const rate = RATES[action];
  const current = await tx
    .selectFrom('allowances')
    .select(['used', 'resetsAt'])
    .where('holder', '=', holder)
    .where('action', '=', action)
    .where('resetsAt', '>', now)
    .executeTakeFirst();
  if (current && current.used >= limits[action]) {
    const message = 'message' in rate ? rate.message : tryAgain(rate.what, current.resetsAt - now);
    throw tooOften('rate_limit', message, current.resetsAt);
  }
  const next = {
    used: (current?.used ?? 0) + amount,
    resetsAt: current?.resetsAt ?? now + rate.windowMs,
  };
  await tx
    .insertInto('allowances')
    .values({ holder, action, ...next })
    .onConflict((conflict) => conflict.columns(['holder', 'action']).doUpdateSet(next))
    .execute();
}
