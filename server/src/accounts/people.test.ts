import { describe, expect, it } from 'vitest';
import { ENGINES } from '../testing/databases';
import { useServer } from '../testing/use-server';

describe.each(ENGINES)('finding people on %s', (engine) => {
  const server = useServer(engine);

  it("shows anyone a person's name, avatar and role, until the page is hidden or deleted", async () => {
    const rin = await server.signIn({ name: 'Rin', role: 'naturalist' });
    const moderator = await server.signIn({ role: 'moderator' });
    const page = () => server.guest.get(`/profiles/${rin.id}`);
    const suspend = (change) => moderator.put(`/profiles/${rin.id}/suspension`, change);
    await suspend({ suspended: true, hideAll: true });
    expect((await page()).status).toBe(404);
    expect((await page()).body.isDeleted).toBeUndefined();
    await suspend({ suspended: true, hideAll: false });
    expect((await page()).body).toEqual({
      id: rin.id,
      displayName: 'Rin',
      role: 'naturalist',
      avatarKind: 'preset',
      avatarPresetId: rin.profile.avatarPresetId,
      avatarUrl: null,
    });
    await rin.delete('/me');
    expect(await page()).toMatchObject({ status: 404, body: { isDeleted: true } });
  });

  it('matches names as it does all words, the best first', async () => {
    for (const name of ['Anna O’Brien', 'Joanne Grey', 'Mary-Ann']) await server.signIn({ name });
    const moderator = await server.signIn({ role: 'moderator' });
    const expected = {
      ann: ['Mary-Ann', 'Anna O’Brien'],
      obrien: ['Anna O’Brien'],
      maryann: ['Mary-Ann'],
      'jo anne gray': ['Joanne Grey'],
    };
    for (const [q, names] of Object.entries(expected)) {
      const { profiles } = (await moderator.get(`/profiles?q=${q}`)).body;
      expect(profiles.map(({ displayName }) => displayName)).toEqual(names);
    }
  });
});
