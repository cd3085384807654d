import { makePhoto } from '../server/src/testing/pictures';
import {
  button,
  card,
  choosePhotos,
  commentBox,
  draftPost,
  expect,
  fastForwardUntil,
  holdPhotos,
  importPondWalk,
  postsOf,
  publish,
  test,
  waitUntilLive,
} from './support';

const NO_CONNECTION = 'No connection out here. Try again when you have signal.';

test('an open thread whose catch-up failed says so, and mends itself', async ({
  product,
  openPhone,
}) => {
  const rin = await product.signIn('Rin');
  const guide = await product.signIn('Sample guide', { role: 'naturalist' });
  const { id } = await publish(rin, { text: 'What is this?', isQuestion: true });
  const phone = await openPhone(rin, { hasFakeClock: true });
  await waitUntilLive(phone);
  await card(phone, 'What is this?').getByRole('link').press('Enter');
  await expect(phone.getByText(/^No comments yet/)).toBeVisible();

  await phone.context().setOffline(true);
  await expect(phone.getByText('Offline – showing saved posts')).toBeAttached();
  await guide.post('/comments', { postId: id, text: 'A newt.' });
  await phone.route('**/comments?*', (route) => route.abort());
  await phone.context().setOffline(false);
  await fastForwardUntil(phone, phone.getByText(NO_CONNECTION));
  await phone.unrouteAll();
  await fastForwardUntil(phone, button(card(phone, 'A newt.'), 'Comment menu'));
  await expect(phone.getByText(NO_CONNECTION)).toBeHidden();
});

test('Replies says when a refresh failed, and Try again brings the new reply', async ({
  product,
  openPhone,
}) => {
  const [rin, walker] = [await product.signIn('Rin'), await product.signIn('Sample walker')];
  const { id } = await publish(rin, { text: 'Otters!' });
  await walker.post('/comments', { postId: id, text: 'Lovely.' });
  const phone = await openPhone(rin, { hasFakeClock: true });
  await button(phone, 'Replies, 1 unread').click();
  await expect(phone.getByText('No earlier replies.')).toBeVisible();

  await phone.route('**/replies*', (route) => route.abort());
  await walker.post('/comments', { postId: id, text: 'Where?' });
  await fastForwardUntil(phone, phone.getByText(NO_CONNECTION));
  await phone.unrouteAll();
  await button(phone, 'Try again').click();
  await expect(phone.getByRole('link', { name: /Where\?/ })).toBeVisible();
});

test('a composer that is opened again waits for the photos still being reduced', async ({
  product,
  openPhone,
}) => {
  const rin = await product.signIn('Rin');
  const phone = await openPhone(rin);
  const releasePhotos = await holdPhotos(phone);
  await draftPost(phone, 'Two herons.');
  await choosePhotos(phone, [await makePhoto(), await makePhoto()]);
  await expect(phone.getByLabel('Preparing photos')).toBeVisible();
  await button(phone, 'Close').click();
  await button(phone, 'Post').click();
  await expect(phone.getByLabel('Preparing photos')).toBeVisible();
  await expect(button(phone, 'Post')).toBeDisabled();

  await releasePhotos();
  await button(phone, 'Post').click();
  await expect.poll(async () => (await postsOf(rin))[0]?.photos.length).toBe(2);
});

test('a naturalist’s draft keeps that it is not the answer', async ({ product, openPhone }) => {
  const rin = await product.signIn('Rin');
  const { id } = await publish(rin, { text: 'What is this?', isQuestion: true });
  const guide = await product.signIn('Sample guide', { role: 'naturalist' });
  const phone = await openPhone(guide, { path: `/post/${id}?write=answer` });
  await phone.getByRole('switch', { name: 'This answers it' }).click();
  await commentBox(phone).fill('A closer photo?');
  await phone.reload();
  await button(phone, 'Send comment').click();
  await expect
    .poll(async () => (await rin.get(`/posts/${id}`)).body)
    .toMatchObject({ commentCount: 1, answer: null });
});

test('a comment being typed outlasts its post, until it is discarded', async ({
  product,
  openPhone,
}) => {
  const rin = await product.signIn('Rin');
  const { id } = await publish(rin, { text: 'Otters!' });
  const phone = await openPhone(await product.signIn('Sample walker'), { path: `/post/${id}` });
  await commentBox(phone).fill('I saw three');
  await rin.delete(`/posts/${id}`);
  await expect(phone.getByText('This post is no longer here')).toBeVisible();
  await expect(phone.getByText('I saw three')).toBeVisible();
  await button(phone, 'Discard').click();
  await expect
    .poll(() => phone.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain('I saw three');
});

test('the browser’s Back closes the photo viewer, and keeps the screen', async ({
  product,
  openPhone,
}) => {
  await publish(await product.signIn('Rin'), { text: 'Otters!' }, 1);
  const phone = await openPhone('guest');
  await card(phone, 'Otters!').getByRole('link').press('Enter');
  await expect(commentBox(phone)).toBeVisible();
  await button(phone, 'Photo 1 of 1').click();
  const viewer = phone.getByRole('dialog', { name: 'Photo viewer' });
  await expect(viewer).toBeVisible();
  // Playwright's own goBack waits for a navigation, which the app turns down.
  const devTools = await phone.context().newCDPSession(phone);
  const { entries, currentIndex } = await devTools.send('Page.getNavigationHistory');
  await devTools.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
  await expect(viewer).toBeHidden();
  await expect(commentBox(phone)).toBeVisible();
});

test('a queued mark that is refused after a restart on the stream says why', async ({
  product,
  openPhone,
}) => {
  const id = await importPondWalk(product);
  const phone = await openPhone(await product.signIn('Rin'), { path: `/outing/${id}` });
  let isCutOff = true;
  const json = { code: 'not_found', message: 'That outing is not available.' };
  await phone.route('**/taken', (route) => {
    if (route.request().method() === 'GET') return route.continue();
    return isCutOff ? route.abort() : route.fulfill({ status: 404, json });
  });
  await button(phone, 'Mark as taken').click();
  await expect(phone.getByText('Marked as taken')).toBeVisible();
  await phone.goto('/health');
  isCutOff = false;
  await phone.goto('/', { waitUntil: 'commit' });
  await expect(phone.getByText(json.message)).toBeVisible();
});

test('a start with a token that has ended asks to sign in, over the stream', async ({
  product,
  openPhone,
}) => {
  const rin = await product.signIn('Rin');
  await publish(rin, { text: 'Otters!' });
  await rin.post('/auth/sign-out');
  const phone = await openPhone(rin);
  await button(phone, 'Maybe later').click();
  await expect(card(phone, 'Otters!')).toBeVisible();
});
