import Fastify, { LogController, type FastifyInstance } from 'fastify';
import { accountRoutes } from './accounts/routes';
import { requireAccount } from './accounts/sessions';
import { catalogRoutes } from './catalog/routes';
import type { Settings } from './config/settings';
import { openStorage } from './db/storage';
import { guardRoutes } from './http/access';
import { compressAnswers } from './http/compression';
import type { Context } from './http/context';
import { drainOnClose } from './http/draining';
import { handleError, refusal } from './http/error-handler';
import { DEFAULT_LIMITS, type Limits } from './http/limits';
import { loggerOptions, logRequests } from './http/logging';
import { describeRoutes } from './http/openapi';
import { addSecurityHeaders } from './http/security-headers';
import { validateRequests } from './http/validation';
import { acceptSockets, liveRoutes } from './live/routes';
import { mediaRoutes } from './media/routes';
import { moderationRoutes } from './moderation/routes';
import { postRoutes } from './posts/routes';
import { proposalRoutes } from './proposals/routes';
import { siteRoutes } from './site/routes';
import { speciesRoutes } from './species/routes';
import { sweepRegularly } from './sweep';

const ROUTES = [
  accountRoutes,
  postRoutes,
  mediaRoutes,
  liveRoutes,
  moderationRoutes,
  catalogRoutes,
  speciesRoutes,
  proposalRoutes,
  siteRoutes,
];

export interface AppOptions {
  limits?: Partial<Limits>;
  /** Runs before any route is registered, so that its hooks reach them all. */
  prepare?: (app: FastifyInstance) => void;
}

async function assemble(app: FastifyInstance, context: Context): Promise<void> {
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => Promise.reject(refusal(404)));
  logRequests(app);
  addSecurityHeaders(app, context.settings);
  validateRequests(app);
  drainOnClose(app);
  sweepRegularly(app, context);
  await acceptSockets(app, context);
  guardRoutes(app, context.settings, (token) => requireAccount(context, token));
  await compressAnswers(app);
  await describeRoutes(app, context.settings);
  for (const routes of ROUTES) await app.register(routes, { context });
}

/** The whole server, not yet listening. Closing it closes the database too. */
export async function buildApp(
  settings: Settings,
  options: AppOptions = {},
): Promise<{ app: FastifyInstance; context: Context }> {
  const limits = { ...DEFAULT_LIMITS, ...options.limits };
  const context = { ...(await openStorage(settings)), settings, limits };
  const app = Fastify({
    logger: loggerOptions(settings),
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.trustProxy,
    bodyLimit: limits.bodyBytes,
    // Measures silence, not duration, so a slow upload is never cut off.
    connectionTimeout: limits.stalledRequestMs,
    return503OnClosing: false,
    // An Idempotency-Key of 200 characters, each escaped.
    routerOptions: { maxParamLength: 600 },
    frameworkErrors: handleError,
  });
  // Close hooks run last first.
  app.addHook('onClose', context.close);
  options.prepare?.(app);
  try {
    await assemble(app, context);
  } catch (error) {
    await app.close();
    throw error;
  }
  return { app, context };
}
