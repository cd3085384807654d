import { createHmac } from 'node:crypto';
import type { Settings } from '../config/settings';
import { prepared } from '../db/prepared';
import { readSecret } from '../db/secrets';
import type { Db } from '../db/tables';
import { suspended } from '../http/access';
import { DAY_MS } from '../http/limits';

const OUTLASTS_ACCOUNT_MS = 365 * DAY_MS;

const selectSuspended = prepared((db, { id }: { id: string }) =>
  db.selectFrom('profiles').select('id').where('id', '=', id).where('suspendedAt', 'is not', null),
);

/** For a write whose body may have been on its way, past the route's guard, as the suspension came. */
export async function checkNotSuspended(tx: Db, id: string, settings: Settings): Promise<void> {
  if ((await selectSuspended(tx, { id })).length > 0) throw suspended(settings);
}

async function hashSubject(tx: Db, subject: string): Promise<string> {
  const key = await readSecret(tx, 'suspensions');
  return createHmac('sha256', key).update(subject).digest('base64url');
}

/** For a sign-in that has no account, or is about to have none. */
export async function keepSuspensionOf(tx: Db, subject: string): Promise<void> {
  const subHash = await hashSubject(tx, subject);
  const expiresAt = Date.now() + OUTLASTS_ACCOUNT_MS;
  await tx
    .insertInto('suspensions')
    .values({ subHash, expiresAt })
    .onConflict((conflict) => conflict.column('subHash').doUpdateSet({ expiresAt }))
    .execute();
}

/** For an account that is being deleted, while it still has its `authUid`. */
export async function keepSuspension(tx: Db, profileId: string): Promise<void> {
  const profile = await tx
    .selectFrom('profiles')
    .select('authUid')
    .where('id', '=', profileId)
    .where('suspendedAt', 'is not', null)
    .executeTakeFirst();
  if (profile?.authUid) await keepSuspensionOf(tx, profile.authUid);
}

/** True when one was kept for this sign-in. The new account carries it from here, until it is lifted. */
export async function takeKeptSuspension(tx: Db, subject: string): Promise<boolean> {
  const kept = await tx
    .deleteFrom('suspensions')
    .where('subHash', '=', await hashSubject(tx, subject))
    .returning('expiresAt')
    .executeTakeFirst();
  return kept !== undefined && kept.expiresAt > Date.now();
}
