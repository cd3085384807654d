import type { ReportReason, ReportTarget } from '@nature-guide/contract';
import type { Locator, Page } from '@playwright/test';
import { countQueue } from '../server/src/moderation/queue';
import {
  button,
  card,
  expect,
  expectAccessible,
  publish,
  tab,
  test,
  waitUntilLive,
  type OpenPhone,
  type Person,
  type Product,
} from './support';

/** Files each report as a different person. */
async function reportAll(
  product: Product,
  targetType: ReportTarget,
  targetId: string,
  reasons: ReportReason[],
): Promise<Person[]> {
  const reporters = [];
  for (const reason of reasons) {
    const reporter = await product.signIn('Reporter');
    expect((await reporter.post('/reports', { targetType, targetId, reason })).status).toBe(204);
    reporters.push(reporter);
  }
  return reporters;
}

async function openAsModerator(
  product: Product,
  openPhone: OpenPhone,
  options = {},
): Promise<Page> {
  const moderator = await product.signIn('Mo', { role: 'moderator' });
  return openPhone(moderator, { path: '/moderation', ...options });
}

async function chooseFromMenu(item: Locator, action: string | RegExp): Promise<void> {
  await button(item, /^(Post|Comment) menu$/).click();
  await button(item.page(), action).click();
}

/** The second tap comes once the first has taken its control away, and put the next in its place. */
async function doubleTapAcrossChange(control: Locator): Promise<void> {
  const { x, y, width, height } = (await control.boundingBox())!;
  const devtools = await control.page().context().newCDPSession(control.page());
  const spot = { x: x + width / 2, y: y + height / 2, timestamp: Date.now() / 1000 };
  for (const clickCount of [1, 2]) {
    for (const type of ['mousePressed', 'mouseReleased'] as const) {
      await devtools.send('Input.dispatchMouseEvent', {
        ...spot,
        type,
        button: 'left',
        clickCount,
      });
    }
    await expect(control).toHaveCount(0);
  }
}

async function report(page: Page, text: string, reason: string): Promise<void> {
  await chooseFromMenu(card(page, text), /^Report /);
  await button(page, new RegExp(`^${reason}`)).click();
  await expect(page.getByText('Thanks. A moderator will take a look.')).toBeVisible();
}

test('acceptance 10: three reports take a post off the feed and into the queue', async ({
  product,
  openPhone,
}) => {
  const sam = await product.signIn('Sam');
  await publish(sam, { text: 'Cheap binoculars' }, 2);
  const reader = await openPhone('guest');
  await waitUntilLive(reader);
  for (const reason of ['Spam', 'Spam', 'Unsafe']) {
    await expect(card(reader, 'Cheap binoculars')).toBeVisible();
    const reporter = await openPhone(await product.signIn('Reporter'));
    await report(reporter, 'Cheap binoculars', reason);
    await reporter.close();
  }
  await expect(reader.getByText('Nothing spotted yet')).toBeVisible();

  const page = await openAsModerator(product, openPhone, { path: '/profile' });
  await expect(tab(page, 'Profile, 1 to review')).toBeVisible();
  await button(page, 'Moderation').click();
  const row = page.getByRole('article');
  await expect(row).toHaveText([
    /Sam.*Cheap binoculars.*Hidden until reviewed.*Spam.*Unsafe.*3 reports/,
  ]);
  await expect(button(row, /^Photo 1/).locator('img')).not.toHaveJSProperty('naturalWidth', 0);
  await expectAccessible(page);

  await page.getByRole('link', { name: 'Open the post' }).click();
  await expect(row).toHaveText([/Sam.*Hidden.*Reported.*Cheap binoculars/]);
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await reportAll(product, 'post', (await publish(sam, { text: 'Cheap boots' })).id, ['spam']);
  await expect(page.getByText('2 open reports')).toBeVisible();
});

