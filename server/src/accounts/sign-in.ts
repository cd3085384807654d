import type { SignInChallenge, SignInProof, SignInResult } from '@nature-guide/contract';
import type { Storage } from '../db/storage';
import { signInRefused, type IdentityProvider } from './identity';
import { insertProfile, toProfile } from './profiles';
import { digest, newSecret, startSession } from './sessions';
import { takeKeptSuspension } from './suspensions';

/**
 * The nonce is the secret's hash. Whoever sees the ID token learns the nonce but not the secret,
 * and no server has to remember a sign-in that is under way.
 */
export function newChallenge(): SignInChallenge {
  const secret = newSecret();
  return { secret, nonce: digest(secret) };
}

export async function signIn(
  { write }: Storage,
  provider: IdentityProvider,
  { idToken, secret }: SignInProof,
): Promise<SignInResult> {
  const { subject, nonce, expiresAt } = await provider.verify(idToken);
  if (nonce !== digest(secret)) throw signInRefused();

  return write(async (tx) => {
    const unused = await tx
      .insertInto('spentNonces')
      .values({ nonce, expiresAt })
      .onConflict((conflict) => conflict.doNothing())
      .returning('nonce')
      .executeTakeFirst();
    if (!unused) throw signInRefused();
    const known = await tx
      .selectFrom('profiles')
      .selectAll()
      .where('authUid', '=', subject)
      .executeTakeFirst();
    const profile = known
      ? toProfile(known)
      : await insertProfile(tx, {
          authUid: subject,
          suspended: await takeKeptSuspension(tx, subject),
        });
    return { token: await startSession(tx, profile.id), isNew: !known, profile };
  });
}
