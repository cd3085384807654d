import { judge } from '../server/src/testing/actions';
import type { Page, Route } from '@playwright/test';
import { makePhoto } from '../server/src/testing/pictures';
import {
  button,
  card,
  commentBox,
  draftPost,
  expect,
  expectAccessible,
  fastForwardUntil,
  localPhotoWidths,
  postsOf,
  postText,
  publish,
  test,
  unsentPost,
  waitUntilLive,
  writePost,
} from './support';

const NOT_SENT = 'Not sent – tap to retry';
const twoPhotos = () => Promise.all([makePhoto({ width: 300 }), makePhoto({ width: 400 })]);
const cutOff = (route: Route) => route.abort();

/** Each post reaches the server, and neither its reply nor any live event comes back. */
async function loseReplies(page: Page) {
  await page.routeWebSocket('**/stream', () => undefined);
  await page.route('**/posts', async (route) => {
    if (route.request().method() !== 'POST') return route.fallback();
    await route.fetch();
    await route.abort();
  });
}

test('acceptance 9: a post written in airplane mode is queued, and posts within 30 s of the network’s return', async ({
  product,
  openPhone,
}) => {
  const rin = await product.signIn('Rin');
  const page = await openPhone(rin);
  await waitUntilLive(page);
  await page.context().setOffline(true);

  await writePost(page, 'Otters by the boat ramp!', await twoPhotos());
  await expect(unsentPost(page)).toContainText('Queued');
  await expect(unsentPost(page)).toContainText('Sends when you are back online');
  await expectAccessible(page);
  expect(await postsOf(rin)).toEqual([]);

  await page.context().setOffline(false);
  await expect(unsentPost(page)).toBeHidden({ timeout: 30_000 });
  await expect(card(page, 'Otters by the boat ramp!')).toHaveCount(1);
  expect(await postsOf(rin)).toMatchObject([{ photos: [{ width: 300 }, { width: 400 }] }]);
});

test('a queued post keeps its photos over a reload, reads "Not sent", and goes on a tap', async ({
  product,
  openPhone,
}) => {
  const rin = await product.signIn('Rin');
  const page = await openPhone(rin, {
    hasFakeClock: true,
    prepare: (phone) => phone.route('**/media', cutOff),
  });
  await writePost(page, 'Newt', await twoPhotos());
  await page.reload();
  await expect.poll(() => localPhotoWidths(unsentPost(page))).toEqual([300, 400]);
  await fastForwardUntil(page, button(page, NOT_SENT));
  await expectAccessible(page);

  await page.unroute('**/media');
  await button(page, NOT_SENT).click();
  await expect(unsentPost(page)).toBeHidden();
  expect(await postsOf(rin)).toMatchObject([{ photos: [{ width: 300 }, { width: 400 }] }]);
});

test('an edit replaces a post whose reply was lost', async ({ product, openPhone }) => {
  const rin = await product.signIn('Rin');
  const page = await openPhone(rin, { prepare: loseReplies });
  await writePost(page, 'A herron', await twoPhotos());
  await expect.poll(() => postsOf(rin)).toHaveLength(1);

  await button(page, 'Edit post').click();
  await postText(page).fill('A heron');
  await button(page, 'Remove photo 1').click();
  await page.unroute('**/posts');
  await button(page, 'Save and send').click();

  await expect
    .poll(() => postsOf(rin))
    .toMatchObject([{ text: 'A heron', photos: [{ width: 400 }] }]);
  await expect(unsentPost(page)).toBeHidden();
  await expect(card(page, /A herr?on/)).toHaveCount(1);
  await expect(card(page, 'A heron')).toBeVisible();
});

test('a discarded post whose reply was lost does not stay public', async ({
  product,
  openPhone,
}) => {
  const rin = await product.signIn('Rin');
  const page = await openPhone(rin, { prepare: loseReplies });
  await writePost(page, 'Second thoughts');
  await expect.poll(() => postsOf(rin)).toHaveLength(1);

  await button(page, 'Discard post').click();
  await button(page.getByRole('dialog'), 'Discard').click();
  await expect(card(page, 'Second thoughts')).toBeHidden();
  await expect.poll(() => postsOf(rin)).toEqual([]);
});

test('the hourly limit is shown with the time at which it lifts', async ({
  product,
  openPhone,
}) => {
  const rin = await product.signIn('Rin');
  for (let number = 1; number <= 20; number += 1) await publish(rin, { text: `Gull ${number}` });
  const page = await openPhone(rin);
  await writePost(page, 'One more gull');
  await expect(unsentPost(page)).toContainText(/20 posts an hour.* at \d+:\d\d/);
});

