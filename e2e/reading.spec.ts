import { makePhoto } from '../server/src/testing/pictures';
import {
  button,
  card,
  commentBox,
  expect,
  expectAccessible,
  fastForwardUntil,
  fingers,
  publish,
  tab,
  test,
  waitUntilLive,
} from './support';

const FAMILY = '👨‍👩‍👧‍👦';

test('photos hold their space before they load, and come in the size of their place', async ({
  product,
  openPhone,
}) => {
  const rin = await product.signIn('Rin');
  const pair = await publish(rin, { text: 'Two.' }, 2);
  const single = await publish(rin, { text: 'One.' }, 1);
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const asked = new Set();
  const phone = await openPhone('guest', {
    prepare: (page) =>
      page.route('**/media/**', async (route) => {
        asked.add(new URL(route.request().url()).pathname);
        await released;
        await route.continue();
      }),
  });
  const photo = button(phone, 'Photo 1 of 1');
  const before = await photo.boundingBox();
  expect(before.width / before.height).toBeCloseTo(1.5, 1);
  release();
  await expect
    .poll(() => photo.locator('img').evaluate((img) => img.naturalWidth))
    .toBeGreaterThan(0);
  expect((await photo.boundingBox()).height).toBeCloseTo(before.height, 1);
  await expect
    .poll(() => asked)
    .toEqual(new Set([single.photos[0].cardUrl, ...pair.photos.map((each) => each.thumbUrl)]));
});

test('a photo whose download failed appears by itself later', async ({ product, openPhone }) => {
  await publish(await product.signIn('Rin'), { text: 'One.' }, 1);
  let failures = 0;
  const phone = await openPhone('guest', {
    hasFakeClock: true,
    prepare: (page) =>
      page.route('**/media/**', (route) => (failures++ < 2 ? route.abort() : route.continue())),
  });
  await fastForwardUntil(phone, async () => failures > 2);
  const image = button(phone, 'Photo 1 of 1').locator('img');
  await expect.poll(() => image.evaluate((img) => img.naturalWidth)).toBeGreaterThan(0);
});

test('the viewer shows a panorama whole, swipes, zooms, and closes on a pull down', async ({
  product,
  openPhone,
}) => {
  const rin = await product.signIn('Rin');
  const { urls } = (
    await rin.upload(
      await makePhoto({ width: 2048, height: 171 }),
      await makePhoto({ width: 900, height: 900 }),
    )
  ).body;
  await publish(rin, {
    text: 'The marsh.',
    photoUrls: urls,
    photoDescriptions: ['Reeds at dawn', 'A nest'],
  });
  const phone = await openPhone('guest', { hasFakeClock: true, reducedMotion: 'no-preference' });
  await button(phone, 'Photo 1 of 2: Reeds at dawn').click();
  const viewer = phone.getByRole('dialog', { name: 'Photo viewer' });
  const boxOf = (url) => viewer.locator(`img[src$="${url}"]`).boundingBox();
  await expect(viewer.getByText('Reeds at dawn')).toBeVisible();
  await expect
    .poll(() => boxOf(urls[0]))
    .toMatchObject({ x: 0, width: 390, height: expect.closeTo(32.6, 0) });

  // The next photo is laid out once the gestures' code has come.
  await expect(viewer.locator(`img[src$="${urls[1]}"]`)).toBeAttached();

  // With the clock stopped, two taps are a double tap on any machine. The viewer takes no
  // gesture until the last one's animation is over.
  await phone.clock.pauseAt(Date.now() + 10_000);
  const finishAnimation = () => phone.clock.runFor(600);
  const touch = await fingers(phone);
  const drag = async (...paths) => {
    const at = (part) => paths.map(([x, y, byX, byY]) => [x + byX * part, y + byY * part]);
    await touch('touchStart', ...at(0));
    for (let step = 1; step <= 15; step++) await touch('touchMove', ...at(step / 15));
    await touch('touchEnd');
    await finishAnimation();
  };
  await drag([360, 420, -330, 0]);
  await expect(viewer.getByText('2 / 2')).toBeVisible();
  await expect(viewer.getByText('A nest')).toBeVisible();
  const width = async () => Math.round((await boxOf(urls[1])).width);

  await drag([145, 420, -70, 0], [245, 420, 70, 0]);
  await expect.poll(width).toBeGreaterThan(600);
  for (const scale of [6, 1]) {
    await phone.mouse.dblclick(195, 420);
    await finishAnimation();
    await expect.poll(width).toBe(390 * scale);
  }
  await drag([195, 300, 0, 300]);
  await expect(viewer).toBeHidden();
});

