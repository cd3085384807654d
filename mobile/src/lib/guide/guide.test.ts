import { expect, it } from 'vitest';
import { directionsUrl } from './directions';
import { outingsThatFit } from './savedOutings';
import { tagsInOrder } from './tags';
import { withWaitingMarks } from './taken';
import { awayText, durationText, eventTimeText } from './wording';

const ZONE = 'America/Los_Angeles';

it('words durations and distances', () => {
  expect([45, 60, 210].map(durationText)).toEqual(['45 min', '1 h', '3 h 30 min']);
  expect([84, 996, 2340].map(awayText)).toEqual(['80 m away', '1.0 km away', '2.3 km away']);
});

it("gives an event's time on the region's clocks", () => {
  expect(eventTimeText('2026-07-18T01:30:00Z', ZONE)).toMatch(/^Fri, Jul 17, 2026, 6:30\sPM PDT$/);
});

it("links to each system's map app, with the name as plain text", () => {
  const stop = { lat: 45.5, lng: -122.6, name: 'Tea & toast (east) #2' };
  expect(directionsUrl(stop, 'ios')).toBe('maps://?daddr=45.5,-122.6');
  expect(directionsUrl(stop, 'android')).toBe(
    'geo:45.5,-122.6?q=45.5,-122.6(Tea%20%26%20toast%20east%20%232)',
  );
});

it("counts waiting marks once for each of the region's days", () => {
  const [pond, hill] = [{ id: 'pond' }, { id: 'hill' }];
  const mark = (outingId, time) => ({ outingId, createdAt: Date.parse(time) });
  const marks = [
    mark('pond', '2026-01-06T07:00Z'),
    mark('hill', '2026-01-06T08:30Z'),
    mark('pond', '2026-01-06T09:00Z'),
    mark('pond', '2026-01-06T10:00Z'),
  ];
  const taken = [{ outing: pond, lastTakenAt: '2026-01-05T20:00:00.000Z', count: 4 }];
  expect(withWaitingMarks(taken, marks, [hill], ZONE)).toEqual([
    { outing: pond, lastTakenAt: '2026-01-06T09:00:00.000Z', count: 5 },
    { outing: hill, lastTakenAt: '2026-01-06T08:30:00.000Z', count: 1 },
  ]);
});

it("puts the species that were asked for first, and otherwise keeps the author's order", () => {
  const names = ['Mallard', 'Green Heron', 'Great Blue Heron'];
  const outing = { species: names.map((commonName, id) => ({ id: `${id}`, commonName })) };
  expect(tagsInOrder(outing, {})).toEqual(names);
  expect(tagsInOrder(outing, { q: 'blue HERON ' })).toEqual([...names].reverse());
  expect(tagsInOrder(outing, { q: 'blue', speciesTagId: '1' })[0]).toBe('Green Heron');
});

it('saves no more of a huge catalog than Android can read back', () => {
  const outings = Array.from({ length: 1000 }, (_, id) => ({ id, summary: 'é'.repeat(2000) }));
  const saved = outingsThatFit(outings);
  expect(saved.length).toBeGreaterThan(400);
  expect(Buffer.byteLength(JSON.stringify(saved))).toBeLessThan(2_000_000);
  expect(outingsThatFit(outings.slice(0, 14))).toHaveLength(14);
});
