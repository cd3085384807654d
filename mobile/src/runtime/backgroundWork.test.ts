import { commentPath } from '@nature-guide/contract';
import { describe, expect, it, vi } from 'vitest';
import { postOf } from '@/lib/outbox/testing/phone';
import { withRealServer } from '@/lib/outbox/testing/server';
import { comment, edit, judge, post } from '../../../server/src/testing/actions';
import { acceptSignIn, signOut } from './accountActions';
import { workInBackground } from './backgroundWork';
import { TestApp } from './testing/app';

const { server, signIn } = withRealServer();

/** So that no reply falls in the very millisecond of a switch. */
function nextMillisecond() {
  const now = Date.now();
  return vi.waitUntil(() => Date.now() > now, { interval: 1 });
}

async function askQuestion() {
  const [me, other] = [await signIn(), await signIn()];
  const app = new TestApp(server.url);
  await app.open();
  await acceptSignIn(me);
  await app.account.notifications.offer();
  await nextMillisecond();
  const question = await post(me, { text: 'Is this a heron?', isQuestion: true });
  /** Runs the task in a process of its own, and gives all that has ever been shown. */
  const runTask = async () => {
    await app.quit();
    await workInBackground(app.device);
    return app.notifier.shown.map(({ id }) => id);
  };
  return { me, other, app, question, runTask };
}

describe('the background task', () => {
  it('sends what was queued with no signal, though the app still believes it has none', async () => {
    const { me, app } = await askQuestion();
    app.setOnline(false);
    await app.account.outbox.addPost(postOf('Otters', [await app.takePhoto(20)]));
    app.network.fateOf = () => 'pass';

    expect(await workInBackground(app.device)).toBe(true);
    expect(await me.texts()).toContain('Otters');
    expect(app.stored).not.toContain('/queue/');
  });

  it('waits for a post that the open app is sending, and tells of a reply meanwhile', async () => {
    const { me, other, app, question } = await askQuestion();
    app.network.fateOf = ({ route }) => (route === 'POST /posts' ? 'hold' : 'pass');
    await app.account.outbox.addPost(postOf('Otters'));
    await comment(other, question);

    const task = workInBackground(app.device).then(me.texts);
    await app.until(() => expect(app.notifier.shown).toHaveLength(1));
    await app.network.held[0].end('pass');
    expect(await task).toEqual([question.text, 'Otters']);
    expect(app.network.count('POST /posts')).toBe(1);
  });

  it('asks the server nothing for a guest', async () => {
    const app = new TestApp(server.url);
    await app.open();
    expect([await workInBackground(app.device), app.network.log]).toEqual([true, []]);
  });
});

describe('a notification', () => {
  it('is raised for each new reply, and leads to it', async () => {
    const { me, other, app, question, runTask } = await askQuestion();
    const naturalist = await server.signIn({ role: 'naturalist' });
    const replies = [];
    for (const author of [other, other, naturalist, other, other, other])
      replies.push(await comment(author, question));
    await comment(me, question);

    expect(await runTask()).toEqual(replies.map(({ id }) => id));
    expect(app.notifier.shown.slice(1, 3)).toMatchObject([
      { title: `${other.profile.displayName} replied to your post`, body: 'Lovely' },
      {
        title: `${naturalist.profile.displayName} answered your question`,
        body: '“Is this a heron?”',
        path: commentPath(replies[2]),
      },
    ]);
  });

  it('is not repeated by two runs at once, a restart, an edit or a restore', async () => {
    const { other, app, question, runTask } = await askQuestion();
    const moderator = await server.signIn({ role: 'moderator' });
    const first = await comment(other, question);
    await Promise.all([workInBackground(app.device), workInBackground(app.device)]);
    await edit(other, first, { text: 'Very lovely' });
    await judge(moderator, first, 'hide');
    await runTask();
    await judge(moderator, first, 'restore');
    const second = await comment(other, question);
    expect(await runTask()).toEqual([first.id, second.id]);
  });

  it('comes at the next run when one fails', async () => {
    const { other, app, question, runTask } = await askQuestion();
    const reply = await comment(other, question);
    app.network.fateOf = () => 'lose reply';
    expect(await workInBackground(app.device)).toBe(false);
    app.network.fateOf = () => 'pass';
    expect(await runTask()).toEqual([reply.id]);
  });

  it('is not raised for a reply seen here or read elsewhere, and goes once that is seen', async () => {
    const { me, other, app, question, runTask } = await askQuestion();
    const seen = await comment(other, question);
    await app.account.notifications.markSeen(question.id, seen.sequence);
    const read = await comment(other, await post(me));
    await me.post('/replies/read', { postId: read.postId });
    const unseen = await comment(other, question);

    expect(await runTask()).toEqual([unseen.id]);
    await app.account.notifications.markSeen(question.id, unseen.sequence);
    expect(app.notifier.tray).toEqual([]);
  });

  it('is raised for an answer that a flood of comments has followed', async () => {
    const { other, question, runTask } = await askQuestion();
    const answer = await comment(await server.signIn({ role: 'naturalist' }), question);
    const flood = [];
    for (let count = 0; count < 25; count++) flood.push((await comment(other, question)).id);
    expect(await runTask()).toEqual([answer.id, ...flood.slice(-19)]);
  });

  it('leaves with the account, even one that is being fetched', async () => {
    const { me, other, app, question, runTask } = await askQuestion();
    await comment(other, question);
    expect(await runTask()).toHaveLength(1);
    await comment(other, question);
    app.network.fateOf = () => 'hold';
    const task = workInBackground(app.device);
    await app.until(() => expect(app.network.held).toHaveLength(1));

    await signOut(app.account);
    await app.network.held[0].end('pass');
    await task;
    expect(app.notifier.tray).toEqual([]);
    expect(app.stored).not.toContain(me.id);
  });
});

describe('leave to notify', () => {
  it('is asked once, and not by signing in, starting or the task', async () => {
    const { app, runTask } = await askQuestion();
    await runTask();
    await app.account.notifications.offer();
    await acceptSignIn(await signIn());
    await runTask();
    expect(app.notifier.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('covers no reply from while the switch was off, or the system refused', async () => {
    const { other, app, question, runTask } = await askQuestion();
    await app.account.notifications.turnOff();
    await app.account.notifications.offer();
    await comment(other, question);
    expect(await runTask()).toEqual([]);
    expect(app.network.count('GET /replies')).toBe(0);

    await app.account.notifications.turnOn();
    expect(await runTask()).toEqual([]);
    app.notifier.allows = false;
    await comment(other, question);
    await runTask();
    app.notifier.allows = true;
    const reply = await comment(other, question);
    expect(await runTask()).toEqual([reply.id]);
  });
});
