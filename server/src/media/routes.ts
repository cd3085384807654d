import { open } from 'node:fs/promises';
import multipart from '@fastify/multipart';
import { LIMITS } from '@nature-guide/contract';
import { uploadResultSchema } from '@nature-guide/contract/schemas';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { errorCode } from '../db/errors';
import { prepared } from '../db/prepared';
import type { Db } from '../db/tables';
import { accountOf } from '../http/access';
import { spendAllowance } from '../http/allowances';
import type { Routes } from '../http/context';
import { ApiError, notFound } from '../http/errors';
import { IS_PUBLIC_PHOTO } from '../posts/visibility';
import { photoFile, readPhotoUrl } from './files';
import { loadPhotoLinks } from './links';
import { receivePhotos } from './receive';
import { storePhotos } from './store';

const tags = ['Photos'];
// Private, so that no shared cache goes on serving a photo after its post is hidden.
const KEEP_ON_DEVICE = 'private, max-age=604800, immutable';

const UPLOAD_DESCRIPTION = {
  consumes: ['multipart/form-data'],
  body: {
    type: 'object',
    required: ['photos'],
    properties: {
      photos: {
        type: 'array',
        maxItems: LIMITS.photosPerPost,
        items: { type: 'string', format: 'binary' },
      },
    },
  },
};

const selectPhoto = prepared((db, { id }: { id: string }) =>
  db.selectFrom('photos').select(IS_PUBLIC_PHOTO.as('isPublic')).where('id', '=', id),
);

function signalOfLeaving({ raw }: FastifyReply): AbortSignal {
  const leaving = new AbortController();
  raw.once('close', () =>
    leaving.abort(
      new ApiError(
        400,
        'invalid_request',
        'Your photo did not get all the way here. Please try again.',
      ),
    ),
  );
  return leaving.signal;
}

export const mediaRoutes: Routes = async (app, { context }) => {
  const { db, write, mediaDir, settings, limits } = context;
  const links = await loadPhotoLinks(db);
  await app.register(multipart);

  app.post(
    '/media',
    {
      config: { access: 'account', openApi: UPLOAD_DESCRIPTION },
      schema: { summary: 'Upload photos', tags, response: { 201: uploadResultSchema } },
    },
    async (request, reply) => {
      const holder = accountOf(request).id;
      const signal = signalOfLeaving(reply);
      const spendBytes = (tx: Db, amount: number): Promise<void> =>
        spendAllowance(tx, { action: 'uploadBytesPerDay', holder, limits, amount });
      await write(async (tx) => {
        await spendBytes(tx, 0);
        await spendAllowance(tx, { action: 'uploadsPerHour', holder, limits });
      });
      const charge = (bytes: number): Promise<void> => write((tx) => spendBytes(tx, bytes));
      const urls = await receivePhotos(request, settings.dataDir, (paths) =>
        storePhotos(context, holder, paths, { signal, charge }),
      );
      return reply.code(201).send({ urls });
    },
  );

  app.get(
    '/media/:file',
    {
      compress: false,
      schema: {
        summary: 'A photo, in one of its sizes',
        tags,
        params: z.object({ file: z.string() }),
        querystring: z.object({ pass: z.string().max(100).default('') }),
      },
    },
    async ({ params, query }, reply) => {
      const wanted = readPhotoUrl(`/media/${params.file}`);
      const [photo] = wanted ? await selectPhoto(db, wanted) : [];
      if (!wanted || !photo) throw notFound('photo');
      const { isPublic } = photo;
      if (!isPublic && !links.admits(wanted.id, query.pass)) throw notFound('photo');

      const file = await open(photoFile(mediaDir, wanted.id, wanted.size)).catch(
        (error: unknown) => {
          throw errorCode(error) === 'ENOENT' ? notFound('photo') : error;
        },
      );
      return reply
        .type(wanted.size === 'full' ? 'image/jpeg' : 'image/webp')
        .header('content-length', (await file.stat()).size)
        .header('cache-control', isPublic ? KEEP_ON_DEVICE : 'no-store')
        .send(file.createReadStream());
    },
  );
};
