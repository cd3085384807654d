// Keeps the web app's own files, and nothing else. scripts/build-service-worker.ts bundles it.
import { clientsClaim } from 'workbox-core';
import { matchPrecache, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { choosePage } from './src/lib/offline/pages';

declare const BUILT_FILES: PrecacheEntry[];
/** The first part of each of the app's paths. All others are left to the server. */
declare const APP_SECTIONS: string[];

const BUILD_FOLDERS = /^\/(_expo|assets|maplibre)\//;

/** Also finds the files of a new release, whose worker waits until this one's tabs have closed. */
async function fetchFile(url: string): Promise<Response> {
  return (await caches.match(url)) ?? fetch(url);
}

clientsClaim();

registerRoute(
  new NavigationRoute(
    ({ request }) =>
      choosePage({
        fetchPage: () => fetch(request),
        fetchFile,
        readShell: () => matchPrecache('index.html'),
      }),
    { allowlist: [new RegExp(`^/(${APP_SECTIONS.join('|')})($|[/?])`)] },
  ),
);
registerRoute(
  ({ sameOrigin, url }) => sameOrigin && BUILD_FOLDERS.test(url.pathname),
  ({ url }) => fetchFile(url.href),
);
precacheAndRoute(BUILT_FILES);
