import { join } from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createBackup } from '../backup/create';
import { restoreBackup } from '../backup/restore';
import { importFixture, ROUTE, WAYPOINTS } from '../catalog/fixtures';
import { DAY_MS } from '../http/limits';
import { sweep } from '../sweep';
import { filesOf, post, publishCatalog, reread, suspend, uploadPhoto } from '../testing/actions';
import { dumpTables, ENGINES } from '../testing/databases';
import { propose, publishProposal, submit } from '../testing/proposals';
import { startServer } from '../testing/server';
import { useServer } from '../testing/use-server';

const save = (author, { id, outing }, changes, revision?) =>
  author.put(`/proposals/${id}`, { outing: { ...outing, ...changes }, revision });
const decide = (moderator, { id }, decision, more?) =>
  moderator.post(`/proposals/${id}/decision`, { decision, ...more });
const refusal = (status, code) => ({ status, body: { code } });

describe.each(ENGINES)('proposals on %s', (engine) => {
  const server = useServer(engine);
  const statusOf = async (path, client = server.guest) => (await client.get(path)).status;
  const outingOf = async ({ outingId }) => (await server.guest.get(`/outings/${outingId}`)).body;
  const people = async () => [
    await server.signIn({ name: 'Rin' }),
    await server.signIn({ role: 'moderator' }),
  ];

  it('is returned, mended and published under the name of its author, and open apps hear of it', async () => {
    const [rin, moderator] = await people();
    await publishCatalog(server);
    const desk = await moderator.listen();
    const proposal = await propose(rin, {
      authorName: 'Someone else',
      status: 'retired',
      area: 'south east',
      distanceKm: undefined,
      species: ['ardea herodias'],
    });
    await submit(rin, proposal);
    await desk.next('queue.changed', ({ counts }) => counts.submittedProposals === 1);
    await decide(moderator, proposal, 'return', { note: 'Which pond?' });
    expect((await rin.get('/proposals')).body.proposals).toMatchObject([
      { state: 'returned', note: 'Which pond?', outingId: null },
    ]);

    await save(rin, proposal, { title: 'Heron pond' });
    await submit(rin, proposal);
    const live = await server.guest.listen();
    const published = (await decide(moderator, proposal, 'publish')).body;
    await live.next('catalog.changed');
    expect(published).toMatchObject({ state: 'published', note: null });
    expect((await decide(moderator, proposal, 'publish')).body.outingId).toBe(published.outingId);
    expect((await server.guest.get('/outings?q=heron+pond')).body.outings).toMatchObject([
      {
        id: published.outingId,
        authorName: 'Rin',
        area: 'Southeast',
        distanceKm: 0.67,
        routeLine: ROUTE,
        waypoints: WAYPOINTS,
        species: [{ commonName: 'Great Blue Heron' }],
      },
    ]);
    await rin.patch('/me', { displayName: 'Rin O.' });
    expect((await outingOf(published)).authorName).toBe('Rin O.');
  });

  it('saves an incomplete draft, and says by field why it cannot be submitted', async () => {
    const rin = await server.signIn();
    const event = { kind: 'event', eventStart: '10 Oct 2026 11:00', eventEnd: '2026-10-10T09:00' };
    const waypoints = [
      { ...WAYPOINTS[0], ...event },
      { ...WAYPOINTS[1], name: ' ', lat: 45.37 },
    ];
    const { id, outing } = await propose(rin, {
      title: '',
      summary: 'x'.repeat(1001),
      species: ['Dodo'],
      waypoints,
    });
    expect(outing.waypoints[0]).toMatchObject({
      eventStart: '2026-10-10T18:00:00.000Z',
      eventEnd: event.eventEnd,
    });
    const { status, body } = await rin.post(`/proposals/${id}/submit`);
    expect(status).toBe(422);
    expect(Object.fromEntries(body.problems.map(Object.values))).toEqual({
      title: 'Give your outing a title.',
      summary: 'It can have at most 1,000 characters.',
      'species[0]': 'The guide has no species named “Dodo”.',
      'waypoints[0].eventEnd': 'Its end is before its start.',
      'waypoints[1].name': 'Give this waypoint a name.',
      'waypoints[1]': 'It lies 6.9 mi from the route: move it closer, or lead the route past it.',
    });
  });

  it("reads no path, and takes no picture but the author's own", async () => {
    const [rin, other] = await people();
    const proposal = await propose(rin);
    expect(await save(rin, proposal, { route: 'walk.gpx' })).toMatchObject(
      refusal(400, 'invalid_request'),
    );
    for (const cover of ['cover.jpg', await uploadPhoto(other)]) {
      expect(await save(rin, proposal, { cover })).toMatchObject(refusal(422, 'photos_missing'));
    }
  });

  it('shows nothing, pictures included, before it is published', async () => {
    const [rin, moderator] = await people();
    const proposal = await propose(rin);
    const { cover } = proposal.outing;
    const path = `/proposals/${proposal.id}`;
    const listed = async () =>
      (await moderator.get('/proposals')).body.proposals.map(({ id }) => id);
    await sweep(server.context, Date.now() + 2 * DAY_MS);
    expect([await statusOf(cover), await statusOf(proposal.photoLinks[cover])]).toEqual([404, 200]);
    expect([await statusOf(path, moderator), await listed()]).toEqual([404, []]);

    await submit(rin, proposal);
    expect([await statusOf(path, moderator), await listed()]).toEqual([200, [proposal.id]]);
    expect([await statusOf(path, await server.signIn()), await statusOf(cover)]).toEqual([
      404, 404,
    ]);

    await rin.delete(path);
    expect([await listed(), await filesOf(server, cover)]).toEqual([[], []]);
  });

  it('publishes only what the moderator has read', async () => {
    const [rin, moderator] = await people();
    const read = await submit(rin, await propose(rin));
    expect(await save(rin, read, { title: 'Swapped' })).toMatchObject(refusal(409, 'under_review'));
    await rin.post(`/proposals/${read.id}/withdraw`);
    await save(rin, read, { title: 'Swapped' });
    const { revision } = await submit(rin, read);
    for (const stale of [{}, { revision: read.revision }]) {
      expect(await decide(moderator, read, 'publish', stale)).toMatchObject(
        refusal(409, 'edit_conflict'),
      );
    }
    expect(
      (await outingOf((await decide(moderator, read, 'publish', { revision })).body)).title,
    ).toBe('Swapped');
  });

  it('keeps the published outing up during a change, and its id, posts and marks after it', async () => {
    const [rin, walker] = await people();
    const first = await publishProposal(server, rin, await propose(rin));
    const { outingId } = first;
    const before = await outingOf(first);
    const sighting = await post(walker, { outingId });
    await walker.post('/taken', { outingId });

    await save(rin, first, { title: 'A slip' });
    await rin.delete(`/proposals/${first.id}`);
    expect((await rin.get(`/proposals/${first.id}`)).body).toMatchObject({
      state: 'published',
      outing: first.outing,
    });

    const cover = await uploadPhoto(rin);
    await save(rin, first, { title: 'Lake walk', cover });
    expect(await outingOf(first)).toEqual(before);
    expect([await statusOf(before.coverUrl), await statusOf(cover)]).toEqual([200, 404]);

    const after = await outingOf(await publishProposal(server, rin, first));
    expect(after).toEqual({ ...before, title: 'Lake walk', coverUrl: after.coverUrl });
    expect([await statusOf(before.coverUrl), await statusOf(after.coverUrl)]).toEqual([404, 200]);
    expect((await reread(walker, sighting)).outing.title).toBe('Lake walk');
    expect((await walker.get('/taken')).body.taken).toMatchObject([{ outing: { id: outingId } }]);
  });

  it('stays retired until a moderator publishes it again', async () => {
    const [rin, moderator] = await people();
    const proposal = await publishProposal(server, rin, await propose(rin));
    const retire = (who) => who.post(`/outings/${proposal.outingId}/retire`);
    await retire(moderator);
    expect((await outingOf(proposal)).status).toBe('retired');
    expect((await outingOf(await publishProposal(server, rin, proposal))).status).toBe('published');

    await submit(rin, (await save(rin, proposal, { title: 'Waiting' })).body);
    await retire(rin);
    expect((await decide(moderator, proposal, 'publish')).status).toBe(404);
    expect((await outingOf(proposal)).status).toBe('retired');
  });

  it('is never overwritten by an import', async () => {
    const rin = await server.signIn();
    const proposal = await publishProposal(server, rin, await propose(rin));
    const before = await outingOf(proposal);
    const names = ['pond-walk', proposal.outingId, `proposals/${proposal.id}`];
    for (const name of names) {
      await importFixture(server.context, {
        outings: { [name]: { cover: name.includes('/') ? '../cover.jpg' : 'cover.jpg' } },
      });
    }
    expect(await outingOf(proposal)).toEqual(before);
  });

  it("publishes nothing of a suspended author's", async () => {
    const [rin, moderator] = await people();
    const proposal = await submit(rin, await propose(rin));
    await suspend(moderator, rin);
    expect(await decide(moderator, proposal, 'publish')).toMatchObject(
      refusal(409, 'author_suspended'),
    );
    expect((await decide(moderator, proposal, 'return')).body.state).toBe('returned');
  });

  it('goes with its account, and leaves a retired outing with no name or photos', async () => {
    const author = await server.signIn({ name: 'Leaving author' });
    const photo = await uploadPhoto(author);
    const proposal = await publishProposal(
      server,
      author,
      await propose(author, {
        cover: photo,
        credit: 'Photos by Leaving author',
        waypoints: [{ ...WAYPOINTS[0], photos: [photo] }],
      }),
    );
    const draft = await propose(author, { title: 'Secret draft' });
    await author.delete('/me');
    expect(await outingOf(proposal)).toMatchObject({
      status: 'retired',
      coverUrl: '',
      waypoints: [{ photoUrls: [] }],
    });
    expect([await filesOf(server, photo), await filesOf(server, draft.outing.cover)]).toEqual([
      [],
      [],
    ]);
    expect(JSON.stringify(await dumpTables(server.context.db))).not.toMatch(
      /Leaving author|Secret draft/,
    );
  });
});

