import { importFixture } from '../server/src/catalog/fixtures';
import { button, card, expect, expectAccessible, postText, publish, tab, test } from './support';

const SPECIES = [
  {
    commonName: 'Mallard',
    scientificName: 'Anas platyrhynchos',
    group: 'bird',
    alsoCalled: ['duck'],
  },
  { commonName: 'Barred Owl', scientificName: 'Strix varia', group: 'bird', sensitive: true },
];

test('a search leads to a species, its outing, a post of it and the year list', async ({
  product,
  openPhone,
}) => {
  await importFixture(product.context, {
    species: SPECIES,
    outings: { pond: { title: 'Pond walk', species: ['Mallard', 'Barred Owl'] } },
  });
  const walker = await product.signIn('Sample walker');
  await publish(walker, { text: 'A duck on the ice.' });
  await publish(walker, { text: 'Otters!' });
  const phone = await openPhone(await product.signIn('Rin', { role: 'naturalist' }));
  const heading = (name) => phone.getByRole('heading', { name, exact: true });
  const posts = phone.getByRole('article');

  await button(phone, 'Search').click();
  await phone.keyboard.type('ducks');
  await expect(posts).toHaveText([/A duck on the ice/]);
  await expectAccessible(phone);
  await card(phone, 'A duck').getByText('Sample walker').click();
  await expect(heading('Sample walker')).toBeVisible();
  await expect(posts).toHaveText([/Otters/, /A duck/]);
  await expectAccessible(phone);
  await button(phone, 'Back').click();

  await button(phone, 'Species: Mallard').click();
  await expect(phone.getByText('Anas platyrhynchos')).toBeVisible();
  await expect(button(phone, 'Post a sighting')).toBeVisible();
  await expectAccessible(phone);
  await button(phone, 'Pond walk').click();

  await button(phone, 'Barred Owl').click();
  await expect(phone.getByText(/we keep its places private/)).toBeVisible();
  await expect(button(phone, 'Pond walk')).toBeHidden();
  await button(phone, 'Back').click();

  await button(phone, 'Mallard').click();
  await button(phone, 'Post a sighting').click();
  await postText(phone).fill('A pair by the reeds.');
  await button(phone, /Species.*Mallard/).click();
  await phone.getByRole('textbox', { name: 'Search species' }).fill('Sea Mink');
  await expect(button(phone, 'Add this species')).toBeVisible();
  await phone.getByRole('textbox', { name: 'Search species' }).fill('malard');
  await button(phone, /^Mallard/).click();
  await button(phone, 'Post').click();
  await expect(phone.getByText(/^Your first Mallard of \d{4}!/)).toBeVisible();

  await phone.goto('/profile');
  await tab(phone, 'My posts').click();
  await button(phone, 'My year: 1 species').click();
  await expect(heading('Birds · 1')).toBeVisible();
  await expectAccessible(phone);
  await phone.getByRole('link', { name: /^Mallard, first seen/ }).click();
  await expect(card(phone, 'A pair by the reeds.')).toBeVisible();
});