test('a comment on a post that has gone says why, can be copied, and can be sent if the post comes back', async ({
  product,
  openPhone,
}) => {
  const [rin, sam] = [await product.signIn('Rin'), await product.signIn('Sam')];
  const post = await publish(sam, { text: 'Who made these tracks?' });
  const moderator = await product.signIn('Sample moderator', { role: 'moderator' });
  const page = await openPhone(rin, {
    path: `/post/${post.id}`,
    permissions: ['clipboard-read', 'clipboard-write'],
    prepare: (phone) =>
      phone.route(
        '**/comments',
        async (route) => {
          await judge(moderator, post, 'hide');
          await route.continue();
        },
        { times: 1 },
      ),
  });
  await commentBox(page).fill('A raccoon');
  const refusal = page.waitForResponse('**/comments');
  await button(page, 'Send comment').click();
  const { message } = await (await refusal).json();

  await button(page, 'Back').click();
  await expect(page.getByText('A raccoon').filter({ visible: true })).toBeVisible();
  await expect(page.getByRole('alert').filter({ hasText: message })).toBeVisible();
  await expect(card(page, 'A raccoon').getByRole('button', { name: /retry|Edit/ })).toHaveCount(0);
  await button(page, 'Copy comment').click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('A raccoon');

  await judge(moderator, post, 'restore');
  await page.getByText('Who made these tracks?').click();
  await button(page, 'Not sent – tap to retry').click();
  await expect(button(card(page, 'A raccoon'), 'Comment menu')).toBeVisible();
});

test('the composer stays open, and says so, when the device cannot save', async ({
  product,
  openPhone,
}) => {
  const rin = await product.signIn('Rin');
  const page = await openPhone(rin);
  await draftPost(page, 'A');
  await page.evaluate(() => {
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.filler = (localStorage.filler ?? '') + 'x'.repeat(size);
      } catch {
        continue;
      }
    }
  });
  await postText(page).fill('A kingfisher');
  await expect(page.getByText('Draft not saved')).toBeVisible();
  await button(page, 'Post').click();
  await expect(page.getByText('This device could not save it')).toBeVisible();
  await expect(postText(page)).toHaveValue('A kingfisher');

  await page.evaluate(() => localStorage.removeItem('filler'));
  await button(page, 'Post').click();
  await expect.poll(() => postsOf(rin)).toMatchObject([{ text: 'A kingfisher' }]);
});

test('two tabs that queue and edit offline lose nothing, though one is closed', async ({
  product,
  openPhone,
}) => {
  const rin = await product.signIn('Rin');
  const first = await openPhone(rin);
  const second = await first.context().newPage();
  await second.goto('/');
  await Promise.all([first, second].map(waitUntilLive));
  await first.context().setOffline(true);
  await writePost(first, 'From the first tab', await twoPhotos());
  await writePost(second, 'From the second tab');
  for (const page of [first, second]) {
    await button(unsentPost(page).filter({ hasText: 'first tab' }), 'Edit post').click();
  }
  await postText(first).fill('Mended in the first tab');
  await expect(postText(second)).toHaveValue('Mended in the first tab');
  await button(second, 'Save and send').click();
  await expect(first.getByText('This edit is closed')).toBeVisible();
  await first.close();

  await second.context().setOffline(false);
  await expect
    .poll(() => postsOf(rin))
    .toMatchObject([
      { text: 'From the second tab' },
      { text: 'Mended in the first tab', photos: [{}, {}] },
    ]);
});

test('a queued post whose edit was cut short waits for it, and says so', async ({
  product,
  openPhone,
}) => {
  const rin = await product.signIn('Rin');
  const page = await openPhone(rin);
  await waitUntilLive(page);
  await page.context().setOffline(true);
  await writePost(page, 'Beavers');
  await button(page, 'Edit post').click();
  await postText(page).fill('Otters');
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Otters'));

  await page.goto('about:blank');
  await page.context().setOffline(false);
  await page.goto('/');
  await writePost(page, 'A newt');
  await expect.poll(() => postsOf(rin)).toMatchObject([{ text: 'A newt' }]);
  await button(page, 'Edit not finished – tap to go on').click();
  await expect(postText(page)).toHaveValue('Otters');
  await button(page, 'Save and send').click();
  await expect.poll(() => postsOf(rin)).toMatchObject([{ text: 'Otters', editedAt: null }, {}]);
});
