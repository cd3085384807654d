import { newPostSchema } from '@nature-guide/contract/schemas';
import { importFixture } from '../catalog/fixtures';
import { HOUR_MS } from '../http/limits';
import {
  comment,
  feedIds,
  filesOf,
  judge,
  keyed,
  post,
  publishCatalog,
  reread,
  uploadPhoto,
} from '../testing/actions';
import { submitPost } from './submit-post';
import { describe, expect, it } from 'vitest';
import { ENGINES } from '../testing/databases';
import { useServer } from '../testing/use-server';

const FAMILY = '👨‍👩‍👧‍👦';

describe.each(ENGINES)('posting on %s', (engine) => {
  const server = useServer(engine);

  it('keeps all that a post carries', async () => {
    const { outingId, heronId } = await publishCatalog(server);
    const rin = await server.signIn({ name: 'Rin' });
    const photoUrls = [await uploadPhoto(rin), await uploadPhoto(rin)];
    const fields = { photoUrls, isQuestion: true, outingId, speciesTagId: heronId };
    const made = await rin.post('/posts', {
      ...fields,
      text: ' Is this\r\na heron? ',
      photoDescriptions: ['', 'A grey bird'],
    });
    expect(made.status).toBe(201);
    expect(await reread(server.guest, made.body)).toEqual({ ...made.body, submissionKey: null });
    expect(made.body).toMatchObject({
      ...fields,
      text: 'Is this\na heron?',
      author: { id: rin.id, displayName: 'Rin' },
      outing: { title: 'pond', status: 'published' },
      species: { commonName: 'Great Blue Heron' },
      photos: [{ width: 64, height: 48, description: null }, { description: 'A grey bird' }],
    });
  });

  it('counts characters as a person does', async () => {
    const rin = await server.signIn();
    const { id: postId } = await post(rin, { text: FAMILY.repeat(1000) });
    expect(await rin.post('/posts', { text: FAMILY.repeat(1001) })).toMatchObject({
      status: 400,
      body: { message: 'A post can have at most 1,000 characters.' },
    });
    expect((await rin.post('/posts', { text: ' \n ' })).body.message).toBe(
      'A post needs some text.',
    );
    expect((await rin.post('/comments', { postId, text: FAMILY.repeat(500) })).status).toBe(201);
    expect((await rin.post('/comments', { postId, text: FAMILY.repeat(501) })).status).toBe(400);
  });

  it('refuses a species that is unknown, and an outing that is a draft', async () => {
    const rin = await server.signIn();
    const { outingIds } = await importFixture(server.context, {
      outings: { secret: { status: 'draft' } },
    });
    const refusal = async (fields: object) =>
      (await rin.post('/posts', { text: 'Hi', ...fields })).body.code;
    expect(await refusal({ outingId: outingIds.get('secret') })).toBe('unknown_outing');
    expect(await refusal({ speciesTagId: rin.id })).toBe('unknown_species');
  });

  it('says when a post was written only if that is over an hour ago', async () => {
    const rin = await server.signIn();
    const at = (hours: number) => new Date(Date.now() + hours * HOUR_MS).toISOString();
    const early = at(-2);
    expect((await post(rin, { writtenAt: at(-0.5) })).writtenAt).toBeNull();
    expect((await post(rin, { writtenAt: at(5) })).writtenAt).toBeNull();
    const late = await post(rin, { writtenAt: early });
    expect(late.writtenAt).toBe(early);
    expect((await feedIds(rin))[0]).toBe(late.id);
  });

  it("takes only its author's own free uploads, and names the others", async () => {
    const [rin, other] = [await server.signIn(), await server.signIn()];
    const [mine, used, theirs] = [
      await uploadPhoto(rin),
      await uploadPhoto(rin),
      await uploadPhoto(other),
    ];
    await post(rin, { photoUrls: [used] });
    const missingPhotoUrls = [used, theirs, 'https://example.org/a.jpg'];
    expect(
      await rin.post('/posts', { text: 'Hi', photoUrls: [mine, ...missingPhotoUrls] }),
    ).toMatchObject({
      status: 422,
      body: { code: 'photos_missing', missingPhotoUrls },
    });
    expect((await rin.post('/posts', { text: 'Hi', photoUrls: [mine, mine] })).status).toBe(400);
    expect(
      (await rin.post('/posts', { text: 'Hi', photoUrls: Array(5).fill(mine) })).body.message,
    ).toMatch(/at most 4 photos/);
    expect((await post(rin, { photoUrls: [mine] })).photoUrls).toEqual([mine]);
  });

  it('holds 20 an hour under parallel requests and deletions, and never counts a repeat', async () => {
    const rin = await server.signIn();
    const send = (key: string) => rin.post('/posts', { text: 'Hi' }, keyed(key));
    const answers = await Promise.all(Array.from({ length: 30 }, (_, index) => send(`k${index}`)));
    const made = answers.filter(({ status }) => status === 201).map(({ body }) => body);
    expect(made).toHaveLength(20);
    await rin.delete(`/posts/${made[0].id}`);

    const refused = await send('late');
    const first = Math.min(...made.map(({ createdAt }) => Date.parse(createdAt)));
    expect(refused).toMatchObject({
      status: 429,
      body: { code: 'post_limit', retryAt: new Date(first + HOUR_MS).toISOString() },
    });
    expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(3000);
    expect((await send(made[1].submissionKey)).status).toBe(200);
    const content = newPostSchema.parse({ text: 'An hour on' });
    expect(
      (await submitPost(server.context, rin.id, content, { now: first + HOUR_MS })).isNew,
    ).toBe(true);
  });

  it('makes one post of a key sent many times at once, for each author', async () => {
    const [rin, other] = [await server.signIn(), await server.signIn()];
    const body = { text: 'Once', photoUrls: [await uploadPhoto(rin)] };
    const answers = await Promise.all(
      [1, 2, 3, 4, 5].map(() => rin.post('/posts', body, keyed('k'))),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 200, 200, 200, 201]);
    expect(await feedIds(rin, 'filter=mine')).toEqual([answers[0].body.id]);
    expect((await other.post('/posts', { text: 'Mine' }, keyed('k'))).status).toBe(201);
    expect((await reread(rin, answers[0].body)).submissionKey).toBe('k');
    expect((await reread(other, answers[0].body)).submissionKey).toBeNull();
  });

  it('applies a later edition in place, and ignores an earlier one that comes late', async () => {
    const [rin, other] = [await server.signIn(), await server.signIn()];
    const [kept, dropped, added] = [
      await uploadPhoto(rin),
      await uploadPhoto(rin),
      await uploadPhoto(rin),
    ];
    const send = async (body: object) => (await rin.post('/posts', body, keyed('k'))).body;
    const original = { text: 'First', photoUrls: [dropped, kept] };
    const first = await send(original);
    await other.post(`/posts/${first.id}/like`);
    const edited = await send({ text: 'Second', photoUrls: [kept, added], edition: 1 });
    expect(edited).toMatchObject({
      id: first.id,
      text: 'Second',
      photoUrls: [kept, added],
      likeCount: 1,
      createdAt: first.createdAt,
    });
    expect(edited.revision).toBeGreaterThan(first.revision + 1);
    expect(await send(original)).toEqual(edited);
    expect((await rin.get(dropped)).status).toBe(404);
    expect((await rin.get(kept)).status).toBe(200);
  });

  it('brings back no hidden or deleted post by an edit', async () => {
    const [rin, moderator] = [await server.signIn(), await server.signIn({ role: 'moderator' })];
    const send = async (edition: number) =>
      (await rin.post('/posts', { text: `v${edition}`, edition }, keyed('k'))).body;
    const made = await send(0);
    await judge(moderator, made, 'hide');
    expect(await send(1)).toMatchObject({ text: 'v1', status: 'hidden' });
    await rin.delete(`/posts/${made.id}`);
    expect(await send(2)).toMatchObject({ id: made.id, text: '', status: 'deleted' });
  });

  it('repeats and edits comments by their key too', async () => {
    const rin = await server.signIn();
    const target = await post(rin);
    const send = (text: string, edition = 0) =>
      rin.post('/comments', { postId: target.id, text, edition }, keyed('c'));
    const [first, repeat] = await Promise.all([send('One'), send('One')]);
    expect(repeat.body).toEqual(first.body);
    expect((await send('Two', 1)).body).toMatchObject({ id: first.body.id, text: 'Two' });
    expect((await reread(rin, target)).commentCount).toBe(1);
    await rin.delete(`/posts/${target.id}`);
    expect((await send('Two', 1)).status).toBe(200);
  });

  it('withdraws by key what has arrived, and bars what has not', async () => {
    const [rin, other] = [await server.signIn(), await server.signIn()];
    const theirs = (await other.post('/posts', { text: 'Theirs' }, keyed('a/b'))).body;
    const mine = (await rin.post('/posts', { text: 'Mine' }, keyed('a/b'))).body;
    await rin.post('/comments', { postId: theirs.id, text: 'Hi' }, keyed('c'));
    const longest = '%'.repeat(200);
    for (const key of ['a/b', 'a/b', 'c', longest]) {
      expect((await rin.delete(`/submissions/${encodeURIComponent(key)}`)).status).toBe(204);
    }
    expect((await rin.get(`/posts/${mine.id}`)).status).toBe(404);
    expect(await reread(rin, theirs)).toMatchObject({ status: 'visible', commentCount: 0 });
    expect(await rin.post('/posts', { text: 'Late' }, keyed(longest))).toMatchObject({
      status: 410,
      body: { code: 'withdrawn' },
    });
    expect(
      (await rin.post('/comments', { postId: theirs.id, text: 'Late' }, keyed(longest))).status,
    ).toBe(410);
  });

  it("removes a deleted post's photo files, and hides its comments", async () => {
    const [rin, other] = [await server.signIn(), await server.signIn()];
    const url = await uploadPhoto(rin);
    const made = await post(rin, { photoUrls: [url] });
    const { id } = await comment(other, made);
    expect((await rin.delete(`/posts/${made.id}`)).body).toMatchObject({
      status: 'deleted',
      photos: [],
      commentCount: 0,
    });
    expect(await filesOf(server, url)).toEqual([]);
    for (const path of [url, `/posts/${made.id}`, `/posts/${made.id}/comments`]) {
      expect((await rin.get(path)).status).toBe(404);
    }
    expect((await other.post('/comments', { postId: made.id, text: 'Hi' })).status).toBe(404);
    const stored = server.context.db.selectFrom('comments').select('status').where('id', '=', id);
    expect(await stored.execute()).toEqual([{ status: 'hidden' }]);
    expect((await rin.get('/replies')).body).toMatchObject({ replies: [], unreadCount: 0 });
  });
});
