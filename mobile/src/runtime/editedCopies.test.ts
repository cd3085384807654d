import { describe, expect, it } from 'vitest';
import { toEditable } from '@/lib/outbox/edits';
import { withRealServer } from '@/lib/outbox/testing/server';
import { Account } from './account';
import { acceptSignIn } from './accountActions';
import { feedQuery } from './feeds';
import { WritingApp } from './testing/writingApp';
import { openEdit } from './writing';

const { server, signIn } = withRealServer();
const KEY = { 'idempotency-key': 'A' };

describe('the copy that an edit begins from', () => {
  async function readThenSignIn() {
    const sub = crypto.randomUUID();
    const me = await signIn(sub);
    const { body: post } = await me.post('/posts', { text: 'A nets' }, KEY);
    const app = new WritingApp(server.url);
    const read = () =>
      app.account.queryClient.fetchQuery(feedQuery(app.account, { filter: 'all' }));
    await app.open();
    await read();
    await acceptSignIn(await signIn(sub));
    const editable = () => toEditable(app.account.liveCache.copiesInFeeds(post.id)[0]);
    return { me, app, read, editable };
  }

  it("is never a guest's, whose edit would be a second post", async () => {
    const { me, app, read, editable } = await readThenSignIn();
    expect(editable()).toBeNull();
    await read();
    await app.type(editable(), 'A nest');
    await app.save('A');
    expect(await me.texts()).toEqual(['A nest']);
  });

  it('is the edit that another tab has just queued', async () => {
    const { me, app, read, editable } = await readThenSignIn();
    await read();
    app.setOnline(false);
    const otherTab = new Account(app.device, { id: me.id, token: null });
    const content = { ...editable().content, text: 'A nest' };
    await otherTab.outbox.saveEdit({ ...editable(), content });
    await otherTab.close();
    await openEdit(app.account, editable());
    expect(await app.draftOf('A')).toBe('A nest');
  });

  it('does not make public a place that was made private since, until its author does', async () => {
    const { me, app, read, editable } = await readThenSignIn();
    await read();
    await app.type(editable(), 'A nest');
    await me.post('/posts', { text: 'A nets', hidePlace: true, edition: 1 }, KEY);
    await app.save('A');
    await app.account.outbox.retry('A');
    await app.settle();
    expect(await me.posts()).toMatchObject([{ text: 'A nest', hidePlace: true }]);

    await app.type(editable(), 'An empty nest', { hidePlace: false });
    await app.save('A');
    expect(await me.posts()).toMatchObject([{ hidePlace: false }]);
  });
});
