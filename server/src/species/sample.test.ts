import { beforeAll, describe, expect, it } from 'vitest';
import { importCatalog } from '../catalog/import';
import { PACKAGED } from '../config/paths';
import { ENGINES } from '../testing/databases';
import { useServer } from '../testing/use-server';

describe.each(ENGINES)('searching the sample catalog on %s', (engine) => {
  const server = useServer(engine);
  beforeAll(() => importCatalog(server.context, PACKAGED.catalog).then(() => undefined));
  const search = async (path, q) =>
    (await server.guest.get(`${path}?q=${encodeURIComponent(q)}`)).body;
  const names = async (q) => (await search('/species', q)).species.map((one) => one.commonName);
  const titles = async (q) => (await search('/outings', q)).outings.map(({ title }) => title);
  const HERONS = ['Black-crowned Night Heron', 'Great Blue Heron', 'Green Heron'];

  it.each([
    ['herons', HERONS],
    ['heron.', HERONS],
    ['coopers hawk', ["Cooper's Hawk"]],
    ['stellers jay', ["Steller's Jay"]],
    ['redtailed hawk', ['Red-tailed Hawk']],
    ['grey squirrel', ['Eastern Gray Squirrel', 'Western Gray Squirrel']],
    ['Ardea herodias', ['Great Blue Heron']],
    ['tern', ['Caspian Tern']],
    ['terns', ['Caspian Tern']],
    ['red cedar', ['Western Redcedar']],
    ['saint johns wort', ["Common St. John's Wort"]],
    ['roly polies', ['Common Pill Bug']],
    ['greatblueheron', ['Great Blue Heron']],
    ['poison ivy', ['Pacific Poison Oak']],
    ['white egret', ['Great Egret']],
    ['malard', ['Mallard']],
    ['ospreey', ['Osprey']],
    ['piliated woodpeckers', ['Pileated Woodpecker']],
    ['kingfihsers', ['Belted Kingfisher']],
    ['piliated woodpeker', []],
    ['hwak', []],
  ])('%j finds %j', async (q, expected) => {
    expect(await names(q)).toEqual(expected);
  });

  it('finds every species of a kind, and the best match first', async () => {
    const all = await names('');
    expect(await names('owls')).toEqual(all.filter((name) => name.endsWith('Owl')));
    expect(await names('bumblebee')).toEqual(all.filter((name) => name.endsWith('Bumble Bee')));
    expect(await names('ducks')).toEqual(expect.arrayContaining(['Mallard', 'Wood Duck']));
    expect(await names('ducks')).not.toContain('Common Duckweed');
    expect(await names('raptors')).toEqual(expect.arrayContaining(['Osprey', 'Barred Owl']));
    expect(await names('conifers')).toEqual(expect.arrayContaining(['Douglas-fir', 'Grand Fir']));
    expect(await names('finches')).toContain('American Goldfinch');
    expect((await names('blue bird'))[0]).toBe('Western Bluebird');
    expect((await names('crow'))[0]).toBe('American Crow');
    expect((await names('yellow warbler'))[0]).toBe('Yellow Warbler');
  });

  it('finds outings by their title and by one species at a time', async () => {
    const { outings } = await search('/outings', '');
    const listing = (...patterns) =>
      outings
        .filter(({ species }) =>
          patterns.every((name) => species.some((one) => name.test(one.commonName))),
        )
        .map(({ title }) => title);
    expect(await titles('Mt Tabor')).toEqual(['Mount Tabor reservoirs and summit']);
    expect(await titles('Ardea herodias')).toEqual(listing(/Great Blue Heron/));
    expect(await titles('owls')).toEqual(listing(/Owl/));
    expect((await titles('oaks'))[0]).toBe('Oaks Bottom loop');
    expect(listing(/^Red/, /Heron/)).not.toEqual([]);
    expect(await titles('red heron')).toEqual([]);
  });

  it('has enough species to name what a child finds, and guards those that crowds harm', async () => {
    const { species } = await search('/species', '');
    const count = (wanted) => species.filter(({ group }) => group === wanted).length;
    expect(species.length).toBeGreaterThanOrEqual(700);
    expect(count('insect')).toBeGreaterThanOrEqual(120);
    expect(count('fungus')).toBeGreaterThanOrEqual(70);
    expect(count('plant')).toBeGreaterThanOrEqual(200);
    for (const q of ['owls', 'orchids', 'peregrine', 'painted turtle', 'western pond turtle']) {
      const marks = (await search('/species', q)).species.map(({ sensitive }) => sensitive);
      expect(new Set(marks), q).toEqual(new Set([true]));
    }
  });
});