test('a reply is landed on in a long thread, where a new comment outlasts a reconnection', async ({
  product,
  openPhone,
}) => {
  const [rin, other] = [await product.signIn('Rin'), await product.signIn('Sample neighbour')];
  const earlier = await publish(rin, { text: 'A heron.' });
  await other.post('/comments', { postId: earlier.id, text: 'See https://example.org/herons.' });
  const { id } = await publish(rin, { text: 'Otters!' });
  for (let number = 1; number <= 120; number++)
    await other.post('/comments', { postId: id, text: `Note ${number}.` });
  const phone = await openPhone(rin);
  await button(phone, 'Replies, 121 unread').click();
  await expect(phone.getByRole('heading', { name: /On your post/ })).toHaveCount(2);
  await other.patch('/me', { displayName: 'Sample paddler' });
  await phone.getByRole('link', { name: /Sample paddler.*Note 119\./ }).click();
  await expect(card(phone, 'Note 119.').and(phone.locator('[aria-current=true]'))).toBeInViewport();

  await commentBox(phone).fill('The last word.');
  await button(phone, 'Send comment').click();
  await expect(button(card(phone, 'The last word.'), 'Comment menu')).toBeInViewport();
  await phone.context().setOffline(true);
  await rin.post('/comments', { postId: id, text: 'From my tablet.' });
  await phone.context().setOffline(false);
  await expect(card(phone, 'From my tablet.')).toHaveCount(1);
  await expect(card(phone, 'The last word.')).toHaveCount(1);

  await button(phone, 'Back').click();
  await expect(phone.getByRole('img', { name: 'Unread' })).toHaveCount(1);
  await button(phone, 'Mark all read').click();
  await expect(phone.getByRole('img', { name: 'Unread' })).toHaveCount(0);
  await phone.getByRole('link', { name: /See https/ }).click();
  await expect(
    phone.getByRole('link', { name: 'example.org/herons', exact: true }),
  ).toHaveAttribute('href', 'https://example.org/herons');
});

const AWKWARD_TEXTS = {
  'one long word': 'W'.repeat(1000),
  'line breaks': `a${'\n'.repeat(500)}b`,
  emoji: FAMILY.repeat(1000),
  'right-to-left text': 'رأيت مالك الحزين عند البحيرة. '.repeat(30),
};

test('a long post folds, and fits 320 px at 200% text', async ({ product, openPhone }) => {
  const guide = await product.signIn('W'.repeat(30), { role: 'naturalist' });
  const phone = await openPhone('guest', {
    path: 'about:blank',
    viewport: { width: 320, height: 640 },
  });
  const post = phone.getByRole('article');
  for (const [name, text] of Object.entries(AWKWARD_TEXTS)) {
    const { id } = await publish(guide, { text, isQuestion: true }, 3);
    await phone.goto('/');
    await phone.addStyleTag({ content: 'html { font-size: 200% }' });
    await expect(button(post, 'Show more'), name).toBeVisible();
    const folded = (await post.boundingBox()).height;
    expect(folded, name).toBeLessThan(900);
    await button(post, 'Show more').press('Enter');
    await expect.poll(async () => (await post.boundingBox()).height).toBeGreaterThan(folded);

    const outside = await phone
      .locator('[role=article], [role=article] *, [role=tab], [role=tab] *, button')
      .evaluateAll((all) =>
        all
          .filter(
            (each) =>
              each.getBoundingClientRect().right > 320 || each.getBoundingClientRect().left < 0,
          )
          .map((each) => each.outerHTML),
      );
    expect(outside, name).toEqual([]);
    await guide.delete(`/posts/${id}`);
    await expect(post).toHaveCount(0);
  }
});

