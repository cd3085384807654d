import { newPostSchema } from '@nature-guide/contract/schemas';
import { setRole } from '../accounts/profiles';
import { DAY_MS } from '../http/limits';
import { ask, comment, feedIds, judge, post, publishCatalog, reread } from '../testing/actions';
import { submitPost } from './submit-post';
import { describe, expect, it } from 'vitest';
import { ENGINES } from '../testing/databases';
import { useServer } from '../testing/use-server';

describe.each(ENGINES)('feeds on %s', (engine) => {
  const server = useServer(engine);

  it('lists open questions of the last 14 days longest waiting first, and then older ones', async () => {
    const [rin, naturalist] = [await server.signIn(), await server.signIn({ role: 'naturalist' })];
    const start = Date.now();
    const ids = [];
    for (const days of [40, 20, 20, 15, 13, 5, 5, 3, 1]) {
      const content = newPostSchema.parse({ text: 'What?', isQuestion: true });
      ids.push(
        (await submitPost(server.context, rin.id, content, { now: start - days * DAY_MS })).item.id,
      );
    }
    await post(rin);
    await comment(naturalist, { id: ids[7] });
    const expected = [4, 5, 6, 8, 3, 2, 1, 0].map((index) => ids[index]);
    for (const limit of [1, 2, 3, 4, 8, 50]) {
      expect(await feedIds(server.guest, `filter=unanswered&limit=${limit}`)).toEqual(expected);
    }
  });

  it('pages newest first with no gap or repeat while posts come and go', async () => {
    const [rin, other] = [await server.signIn(), await server.signIn()];
    for (let count = 0; count < 15; count++) await Promise.all([post(rin), post(other)]);
    const all = await feedIds(server.guest);
    const first = (await server.guest.get('/posts')).body;
    expect(first.posts).toHaveLength(20);
    const sequences = first.posts.map(({ sequence }) => sequence);
    expect(sequences).toEqual(sequences.toSorted((a, b) => b - a));

    await post(rin);
    const last = first.posts.at(-1);
    await (last.profileId === rin.id ? rin : other).delete(`/posts/${last.id}`);
    const rest = (await server.guest.get(`/posts?limit=50&cursor=${first.nextCursor}`)).body;
    expect([...first.posts, ...rest.posts].map(({ id }) => id)).toEqual(all);
    expect(rest.nextCursor).toBeNull();
  });

  it.each([
    'limit=51',
    'limit=0',
    'filter=best',
    'cursor=abc',
    'cursor=1.2',
    'filter=unanswered&cursor=7',
    'outingId=1',
  ])('refuses %s', async (query) =>
    expect((await server.guest.get(`/posts?${query}`)).status).toBe(400),
  );

  it('filters by question, outing and species, alone and together', async () => {
    const { outingId, heronId } = await publishCatalog(server);
    const rin = await server.signIn();
    const there = await post(rin, { outingId });
    const heron = await post(rin, { speciesTagId: heronId });
    const both = await post(rin, { outingId, speciesTagId: heronId, isQuestion: true });
    expect(await feedIds(rin, `outingId=${outingId}&limit=1`)).toEqual([both.id, there.id]);
    expect(await feedIds(rin, `speciesTagId=${heronId}`)).toEqual([both.id, heron.id]);
    expect(await feedIds(rin, `filter=questions&outingId=${outingId}`)).toEqual([both.id]);
  });

  it("follows people's present roles under Naturalists", async () => {
    const [rin, expert] = [await server.signIn(), await server.signIn({ role: 'naturalist' })];
    const moderator = await server.signIn({ role: 'moderator' });
    const before = await feedIds(rin, 'filter=naturalists');
    const [discussed, written] = [await post(rin), await post(expert)];
    await comment(moderator, await post(moderator));
    const remark = await comment(expert, discussed);
    expect(remark.author.role).toBe('naturalist');
    const listed = () => feedIds(rin, 'filter=naturalists');
    expect(await listed()).toEqual([written.id, discussed.id, ...before]);
    await setRole(server.context, expert.id, 'explorer');
    expect(await listed()).toEqual(before);
    await setRole(server.context, expert.id, 'naturalist');
    expect(await listed()).toEqual([written.id, discussed.id, ...before]);
    await judge(moderator, remark, 'hide');
    expect(await listed()).toEqual([written.id, ...before]);
  });

  it('lists what I liked, latest like first, without what has since gone', async () => {
    const [rin, other] = [await server.signIn(), await server.signIn()];
    const [a, b, c] = [await post(other), await post(other), await post(other)];
    for (const { id } of [b, c, a]) await rin.post(`/posts/${id}/like`);
    expect(await feedIds(rin, 'filter=liked&limit=1')).toEqual([a.id, c.id, b.id]);
    await other.delete(`/posts/${c.id}`);
    expect(await feedIds(rin, 'filter=liked')).toEqual([a.id, b.id]);
    expect(await feedIds(other, 'filter=liked')).toEqual([]);
    expect((await server.guest.get('/posts?filter=liked')).status).toBe(401);
    expect((await server.guest.get('/posts?filter=mine')).status).toBe(401);
  });
});

describe.each(ENGINES)('likes on %s', (engine) => {
  const server = useServer(engine);

  it('toggles with no body, and sets with one', async () => {
    const [rin, other] = [await server.signIn(), await server.signIn()];
    const made = await ask(rin);
    const like = async (body?: unknown, headers = {}) =>
      (await other.post(`/posts/${made.id}/like`, body, headers)).body;
    expect(await like()).toMatchObject({ liked: true, likeCount: 1 });
    expect([(await reread(other, made)).liked, (await reread(rin, made)).liked]).toEqual([
      true,
      false,
    ]);
    expect(await like('', { 'content-type': 'application/x-www-form-urlencoded' })).toMatchObject({
      liked: false,
      likeCount: 0,
    });
    const set = await like({ liked: true });
    expect(await like({ liked: true })).toEqual(set);
  });

  it('counts each person once under parallel requests', async () => {
    const people = await Promise.all(Array.from({ length: 8 }, () => server.signIn()));
    const made = await post(people[0]);
    await Promise.all(
      [...people, ...people].map((person) =>
        person.post(`/posts/${made.id}/like`, { liked: true }),
      ),
    );
    expect((await reread(server.guest, made)).likeCount).toBe(8);
  });

  it("holds a device's last tap when an earlier one comes late", async () => {
    const rin = await server.signIn();
    const { id } = await post(rin);
    const tap = async (liked: boolean, number: number, device = 'phone') =>
      (await rin.post(`/posts/${id}/like`, { liked, tap: { device, number } })).body.liked;
    const now = Date.now();
    expect(await tap(false, now + 1)).toBe(false);
    expect(await tap(true, now)).toBe(false);
    expect(await tap(true, 1, 'tablet')).toBe(true);
    expect(await tap(false, now + 1)).toBe(true);
  });
});
