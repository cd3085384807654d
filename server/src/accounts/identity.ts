import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import type { Settings } from '../config/settings';
import { GOOGLE_ISSUER, isLoopback } from '../config/variables';
import { ApiError } from '../http/errors';

// Known ahead, so that guests get the app's settings even while Google cannot be reached.
const GOOGLE_AUTHORIZATION_ENDPOINT = 'https://accounts.google.com/o/oauth2/v2/auth';
const CLOCK_SKEW_SECONDS = 60;
const DISCOVERY_TIMEOUT_MS = 5000;
const KEY_REFETCH_MS = 5000;

const endpointSchema = z
  .url()
  .refine((url) => url.startsWith('https:') || isLoopback(new URL(url)));
const discoverySchema = z.object({
  issuer: z.string(),
  authorization_endpoint: z.url({ protocol: /^https?$/ }).optional(),
  jwks_uri: endpointSchema,
});
const claimsSchema = z.object({
  sub: z.string().regex(/^[ -~]{1,255}$/),
  nonce: z.string(),
  exp: z.number(),
});

interface Discovered {
  issuer: string;
  authorizationEndpoint: string;
  keys: JWTVerifyGetKey;
}

export interface Identity {
  subject: string;
  nonce: string;
  /** When its token stops being accepted. */
  expiresAt: number;
}

export interface IdentityProvider {
  authorizationEndpoint(): Promise<string>;
  verify(idToken: string): Promise<Identity>;
}

export const signInRefused = (): ApiError =>
  new ApiError(401, 'sign_in_failed', 'Sign-in did not work. Please try again.');

function issuerUnreachable(cause: unknown): never {
  const message = 'We cannot reach the sign-in service just now. Try again in a moment.';
  throw Object.assign(new ApiError(503, 'sign_in_unavailable', message), { cause });
}

async function discover(issuerUrl: string): Promise<Discovered> {
  const base = issuerUrl.replace(/\/$/, '');
  const response = await fetch(`${base}/.well-known/openid-configuration`, {
    signal: AbortSignal.timeout(DISCOVERY_TIMEOUT_MS),
  });
  const document = discoverySchema.parse(await response.json());
  if (document.issuer.replace(/\/$/, '') !== base) {
    throw new Error(`OIDC_ISSUER calls itself ${document.issuer}.`);
  }
  const keySet = createRemoteJWKSet(new URL(document.jwks_uri), {
    cooldownDuration: KEY_REFETCH_MS,
  });
  return {
    issuer: document.issuer,
    authorizationEndpoint: document.authorization_endpoint ?? base,
    keys: (header, token) =>
      keySet(header, token).catch((error: unknown) => {
        const isTokensFault =
          error instanceof errors.JWKSNoMatchingKey ||
          error instanceof errors.JWKSMultipleMatchingKeys;
        if (isTokensFault) throw error;
        return issuerUnreachable(error);
      }),
  };
}

/** Checks ID tokens against the OpenID issuer, which it first asks when someone needs it. */
export function createIdentityProvider({
  oidcIssuer,
  googleClientId,
}: Pick<Settings, 'oidcIssuer' | 'googleClientId'>): IdentityProvider {
  const isGoogle = oidcIssuer === GOOGLE_ISSUER;
  let discovery: Promise<Discovered> | undefined;
  const discovered = (): Promise<Discovered> =>
    (discovery ??= discover(oidcIssuer).catch((error: unknown) => {
      discovery = undefined;
      return issuerUnreachable(error);
    }));

  return {
    authorizationEndpoint: async () =>
      isGoogle ? GOOGLE_AUTHORIZATION_ENDPOINT : (await discovered()).authorizationEndpoint,

    async verify(idToken) {
      const { issuer, keys } = await discovered();
      try {
        const { payload } = await jwtVerify(idToken, keys, {
          // Google writes its own name with or without the scheme.
          issuer: isGoogle ? [issuer, new URL(issuer).host] : issuer,
          audience: googleClientId,
          algorithms: ['RS256', 'PS256', 'ES256', 'EdDSA'],
          clockTolerance: CLOCK_SKEW_SECONDS,
        });
        const { sub, nonce, exp } = claimsSchema.parse(payload);
        return { subject: sub, nonce, expiresAt: Math.ceil(exp + CLOCK_SKEW_SECONDS) * 1000 };
      } catch (error) {
        throw error instanceof ApiError ? error : signInRefused();
      }
    },
  };
}
