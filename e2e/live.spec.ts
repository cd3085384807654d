import {
  button,
  card,
  expect,
  fastForwardUntil,
  fillStream,
  fingers,
  publish,
  scrollBy,
  sightingsOnScreen,
  tab,
  test,
  waitUntilLive,
} from './support';

const topNumbers = async (page, count) =>
  (await sightingsOnScreen(page)).slice(0, count).map(([number]) => number);
const expectStill = (page, place) => expect.poll(() => sightingsOnScreen(page)).toEqual(place);

// These are about what moves, so they run with the app's animations.
test.use({ reducedMotion: 'no-preference' });

test('nothing moves under a reader, and the count is what a tap reveals under each filter', async ({
  product,
  openPhone,
}) => {
  await fillStream(product, 40);
  const phone = await openPhone('guest');
  await waitUntilLive(phone);
  const inAll = await scrollBy(phone, 900);
  await tab(phone, 'Questions').click();
  await expect(card(phone, 'Sighting 40.')).toBeVisible();
  const inQuestions = await scrollBy(phone, 600);

  const feedRequests = [];
  phone.on(
    'request',
    (request) => request.url().includes('/posts') && feedRequests.push(request.url()),
  );
  await fillStream(product, 5, 41);
  await expect(phone.locator('[aria-live=polite]').getByRole('button')).toHaveText('2 new posts');
  await expectStill(phone, inQuestions);
  await button(phone, '2 new posts').click();
  await expect.poll(() => topNumbers(phone, 3)).toEqual([44, 42, 40]);

  await tab(phone, 'All').click();
  await expectStill(phone, inAll);
  await button(phone, '5 new posts').click();
  await expect.poll(() => topNumbers(phone, 2)).toEqual([45, 44]);
  await expect(button(phone, /new post/)).toHaveCount(0);
  expect(feedRequests.filter((url) => !url.includes('cursor'))).toEqual([]);
});

test('a reader keeps their place through a deletion above it, a visit to a post and another tab', async ({
  product,
  openPhone,
}) => {
  const rin = await product.signIn('Rin');
  await fillStream(product, 30);
  const doomed = await publish(rin, { text: 'Sighting 31.' });
  const phone = await openPhone('guest');
  await waitUntilLive(phone);
  const place = await scrollBy(phone, 1500);

  await rin.delete(`/posts/${doomed.id}`);
  await publish(rin, { text: 'Sighting 32.' });
  await expect(button(phone, '1 new post')).toBeVisible();
  await expectStill(phone, place);

  await phone.getByText(`Sighting ${place[1][0]}.`).click();
  await expect(phone.getByRole('heading', { name: 'Comments' })).toBeVisible();
  await button(phone, 'Back').click();
  await expectStill(phone, place);

  await tab(phone, 'Explore').click();
  await tab(phone, 'Stream').click();
  await expectStill(phone, place);
});

test('a reader who left from the very top comes back to the same cards', async ({
  product,
  openPhone,
}) => {
  await fillStream(product, 8);
  const phone = await openPhone('newcomer', { path: '/post/gone' });
  await button(phone, 'Go to the stream').click();
  await waitUntilLive(phone);
  const place = await scrollBy(phone, 0);

  await phone.getByText('Sighting 6.').click();
  await expect(phone.getByRole('heading', { name: 'Comments' })).toBeVisible();
  await fillStream(product, 6, 9);
  const rin = await product.signIn('Rin');
  await rin.post('/comments', {
    postId: phone.url().split('/').at(-1),
    text: 'All six have come.',
  });
  await expect(card(phone, 'All six have come.')).toBeVisible();
  await button(phone, 'Back').click();
  await expect(button(phone, '6 new posts')).toBeVisible();
  await expectStill(phone, place);

  await scrollBy(phone, 300);
  await expect(button(phone, '6 new posts')).toBeHidden();
  await scrollBy(phone, -100);
  await button(phone, '6 new posts').click();
  await expect.poll(() => topNumbers(phone, 2)).toEqual([14, 13]);
});

test('at the top, a new post waits for the finger to lift', async ({ product, openPhone }) => {
  await fillStream(product, 8);
  const phone = await openPhone('guest');
  const witness = await openPhone('guest');
  await Promise.all([phone, witness].map(waitUntilLive));
  const place = await scrollBy(phone, 0);

  const touch = await fingers(phone);
  await touch('touchStart', [8, 400]);
  await fillStream(product, 1, 9);
  await expect(card(witness, 'Sighting 9.')).toBeVisible();
  expect(await scrollBy(phone, 0)).toEqual(place);
  await touch('touchEnd');
  await expect.poll(() => topNumbers(phone, 2)).toEqual([9, 8]);
});

test('after missing several pages, a reader gets each post once, and removed ones are gone', async ({
  product,
  openPhone,
}) => {
  const rin = await product.signIn('Rin');
  await fillStream(product, 12);
  const doomed = await publish(rin, { text: 'Sighting 13.' });
  const phone = await openPhone('guest');
  await waitUntilLive(phone);
  await phone.context().setOffline(true);
  await expect(phone.getByText('Offline – showing saved posts')).toBeVisible();
  const place = await scrollBy(phone, 700);

  await rin.delete(`/posts/${doomed.id}`);
  await fillStream(product, 75, 14);
  await phone.context().setOffline(false);
  await expect(button(phone, '75 new posts')).toBeVisible();
  await expectStill(phone, place);

  await button(phone, '75 new posts').click();
  await expect.poll(() => topNumbers(phone, 1)).toEqual([88]);
  const read = new Set();
  for (let distance = 0; !read.has(1); distance = 500) {
    const numbers = (await scrollBy(phone, distance)).map(([number]) => number);
    expect(new Set(numbers).size).toBe(numbers.length);
    for (const number of numbers) read.add(number);
  }
  expect([...read]).toEqual(
    Array.from({ length: 88 }, (_, index) => 88 - index).filter((number) => number !== 13),
  );
});

test('the saved stream and its posts open with no server, and the app then catches up by itself', async ({
  product,
  openPhone,
}) => {
  await fillStream(product, 3);
  const phone = await openPhone(await product.signIn('Rin'), { hasFakeClock: true });
  await waitUntilLive(phone);
  await fillStream(product, 1, 4);
  await phone.waitForFunction(() => JSON.stringify(localStorage).includes('Sighting 4.'));

  let hasSignal = false;
  await phone.routeWebSocket('**/stream', (socket) =>
    hasSignal ? socket.connectToServer() : socket.close(),
  );
  await phone.route('**/*', (route) =>
    hasSignal || !['xhr', 'fetch'].includes(route.request().resourceType())
      ? route.continue()
      : route.abort(),
  );
  await phone.reload();
  await expect(phone.getByText('Offline – showing saved posts')).toBeVisible();
  // By keyboard: a click that is retried scrolls the list, and the reader must stay at the top.
  await card(phone, 'Sighting 4.').getByRole('link').press('Enter');
  await fastForwardUntil(phone, phone.getByText('Could not load comments'));
  await expect(card(phone, 'Sighting 4.')).toBeVisible();
  await button(phone, 'Back').click();

  await fillStream(product, 1, 5);
  hasSignal = true;
  await fastForwardUntil(phone, phone.getByText(/^Live · /));
  await expect.poll(() => topNumbers(phone, 2)).toEqual([5, 4]);
  await expect(phone.getByText('Offline – showing saved posts')).toBeHidden();
});
