import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';
import { ENGINES } from '../testing/databases';
import { useServer } from '../testing/use-server';
import { importFixture } from './fixtures';

describe.each(ENGINES)('the catalog on %s', (engine) => {
  const server = useServer(engine);
  let id, ospreyId;
  const titles = async (query) =>
    (await server.guest.get(`/outings?${query}`)).body.outings.map(({ title }) => title);

  beforeAll(async () => {
    const { outingIds, speciesIds } = await importFixture(server.context, {
      species: [{ commonName: 'Osprey', scientificName: 'Pandion haliaetus', group: 'bird' }],
      outings: {
        walk: { title: 'Café walk' },
        paddle: {
          activities: ['paddling'],
          durationMinutes: 400,
          area: 'East Portland',
          species: ['Osprey'],
        },
        old: { status: 'retired' },
        unfinished: { status: 'draft' },
      },
    });
    id = Object.fromEntries(outingIds);
    ospreyId = speciesIds.get('Osprey');
  });

  it('lists published outings by each filter', async () => {
    expect(await titles('')).toEqual(['Café walk', 'paddle']);
    expect(await titles('activity=paddling&activity=walking')).toEqual(['Café walk', 'paddle']);
    for (const query of [
      'activity=paddling',
      'duration=full',
      'area=East+Portland',
      `speciesTagId=${ospreyId}`,
      'q=OSPR',
    ]) {
      expect(await titles(query)).toEqual(['paddle']);
    }
    expect(await titles('q=cafe')).toEqual(['Café walk']);
    expect((await server.guest.get('/outings?activity=flying')).status).toBe(400);
  });

  it('gives a retired outing by its id, and never a draft', async () => {
    expect((await server.guest.get(`/outings/${id.old}`)).body.status).toBe('retired');
    expect((await server.guest.get(`/outings/${id.unfinished}`)).status).toBe(404);
  });

  it('counts one mark a day, however many arrive at once', async () => {
    const rin = await server.signIn();
    const mark = { outingId: id.walk, takenAt: '2026-03-01T20:00:00Z' };
    const answers = await Promise.all([1, 2, 3].map(() => rin.post('/taken', mark)));
    expect(answers.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
    expect(answers.find(({ status }) => status === 409).body).toEqual({
      code: 'already_taken',
      message: 'Already marked today',
    });
    expect((await rin.get('/taken')).body.taken).toMatchObject([
      { outing: { id: id.walk }, count: 1 },
    ]);
    expect((await (await server.signIn()).get('/taken')).body.taken).toEqual([]);
  });

  it("keeps a late mark's own day, which turns at the region's midnight", async () => {
    const rin = await server.signIn();
    const mark = async (outingId, takenAt) =>
      (await rin.post('/taken', { outingId, takenAt })).status;
    expect(await mark(id.walk, '2026-01-06T08:00:00Z')).toBe(201);
    expect(await mark(id.walk, '2026-01-06T07:59:00Z')).toBe(201);
    expect(await mark(id.walk, '2026-01-05T09:00:00Z')).toBe(409);
    expect(await mark(id.old, '2026-02-01T09:00:00Z')).toBe(201);
    expect((await rin.get('/taken')).body.taken).toMatchObject([
      { outing: { status: 'retired' }, count: 1 },
      { lastTakenAt: '2026-01-06T08:00:00.000Z', count: 2 },
    ]);
  });

  it('takes a mark from the future as made now, and refuses what cannot be marked', async () => {
    const rin = await server.signIn();
    const { body } = await rin.post('/taken', {
      outingId: id.walk,
      takenAt: '2999-01-01T00:00:00Z',
    });
    expect(Date.parse(body.lastTakenAt)).toBeLessThanOrEqual(Date.now());
    expect(
      (await rin.post('/taken', { outingId: id.walk, takenAt: '0001-01-01T00:00:00Z' })).status,
    ).toBe(422);
    expect((await rin.post('/taken', { outingId: id.unfinished })).status).toBe(404);
    expect((await rin.post('/taken', { outingId: randomUUID() })).status).toBe(404);
    expect((await server.guest.post('/taken', { outingId: id.walk })).status).toBe(401);
  });

  it('answers 304 until the list changes', async () => {
    const ask = (headers) => server.app.inject({ url: '/outings', headers });
    const plain = await ask({});
    expect(plain.json().outings).toHaveLength(2);
    expect((await ask({ 'accept-encoding': 'gzip, br' })).headers['content-encoding']).toBe('gzip');
    const known = { 'if-none-match': plain.headers.etag };
    expect((await ask(known)).statusCode).toBe(304);
    await importFixture(server.context, { outings: { newest: {} } });
    expect((await ask(known)).json().outings[0].title).toBe('newest');
  });
});
