import type { Region } from '@nature-guide/contract';
import type { z } from 'zod';
import { PACKAGED } from './paths';
import { readRegion } from './region';
import { SetupError } from './setup-error';
import { serverVariables, storageVariables } from './variables';

export type Environment = Record<string, string | undefined>;

export const DEFAULT_PORT = 8080;

/** All that `import`, `moderator` and `backup` need. */
export interface StorageSettings {
  /** An absolute path. */
  dataDir: string;
  /** PostgreSQL's address, or null for SQLite in `dataDir`. */
  databaseUrl: string | null;
  region: Region;
}

export interface Settings extends StorageSettings {
  host: string;
  port: number;
  /** An origin, with no slash at its end. */
  publicUrl: string;
  googleClientId: string;
  oidcIssuer: string;
  mapboxToken: string | null;
  mapboxPhoneToken: string | null;
  authorSiteUrl: string | null;
  contactEmail: string | null;
  /** The proxies whose forwarded addresses are believed, as Fastify's `trustProxy` takes them. */
  trustProxy: string[];
  appleAppId: string | null;
  androidApp: { packageName: string; fingerprints: string[] } | null;
  logLevel: 'debug' | 'info' | 'warn' | 'error' | 'silent';
  webDir: string;
  isDemo: boolean;
}

function refusal(problems: string[]): SetupError {
  return new SetupError(['Some settings need attention:', ...new Set(problems)].join('\n  '));
}

/** Names every variable that is missing or wrong. Values stay out of the message: some are secret. */
export function readVariables<Schema extends z.ZodObject>(
  schema: Schema,
  environment: Environment,
): z.output<Schema> {
  const given: Environment = {};
  // A settings file often leaves a value empty, or ends its lines with a carriage return.
  for (const name of Object.keys(schema.shape))
    given[name] = environment[name]?.trim() || undefined;
  const parsed = schema.safeParse(given);
  if (parsed.success) return parsed.data;
  throw refusal(
    parsed.error.issues.map(({ path, message }) => {
      const name = String(path[0]);
      return `${name} ${given[name] ? 'cannot be used' : 'is not set'}. ${message}`;
    }),
  );
}

export function readStorageSettings(environment: Environment): StorageSettings {
  const variables = readVariables(storageVariables, environment);
  return {
    dataDir: variables.DATA_DIR,
    databaseUrl: variables.DATABASE_URL ?? null,
    region: readRegion(variables.REGION_FILE),
  };
}

export function readSettings(environment: Environment): Settings {
  const variables = readVariables(serverVariables, environment);
  const { ANDROID_PACKAGE: packageName, ANDROID_CERT_SHA256: fingerprints } = variables;
  if (!packageName !== !fingerprints) {
    throw refusal(['ANDROID_PACKAGE and ANDROID_CERT_SHA256 go together. Set both or neither.']);
  }
  return {
    ...readStorageSettings(environment),
    host: variables.HOST,
    port: variables.PORT ?? DEFAULT_PORT,
    publicUrl: variables.PUBLIC_URL,
    googleClientId: variables.GOOGLE_CLIENT_ID,
    oidcIssuer: variables.OIDC_ISSUER,
    mapboxToken: variables.MAPBOX_TOKEN ?? null,
    mapboxPhoneToken: variables.MAPBOX_PHONE_TOKEN ?? variables.MAPBOX_TOKEN ?? null,
    authorSiteUrl: variables.AUTHOR_SITE_URL ?? null,
    contactEmail: variables.CONTACT_EMAIL ?? null,
    trustProxy: variables.TRUST_PROXY,
    appleAppId: variables.APPLE_APP_ID ?? null,
    androidApp: packageName && fingerprints ? { packageName, fingerprints } : null,
    logLevel: variables.LOG_LEVEL ?? 'info',
    webDir: PACKAGED.webBuild,
    isDemo: false,
  };
}
