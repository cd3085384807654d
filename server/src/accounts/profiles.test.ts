import { describe, expect, it } from 'vitest';
import { sweep } from '../sweep';
import { filesOf, post, reread, uploadPhoto } from '../testing/actions';
import { ENGINES } from '../testing/databases';
import { useServer } from '../testing/use-server';

describe.each(ENGINES)('profiles on %s', (engine) => {
  const server = useServer(engine);

  it('takes a critter and a name, and shows them on earlier posts and open feeds', async () => {
    const rin = await server.signIn();
    const earlier = await post(rin);
    const live = await server.guest.listen();
    const { body } = await rin.patch('/me', {
      displayName: ' Rin\r\nOak ',
      avatarPresetId: 'slug',
      role: 'moderator',
    });
    const author = {
      displayName: 'Rin Oak',
      avatarKind: 'preset',
      avatarPresetId: 'slug',
      role: 'explorer',
    };
    expect(body).toMatchObject(author);
    expect((await reread(server.guest, earlier)).author).toMatchObject(author);
    expect((await live.next('profile.changed')).author).toMatchObject(author);
  });

  it.each([
    [{ displayName: 'R' }, 'A name needs at least 2 characters.'],
    [{ displayName: 'R'.repeat(31) }, 'A name can have at most 30 characters.'],
    [{ avatarKind: 'photo' }, 'Pick a critter or a photo for your avatar.'],
    [{ avatarPresetId: 'dragon' }, '"avatarPresetId" is not valid.'],
  ])('refuses %j', async (changes, message) => {
    const rin = await server.signIn();
    expect(await rin.patch('/me', changes)).toMatchObject({ status: 400, body: { message } });
  });

  it("takes one's own upload as an avatar, keeps it past the sweep, and drops it once replaced", async () => {
    const [rin, other] = [await server.signIn(), await server.signIn()];
    const avatarUrl = await uploadPhoto(rin);
    expect((await other.patch('/me', { avatarUrl })).status).toBe(422);
    expect((await rin.patch('/me', { avatarUrl: 'https://example.org/a.jpg' })).status).toBe(422);
    expect((await rin.patch('/me', { avatarUrl })).body).toMatchObject({
      avatarKind: 'photo',
      avatarUrl,
    });
    expect((await rin.patch('/me', { avatarUrl, displayName: 'Rin' })).status).toBe(200);
    expect((await rin.post('/posts', { text: 'Me', photoUrls: [avatarUrl] })).status).toBe(422);
    await sweep(server.context, Date.now() + 2 * 86_400_000);
    expect((await server.guest.get(avatarUrl)).status).toBe(200);

    await rin.patch('/me', { avatarPresetId: 'owl' });
    expect((await server.guest.get(avatarUrl)).status).toBe(404);
    await sweep(server.context);
    expect(await filesOf(server, avatarUrl)).toEqual([]);
  });
});
