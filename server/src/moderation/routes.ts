import {
  authorSchema,
  badgeChangeSchema,
  idParamsSchema,
  newDecisionSchema,
  newReportSchema,
  profileListSchema,
  reportPageSchema,
  reportQuerySchema,
} from '@nature-guide/contract/schemas';
import { z } from 'zod';
import { accountOf } from '../http/access';
import type { Routes } from '../http/context';
import { NO_CONTENT } from '../http/openapi';
import { loadPhotoLinks } from '../media/links';
import { block, listBlocked, unblock } from './blocks';
import { searchProfiles, setBadge } from './people';
import { readQueue } from './queue';
import { decide, fileReport } from './reports';

const tags = ['Moderation'];
const params = idParamsSchema;
const searchSchema = z.object({
  q: z
    .string()
    .max(200)
    .regex(/^[^\0]*$/)
    .default(''),
});

export const moderationRoutes: Routes = async (app, { context }) => {
  const { db } = context;
  const links = await loadPhotoLinks(db);

  app.post(
    '/reports',
    {
      config: { access: 'account' },
      schema: {
        summary: 'Report a post or comment',
        tags,
        body: newReportSchema,
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      await fileReport(context, accountOf(request).id, request.body);
      return reply.code(204).send();
    },
  );

  app.get(
    '/reports',
    {
      config: { access: 'moderator' },
      schema: {
        summary: 'A page of the moderation queue',
        tags,
        querystring: reportQuerySchema,
        response: { 200: reportPageSchema },
      },
    },
    ({ query }) => readQueue(db, links, query),
  );

  app.post(
    '/reports/decisions',
    {
      config: { access: 'moderator' },
      schema: {
        summary: 'Hide, dismiss or restore',
        tags,
        body: newDecisionSchema,
        response: NO_CONTENT,
      },
    },
    async ({ body }, reply) => {
      await decide(context, body);
      return reply.code(204).send();
    },
  );

  app.get(
    '/profiles',
    {
      config: { access: 'moderator' },
      schema: {
        summary: 'Find people by name or id',
        tags,
        querystring: searchSchema,
        response: { 200: profileListSchema },
      },
    },
    async ({ query }) => ({ profiles: await searchProfiles(db, query.q) }),
  );

  app.put(
    '/profiles/:id/badge',
    {
      config: { access: 'moderator' },
      schema: {
        summary: 'Grant or remove the naturalist badge',
        tags,
        params,
        body: badgeChangeSchema,
        response: { 200: authorSchema },
      },
    },
    (request) => setBadge(context, request.params.id, request.body.naturalist),
  );

  app.get(
    '/blocks',
    {
      config: { access: 'account' },
      schema: { summary: 'The people I have blocked', tags, response: { 200: profileListSchema } },
    },
    async (request) => ({ profiles: await listBlocked(db, accountOf(request).id) }),
  );

  for (const [method, summary, change] of [
    ['PUT', 'Block someone', block],
    ['DELETE', 'Unblock someone', unblock],
  ] as const) {
    app.route({
      method,
      url: '/blocks/:id',
      config: { access: 'account' },
      schema: { summary, tags, params, response: NO_CONTENT },
      async handler(request, reply) {
        await change(context, accountOf(request).id, request.params.id);
        return reply.code(204).send();
      },
    });
  }
};