test('a post is one summary, and the keyboard reaches and works all that is on it', async ({
  product,
  openPhone,
}) => {
  await publish(
    await product.signIn('Sample asker'),
    { text: 'Is this a heron?', isQuestion: true },
    1,
  );
  const phone = await openPhone(await product.signIn('Rin'));
  await waitUntilLive(phone);
  await card(phone, 'heron').getByRole('link').focus();
  const reached = [];
  for (let stop = 0; stop < 6; stop++) {
    if (stop > 0) await phone.keyboard.press('Tab');
    reached.push(await phone.locator(':focus').getAttribute('aria-label'));
  }
  expect(reached).toEqual([
    expect.stringMatching(/^Sample asker\. .+\. Open question\. Is this a heron\?\. 1 photo$/),
    'Post menu',
    'Photo 1 of 1',
    'Like, 0 likes',
    'Comment, 0 comments',
    'Share',
  ]);

  await button(phone, /^Like/).press('Space');
  await expect(button(phone, 'Like, 1 like')).toHaveAttribute('aria-pressed', 'true');
  for (const opener of ['Post menu', 'Photo 1 of 1']) {
    await button(phone, opener).press('Enter');
    await expect(phone.getByRole('dialog')).toBeVisible();
    await phone.keyboard.press('Escape');
    await expect(button(phone, opener)).toBeFocused();
  }
  await tab(phone, 'Questions').press('Space');
  await expect(tab(phone, 'Questions')).toHaveAttribute('aria-selected', 'true');
  await card(phone, 'heron').getByRole('link').press('Enter');
  await expect(phone.getByRole('heading', { name: 'Comments' })).toBeVisible();
});

test.describe('with the sample posts', () => {
  test.use({ samples: true });

  test('axe finds nothing serious on the stream’s screens', async ({ product, openPhone }) => {
    test.slow();
    const phone = await openPhone(
      await product.signIn('Sample guide', { sub: 'sample-naturalist' }),
    );
    const check = async (control, landmark) => {
      await control.first().click();
      await expect(landmark.first()).toBeVisible();
      await expectAccessible(phone);
    };
    const dialog = phone.getByRole('dialog');
    await check(tab(phone, 'All'), phone.getByRole('article'));
    await check(button(phone, /^Photo 1/), dialog);
    await phone.keyboard.press('Escape');
    await check(button(phone, 'Post menu'), dialog);
    await check(button(phone, 'Report post'), button(phone, /^Spam/));
    await phone.keyboard.press('Escape');
    await check(button(phone, /^Species: /), phone.getByText(/Latest sightings/));
    await button(phone, 'Back').click();
    await check(button(phone, /^Comment,/), button(phone, 'Comment menu'));
    await check(button(phone, 'Name another'), dialog);
    await phone.keyboard.press('Escape');
    await button(phone, 'Back').click();
    await check(tab(phone, 'Questions'), button(phone, 'Answer'));
    await check(button(phone, /^Replies/), phone.getByText(/No (earlier )?replies/));
    await button(phone, 'Back').click();
    await check(button(phone, 'Post'), phone.getByLabel('Post text'));
    await phone.getByLabel('Post text').fill('Otters!');
    await phone.context().setOffline(true);
    await check(button(phone, 'Post'), button(phone, 'Edit post'));

    const newcomer = await openPhone('newcomer');
    await expect(button(newcomer, 'Browse as guest')).toBeVisible();
    await expectAccessible(newcomer);
    await button(newcomer, 'Browse as guest').click();
    await tab(newcomer, 'Stream').click();
    await button(newcomer, 'Post').click();
    await expect(button(newcomer, 'Maybe later')).toBeVisible();
    await expectAccessible(newcomer);
  });
});
