import { describe, expect, it } from 'vitest';
import type { CommentItem } from './items';
import { commentOf, postOf } from './testing/phone';
import { withRealServer } from './testing/server';

const { start, postByAnother } = withRealServer();

describe.each(['lose reply', 'drop', 'hold'] as const)(
  '"Not sent", after the fate "%s"',
  (fate) => {
    async function notSent() {
      const started = await start();
      const { phone, network, app } = started;
      network.fateOf = ({ route }) => (route === 'POST /posts' ? fate : 'pass');
      await app.outbox.addPost(
        postOf('Herron', [await phone.takePhoto(10), await phone.takePhoto(11)]),
      );
      await phone.wait(120);
      expect(app.states).toEqual(['failed']);
      network.fateOf = () => 'pass';
      const letLateRequestsArrive = async () => {
        await phone.settle();
        for (const request of [...network.held]) await request.end('pass');
      };
      return { ...started, letLateRequestsArrive };
    }

    it('an edit is neither lost nor posted beside the first text', async () => {
      const { me, phone, network, app, letLateRequestsArrive } = await notSent();
      const photos = [app.firstPost.content.photos[1], await phone.takePhoto(12)];
      await app.outbox.saveEdit({ ...app.firstPost, content: postOf('Heron', photos) });
      await letLateRequestsArrive();
      expect(await me.posts()).toMatchObject([
        { text: 'Heron', photos: [{ width: 11 }, { width: 12 }] },
      ]);
      expect([network.count('POST /media'), phone.disk.photos.size]).toEqual([3, 0]);
    });

    it('a discarded post does not stay public, though discarded offline before a restart', async () => {
      const { me, phone, app, letLateRequestsArrive } = await notSent();
      app.outbox.setOnline(false);
      await app.outbox.discard(app.firstPost.key);
      expect(phone.disk.photos.size).toBe(0);
      app.kill();
      await phone.launch(me);
      await letLateRequestsArrive();
      expect([await me.posts(), phone.disk.records.size]).toEqual([[], 0]);
    });
  },
);

describe('edits', () => {
  it('replace a post that went out while the editor was open', async () => {
    const { me, phone, app } = await start();
    await app.outbox.addPost(postOf('Herron'));
    const opened = app.firstPost;
    await phone.settle();
    await app.outbox.saveEdit({ ...opened, content: postOf('Heron') });
    await phone.settle();
    expect(await me.texts()).toEqual(['Heron']);
  });

  it('stay queued when the stream shows only the first text', async () => {
    const { me, phone, network, app } = await start();
    network.fateOf = () => 'lose reply';
    await app.outbox.addPost(postOf('Herron'));
    await phone.settle();
    app.outbox.setOnline(false);
    await app.outbox.saveEdit({ ...app.firstPost, content: postOf('Heron') });
    app.outbox.noteArrived((await me.posts())[0]);
    expect(app.firstPost.content.text).toBe('Heron');
  });

  it('work on comments, as does Discard', async () => {
    const { me, phone, network, app } = await start();
    const postId = await postByAnother();
    network.fateOf = () => 'lose reply';
    for (const text of ['A racoon', 'Oops']) {
      await app.outbox.addComment(commentOf(postId, text));
    }
    await phone.wait(60);
    expect(await me.comments(postId)).toHaveLength(2);

    network.fateOf = () => 'pass';
    const [first, second] = app.pending.map(({ item }) => item as CommentItem);
    await app.outbox.saveEdit({ ...first, content: commentOf(postId, 'A raccoon') });
    await app.outbox.discard(second.key);
    await phone.settle();
    expect(await me.comments(postId)).toMatchObject([{ text: 'A raccoon' }]);
  });
});

describe('likes', () => {
  it('show at once, and a burst sends only its first and last tap', async () => {
    const { me, phone, network, app } = await start();
    const postId = await postByAnother();
    for (const liked of [true, false, true, false, true, false]) {
      app.outbox.setLiked(postId, liked);
      expect(app.pending).toMatchObject([{ item: { postId, liked } }]);
    }
    await phone.settle();
    expect(network.log.map(({ body }) => body.liked)).toEqual([true, false]);
    expect(app.deliveries.at(-1)).toMatchObject({ result: { liked: false, likeCount: 0 } });
    expect((await me.get(`/posts/${postId}`)).body).toMatchObject({ liked: false, likeCount: 0 });
  });

  it('keep the last tap when an earlier one arrives late, even with the clock set back', async () => {
    const { me, phone, network, app } = await start();
    const postId = await postByAnother();
    network.fateOf = () => (network.log.length === 1 ? 'hold' : 'pass');
    app.outbox.setLiked(postId, false);
    await phone.wait(30);
    app.kill();
    phone.clock.time -= 60 * 60 * 1000;

    (await phone.launch(me)).outbox.setLiked(postId, true);
    await phone.settle();
    await network.held[0].end('pass');
    expect((await me.get(`/posts/${postId}`)).body).toMatchObject({ liked: true, likeCount: 1 });
  });

  it('keep trying through a long outage, and over a restart', async () => {
    const { me, phone, network, app } = await start();
    const postId = await postByAnother();
    network.fateOf = () => 'error 503';
    app.outbox.setLiked(postId, true);
    await phone.settle();
    app.kill();
    await phone.launch(me);
    await phone.wait(600);
    network.fateOf = () => 'pass';
    await phone.wait(30);
    expect((await me.get(`/posts/${postId}`)).body.likeCount).toBe(1);
  });

  it('are sent although the device cannot store them', async () => {
    const { me, phone, app } = await start({ isOnline: false });
    const postId = await postByAnother();
    phone.disk.isFull = true;
    app.outbox.setLiked(postId, true);
    await phone.wait(30);
    expect((await me.get(`/posts/${postId}`)).body.likeCount).toBe(1);
  });

  it('are dropped, with the reason, when the post is gone', async () => {
    const { phone, app } = await start();
    app.outbox.setLiked(crypto.randomUUID(), true);
    await phone.settle();
    expect(app.pending).toEqual([]);
    expect(app.deliveries).toMatchObject([{ kind: 'refusal', code: 'not_found' }]);
  });
});
