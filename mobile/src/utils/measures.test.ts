import { expect, it } from 'vitest';
import { awayText, durationText } from './measures';

it('words durations and distances', () => {
  expect([45, 60, 210].map(durationText)).toEqual(['45 min', '1 h', '3 h 30 min']);
  expect([84, 996, 2340].map(awayText)).toEqual(['80 m away', '1.0 km away', '2.3 km away']);
});
