import { describe, expect, it } from 'vitest';
import { readRegion } from '../config/region';
import { useServer } from '../testing/use-server';
import { gpxFile, importFixture, outingFile, ROUTE, WAYPOINTS } from './fixtures';
import { moment } from './moments';

describe("an event's time", () => {
  const format = moment(readRegion());

  it.each([
    ['2026/10/10 11:00', '2026-10-10T18:00'],
    ['10 Oct 2026 11:00', '2026-10-10T18:00'],
    ['2026-10-10 8:00', '2026-10-10T15:00'],
    ['2026-10-10 11:00 PM', '2026-10-11T06:00'],
    ['2026-10-10 12:15 am', '2026-10-10T07:15'],
    ['2026/5/8 9:00', '2026-05-08T16:00'],
    ['10/25/2026 9:00:00\u202fAM', '2026-10-25T16:00'],
    ['25.10.2026 9.00', '2026-10-25T16:00'],
    ['10/10/2026 11:00', '2026-10-10T18:00'],
    ['Saturday, December 5th, 2026 at 1 p.m.', '2026-12-05T21:00'],
    ['2026-10-10 11:00 PDT', '2026-10-10T18:00'],
    ['2026-10-10 11:00 UTC', '2026-10-10T11:00'],
    ['2027-11-07 1:30 -08:00', '2027-11-07T09:30'],
  ])('reads %s', (written, utc) => {
    expect(format.parse(written)).toBe(`${utc}:00.000Z`);
  });

  it.each([
    ['05/08/2027 09:00', 'could be read two ways: write 2027-05-08 or 2027-08-05'],
    ['2026-07-10 11:00 PST', 'could be read two ways, as clocks show PDT then'],
    ['10/10/26 11:00', 'is not a date and time such as'],
    ['2026-02-30 11:00', 'is not a date and time such as'],
    ['10 Oct 2026', 'is not a date and time such as'],
    ['tomorrow 11:00', 'is not a date and time such as'],
    ['10 Oct 2026 11am to 1pm', 'is not a date and time such as'],
  ])('sends back %s', (written, message) => {
    expect(format.safeParse(written).error.issues[0].message).toContain(message);
  });
});

describe("an import's routes and files", () => {
  const server = useServer('sqlite');
  const load = (fixture) => importFixture(server.context, fixture);
  const loadTrack = (route, content) =>
    load({
      outings: { walk: { route, distanceKm: null } },
      files: { 'outings/walk.gpx': content },
    });
  const read = async ({ outingIds }) =>
    (await server.guest.get(`/outings/${outingIds.get('walk')}`)).body;
  const ELSEWHERE = ROUTE.map(([lat, lng]) => [lat + 2, lng]);
  const TWO_TRACKS = gpxFile({ Morning: ELSEWHERE, Evening: ROUTE });

  it('takes the route and its length from a GPX file, or from one of its tracks', async () => {
    const expected = { routeLine: ROUTE, distanceKm: 0.67 };
    expect(await read(await loadTrack('walk.gpx', gpxFile({ Walk: ROUTE })))).toMatchObject(
      expected,
    );
    expect(await read(await loadTrack('walk.gpx#Evening', TWO_TRACKS))).toMatchObject(expected);
  });

  it.each([
    [
      'walk.gpx',
      TWO_TRACKS,
      'holds 2 tracks: "Morning", "Evening". Choose one, as in "walk.gpx#Morning"',
    ],
    ['walk.gpx#Noon', TWO_TRACKS, 'names none of the tracks: "Morning", "Evening"'],
    ['walk.gpx#Morning', TWO_TRACKS, 'lies outside Portland–Vancouver, at 47.47, -122.65'],
    ['walk.gpx', gpxFile({ Drive: [...ROUTE, ...ELSEWHERE] }), 'goes partly outside'],
    ['walk.gpx', gpxFile({}), 'has no line in it'],
    ['cover.jpg', '', 'is not a GPX file'],
    ['lost.gpx', '', 'is not there'],
    ['../..', '', 'lies outside the folder'],
  ])('says what is wrong with %s (%#)', async (route, content, message) => {
    await expect(loadTrack(route, content)).rejects.toThrow(
      `outings/walk.json: route: "${route}" ${message}`,
    );
  });

  it('takes a waypoint a few blocks from its route, and refuses one that is miles away', async () => {
    const at = (lat) => load({ outings: { walk: { waypoints: [{ ...WAYPOINTS[0], lat }] } } });
    expect((await read(await at(45.467))).waypoints).toMatchObject([{ lat: 45.467 }]);
    await expect(at(45.37)).rejects.toThrow('waypoints[0]: it lies 6.9 mi from the route');
  });

  it('reads an outing saved as text or with no ending, and names what it passes over', async () => {
    const outing = JSON.stringify(outingFile('Plain'));
    const { outingIds, skippedFiles } = await load({
      files: {
        'outings/plain.txt': `\ufeff${outing}`,
        'outings/bare': `// Mine\n${outing}`,
        'outings/plain.json.bak': outing,
        'outings/notes.txt': 'Ask about the {north} gate',
        'outings/ride.docx': 'PK',
      },
    });
    expect([...outingIds.keys()]).toEqual(['bare', 'plain']);
    expect(skippedFiles).toEqual([
      'outings/notes.txt',
      'outings/plain.json.bak',
      'outings/ride.docx',
    ]);
  });
});
