import { describe, expect, it } from 'vitest';
import { commentOf, postOf } from './testing/phone';
import { withRealServer } from './testing/server';

const { start, sweepUploads, postByAnother } = withRealServer();
const DAY = 24 * 60 * 60 * 1000;

describe('a post', () => {
  it('is stored first, uploads its photos, is posted, and leaves nothing behind', async () => {
    const { me, phone, network, app } = await start();
    const photos = [await phone.takePhoto(10), await phone.takePhoto(11)];
    const storedAtEachRequest: number[] = [];
    network.fateOf = () => (storedAtEachRequest.push(phone.disk.records.size), 'pass');

    await app.outbox.addPost({ ...postOf('Is this a heron?', photos), isQuestion: true });
    await phone.settle();

    expect(network.log.map(({ route }) => route)).toEqual([
      'POST /media',
      'POST /media',
      'POST /posts',
    ]);
    expect(storedAtEachRequest).toEqual([1, 1, 1]);
    expect(await me.posts()).toMatchObject([
      {
        text: 'Is this a heron?',
        isQuestion: true,
        writtenAt: null,
        photos: [
          { width: 10, description: '10 wide' },
          { width: 11, description: '11 wide' },
        ],
      },
    ]);
    expect([app.pending.length, phone.disk.records.size, phone.disk.photos.size]).toEqual([
      0, 0, 0,
    ]);
  });

  it('is announced while it is still in the queue, so that its card never blinks', async () => {
    const { phone, app } = await start();
    const queueLengths: number[] = [];
    app.outbox.onDelivered(() => queueLengths.push(app.pending.length));
    await app.outbox.addPost(postOf('Osprey'));
    await phone.settle();
    expect(queueLengths).toEqual([1]);
  });

  it('shows its progress over all its photos', async () => {
    const { phone, network, app } = await start();
    network.fateOf = () => 'hold';
    await app.outbox.addPost(postOf('Two', [await phone.takePhoto(10), await phone.takePhoto(11)]));
    await phone.settle();
    await network.held[0].end('pass');
    network.held[0].reportProgress(0.5);
    expect(app.pending[0].status).toEqual({ state: 'sending', progress: 0.75 });
  });

  it('is refused when the device cannot store it, and is not sent', async () => {
    const { phone, network, app } = await start();
    phone.disk.isFull = true;
    await expect(app.outbox.addPost(postOf('Osprey'))).rejects.toThrow('full');
    await phone.wait(60);
    expect([app.pending, network.log]).toEqual([[], []]);
  });

  it('says when it was written, after a long wait', async () => {
    const { me, phone, app } = await start({ isOnline: false });
    phone.clock.time -= DAY;
    const writtenAt = new Date(phone.clock.time).toISOString();
    await app.outbox.addPost(postOf('From the ridge'));
    phone.clock.time += DAY;
    app.outbox.setOnline(true);
    await phone.settle();
    expect(await me.posts()).toMatchObject([{ writtenAt }]);
  });
});

describe('when it sends', () => {
  it('spends no retries offline, and sends at once on reconnect', async () => {
    const { me, phone, network, app } = await start({ isOnline: false });
    network.fateOf = () => 'drop';
    await app.outbox.addPost(postOf('Otters'));
    await phone.wait(3600);
    expect(app.pending[0].status).toEqual({ state: 'queued', reason: 'offline' });

    network.fateOf = () => 'pass';
    app.outbox.setOnline(true);
    await phone.settle();
    expect(await me.texts()).toEqual(['Otters']);
  });

  it('sends on start', async () => {
    const { me, phone, app } = await start({ isOnline: false });
    await app.outbox.addPost(postOf('Otters', [await phone.takePhoto(10)]));
    app.kill();
    await phone.launch(me);
    expect(await me.posts()).toMatchObject([{ text: 'Otters', photos: [{ width: 10 }] }]);
  });

  it('sends on a timer within 30 s, when the device misses the reconnect', async () => {
    const { me, phone, app } = await start({ isOnline: false });
    await app.outbox.addPost(postOf('Otters'));
    await phone.wait(30);
    expect(await me.texts()).toEqual(['Otters']);
  });

  it('gives up a request that hangs on the old connection', async () => {
    const { me, phone, network, app } = await start();
    network.fateOf = () => 'hold';
    await app.outbox.addPost(postOf('Otters', [await phone.takePhoto(10)]));
    app.outbox.setOnline(false);
    await phone.wait(10);
    network.fateOf = () => 'pass';
    app.outbox.setOnline(true);
    await phone.settle();
    expect(await me.texts()).toEqual(['Otters']);
  });
});

