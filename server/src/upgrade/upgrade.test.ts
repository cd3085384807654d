import { createHash } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { runPostgresTool } from '../backup/postgres-tools';
import { restoreBackup } from '../backup/restore';
import { readStorageSettings } from '../config/settings';
import { startDemo } from '../demo/start';
import { comment, feedIds, judge, keyed, post, report, reread } from '../testing/actions';
import { createClient } from '../testing/client';
import { createDatabase, ENGINES } from '../testing/databases';
import { startServer } from '../testing/server';
import { readRecording, releaseFile, unpackDataFolder } from './testing/release';

// Tokens and the order of open questions depend on the date.
const returnToDayOf = ({ recordedAt }) =>
  vi.useFakeTimers({ toFake: ['Date'], now: recordedAt + 60_000, shouldAdvanceTime: true });
afterAll(() => vi.useRealTimers());

const clientsOf = (url, { tokens }) => ({
  guest: createClient(url),
  ...Object.fromEntries(
    Object.entries(tokens).map(([name, token]) => [name, createClient(url, token)]),
  ),
});

/** What today's server must answer where 0.1.0 answered `body`. It may add fields. */
function expectedToday(body, changePost) {
  return JSON.parse(JSON.stringify(body), (key, value) => {
    // An error's wording is free to change, and a moderator's photo link is signed afresh.
    if (key === 'message') return expect.any(String);
    if (typeof value === 'string' && value.includes('?pass='))
      return expect.stringContaining(value.split('=')[0]);
    if (key === 'revision') return expect.toSatisfy((revision) => revision >= value);
    // An item that was sent without a key has been given one.
    if (key === 'submissionKey' && value === null) return undefined;
    return value?.likeCount === undefined ? value : changePost(value);
  });
}

async function expectSameAnswers(clients, calls, changePost) {
  for (const { reader, path, status, body } of calls) {
    const answer = await clients[reader].get(path);
    expect({ status: answer.status, body: answer.body }, `${reader} ${path}`).toMatchObject({
      status,
      body: expectedToday(body, changePost),
    });
  }
}

async function expectSamePictures({ guest }, pictures) {
  for (const [path, expected] of pictures) {
    const { status, body } = await guest.get(path);
    const found = status === 200 ? createHash('sha256').update(body).digest('hex') : status;
    expect(found, path).toBe(expected);
  }
}

/** All is as it was, but that naturalists' namings now settle a post's species. */
async function expectWhole(url, recording) {
  const { calls, postIds, pictures } = recording;
  const { species } = calls.find(({ path }) => path === '/species').body;
  const { id, commonName } = species.find((each) => each.commonName === 'Great Egret');
  const changes = {
    [postIds.disputed]: { isDisputed: true, answer: null, species: null, speciesTagId: null },
    [postIds.corrected]: {
      species: { id, commonName },
      speciesTagId: id,
      authorSpecies: { commonName: 'Great Blue Heron' },
    },
  };
  const withDisputedQuestion = (call) =>
    call.path.includes('unanswered')
      ? { ...call, body: { posts: [{ id: postIds.disputed }, ...call.body.posts] } }
      : call;

  const clients = clientsOf(url, recording);
  const changePost = (old) => ({ ...old, ...changes[old.id] });
  await expectSameAnswers(clients, calls.map(withDisputedQuestion), changePost);
  await expectSamePictures(clients, Object.entries(pictures));
}

