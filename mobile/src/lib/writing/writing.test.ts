import { describe, expect, it } from 'vitest';
import { readsAsQuestion, sensitivePhrases, speaksOfAny } from './offers';
import { dayName, offeredDay, seenDay } from './seenDay';

const TODAY = '2027-01-07';
const taken = (...days) => days.map((takenOn) => ({ takenOn }));

describe('the day seen', () => {
  it.each([
    ['today with no photo', null, [], TODAY, null],
    ["the first photo's", null, taken('2027-01-02', '2026-12-01'), '2027-01-02', null],
    ['today when only a later photo has one', null, taken(undefined, '2027-01-02'), TODAY, null],
    ['filled in at a year', null, taken('2026-01-07'), '2026-01-07', null],
    ['only offered past a year', null, taken('2026-01-06'), TODAY, '2026-01-06'],
    ['never in the future', null, taken('2027-01-08'), TODAY, null],
    ['as chosen, whatever the photo says', TODAY, taken('2027-01-02'), TODAY, '2027-01-02'],
  ])('is %s', (_, seenOn, photos, shown, offered) => {
    const sighting = { seenOn, photos };
    expect([seenDay(sighting, TODAY), offeredDay(sighting, TODAY)]).toEqual([shown, offered]);
  });

  it('is named as people would', () => {
    const names = [TODAY, '2027-01-06', '2027-01-02', '2025-05-04'].map((day) =>
      dayName(day, TODAY),
    );
    expect(names).toEqual(['today', 'yesterday', 'Sat, Jan 2', 'May 4, 2025']);
  });
});

it.each([
  ['Is this a heron?', true],
  ['これは何？', true],
  ['More at https://example.org/walk?id=4', false],
  ['A heron.', false],
])('offers to make "%s" a question: %s', (text, isOffered) => {
  expect(readsAsQuestion(text)).toBe(isOffered);
});

it.each([
  ['what owl is this?', true],
  ['Two OWLS at dusk', true],
  ['A robin’s nest', true],
  ['Coyote den by the tracks', true],
  ['Peregrines on the bridge', true],
  ['Honestly, a golden garden full of fowl', false],
  ['Some raptor overhead', false],
])('offers a private place for "%s": %s', (text, isOffered) => {
  const phrases = sensitivePhrases([
    { commonName: 'Western Screech-Owl', alsoCalled: ['raptor'], sensitive: true },
    { commonName: 'Peregrine Falcon', alsoCalled: ['raptor', 'peregrine'], sensitive: true },
    { commonName: 'Osprey', alsoCalled: ['raptor'], sensitive: false },
  ]);
  expect(speaksOfAny(text, phrases)).toBe(isOffered);
});