describe('a backup', () => {
  const server = useServer('sqlite');

  it('holds a draft with its picture, which stays private', async () => {
    const { id, outing } = await propose(await server.signIn({ sub: 'rin' }));
    const { settings } = server.context;
    const [file, dataDir] = [join(settings.dataDir, 'backup.tar'), join(settings.dataDir, 'copy')];
    await createBackup(server.context, file);
    await restoreBackup({ ...settings, dataDir }, file);
    const restored = await startServer({ sharing: server, env: { DATA_DIR: dataDir } });
    onTestFinished(restored.close);

    const { body } = await (await restored.signIn({ sub: 'rin' })).get(`/proposals/${id}`);
    expect(body.outing).toEqual(outing);
    expect((await restored.guest.get(body.photoLinks[outing.cover])).status).toBe(200);
    expect((await restored.guest.get(outing.cover)).status).toBe(404);
  });
});

describe("an author's allowances", () => {
  const limits = {
    proposalsPerHour: 3,
    unpublishedProposals: 2,
    proposalSavesPerMinute: 1,
    submissionsPerHour: 1,
  };
  const server = useServer('sqlite', { limits });

  it('bound drafts, saves and submissions', async () => {
    const rin = await server.signIn();
    const begin = () => rin.post('/proposals', { outing: {} });
    const [first, second] = [await propose(rin), await propose(rin)];
    expect(await begin()).toMatchObject(refusal(409, 'too_many_proposals'));
    await save(rin, first, { title: 'One' });
    expect(await save(rin, first, { title: 'Two' })).toMatchObject(refusal(429, 'rate_limit'));
    await submit(rin, first);
    expect(await rin.post(`/proposals/${second.id}/submit`)).toMatchObject(
      refusal(429, 'rate_limit'),
    );
    for (const { id } of [first, second]) await rin.delete(`/proposals/${id}`);
    expect([(await begin()).status, (await begin()).status]).toEqual([201, 429]);
  });
});
