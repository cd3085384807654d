import {
  badgeChangeSchema,
  idParamsSchema,
  moderatedProfileListSchema,
  moderatedProfileSchema,
  profileListSchema,
  suspensionChangeSchema,
} from '@nature-guide/contract/schemas';
import { z } from 'zod';
import { accountOf } from '../http/access';
import type { Routes } from '../http/context';
import { NO_CONTENT } from '../http/openapi';
import { block, listBlocked, unblock } from './blocks';
import { searchProfiles, setBadge } from './people';
import { setSuspension } from './suspension';

const tags = ['Moderation'];
const params = idParamsSchema;
const searchSchema = z.object({
  q: z
    .string()
    .max(200)
    .regex(/^[^\0]*$/)
    .default(''),
});

export const peopleRoutes: Routes = async (app, { context }) => {
  const { db } = context;

  app.get(
    '/profiles',
    {
      config: { access: 'moderator' },
      schema: {
        summary: 'Find people by name or id, or list the suspended first',
        tags,
        querystring: searchSchema,
        response: { 200: moderatedProfileListSchema },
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
        response: { 200: moderatedProfileSchema },
      },
    },
    (request) => setBadge(context, request.params.id, request.body.naturalist),
  );

  app.put(
    '/profiles/:id/suspension',
    {
      config: { access: 'moderator' },
      schema: {
        summary: 'Suspend someone, or lift their suspension',
        tags,
        params,
        body: suspensionChangeSchema,
        response: { 200: moderatedProfileSchema },
      },
    },
    (request) => setSuspension(context, request.params.id, request.body),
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
      config: { access: 'account', whileSuspended: true },
      schema: { summary, tags, params, response: NO_CONTENT },
      async handler(request, reply) {
        await change(context, accountOf(request).id, request.params.id);
        return reply.code(204).send();
      },
    });
  }
};
