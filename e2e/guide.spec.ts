import sharp from 'sharp';
import {
  button,
  continueWithGoogle,
  fastForwardUntil,
  expect,
  importPondWalk,
  postText,
  test,
  WAYPOINTS,
} from './support';

const ROUTE_COLOUR = '#1B5E8C';

const map = (page) => page.getByRole('group', { name: 'Map of the route' });
const waypointCard = (page) => page.getByRole('group', { name: 'Current waypoint' });
const dot = (page) => page.getByRole('img', { name: 'Your location' });
const southOf = ({ lat, lng }, meters) => ({ latitude: lat - meters / 111_195, longitude: lng });
const located = (geolocation) => ({ permissions: ['geolocation'], geolocation });

async function openGuide(product, openPhone, options, changes = {}) {
  const id = await importPondWalk(product, changes);
  return openPhone('guest', { path: `/outing/${id}/guide`, ...options });
}

/** The colour on screen halfway between two waypoints, which the fixture's route joins straight. */
async function colourBetween(page, first, second) {
  const [a, b] = await Promise.all(
    [first, second].map((order) => button(page, new RegExp(`^Waypoint ${order}:`)).boundingBox()),
  );
  if (!a || !b) return null;
  const middle = (start, length) => Math.floor((a[start] + b[start] + a[length]) / 2);
  const clip = { x: middle('x', 'width'), y: middle('y', 'height'), width: 1, height: 1 };
  const pixel = await sharp(await page.screenshot({ clip }))
    .removeAlpha()
    .raw()
    .toBuffer();
  return `#${pixel.toString('hex').toUpperCase()}`;
}

const expectRouteDrawn = (page) => expect.poll(() => colourBetween(page, 1, 2)).toBe(ROUTE_COLOUR);

test('acceptance 4: coming within 30 m of waypoint 2 opens its card', async ({
  product,
  openPhone,
}) => {
  const page = await openGuide(product, openPhone, located(southOf(WAYPOINTS[1], 150)));
  await expect(dot(page)).toBeVisible();
  await expect(waypointCard(page).getByRole('heading')).toHaveText('Trailhead');

  await page.context().setGeolocation(southOf(WAYPOINTS[1], 30));
  await expect(waypointCard(page).getByRole('heading')).toHaveText('Heron pond');
  await expect(waypointCard(page)).toContainText('You are here');

  // Jitter across the edge does not take the card back from the buttons.
  await button(page, 'Next').click();
  for (const [meters, away] of [
    [-56, '910 ft'],
    [-36, '980 ft'],
  ]) {
    await page.context().setGeolocation(southOf(WAYPOINTS[1], meters));
    await expect(waypointCard(page)).toContainText(`${away} awayOld oak`);
  }
});

test('acceptance 5: with location refused, the map shows the route and a banner', async ({
  product,
  openPhone,
}) => {
  const page = await openGuide(
    product,
    openPhone,
    { permissions: [] },
    {
      waypoints: WAYPOINTS.map((waypoint) => ({ ...waypoint, tips: 'Come early.' })),
    },
  );
  await expect(page.getByText('Location is not allowed')).toBeVisible();
  await expect(map(page).locator('canvas')).toBeVisible();
  await expectRouteDrawn(page);
  await expect(dot(page)).toHaveCount(0);
  await button(page, 'Next').click();
  await expect(waypointCard(page).getByRole('heading')).toHaveText('Heron pond');
  await button(page, 'Show more').click();
  await expect(waypointCard(page)).toContainText('Come early.');
});

test('a walk is followed, and keeps its card through a post, a sign-in and a restart', async ({
  product,
  openPhone,
}) => {
  await product.signIn('Rin', { sub: 'sample-explorer' });
  const page = await openGuide(product, openPhone, located(southOf(WAYPOINTS[0], 0)));
  const card = waypointCard(page);
  const walkTo = async (meters, left) => {
    await page.context().setGeolocation(southOf(WAYPOINTS[2], meters));
    await expect(card).toContainText(`Next: Old oak${left}`);
  };
  const top = async (locator) => Math.round((await locator.boundingBox()).y);
  await expect(card).toContainText('Next: Heron pond0.2 mi');
  await walkTo(330, '0.2 mi');

  // The map comes along, until it is dragged. Then only the dot moves.
  const oak = button(page, /^Waypoint 3/);
  await walkTo(60, '200 ft');
  await expect.poll(() => top(oak)).toBeGreaterThan(200);
  await page.mouse.move(60, 300);
  await page.mouse.down();
  await page.mouse.move(100, 300, { steps: 4 });
  await expect.poll(async () => (await dot(page).boundingBox()).x).toBeGreaterThan(180);
  await page.mouse.up();
  const [dotTop, oakTop] = [await top(dot(page)), await top(oak)];
  await walkTo(120, '390 ft');
  await expect.poll(() => top(dot(page))).toBeGreaterThan(dotTop + 50);
  expect(await top(oak)).toBe(oakTop);

  await button(page, 'Post or ask').click();
  await continueWithGoogle(page, 'Sample explorer');
  await expect(button(page, /^Outing.*Pond walk/)).toBeVisible();
  await postText(page).fill('A heron on the far bank');
  await button(page, 'Post').click();
  await expect(card.getByRole('heading')).toHaveText('Heron pond');

  await button(page, 'Leave Guided Mode').click();
  const added = { ...WAYPOINTS[0], name: 'Footbridge', lat: 45.471 };
  await importPondWalk(product, { waypoints: WAYPOINTS.toSpliced(1, 0, added) });
  await page.reload();
  await button(page, 'Resume').click();
  await expect(card).toContainText(/3 of 4.*Heron pond/);
  await button(page, 'Leave Guided Mode').click();
  await button(page, 'Begin again').click();
  await expect(card.getByRole('heading')).toHaveText('Trailhead');
});

