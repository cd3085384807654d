import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import type { FastifyPluginAsync } from 'fastify';
import { FONTS, STYLESHEET } from './stylesheet';
import { UNLISTED } from './unlisted';

export const STYLESHEET_PATH = '/site/pages.css';

const { resolve } = createRequire(import.meta.url);

/** The stylesheet and fonts of the server's own pages, which need no web build. */
export const pageAssetRoutes: FastifyPluginAsync = async (app) => {
  app.get(STYLESHEET_PATH, UNLISTED, (_request, reply) =>
    reply.type('text/css; charset=utf-8').header('cache-control', 'max-age=3600').send(STYLESHEET),
  );
  for (const { url, file } of FONTS) {
    const path = resolve(file);
    app.get(url, UNLISTED, async (_request, reply) =>
      reply
        .type('font/woff2')
        .header('cache-control', 'max-age=2592000')
        .send(await readFile(path)),
    );
  }
};
