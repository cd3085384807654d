import { AUTHOR_PAGES, SERVER_PAGES } from '@nature-guide/contract';
import type { Page } from '@playwright/test';
import { makePhoto } from '../server/src/testing/pictures';
import {
  button,
  card,
  choosePhotos,
  continueWithGoogle,
  draftPost,
  expect,
  expectAccessible,
  holdAnswers,
  publish,
  tab,
  test,
  waitUntilLive,
  writePost,
  type OpenPhone,
  type Product,
} from './support';

/** All that the app keeps in the browser, its photo store included, as one text. */
async function storedOn(page: Page): Promise<string> {
  return JSON.stringify(await page.context().storageState({ indexedDB: true }));
}

async function openLiveAsRin(product: Product, openPhone: OpenPhone) {
  const rin = await product.signIn('Rin');
  const page = await openPhone(rin);
  await waitUntilLive(page);
  return { rin, page };
}

async function openSettings(page: Page): Promise<void> {
  await tab(page, 'Profile').click();
  await button(page, 'Settings').click();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
}

async function expectGuest(page: Page): Promise<void> {
  await expect(page.getByRole('heading', { name: 'Start your field journal' })).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

async function expectLinkOpens(page: Page, name: string, url: string): Promise<void> {
  const opening = page.context().waitForEvent('page');
  await page.getByRole('link', { name }).last().click();
  const opened = await opening;
  await expect(opened).toHaveURL(url);
  await expect(opened.getByRole('heading', { level: 1 })).toBeVisible();
  await opened.close();
}

test('a guest reaches the rules, privacy and contact pages from Welcome and Settings', async ({
  openPhone,
}) => {
  const page = await openPhone('newcomer');
  const expectPublicLinks = async () => {
    await expectLinkOpens(page, 'Community rules', SERVER_PAGES.rules);
    await expectLinkOpens(page, 'Privacy', SERVER_PAGES.privacy);
    await expectLinkOpens(page, 'Contact', SERVER_PAGES.contact);
    await expectAccessible(page);
  };
  await expectPublicLinks();
  await button(page, 'Browse as guest').click();
  await openSettings(page);
  await expectPublicLinks();
  await expectLinkOpens(page, 'Create your own outing', AUTHOR_PAGES.home);
  await expect(button(page, 'Sign out')).toHaveCount(0);
});

test('Settings shows the profile id, and copies it', async ({ product, openPhone }) => {
  const rin = await product.signIn('Rin');
  const permissions = ['clipboard-read', 'clipboard-write'];
  const page = await openPhone(rin, { path: '/settings', permissions, colorScheme: 'dark' });
  await expect(page.getByText(rin.id)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Copy profile ID').click();
  await expect(page.getByText('Profile ID copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(rin.id);
});

test('signing out ends this token only, and leaves nothing of the account', async ({
  product,
  openPhone,
}) => {
  const rin = await product.signIn('Rin', { sub: 'rin' });
  const otherDevice = await product.signIn('Rin', { sub: 'rin' });
  const page = await openPhone(rin);
  await waitUntilLive(page);
  await openSettings(page);
  await button(page, 'Sign out').click();
  await expectGuest(page);
  await expect.poll(async () => (await rin.get('/me')).status).toBe(401);
  await expect.poll(() => storedOn(page)).not.toContain(rin.token);
  await expect.poll(() => storedOn(page)).not.toContain(rin.id);
  await expectGuest(page);
  expect((await otherDevice.get('/me')).status).toBe(200);
});

test('signing out offline asks about unsent items, and ends the token on reconnecting', async ({
  product,
  openPhone,
}) => {
  const { rin, page } = await openLiveAsRin(product, openPhone);
  await page.context().setOffline(true);
  await writePost(page, 'Otters by the ramp');
  await expect(card(page, 'Otters by the ramp')).toContainText('Queued');

  await openSettings(page);
  await button(page, 'Sign out').click();
  await expect(page.getByText('1 item has not been sent')).toBeVisible();
  await button(page, 'Cancel').click();
  expect(await storedOn(page)).toContain('Otters by the ramp');
  await button(page, 'Sign out').click();
  await button(page, 'Discard and sign out').click();
  await expectGuest(page);
  await expect.poll(() => storedOn(page)).not.toContain('Otters by the ramp');
  expect((await rin.get('/me')).status).toBe(200);

  // The app is closed before the signal returns.
  await page.goto('about:blank');
  await page.context().setOffline(false);
  await page.goto('/');
  await expect.poll(async () => (await rin.get('/me')).status).toBe(401);
  await expect.poll(() => storedOn(page)).not.toContain(rin.token);
  expect((await product.guest.get('/posts')).body.posts).toEqual([]);
});

test('after a 401 the profile says so, and signing out still asks about a draft', async ({
  product,
  openPhone,
}) => {
  const { rin, page } = await openLiveAsRin(product, openPhone);
  await draftPost(page, 'Half a thought');
  await button(page, 'Close').click();
  await rin.post('/auth/sign-out');
  await button(page, 'Maybe later').click();

  await tab(page, 'Profile').click();
  await expect(page.getByRole('heading', { name: 'Rin' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'You were signed out' })).toBeVisible();
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await button(page, 'Discard and sign out').click();
  await expectGuest(page);
  await expect.poll(() => storedOn(page)).not.toContain(rin.id);
});

test('deleting an account clears the device and other screens, and the next one is empty', async ({
  product,
  openPhone,
}) => {
  const rin = await product.signIn('Rin', { sub: 'sample-explorer' });
  const sam = await product.signIn('Sam');
  await publish(rin, { text: 'My newt' }, 1);
  const heron = await publish(sam, { text: 'Their heron' });
  await rin.post(`/posts/${heron.id}/like`, { liked: true });
  await rin.post('/comments', { postId: heron.id, text: 'Lovely' });
  const reader = await openPhone(sam);
  await waitUntilLive(reader);
  await expect(button(card(reader, 'Their heron'), 'Like, 1 like')).toBeVisible();

  const page = await openPhone(rin);
  await waitUntilLive(page);
  await draftPost(page, 'Half a thought');
  await choosePhotos(page, [await makePhoto()]);
  await expect.poll(() => storedOn(page)).toMatch(/\d{13}-[\w-]{10}\.jpg/);
  await button(page, 'Close').click();
  await openSettings(page);
  await button(page, 'Delete account').click();
  await expectAccessible(page);
  await button(page, 'Cancel').click();
  expect((await rin.get('/me')).status).toBe(200);

  // The socket tells of the deletion, and is closed, well before the answer gets through.
  const releaseAnswer = await holdAnswers(page, 'DELETE', '**/me');
  await button(page, 'Delete account').click();
  await button(page, 'Delete my account').click();
  await expect.poll(() => storedOn(page)).not.toContain(rin.token);
  await expectGuest(page);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  releaseAnswer();
  await expect(page.getByText('Your account is deleted')).toBeVisible();
  await expectGuest(page);
  const traces = new RegExp(`${rin.id}|Half a thought|My newt|\\d{13}-[\\w-]{10}\\.jpg`);
  await expect.poll(() => storedOn(page)).not.toMatch(traces);

  await expect(card(reader, 'My newt')).toHaveCount(0);
  await expect(button(card(reader, 'Their heron'), 'Like, 0 likes')).toBeVisible();
  await expect(button(card(reader, 'Their heron'), 'Comment, 0 comments')).toBeVisible();

  await continueWithGoogle(page, 'Sample explorer');
  await page.getByLabel('Display name').fill('Rin again');
  await button(page, 'Save').click();
  await tab(page, 'My posts').click();
  await expect(page.getByText('No posts yet')).toBeVisible();
});

test('a deletion that does not reach the server says so, and keeps the account', async ({
  product,
  openPhone,
}) => {
  const rin = await product.signIn('Rin');
  const page = await openPhone(rin, { path: '/settings' });
  await button(page, 'Delete account').click();
  await page.context().setOffline(true);
  await button(page, 'Delete my account').click();
  await expect(
    page.getByText('No connection out here. Try again when you have signal.'),
  ).toBeVisible();
  await expect(button(page, 'Delete account')).toBeEnabled();
  expect(await storedOn(page)).toContain(rin.token);
});

test('signing out withdraws a post that arrived with its reply lost', async ({
  product,
  openPhone,
}) => {
  const page = await openPhone(await product.signIn('Rin'), {
    prepare: async (page) => {
      await page.routeWebSocket('**/stream', (socket) => socket.close());
      await page.route('**/posts', (route) => route.fetch().then(() => route.abort()));
    },
  });
  const publicPosts = async () => (await product.guest.get('/posts')).body.posts.length;
  await expect(page.getByText('Nothing spotted yet')).toBeVisible();
  await page.route('**/posts?*', (route) => route.abort());
  await writePost(page, 'Otters by the ramp');
  await expect.poll(publicPosts).toBe(1);
  await openSettings(page);
  await button(page, 'Sign out').click();
  await button(page, 'Discard and sign out').click();
  await expect.poll(publicPosts).toBe(0);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('an account deleted elsewhere is cleared from a connected device', async ({
  product,
  openPhone,
}) => {
  const { rin, page } = await openLiveAsRin(product, openPhone);
  await rin.delete('/me');
  await tab(page, 'Profile').click();
  await expectGuest(page);
  await expect.poll(() => storedOn(page)).not.toContain(rin.id);
});

test('signing out in one browser tab signs out the other', async ({ product, openPhone }) => {
  const page = await openPhone(await product.signIn('Rin'));
  const other = await page.context().newPage();
  await other.goto('/');
  await waitUntilLive(other);
  await openSettings(page);
  await button(page, 'Sign out').click();
  await tab(other, 'Profile').click();
  await expectGuest(other);
});