describe.each(ENGINES)('the data of release 0.1.0 on %s', (engine) => {
  const recording = readRecording(engine);
  const posts = Object.fromEntries(
    Object.entries(recording.postIds).map(([name, id]) => [name, { id }]),
  );
  let server, people;
  beforeAll(async () => {
    returnToDayOf(recording);
    const { env, remove } = await createDatabase(engine);
    await unpackDataFolder(engine, env.DATA_DIR);
    if (env.DATABASE_URL) {
      const dump = releaseFile('postgres/database.dump');
      await runPostgresTool('pg_restore', env.DATABASE_URL, [dump]);
    }
    // The second start finds the upgrade done.
    await (await startServer({ env })).close();
    server = await startServer({ env });
    people = clientsOf(server.url, recording);
    return () => server.close().then(remove);
  });

  it('gives everyone the answers and pictures that it gave then', () =>
    expectWhole(server.url, recording));

  it('is as whole when it is restored from its backup', async () => {
    const { env, remove } = await createDatabase(engine);
    onTestFinished(remove);
    await restoreBackup(readStorageSettings(env), releaseFile(`${engine}/backup.tar.gz`));
    const restored = await startServer({ env });
    onTestFinished(() => restored.close());
    const tokens = {};
    for (const name of Object.keys(recording.tokens))
      tokens[name] = (await restored.signIn({ sub: `sample-${name}` })).token;
    await expectWhole(restored.url, { ...recording, tokens });
  });

  it("dates each sighting by the region's day on which it was written", async () => {
    const { guest } = people;
    const unedited = { hidePlace: false, editedAt: null };
    expect(await reread(guest, posts.plain)).toMatchObject({ ...unedited, seenOn: '2025-06-14' });
    expect(await reread(guest, posts.late)).toMatchObject({ ...unedited, seenOn: '2025-06-11' });
  });

  it('finds the old posts by their words', async () => {
    expect(await feedIds(people.guest, 'q=three+osprey')).toEqual([posts.edited.id]);
  });

  it('signs a person in to the account that they had', async () => {
    const { profile } = await server.signIn({ sub: 'sample-explorer' });
    expect(profile).toEqual((await people.explorer.get('/me')).body);
  });

  it('goes on counting unread replies, likes and comments from where it was', async () => {
    const { explorer, botanist } = people;
    const unread = async () => (await explorer.get('/replies')).body.unreadCount;
    expect(await unread()).toBe(3);
    await comment(botanist, posts.plain);
    await botanist.post(`/posts/${posts.plain.id}/like`);
    expect(await unread()).toBe(4);
    await explorer.post('/replies/read', { postId: posts.plain.id });
    expect(await unread()).toBe(2);
    expect(await reread(explorer, posts.plain)).toMatchObject({ likeCount: 3, commentCount: 4 });
  });

  it('knows the keys that were used and withdrawn, and puts a new post on top', async () => {
    const { birder } = people;
    const { submissionKey } = await reread(birder, posts.edited);
    const sendAgain = (key) => birder.post('/posts', { text: 'Two ospreys.' }, keyed(key));
    expect(await sendAgain(submissionKey)).toMatchObject({
      status: 200,
      body: { ...posts.edited, text: 'Three ospreys.' },
    });
    expect((await sendAgain('withdrawn-key')).status).toBe(410);
    const { id } = await post(birder);
    expect((await feedIds(birder))[0]).toBe(id);
  });

  it('lets only its author see the key of what was sent without one, and edit by it', async () => {
    const { birder, family } = people;
    const postId = posts.keyless.id;
    const readBoth = async (reader) => ({
      '/posts': await reread(reader, posts.keyless),
      '/comments': (await reader.get(`/posts/${postId}/comments`)).body.comments[0],
    });
    for (const [path, { id, submissionKey }] of Object.entries(await readBoth(birder))) {
      const edit = { postId, text: 'About fifty swifts.', edition: 1, baseEdition: 0 };
      expect((await birder.post(path, edit, keyed(submissionKey))).status).toBe(200);
      const { [path]: edited } = await readBoth(family);
      expect(edited).toMatchObject({ id, text: edit.text, submissionKey: null });
    }
  });

  it('lets a naturalist end an old dispute', async () => {
    const { speciesTagId } = await reread(people.guest, posts.agreed);
    await comment(people.botanist, posts.disputed, { speciesTagId });
    expect(await reread(people.guest, posts.disputed)).toMatchObject({
      isDisputed: false,
      species: { commonName: 'Great Blue Heron' },
      answer: { text: 'A heron, by the bill.' },
    });
  });

  it('remembers open reports, dismissed ones and a block', async () => {
    const { explorer, birder, botanist, seller, guest } = people;
    for (const reporter of [explorer, birder, botanist]) await report(reporter, posts.dismissed);
    for (const reporter of [explorer, botanist]) await report(reporter, posts.reported);
    const shown = await feedIds(guest);
    expect(shown).toContain(posts.dismissed.id);
    expect(shown).not.toContain(posts.reported.id);
    await expect(comment(seller, posts.plain)).rejects.toThrow('403');
  });

  it('lets a moderator bring hidden posts back, with their photos', async () => {
    const { moderator, guest } = people;
    await judge(moderator, posts.awaitingReview, 'dismiss');
    await judge(moderator, posts.hidden, 'restore');
    for (const shown of [posts.awaitingReview, posts.hidden]) {
      expect((await guest.get((await reread(guest, shown)).photoUrls[0])).status).toBe(200);
    }
  });
});

it('a demo folder of release 0.1.0 opens with all that was in it', async () => {
  const recording = readRecording('demo');
  returnToDayOf(recording);
  const { env, remove } = await createDatabase('sqlite');
  onTestFinished(remove);
  await unpackDataFolder('demo', env.DATA_DIR);
  const demo = await startDemo({ dataDir: env.DATA_DIR, port: 0 });
  onTestFinished(() => demo.close());

  // The demo imports today's sample catalog, which has pictures and titles of its own, and hides
  // the place of a sensitive species.
  const clients = clientsOf(demo.url, recording);
  const { species } = (await clients.guest.get('/species')).body;
  const isSensitive = (id) => species.some((each) => each.id === id && each.sensitive);
  await expectSameAnswers(clients, recording.calls, ({ outing: _, outingId, ...old }) =>
    isSensitive(old.speciesTagId) ? { ...old, hidePlace: true } : { ...old, outingId },
  );
  const photos = Object.entries(recording.pictures).filter(([path]) => path.startsWith('/media/'));
  await expectSamePictures(clients, photos);
});
