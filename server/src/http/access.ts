import type { Role } from '@nature-guide/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { forbidden, signedOut } from './errors';

export interface Account {
  id: string;
  role: Role;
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
  }
}

const BEARER = /^bearer\b\s*(.*)$/i;

/** Checks every request's token and its route's `access`, before any of its body is read. */
export function guardRoutes(
  app: FastifyInstance,
  requireAccount: (token: string) => Promise<Account>,
): void {
  app.decorateRequest('viewer', null);
  app.addHook('onRequest', async (request) => {
    const { access } = request.routeOptions.config;
    if (access === 'anonymous') return;
    const token = BEARER.exec(request.headers.authorization ?? '')?.[1];
    if (token === undefined && !access) return;
    if (!token) throw signedOut();
    const account = await requireAccount(token);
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
