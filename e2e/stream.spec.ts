import { makePhoto } from '../server/src/testing/pictures';
import {
  button,
  card,
  choosePhotos,
  commentBox,
  expect,
  fastForwardUntil,
  fillStream,
  fingers,
  publish,
  tab,
  test,
  waitUntilLive,
} from './support';

test('acceptance 6: a question with two photos reaches the top of a second device', async ({
  product,
  openPhone,
}) => {
  await fillStream(product, 6);
  const asker = await openPhone(await product.signIn('Rin'));
  const reader = await openPhone('guest');
  await waitUntilLive(reader);

  await button(asker, 'Post').click();
  await choosePhotos(asker, [await makePhoto({ width: 3000, height: 2000 }), await makePhoto()]);
  await expect(asker.getByText('2 of 4')).toBeVisible();
  await asker.getByLabel('Post text').fill('Is this a heron?');
  await asker.getByRole('switch', { name: /This is a question/ }).click();
  await button(asker, 'Post').click();

  const arrived = card(reader, 'Is this a heron?');
  await expect(arrived).toContainText('Open question');
  await expect(arrived).toBeInViewport({ ratio: 1 });
  await expect
    .poll(
      async () =>
        (await arrived.boundingBox()).y < (await card(reader, 'Sighting 6.').boundingBox()).y,
    )
    .toBe(true);
  const loadedPhotos = () =>
    button(arrived, /^Photo \d of 2/)
      .locator('img')
      .evaluateAll((all) => all.filter((img) => img.naturalWidth > 0).length);
  await expect.poll(loadedPhotos).toBe(2);
  await expect(card(asker, 'Is this a heron?')).toHaveCount(1);
});

test('acceptance 7: liking twice takes the count from 0 to 1 to 0', async ({
  product,
  openPhone,
}) => {
  const author = await product.signIn('Sample A');
  const { id } = await publish(author, { text: 'Otters!' });
  const phones = [await openPhone(author), await openPhone(await product.signIn('Sample B'))];
  const like = button(phones[1], /^Like/);
  await expect(like).toHaveText('0');

  for (const count of [1, 0]) {
    await like.click();
    await expect(like).toHaveAttribute('aria-pressed', String(count === 1));
    for (const phone of phones) await expect(button(phone, /^Like/)).toHaveText(String(count));
    expect((await author.get(`/posts/${id}`)).body.likeCount).toBe(count);
  }
});

test('acceptance 8: a naturalist’s comment has the badge, and puts the question under Naturalists', async ({
  product,
  openPhone,
}) => {
  const rin = await product.signIn('Rin');
  await publish(rin, { text: 'Is this a heron?', isQuestion: true });
  const asker = await openPhone(rin);
  await tab(asker, 'Naturalists').click();
  await expect(asker.getByText('No word from naturalists yet')).toBeVisible();

  const guide = await openPhone(await product.signIn('Sample guide', { role: 'naturalist' }));
  await button(guide, /^Comment,/).click();
  await commentBox(guide).fill('Yes, a great blue.');
  await button(guide, 'Send comment').click();

  await card(asker, 'Is this a heron?').getByRole('link').click();
  await expect(
    card(asker, 'Yes, a great blue.').getByText('Naturalist', { exact: true }),
  ).toBeVisible();
});

test('a like is the same on every screen, and counted once, while its reply is held up', async ({
  product,
  openPhone,
}) => {
  const other = await product.signIn('Sample A');
  const { id } = await publish(other, { text: 'Otters!' });
  const phone = await openPhone(await product.signIn('Rin'));
  await waitUntilLive(phone);
  await phone.route('**/like', (route) => route.fetch());

  await button(phone, /^Like/).click();
  await expect.poll(async () => (await other.get(`/posts/${id}`)).body.likeCount).toBe(1);
  await other.post(`/posts/${id}/like`, { liked: true });
  await other.post('/comments', { postId: id, text: 'Three of them.' });
  await expect(button(phone, 'Comment, 1 comment')).toBeVisible();
  await expect(button(phone, /^Like/)).toHaveText('2');
  await phone.getByText('Otters!').click();
  await expect(card(phone, 'Three of them.')).toBeVisible();
  await expect(button(phone, 'Like, 2 likes')).toHaveAttribute('aria-pressed', 'true');
});

