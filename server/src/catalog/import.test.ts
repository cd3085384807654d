import { rm, symlink, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { ACTIVITIES, DURATION_BUCKETS, WAYPOINT_KINDS } from '@nature-guide/contract';
import sharp from 'sharp';
import { describe, expect, it, onTestFinished } from 'vitest';
import { PACKAGED } from '../config/paths';
import { ENGINES } from '../testing/databases';
import { makePhoto } from '../testing/pictures';
import { useServer } from '../testing/use-server';
import { importFixture, outingFile, WAYPOINTS, writeCatalog } from './fixtures';
import { importCatalog } from './import';

const HERON = { commonName: 'Great Blue Heron', scientificName: 'Ardea herodias', group: 'bird' };
const withWaypoint = (changes) => ({ waypoints: [{ ...WAYPOINTS[0], ...changes }] });
const event = (eventStart, eventEnd) => withWaypoint({ kind: 'event', eventStart, eventEnd });

async function temporaryCatalog(fixture) {
  const folder = await writeCatalog(fixture);
  onTestFinished(() => rm(folder, { recursive: true }));
  return folder;
}

describe.each(ENGINES)('importing a catalog on %s', (engine) => {
  const server = useServer(engine);
  const load = (fixture) => importFixture(server.context, fixture);
  const read = async ({ outingIds }, slug) =>
    (await server.guest.get(`/outings/${outingIds.get(slug)}`)).body;

  it('publishes, repeats without a change, updates in place and retires', async () => {
    const first = await load({
      species: [HERON],
      outings: { pond: { species: ['ardea herodias'] } },
    });
    const published = await read(first, 'pond');
    expect(published).toMatchObject({
      durationBucket: '1to3h',
      startLat: 45.47,
      startLng: -122.65,
      species: [{ commonName: HERON.commonName }],
    });

    const repeat = await load({
      species: [HERON],
      outings: { pond: { species: ['Great Blue Heron'] } },
    });
    expect([repeat.outings, repeat.species]).toEqual(
      Array(2).fill({ added: 0, updated: 0, unchanged: 1 }),
    );

    const live = await server.guest.listen();
    await load({
      outings: { pond: { title: 'Lake', status: 'retired', waypoints: WAYPOINTS.slice(1) } },
    });
    await live.next('catalog.changed');
    expect(await read(first, 'pond')).toMatchObject({
      title: 'Lake',
      status: 'retired',
      publishedAt: published.publishedAt,
      waypoints: [{ id: published.waypoints[1].id, order: 1 }, { order: 2 }],
    });
    await expect(load({ outings: { pond: { status: 'draft' } } })).rejects.toThrow(
      /pond.json: status: .*"retired"/,
    );
  });

  it('keeps the id of a waypoint that is renamed, moved or named like another', async () => {
    const [gate, pond, oak] = WAYPOINTS;
    const views = [pond, oak].map((waypoint) => ({ ...waypoint, name: 'Viewpoint' }));
    const idsOf = async (...waypoints) =>
      (await read(await load({ outings: { views: { waypoints } } }), 'views')).waypoints.map(
        ({ id }) => id,
      );
    const before = await idsOf(gate, pond, ...views);
    const [added, ...kept] = await idsOf(
      { ...pond, name: 'Bench' },
      { ...gate, name: 'Gate' },
      { ...pond, lat: 45.472 },
      ...views,
    );
    expect(kept).toEqual(before);
    expect(before).not.toContain(added);
  });

  it('imports species alone, and keeps an id through a change of either name', async () => {
    const wren = {
      commonName: 'Winter Wren',
      scientificName: 'Troglodytes hiemalis',
      group: 'Bird',
    };
    const id = (await load({ species: [wren] })).speciesIds.get('Winter Wren');
    await load({ species: [{ ...wren, commonName: 'Pacific Wren' }] });
    const renamed = {
      ...wren,
      commonName: 'Pacific Wren',
      scientificName: 'Troglodytes pacificus',
    };
    const folder = await temporaryCatalog({ species: [renamed] });
    await importCatalog(server.context, join(folder, 'species.json'));
    const { species } = (await server.guest.get('/species')).body;
    expect(species.filter(({ commonName }) => commonName.includes('Wren'))).toMatchObject([
      { ...renamed, id, group: 'bird' },
    ]);
  });

  it('changes nothing when one file is wrong', async () => {
    const everything = async () => [
      (await server.guest.get('/outings')).body,
      (await server.guest.get('/species')).body,
    ];
    const before = await everything();
    const species = [{ commonName: 'Coyote', scientificName: 'Canis latrans', group: 'mammal' }];
    await expect(
      load({ species, outings: { good: {}, wrong: { species: ['Dodo'] } } }),
    ).rejects.toThrow('outings/wrong.json: species[0]: "Dodo" is unknown');
    expect(await everything()).toEqual(before);
  });

  it.each([
    [{ title: undefined }, 'title: it is missing'],
    [{ title: 'a\0b' }, 'title: it has a character that cannot be saved'],
    [{ sumary: 'x' }, 'there is no field named "sumary"'],
    [{ area: 'Seattle' }, 'area: "Seattle" is not one of North, '],
    [{ distanceKm: '4,5' }, 'distanceKm: expected a number'],
    [{ distanceKm: -1 }, 'distanceKm: it cannot be under 0'],
    [{ species: Array(101).fill('Otter') }, 'species: it can list at most 100'],
    [{ durationMinutes: 1.5 }, 'durationMinutes: expected a whole number'],
    [
      {
        route: [
          [-122.65, 45.47],
          [-122.65, 45.48],
        ],
      },
      'route[0]: latitude and longitude are swapped: write 45.47, -122.65',
    ],
    [withWaypoint({ lat: 47.6 }), 'waypoints[0].lat: 47.6, -122.65 lies outside Portland'],
    [withWaypoint({ lng: 122.65 }), 'waypoints[0].lat: the longitude has the wrong sign'],
    [event('2027-05-08 09:00'), 'waypoints[0]: an event needs both'],
    [event('2027-05-08 09:00', '2027-05-08 08:00'), 'waypoints[0]: eventEnd is before eventStart'],
    [
      event('05/08/2027 09:00', '2027-05-08 10:00'),
      'waypoints[0].eventStart: "05/08/2027 09:00" could be read two ways',
    ],
    [
      event('2027-03-14 02:30', '2027-03-14 09:00'),
      'waypoints[0].eventStart: "2027-03-14 02:30" falls in the hour',
    ],
    [
      event('2027-11-07 00:30', '2027-11-07 01:30'),
      'waypoints[0].eventEnd: "2027-11-07 01:30" falls in the hour',
    ],
    [{ cover: 'lost.jpg' }, 'cover: "lost.jpg" is not there'],
    [{ cover: 'bad.json' }, 'cover: "bad.json" cannot be read as a JPEG'],
  ])('names the file, field and cause of %j', async (changes, message) => {
    await expect(load({ outings: { bad: changes } })).rejects.toThrow(
      `outings/bad.json: ${message}`,
    );
  });

  it.each([
    [
      { 'outings/a.json': '{\n"title": "x"\n"area": 1}' },
      'outings/a.json: line 3, column 1: not JSON',
    ],
    [
      { 'outings/a.json': Buffer.from('{"title": "Café"}', 'latin1') },
      'outings/a.json: it is not UTF-8',
    ],
    [{ 'outings/a.json': '{"title": “x”}' }, 'use straight quotes'],
    [{ 'outings/a.json': '{"title": "x\r\ny"}' }, 'write a line break as \\n'],
    [{ 'outings/a.json': '[{} {}]' }, 'is a comma or a quote missing'],
    [{ 'outings/a.json.rtf': '{\\rtf1 x}' }, 'outings/a.json.rtf: it is rich text'],
    [
      { 'outings/a.jsonc': '{"cover": "photos\\pond.jpg"}' },
      'line 1: a backslash cannot stand alone',
    ],
    [
      { 'outings/a.json': '{"waypoints": [{"name": "Pond", "tips": {},\nname: "Oak"}]}' },
      'outings/a.json: line 2: "name" is given twice',
    ],
    [{ 'stray.json': '{}' }, 'stray.json: import a folder that holds'],
    [
      { 'species.json': JSON.stringify([HERON, HERON]) },
      'species.json: [1].commonName: "Great Blue Heron" is listed twice',
    ],
    [{}, 'it holds neither'],
  ])('explains an unusable file (%#)', async (files, message) => {
    await expect(load({ files })).rejects.toThrow(message);
  });

  it('reads a file as people save it like the clean one', async () => {
    const stop = { ...WAYPOINTS[0], kind: 'food_drink', description: 'Café\nand cake' };
    await load({ outings: { saved: { waypoints: [stop] } } });
    const typed = outingFile(' saved ', {
      status: 'Published',
      area: 'SOUTH EAST',
      activities: ['Walking', 'walking'],
      durationMinutes: '90',
      credit: '',
      waypoints: [
        { ...stop, kind: 'Food/Drink', description: 'Cafe\u0301\r\nand cake', tips: null },
      ],
    });
    const saved = `\ufeff${JSON.stringify(typed, null, '\t').replace(/\n}$/, ',\n}').replaceAll('\n', '\r\n')}`;
    const { outings } = await load({
      files: { 'outings/Saved.JSON': saved, 'outings/._Saved.json': '\0' },
    });
    expect(outings).toEqual({ added: 0, updated: 0, unchanged: 1 });
  });

  it('takes marks of JSON within texts and comments for what they are', async () => {
    const summary = 'A "title": {x} at http://example.org, or C:\\ /* here';
    const file = JSON.stringify(outingFile('Marks', { summary })).replace(
      '{',
      '{ // "title": it\'s C:\\docs\n',
    );
    expect(
      await read(await load({ files: { 'outings/marks.json': file } }), 'marks'),
    ).toMatchObject({ summary });
  });

  it('finds a picture whose accents macOS has stored apart', async () => {
    const { outings } = await load({
      outings: { cafe: { cover: 'caf\u00e9.jpg' } },
      files: { 'outings/cafe\u0301.jpg': await makePhoto() },
    });
    expect(outings.added).toBe(1);
  });

  it("reads event times on the region's clocks, unless they name an offset", async () => {
    const summary = await load({
      outings: { fair: event('2027-07-17 18:30', '2027-07-18T04:00:00Z') },
    });
    expect((await read(summary, 'fair')).waypoints).toMatchObject([
      { eventStart: '2027-07-18T01:30:00.000Z', eventEnd: '2027-07-18T04:00:00.000Z' },
    ]);
  });

  it('serves pictures upright, reduced and without metadata', async () => {
    const photo = await sharp({
      create: { width: 2400, height: 1200, channels: 3, background: '#a40' },
    })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    const summary = await load({
      outings: { photos: withWaypoint({ photos: ['more\\oak.jpg'] }) },
      files: { 'outings/more/oak.jpg': photo },
    });
    const answer = await fetch(
      server.url + (await read(summary, 'photos')).waypoints[0].photoUrls[0],
    );
    expect(answer.headers.get('cache-control')).toContain('immutable');
    const { width, height, exif } = await sharp(await answer.arrayBuffer()).metadata();
    expect([width, height, exif]).toEqual([600, 1200, undefined]);
    expect((await server.guest.get(`/catalog/${'0'.repeat(32)}.jpg`)).status).toBe(404);
  });

  it('takes no picture from outside the folder, by path or by link', async () => {
    const outside = join(await temporaryCatalog({}), 'outings/cover.jpg');
    const folder = await temporaryCatalog({ outings: { linked: { cover: 'link.jpg' } } });
    await symlink(outside, join(folder, 'outings/link.jpg'));
    await writeFile(
      join(folder, 'outings/named.json'),
      JSON.stringify(outingFile('x', { cover: outside })),
    );
    const { problems } = await importCatalog(server.context, folder).catch((error) => error);
    expect(problems).toEqual(Array(2).fill(expect.stringContaining('lies outside the folder')));
  });
});

describe('the sample catalog', () => {
  const server = useServer('sqlite');

  it('covers every activity, duration and kind of waypoint, and says that it is a sample', async () => {
    await importCatalog(server.context, PACKAGED.catalog);
    const { outings } = (await server.guest.get('/outings')).body;
    const waypoints = outings.flatMap((outing) => outing.waypoints);
    expect(new Set(outings.flatMap(({ activities }) => activities))).toEqual(new Set(ACTIVITIES));
    expect(new Set(outings.map(({ durationBucket }) => durationBucket))).toEqual(
      new Set(DURATION_BUCKETS),
    );
    expect(new Set(waypoints.map(({ kind }) => kind))).toEqual(new Set(WAYPOINT_KINDS));
    for (const { credit } of outings) expect(credit).toMatch(/nobody has checked.*OpenStreetMap/);
    for (const { name } of waypoints.filter(({ kind }) => kind === 'event'))
      expect(name).toMatch(/^Example/);
  });
});
