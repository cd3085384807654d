import { APP_NAME } from '@nature-guide/contract';
import type { FastifyReply } from 'fastify';
import { html, type Markup } from './markup';
import { STYLESHEET_PATH } from './page-assets';

export interface Page {
  title: string;
  body: Markup;
  head?: Markup;
  footer?: Markup;
}

const CONTOURS = html`<svg class="contours" viewBox="0 0 400 180" aria-hidden="true">
  ${[0.22, 0.42, 0.62, 0.82, 1.02, 1.24].map(
    (scale) =>
      html`<path
        transform="translate(290 36) scale(${scale})"
        d="M-190 8C-182-48-96-78-12-70S168-66 186-8 132 76 52 84-30 66-92 72-196 52-190 8Z"
      />`,
  )}
</svg>`;

export function sendHtml(reply: FastifyReply, source: string): FastifyReply {
  return reply.type('text/html; charset=utf-8').header('cache-control', 'no-cache').send(source);
}

/** A page of the server's own, in the app's look. */
export function sendPage(reply: FastifyReply, { title, body, head, footer }: Page): FastifyReply {
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · ${APP_NAME}</title>
        <link rel="stylesheet" href="${STYLESHEET_PATH}" />
        ${head ?? null}
      </head>
      <body>
        <header>
          ${CONTOURS}
          <p class="product">${APP_NAME}</p>
          <h1>${title}</h1>
        </header>
        <main>${body}</main>
        ${footer ?? null}
      </body>
    </html>`;
  return sendHtml(reply, page.source);
}
