import { resolve } from 'node:path';
import { z } from 'zod';

export const GOOGLE_ISSUER = 'https://accounts.google.com';

export function isLoopback({ hostname }: URL): boolean {
  return /^(localhost|127(\.\d+){3}|\[::1\])$/.test(hostname);
}

function address(advice: string, isUsable: (url: URL) => boolean): z.ZodString {
  return z.string(advice).refine((text) => {
    const url = URL.parse(text);
    return url !== null && isUsable(url);
  }, advice);
}

const isWeb = ({ protocol }: URL): boolean => protocol === 'https:' || protocol === 'http:';
const isSecure = (url: URL): boolean =>
  url.protocol === 'https:' || (url.protocol === 'http:' && isLoopback(url));
const commaList = z.string().transform((text) => text.split(/[\s,]+/).filter(Boolean));
const path = (advice?: string): z.ZodType<string> =>
  z.string(advice).transform((text) => resolve(text));

const PORT_ADVICE = 'Give a whole number up to 65535, such as 8080.';

const mapboxToken = z
  .string()
  .startsWith('pk.', 'Give a public token (pk.…), never a secret one (sk.…): every phone gets it.');
const PROXY_ADVICE =
  'Give the addresses of your proxy, such as 127.0.0.1 or 10.0.0.0/8, or the word loopback or none.';
/** No visitor from elsewhere has these addresses, so only a proxy on this computer is believed. */
const LOCAL_PROXY = ['127.0.0.1', '::1'];

/** What every command needs to find the data. Each message tells the operator what to set. */
export const storageVariables = z.object({
  DATA_DIR: path('Give the folder for the database and photos, such as /var/lib/nature-guide.'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, {
      abort: true,
      error:
        'Give an address such as postgres://user:password@host/name, or unset it to use SQLite.',
    })
    // An address for a local socket has a user but no host, which only PostgreSQL allows.
    .refine(
      (text) => URL.canParse(text.replace('@/', '@localhost/')),
      'It is not a whole address. In a password, write # as %23, / as %2F and ? as %3F.',
    )
    .optional(),
  REGION_FILE: path().optional(),
});

/** What the demo takes from the environment too. */
export const presentationVariables = z.object({
  PORT: z
    .string()
    .regex(/^\d+$/, PORT_ADVICE)
    .transform(Number)
    .refine((port) => port <= 65_535, PORT_ADVICE)
    .optional(),
  MAPBOX_TOKEN: mapboxToken.optional(),
  MAPBOX_PHONE_TOKEN: mapboxToken.optional(),
  AUTHOR_SITE_URL: address(
    'Give a web address, such as https://example.org/write.',
    isWeb,
  ).optional(),
  CONTACT_EMAIL: z.email('Give one e-mail address, such as hello@example.org.').optional(),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(
      z.enum(
        ['debug', 'info', 'warn', 'error', 'silent'],
        'Give debug, info, warn, error or silent.',
      ),
    )
    .optional(),
});

export const serverVariables = z.object({
  ...storageVariables.shape,
  ...presentationVariables.shape,
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: address(
    'Give the address that people open, with no path, such as https://nature.example.org. Plain http is for localhost only.',
    (url) => isSecure(url) && url.href === `${url.origin}/`,
  ).transform((text) => new URL(text).origin),
  GOOGLE_CLIENT_ID: z.string(
    'Give the id of a "Web application" OAuth client from the Google Cloud console (see docs/server.md).',
  ),
  OIDC_ISSUER: address(
    'Give an https address, or unset it to use Google. Plain http is for localhost only.',
    isSecure,
  ).default(GOOGLE_ISSUER),
  TRUST_PROXY: commaList
    .transform((names) => (names.join() === 'none' ? [] : names))
    .pipe(
      z.array(
        z.union([z.literal('loopback'), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], PROXY_ADVICE),
      ),
    )
    .default(LOCAL_PROXY),
  APPLE_APP_ID: z
    .string()
    .regex(
      /^[A-Z0-9]{10}\.[\w.-]+$/,
      'Give the team id, a dot and the bundle id, such as ABCDE12345.org.example.guide.',
    )
    .optional(),
  ANDROID_PACKAGE: z
    .string()
    .regex(/^[a-z]\w*(\.[a-z]\w*)+$/i, "Give the app's package name, such as org.example.guide.")
    .optional(),
  ANDROID_CERT_SHA256: commaList
    .pipe(
      z.array(
        z
          .string()
          .toUpperCase()
          .regex(
            /^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/,
            "Give the signing certificate's SHA-256 fingerprint: 32 pairs such as 14:6D:E9:….",
          ),
      ),
    )
    .optional(),
});
