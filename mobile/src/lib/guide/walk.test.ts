import { readdirSync, readFileSync } from 'node:fs';
import { metersBetween, nearestOnRoute, placeAlong, routeMeters } from '@nature-guide/contract';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { guidanceFor } from './guidance';
import { measureTrail, modulo } from './progress';
import { canResume, followFix, NEW_WALK, nextStop, showCard, shownIndex } from './walk';

const RUNS = Number(process.env.WALK_RUNS ?? 2);
const STRIDE = 8;
const JITTER = 12;

const moved = ({ lat, lng }, north, east) => ({
  lat: lat + north / 111_142,
  lng: lng + east / 78_158,
});
const at = (north, east = 0) => moved({ lat: 45.5, lng: -122.6 }, north, east);
const lineOf = (...places) => places.map(({ lat, lng }) => [lat, lng]);
/** A stop's id is its number. */
const trailOf = (route, waypoints) =>
  measureTrail(
    route,
    waypoints.map((waypoint, index) => ({ id: index + 1, ...waypoint })),
  );

class Walker {
  walk = NEW_WALK;
  /** Each card that opened by itself. */
  opened = [];
  /** For each of those, the stop that was last named as the next. */
  foretold = [];

  constructor(trail, seed) {
    const noise = fc.noBias(fc.integer({ min: -JITTER, max: JITTER }));
    this.noise = seed ? fc.sample(noise, { seed, numRuns: 499 }) : [0];
    this.draws = 0;
    this.trail = trail;
  }

  get shown() {
    return this.trail.stops[shownIndex(this.trail, this.walk)]?.id ?? 'finish';
  }

  get next() {
    return nextStop(this.trail, this.walk)?.id;
  }

  get guidance() {
    return guidanceFor(this.trail, this.walk, this.place);
  }

  press(index) {
    this.walk = showCard(this.trail, this.walk, index);
    return this;
  }

  standAt(place, accuracy = 10) {
    const jitter = () => this.noise[this.draws++ % this.noise.length];
    const before = this.walk;
    this.walk = followFix(this.trail, before, { ...moved(place, jitter(), jitter()), accuracy });
    this.place = place;
    if (this.walk.hasReachedEnd) this.endedAt ??= place;
    if (this.walk.card !== before.card && this.shown !== 'finish') {
      this.opened.push(this.shown);
      this.foretold.push(nextStop(this.trail, before)?.id);
    }
    return this;
  }

  /** Between two distances from the start. On a loop they may run on past its end. */
  follow(from, to, route = this.trail.route) {
    const meters = routeMeters(route);
    const steps = Math.ceil(Math.abs(to - from) / STRIDE);
    for (let step = 0; step <= steps; step++) {
      const along = from + ((to - from) * step) / steps;
      this.standAt(
        placeAlong(route, along < -1 || along > meters + 1 ? modulo(along, meters) : along),
      );
    }
    return this;
  }

  cutAcross(...places) {
    return this.follow(0, routeMeters(lineOf(...places)), lineOf(...places));
  }

  /** Follows the route. The walk must end on its last bends, within a GPS fix's error of `to`. */
  finish(from, to, withinMeters = 50) {
    const nearly = to - Math.sign(to - from) * 150;
    expect(this.follow(from, nearly).walk.hasReachedEnd, 'ended early').toBe(false);
    expect(this.follow(nearly, to).walk.hasReachedEnd, 'ended').toBe(true);
    expect(metersBetween(this.endedAt, this.place)).toBeLessThan(withinMeters);
    return this;
  }
}

const FOLDER = new URL('../../../../catalog/outings/', import.meta.url);
const SAMPLES = Object.fromEntries(
  readdirSync(FOLDER)
    .filter((file) => file.endsWith('.json'))
    .map((file) => {
      const { route, waypoints } = JSON.parse(readFileSync(new URL(file, FOLDER), 'utf8'));
      return [file.replace('.json', ''), trailOf(route, waypoints)];
    }),
);
const jittery = (trail) => Array.from({ length: RUNS }, (_, run) => new Walker(trail, run + 1));

it('has all the sample routes to walk', () => expect(Object.keys(SAMPLES)).toHaveLength(14));

