import { importFixture } from '../server/src/catalog/fixtures';
import {
  button,
  card,
  continueWithGoogle,
  DAY_MS,
  expect,
  expectAccessible,
  importPondWalk,
  publish,
  tab,
  test,
  WAYPOINTS,
} from './support';

const TWO_OUTINGS = {
  species: [
    { commonName: 'Bushtit', scientificName: 'Psaltriparus minimus', group: 'bird' },
    { commonName: 'Mallard', scientificName: 'Anas platyrhynchos', group: 'bird' },
    { commonName: 'Osprey', scientificName: 'Pandion haliaetus', group: 'bird' },
  ],
  outings: {
    walk: { title: 'Café walk' },
    paddle: {
      title: 'Island paddle',
      activities: ['paddling'],
      durationMinutes: 400,
      area: 'North',
      species: ['Mallard', 'Bushtit', 'Osprey'],
    },
  },
};

const outingCards = (page) => page.getByRole('link', { name: /walk|paddle/ });
const choice = (page, name) => page.getByRole('checkbox', { name, exact: true });
const shown = (page, text) => page.getByText(text).filter({ visible: true });

async function openExplore(product, openPhone) {
  const { outingIds } = await importFixture(product.context, TWO_OUTINGS);
  const page = await openPhone('guest', { path: '/explore' });
  await expect(outingCards(page)).toHaveCount(2);
  return { page, outingIds };
}

async function openOuting(product, openPhone, who, fields = {}, options = {}) {
  const id = await importPondWalk(product, fields);
  return { id, page: await openPhone(who, { path: `/outing/${id}`, ...options }) };
}

test('acceptance 2: the paddling filter lists only the paddling outing', async ({
  product,
  openPhone,
}) => {
  const { page } = await openExplore(product, openPhone);
  await button(page, 'Filters').click();
  await choice(page, 'Paddling').click();
  // The last activity wraps, and stands as near to the line above as to a neighbour.
  const face = (name) => choice(page, name).locator('> div').boundingBox();
  await expect
    .poll(async () => {
      const [first, wrapped] = [await face('Walking'), await face('Hammocking')];
      const target = await choice(page, 'Walking').boundingBox();
      return [wrapped.y - first.y - first.height, target.height].map(Math.round);
    })
    .toEqual([8, 44]);
  await button(page, 'Show 1 outing').click();
  await expect(outingCards(page)).toHaveText([/Island paddle/]);
});

test('acceptance 3: filters with no match say so, and Clear filters restores the list', async ({
  product,
  openPhone,
}) => {
  const { page } = await openExplore(product, openPhone);
  await button(page, 'Filters').click();
  await choice(page, 'Full day').click();
  await choice(page, 'Southeast').click();
  await button(page, 'Done').click();
  await expect(page.getByText('No matches')).toBeVisible();
  await button(page, 'Clear filters').click();
  await expect(outingCards(page)).toHaveCount(2);
});

test('acceptance 11: an event that ended yesterday shows "Past event"', async ({
  product,
  openPhone,
}) => {
  const event = (index, name, days) => ({
    ...WAYPOINTS[index],
    name,
    kind: 'event',
    eventStart: new Date(Date.now() - 2 * DAY_MS).toISOString(),
    eventEnd: new Date(Date.now() + days * DAY_MS).toISOString(),
  });
  const waypoints = [event(0, 'Owl prowl', -1), event(1, 'Seed swap', 1)];
  const { page } = await openOuting(product, openPhone, 'guest', { waypoints });
  await expect(page.getByRole('group', { name: 'Events' }).getByRole('link')).toHaveText([
    /Owl prowlPast event/,
    /Seed swap(?!Past)/,
  ]);
});

test('the search and the species filter work offline', async ({ product, openPhone }) => {
  const { page } = await openExplore(product, openPhone);
  await button(page, 'Filters').click();
  await button(page, 'Any species').click();
  await expect(button(page, /^Osprey/)).toBeVisible();
  await page.context().setOffline(true);
  await button(page, /^Osprey/).click();
  await button(page, 'Show 1 outing').click();
  await expect(outingCards(page)).toHaveText([/Island paddle.*Osprey/]);
  await button(page, 'Remove filter: Osprey').click();
  await page.getByRole('textbox', { name: 'Search outings' }).fill('CAFE');
  await expect(outingCards(page)).toHaveText([/Café walk/]);
});

test('an empty catalog invites authors, and follows imports as they happen', async ({
  product,
  openPhone,
}) => {
  const page = await openPhone('guest', { path: '/explore' });
  await expect(page.getByText('No outings published yet')).toBeVisible();
  const opening = page.context().waitForEvent('page');
  await button(page, 'Create your own').click();
  await expect(await opening).toHaveURL(/\/author$/);

  await importFixture(product.context, TWO_OUTINGS);
  await outingCards(page).filter({ hasText: 'Café walk' }).click();
  await expect(button(page, 'Start')).toBeVisible();
  await importFixture(product.context, { outings: { walk: { status: 'retired' } } });
  await expect(page.getByText('No longer offered')).toBeVisible();
  await expect(button(page, 'Start')).toBeHidden();
  await button(page, 'Back').click();
  await expect(outingCards(page)).toHaveText([/Island paddle/]);
});

