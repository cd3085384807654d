import { importFixture } from '../server/src/catalog/fixtures';
import { makePhoto } from '../server/src/testing/pictures';
import {
  button,
  card,
  choosePhotos,
  commentBox,
  expect,
  expectAccessible,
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

async function name(page, chip, species) {
  await button(page, chip).click();
  await page.getByRole('dialog').getByRole('textbox').fill(species);
  await page.getByRole('dialog').getByText(species, { exact: true }).click();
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
  await name(guide, 'Name the species', 'Osprey');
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

test('a wrong answer about a mushroom is corrected and agreed on, and each step arrives live', async ({
  product,
  openPhone,
}) => {
  await importFixture(product.context, {
    species: [
      { commonName: 'Shaggy Mane', scientificName: 'Coprinus comatus', group: 'fungus' },
      { commonName: 'Sulphur Tuft', scientificName: 'Hypholoma fasciculare', group: 'fungus' },
    ],
  });
  const rin = await product.signIn('Rin');
  const { id } = await publish(rin, { text: 'Can we eat these?', isQuestion: true });
  const asker = await openPhone(rin);
  await waitUntilLive(asker);
  const naturalist = async (name) =>
    openPhone(await product.signIn(name, { role: 'naturalist' }), { path: `/post/${id}` });
  const [first, second, third] = [
    await naturalist('Sample guide'),
    await naturalist('Sample botanist'),
    await naturalist('Sample ranger'),
  ];
  const question = card(asker, 'Can we eat these?');
  const verdict = (page) => page.getByRole('region', { name: 'What naturalists say' });

  await comment(first, 'Where did you see it?');
  await expect(button(question, 'Comment, 1 comment')).toBeVisible();
  await expect(question).toContainText('Open question');

  await name(first, 'Name the species', 'Shaggy Mane');
  await comment(first, 'Edible when young.');
  await expect(question).toContainText(/Answered.*Shaggy Mane.*Edible when young/);

  await name(second, 'Name another', 'Sulphur Tuft');
  await comment(second, 'Poisonous. Can you show the underside?');
  await expect(question).toContainText(/Open question.*Naturalists differ.*safe to eat/);
  await expect(question).not.toContainText(/Edible|Shaggy|Poisonous/);

  await button(question, /^Comment,/).click();
  await button(asker, 'Add photos').click();
  await choosePhotos(asker, [await makePhoto({ width: 600, height: 300 })]);
  await expect(asker.getByText('1 of 2')).toBeVisible();
  await expectAccessible(asker);
  await comment(asker, 'Here are the gills.');
  await expect(button(card(third, 'Here are the gills.'), /^Photo/)).toHaveCount(1);

  await button(third, 'Agree: Sulphur Tuft').click();
  for (const page of [asker, first]) {
    await expect(verdict(page)).toContainText(
      /^Sulphur Tuft2 naturalists agree, 1 differs.*Poisonous/,
    );
    await expect(verdict(page).getByRole('listitem')).toHaveCount(3);
  }
  await button(asker, 'Back').click();
  await button(first, 'Agree: Sulphur Tuft').click();
  await expect(question).toContainText(
    /Answered.*Sulphur Tuft3 naturalists agree.*Poisonous.*safe to eat/,
  );
  await expect(card(second, 'Edible when young.')).toContainText('now says Sulphur Tuft');
});

test('Needs an answer lists the longest waiting first, and a naturalist comes back to the same place or goes on', async ({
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

  await tab(guide, 'All').click();
  await tab(guide, 'Questions').click();
  await expect(guide.getByRole('checkbox', { name: 'Needs an answer · 17' })).toBeChecked();
  await button(card(guide, `Sighting ${answered + 2}.`), 'Answer').click();
  await comment(guide, 'A frog.');
  await button(guide, 'Next question').click();
  await expect(card(guide, `Sighting ${answered + 4}.`)).toBeVisible();
  await expect(guide.getByRole('switch', { name: 'This answers it' })).toBeChecked();
});
