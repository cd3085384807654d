import { describe, expect, it } from 'vitest';
import { nearestOnRoute, routeMeters } from './geometry';
import { readGpx } from './gpx';

const LINE = [
  [45.47, -122.65],
  [45.471, -122.651],
  [45.472, -122.65],
  [45.473, -122.652],
];
const HEART = `<ele>9</ele><time>2026-05-02T15:51:15Z</time><extensions>
  <gpxtpx:TrackPointExtension><gpxtpx:hr>130</gpxtpx:hr></gpxtpx:TrackPointExtension></extensions>`;

const points = (tag, line, inside = '') =>
  line.map(([lat, lng]) => `<${tag} lon="${lng}" lat="${lat}">${inside}</${tag}>`).join('\n');
const track = (name, ...segments) =>
  `<trk><name>${name}</name>${segments.map((line) => `<trkseg>${points('trkpt', line)}</trkseg>`).join('')}</trk>`;
const file = (content, version = '1.1') => `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="${version}" creator="A watch" xmlns="http://www.topografix.com/GPX/${version.replace('.', '/')}">${content}</gpx>`;
const read = (text) => readGpx(new Blob([text]));

describe('reading GPX', () => {
  it.each([
    ['GPX 1.1', file(track('Walk', LINE))],
    ['GPX 1.0', file(track('Walk', LINE), '1.0')],
    [
      'a planned route',
      file(`<rte><name>Walk</name>${points('rtept', LINE, '<name>#1</name>')}</rte>`),
    ],
    ['segments, some empty', file(track('Walk', [], LINE.slice(0, 2), [], LINE.slice(2)))],
    ['segments of one point', file(track('Walk', ...LINE.map((point) => [point])))],
    ['an empty track beside it', file(track('Nothing', []) + track('Walk', LINE))],
    [
      'a byte-order mark, a blank line and CRLF',
      `\ufeff\n${file(track('Walk', LINE))}`.replaceAll('\n', '\r\n'),
    ],
    [
      'times and a heart rate',
      file(
        `<trk><name><![CDATA[Walk]]></name><trkseg>${points('trkpt', LINE, HEART)}</trkseg></trk>`,
      ),
    ],
    ['a start with no fix', file(track('Walk', [[0, 0], ...LINE]))],
  ])('gives the positions and nothing else of %s', async (_kind, text) => {
    expect(await read(text)).toEqual({ tracks: [{ name: 'Walk', route: LINE }], places: [] });
  });

  it('tells several tracks apart, and offers the named points', async () => {
    const named = points('wpt', [LINE[1]], '<name>Café & pond</name>');
    const planned = `<rte>${points('rtept', LINE, '<name>#001</name>')}</rte>`;
    const { tracks, places } = await read(
      file(points('wpt', [LINE[0]]) + named + track('Log', LINE) + track('Log', LINE) + planned),
    );
    expect(tracks.map(({ name }) => name)).toEqual(['Log', 'Log 2', 'Track 3']);
    expect(places).toEqual([{ name: 'Café & pond', lat: 45.471, lng: -122.651 }]);
  });

  it('brings a long recording within the limit, with its shape and its ends', async () => {
    const recorded = Array.from({ length: 9001 }, (_, step) => [
      Number((45.47 + step / 200_000).toFixed(6)),
      Number((-122.65 + Math.sin(step / 20) / 2000).toFixed(6)),
    ]);
    const [{ route }] = (await read(file(track('Long', recorded)))).tracks;
    expect(route.length).toBeLessThanOrEqual(2000);
    expect([route[0], route.at(-1)]).toEqual([recorded[0], recorded.at(-1)]);
    expect(routeMeters(route) / routeMeters(recorded)).toBeGreaterThan(0.995);
    const sampled = recorded.filter((_, step) => step % 37 === 0);
    for (const [lat, lng] of sampled) {
      expect(nearestOnRoute(route, { lat, lng }).metersOff).toBeLessThan(1);
    }
  });

  it.each([
    [file(points('wpt', LINE)), 'has no line in it'],
    [file(track('Still', [LINE[0]])), 'has no line in it'],
    ['<kml><Document/></kml>', 'is not a GPX file'],
    ['', 'is not a GPX file'],
    [file(track('Walk', LINE)).slice(0, -60), 'is damaged or cut short'],
    [file(track('Walk', LINE)).replace(/<\/trkseg>.*/s, ''), 'is damaged or cut short'],
  ])('names the cause (%#)', async (text, message) => {
    await expect(read(text)).rejects.toThrow(message);
  });

  it('refuses a file over 20 MB without reading it', async () => {
    const unread = { size: 20 * 1024 * 1024 + 1, text: () => Promise.reject(new Error('Read')) };
    await expect(readGpx(unread)).rejects.toThrow('is larger than 20 MB');
  });
});
