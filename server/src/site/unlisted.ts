import type { RouteShorthandOptions } from 'fastify';

/** The options of a page or a file: the same for everyone, and no part of the API's description. */
export const UNLISTED: RouteShorthandOptions = {
  schema: { hide: true },
  config: { access: 'anonymous' },
};
