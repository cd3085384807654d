import { describe, expect, it } from 'vitest';
import { openStorage } from '../db/storage';
import { ask, comment, edit, judge, post, publishCatalog } from '../testing/actions';
import { ENGINES } from '../testing/databases';
import { useServer } from '../testing/use-server';

// A page with a cursor is never kept, and this one lies above every post.
const READ_AFRESH = 'cursor=999999999';

describe.each(ENGINES)('the kept first page on %s', (engine) => {
  const server = useServer(engine);

  it('is, for every reader and after every change, the page that a fresh read gives', async () => {
    const { outingId, owlId } = await publishCatalog(server);
    const [rin, fan, blocker] = [
      await server.signIn(),
      await server.signIn(),
      await server.signIn(),
    ];
    const expert = await server.signIn({ role: 'naturalist' });
    const moderator = await server.signIn({ role: 'moderator' });
    const sighting = await post(rin, { outingId });
    const question = await ask(rin);
    const changes = [
      () => fan.post(`/posts/${sighting.id}/like`),
      () => comment(expert, question),
      () => blocker.put(`/blocks/${expert.id}`),
      () => comment(expert, sighting, { speciesTagId: owlId }),
      () => rin.patch('/me', { displayName: 'Rin again' }),
      () => edit(rin, question, { text: 'What was this?' }),
      () => judge(moderator, question, 'hide'),
      () => rin.delete(`/posts/${sighting.id}`),
    ];
    const seenByFan = new Set<string>();
    for (const change of changes) {
      await change();
      for (const reader of [rin, server.guest, fan, blocker]) {
        for (const path of ['/posts?filter=all', '/posts?filter=naturalists']) {
          const { body } = await reader.get(path);
          expect(body).toEqual((await reader.get(`${path}&${READ_AFRESH}`)).body);
        }
      }
      seenByFan.add(JSON.stringify((await fan.get('/posts')).body));
    }
    expect(seenByFan.size).toBe(changes.length - 1);
  });

  it("drops a post that another process has hidden, before that process's notice comes", async () => {
    const { id } = await post(await server.signIn());
    const shownIds = async () => (await server.guest.get('/posts')).body.posts.map((one) => one.id);
    expect(await shownIds()).toContain(id);
    const other = await openStorage(server.context.settings);
    await other.write((tx) =>
      tx.updateTable('posts').set({ status: 'hidden' }).where('id', '=', id).execute(),
    );
    expect(await shownIds()).not.toContain(id);
    await other.close();
  });
});
