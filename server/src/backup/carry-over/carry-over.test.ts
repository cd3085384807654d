import { randomUUID } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { describe, expect, it, onTestFinished } from 'vitest';
import { WAYPOINTS } from '../../catalog/fixtures';
import { readStorageSettings } from '../../config/settings';
import { openPostgres } from '../../db/postgres';
import { openSqlite, sqliteFile } from '../../db/sqlite';
import { DAY_MS } from '../../http/limits';
import * as act from '../../testing/actions';
import { createClient } from '../../testing/client';
import { createDatabase, ENGINES } from '../../testing/databases';
import { propose, publishProposal } from '../../testing/proposals';
import { startServer } from '../../testing/server';
import { readRecording, releaseFile, unpackDataFolder } from '../../upgrade/testing/release';
import { createBackup } from '../create';
import { runPostgresTool } from '../postgres-tools';
import { restoreBackup } from '../restore';

const { comment, edit, feedIds, filesOf, judge, post, report, reread, suspend, uploadPhoto } = act;

async function start(options) {
  const server = await startServer(options);
  onTestFinished(server.close);
  return server;
}

async function emptyData(engine) {
  const { env, remove } = await createDatabase(engine);
  onTestFinished(remove);
  return env;
}

async function backUp({ context, env }) {
  const file = join(env.DATA_DIR, `${randomUUID()}.tar`);
  await createBackup(context, file);
  return file;
}

async function restoreOver({ DATA_DIR, DATABASE_URL }, file) {
  const env = await emptyData(DATABASE_URL ? 'postgres' : 'sqlite');
  const carryOverFrom = DATABASE_URL ?? DATA_DIR;
  const summary = await restoreBackup(readStorageSettings(env), file, { carryOverFrom });
  return { summary, restored: await start({ env }) };
}

const threadOf = async ({ guest }, { id }) =>
  (await guest.get(`/posts/${id}/comments`)).body.comments;
const setLastUse = (db, lastUsedAt) => db.updateTable('sessions').set({ lastUsedAt }).execute();
const twoPhotos = async (author) => [await uploadPhoto(author), await uploadPhoto(author)];

