import { makePhoto } from '../server/src/testing/pictures';
import {
  button,
  card,
  choosePhotos,
  commentBox,
  expect,
  fillStream,
  publish,
  scrollBy,
  sightingsOnScreen,
  tab,
  test,
  waitUntilLive,
} from './support';

async function openNeedsAnAnswer(page) {
  await tab(page, 'Questions').click();
  await page.getByRole('checkbox', { name: 'Needs an answer' }).click();
}

async function comment(page, text) {
  await commentBox(page).fill(text);
  await button(page, 'Send comment').click();
  await expect(button(card(page, text), 'Comment menu')).toBeVisible();
}

test('a question asked with a photo is answered while its asker is offline, and the reply is waiting', async ({
  product,
  openPhone,
}) => {
  await product.loadCatalog();
  const asker = await openPhone(await product.signIn('Rin'));
  const neighbour = await openPhone(await product.signIn('Sample neighbour'));
  const guide = await openPhone(await product.signIn('Sample guide', { role: 'naturalist' }));

  await button(asker, 'Post').click();
  await choosePhotos(asker, [await makePhoto({ width: 1200, height: 800 })]);
  await expect(asker.getByText('1 of 4')).toBeVisible();
  await asker.getByLabel('Post text').fill('What is this bird?');
  await asker.getByRole('switch', { name: /This is a question/ }).click();
  await button(asker, 'Post').click();
  await expect(button(asker, 'Post menu')).toBeVisible();
  await asker.context().setOffline(true);
  await expect(asker.getByText('Offline – showing saved posts')).toBeVisible();

  await button(neighbour, /^Comment,/).click();
  await comment(neighbour, 'I wondered too.');
  await button(neighbour, 'Back').click();

  await openNeedsAnAnswer(guide);
  await button(card(guide, 'What is this bird?'), 'Answer').click();
  await expect(commentBox(guide)).toBeFocused();
  await expect(guide.getByRole('switch', { name: 'This answers it' })).toBeChecked();
  await button(guide, 'Name the species').click();
  await guide.getByRole('dialog').getByRole('textbox').fill('osprey');
  await guide.getByRole('dialog').getByText('Osprey', { exact: true }).click();
  await comment(guide, 'See the dark eye stripe.');
  await button(guide, 'Back').click();
  await expect(guide.getByText('Every question has an answer')).toBeVisible();

  await expect(button(neighbour, 'Replies, 1 unread')).toBeVisible();
  await expect(card(neighbour, 'What is this bird?')).toContainText('See the dark eye stripe.');

  await asker.context().setOffline(false);
  await expect(tab(asker, 'Stream, 2 unread')).toBeVisible();
  await expect(card(asker, 'What is this bird?')).toContainText('Answered');
  await expect(button(asker, 'Species: Osprey')).toBeVisible();
  await button(asker, 'Replies, 2 unread').click();
  const reply = asker.getByRole('link', { name: /See the dark eye stripe/ });
  await expect(reply.getByText('Answer', { exact: true })).toBeVisible();
  await expect(reply.getByRole('img', { name: 'Unread' })).toBeVisible();
  await reply.click();
  await expect(card(asker, 'I wondered too.')).toBeVisible();
  await button(asker, 'Back').click();
  await expect(asker.getByRole('img', { name: 'Unread' })).toHaveCount(0);
  await button(asker, 'Back').click();
  await expect(button(asker, 'Replies')).toBeVisible();
});

test('asking for a closer photo leaves a question open, and deleting its answer opens it again', async ({
  product,
  openPhone,
}) => {
  const { id } = await publish(await product.signIn('Rin'), {
    text: 'What is this?',
    isQuestion: true,
  });
  const reader = await openPhone('guest');
  await waitUntilLive(reader);
  const guide = await openPhone(await product.signIn('Sample guide', { role: 'naturalist' }), {
    path: `/post/${id}`,
  });
  const question = card(reader, 'What is this?');

  await comment(guide, 'A closer photo?');
  await expect(button(question, 'Comment, 1 comment')).toBeVisible();
  await expect(question).toContainText('Open question');

  await guide.getByRole('switch', { name: 'This answers it' }).click();
  await comment(guide, 'A newt.');
  await expect(question).toContainText('A newt.');
  await button(card(guide, 'A newt.'), 'Comment menu').click();
  await button(guide, 'Delete comment').click();
  await button(guide, 'Delete').click();
  await expect(question).toContainText('Open question');
  await expect(question).not.toContainText('A newt.');
});

test('Needs an answer lists the longest waiting first, and a naturalist comes back to the same place', async ({
  product,
  openPhone,
}) => {
  await fillStream(product, 36);
  const guide = await openPhone(await product.signIn('Sample guide', { role: 'naturalist' }));
  await openNeedsAnAnswer(guide);
  await expect
    .poll(async () => (await sightingsOnScreen(guide)).slice(0, 3).map(([number]) => number))
    .toEqual([2, 4, 6]);
  const [above, [answered, top]] = await scrollBy(guide, 900);

  await button(card(guide, `Sighting ${answered}.`), 'Answer').click();
  await comment(guide, 'A newt.');
  await button(guide, 'Back').click();
  await expect
    .poll(async () => (await sightingsOnScreen(guide)).slice(0, 2))
    .toEqual([above, [answered + 2, top]]);
});
