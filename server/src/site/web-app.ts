import { readFile } from 'node:fs/promises';
import { extname, join } from 'node:path';
import fastifyStatic from '@fastify/static';
import { APP_NAME, outingPath, postPath } from '@nature-guide/contract';
import { idParamsSchema } from '@nature-guide/contract/schemas';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { errorCode, isOutage } from '../db/errors';
import type { Context } from '../http/context';
import { PLAIN_PAGE } from './first-page';
import { html } from './markup';
import { sendHtml, sendPage } from './page';
import { previewOfOuting, previewOfPost, previewTags, type Preview } from './previews';
import { UNCHANGING_FILE } from './unchanging-files';
import { UNLISTED } from './unlisted';

const APP_PAGES = [
  '/',
  '/avatar',
  '/compose',
  '/explore',
  '/inbox',
  '/moderation',
  '/outing/:id/guide',
  '/outing/:id/waypoint/:waypointId',
  '/person/:id',
  '/profile',
  '/settings',
  '/settings/blocked',
  '/sightings/:speciesId',
  '/signed-in',
  '/welcome',
  '/year',
];

const SHARED_PAGES = [
  { path: postPath(':id'), find: previewOfPost, missing: 'This post is no longer available' },
  { path: outingPath(':id'), find: previewOfOuting, missing: 'This outing is not available' },
];

const APP_ROOT = '<div id="root">';

const CACHE_FOREVER = { immutable: true, maxAge: '1y' };
// npm gives all of a package's files one date, so by date and size a new release's service worker
// would pass for the old one.
const NEVER_CACHE = { cacheControl: false, etag: false, lastModified: false };
const PLAIN_FILE_PATH = /^(?!.*(^|\/)\.)[\w@+.[\]()-]+(\/[\w@+.[\]()-]+)*$/;

/** Serves the web build: one page for all of the app's routes, and its files. */
export async function addWebApp(app: FastifyInstance, { db, settings }: Context): Promise<void> {
  const { webDir, publicUrl, region } = settings;
  const general: Preview = {
    title: APP_NAME,
    description: `Guided nature outings and a live stream of sightings in ${region.name}.`,
    firstPage: PLAIN_PAGE,
  };

  async function sendApp(reply: FastifyReply, preview: Preview = general): Promise<FastifyReply> {
    try {
      const page = await readFile(join(webDir, 'index.html'), 'utf8');
      // Functions, because a replacement string would give meaning to a `$` in someone's text.
      const filled = page
        .replace(APP_ROOT, () => preview.firstPage.source + APP_ROOT)
        .replace(/<title>.*?<\/title>/s, () => previewTags(preview, publicUrl).source);
      return sendHtml(reply, filled);
    } catch (error) {
      if (errorCode(error) !== 'ENOENT') throw error;
      return sendPage(reply.code(503), {
        title: 'The web app is not built',
        body: html`<p class="lead">Run “npm run build” in the checkout, then reload this page.</p>`,
      });
    }
  }

  for (const path of APP_PAGES) app.get(path, UNLISTED, (_request, reply) => sendApp(reply));

  for (const { path, find, missing } of SHARED_PAGES) {
    app.get(path, UNLISTED, async (request, reply) => {
      const { data } = idParamsSchema.safeParse(request.params);
      const preview =
        data &&
        (await find(db, data.id, region).catch((error: unknown) => {
          // The app can still open, and say what is wrong.
          if (isOutage(error)) return general;
          throw error;
        }));
      return preview
        ? sendApp(reply, preview)
        : sendApp(reply.code(404), { ...general, title: missing });
    });
  }

  await app.register(fastifyStatic, {
    root: webDir,
    serve: false,
    preCompressed: true,
    suppressWarning: true,
  });
  app.get<{ Params: { '*': string } }>('/*', UNLISTED, (request, reply) => {
    const path = request.params['*'];
    if (extname(path) && PLAIN_FILE_PATH.test(path)) {
      return reply.sendFile(path, UNCHANGING_FILE.test(path) ? CACHE_FOREVER : NEVER_CACHE);
    }
    // A person gets the app's own "not found" screen, and a program the API's.
    const isPerson = request.headers.accept?.includes('text/html');
    return isPerson ? sendApp(reply.code(404)) : reply.callNotFound();
  });
}