describe.each(Object.entries(SAMPLES))('%s, with a jittering fix', (_name, trail) => {
  const { route, meters, stops, isLoop } = trail;
  const numbers = stops.map(({ id }) => id);

  it('has every stop on its route', () => {
    for (const stop of stops) expect(nearestOnRoute(route, stop).metersOff).toBeLessThan(20);
  });

  it('forwards: names each stop ahead, opens its card once, and finishes at the end', () => {
    for (const walker of jittery(trail)) {
      walker.finish(0, meters);
      expect([walker.opened, walker.foretold]).toEqual([numbers, numbers]);
      expect(walker.shown).toBe(isLoop ? 'finish' : numbers.at(-1));
    }
  });

  it('backwards: opens each card once, and finishes at the start', () => {
    for (const walker of jittery(trail)) {
      expect(walker.finish(meters, 0).opened.toSorted()).toEqual(numbers);
      // By the third stop it is clear which way round the walker goes.
      expect(walker.foretold.slice(2)).toEqual(walker.opened.slice(2));
    }
  });

  it('joined halfway: finishes at the end, or on a loop where it was joined', () => {
    for (const walker of jittery(trail)) {
      // The fix at which it was joined had an error too.
      walker.finish(meters / 2, isLoop ? meters * 1.5 : meters, 80);
      const passed = stops.filter(({ passes }) => isLoop || passes.at(-1) > meters / 2);
      expect(walker.opened.toSorted()).toEqual(passed.map(({ id }) => id));
    }
  });

  it('with the phone in a pocket between the stops: opens each, and finishes', () => {
    for (const walker of jittery(trail)) {
      const end = placeAlong(route, meters);
      walker.standAt(placeAlong(route, 0));
      for (const stop of stops.slice(0, -2)) walker.standAt(stop);
      expect(walker.walk.hasReachedEnd).toBe(false);
      for (const place of [...stops.slice(-2), end, end, end]) walker.standAt(place);
      expect([walker.opened.toSorted(), walker.walk.hasReachedEnd]).toEqual([numbers, true]);
    }
  });

  it('after going back for a hat: has not finished, and can still be walked', () => {
    for (const walker of jittery(trail))
      expect(walker.follow(0, 300).follow(300, 0).finish(0, meters).opened).toEqual(numbers);
  });
});

it('does not finish Laurelhurst for someone who crosses the park to its start', () => {
  const { laurelhurst } = SAMPLES;
  const [entrance, , , lake, trees] = laurelhurst.stops;
  for (const walker of jittery(laurelhurst)) {
    expect(walker.cutAcross(lake, trees, entrance).shown).toBe(1);
    expect(walker.finish(0, laurelhurst.meters).opened).toEqual([4, 5, 1, 2, 3]);
  }
});

