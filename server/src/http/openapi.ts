import swagger from '@fastify/swagger';
import { APP_NAME } from '@nature-guide/contract';
import { errorBodySchema } from '@nature-guide/contract/schemas';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Settings } from '../config/settings';

/** The response schema of a route that answers 204. */
export const NO_CONTENT = { 204: z.undefined().describe('Done.') };

/** Describes the routes that are registered after it, from the schemas that check their requests. */
export async function describeRoutes(app: FastifyInstance, settings: Settings): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: APP_NAME, version: '1' },
      servers: [{ url: settings.publicUrl }],
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform(input) {
      const { schema = {}, route } = input;
      const access = route.config?.access;
      const security: Record<string, string[]>[] = access === 'anonymous' ? [] : [{ session: [] }];
      // An empty entry makes the token optional.
      if (!access) security.push({});
      const response = { ...(schema.response ?? {}), default: errorBodySchema };
      const described = jsonSchemaTransform({ ...input, schema: { ...schema, response } });
      return { ...described, schema: { ...described.schema, security, ...route.config?.openApi } };
    },
  });
  app.get(
    '/openapi.json',
    { schema: { summary: 'This description', tags: ['Server'] } },
    async () => app.swagger(),
  );
}

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Adds to a route's description what zod does not check, such as a multipart body. */
    openApi?: object;
  }
}
