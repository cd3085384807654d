import { calendarDay, mayAddSpecies, yearOf } from '@nature-guide/contract';
import {
  idParamsSchema,
  lastSightingSchema,
  newSpeciesSchema,
  speciesTagSchema,
  yearListSchema,
} from '@nature-guide/contract/schemas';
import { z } from 'zod';
import { accountOf, viewerIdOf } from '../http/access';
import type { Routes } from '../http/context';
import { forbidden } from '../http/errors';
import { addSpecies } from './add';
import { readLastSighting, readYearList } from './sightings';

const tags = ['Species'];
const config = { access: 'account' } as const;

export const speciesRoutes: Routes = async (app, { context }) => {
  const { db, settings } = context;

  app.post(
    '/species',
    {
      config,
      async onRequest(request) {
        if (mayAddSpecies(accountOf(request).role)) return;
        throw forbidden('Only naturalists and moderators can add a species.');
      },
      schema: {
        summary: 'Add a species, unless either of its names is known',
        tags,
        body: newSpeciesSchema,
        response: { 200: speciesTagSchema, 201: speciesTagSchema },
      },
    },
    async (request, reply) => {
      const { species, isNew } = await addSpecies(context, accountOf(request).id, request.body);
      return reply.code(isNew ? 201 : 200).send(species);
    },
  );

  app.get(
    '/species/:id/last-seen',
    {
      schema: {
        summary: 'The day on which a species was last seen',
        tags,
        params: idParamsSchema,
        response: { 200: lastSightingSchema },
      },
    },
    (request) => readLastSighting(db, request.params.id, viewerIdOf(request)),
  );

  app.get(
    '/me/species',
    {
      config,
      schema: {
        summary: "The species that I saw in a year, by default the region's present one",
        tags,
        querystring: z.object({ year: z.coerce.number().int().min(1900).max(9999).optional() }),
        response: { 200: yearListSchema },
      },
    },
    (request) => {
      const { year = yearOf(calendarDay(new Date(), settings.region.timeZone)) } = request.query;
      return readYearList(db, accountOf(request).id, year);
    },
  );
};
