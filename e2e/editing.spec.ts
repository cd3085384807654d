import type { Page } from '@playwright/test';
import { importFixture } from '../server/src/catalog/fixtures';
import { SAMPLE_ACCOUNTS } from '../server/src/demo/sample-accounts';
import { makePhoto } from '../server/src/testing/pictures';
import {
  button,
  card,
  commentBox,
  continueWithGoogle,
  expect,
  expectAccessible,
  postsOf,
  postText,
  publish,
  test,
  waitUntilLive,
} from './support';

async function handOver(page: Page, how: 'paste' | 'drop', photo: Buffer) {
  await commentBox(page).evaluate(
    (box, { type, bytes }) => {
      const data = new DataTransfer();
      data.items.add(new File([Uint8Array.from(bytes)], 'photo.jpg'));
      const init = { bubbles: true, clipboardData: data, dataTransfer: data };
      box.dispatchEvent(
        type === 'paste' ? new ClipboardEvent(type, init) : new DragEvent(type, init),
      );
    },
    { type: how, bytes: [...photo] },
  );
}

test('a published post is edited with no signal, loses to another device, and then goes over it', async ({
  product,
  openPhone,
}) => {
  const rin = await product.signIn('Rin');
  const post = await publish(rin, { text: 'A herron' }, 2);
  const page = await openPhone(rin);
  await waitUntilLive(page);
  await button(page, 'Post menu').click();
  await button(page, 'Edit post').click();
  await button(page, 'Seen today').click();
  await expectAccessible(page);
  await page.getByRole('checkbox', { name: 'Yesterday' }).click();
  await page.context().setOffline(true);
  await postText(page).fill('A heron');
  await button(page, 'Describe photo 2').click();
  await button(page, 'Move earlier').click();
  await button(page, 'Done').click();
  await button(page, 'Save').click();
  await expect(card(page, 'A heron')).toContainText('Sends when you are back online');

  const elsewhere = { text: 'An egret', photoUrls: post.photoUrls, edition: 1 };
  await rin.post('/posts', elsewhere, { 'idempotency-key': post.submissionKey! });
  await page.context().setOffline(false);
  await expect(card(page, 'An egret')).toContainText(/A heron.*changed on another device/);
  await button(page, 'Use this version').click();
  await expect(button(page, 'Discard changes')).toBeHidden();
  await expect(card(page, 'A heron')).toContainText('Edited');
  const [edited] = await postsOf(rin);
  expect(edited).toMatchObject({ id: post.id, photoUrls: post.photoUrls.toReversed() });
  expect(edited.seenOn < post.seenOn).toBe(true);
});

test('a comment takes pasted and dropped photos, and the viewer zooms a tall one and closes when it is deleted', async ({
  product,
  openPhone,
}) => {
  const rin = await product.signIn('Rin');
  const { id } = await publish(rin, { text: 'What is this?' });
  const page = await openPhone(rin, { path: `/post/${id}`, hasFakeClock: true });
  await commentBox(page).fill('The underside');
  await handOver(page, 'paste', await makePhoto({ width: 30, height: 20 }));
  await expect(page.getByText('1 of 2')).toBeVisible();
  await handOver(page, 'drop', await makePhoto({ width: 40, height: 800 }));
  await expect(page.getByText('2 of 2')).toBeVisible();
  await handOver(page, 'drop', await makePhoto({ width: 50, height: 20 }));
  await expect(page.getByText('A comment can have at most 2 photos.')).toBeVisible();
  await button(page, 'Send comment').click();

  await expect(button(page, 'Comment menu')).toBeVisible();
  const [comment] = (await rin.get(`/posts/${id}/comments`)).body.comments;
  expect(comment.photos).toMatchObject([{ width: 30 }, { width: 40 }]);
  await button(page, 'Photo 2 of 2').click();
  const tall = page.getByRole('dialog').locator(`img[src$="${comment.photoUrls[1]}"]`);
  await expect(tall).toBeInViewport();
  // The other photo is laid out once the gestures' code has come.
  await expect(
    page.getByRole('dialog').locator(`img[src$="${comment.photoUrls[0]}"]`),
  ).toBeAttached();
  // With the clock stopped, two taps are a double tap on any machine.
  await page.clock.pauseAt(Date.now() + 10_000);
  await page.mouse.dblclick(195, 420);
  await page.clock.resume();
  await expect.poll(async () => (await tall.boundingBox())?.width).toBeGreaterThan(390);
  await rin.delete(`/comments/${comment.id}`);
  await expect(page.getByRole('dialog', { name: 'Photo viewer' })).toBeHidden();
});

test('a naturalist’s comment from before signing in is no answer until they mark it, and they can agree and change their mind', async ({
  product,
  openPhone,
}) => {
  const species = [
    { commonName: 'Osprey', scientificName: 'Pandion haliaetus', group: 'bird' },
    { commonName: 'Bald Eagle', scientificName: 'Haliaeetus leucocephalus', group: 'bird' },
  ];
  await importFixture(product.context, { species });
  const [osprey] = (await product.guest.get('/species?q=osprey')).body.species;
  const { id } = await publish(await product.signIn('Rin'), { text: 'Eagle?', isQuestion: true });
  const question = async () => (await product.guest.get(`/posts/${id}`)).body;
  await product.signIn('Sample guide', { role: 'naturalist', sub: SAMPLE_ACCOUNTS.naturalist.sub });
  const page = await openPhone('guest', { path: `/post/${id}?write=answer` });
  await commentBox(page).fill('A young one');
  await button(page, 'Send comment').click();
  await continueWithGoogle(page, 'Sample naturalist');
  await button(page, 'Comment menu').click();
  expect(await question()).toMatchObject({ commentCount: 1, isAnswered: false });

  await button(page, 'Edit comment').click();
  await button(page, 'Name the species').click();
  await button(page.getByRole('dialog'), /^Bald Eagle/).click();
  await expect(page.getByRole('switch', { name: 'This answers it' })).toBeChecked();
  await button(page, 'Save').click();
  await expect.poll(question).toMatchObject({ answer: { text: 'A young one' } });

  const other = await product.signIn('Sample birder', { role: 'naturalist' });
  await other.post('/comments', {
    postId: id,
    text: 'See the eye stripe',
    speciesTagId: osprey.id,
  });
  await button(page, 'Agree: Osprey').dblclick();
  await expect.poll(question).toMatchObject({ agreeCount: 2, isDisputed: false, commentCount: 3 });
  await expect(button(page, /^Agree/)).toBeHidden();
  await expect(button(page, 'Name another')).toBeVisible();
});
