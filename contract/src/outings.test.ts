import { describe, expect, it } from 'vitest';
import { calendarDay, durationBucketOf, filterOutings } from './outings';

const outing = (title, fields) => ({ title, status: 'published', species: [], ...fields });
const outings = [
  outing('Café loop', { durationBucket: 'lt1h', area: 'North', activities: ['walking'] }),
  outing('Island paddle', {
    durationBucket: 'full',
    area: 'Westside',
    activities: ['paddling', 'hammocking'],
    species: [{ id: 'anna', commonName: "Anna's Hummingbird" }],
  }),
  outing('Old ride', { status: 'retired', activities: ['biking'] }),
];

describe('filterOutings', () => {
  it.each([
    [{}, ['Café loop', 'Island paddle']],
    [{ activity: [], q: '  ' }, ['Café loop', 'Island paddle']],
    [{ duration: 'full' }, ['Island paddle']],
    [{ area: 'North' }, ['Café loop']],
    [{ activity: ['biking', 'hammocking'] }, ['Island paddle']],
    [{ speciesTagId: 'anna' }, ['Island paddle']],
    [{ q: 'CAFE' }, ['Café loop']],
    [{ q: 'land' }, []],
    [{ q: 'anna’s island' }, ['Island paddle']],
    [{ area: 'North', duration: 'full' }, []],
  ])('with %j lists %j', (filter, titles) => {
    expect(filterOutings(outings, filter).map(({ title }) => title)).toEqual(titles);
  });
});

it('puts each duration in its bucket', () => {
  expect([59, 60, 180, 181, 300, 301].map(durationBucketOf).join()).toBe(
    'lt1h,1to3h,1to3h,half,half,full',
  );
});

it("turns the day at the region's midnight, in winter and summer", () => {
  const day = (moment) => calendarDay(new Date(moment), 'America/Los_Angeles');
  expect(day('2026-01-06T07:59:59Z')).toBe('2026-01-05');
  expect(day('2026-01-06T08:00:00Z')).toBe('2026-01-06');
  expect(day('2026-07-06T07:00:00Z')).toBe('2026-07-06');
});