describe('retries', () => {
  it.each(['error 503', 'hold', 'drop', 'login page'] as const)(
    'makes three with growing waits, then reads "Not sent": %s',
    async (fate) => {
      const { phone, network, app } = await start();
      const times: number[] = [];
      network.fateOf = () => (times.push(phone.clock.time), fate);
      await app.outbox.addPost(postOf('Newt'));
      await phone.wait(600);

      const [first, second, third] = times.slice(1).map((time, index) => time - times[index]);
      expect(times).toHaveLength(4);
      expect(first > 0 && second > first && third > second).toBe(true);
      expect(app.states).toEqual(['failed']);
    },
  );

  it.each(['a tap', 'foreground', 'reconnect'])('tries afresh on %s', async (cause) => {
    const { me, phone, network, app } = await start();
    network.fateOf = () => (network.log.length < 8 ? 'error 503' : 'pass');
    await app.outbox.addPost(postOf('Newt'));
    await phone.wait(60);
    expect(app.states).toEqual(['failed']);

    if (cause === 'a tap') app.outbox.retry(app.firstPost.key);
    if (cause === 'foreground') app.outbox.wake();
    if (cause === 'reconnect') [false, true].forEach((state) => app.outbox.setOnline(state));
    await phone.wait(60);
    expect(await me.texts()).toEqual(['Newt']);
  });

  it('lets a slow upload take its time, and ends one that stalls', async () => {
    const { phone, network, app } = await start();
    network.fateOf = () => 'hold';
    await app.outbox.addPost(postOf('Slow', [await phone.takePhoto(10)]));
    for (let step = 1; step < 30; step += 1) {
      await phone.wait(20);
      app.outbox.wake();
      network.held[0].reportProgress(step / 30);
    }
    expect(network.count('POST /media')).toBe(1);
    await phone.wait(30);
    expect(network.count('POST /media')).toBe(2);
  });

  it('gives one post after a lost reply, a restart and three days', async () => {
    const { me, phone, network, app } = await start();
    network.fateOf = ({ route }) => (route === 'POST /posts' ? 'lose reply' : 'pass');
    await app.outbox.addPost(postOf('Once', [await phone.takePhoto(10)]));
    await phone.wait(60);
    app.kill();
    phone.clock.time += 3 * DAY;
    await sweepUploads();

    network.fateOf = () => 'pass';
    const restarted = await phone.launch(me);
    expect(await me.posts()).toMatchObject([{ text: 'Once', photos: [{ width: 10 }] }]);
    expect([restarted.pending.length, network.count('POST /media')]).toEqual([0, 1]);
  });

  it('uploads only the missing photos, and again those that were swept', async () => {
    const { me, phone, network, app } = await start();
    const photos = await Promise.all([10, 11, 12].map((width) => phone.takePhoto(width)));
    const passOnly = (count: number) => (network.fateOf = () => (count-- > 0 ? 'pass' : 'drop'));
    passOnly(1);
    await app.outbox.addPost(postOf('Three', photos));
    await phone.wait(60);
    await sweepUploads();
    passOnly(1);
    app.outbox.wake();
    await phone.wait(60);
    expect(await me.posts()).toEqual([]);

    app.kill();
    network.log.length = 0;
    passOnly(Infinity);
    await phone.launch(me);
    expect(network.count('POST /media')).toBe(2);
    expect(await me.posts()).toMatchObject([
      { photos: [{ width: 10 }, { width: 11 }, { width: 12 }] },
    ]);
  });

  it('stops once the stream shows that the post arrived', async () => {
    const { me, phone, network, app } = await start();
    network.fateOf = () => 'lose reply';
    await app.outbox.addPost(postOf('Seen'));
    await phone.settle();
    const [post] = await me.posts();
    app.outbox.onDelivered(() => app.outbox.noteArrived(post));
    app.outbox.noteArrived(post);
    await phone.wait(60);
    expect([app.pending, app.deliveries]).toEqual([[], [{ kind: 'post', post }]]);
    expect(network.log).toHaveLength(1);
  });
});

