import { expect, it } from 'vitest';
import { splitLinks } from './links';

const linksIn = (text) => splitLinks(text).filter(({ href }) => href);

it('finds a link, and leaves the punctuation around it as text', () => {
  expect(splitLinks('See (https://example.org/gills).')).toEqual([
    { text: 'See (' },
    { text: 'example.org/gills', href: 'https://example.org/gills' },
    { text: ').' },
  ]);
});

it.each([
  ['HTTP://Example.org/', 'example.org'],
  [`https://example.org/${'a'.repeat(99)}`, `example.org/${'a'.repeat(23)}…`],
  ['https://parks.example.com@example.org/map', 'example.org/map'],
])('shows the true host of %s', (typed, shown) => {
  expect(linksIn(typed)).toMatchObject([{ text: shown }]);
});

it.each([
  'javascript:alert(1)',
  'ftp://example.org',
  'mailto:a@example.org',
  'natureguide://post/1',
  'file:///etc',
  'seen.today',
])('leaves %s as text', (typed) => expect(linksIn(typed)).toEqual([]));