test("each of the pins at one spot floats its outing's preview", async ({ product, openPhone }) => {
  const { page, outingIds } = await openExplore(product, openPhone);
  await button(page, 'Show map').click();
  await button(page, 'Pin: Island paddle').click();
  await expect(outingCards(page)).toHaveText([/Island paddle/]);
  await page.locator('canvas').click({ position: { x: 20, y: 300 } });
  await expect(outingCards(page)).toHaveCount(0);
  await button(page, 'Pin: Café walk').click();
  const spot = await button(page, /^Pin: /)
    .first()
    .boundingBox();
  await outingCards(page).click();
  await expect(page).toHaveURL(`/outing/${outingIds.get('walk')}`);
  await expect(page.getByText('0.4 mi')).toBeVisible();

  // A larger catalog's pins are dots, which lie on one another.
  await page.goBack();
  const more = Array.from({ length: 29 }, (_, index) => [`walk-${index}`, {}]);
  await importFixture(product.context, { outings: Object.fromEntries(more) });
  await expect(page.getByText('31 outings')).toBeVisible();
  await page.locator('canvas').click({ position: { x: 20, y: 300 } });
  await expect(outingCards(page)).toHaveCount(0);
  await page.mouse.click(spot.x + spot.width / 2, spot.y + spot.height / 2);
  const first = await outingCards(page).textContent();
  await button(page, 'Next of 31 here').click();
  await expect(outingCards(page)).not.toHaveText(first);
});

test('an outing has a stream of its own, and a link to share', async ({ product, openPhone }) => {
  const permissions = ['clipboard-read', 'clipboard-write'];
  const { page, id } = await openOuting(product, openPhone, 'guest', {}, { permissions });
  const rin = await product.signIn('Rin');
  await publish(rin, { text: 'Seen here', outingId: id });
  await publish(rin, { text: 'Seen elsewhere' });
  await button(page, 'Share').click();
  await expect(page.getByText('Link copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    `${product.url}/outing/${id}`,
  );
  await tab(page, 'Stream').click();
  await expect(card(page, 'Seen')).toHaveText([/Seen here/]);
});

test("an outing's link opens without waiting for the whole catalog", async ({
  product,
  openPhone,
}) => {
  const prepare = (blank) => blank.route('**/outings', () => {});
  const { page } = await openOuting(product, openPhone, 'guest', {}, { prepare });
  await expect(page.getByRole('heading', { name: 'Pond walk' })).toBeVisible();
});

test("a draft's link reveals nothing", async ({ product, openPhone }) => {
  const { page } = await openOuting(product, openPhone, 'guest', { status: 'draft' });
  await expect(page.getByText('This outing is not in the guide')).toBeVisible();
  await button(page, 'Explore outings').click();
  await expect(page.getByText('No outings published yet')).toBeVisible();
});

test("a waypoint shows its photos, and its times on the region's clocks", async ({
  product,
  openPhone,
}) => {
  const times = { kind: 'event', eventStart: '2099-07-17 18:30', eventEnd: '2099-07-17 20:00' };
  const waypoints = [
    { ...WAYPOINTS[1], ...times, tips: 'Bring a blanket.', photos: ['cover.jpg'] },
  ];
  const { page } = await openOuting(
    product,
    openPhone,
    'guest',
    { waypoints },
    { timezoneId: 'Asia/Tokyo' },
  );
  await page.getByRole('link', { name: /Heron pond/ }).click();
  await expect(shown(page, /Jul 17, 2099, 8:00\sPM PDT/)).toBeVisible();
  await expect(shown(page, 'Bring a blanket.')).toBeVisible();
  await expect(page.getByAltText('Photo 1 of Heron pond')).toHaveJSProperty('naturalWidth', 60);
  await page.evaluate(() => (window.open = (url) => void (document.body.dataset.opened = url)));
  await button(page, 'Directions').click();
  await expect(page.locator('body')).toHaveAttribute('data-opened', /destination=45.473,-122.65$/);
});

test('a second mark on one day is refused, from this phone or another', async ({
  product,
  openPhone,
}) => {
  const rin = await product.signIn('Rin');
  const { page, id } = await openOuting(product, openPhone, rin);
  const other = await openPhone(rin, { path: `/outing/${id}` });
  await expect(button(other, 'Mark as taken')).toBeVisible();
  await button(page, 'Mark as taken').click();
  await expect(page.getByText('Taken 1 time')).toBeVisible();
  await expect.poll(async () => (await rin.get('/taken')).body.taken).toHaveLength(1);
  for (const phone of [page, other]) {
    await button(phone, 'Mark as taken').click();
    await expect(phone.getByText('Already marked today')).toBeVisible();
    await expect(phone.getByText('Taken 1 time')).toBeVisible();
  }
});

test("a guest's mark is made once they have signed in", async ({ product, openPhone }) => {
  const rin = await product.signIn('Rin', { sub: 'sample-explorer' });
  const { page, id } = await openOuting(product, openPhone, 'guest');
  await button(page, 'Mark as taken').click();
  await continueWithGoogle(page, 'Sample explorer');
  await expect(page.getByText('Taken 1 time')).toBeVisible();
  await expect
    .poll(async () => (await rin.get('/taken')).body.taken)
    .toMatchObject([{ outing: { id } }]);
});

test('the outing screens are accessible', async ({ product, openPhone }) => {
  await product.loadCatalog();
  const page = await openPhone('guest', { path: '/explore' });
  const steps = [
    button(page, 'Filters'),
    button(page, 'Show 14 outings'),
    button(page, 'Show map'),
    button(page, 'Pin: Fanno Creek Trail'),
    page.getByRole('link', { name: /^Fanno/ }),
    button(page, 'Start'),
    page.getByRole('link', { name: 'Details and directions' }),
  ];
  for (const step of steps) {
    await step.click();
    await expectAccessible(page);
  }
});
