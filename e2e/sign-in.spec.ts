import { makePhoto } from '../server/src/testing/pictures';
import {
  button,
  card,
  choosePhotos,
  commentBox,
  continueWithGoogle,
  expect,
  publish,
  test,
  waitUntilLive,
} from './support';

const RIN = { sub: 'sample-explorer' };

test('a refused sign-in returns to Welcome with a message, and a known account goes to Explore', async ({
  product,
  openPhone,
}) => {
  await product.signIn('Rin', RIN);
  const phone = await openPhone('newcomer');
  await continueWithGoogle(phone, 'Cancel');
  await expect(phone.getByRole('alert')).toContainText('did not sign you in');
  await continueWithGoogle(phone, 'Sample explorer');
  await expect(phone).toHaveURL('/explore');
});

test('a guest’s like is carried out after sign-in, and dropped by Maybe later', async ({
  product,
  openPhone,
}) => {
  const rin = await product.signIn('Rin', RIN);
  const author = await product.signIn('Sample author');
  await publish(author, { text: 'Geese.' });
  await publish(author, { text: 'Otters!' });
  const phone = await openPhone('guest');
  await button(card(phone, 'Geese.'), /^Like/).click();
  await expect(phone.getByText('By continuing, you accept the rules.')).toBeVisible();
  await expect(phone.getByRole('link', { name: 'Community rules' })).toBeVisible();
  await button(phone, 'Maybe later').click();

  await button(card(phone, 'Otters!'), /^Like/).click();
  await expect(phone.getByRole('heading', { name: 'Sign in to like this' })).toBeVisible();
  await continueWithGoogle(phone, 'Sample explorer');
  await expect(button(card(phone, 'Otters!'), 'Like, 1 like')).toHaveAttribute(
    'aria-pressed',
    'true',
  );
  await expect
    .poll(async () => (await rin.get('/posts?filter=liked')).body.posts.map((post) => post.text))
    .toEqual(['Otters!']);
});

test('a guest’s comment is sent under the name and photo that they then choose', async ({
  product,
  openPhone,
}) => {
  const { id } = await publish(await product.signIn('Sample author'), { text: 'Otters!' });
  const phone = await openPhone('guest', { path: `/post/${id}` });
  await commentBox(phone).fill('Which ramp?');
  await button(phone, 'Send comment').click();
  await continueWithGoogle(phone, 'New account');

  await phone.getByRole('textbox', { name: 'Display name' }).fill('R');
  await button(phone, 'Save').click();
  await expect(phone.getByRole('alert')).toHaveText('A name needs at least 2 characters.');
  await phone.getByRole('textbox', { name: 'Display name' }).fill('Rin');
  await button(phone, 'Use my photo').click();
  await choosePhotos(phone, [await makePhoto({ width: 1600, height: 1200 })]);
  await expect(phone.getByRole('img', { name: 'Your avatar' }).last()).toHaveAttribute(
    'src',
    /^blob:/,
  );
  await button(phone, 'Save').click();

  await expect(phone).toHaveURL(`/post/${id}`);
  await expect(card(phone, 'Which ramp?')).toContainText('Rin');
  await expect(commentBox(phone)).toHaveValue('');
  await expect
    .poll(async () => (await product.guest.get(`/posts/${id}/comments`)).body.comments)
    .toMatchObject([{ text: 'Which ramp?', author: { displayName: 'Rin', avatarKind: 'photo' } }]);
});

test('a guest who taps Post arrives in the composer after a first sign-in', async ({
  openPhone,
}) => {
  const phone = await openPhone('guest');
  await button(phone, 'Post').click();
  await continueWithGoogle(phone, 'New account');
  await phone.getByRole('textbox', { name: 'Display name' }).fill('Rin');
  await button(phone, 'Save').click();
  await expect(phone.getByLabel('Post text')).toBeVisible();
  await button(phone, 'Close').click();
  await expect(phone.getByRole('heading', { name: 'Stream' })).toBeVisible();
});

for (const [link, sent] of [
  ['Sample explorer', ['Which ramp?']],
  ['Sample naturalist', []],
]) {
  test(`after a 401, a typed comment goes out only as its writer (${link})`, async ({
    product,
    openPhone,
  }) => {
    const rin = await product.signIn('Rin', RIN);
    const guide = await product.signIn('Sample guide', { sub: 'sample-naturalist' });
    const { id } = await publish(guide, { text: 'Otters!' });
    const phone = await openPhone(rin);
    await waitUntilLive(phone);
    await button(phone, /^Comment,/).click();
    await commentBox(phone).fill('Which ramp?');

    await rin.post('/auth/sign-out');
    await button(phone, 'Maybe later').click();
    await expect(commentBox(phone)).toHaveValue('Which ramp?');
    await button(phone, 'Send comment').click();
    await continueWithGoogle(phone, link);
    if (sent.length === 0) {
      await expect(phone.getByText('Rin has 1 unsent item here')).toBeVisible();
      await button(phone, 'Discard and continue').click();
    }
    await expect(commentBox(phone)).toHaveValue('');

    // The queue sends in order, so anything held from before would arrive ahead of this.
    await commentBox(phone).fill('Later.');
    await button(phone, 'Send comment').click();
    await expect
      .poll(async () =>
        (await guide.get(`/posts/${id}/comments`)).body.comments.map((comment) => comment.text),
      )
      .toEqual([...sent, 'Later.']);
  });
}
