import type { FastifyInstance } from 'fastify';
import type { z } from 'zod';
import { ApiError } from './errors';

/** Words for a mistake that its schema has no message of its own for. */
function describe({ path = [], input }: z.core.$ZodRawIssue): string {
  if (path.length === 0) return 'The request is incomplete.';
  return `"${path.join('.')}" is ${input === undefined ? 'missing' : 'not valid'}.`;
}

/** Requests are checked by their zod schemas. Response schemas serve the OpenAPI page and tests. */
export function validateRequests(app: FastifyInstance): void {
  app.setValidatorCompiler<z.ZodType>(({ schema }) => (data) => {
    const parsed = schema.safeParse(data, { error: describe });
    if (parsed.success) return { value: parsed.data };
    return { error: new ApiError(400, 'invalid_request', parsed.error.issues[0]?.message ?? '') };
  });
  app.setSerializerCompiler(() => JSON.stringify);

  app.removeContentTypeParser('text/plain');
  // HTTP clients often name a content type for a call that has no body.
  app.addHook('onRequest', ({ headers }, _reply, done) => {
    if (!headers['transfer-encoding'] && !Number(headers['content-length'] ?? 0)) {
      delete headers['content-type'];
    }
    done();
  });
}
