import { expect, it } from 'vitest';
import { eventTimeText } from './events';
import { tagsInOrder } from './tags';
import { withWaitingMarks } from './taken';

const ZONE = 'America/Los_Angeles';

it("gives an event's time on the region's clocks", () => {
  expect(eventTimeText('2026-07-18T01:30:00Z', ZONE)).toMatch(/^Fri, Jul 17, 2026, 6:30\sPM PDT$/);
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
