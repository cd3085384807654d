import { createHash, randomBytes } from 'node:crypto';
import { ACCOUNT_DELETED } from '@nature-guide/contract';
import { prepared } from '../db/prepared';
import type { Storage } from '../db/storage';
import type { Db } from '../db/tables';
import type { Account } from '../http/access';
import type { Context } from '../http/context';
import { ApiError, signedOut } from '../http/errors';
import { DAY_MS } from '../http/limits';

const DELETED_SESSION_MS = 365 * DAY_MS;

export const newSecret = (): string => randomBytes(32).toString('base64url');

export const digest = (secret: string): string =>
  createHash('sha256').update(secret).digest('base64url');

/** Gives the token. Only its hash is stored. */
export async function startSession(tx: Db, profileId: string): Promise<string> {
  const token = newSecret();
  await tx
    .insertInto('sessions')
    .values({ tokenHash: digest(token), profileId, lastUsedAt: Date.now() })
    .execute();
  return token;
}

const selectSession = prepared((db, { tokenHash }: { tokenHash: string }) =>
  db
    .selectFrom('sessions')
    .innerJoin('profiles', 'profiles.id', 'sessions.profileId')
    .select(['profiles.id', 'role', 'suspendedAt', 'lastUsedAt'])
    .where('tokenHash', '=', tokenHash),
);

/** Finds a token's account, and counts that as a use of the token. */
export async function resumeSession(
  { db, write, limits }: Context,
  tokenHash: string,
): Promise<Account | undefined> {
  const [session] = await selectSession(db, { tokenHash });
  const now = Date.now();
  if (!session || now - session.lastUsedAt > limits.idleSessionMs) return undefined;
  if (now - session.lastUsedAt > DAY_MS) {
    // Reading goes on when the disk is slow or full. The next request tries this again.
    void write((tx) =>
      tx
        .updateTable('sessions')
        .set({ lastUsedAt: now })
        .where('tokenHash', '=', tokenHash)
        .execute(),
    ).catch(() => undefined);
  }
  return {
    id: session.id,
    role: session.role,
    isSuspended: session.suspendedAt !== null,
    tokenHash,
  };
}

export function endSession({ write }: Storage, tokenHash: string): Promise<void> {
  return write(async (tx, announce) => {
    await tx.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
    announce({ kind: 'session', tokenHash });
  });
}

/**
 * Keeps the tokens' hashes, tied to nobody, so that a device which was off can learn why they ended.
 * The id's hash does the same for a device that has lost its token.
 */
export async function endSessionsOfDeleted(tx: Db, profileId: string): Promise<void> {
  const ended = await tx
    .deleteFrom('sessions')
    .where('profileId', '=', profileId)
    .returning('tokenHash')
    .execute();
  const expiresAt = Date.now() + DELETED_SESSION_MS;
  for (const { tokenHash } of [...ended, { tokenHash: digest(profileId) }]) {
    await tx
      .insertInto('deletedSessions')
      .values({ tokenHash, expiresAt })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

export async function wasAccountDeleted(db: Db, tokenHash: string): Promise<boolean> {
  const known = db
    .selectFrom('deletedSessions')
    .select('expiresAt')
    .where('tokenHash', '=', tokenHash);
  return (await known.executeTakeFirst()) !== undefined;
}

/** The token's account, or a 401 that says whether it has been deleted. */
export async function requireAccount(context: Context, token: string): Promise<Account> {
  const tokenHash = digest(token);
  const account = await resumeSession(context, tokenHash);
  if (account) return account;
  throw (await wasAccountDeleted(context.db, tokenHash))
    ? new ApiError(401, ACCOUNT_DELETED, 'This account has been deleted.')
    : signedOut();
}
