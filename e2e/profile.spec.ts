import { setRole } from '../server/src/accounts/profiles';
import { markTaken } from '../server/src/catalog/taken';
import { makePhoto } from '../server/src/testing/pictures';
import {
  button,
  card,
  choosePhotos,
  continueWithGoogle,
  DAY_MS,
  expect,
  expectAccessible,
  holdAnswers,
  holdPhotos,
  importPondWalk,
  publish,
  tab,
  test,
  waitUntilLive,
} from './support';

test('acceptance 1: a new user picks a critter and a name, and has an empty profile', async ({
  openPhone,
}) => {
  const page = await openPhone('newcomer');
  await continueWithGoogle(page, 'New account');
  await page.getByRole('radio', { name: 'Otter' }).click();
  await page.getByLabel('Display name').fill('Rin');
  await button(page, 'Save').click();
  await expect(tab(page, 'Explore')).toHaveAttribute('aria-selected', 'true');

  await tab(page, 'Profile').click();
  await expect(page.getByRole('heading', { name: 'Rin' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Your avatar: Otter' })).toHaveAttribute(
    'src',
    /otter/,
  );
  await expect(page.getByText('No outings taken yet')).toBeVisible();
  await tab(page, 'My posts').click();
  await expect(page.getByText('No posts yet')).toBeVisible();
  await tab(page, 'Liked').click();
  await expect(page.getByText('Nothing liked yet')).toBeVisible();
  await expectAccessible(page);
});

test('acceptance 12: an outing marked taken twice in a day counts once', async ({
  product,
  openPhone,
}) => {
  await importPondWalk(product);
  const rin = await product.signIn('Rin');
  const page = await openPhone(rin, { path: '/explore' });
  await page.getByRole('link', { name: /Pond walk/ }).click();
  await button(page, 'Mark as taken').click();
  await expect(page.getByText('Marked as taken')).toBeVisible();
  await button(page, 'Mark as taken').click();
  await expect(page.getByText('Already marked today')).toBeVisible();

  await button(page, 'Back').click();
  await tab(page, 'Profile').click();
  await expect(page.getByRole('link', { name: /Pond walk/ })).toContainText('· 1 time');
  await expect.poll(async () => (await rin.get('/taken')).body.taken).toMatchObject([{ count: 1 }]);
});

test('Taken lists an outing once, with its latest day in the region, even when retired', async ({
  product,
  openPhone,
}) => {
  const outingId = await importPondWalk(product);
  const rin = await product.signIn('Rin');
  // At 03:00 UTC it is still the day before in the region, and not where this phone is.
  const latest = new Date(Date.now() - 2 * DAY_MS).setUTCHours(3);
  for (const time of [latest - DAY_MS, latest]) {
    await markTaken(product.context, rin.id, { outingId, takenAt: new Date(time).toISOString() });
  }
  const day = new Date(latest - DAY_MS).toLocaleDateString('en-US', {
    dateStyle: 'medium',
    timeZone: 'UTC',
  });

  const page = await openPhone(rin, { path: '/profile', timezoneId: 'Asia/Tokyo' });
  const row = page.getByRole('link', { name: /Pond walk/ });
  await expect(row).toHaveText(`Pond walk${day} · 2 times`);
  await importPondWalk(product, { status: 'retired' });
  await expect(row).toContainText('No longer offered');
  await expectAccessible(page);
  await row.click();
  await expect(page).toHaveURL(`/outing/${outingId}`);
});

test('My posts and Liked hold only their own, and follow changes made elsewhere', async ({
  product,
  openPhone,
}) => {
  const [rin, sam] = await Promise.all([product.signIn('Rin'), product.signIn('Sam')]);
  await publish(rin, { text: 'My newt' });
  await publish(sam, { text: 'Their heron' });
  const owl = await publish(sam, { text: 'Their owl' });
  const page = await openPhone(rin);
  await waitUntilLive(page);
  await button(card(page, 'Their heron'), /^Like/).click();

  await tab(page, 'Profile').click();
  await tab(page, 'My posts').click();
  await expect(page.getByRole('article')).toHaveText([/My newt/]);
  await publish(rin, { text: 'My slug' });
  await expect(card(page, 'My slug')).toBeVisible();

  await tab(page, 'Liked').click();
  await expect(page.getByRole('article')).toHaveText([/Their heron/]);
  await rin.post(`/posts/${owl.id}/like`, { liked: true });
  await expect(card(page, 'Their owl')).toBeVisible();
  await button(card(page, 'Their heron'), /^Like/).click();
  await expect(page.getByRole('article')).toHaveText([/Their owl/]);
  await expectAccessible(page);
});

test('deleting a post from My posts takes its photos and comments with it', async ({
  product,
  openPhone,
}) => {
  const [rin, sam] = await Promise.all([product.signIn('Rin'), product.signIn('Sam')]);
  const post = await publish(rin, { text: 'My newt' }, 1);
  await sam.post('/comments', { postId: post.id, text: 'Do not lick it' });
  const reader = await openPhone(sam, { path: `/post/${post.id}` });
  await expect(card(reader, 'Do not lick it')).toBeVisible();

  const page = await openPhone(rin, { path: '/profile' });
  await tab(page, 'My posts').click();
  await button(page, 'Post menu').click();
  await button(page, 'Delete post').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('No posts yet')).toBeVisible();
  await expect(reader.getByText('This post is no longer here')).toBeVisible();
  await expect(reader.getByRole('article')).toHaveCount(0);
  expect((await product.guest.get(post.photoUrls[0] as string)).status).toBe(404);
});

test('Edit changes the name and avatar for everyone, though saved before the photo is ready', async ({
  product,
  openPhone,
}) => {
  const rin = await product.signIn('Rin');
  await publish(rin, { text: 'My newt' });
  const reader = await openPhone('guest');
  await waitUntilLive(reader);
  const page = await openPhone(rin, { path: '/profile' });

  await button(page, 'Edit profile').click();
  await expect(page.getByLabel('Display name')).toHaveValue('Rin');
  await page.getByLabel('Display name').fill(' R ');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('2');
  await expectAccessible(page);

  await page.getByLabel('Display name').fill('Rin of the marsh');
  await button(page, 'Use my photo').click();
  const releasePhoto = await holdPhotos(page);
  await choosePhotos(page, [await makePhoto({ width: 900, height: 600 })]);
  await expect(button(page, 'Library')).toBeDisabled();
  await button(page, 'Save').click();
  await releasePhoto();
  await expect(page.getByRole('heading', { name: 'Rin of the marsh' })).toBeVisible();
  const avatar = page.getByRole('img', { name: 'Your avatar: photo' });
  await expect(avatar).toHaveJSProperty('naturalWidth', 512);
  await expect(card(reader, 'My newt')).toContainText('Rin of the marsh');
});

test('a slow save does not close the screen that was opened since', async ({
  product,
  openPhone,
}) => {
  const page = await openPhone(await product.signIn('Rin'), { path: '/profile' });
  const release = await holdAnswers(page, 'PATCH', '**/me');
  await button(page, 'Edit profile').click();
  await page.getByLabel('Display name').fill('Rin of the marsh');
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toBeDisabled();
  await button(page, 'Close').click();
  await button(page, 'Settings').click();
  const answered = page.waitForEvent('requestfinished', (request) => request.method() === 'PATCH');
  release();
  await answered;
  await button(page, 'Blocked people').click();
  await expect(page.getByText('Nobody is blocked')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page).toHaveURL('/settings');
});

test('a new moderator gets the way to Moderation without a restart', async ({
  product,
  openPhone,
}) => {
  const rin = await product.signIn('Rin');
  const page = await openPhone(rin, { path: '/profile' });
  await expect(page.getByText(/^Joined /)).toBeVisible();
  await expect(button(page, 'Moderation')).toHaveCount(0);
  await setRole(product.context, rin.id, 'moderator');
  await button(page, 'Moderation').click();
  await expect(page.getByText('Nothing to review')).toBeVisible();
});

test('a guest is invited to sign in, and comes back to their profile', async ({
  product,
  openPhone,
}) => {
  await product.signIn('Rin', { sub: 'sample-explorer' });
  const page = await openPhone('guest', { path: '/profile', colorScheme: 'dark' });
  await expect(page.getByText('Start your field journal')).toBeVisible();
  await expectAccessible(page);
  await continueWithGoogle(page, 'Sample explorer');
  await expect(page.getByRole('heading', { name: 'Rin' })).toBeVisible();
  await expect(page.getByText('No outings taken yet')).toBeVisible();
});