describe('on a straight trail', () => {
  const stops = [at(0), at(300), at(600)];
  const route = lineOf(at(0), at(900));
  const trail = trailOf(route, stops);

  it("opens any stop's card within 40 m, and not before", () => {
    const walker = new Walker(trail);
    expect(walker.standAt(at(600, 41)).opened).toEqual([]);
    expect(walker.standAt(at(600, 39)).opened).toEqual([3]);
  });

  it('leaves the buttons their choice when a stop is passed again', () => {
    const walker = new Walker(trail).follow(0, 450).press(2).follow(450, 300);
    expect([walker.opened, walker.shown, walker.walk.visitingIds]).toEqual([[1, 2], 3, [2]]);
  });

  it('goes on past a missed stop, and finishes without it', () => {
    const walker = new Walker(trail).cutAcross(at(0), at(300, 90), at(450));
    expect(walker.next).toBe(3);
    expect([walker.finish(450, 900).opened, walker.shown]).toEqual([[1, 3], 'finish']);
  });

  it('does not finish for someone who follows it to the trailhead first', () => {
    const walker = new Walker(trail).follow(450, 0);
    expect([walker.shown, walker.next]).toEqual([1, 3]);
    walker.finish(0, 900);
  });

  it('can be resumed from its first stop or its first Next, until it is over', () => {
    const walks = [
      new Walker(trail),
      new Walker(trail).press(1),
      new Walker(trail).follow(0, 10),
      new Walker(trail).follow(0, 900),
    ];
    expect(walks.map(({ walk }) => canResume(walk))).toEqual([false, true, true, false]);
  });

  it('opens nothing over the finish', () => {
    const walker = new Walker(trail).press(3).follow(600, 0);
    expect([walker.opened, walker.shown]).toEqual([[], 'finish']);
  });

  it("opens a stop that lies beyond the route's end", () => {
    const walker = new Walker(trailOf(route, [...stops, at(1000)])).finish(0, 900);
    expect(walker.cutAcross(at(900), at(1000)).guidance).toMatchObject({ shown: 3, next: 4 });
  });

  it('takes no notice of a vague fix', () => {
    const walker = new Walker(trail).standAt(at(0));
    const { walk } = walker;
    expect(walker.standAt(at(600), 900).standAt(at(900), 900).walk).toBe(walk);
  });

  it('keeps its card and its progress when an import changes the stops and the route', () => {
    const walker = new Walker(trail).follow(0, 350);
    const [first, second, third] = trail.stops;
    const added = [100, 500].map((north) => ({ ...at(north), id: `at ${north}` }));
    walker.trail = measureTrail(lineOf(at(-200), at(1200)), [
      first,
      added[0],
      second,
      added[1],
      third,
    ]);
    expect(walker.shown).toBe(2);
    expect(walker.finish(550, 1400).opened).toEqual([1, 2, 'at 500', 3]);
  });

  it('finishes where it was going when an import turns the route round', () => {
    const walker = new Walker(trail).follow(0, 400);
    walker.trail = measureTrail(route.toReversed(), trail.stops.toReversed());
    expect(walker.finish(500, 0).opened).toEqual([1, 2, 3]);
  });

  it('shows a neighbour, and not the finish, when an import removes the open stop', () => {
    const walker = new Walker(trail).follow(0, 600);
    walker.trail = trailOf(route, stops.slice(0, 2));
    expect(walker.shown).toBe(2);
  });
});

describe('on a route that comes back', () => {
  const square = lineOf(at(0), at(400), at(400, 400), at(0, 400), at(0));

  it('measures the way to the next stop, and then to the finish, along the route', () => {
    const walker = new Walker(trailOf(square, [at(0), at(400, 300)]));
    const onward = (index, meters) => ({ index, meters: expect.closeTo(meters, 0) });
    expect(walker.follow(0, 100).guidance.onward).toEqual(onward(1, 600));
    expect(walker.follow(100, 900).guidance.onward).toEqual(onward(2, 700));
  });

  it('turns Next and Previous round for someone who walks it backwards', () => {
    const walker = new Walker(trailOf(square, [at(0), at(400), at(400, 400), at(0, 400)]));
    expect(walker.follow(1600, 1400).guidance).toMatchObject({ shown: 0, next: 3 });
    expect(walker.follow(1400, 800).guidance).toMatchObject({ previous: 3, shown: 2, next: 1 });
    expect(walker.follow(800, 400).guidance).toMatchObject({ shown: 1, next: 4 });
  });

  it('keeps the last card for the end, where the first and last stops lie together', () => {
    const trail = trailOf(square, [at(0), at(400), at(400, 400), at(0, 10)]);
    for (const walker of jittery(trail))
      expect(walker.cutAcross(at(-100, 50), at(0)).finish(0, 1600).opened).toEqual([1, 2, 3, 4]);
  });

  it('finishes for someone who turns back a little short of the far end', () => {
    const trail = trailOf(lineOf(at(0), at(1000), at(0)), [at(0), at(500), at(1000), at(500, 10)]);
    for (const walker of jittery(trail))
      expect(walker.follow(0, 800).finish(800, 0).opened).toEqual([1, 2, 4]);
  });

  it('finishes for a paddler who meets the line only at the stops', () => {
    const lake = SAMPLES['vancouver-lake'];
    for (const walker of jittery(lake))
      expect(walker.cutAcross(...lake.stops, lake.stops[0]).shown).toBe('finish');
  });
});
