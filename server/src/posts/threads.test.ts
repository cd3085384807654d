import { setRole } from '../accounts/profiles';
import { ask, comment, feedIds, judge, post, reread, uploadPhoto } from '../testing/actions';
import { describe, expect, it } from 'vitest';
import { ENGINES } from '../testing/databases';
import { useServer } from '../testing/use-server';

describe.each(ENGINES)('questions on %s', (engine) => {
  const server = useServer(engine);
  const naturalist = () => server.signIn({ role: 'naturalist' });

  it("is answered only by another naturalist's comment that is given as the answer", async () => {
    const [asker, explorer, expert] = [
      await naturalist(),
      await server.signIn(),
      await naturalist(),
    ];
    const question = await ask(asker);
    const notAnswers = [
      await comment(asker, question),
      await comment(explorer, question),
      await comment(await server.signIn({ role: 'moderator' }), question),
      await comment(expert, question, { isAnswer: false }),
      await comment(expert, await post(asker)),
    ];
    expect(notAnswers.map(({ isAnswer }) => isAnswer)).not.toContain(true);
    expect(await feedIds(asker, 'filter=unanswered')).toContain(question.id);

    const answer = await comment(expert, question, { text: 'A green heron' });
    await comment(expert, question, { text: 'You are welcome' });
    await setRole(server.context, expert.id, 'explorer');
    expect((await reread(asker, question)).answer).toMatchObject({
      commentId: answer.id,
      text: 'A green heron',
      author: { id: expert.id },
    });
    expect(await feedIds(asker, 'filter=unanswered')).not.toContain(question.id);
  });

  it('opens again when its last answer is hidden or deleted', async () => {
    const [rin, expert, moderator] = [
      await server.signIn(),
      await naturalist(),
      await server.signIn({ role: 'moderator' }),
    ];
    const question = await ask(rin);
    const [first, second] = [await comment(expert, question), await comment(expert, question)];
    await judge(moderator, first, 'hide');
    expect(await reread(rin, question)).toMatchObject({
      answer: { commentId: second.id },
      commentCount: 1,
    });
    expect((await expert.delete(`/comments/${second.id}`)).status).toBe(204);
    expect(await reread(rin, question)).toMatchObject({ answer: null, commentCount: 0 });
    expect(await feedIds(rin, 'filter=unanswered')).toContain(question.id);
    await judge(moderator, first, 'restore');
    expect(await reread(rin, question)).toMatchObject({
      answer: { commentId: first.id },
      commentCount: 1,
    });
  });

  it('pages a thread oldest first', async () => {
    const rin = await server.signIn();
    const made = await post(rin);
    for (const text of 'abcde') await comment(rin, made, { text });
    const first = (await server.guest.get(`/posts/${made.id}/comments?limit=3`)).body;
    const second = (
      await server.guest.get(`/posts/${made.id}/comments?limit=2&cursor=${first.nextCursor}`)
    ).body;
    expect([...first.comments, ...second.comments].map(({ text }) => text).join('')).toBe('abcde');
    expect(second.nextCursor).toBeNull();
  });
});