test('at 200% text the map keeps some room, and the buttons stay in reach', async ({
  product,
  openPhone,
}) => {
  const credit = 'Contains data from the parks bureau and the regional government. '.repeat(2);
  const page = await openGuide(product, openPhone, { permissions: [] }, { credit });
  const banner = page.getByRole('status').filter({ hasText: 'Location is not allowed' });
  await expect(banner).toBeVisible();
  await page.addStyleTag({ content: 'html { font-size: 200% }' });
  const [above, below] = [await banner.boundingBox(), await waypointCard(page).boundingBox()];
  expect(below.y - above.y - above.height).toBeGreaterThan(120);
  await expect(button(page, 'Next')).toBeInViewport({ ratio: 1 });
});

test('a whole outing that was never opened is walked offline, and marked on its own day', async ({
  product,
  openPhone,
}) => {
  await importPondWalk(product);
  const rin = await product.signIn('Rin');
  let mapIsLoaded;
  const page = await openPhone(rin, {
    path: '/explore',
    ...located(southOf(WAYPOINTS[0], 200)),
    prepare: async (blank) => {
      await blank.routeWebSocket('**/stream', (socket) => socket.close());
      mapIsLoaded = blank.waitForEvent('worker').then((worker) => worker.evaluate(() => true));
    },
  });
  const outing = page.getByRole('link', { name: /^Pond walk/ });
  await expect(outing).toBeVisible();
  await mapIsLoaded;
  await page.context().setOffline(true);

  await outing.click();
  await button(page, 'Start').click();
  await expect(map(page).locator('canvas')).toBeVisible();
  await expectRouteDrawn(page);
  for (const waypoint of WAYPOINTS) {
    await page.context().setGeolocation(southOf(waypoint, 10));
    await expect(waypointCard(page)).toContainText(
      `You are here${waypoint.name}${waypoint.description}`,
    );
  }
  await button(page, 'Finish').click();
  await button(page, 'Mark as taken').click();
  await expect(page.getByText('when you are back online')).toBeVisible();
  await expect(waypointCard(page)).toContainText('Taken today');
  const markedBy = Date.now();
  await button(page, 'Post a photo').click();
  await expect(postText(page)).toBeVisible();
  await expect(button(page, /^Outing.*Pond walk/)).toBeVisible();

  await page.context().setOffline(false);
  await expect.poll(async () => (await rin.get('/taken')).body.taken).toHaveLength(1);
  expect(Date.parse((await rin.get('/taken')).body.taken[0].lastTakenAt)).toBeLessThanOrEqual(
    markedBy,
  );
});

test('after a restart with no server or map code, the saved catalog is walked on a sketch', async ({
  product,
  openPhone,
}) => {
  const page = await openGuide(product, openPhone, located(southOf(WAYPOINTS[2], 10)));
  await expect(dot(page)).toBeVisible();
  await page.waitForFunction(
    () => Object.keys(localStorage).filter((key) => /"config"|"outings"/.test(key)).length === 2,
  );
  await page.routeWebSocket('**/stream', (socket) => socket.close());
  await page.route(/\/(outings|species|config|health|maplibre)/, (route) => route.abort());
  await page.reload();
  await expect(page.getByText('this is a sketch')).toBeVisible();
  await expect(waypointCard(page).getByRole('heading')).toHaveText('Old oak');
  await button(page, 'Show the whole route').click();
  await expectRouteDrawn(page);
  await expect(dot(page)).toBeVisible();
});

test('without the settings the map is drawn, and a poor or missing fix is explained', async ({
  product,
  openPhone,
}) => {
  const page = await openGuide(product, openPhone, {
    ...located({ ...southOf(WAYPOINTS[1], 0), accuracy: 800 }),
    hasFakeClock: true,
    prepare: (blank) => blank.route('**/config', (route) => route.abort()),
  });
  await expect(page.getByText('only a rough guess')).toBeVisible();
  await expect(waypointCard(page).getByRole('heading')).toHaveText('Trailhead');
  await expectRouteDrawn(page);
  await expect(page.getByRole('img', { name: /^North is up/ })).toBeVisible();
  await page.context().setGeolocation(null);
  await fastForwardUntil(page, page.getByText('Still looking for you'));
});

test("with a token the map asks for Mapbox's tiles, and still draws when they fail", async ({
  product,
  openPhone,
}) => {
  const tiles = [];
  const page = await openGuide(product, openPhone, {
    // The server's policy admits Mapbox only when the server itself has the token.
    bypassCSP: true,
    prepare: async (blank) => {
      const config = { ...(await product.guest.get('/config')).body, mapboxToken: 'pk.test' };
      await blank.route('**/config', (route) => route.fulfill({ json: config }));
      await blank.context().route('https://api.mapbox.com/**', (route) => {
        tiles.push(route.request().url());
        return route.abort();
      });
    },
  });
  await expect(page.getByRole('link', { name: '© Mapbox' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Mapbox' })).toBeVisible();
  await expect
    .poll(() => tiles[0])
    .toMatch(/outdoors-v12\/tiles\/512\/\d+\/\d+\/\d+@2x\?access_token=pk.test/);
  await expectRouteDrawn(page);
});
