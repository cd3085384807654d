import { mkdir } from 'node:fs/promises';
import fastifyStatic from '@fastify/static';
import { ACTIVITIES, DURATION_BUCKETS, filterOutings, searchSpecies } from '@nature-guide/contract';
import {
  idParamsSchema,
  idSchema,
  newTakenMarkSchema,
  outingListSchema,
  outingSchema,
  searchSchema,
  speciesListSchema,
  takenListSchema,
  takenOutingSchema,
} from '@nature-guide/contract/schemas';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { accountOf } from '../http/access';
import { sendEncoded } from '../http/compression';
import type { Routes } from '../http/context';
import { notFound } from '../http/errors';
import { PICTURES_PREFIX, picturesFolder } from './pictures';
import { findOuting } from './queries';
import { catalogKeeper, type ReadyAnswer } from './snapshot';
import { listTaken, markTaken } from './taken';

const tags = ['Catalog'];

function sendReady(reply: FastifyReply, { etag, ...encoded }: ReadyAnswer): FastifyReply {
  reply.headers({ etag, 'cache-control': 'no-cache', vary: 'accept-encoding' });
  if (reply.request.headers['if-none-match']?.includes(etag)) return reply.code(304).send();
  return sendEncoded(reply, encoded);
}

export const catalogRoutes: Routes = async (app, { context }) => {
  const { db, settings, mediaDir } = context;
  const currentCatalog = catalogKeeper(db);
  const outingQuerySchema = z.object({
    duration: z.enum(DURATION_BUCKETS).optional(),
    area: z.enum(settings.region.districts.map(({ name }) => name)).optional(),
    activity: z
      .preprocess((given) => [given].flat(), z.array(z.enum(ACTIVITIES)))
      .optional()
      .describe('Repeatable: an outing needs any one of them.'),
    speciesTagId: idSchema.optional(),
    q: searchSchema.optional().describe('Words to find in the title and one species.'),
  });

  app.get(
    '/outings',
    {
      schema: {
        summary: 'List the published outings, newest first',
        description: 'The unfiltered list has an ETag.',
        tags,
        querystring: outingQuerySchema,
        response: { 200: outingListSchema },
      },
    },
    async ({ query }, reply) => {
      const { outings, species, outingList } = await currentCatalog();
      if (Object.keys(query).length === 0) return sendReady(reply, outingList);
      return { outings: filterOutings(outings, query, species) };
    },
  );

  app.get(
    '/outings/:id',
    {
      schema: {
        summary: 'Get a published or retired outing',
        tags,
        params: idParamsSchema,
        response: { 200: outingSchema },
      },
    },
    async ({ params }) => {
      const outing = await findOuting(db, params.id);
      if (!outing) throw notFound('outing');
      return outing;
    },
  );

  app.get(
    '/species',
    {
      schema: {
        summary: 'List the species tags by name, or search them, best match first',
        tags,
        querystring: z.object({ q: searchSchema.optional() }),
        response: { 200: speciesListSchema },
      },
    },
    async ({ query }, reply) => {
      const { species, speciesList } = await currentCatalog();
      return query.q ? { species: searchSpecies(species, query.q) } : sendReady(reply, speciesList);
    },
  );

  app.get(
    '/taken',
    {
      config: { access: 'account' },
      schema: {
        summary: 'List the outings that I have taken',
        tags,
        response: { 200: takenListSchema },
      },
    },
    async (request) => ({ taken: await listTaken(db, accountOf(request).id) }),
  );

  app.post(
    '/taken',
    {
      config: { access: 'account', whileSuspended: true },
      schema: {
        summary: "Mark an outing as taken, once in each of the region's days",
        tags,
        body: newTakenMarkSchema,
        response: { 201: takenOutingSchema },
      },
    },
    async (request, reply) => {
      const taken = await markTaken(context, accountOf(request).id, request.body);
      return reply.code(201).send(taken);
    },
  );

  const root = picturesFolder(mediaDir);
  await mkdir(root, { recursive: true });
  await app.register(fastifyStatic, { root, serve: false, immutable: true, maxAge: '1y' });
  app.get(
    `${PICTURES_PREFIX}:name`,
    {
      config: { access: 'anonymous' },
      schema: {
        summary: 'Get a picture of the catalog',
        tags,
        params: z.object({ name: z.string().regex(/^[0-9a-f]{32}\.jpg$/) }),
      },
    },
    ({ params }, reply) => reply.sendFile(params.name),
  );
};
