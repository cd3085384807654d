import type { FastifyInstance, FastifyServerOptions } from 'fastify';
import type { Settings } from '../config/settings';
import { errorCode } from '../db/errors';

export function loggerOptions({ logLevel }: Settings): FastifyServerOptions['logger'] {
  return {
    level: logLevel,
    serializers: {
      // A database error's other fields can quote the row, and with it a post's text.
      err: (error) => ({
        type: error.name,
        code: errorCode(error),
        message: error.message,
        stack: error.stack ?? '',
      }),
      req: (request) => ({ method: request.method, route: request.routeOptions.url }),
    },
  };
}

/** One line a request. It names the route's pattern, since an address can hold a search or a key. */
export function logRequests(app: FastifyInstance): void {
  app.addHook('onResponse', (request, reply, done) => {
    const { method, routeOptions, log } = request;
    const status = reply.statusCode;
    const level = method === 'GET' && status < 400 ? 'debug' : 'info';
    log[level](
      { method, route: routeOptions.url, status, ms: Math.round(reply.elapsedTime) },
      'request',
    );
    done();
  });
}
