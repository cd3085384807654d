import {
  APP_SCHEME,
  SIGNED_IN_ROUTE,
  type SignInPlatform,
  type SignInResult,
} from '@nature-guide/contract';
import { AuthRequest, Prompt, ResponseType } from 'expo-auth-session';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import type { Api } from '@/lib/api/endpoints';
import { API_ORIGIN } from '@/lib/api/origin';

/** A sign-in that ended before the server was asked. Its message is fit to show. */
export class SignInStopped extends Error {}

const PLATFORM: SignInPlatform = Platform.OS === 'web' ? 'web' : 'app';
const RETURN_URL =
  PLATFORM === 'web' ? `${API_ORIGIN}/${SIGNED_IN_ROUTE}` : `${APP_SCHEME}://${SIGNED_IN_ROUTE}`;

/**
 * Google returns to a page of our server, which hands the ID token on to the app. The token is no
 * use to another app that catches it: only this one holds the secret that belongs to its nonce.
 */
export async function signInWithGoogle(api: Api): Promise<SignInResult> {
  const [config, challenge] = await Promise.all([api.getConfig(), api.startSignIn()]);
  const request = new AuthRequest({
    clientId: config.signIn.clientId,
    redirectUri: config.signIn.redirectUri,
    responseType: ResponseType.IdToken,
    usePKCE: false,
    scopes: ['openid'],
    prompt: Prompt.SelectAccount,
    extraParams: { nonce: challenge.nonce },
  });
  request.state = `${PLATFORM}.${request.state}`;

  const visit = await openAuthSessionAsync(
    await request.makeAuthUrlAsync(config.signIn),
    RETURN_URL,
  ).catch(() => {
    throw new SignInStopped('The sign-in window would not open. Allow pop-ups and try again.');
  });
  if (visit.type !== 'success')
    throw new SignInStopped('Sign-in was cancelled. Try again whenever you like.');
  const answer = request.parseReturnUrl(visit.url);
  if (answer.type !== 'success') throw new SignInStopped('Google did not sign you in. Try again.');

  return api.finishSignIn({ idToken: answer.params.id_token, secret: challenge.secret });
}
