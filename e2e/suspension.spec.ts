import { LIMITS } from '@nature-guide/contract';
import {
  button,
  card,
  expect,
  expectAccessible,
  publish,
  tab,
  test,
  waitUntilLive,
} from './support';

test("a moderator clears a spammer's 50 items in three taps, and undoes it", async ({
  product,
  openPhone,
}) => {
  const [rin, spammer] = await Promise.all([product.signIn('Rin'), product.signIn('Deals')]);
  const { id: postId } = await publish(rin, { text: 'My newt' });
  await Promise.all(
    Array.from({ length: 50 }, (_, index) =>
      spammer.post(index < LIMITS.postsPerHour ? '/posts' : '/comments', {
        postId,
        text: 'Buy now',
      }),
    ),
  );
  const reader = await openPhone('guest', { path: `/post/${postId}` });
  await expect(button(reader, 'Comment, 30 comments')).toBeVisible();
  const theirPhone = await openPhone(spammer);
  const page = await openPhone(await product.signIn('Mo', { role: 'moderator' }));
  await Promise.all([waitUntilLive(theirPhone), waitUntilLive(page)]);

  await button(card(page, 'Buy now').first(), 'Post menu').click();
  await button(page, 'Suspend Deals').click();
  await expect(button(page, 'Suspend only')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Suspend and hide all they wrote').click();

  for (const phone of [page, reader]) {
    await expect(phone.getByRole('article')).toHaveText([/My newt/]);
    await expect(button(phone, 'Comment, 0 comments')).toBeVisible();
  }
  const notice = theirPhone.getByRole('status').filter({ hasText: 'Your account is suspended' });
  await expect(button(notice, 'Contact')).toBeVisible();

  await tab(page, 'Profile').click();
  await button(page, 'Moderation').click();
  await tab(page, 'People').click();
  await expect(page.getByText('All they wrote is hidden')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Lift suspension of Deals').click();

  await expect(button(reader, 'Comment, 30 comments')).toBeVisible();
  await expect(card(reader, 'Buy now').first()).toBeVisible();
  await expect(notice).toHaveCount(0);
  const { body } = await product.guest.get(`/posts?limit=50&profileId=${spammer.id}`);
  expect(body.posts).toHaveLength(LIMITS.postsPerHour);
});