describe.each(ENGINES)('a restore over later data, on %s', (engine) => {
  it('keeps away what people deleted, took out or made private, and keeps the rest', async () => {
    const server = await start({ engine });
    const [rin, leaver] = [await server.signIn({ sub: 'rin' }), await server.signIn()];
    const { outingId } = await act.publishCatalog(server);
    const avatarUrl = await uploadPhoto(rin);
    await rin.patch('/me', { avatarUrl });
    const edited = await post(rin, { outingId, photoUrls: await twoPhotos(rin) });
    const untagged = await post(rin, { outingId });
    const deleted = await post(rin, { photoUrls: [await uploadPhoto(rin)] });
    const editedComment = await comment(rin, edited, { photoUrls: await twoPhotos(rin) });
    const deletedComment = await comment(rin, edited);
    const leaversPost = await post(leaver, { photoUrls: [await uploadPhoto(leaver)] });
    await comment(leaver, edited);
    await leaver.post(`/posts/${edited.id}/like`);
    const file = await backUp(server);

    await rin.patch('/me', { avatarPresetId: rin.profile.avatarPresetId });
    await edit(rin, edited, { hidePlace: true, photoUrls: [edited.photoUrls[1]] });
    await edit(rin, untagged, { outingId: null });
    await edit(rin, editedComment, { photoUrls: [editedComment.photoUrls[1]] });
    await rin.delete(`/posts/${deleted.id}`);
    await rin.delete(`/comments/${deletedComment.id}`);
    await leaver.delete('/me');
    await post(rin, { text: 'After the backup' });

    const { summary, restored } = await restoreOver(server.env, file);
    expect(summary).toMatchObject({ undone: [], problem: null });
    expect(summary.carried).toEqual({
      'deleted accounts': 1,
      'deleted posts and comments': 2,
      'removed photos': 3,
      'places made private': 2,
    });
    expect((await restored.guest.get('/posts')).body.posts).toMatchObject([
      { id: untagged.id, outing: null },
      { outing: null, photoUrls: [edited.photoUrls[1]], likeCount: 0, commentCount: 1 },
    ]);
    expect(await threadOf(restored, edited)).toMatchObject([
      { photoUrls: [editedComment.photoUrls[1]] },
    ]);
    const gone = [edited, editedComment, deleted, leaversPost].map((item) => item.photoUrls[0]);
    for (const url of [avatarUrl, ...gone]) expect(await filesOf(restored, url)).toEqual([]);
    for (const { photoUrls } of [edited, editedComment])
      expect((await restored.guest.get(photoUrls[1])).status).toBe(200);

    const codeFor = async ({ token }) =>
      (await createClient(restored.url, token).get('/me')).body.code;
    expect([await codeFor(rin), await codeFor(leaver)]).toEqual(['signed_out', 'account_deleted']);
    const { profile } = await restored.signIn({ sub: 'rin' });
    expect(profile).toEqual(rin.profile);
  });

  it('keeps hidings, suspensions, lost roles and blocks in force', async () => {
    const server = await start({ engine });
    const moderator = await server.signIn({ sub: 'moderator', role: 'moderator' });
    const former = await server.signIn({ sub: 'former', role: 'naturalist' });
    const rin = await server.signIn({ sub: 'rin' });
    const [seller, leaver] = [
      await server.signIn({ sub: 'seller' }),
      await server.signIn({ sub: 'leaver' }),
    ];
    const [kept, hidden, reported] = [await post(rin), await post(rin), await post(rin)];
    const [rude, advert] = [await comment(former, kept), await post(seller)];
    const file = await backUp(server);

    for (const reporter of [former, seller, leaver]) await report(reporter, reported);
    for (const item of [hidden, rude]) await judge(moderator, item, 'hide');
    await moderator.put(`/profiles/${former.id}/badge`, { naturalist: false });
    await suspend(moderator, seller, { hideAll: true });
    await suspend(moderator, await server.signIn({ sub: 'newcomer' }));
    await suspend(moderator, leaver);
    await leaver.delete('/me');
    await rin.put(`/blocks/${former.id}`);

    const { restored } = await restoreOver(server.env, file);
    const again = (sub) => restored.signIn({ sub });
    expect(await feedIds(restored.guest)).toEqual([kept.id]);
    expect(await threadOf(restored, kept)).toEqual([]);
    for (const sub of ['seller', 'newcomer', 'leaver'])
      expect((await again(sub)).profile.suspended, sub).toBe(true);
    expect((await again('former')).profile.role).toBe('explorer');
    expect(JSON.stringify((await (await again('rin')).get('/blocks')).body)).toContain(former.id);

    // Each can be undone in the usual way.
    const desk = await again('moderator');
    await judge(desk, reported, 'dismiss');
    await judge(desk, hidden, 'restore');
    await suspend(desk, seller, { suspended: false });
    expect(await feedIds(restored.guest)).toEqual([advert.id, reported.id, hidden.id, kept.id]);
  });

  it("keeps authors' outings with their photos, but for what they took away", async () => {
    const server = await start({ engine });
    const [rin, leaver] = [await server.signIn({ sub: 'rin' }), await server.signIn()];
    const publish = async (author, changes?) =>
      publishProposal(server, author, await propose(author, changes));
    const withPhotos = (photos) => ({ waypoints: WAYPOINTS.with(0, { ...WAYPOINTS[0], photos }) });
    const [removed, shown] = await twoPhotos(rin);
    const edited = await publish(rin, withPhotos([removed, shown]));
    const [retired, leavers] = [await publish(rin), await publish(leaver)];
    const [draft, discarded] = [await propose(rin), await propose(rin)];
    const file = await backUp(server);

    const outing = { ...edited.outing, ...withPhotos([shown]) };
    await rin.put(`/proposals/${edited.id}`, { outing });
    await publishProposal(server, rin, edited);
    await rin.post(`/outings/${retired.outingId}/retire`);
    await rin.delete(`/proposals/${discarded.id}`);
    await leaver.delete('/me');

    const { restored } = await restoreOver(server.env, file);
    const { outings } = (await restored.guest.get('/outings')).body;
    expect(outings).toMatchObject([{ id: edited.outingId }]);
    const [{ coverUrl, waypoints }] = outings;
    expect(waypoints[0].photoUrls).toHaveLength(1);
    for (const url of [coverUrl, ...waypoints[0].photoUrls])
      expect((await restored.guest.get(url)).status).toBe(200);
    for (const url of [removed, leavers.outing.cover, discarded.outing.cover])
      expect(await filesOf(restored, url)).toEqual([]);
    expect(await filesOf(restored, draft.outing.cover)).toHaveLength(3);

    const author = await restored.signIn({ sub: 'rin' });
    expect((await author.get(`/proposals/${edited.id}`)).body.outing).toMatchObject(outing);
    expect((await author.get(`/proposals/${discarded.id}`)).status).toBe(404);
  });

  it('takes nobody for deleted whom the other data never knew', async () => {
    const server = await start({ engine });
    const [first, monday] = [await post(await server.signIn()), await backUp(server)];
    const [second, tuesday] = [await post(await server.signIn()), await backUp(server)];
    const { restored: stale } = await restoreOver(server.env, monday);
    await post(await stale.signIn());

    for (const [other, problem] of [
      [stale, 'not in use when'],
      [await start({ engine }), "another server's"],
    ]) {
      const { summary, restored } = await restoreOver(other.env, tuesday);
      expect(summary.problem).toContain(problem);
      expect(summary.undone).toContain('deleted accounts');
      expect(await feedIds(restored.guest)).toEqual([second.id, first.id]);
    }
  });

  it('brings back accounts that were lost, with their drafts, and none that was deleted', async () => {
    const server = await start({ engine });
    const [rin, leaver] = [await server.signIn({ sub: 'rin' }), await server.signIn()];
    const [kept, draft] = [await post(rin), await propose(rin)];
    await post(leaver);
    const file = await backUp(server);
    await leaver.delete('/me');
    await server.context.write((tx) => tx.deleteFrom('profiles').execute());

    const { summary, restored } = await restoreOver(server.env, file);
    expect(await feedIds(restored.guest)).toEqual([kept.id]);
    const author = await restored.signIn({ sub: 'rin' });
    expect((await author.get(`/proposals/${draft.id}`)).status).toBe(200);
    expect(summary).toMatchObject({
      carried: { 'deleted accounts': 1 },
      undone: ['deleted accounts'],
      problem: expect.stringContaining('lacks 1 account'),
    });
  });

  it('keeps away an account that was deleted with a token which the backup never had', async () => {
    const server = await start({ engine });
    await post(await server.signIn({ sub: 'leaver' }));
    const file = await backUp(server);
    await server.context.write((tx) => tx.deleteFrom('sessions').execute());
    await (await server.signIn({ sub: 'leaver' })).delete('/me');

    const { summary, restored } = await restoreOver(server.env, file);
    expect([summary.undone, await feedIds(restored.guest)]).toEqual([[], []]);
  });

  it('takes nothing from the data that an earlier restore set aside', async () => {
    const server = await start({ engine });
    const moderator = await server.signIn({ sub: 'moderator', role: 'moderator' });
    const rin = await server.signIn({ sub: 'rin' });
    const sighting = await post(rin);
    await judge(moderator, sighting, 'hide');
    await suspend(moderator, rin);
    const { restored: next } = await restoreOver(server.env, await backUp(server));
    await server.context.write((tx) => setLastUse(tx, Date.now() - 2 * DAY_MS));
    const desk = await next.signIn({ sub: 'moderator' });
    await judge(desk, sighting, 'restore');
    await suspend(desk, rin, { suspended: false });

    const { summary, restored } = await restoreOver(server.env, await backUp(next));
    expect([summary.carried, summary.problem]).toEqual([{}, 'it is older than this backup']);
    expect(await feedIds(restored.guest)).toEqual([sighting.id]);
  });

  describe('with the data of release 0.1.0', () => {
    const { postIds } = readRecording(engine);
    const oldBackup = releaseFile(`${engine}/backup.tar.gz`);
    async function oldData() {
      const env = await emptyData(engine);
      await unpackDataFolder(engine, env.DATA_DIR);
      const dump = releaseFile('postgres/database.dump');
      if (env.DATABASE_URL) await runPostgresTool('pg_restore', env.DATABASE_URL, [dump]);
      return env;
    }

    it('reads schema 2 without migrating it, for a backup of either schema', async () => {
      const env = await oldData();
      const { db } = env.DATABASE_URL ? openPostgres(env.DATABASE_URL) : openSqlite(env.DATA_DIR);
      onTestFinished(() => db.destroy());
      await setLastUse(db, Date.now());
      await db.deleteFrom('profiles').where('authUid', '=', 'sample-family').execute();
      await db
        .updateTable('posts')
        .set('status', 'deleted')
        .where('id', '=', postIds.open)
        .execute();

      for (const file of [oldBackup, await backUp(await start({ env: await oldData() }))]) {
        const { summary, restored } = await restoreOver(env, file);
        expect(summary.carried).toEqual({ 'deleted accounts': 1, 'deleted posts and comments': 1 });
        const shown = await feedIds(restored.guest);
        const { plain, late, open } = postIds;
        expect([plain, late, open].filter((id) => shown.includes(id))).toEqual([plain]);
      }
      expect(await db.selectFrom('migrations').selectAll().execute()).toHaveLength(2);
    });

    it('carries into its backup what was done after the upgrade', async () => {
      const server = await start({ env: await oldData() });
      const as = (name, on = server) => on.signIn({ sub: `sample-${name}` });
      const [explorer, seller] = [await as('explorer'), await as('seller')];
      await edit(explorer, await reread(explorer, { id: postIds.plain }), { hidePlace: true });
      await suspend(await as('moderator'), seller);
      await seller.delete('/me');

      const { summary, restored } = await restoreOver(server.env, oldBackup);
      expect(summary.undone).toEqual([]);
      expect((await reread(restored.guest, { id: postIds.plain })).outing).toBeNull();
      expect((await as('seller', restored)).profile).toMatchObject({
        displayName: 'New explorer',
        suspended: true,
      });
    });
  });
});

it('carries what a damaged file still tells, and names the rest', async () => {
  const server = await start({});
  const [rin, leaver] = [await server.signIn(), await server.signIn()];
  const { id } = await post(rin);
  const file = await backUp(server);
  await Promise.all([rin.delete(`/posts/${id}`), leaver.delete('/me')]);

  const env = await emptyData('sqlite');
  const damaged = sqliteFile(env.DATA_DIR);
  const live = new Sqlite(sqliteFile(server.env.DATA_DIR));
  await live.backup(damaged);
  const page = live
    .prepare("select rootpage from sqlite_master where name = 'posts'")
    .pluck()
    .get();
  live.close();
  writeFileSync(damaged, readFileSync(damaged).fill(0xff, (page - 1) * 4096, page * 4096));
  const { summary } = await restoreOver(env, file);
  expect(summary.carried).toEqual({ 'deleted accounts': 1 });
  expect(summary.undone).toContain('deleted posts and comments');
  expect(summary.undone).not.toContain('deleted accounts');

  writeFileSync(damaged, 'Dear diary');
  expect((await restoreOver(env, file)).summary).toMatchObject({
    problem: 'file is not a database',
    undone: expect.arrayContaining(['deleted accounts']),
  });
});
