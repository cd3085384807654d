import { sql } from 'kysely';
import { describe, expect, it, onTestFinished } from 'vitest';
import { DAY_MS } from '../http/limits';
import { comment, judge, post } from '../testing/actions';
import type { Live } from '../testing/client';
import { ENGINES } from '../testing/databases';
import { startServer } from '../testing/server';

const heard = ({ events }: Live, type: string) => events.filter((event) => event.type === type);

describe.each(ENGINES)('a crowd on %s', (engine) => {
  const start = async () => {
    const server = await startServer({ engine });
    onTestFinished(server.close);
    const announce = (...notices) =>
      server.context.write(async (_tx, tell) => notices.forEach((notice) => tell(notice)));
    return { server, announce };
  };

  it('hears likes and plain comments as counts, and never as whole posts', async () => {
    const { server } = await start();
    const [rin, other] = [await server.signIn(), await server.signIn()];
    const [liked, discussed] = [await post(rin), await post(rin)];
    const live = await server.guest.listen();
    for (const person of [rin, other]) await person.post(`/posts/${liked.id}/like`);
    await comment(other, discussed);
    await live.next('post.counts', ({ counts }) => counts.some((each) => each.commentCount === 1));
    const latest = new Map(
      heard(live, 'post.counts').flatMap(({ counts }) => counts.map((each) => [each.postId, each])),
    );
    expect(latest.get(liked.id)).toMatchObject({ likeCount: 2, commentCount: 0 });
    expect(latest.get(discussed.id)).toMatchObject({ likeCount: 0, commentCount: 1 });
    expect(heard(live, 'post.changed')).toEqual([]);
  });

  it('gets the counts of all posts in one frame, without those of a hidden post', async () => {
    const { server, announce } = await start();
    const rin = await server.signIn();
    const [hidden, ...shown] = [await post(rin), await post(rin), await post(rin)];
    await judge(await server.signIn({ role: 'moderator' }), hidden, 'hide');
    const live = await server.guest.listen();
    await announce(...[hidden, ...shown].map(({ id }) => ({ kind: 'counts', postId: id })));
    const { counts } = await live.next('post.counts');
    expect(counts.map(({ postId }) => postId).sort()).toEqual(shown.map(({ id }) => id).sort());
  });

  it('adds a new comment to the unread counts of just those whom it replies to', async () => {
    const { server } = await start();
    const people = await Promise.all(Array.from({ length: 6 }, () => server.signIn()));
    const [author, joined, left, blocker, , writer] = people;
    const thread = await post(author);
    await left.delete(`/comments/${(await comment(left, thread)).id}`);
    await comment(blocker, thread);
    await comment(joined, thread);
    await blocker.put(`/blocks/${writer.id}`);
    const lives = await Promise.all(people.map((person) => person.listen()));

    await comment(writer, thread);
    await comment(writer, thread);

    await post(author);
    for (const live of lives) await live.next('post.new');
    const told = lives.map((live) => heard(live, 'replies.unread').map((each) => each.unreadCount));
    expect(told).toEqual([[3, 4], [1, 2], [], [], [], []]);
    expect((await author.get('/replies')).body.unreadCount).toBe(4);
  });

  it('counts afresh for someone who comes back to a thread that they had left', async () => {
    const { server } = await start();
    const [author, rin] = [await server.signIn(), await server.signIn()];
    const thread = await post(author);
    const first = await comment(rin, thread);
    await comment(author, thread);
    await rin.delete(`/comments/${first.id}`);
    const live = await rin.listen();

    await comment(rin, thread);
    await comment(author, thread);

    await post(author);
    await live.next('post.new');
    const told = live.events.findLast((event) => 'unreadCount' in event).unreadCount;
    expect([told, (await rin.get('/replies')).body.unreadCount]).toEqual([1, 1]);
  });

  it('does not count twice a comment whose notice comes after the socket was told its count', async () => {
    const { server, announce } = await start();
    const rin = await server.signIn();
    const { id: commentId, postId } = await comment(await server.signIn(), await post(rin));
    const live = await rin.listen();
    await announce(
      { kind: 'comment', postId, commentId, isNew: true },
      { kind: 'post.new', postId },
    );
    await live.next('post.new');
    expect(heard(live, 'ready').at(-1)).toMatchObject({ unreadCount: 1 });
    expect(heard(live, 'replies.unread')).toEqual([]);
  });

  it('is told to catch up a few at a time, while new posts go ahead', async () => {
    const { server, announce } = await start();
    const { id: postId } = await post(await server.signIn());
    const lives = await Promise.all(Array.from({ length: 45 }, () => server.guest.listen()));
    await announce({ kind: 'resync' }, { kind: 'resync' }, { kind: 'post.new', postId });
    for (const live of lives) await live.next('resync');
    for (const { events } of lives) {
      expect(events.map(({ type }) => type)).toEqual(['ready', 'post.new', 'resync']);
    }
  });

  it("is not held up by a stale session's write", async () => {
    const { server } = await start();
    const { context } = server;
    const rin = await server.signIn();
    const lastUsedAt = Date.now() - 2 * DAY_MS;
    await context.write((tx) => tx.updateTable('sessions').set({ lastUsedAt }).execute());
    let stuckWrites = 0;
    context.write = () => new Promise(() => stuckWrites++);
    expect((await rin.listen()).events.at(-1)).toEqual({ type: 'ready', unreadCount: 0 });
    expect(stuckWrites).toBe(1);
  });

  it('keeps its sockets when an event fails, and is told to catch up', async () => {
    const { server } = await start();
    const [rin, other] = [await server.signIn(), await server.signIn()];
    const { id: postId } = await post(rin);
    const lives = [await server.guest.listen(), await server.guest.listen()];
    await server.context.write(async (tx, announce) => {
      await sql`alter table blocks rename to lost`.execute(tx);
      announce({ kind: 'post.new', postId });
    });
    for (const live of lives) await live.next('resync');
    const latecomer = await server.guest.listen();
    latecomer.socket.send(JSON.stringify({ type: 'auth', token: other.token }));
    expect(await latecomer.closed).toBe(1013);

    await server.context.write((tx) => sql`alter table lost rename to blocks`.execute(tx));
    const made = await post(rin);
    for (const live of lives) expect((await live.next('post.new')).postId).toBe(made.id);
  });
});
