import {
  idParamsSchema,
  moderationUpdateListSchema,
  newDecisionSchema,
  newReportSchema,
  queueCountsSchema,
  reportedThreadSchema,
  reportPageSchema,
  reportQuerySchema,
  reviewedReportSchema,
} from '@nature-guide/contract/schemas';
import { accountOf } from '../http/access';
import type { Routes } from '../http/context';
import { NO_CONTENT } from '../http/openapi';
import { loadPhotoLinks } from '../media/links';
import { decide } from './decisions';
import { peopleRoutes } from './people-routes';
import { countQueue, readQueue } from './queue';
import { fileReport } from './reports';
import { readReportedThread } from './thread';
import { markUpdatesRead, readUpdates } from './updates';

const tags = ['Moderation'];

export const moderationRoutes: Routes = async (app, { context }) => {
  const { db } = context;
  const links = await loadPhotoLinks(db);
  await app.register(peopleRoutes, { context });

  app.post(
    '/reports',
    {
      config: { access: 'account' },
      schema: {
        summary: 'Report a post or comment',
        tags,
        body: newReportSchema,
        response: { 200: reviewedReportSchema, ...NO_CONTENT },
      },
    },
    async (request, reply) => {
      const reviewed = await fileReport(context, accountOf(request).id, request.body);
      return reply.code(reviewed ? 200 : 204).send(reviewed);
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

  app.get(
    '/reports/counts',
    {
      config: { access: 'moderator' },
      schema: {
        summary: 'How much awaits a moderator',
        tags,
        response: { 200: queueCountsSchema },
      },
    },
    () => countQueue(db),
  );

  app.get(
    '/reports/:id/thread',
    {
      config: { access: 'moderator' },
      schema: {
        summary: 'The post and comments around an item in the queue, by its `targetId`',
        tags,
        params: idParamsSchema,
        response: { 200: reportedThreadSchema },
      },
    },
    ({ params }) => readReportedThread(db, links, params.id),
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
    '/me/updates',
    {
      config: { access: 'account' },
      schema: {
        summary: 'What of mine has lately been hidden or restored',
        tags,
        response: { 200: moderationUpdateListSchema },
      },
    },
    async (request) => ({ updates: await readUpdates(db, accountOf(request).id) }),
  );

  app.post(
    '/me/updates/read',
    {
      config: { access: 'account', whileSuspended: true },
      schema: { summary: 'Mark those updates as read', tags, response: NO_CONTENT },
    },
    async (request, reply) => {
      await markUpdatesRead(context, accountOf(request).id);
      return reply.code(204).send();
    },
  );
};