describe('order', () => {
  it('sends items added during a slow send once each, in order', async () => {
    const { me, phone, network, app } = await start();
    network.fateOf = ({ route }) => (route === 'POST /media' ? 'hold' : 'pass');
    await app.outbox.addPost(postOf('First', [await phone.takePhoto(10)]));
    await app.outbox.addPost(postOf('Second'));
    await app.outbox.addPost(postOf('Third'));
    for (let step = 1; step < 20; step += 1) {
      await phone.wait(3);
      network.held[0].reportProgress(step / 20);
    }
    await network.held[0].end('pass');
    expect(await me.texts()).toEqual(['First', 'Second', 'Third']);
    expect(network.count('POST /posts')).toBe(3);
  });

  it('keeps the order over a passing failure', async () => {
    const { me, phone, network, app } = await start();
    network.fateOf = () => (network.log.length === 1 ? 'error 503' : 'pass');
    await app.outbox.addPost(postOf('First'));
    await app.outbox.addPost(postOf('Second'));
    await phone.wait(2);
    expect(await me.texts()).toEqual(['First', 'Second']);
  });

  it('lets no stuck item hold up another', async () => {
    const { me, phone, network, app } = await start();
    const postId = await postByAnother();
    network.fateOf = ({ route }) => (route === 'POST /media' ? 'hold' : 'pass');
    await app.outbox.addPost(postOf('Stuck', [await phone.takePhoto(10)]));
    await app.outbox.addPost(postOf('Free'));
    await app.outbox.addComment(commentOf(postId, 'A raccoon'));
    await phone.settle();
    expect(await me.comments(postId)).toMatchObject([{ text: 'A raccoon' }]);
    await phone.wait(10);
    expect(await me.texts()).toEqual(['Free']);
  });
});

describe('refusals', () => {
  it('says why, keeps the content over a restart, and sends it once edited', async () => {
    const { me, phone, network, app } = await start();
    const outing = { id: crypto.randomUUID(), title: 'Gone' };
    await app.outbox.addPost({ ...postOf('Kept', [await phone.takePhoto(10)]), outing });
    await phone.wait(60);
    app.kill();
    const restarted = await phone.launch(me);
    await phone.wait(60);
    expect(restarted.pending).toMatchObject([
      {
        item: { content: { text: 'Kept' } },
        status: { state: 'refused', message: expect.stringMatching(/outing/) },
      },
    ]);
    expect(network.count('POST /posts')).toBe(1);

    const { firstPost } = restarted;
    await restarted.outbox.saveEdit({
      ...firstPost,
      content: { ...firstPost.content, outing: null },
    });
    await phone.settle();
    expect(await me.posts()).toMatchObject([{ text: 'Kept', photos: [{ width: 10 }] }]);
  });

  it('never posts without a photo that the device has lost', async () => {
    const { me, phone, app } = await start();
    const photos = [await phone.takePhoto(10), await phone.takePhoto(11)];
    phone.disk.photos.delete(photos[1].name);
    await app.outbox.addPost(postOf('Two photos', photos));
    await phone.wait(60);
    expect(app.pending[0].status).toEqual({
      state: 'refused',
      code: 'photo_lost',
      message: expect.stringContaining('no longer on this device'),
    });
    expect(await me.posts()).toEqual([]);
  });

  it('shows the hourly limit, and waits until it lifts', async () => {
    const { me, phone, network, app } = await start();
    for (let number = 1; number <= 21; number += 1) await app.outbox.addPost(postOf(`${number}`));
    await phone.wait(50 * 60);
    const [first] = await me.posts();
    expect(app.pending.map(({ status }) => status)).toEqual([
      {
        state: 'limited',
        message: expect.stringContaining('20 posts'),
        until: Date.parse(first.createdAt) + 60 * 60 * 1000,
      },
    ]);
    expect(network.count('POST /posts')).toBe(21);
    await phone.wait(20 * 60);
    expect(network.count('POST /posts')).toBeGreaterThan(21);
  });
});
