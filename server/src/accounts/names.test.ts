import { beforeAll, describe, expect, it } from 'vitest';
import { ENGINES } from '../testing/databases';
import { useServer } from '../testing/use-server';

describe.each(ENGINES)('names on %s', (engine) => {
  const server = useServer(engine);
  let robin, rin;
  beforeAll(async () => {
    robin = await server.signIn({ name: 'Robin Alder', role: 'naturalist' });
    await server.signIn({ name: 'Иван', role: 'moderator' });
    await server.signIn({ name: 'Sam' });
    rin = await server.signIn();
  });

  it.each([
    'Robin Alder',
    'ROBIN  ALDER',
    'Robin AIder',
    'R0bin A1der',
    'R\u043ebin \u0410lder',
    'Róbin_Alder.',
    'Ro\u200bbin\u2800Alder',
    '𝐑𝐨𝐛𝐢𝐧 Ａｌｄｅｒ',
    'ИВАН',
    'Robin Alder 🌿',
    '🌙 Robin A|der ❤️',
    'Robin Alder 👍🏽',
    'Robin Alder。',
    'Robin Alder™',
    'Robin Alder!',
  ])("refuses %j, which reads as a naturalist's or a moderator's", async (displayName) => {
    const { status, body } = await rin.patch('/me', { displayName });
    expect([status, body.message]).toEqual([400, expect.stringContaining('goes by that name')]);
  });

  it.each(['Rin ✅', '\u2800\u2800', 'Rin\u202e'])('refuses %j', async (displayName) => {
    expect((await rin.patch('/me', { displayName })).status).toBe(400);
  });

  it.each([
    'Robin (Naturalist)',
    'Rin 🌿 naturaIist',
    'Rin · Naturalist',
    'Rin - Moderator',
    '[MODERATOR] Rin',
  ])('refuses %j, which wears a badge in words', async (displayName) => {
    const { status, body } = await rin.patch('/me', { displayName });
    expect([status, body.message]).toEqual([400, expect.stringContaining('looks like a badge')]);
  });

  it.each(['Robin', 'Robin Elder', 'Sam', 'Иванна', '🦉🌲', 'Robin 🦉', 'Mia, junior naturalist'])(
    'takes %j',
    async (displayName) => {
      expect((await rin.patch('/me', { displayName })).body).toMatchObject({ displayName });
    },
  );

  it('lets a naturalist respell their own name', async () => {
    expect((await robin.patch('/me', { displayName: 'robin alder' })).status).toBe(200);
  });

  it.each(['Rin ✅', 'Robin Alder'])(
    'leaves a stored %j, through a change of avatar',
    async (displayName) => {
      await server.context.write((tx) =>
        tx.updateTable('profiles').set({ displayName }).where('id', '=', rin.id).execute(),
      );
      const changes = { displayName, avatarPresetId: 'owl' };
      expect((await rin.patch('/me', changes)).body).toMatchObject(changes);
    },
  );
});
