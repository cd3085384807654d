import { countGraphemes } from 'unicode-segmenter/grapheme';

export interface TextRule {
  /** How a message names the field. */
  subject: string;
  min: number;
  max: number;
}

export const TEXT_RULES = {
  post: { subject: 'A post', min: 1, max: 1000 },
  comment: { subject: 'A comment', min: 1, max: 500 },
  displayName: { subject: 'A name', min: 2, max: 30 },
  photoDescription: { subject: 'A description', min: 0, max: 300 },
} as const satisfies Record<string, TextRule>;

// One character can stack marks without end. The longest emoji takes 15 UTF-16 units, so this
// admits any real text and caps it at 48 bytes of UTF-8 a character.
const UNITS_PER_CHARACTER = 16;
// With the `u` flag, the surrogate range matches only halves that have no partner.
const UNSTORABLE = /[\0\ud800-\udfff]/u;
const ONLY_INVISIBLE = /^[\s\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\u3164]*$/;

/** The form in which text is counted and stored. */
export function tidyText(text: string): string {
  return text.replace(/\r\n?/g, '\n').trim();
}

/** Counts what a person sees as one character. */
export function textLength(text: string): number {
  return countGraphemes(tidyText(text));
}

export function withThousands(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Says why the text cannot be used, in words fit to show, or gives null when it can. */
export function textProblem(text: string, { subject, min, max }: TextRule): string | null {
  const tidy = tidyText(text);
  if (UNSTORABLE.test(tidy)) return `${subject} has a character that cannot be saved.`;
  const length = tidy.length > max * UNITS_PER_CHARACTER ? Infinity : countGraphemes(tidy);
  if (length > max) return `${subject} can have at most ${withThousands(max)} characters.`;
  if (min > 0 && (length < min || ONLY_INVISIBLE.test(tidy))) {
    return min === 1
      ? `${subject} needs some text.`
      : `${subject} needs at least ${min} characters.`;
  }
  return null;
}