test('a hidden post leaves open screens, its author is told why, and Dismiss brings it back', async ({
  product,
  openPhone,
}) => {
  const sam = await product.signIn('Sam');
  const post = await publish(sam, { text: 'Feeding the ducks' });
  await sam.post('/comments', { postId: post.id, text: 'Only peas' });
  const reader = await openPhone('guest', { path: `/post/${post.id}` });
  await expect(card(reader, 'Only peas')).toBeVisible();
  const author = await openPhone(sam, { path: '/profile' });
  await tab(author, 'My posts').click();
  await expect(card(author, 'Feeding the ducks')).toBeVisible();

  const reporters = await reportAll(product, 'post', post.id, ['unsafe', 'unsafe', 'other']);
  await expect(reader.getByText('This post is no longer here')).toBeVisible();
  await expect(card(author, 'Feeding the ducks')).toContainText(
    'Hidden until a moderator reviews it. Reported as: unsafe, other.',
  );
  await expectAccessible(author);

  for (const reporter of reporters) await reporter.delete('/me');
  const page = await openAsModerator(product, openPhone);
  await expect(card(page, 'Feeding the ducks')).toContainText(/Unsafe.*by people who have left/);
  await button(page, 'Dismiss').click();
  await expect(page.getByText('Nothing to review')).toBeVisible();
  await expect(card(reader, 'Feeding the ducks')).toBeVisible();
  await expect(card(reader, 'Only peas')).toBeVisible();
  await expect(card(author, 'Feeding the ducks')).not.toContainText('Hidden');

  await tab(author, 'Stream, 1 unread').click();
  await button(author, 'Replies, 1 unread').click();
  await expect(author.getByRole('link', { name: /Your post was restored.*ducks/ })).toBeVisible();
  await expectAccessible(author);
  await button(author, 'Back').click();
  await expect(button(author, 'Replies')).toBeVisible();
});

