import { describe, expect, it } from 'vitest';
import { importFixture } from '../catalog/fixtures';
import { comment, edit, judge, post, publishCatalog, reread } from '../testing/actions';
import { ENGINES } from '../testing/databases';
import { useServer } from '../testing/use-server';

const named = (commonName, scientificName) => ({ commonName, scientificName, group: 'other' });

describe.each(ENGINES)('species on %s', (engine) => {
  const server = useServer(engine);
  const naturalist = () => server.signIn({ role: 'naturalist' });
  const search = async (q) => (await server.guest.get(`/species?q=${q}`)).body.species;

  it('adds a species for everyone at once, and gives the known one for either name', async () => {
    const [expert, live] = [await naturalist(), await server.guest.listen()];
    const { status, body } = await expert.post(
      '/species',
      named(' Leopard\n Slug ', 'Limax maximus'),
    );
    expect([status, body.commonName, body.sensitive]).toEqual([201, 'Leopard Slug', false]);
    await live.next('catalog.changed');
    for (const again of [named('leopard-slug', 'Limax'), named('Great Slug', 'LIMAX MAXIMUS')]) {
      expect(await expert.post('/species', again)).toMatchObject({ status: 200, body });
    }
    expect(await search('slugs')).toEqual([body]);
    const refused = await expert.post('/species', named('???', 'Limax'));
    expect(refused.body.message).toBe('A common name needs some letters.');
  });

  it('keeps an added species through an import, or merges it with the one that is imported', async () => {
    const expert = await naturalist();
    const add = async (species) => (await expert.post('/species', species)).body;
    const imported = async (...species) =>
      (await importFixture(server.context, { species })).speciesIds;
    const snail = await add({ ...named('Sideband', 'Monadenia fidelis'), sensitive: true });
    const twin = await add(named('Pill Bug', 'Armadilidium vulgaris'));
    const [tagged, plain] = [
      await post(expert, { speciesTagId: twin.id }),
      await post(await server.signIn()),
    ];
    await comment(expert, plain, { speciesTagId: twin.id });
    const id = (await imported(named('Roly-poly', 'Armadillidium vulgare'))).get('Roly-poly');
    expect(await search('sideband')).toEqual([snail]);

    await imported(
      named('Pacific Sideband', 'Monadenia fidelis'),
      named('Pill Bug', 'Armadillidium vulgare'),
    );
    expect(await search('sideband')).toEqual([{ ...snail, commonName: 'Pacific Sideband' }]);
    expect(await search('pill')).toMatchObject([{ id }]);
    for (const one of [tagged, plain]) expect((await reread(expert, one)).speciesTagId).toBe(id);
  });

  it('tells open apps when an import takes the place from their posts', async () => {
    const { outingId } = await publishCatalog(server);
    const turtle = named('Pond Turtle', 'Actinemys marmorata');
    const { speciesIds } = await importFixture(server.context, { species: [turtle] });
    const seen = await post(await server.signIn(), {
      outingId,
      speciesTagId: speciesIds.get('Pond Turtle'),
    });
    const live = await server.guest.listen();
    await importFixture(server.context, { species: [{ ...turtle, sensitive: true }] });
    await live.next('resync');
    expect((await reread(server.guest, seen)).outing).toBeNull();
  });

  it('lists each species of a year once, by group, with its first day and post', async () => {
    const { heronId, egretId, fungusId } = await publishCatalog(server);
    const rin = await server.signIn();
    const saw = (speciesTagId, seenOn) => post(rin, { speciesTagId, seenOn });
    const list = async (query) => (await rin.get(`/me/species?${query}`)).body;
    const [fungus, may, march] = [
      await saw(fungusId, '2025-01-01'),
      await saw(heronId, '2025-05-02'),
      await saw(heronId, '2025-03-09'),
    ];
    await saw(heronId, '2024-12-31');
    const today = await saw(egretId);
    await post(await server.signIn(), { speciesTagId: egretId, seenOn: '2025-02-02' });
    expect(await list('year=2025')).toEqual({
      species: [
        { ...march.species, firstSeenOn: '2025-03-09', postId: march.id },
        { ...fungus.species, firstSeenOn: '2025-01-01', postId: fungus.id },
      ],
      years: [Number(today.seenOn.slice(0, 4)), 2025, 2024],
    });
    expect((await list('')).species).toMatchObject([{ id: egretId }]);

    const lastSeen = async () =>
      (await server.guest.get(`/species/${heronId}/last-seen`)).body.seenOn;
    expect(await lastSeen()).toBe('2025-05-02');
    await rin.delete(`/posts/${march.id}`);
    await edit(rin, fungus, { seenOn: '2024-10-10' });
    expect((await list('year=2025')).species).toMatchObject([{ postId: may.id }]);
    await judge(await server.signIn({ role: 'moderator' }), may, 'hide');
    expect(await lastSeen()).toBe('2024-12-31');
  });

  it("counts a plain post's tag until it is named otherwise, and of a question only a naming", async () => {
    const { heronId, egretId, owlId } = await publishCatalog(server);
    const [rin, expert] = [await server.signIn(), await naturalist()];
    const listed = async () => (await rin.get('/me/species')).body.species.map(({ id }) => id);
    const plain = await post(rin, { speciesTagId: heronId });
    const question = await post(rin, { speciesTagId: owlId, isQuestion: true });
    await comment(expert, question);
    expect(await listed()).toEqual([heronId]);
    await comment(expert, plain, { speciesTagId: egretId });
    await comment(expert, question, { speciesTagId: owlId });
    expect(await listed()).toEqual([egretId, owlId]);
    await comment(await naturalist(), question, { speciesTagId: heronId });
    expect(await listed()).toEqual([egretId]);
  });
});
