import { describe, expect, it } from 'vitest';
import { accountPrefix, eraseAccount, sweepStrayPhotos, writeRecord } from './records';
import { postOf } from './testing/phone';
import { withRealServer } from './testing/server';

const { start, signIn } = withRealServer();

describe('accounts', () => {
  it('keeps the queue through a 401, and sends it after the next sign-in', async () => {
    const { phone, network, app } = await start();
    const expired = await signIn('returning');
    await expired.post('/auth/sign-out');
    app.signIn(expired);
    await app.outbox.addPost(postOf('Still mine'));
    await phone.wait(600);
    expect([app.states, network.log.length]).toEqual([['signed_out'], 1]);

    const renewed = await signIn('returning');
    app.signIn(renewed);
    await phone.settle();
    expect(await renewed.texts()).toEqual(['Still mine']);
  });

  it('never shows or sends one account’s items as another, though switched in mid-send', async () => {
    const { me, phone, network, app } = await start();
    const other = await signIn();
    network.fateOf = () => 'hold';
    await app.outbox.addPost(postOf('Mine', [await phone.takePhoto(10)]));
    await phone.settle();

    app.signIn(other);
    expect(app.pending).toEqual([]);
    network.fateOf = () => 'pass';
    await network.held[0].end('pass');
    await phone.wait(600);
    expect([app.pending, app.deliveries, await other.posts()]).toEqual([[], [], []]);

    app.signIn(me);
    await phone.settle();
    expect(await me.posts()).toMatchObject([{ text: 'Mine', photos: [{ width: 10 }] }]);
  });

  it('forgets the queue, drafts and photos of one account, and leaves the other’s', async () => {
    const { me, phone, app } = await start({ isOnline: false });
    const [theirs, queued, drafted] = await Promise.all(
      [10, 11, 12].map((width) => phone.takePhoto(width)),
    );
    const other = await signIn();
    app.signIn(other);
    await app.outbox.addPost(postOf('Theirs', [theirs]));
    app.signIn(me);
    await app.outbox.addPost(postOf('Mine', [queued]));
    await writeRecord(
      app.process.storage,
      `${accountPrefix(me.id)}draft/post`,
      postOf('', [drafted]),
    );

    await app.outbox.close();
    await eraseAccount(app.process, me.id);
    expect([...phone.disk.photos.keys()]).toEqual([theirs.name]);
    expect([...phone.disk.records.keys()]).toEqual([expect.stringContaining(other.id)]);
  });
});

describe('two browser tabs', () => {
  it('lose none of each other’s items, and send each once, in order', async () => {
    const { me, phone, app } = await start({ isOnline: false });
    const second = await phone.launch(me, { isOnline: false });
    await app.outbox.addPost(postOf('One', [await phone.takePhoto(10)]));
    phone.clock.time += 1;
    await Promise.all([second.outbox.addPost(postOf('Two')), app.outbox.addPost(postOf('Two'))]);
    app.outbox.setOnline(true);
    second.outbox.setOnline(true);
    await phone.wait(30);
    expect(await me.texts()).toEqual(['One', 'Two', 'Two']);
    expect([app.pending, second.pending, phone.disk.records.size]).toEqual([[], [], 0]);
  });

  it('take over the items of a tab that was closed', async () => {
    const { me, phone } = await start();
    const closed = await phone.launch(me, { isOnline: false });
    await closed.outbox.addPost(postOf('Left behind'));
    closed.kill();
    await phone.wait(30);
    expect(await me.texts()).toEqual(['Left behind']);
  });

  it('keep an edit that one makes while the other is sending', async () => {
    const { me, phone, network, app } = await start();
    network.fateOf = () => 'hold';
    await app.outbox.addPost(postOf('Herron', [await phone.takePhoto(10)]));
    const second = await phone.launch(me, { isOnline: false });
    await second.outbox.saveEdit({
      ...second.firstPost,
      content: { ...second.firstPost.content, text: 'Heron' },
    });
    second.kill();
    network.fateOf = () => 'pass';
    await network.held[0].end('pass');
    await phone.wait(30);
    expect(await me.posts()).toMatchObject([{ text: 'Heron', photos: [{ width: 10 }] }]);
  });

  it('make one post of a draft that both send', async () => {
    const { me, phone, app } = await start();
    const second = await phone.launch(me);
    for (const tab of [app, second, app]) {
      await tab.outbox.addPost(postOf('Once'), 'the-draft');
      await phone.settle();
    }
    expect(await me.texts()).toEqual(['Once']);
  });
});

describe('stored data', () => {
  it('opens as the first release wrote it', async () => {
    const { me, phone } = await start();
    const { name } = await phone.takePhoto(10);
    phone.disk.records.set(
      `unsent/${me.id}/queue/abc/0`,
      `{"version":1,"data":{"kind":"post","key":"abc","edition":0,"createdAt":1767225600000,"content":{"text":"Old","photos":[{"name":"${name}","width":10,"height":8,"description":"Teal"}],"isQuestion":true,"outing":null,"species":null},"uploads":{}}}`,
    );
    await phone.wait(30);
    expect(await me.posts()).toMatchObject([
      { text: 'Old', isQuestion: true, photos: [{ description: 'Teal' }] },
    ]);
  });

  it('leaves alone a damaged record, and one from a later release with its photo', async () => {
    const { me, phone, app } = await start();
    const [later] = [await phone.takePhoto(10), await phone.takePhoto(11)];
    const prefix = `${accountPrefix(me.id)}queue/`;
    phone.disk.records.set(`${prefix}damaged/0`, '{"version":1,"da');
    phone.disk.records.set(`${prefix}later/0`, JSON.stringify({ version: 3, file: later.name }));
    await app.outbox.addPost(postOf('Unhindered'));
    await phone.settle();
    phone.clock.time += 2 * 24 * 60 * 60 * 1000;
    const justPicked = await phone.takePhoto(12);
    await sweepStrayPhotos(app.process);

    expect(await me.texts()).toEqual(['Unhindered']);
    expect(phone.disk.records.size).toBe(2);
    expect([...phone.disk.photos.keys()]).toEqual([later.name, justPicked.name]);
  });
});
