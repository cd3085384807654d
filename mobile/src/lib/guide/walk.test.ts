import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { metersBetween } from './places';
import { followFix, WALK_START } from './walk';

const at = (north, east = 0, accuracy = 5) => ({
  lat: 45.5 + north / 111_195,
  lng: -122.6 + east / 77_938,
  accuracy,
});

function walker(waypoints) {
  let walk = WALK_START;
  const opened = [];
  return {
    opened,
    shown: () => walk.shown,
    press: (shown) => (walk = { ...walk, shown }),
    go(...fixes) {
      for (const fix of fixes) {
        const before = walk.arrivals;
        walk = followFix(walk, waypoints, fix);
        if (walk.arrivals > before) opened.push(walk.shown);
      }
    },
  };
}

const steps = (from, to) =>
  Array.from({ length: Math.abs(to - from) / 5 + 1 }, (_, i) =>
    at(from + Math.sign(to - from) * 5 * i),
  );

it('measures a known distance', () => {
  // A great circle between these two is 14,363 m long.
  const meters = metersBetween({ lat: 45.5, lng: -122.7 }, { lat: 45.55, lng: -122.53 });
  expect(Math.abs(meters - 14_363)).toBeLessThan(5);
});

describe('arriving', () => {
  const line = [at(0), at(300), at(600)];

  it('opens a card within 40 m, and not before', () => {
    const person = walker(line);
    person.go(at(300, 41));
    expect(person.opened).toEqual([]);
    person.go(at(300, 39));
    expect(person.opened).toEqual([1]);
  });

  it('leaves the buttons their choice while the fix jitters round the edge', () => {
    const person = walker(line);
    person.go(at(265));
    person.press(2);
    person.go(at(250), at(270), at(230), at(300));
    expect([person.opened, person.shown()]).toEqual([[1], 2]);
  });

  it('opens nothing over the finish', () => {
    const person = walker(line);
    person.press(3);
    person.go(...steps(600, 0));
    expect([person.opened, person.shown()]).toEqual([[], 3]);
  });

  it('opens a card again after a real departure', () => {
    const person = walker(line);
    person.go(...steps(0, 400), ...steps(400, 0));
    expect(person.opened).toEqual([0, 1, 1, 0]);
  });

  it('finishes at the start once the whole route has been walked', () => {
    const person = walker(line);
    person.go(...steps(0, 600), ...steps(600, 0));
    expect([person.opened, person.shown()]).toEqual([[0, 1, 2, 1, line.length], line.length]);
  });

  it('does not finish for someone who sets out from the far end', () => {
    const person = walker(line);
    person.go(...steps(600, 0));
    expect(person.opened).toEqual([2, 1, 0]);
  });

  it('takes no notice of a vague fix, for arriving or for leaving', () => {
    const person = walker(line);
    person.go(at(600, 0, 900), at(300), at(5000, 0, 900), at(300));
    expect(person.opened).toEqual([1]);
  });

  it('opens overlapping waypoints in turn, the second only once it is clearly the nearer', () => {
    const person = walker([at(0), at(300), at(330)]);
    person.go(...steps(200, 315));
    expect(person.opened).toEqual([1]);
    person.go(at(330), at(300), at(330), at(305));
    expect(person.opened).toEqual([1, 2]);
  });

  it('opens a waypoint at 30 m though the one before is just out of reach', () => {
    const person = walker([at(-44), at(30)]);
    person.go(at(0));
    expect(person.opened).toEqual([1]);
  });

  it("opens a loop's first card at the start and its last at the end, whatever the jitter", () => {
    const noise = fc.array(fc.integer({ min: -15, max: 15 }), { minLength: 50, maxLength: 50 });
    fc.assert(
      fc.property(noise, noise, (north, east) => {
        const person = walker([at(0), at(300), at(600), at(0, 10)]);
        const path = [...steps(-100, 600), at(400, 300), ...steps(150, 0)];
        person.go(
          ...path.map((fix, i) => ({
            ...fix,
            lat: fix.lat + north[i % 50] / 111_195,
            lng: fix.lng + east[i % 50] / 77_938,
          })),
        );
        expect(person.opened).toEqual([0, 1, 2, 3]);
      }),
      { seed: 5, numRuns: 200 },
    );
  });
});
