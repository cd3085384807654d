import { cp, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { buildServiceWorker } from '../scripts/build-service-worker';
import { ROOT } from '../scripts/run';
import { makePhoto } from '../server/src/testing/pictures';
import { startServer } from '../server/src/testing/server';
import {
  button,
  card,
  choosePhotos,
  continueWithGoogle,
  draftPost,
  expect,
  importPondWalk,
  postsOf,
  postText,
  publish,
  test,
  unsentPost,
  WAYPOINTS,
} from './support';
import { storedSession } from './support/stored-session';

const untilStored = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);
const stop = (page) => page.getByRole('group', { name: 'Current waypoint' }).getByRole('heading');
const at = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

const storedPaths = (page) =>
  page.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = await Promise.all(stores.map((store) => store.keys()));
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });

/** Leaves the service worker as the only one that has the app's files. */
async function emptyHttpCache(page) {
  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
}

test('after one visit the app opens with no signal, resumes a walk and queues a post', async ({
  product,
  openPhone,
}) => {
  const outingId = await importPondWalk(product);
  const rin = await product.signIn('Rin', { sub: 'sample-explorer' });
  const shared = await publish(await product.signIn('Sam'), { text: 'Otters!', outingId }, 1);
  const visit = await openPhone('newcomer', {
    path: `/post/${shared.id}`,
    serviceWorkers: 'allow',
    permissions: ['geolocation'],
    geolocation: at(WAYPOINTS[1]),
  });
  const context = visit.context();
  const fromServer = [];
  context.on('response', (response) => {
    if (!response.fromServiceWorker() && !response.request().serviceWorker())
      fromServer.push(new URL(response.url()).pathname);
  });
  await untilStored(visit);
  await button(visit, /Pond walk/).click();
  await button(visit, 'Start').click();
  await expect(stop(visit)).toHaveText('Heron pond');
  await button(visit, 'Post or ask').click();
  await continueWithGoogle(visit, 'Sample explorer');
  await expect(postText(visit)).toBeVisible();
  await visit.waitForFunction(
    (id) => Object.entries(localStorage).some((entry) => new RegExp(`${id}.*Otters`).test(entry)),
    rin.id,
  );

  const { data, errors } = await (await context.newCDPSession(visit)).send('Page.getAppManifest');
  const { display, icons } = JSON.parse(data);
  expect([errors, display]).toEqual([[], 'standalone']);
  const isCode = (path) => /^\/(_expo|assets|maplibre)\//.test(path);
  expect(new Set((await storedPaths(visit)).filter((path) => !isCode(path)))).toEqual(
    new Set(['/index.html', '/manifest.json', '/favicon.ico', ...icons.map(({ src }) => src)]),
  );
  await emptyHttpCache(visit);
  await visit.close();

  await context.setOffline(true);
  await context.setGeolocation({ ...at(WAYPOINTS[1]), latitude: WAYPOINTS[1].lat + 0.001 });
  const page = await context.newPage();
  await page.addInitScript(() => {
    navigator.storage.persist = async () => (globalThis.isStorageKept = true);
  });
  const shell = await page.goto(`/outing/${outingId}`);
  expect(await shell.text()).not.toMatch(/Otters|Pond walk/);
  await button(page, 'Resume').click();
  await expect(stop(page)).toHaveText('Heron pond');
  await expect(
    page.getByRole('group', { name: 'Map of the route' }).locator('canvas'),
  ).toBeVisible();
  await button(page, 'Post or ask').click();
  await postText(page).fill('A heron on the far bank');
  await choosePhotos(page, [await makePhoto({ width: 300 })]);
  await expect(page.getByText('1 of 4', { exact: true })).toBeVisible();
  await button(page, 'Post').click();
  await page.waitForFunction(() => globalThis.isStorageKept);

  await page.goto(`/post/${shared.id}`);
  await expect(card(page, 'Otters!')).toBeVisible();
  await button(page, 'Back').click();
  await expect(card(page, 'Otters!')).toBeVisible();
  await expect(unsentPost(page)).toContainText('Queued');
  await context.setOffline(false);
  await expect.poll(() => postsOf(rin)).toMatchObject([{ outingId, photos: [{ width: 300 }] }]);

  const serverPages = ['/about/rules', '/author'];
  for (const path of serverPages) await page.goto(path);
  expect(fromServer).toEqual(expect.arrayContaining([...serverPages, '/auth/callback', '/posts']));
});