test('an author deletes a comment and a post, and both leave another’s open screen', async ({
  product,
  openPhone,
}) => {
  const rin = await product.signIn('Rin');
  const { id } = await publish(rin, { text: 'Otters!' }, 1);
  await rin.post('/comments', { postId: id, text: 'By the ramp.' });
  const [author, reader] = [
    await openPhone(rin, { path: `/post/${id}`, reducedMotion: 'no-preference' }),
    await openPhone('guest', { path: `/post/${id}` }),
  ];
  await expect(card(reader, 'By the ramp.')).toBeVisible();

  for (const [kind, gone] of [
    ['Comment', 'No comments yet'],
    ['Post', 'This post is no longer here'],
  ]) {
    await button(author, `${kind} menu`).click();
    await button(author, `Delete ${kind.toLowerCase()}`).click();
    await button(author, 'Delete').click();
    await expect(reader.getByText(gone)).toBeVisible();
  }
  await reader.reload();
  await expect(reader.getByText('This post is no longer here')).toBeVisible();
  expect(await reader.content()).not.toContain('Otters');
});

/** Presses a control, whose toast may lie over no control or post, and move none. */
async function expectToastOutOfTheWay(page, control, message) {
  const places = () =>
    page
      .locator('button, [role=tab], [role=article]')
      .evaluateAll((all) => all.map((each) => each.getBoundingClientRect().toJSON()));
  await waitUntilLive(page);
  await expect(control).toBeVisible();
  const before = await places();
  await control.click();
  const toast = page.getByRole('alert').filter({ hasText: message });
  await expect(toast.locator('..')).toHaveCSS('opacity', '1');
  const { x, y, width, height } = await toast.boundingBox();
  expect(await places()).toEqual(before);
  expect(
    before.filter(
      ({ left, right, top, bottom }) =>
        left < x + width && right > x && top < y + height && bottom > y,
    ),
  ).toEqual([]);
}

test('Share hands over text and a link, or copies the link where there is no share sheet', async ({
  product,
  openPhone,
}) => {
  const { id } = await publish(await product.signIn('Rin'), { text: 'Otters!' });
  const url = `${product.url}/post/${id}`;
  const phone = await openPhone('guest', { permissions: ['clipboard-read', 'clipboard-write'] });
  await phone.evaluate(() => (navigator.share = undefined));
  await expectToastOutOfTheWay(phone, button(phone, 'Share'), 'Link copied');
  expect(await phone.evaluate(() => navigator.clipboard.readText())).toBe(url);

  await phone.evaluate(() => {
    navigator.clipboard.writeText = () => Promise.reject(new Error('Refused'));
    document.execCommand = () => {
      throw new Error('Refused');
    };
  });
  await expectToastOutOfTheWay(phone, button(phone, 'Share'), `Copy this link: ${url}`);

  await phone.evaluate(() => void (navigator.share = async (data) => (window.shared = data)));
  await button(phone, 'Share').click();
  await expect
    .poll(() => phone.evaluate(() => window.shared))
    .toMatchObject({ text: 'Rin: “Otters!”', url });

  const friend = await openPhone('newcomer', { path: url });
  await expect(card(friend, 'Otters!')).toBeVisible();
});

test('a species chip opens its sightings, and an outing chip the outing', async ({
  product,
  openPhone,
}) => {
  await product.loadCatalog();
  const [outing] = (await product.guest.get('/outings')).body.outings;
  const [species] = outing.species;
  const rin = await product.signIn('Rin');
  await publish(rin, { text: 'Untagged.' });
  await publish(rin, { text: 'Tagged.', outingId: outing.id, speciesTagId: species.id });
  const phone = await openPhone('guest');

  await button(phone, `Species: ${species.commonName}`).click();
  await expect(phone.getByRole('heading', { name: species.commonName })).toBeVisible();
  await expect(phone.getByRole('article')).toHaveText([/Tagged\./]);
  await button(phone, `Outing: ${outing.title}`).click();
  await expect(phone).toHaveURL(`/outing/${outing.id}`);
});

test('the feed shows that it is loading, that it failed, and its end, and refreshes on a pull', async ({
  product,
  openPhone,
}) => {
  const rin = await product.signIn('Rin');
  let fail;
  const failing = new Promise((resolve) => (fail = resolve));
  const phone = await openPhone('guest', {
    hasFakeClock: true,
    prepare: async (page) => {
      await page.routeWebSocket('**/stream', (socket) => socket.close());
      await page.route('**/posts?*', (route) => failing.then(() => route.abort()));
    },
  });
  await expect(phone.getByRole('progressbar', { name: 'Loading posts' })).toBeVisible();
  fail();
  await fastForwardUntil(phone, phone.getByText('Could not load posts'));
  await phone.unrouteAll({ behavior: 'ignoreErrors' });
  await button(phone, 'Try again').click();
  await expect(phone.getByText('Nothing spotted yet')).toBeVisible();

  await publish(rin, { text: 'Otters!' });
  const touch = await fingers(phone);
  await touch('touchStart', [200, 200]);
  for (const y of [240, 300, 380]) await touch('touchMove', [200, y]);
  await touch('touchEnd');
  await expect(card(phone, 'Otters!')).toBeVisible();
  await expect(phone.getByText('You have reached the end of the trail.')).toBeVisible();
});
