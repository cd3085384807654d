import { describe, expect, it } from 'vitest';
import { nameProblem, shownName } from './names';

describe('a new name', () => {
  it.each([
    'Zoë O’Neil-Díaz',
    'Nguyễn Thị Huệ',
    '李明',
    '김하늘',
    'Ирина',
    'שרה כהן',
    'ليلى\u200f',
    'علی\u200cرضا',
    'प्रिया',
    'ශ්\u200dරී ලංකා',
    'สมชาย',
    'ᏣᎳᎩ',
    'Robin 🦉',
    'Sam ❤️',
    '🌲🌲',
    '👩‍👩‍👧 Parks',
    'Gwen 🏴󠁧󠁢󠁷󠁬󠁳󠁿',
  ])('may be %s', (name) => expect(nameProblem(name)).toBeNull());

  it.each([
    ['Robin ✅', 'looks like a badge'],
    ['Robin ✔️', 'looks like a badge'],
    ['☑ Robin', 'looks like a badge'],
    ['Robin 🛡️', 'looks like a badge'],
    ['\u2800\u2800\u2800', 'can be seen'],
    ['\uffa0\uffa0', 'can be seen'],
    ['R\u2800', 'can be seen'],
    ['\u0001\u0002', 'can be seen'],
    ['Robin\u202e', 'turns text around'],
    ['\u2067Robin', 'turns text around'],
  ])('may not be %j', (name, reason) => expect(nameProblem(name)).toContain(reason));
});

describe('a stored name', () => {
  it.each([
    ['Robin ✅', 'Robin ✅'],
    ['Nguye\u0302\u0303n', 'Nguye\u0302\u0303n'],
    ['Robin\u202e', 'Robin'],
    ['\u2800\u2800', 'Unnamed explorer'],
    [`Zo${'\u0301'.repeat(40)}`, 'Zo\u0301\u0301\u0301'],
    ['שרה', '\u200e\u2068שרה\u2069'],
    ['\u2069\u0085שרה\u202e', '\u200e\u2068שרה\u2069'],
  ])('%j is drawn as %j', (displayName, drawn) => expect(shownName({ displayName })).toBe(drawn));
});
