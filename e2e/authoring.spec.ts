import { AUTHOR_PAGES } from '@nature-guide/contract';
import { gpxFile, ROUTE } from '../server/src/catalog/fixtures';
import { publishCatalog } from '../server/src/testing/actions';
import { makePhoto } from '../server/src/testing/pictures';
import { button, expect, expectAccessible, test, waitUntilLive, WAYPOINTS } from './support';

const LAPTOP = { viewport: { width: 1280, height: 800 }, hasTouch: false };
const FRONT_DOOR = [45.4682, -122.65];

const field = (within, label) => within.getByLabel(label, { exact: true });
const link = (page, name) => page.getByRole('link', { name });
const waypoint = (site, number) => site.getByRole('group', { name: `Waypoint ${number}` });

async function chooseFile(site, opener, name, content) {
  const choosing = site.waitForEvent('filechooser');
  await opener.click();
  await (
    await choosing
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

test('an outing is written from a GPX file, returned, mended, published and walked', async ({
  product,
  openPhone,
}) => {
  await publishCatalog(product);
  const app = await openPhone('guest', {
    permissions: ['geolocation'],
    geolocation: { latitude: FRONT_DOOR[0], longitude: FRONT_DOOR[1] },
  });
  await waitUntilLive(app);
  await app.getByRole('tab', { name: 'Explore' }).click();
  const opening = app.context().waitForEvent('page');
  await link(app, 'Create your own').click();
  const site = await opening;

  await button(site, 'Continue with Google').waitFor();
  await expectAccessible(site);
  await button(site, 'Continue with Google').click();
  await link(site, 'New account').click();
  await field(site, 'Your name').fill('Rin');
  await button(site, 'Save my name').click();
  await expect(site.getByText('Published under the name Rin.')).toBeVisible();
  await button(site, 'New outing').click();

  await button(site, 'Send for review').click();
  await expect(field(site, 'Title')).toBeFocused();
  await expect(field(site, 'Title')).toHaveAccessibleDescription('Give your outing a title.');
  await field(site, 'Title').fill('Heron stroll');
  await field(site, 'Summary').fill('A short walk.');
  await button(site, 'Walking').click();
  await chooseFile(site, button(site, 'Choose a photo'), 'cover.jpg', await makePhoto());

  const gpx = button(site, 'Use a GPX file');
  await chooseFile(site, gpx, 'pins.gpx', gpxFile({}, WAYPOINTS));
  await expect(site.getByText('“pins.gpx” has no line in it.')).toBeVisible();
  const tracks = { Errand: ROUTE.slice(1), Stroll: [FRONT_DOOR, ...ROUTE] };
  await chooseFile(site, gpx, 'walks.gpx', gpxFile(tracks, WAYPOINTS));
  await button(site, /^Stroll/).click();
  await site.getByRole('slider', { name: 'Trim the start' }).fill('200');
  for (const name of ['Old oak', 'Trailhead']) await button(site, name).click();
  for (const number of [1, 2]) {
    await field(waypoint(site, number), 'Facts and things to notice').fill(`Fact ${number}.`);
  }
  await chooseFile(site, button(waypoint(site, 2), 'Add photos'), 'oak.jpg', await makePhoto());
  await site.getByRole('searchbox').fill('herons');
  await button(site, /^Great Blue Heron/).click();
  await expectAccessible(site);
  await button(site, 'Send for review').click();
  await expect(site.getByText('In review', { exact: true })).toBeVisible();

  const moderator = await product.signIn('Mo', { role: 'moderator' });
  const desk = await openPhone(moderator, { path: AUTHOR_PAGES.review, ...LAPTOP });
  await link(desk, 'Heron stroll').waitFor();
  await expectAccessible(desk);
  await link(desk, 'Heron stroll').click();
  await expect(desk.getByAltText('Photo 1 of Old oak')).toHaveJSProperty('naturalWidth', 64);
  await expectAccessible(desk);
  await field(desk, 'Note to the author').fill('Is it muddy?');
  await button(desk, 'Return with the note').click();
  await expect(desk.getByText('No outings are waiting.')).toBeVisible();

  await link(site, 'My outings').click();
  await link(site, 'Heron stroll Returned').click();
  await expect(site.getByText('Is it muddy?')).toBeVisible();
  await field(site, 'Summary').fill('A short walk. Bring boots.');
  await button(site, 'Send for review').click();
  await expect(site.getByText('In review', { exact: true })).toBeVisible();
  await site.close();
  await desk.reload();
  await link(desk, 'Heron stroll').click();
  await button(desk, 'Publish').click();

  await link(app, 'Heron stroll, 25 min, Southeast, walking, Great Blue Heron').click();
  for (const text of ['By Rin', '0.4 mi', 'A short walk. Bring boots.']) {
    await expect(app.getByText(text)).toBeVisible();
  }
  await button(app, 'Start').click();
  const guideCard = app.getByRole('group', { name: 'Current waypoint' });
  const walkTo = ({ lat, lng }) => app.context().setGeolocation({ latitude: lat, longitude: lng });
  await expect(guideCard).toContainText(/away.*Trailhead/);
  await walkTo(WAYPOINTS[0]);
  await expect(guideCard).toContainText(/You are here.*Trailhead.*Fact 1/);
  await walkTo(WAYPOINTS[2]);
  await expect(guideCard).toContainText(/You are here.*Old oak.*Fact 2/);
});

test('a route is drawn by hand, and nothing is lost to a second tab, a lost signal or a reload', async ({
  product,
  openPhone,
}) => {
  const naturalist = await product.signIn('Nat', { role: 'naturalist' });
  const site = await openPhone(naturalist, {
    path: `${AUTHOR_PAGES.species}?name=Sora`,
    ...LAPTOP,
  });
  await field(site, 'Scientific name').fill('Porzana carolina');
  await field(site, 'Group').selectOption('Bird');
  await button(site, 'Add to the guide').click();
  await expect(site.getByText('Sora (Porzana carolina) is now in the guide.')).toBeVisible();
  await expectAccessible(site);

  await link(site, 'My outings').click();
  await button(site, 'New outing').click();
  const route = site.getByRole('region', { name: 'Route' });
  const clickMap = (x, y) => route.locator('canvas').click({ position: { x, y } });
  await expect(route.getByText('Westside')).toBeVisible();
  for (const x of [200, 300, 400]) await clickMap(x, 150);
  await button(site, 'Undo').click();
  await button(site, 'Add waypoints').click();
  await clickMap(260, 160);
  await field(waypoint(site, 1), 'Name').fill('Marsh');
  await clickMap(205, 140);
  await expect(field(waypoint(site, 2), 'Name')).toHaveValue('Marsh');
  await button(site, /^Waypoint 1 on the map/).dragTo(route.locator('canvas'), {
    targetPosition: { x: 295, y: 150 },
    force: true,
  });
  await expect(field(waypoint(site, 1), 'Name')).toHaveValue('Marsh');

  const secondTab = await site.context().newPage();
  await secondTab.goto(site.url());
  await expect(field(waypoint(secondTab, 1), 'Name')).toHaveValue('Marsh');
  await site.context().route('**/proposals/*', (call) => call.abort());
  await field(secondTab, 'Title').fill('Sora marsh');
  await expect(field(site, 'Title')).toHaveValue('Sora marsh');
  await secondTab.close();
  await site.getByRole('searchbox').fill('sora');
  await site.keyboard.press('Enter');
  await expect(site.getByText('Saved on this device.')).toBeVisible();

  await site.goto('about:blank');
  await site.context().unrouteAll();
  await site.goBack();
  await expect(site.getByText('Saved', { exact: true })).toBeVisible();
  const [{ outing }] = (await naturalist.get('/proposals')).body.proposals;
  expect(outing).toMatchObject({
    title: 'Sora marsh',
    species: ['Sora'],
    waypoints: [{ name: 'Marsh' }, { name: '' }],
  });
  expect(outing.route).toHaveLength(2);
});
