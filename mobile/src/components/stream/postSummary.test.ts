import { earlierTime } from '@nature-guide/contract';
import { expect, it } from 'vitest';
import { samplePost } from '@/testing/records';
import { postSummary } from './postSummary';

it.each([
  ['2026-05-04', null],
  ['2026-05-02', 'Seen May 2'],
  ['2025-12-31', 'Seen Dec 31, 2025'],
])("names the day %s only when it is not the region's day of posting", (seenOn, words) => {
  const post = samplePost(1, { seenOn, createdAt: '2026-05-05T03:00:00.000Z' });
  expect(earlierTime(post, Date.now(), 'America/Los_Angeles')).toBe(words);
});

it.each([
  [1, 1, 'Named by 1 naturalist'],
  [2, 0, 'Naturalists differ'],
  [3, 2, '2 naturalists agree, 1 differs'],
  [5, 3, '3 naturalists agree, 2 differ'],
  [3, 3, '3 naturalists agree'],
])('words %i namings of which %i agree', (namingCount, agreeCount, words) => {
  expect(postSummary(samplePost(1, { namingCount, agreeCount }), Date.now()).split('. ')).toContain(
    words,
  );
});
