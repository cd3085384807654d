import { once } from 'node:events';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';
import { ask, comment, keyed, post } from '../testing/actions';
import { ENGINES } from '../testing/databases';
import { startServer, type ServerOptions } from '../testing/server';
import { useServer } from '../testing/use-server';

describe.each(ENGINES)('live events on %s', (engine) => {
  const server = useServer(engine);

  it("sends a new post whole to everyone, and its key only to its author's sockets", async () => {
    const rin = await server.signIn();
    const [guest, own] = [await server.guest.listen(), await rin.listen()];
    const { body } = await rin.post('/posts', { text: 'Otters!' }, keyed('k'));
    expect(await guest.next('post.new')).toEqual({
      type: 'post.new',
      postId: body.id,
      post: { ...body, submissionKey: null },
    });
    expect((await own.next('post.new')).post).toEqual(body);
  });

  it('sends posts once each, in the order of the feed, and nothing for a repeat or a refusal', async () => {
    const [rin, other] = [await server.signIn(), await server.signIn()];
    const live = await server.guest.listen();
    await Promise.all(
      Array.from({ length: 50 }, (_, index) =>
        rin.post('/posts', { text: 'Hi' }, keyed(`k${index % 25}`)),
      ),
    );
    const last = await post(other);
    await live.next('post.new', ({ postId }) => postId === last.id);
    const heard = live.events.filter(({ type }) => type === 'post.new').map(({ postId }) => postId);
    const { posts } = (await rin.get('/posts?limit=21')).body;
    expect(heard).toEqual(posts.map(({ id }) => id).reverse());
  });

  it('sends comments, answers and deletions', async () => {
    const [rin, expert] = [await server.signIn(), await server.signIn({ role: 'naturalist' })];
    const question = await ask(rin);
    const live = await server.guest.listen();
    const answer = await comment(expert, question);
    expect((await live.next('comment.changed')).comment).toEqual({
      ...answer,
      submissionKey: null,
    });
    expect((await live.next('post.changed')).post).toMatchObject({
      commentCount: 1,
      answer: { commentId: answer.id },
    });
    await expert.delete(`/comments/${answer.id}`);
    expect((await live.next('comment.removed')).commentId).toBe(answer.id);
    expect((await live.next('post.changed')).post.answer).toBeNull();
    await rin.delete(`/posts/${question.id}`);
    expect(await live.next('post.removed')).toEqual({ type: 'post.removed', postId: question.id });
  });

  it('coalesces a burst of changes into one event', async () => {
    const { id: postId } = await post(await server.signIn());
    const marker = await post(await server.signIn());
    const live = await server.guest.listen();
    await server.context.write(async (_tx, announce) => {
      for (let count = 0; count < 100; count++) announce({ kind: 'post', postId });
      announce({ kind: 'post', postId: marker.id });
    });
    await live.next('post.changed', (event) => event.postId === marker.id);
    expect(live.events.filter((event) => event.postId === postId)).toHaveLength(1);
  });

  it("tells a liker's own sockets of the like before anyone hears the count", async () => {
    const rin = await server.signIn();
    const { id: postId } = await post(rin);
    const [own, guest] = [await rin.listen(), await server.guest.listen()];
    const result = (await rin.post(`/posts/${postId}/like`)).body;
    await own.next('post.counts');
    const counts = [{ postId, likeCount: 1, commentCount: 0, revision: result.revision }];
    expect(own.events.slice(2)).toEqual([
      { type: 'like.changed', postId, result },
      { type: 'post.counts', counts },
    ]);
    await guest.next('post.counts');
    expect(guest.events).toHaveLength(2);
  });
});

describe('sockets', () => {
  const start = async (limits: ServerOptions['limits'] = {}) => {
    const server = await startServer({ limits });
    onTestFinished(server.close);
    const connect = (options = {}) =>
      new WebSocket(`${server.url.replace('http', 'ws')}/stream`, options);
    return { server, connect };
  };

  it.each([
    ['an unknown token', JSON.stringify({ type: 'auth', token: 'nope' }), 4401],
    ['broken JSON', '{', 1008],
    ['an unknown message', '{"type":"post.new"}', 1008],
    ['an oversized message', 'x'.repeat(2000), 1009],
  ])('closes on %s', async (_fault, message, code) => {
    const live = await (await start()).server.guest.listen();
    live.socket.send(message);
    expect(await live.closed).toBe(code);
  });

  it('answers pings, up to a rate', async () => {
    const live = await (await start({ socketMessagesPerBeat: 5 })).server.guest.listen();
    for (let count = 0; count < 20; count++) live.socket.send('{"type":"ping"}');
    expect(await live.closed).toBe(1008);
    expect(live.events.filter(({ type }) => type === 'pong')).toHaveLength(5);
  });

  it('takes the token in a header too', async () => {
    const { server, connect } = await start();
    const socket = connect({
      headers: { authorization: `Bearer ${(await server.signIn()).token}` },
    });
    const heard = [];
    socket.on('message', (data) => heard.push(JSON.parse(String(data))));
    await vi.waitFor(() => expect(heard).toContainEqual({ type: 'ready', unreadCount: 0 }), 60_000);
    const [error] = await once(connect({ headers: { authorization: 'Bearer nope' } }), 'error');
    expect(error.message).toContain('401');
  });

  it.each(['sockets', 'socketsPerAddress'])(
    'refuses one past the limit of %s, until there is room',
    async (limit) => {
      const { server, connect } = await start({ [limit]: 2 });
      const [first] = [await server.guest.listen(), await server.guest.listen()];
      expect((await once(connect(), 'error'))[0].message).toContain('429');
      first.socket.close();
      await vi.waitFor(() => once(connect(), 'open'), 60_000);
    },
  );

  it('drops one that does not answer the heartbeat', async () => {
    const { connect } = await start({ heartbeatMs: 50 });
    expect((await once(connect({ autoPong: false }), 'close'))[0]).toBe(1006);
  });

  it('drops one that does not read, and keeps serving the others', async () => {
    const { server } = await start({ heartbeatMs: 600_000 });
    const rin = await server.signIn();
    const { id: postId } = await post(rin, { text: '👨‍👩‍👧‍👦'.repeat(1000) });
    const [stalled, reading] = [await server.guest.listen(), await server.guest.listen()];
    stalled.socket.pause();
    let sent = 0;
    while (server.app.websocketServer.clients.size === 2 && sent < 4000) {
      await server.context.write(async (_tx, announce) => {
        for (let count = 0; count < 10; count++, sent++) announce({ kind: 'post.new', postId });
      });
      while (reading.events.length <= sent) await once(reading.socket, 'message');
    }
    expect(server.app.websocketServer.clients.size).toBe(1);
    stalled.socket.terminate();
  });

  it('closes them all as the server stops', async () => {
    const server = await startServer();
    const live = await server.guest.listen();
    await server.close();
    expect(await live.closed).toBe(1001);
  });
});