test('a new release comes at the next start with the draft, and an open tab keeps its own', async ({
  browser,
  dataDir,
}) => {
  const webDir = join(dataDir, 'web');
  await cp(join(ROOT, 'mobile/dist/web'), webDir, {
    recursive: true,
    filter: (file) => !/\.(br|gz)$/.test(file),
  });
  const server = await startServer({ webDir });
  const context = await browser.newContext({
    baseURL: server.url,
    storageState: storedSession(server.url, await server.signIn()),
    serviceWorkers: 'allow',
  });
  const open = async (path) => {
    const page = await context.newPage();
    await page.goto(path);
    return page;
  };
  const expectNewRelease = async (page) => {
    await expect(postText(page)).toHaveValue('Half a thought');
    await expect(page.locator('script[src*="/web/next/entry-"]')).toBeAttached();
  };
  try {
    const oldTab = await open('/compose');
    await postText(oldTab).fill('Half a thought');
    await untilStored(oldTab);

    // The next release has all of its code at other addresses.
    const code = join(webDir, '_expo/static/js/web');
    await rename(code, join(dataDir, 'next'));
    await cp(join(dataDir, 'next'), join(code, 'next'), { recursive: true });
    const index = await readFile(join(webDir, 'index.html'), 'utf8');
    await writeFile(join(webDir, 'index.html'), index.replace('/web/entry-', '/web/next/entry-'));
    await buildServiceWorker(webDir);
    const registration = await oldTab.evaluateHandle(async () =>
      (await navigator.serviceWorker.ready).update(),
    );
    await oldTab.waitForFunction(({ waiting }) => waiting, registration);
    await emptyHttpCache(oldTab);

    const newTab = await open('/compose');
    await expectNewRelease(newTab);
    const oldMap = (await storedPaths(oldTab)).find((path) => path.includes('/web/maplibre-gl-'));
    expect((await server.guest.get(oldMap)).status).toBe(404);
    expect(await oldTab.evaluate(async (path) => (await fetch(path)).status, oldMap)).toBe(200);

    await Promise.all([oldTab.close(), newTab.close()]);
    const worker = context.serviceWorkers().at(-1);
    await expect.poll(() => storedPaths(worker)).not.toContain(oldMap);
    await context.setOffline(true);
    await expectNewRelease(await open('/compose'));
  } finally {
    await context.close();
    await server.close();
  }
});

test('a first visit whose signal goes before the rest of the code still shows photos and posts', async ({
  product,
  openPhone,
}) => {
  await importPondWalk(product);
  const rin = await product.signIn('Rin');
  const { photoUrls } = await publish(rin, { text: 'Otters!' }, 2);
  const page = await openPhone(rin, {
    prepare: (blank) => blank.route(/\/js\/web\/(?!entry-)/, (route) => route.abort()),
  });
  await button(page, /^Photo 1 of 2/).click();
  await button(page, 'Next photo').click();
  await expect(page.getByRole('dialog').locator(`img[src$="${photoUrls[1]}"]`)).toBeVisible();
  await button(page, 'Close').click();
  await page.waitForFunction(() => Object.keys(localStorage).some((key) => /"outings"/.test(key)));
  await page.context().setOffline(true);

  await draftPost(page, 'A heron', [await makePhoto({ width: 300 })]);
  await button(page, /^Outing/).click();
  await button(page.getByRole('dialog'), /^Pond walk/).click();
  await button(page, 'Post').click();
  await expect(unsentPost(page)).toContainText('Pond walk');
});
