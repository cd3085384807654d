import { expect, it } from 'vitest';
import { distanceText } from './distances';
import {
  metersBetween,
  nearestOnRoute,
  placeAlong,
  routeMeters,
  routePasses,
  sliceRoute,
} from './geometry';
import { durationText } from './wording';

const at = (north, east = 0) => ({ lat: 45.5 + north / 111_142, lng: -122.6 + east / 78_158 });
const line = (...places) => places.map(({ lat, lng }) => [lat, lng]);
const measured = ({ metersAlong, metersOff }) => [metersAlong, metersOff].map(Math.round);
const outAndBack = line(at(0), at(300), at(600), at(0));

it('measures a degree of latitude as the tables do', () => {
  expect(metersBetween({ lat: 44.5, lng: -122 }, { lat: 45.5, lng: -122 })).toBeCloseTo(111_132, 0);
});

it('measures a route, also one that is still being drawn', () => {
  expect([[], line(at(0)), outAndBack].map(routeMeters).map(Math.round)).toEqual([0, 0, 1200]);
});

it('finds each time that a route comes by a place', () => {
  expect(routePasses(outAndBack, at(290, 20), 40).map(measured)).toEqual([
    [290, 20],
    [910, 20],
  ]);
  expect(routePasses(outAndBack, at(630), 40).map(measured)).toEqual([[600, 30]]);
  expect(routePasses(outAndBack, at(290, 41), 40)).toEqual([]);
});

it('takes the way out as nearest, where the way back is the same', () => {
  for (let north = 5; north < 600; north += 35)
    expect(measured(nearestOnRoute(outAndBack, at(north, 900)))).toEqual([north, 900]);
  expect(measured(nearestOnRoute(line(at(0)), at(50)))).toEqual([0, 50]);
});

it('finds a place and a stretch by their distance from the start', () => {
  expect(metersBetween(placeAlong(outAndBack, 700), at(500))).toBeLessThan(0.1);
  expect(placeAlong(outAndBack, 5000)).toEqual(at(0));
  const stretch = sliceRoute(outAndBack, 250, 700);
  expect([stretch.length, Math.round(routeMeters(stretch))]).toEqual([4, 450]);
});

it("words a distance in the region's unit", () => {
  const worded = (unit) => [76, 300, 304, 996, 2340].map((meters) => distanceText(meters, unit));
  expect(worded('miles')).toEqual(['250 ft', '980 ft', '0.2 mi', '0.6 mi', '1.5 mi']);
  expect(worded('kilometers')).toEqual(['80 m', '300 m', '300 m', '1.0 km', '2.3 km']);
});

it('words the time that a route takes', () => {
  expect([45, 60, 210].map(durationText)).toEqual(['45 min', '1 h', '3 h 30 min']);
});