test("a moderator hides a reported comment and restores it, and the post's author removes it", async ({
  product,
  openPhone,
}) => {
  const [rin, sam] = await Promise.all([product.signIn('Rin'), product.signIn('Sam')]);
  const post = await publish(rin, { text: 'My newt' });
  await sam.post('/comments', { postId: post.id, text: 'Take it home' });
  const path = `/post/${post.id}`;
  const [reader, author] = await Promise.all([openPhone(rin, { path }), openPhone(sam, { path })]);
  await report(reader, 'Take it home', 'Unsafe');

  const page = await openAsModerator(product, openPhone, { colorScheme: 'dark' });
  await expect(card(page, 'Take it home')).toContainText(/Comment.*Unsafe.*1 report /);
  await page.getByRole('link', { name: 'Open the post' }).click();
  await expect(card(page, 'My newt')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back').click();
  await button(page, 'Hide').click();
  await expect(page.getByText('Nothing to review')).toBeVisible();
  await expect(card(reader, 'Take it home')).toHaveCount(0);
  await expect(button(reader, 'Comment, 0 comments')).toBeVisible();
  await expect(card(author, 'Take it home')).toContainText('Hidden by a moderator');

  await tab(page, 'Hidden').click();
  await expect(card(page, 'Take it home')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Restore').click();
  await expect(page.getByText('Nothing is hidden')).toBeVisible();
  await expect(card(reader, 'Take it home')).toBeVisible();
  await expect(button(reader, 'Comment, 1 comment')).toBeVisible();

  await chooseFromMenu(card(reader, 'Take it home'), 'Report comment');
  await button(reader, /^Unsafe/).click();
  await expect(reader.getByText('A moderator has already reviewed this')).toBeVisible();
  await chooseFromMenu(card(reader, 'Take it home'), 'Remove comment');
  await button(reader, 'Delete').click();
  await expect(card(author, 'Take it home')).toHaveCount(0);
});

test('a comment with three reports leaves an open Replies list', async ({ product, openPhone }) => {
  const [rin, sam] = await Promise.all([product.signIn('Rin'), product.signIn('Sam')]);
  const post = await publish(rin, { text: 'My newt' });
  const { body: comment } = await sam.post('/comments', { postId: post.id, text: 'Take it home' });
  await rin.post('/replies/read', { postId: post.id });
  const page = await openPhone(rin);
  await waitUntilLive(page);
  await button(page, 'Replies').click();
  await expect(page.getByText('Take it home')).toBeVisible();
  await reportAll(product, 'comment', comment.id, ['unsafe', 'unsafe', 'unsafe']);
  await expect(page.getByText('No replies yet')).toBeVisible();
});

test('a decision that fails keeps its row, and one on a deleted post clears it', async ({
  product,
  openPhone,
}) => {
  const sam = await product.signIn('Sam');
  const post = await publish(sam, { text: 'Cheap binoculars' });
  await reportAll(product, 'post', post.id, ['spam']);
  const page = await openAsModerator(product, openPhone);
  await page.route('**/reports/decisions', (route) => route.abort(), { times: 1 });
  await button(page, 'Hide').click();
  await expect(
    page.getByText('No connection out here. Try again when you have signal.'),
  ).toBeVisible();

  await page.route('**/reports/decisions', async (route) => {
    await sam.delete(`/posts/${post.id}`);
    await route.continue();
  });
  await button(page, 'Hide').click();
  await expect(page.getByText('That post has been deleted')).toBeVisible();
  await expect(page.getByText('Nothing to review')).toBeVisible();
});

test('a double tap decides one card, and the queue pages to its end', async ({
  product,
  openPhone,
}) => {
  const [rin, sam] = await Promise.all([product.signIn('Rin'), product.signIn('Sam')]);
  const { id: postId } = await publish(rin, { text: 'My newt' });
  for (let number = 1; number <= 25; number++) {
    const { body } = await sam.post('/comments', { postId, text: `Advert ${number}` });
    await rin.post('/reports', { targetType: 'comment', targetId: body.id, reason: 'spam' });
  }
  const page = await openAsModerator(product, openPhone);
  await doubleTapAcrossChange(button(card(page, /Advert 1\D/), 'Hide'));
  await doubleTapAcrossChange(button(card(page, /Advert 2\D/), 'Dismiss'));
  await page.getByText('Advert 3', { exact: true }).hover();
  await page.mouse.wheel(0, 20_000);
  await page.getByText('That is the whole queue.').scrollIntoViewIfNeeded();
  await expect(card(page, 'Advert 25')).toBeVisible();
  expect((await rin.get(`/posts/${postId}`)).body.commentCount).toBe(24);
  expect(await countQueue(product.context.db)).toMatchObject({ openReports: 23 });
});

test('people search grants and removes the badge, and leaves moderators alone', async ({
  product,
  openPhone,
}) => {
  const zoe = await product.signIn('Zoë');
  const herPhone = await openPhone(zoe, { path: '/profile' });
  const page = await openAsModerator(product, openPhone);
  await tab(page, 'People').click();
  await expect(page.getByRole('switch', { name: 'Mo, moderator' })).toBeDisabled();
  await expectAccessible(page);

  await page.getByLabel('Search people').fill('zoe');
  const badge = page.getByRole('switch');
  await expect(badge).toHaveText([/Zoë/]);
  await badge.click();
  await expect(herPhone.getByText('Naturalist', { exact: true })).toBeVisible();
  await expect(badge).toBeChecked();
  await badge.click();
  await expect(herPhone.getByText('Naturalist', { exact: true })).toHaveCount(0);
  await expect(badge).not.toBeChecked();

  await page.getByLabel('Search people').fill('no such name');
  await expect(page.getByText('Nobody found')).toBeVisible();
});

test('Moderation is closed to a guest and to a naturalist', async ({ product, openPhone }) => {
  const guest = await openPhone('guest', { path: '/moderation' });
  await expect(guest.getByText('You are browsing as a guest')).toBeVisible();
  const naturalist = await product.signIn('Nat', { role: 'naturalist' });
  const page = await openPhone(naturalist, { path: '/moderation' });
  await expect(page.getByText('For moderators only')).toBeVisible();
  await expect(tab(page, 'Queue')).toHaveCount(0);
});

test('a blocked person leaves threads, feeds and Replies until they are unblocked', async ({
  product,
  openPhone,
}) => {
  const [rin, sam] = await Promise.all([product.signIn('Rin'), product.signIn('Sam')]);
  const theirs = await publish(sam, { text: 'Their heron' });
  const post = await publish(rin, { text: 'My newt' });
  await sam.post('/comments', { postId: post.id, text: 'Dull newt' });
  const page = await openPhone(rin);
  await waitUntilLive(page);
  await button(page, /^Replies/).click();
  await page.getByText('Dull newt').click();
  await chooseFromMenu(card(page, 'Dull newt'), 'Block Sam');
  await button(page, 'Block').click();
  await expect(page.getByText('The comments here are from people you have blocked.')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByText('No replies yet')).toBeVisible();
  await button(page, 'Back').click();

  await publish(sam, { text: 'Their owl' });
  await publish(await product.signIn('Kit'), { text: 'A later slug' });
  await expect(card(page, 'A later slug')).toBeVisible();
  await expect(card(page, /Their/)).toHaveCount(0);
  expect((await sam.post('/comments', { postId: post.id, text: 'Again' })).status).toBe(403);

  await page.goto(`/post/${theirs.id}`);
  await expect(page.getByText('This post is by someone you blocked')).toBeVisible();
  await button(page, 'Blocked people').click();
  await expect(button(page, 'Unblock Sam')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Unblock Sam').click();
  await expect(page.getByText('Nobody is blocked')).toBeVisible();
  await button(page, 'Back').click();
  await expect(card(page, 'Their heron')).toBeVisible();
  await button(page, 'Back').click();
  await expect(card(page, /Their/)).toHaveCount(2);
});
