import { SUSPENDED, suspendedMessage, type Role } from '@nature-guide/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Settings } from '../config/settings';
import { ApiError, forbidden, signedOut } from './errors';

export interface Account {
  id: string;
  role: Role;
  isSuspended: boolean;
  tokenHash: string;
}

declare module 'fastify' {
  interface FastifyRequest {
    /** Null for a guest. */
    viewer: Account | null;
  }
  interface FastifyContextConfig {
    /** Left out, a route is open to guests. `anonymous` does not even look at a token. */
    access?: 'anonymous' | 'account' | 'moderator';
    /** A suspended account can read. This lets it write too: for what is private, or a deletion. */
    whileSuspended?: true;
  }
}

const BEARER = /^bearer\b\s*(.*)$/i;
const READING_METHODS = ['GET', 'HEAD'];

export const suspended = ({ contactEmail }: Settings): ApiError =>
  new ApiError(403, SUSPENDED, suspendedMessage(contactEmail));

/** Checks every request's token and its route's `access`, before any of its body is read. */
export function guardRoutes(
  app: FastifyInstance,
  settings: Settings,
  requireAccount: (token: string) => Promise<Account>,
): void {
  app.decorateRequest('viewer', null);
  app.addHook('onRequest', async (request) => {
    const { access, whileSuspended } = request.routeOptions.config;
    if (access === 'anonymous') return;
    const token = BEARER.exec(request.headers.authorization ?? '')?.[1];
    if (token === undefined && !access) return;
    if (!token) throw signedOut();
    const account = await requireAccount(token);
    if (account.isSuspended && !whileSuspended && !READING_METHODS.includes(request.method)) {
      throw suspended(settings);
    }
    if (access === 'moderator' && account.role !== 'moderator') {
      throw forbidden('Only moderators can do that.');
    }
    request.viewer = account;
  });
}

export function accountOf({ viewer }: FastifyRequest): Account {
  if (!viewer) throw signedOut();
  return viewer;
}

export const viewerIdOf = ({ viewer }: FastifyRequest): string | null => viewer?.id ?? null;