describe.each(ENGINES)('replies on %s', (engine) => {
  const server = useServer(engine);

  it('holds comments on my posts, and later comments where I commented', async () => {
    const [rin, early, expert] = [
      await server.signIn(),
      await server.signIn(),
      await server.signIn({ role: 'naturalist' }),
    ];
    const question = await post(rin, { isQuestion: true, photoUrls: [await uploadPhoto(rin)] });
    await comment(early, question, { text: 'guess' });
    await comment(expert, question, { text: 'answer' });
    await comment(rin, question, { text: 'thanks' });
    const texts = async (person) =>
      (await person.get('/replies')).body.replies.map(({ comment }) => comment.text);
    expect(await texts(rin)).toEqual(['answer', 'guess']);
    expect(await texts(early)).toEqual(['thanks', 'answer']);
    expect(await texts(expert)).toEqual(['thanks']);

    const page = (await rin.get('/replies?limit=1')).body;
    expect(page).toMatchObject({
      unreadCount: 2,
      replies: [
        {
          unread: true,
          comment: { isAnswer: true },
          post: { isMine: true, thumbUrl: question.photos[0].thumbUrl },
        },
      ],
    });
    expect((await rin.get(`/replies?cursor=${page.nextCursor}`)).body.replies).toMatchObject([
      { comment: { text: 'guess' } },
    ]);
  });

  it('pages through many threads newest first, and marks them all read at once', async () => {
    const [rin, other] = [await server.signIn(), await server.signIn()];
    const threads = [await post(rin), await post(rin), await post(rin), await post(rin)];
    const made = [];
    for (const index of [0, 1, 2, 3, 0, 0, 0, 2, 1])
      made.unshift((await comment(other, threads[index])).id);
    const read = [];
    for (let cursor = ''; cursor !== null;) {
      const page = (await rin.get(`/replies?limit=2&cursor=${cursor}`)).body;
      read.push(...page.replies.map((reply) => reply.comment.id));
      cursor = page.nextCursor;
    }
    expect(read).toEqual(made);

    const newest = await comment(other, threads[0]);
    const idsOf = ({ replies }) => replies.map((reply) => reply.comment.id);
    const first = (await rin.get('/replies?by=post&limit=2')).body;
    const second = (await rin.get(`/replies?by=post&limit=2&cursor=${first.nextCursor}`)).body;
    expect(idsOf(first)).toEqual([newest.id, ...[2, 3, 8, 0, 7].map((index) => made[index])]);
    expect([idsOf(second), second.nextCursor]).toEqual([[made[1], made[6], made[5]], null]);
    expect((await rin.post('/replies/read', {})).body).toMatchObject({ unreadCount: 0 });
    await comment(other, threads[3]);
    expect((await rin.get('/replies')).body.unreadCount).toBe(1);
  });

  it('reads a thread from a reply on, and leaves later replies unread', async () => {
    const [rin, other] = [await server.signIn(), await server.signIn()];
    const thread = await post(rin);
    const [, second, third] = [
      await comment(other, thread),
      await comment(other, thread),
      await comment(other, thread),
    ];
    const page = (await rin.get(`/posts/${thread.id}/comments?limit=1&from=${second.sequence}`))
      .body;
    expect(page).toMatchObject({ comments: [{ id: second.id }], nextSequence: third.sequence });
    const mark = async (through) =>
      (await rin.post('/replies/read', { postId: thread.id, through })).body.unreadCount;
    expect([await mark(second.sequence), await mark(0), await mark(third.sequence)]).toEqual([
      1, 1, 0,
    ]);
  });

  it('stops when I delete my last comment, and starts again with my next', async () => {
    const [rin, other] = [await server.signIn(), await server.signIn()];
    const thread = await post(other);
    const mine = await comment(rin, thread);
    await comment(other, thread);
    await rin.delete(`/comments/${mine.id}`);
    await rin.post('/replies/read', { postId: thread.id });
    await comment(other, thread);
    expect((await rin.get('/replies')).body).toMatchObject({ unreadCount: 0, replies: [{}] });
    await comment(rin, thread);
    await comment(other, thread);
    expect((await rin.get('/replies')).body.unreadCount).toBe(1);
  });

  it('keeps the unread count on the server, sends it live, and clears it a post at a time', async () => {
    const [rin, other] = [await server.signIn(), await server.signIn()];
    const [first, second] = [await post(rin), await post(rin)];
    await comment(other, first);
    const live = await rin.listen();
    expect(live.events).toContainEqual({ type: 'ready', unreadCount: 1 });
    const counted = (count: number) =>
      live.next('replies.unread', ({ unreadCount }) => unreadCount === count);
    const later = await comment(other, second);
    await counted(2);
    expect((await rin.post('/replies/read', { postId: first.id })).body).toEqual({
      unreadCount: 1,
    });
    await counted(1);
    await other.delete(`/comments/${later.id}`);
    await counted(0);
    expect((await rin.get('/replies')).body.replies).toMatchObject([{ unread: false }]);
  });
});
