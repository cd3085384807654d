import { APP_SCHEME, AUTHOR_PAGES, SIGNED_IN_ROUTE } from '@nature-guide/contract';
import type { FastifyInstance } from 'fastify';
import { html } from './markup';
import { sendPage } from './page';
import { UNLISTED } from './unlisted';

const SCRIPT_PATH = '/site/sign-in-callback.js';

// The ID token is in the fragment, which only the browser sees. `state` picks one of three fixed
// addresses, so no request can send the token anywhere else.
const SCRIPT = `
const answer = location.hash || '#' + location.search.slice(1);
const platform = new URLSearchParams(answer.slice(1)).get('state')?.split('.')[0];
const inApp = (platform === 'app' ? '${APP_SCHEME}://' : '/') + '${SIGNED_IN_ROUTE}';
const target = (platform === 'author' ? '${AUTHOR_PAGES.home}' : inApp) + answer;
document.getElementById('continue').href = target;
location.replace(target);
`;

export function addSignInCallback(app: FastifyInstance): void {
  app.get(SCRIPT_PATH, UNLISTED, (_request, reply) =>
    reply.type('text/javascript; charset=utf-8').send(SCRIPT),
  );
  app.get('/auth/callback', UNLISTED, (_request, reply) =>
    sendPage(reply, {
      title: 'Almost there',
      head: html`<script type="module" src="${SCRIPT_PATH}"></script>`,
      // Android's browser may want a tap before it opens an app.
      body: html`<p class="lead">Taking you back to the guide.</p>
        <a class="button" id="continue" href="/">Continue</a>`,
    }),
  );
}
