import fastifyStatic from '@fastify/static';
import { AUTHOR_PAGES } from '@nature-guide/contract';
import type { FastifyPluginAsync } from 'fastify';
import { PACKAGED } from '../config/paths';
import { html } from './markup';
import { sendPage, type Page } from './page';
import { UNLISTED } from './unlisted';

const FILES = `${AUTHOR_PAGES.home}/files`;
const PATHS = [
  ...Object.values(AUTHOR_PAGES),
  `${AUTHOR_PAGES.home}/`,
  `${AUTHOR_PAGES.home}/outings/:id`,
  `${AUTHOR_PAGES.review}/:id`,
];

const PAGE: Page = {
  title: 'Write an outing',
  head: html`<link rel="stylesheet" href="${FILES}/site.css" />
    <script type="module" src="${FILES}/main.js"></script>`,
  body: html`<div id="site"><noscript>Writing an outing needs JavaScript.</noscript></div>`,
};

/** The authors' website: one page for all of its addresses, and the files of its build. */
export const authorSiteRoutes: FastifyPluginAsync = async (app) => {
  for (const path of PATHS) app.get(path, UNLISTED, (_request, reply) => sendPage(reply, PAGE));
  await app.register(fastifyStatic, {
    root: PACKAGED.authorSite,
    serve: false,
    preCompressed: true,
    suppressWarning: true,
  });
  app.get<{ Params: { name: string } }>(`${FILES}/:name`, UNLISTED, ({ params }, reply) =>
    /^[\w.-]+\.(js|css)$/.test(params.name) ? reply.sendFile(params.name) : reply.callNotFound(),
  );
};
