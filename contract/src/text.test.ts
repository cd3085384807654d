import { expect, it } from 'vitest';
import { TEXT_RULES, textLength, textProblem } from './text';

const FAMILY = '👨‍👩‍👧‍👦';

it('counts what a person sees as one character', () => {
  expect(textLength(` ${FAMILY}e\u0301\r\n🇺🇸 `)).toBe(4);
});

it('admits 1,000 family emoji and refuses 1,001', () => {
  expect(textProblem(FAMILY.repeat(1000), TEXT_RULES.post)).toBeNull();
  expect(textProblem(FAMILY.repeat(1001), TEXT_RULES.post)).toBe(
    'A post can have at most 1,000 characters.',
  );
});

it.each([
  [' \n\t', 'needs some text'],
  ['\u200b\u200d', 'needs some text'],
  ['a\0b', 'cannot be saved'],
  ['a\ud800', 'cannot be saved'],
  [`a${'\u0301'.repeat(20_000)}`, 'at most'],
])('refuses text that is blank, unstorable or endless (%#)', (text, cause) => {
  expect(textProblem(text, TEXT_RULES.post)).toContain(cause);
});
