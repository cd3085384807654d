import { TEXT_RULES, textLength, textProblem } from './text';

/** Ticks and shields, which pass for the naturalist's and the moderator's badges. */
const BADGE_MARK = /[✅✓✔☑√⍻🗸🗹\u{1fbb1}⛨🛡]/u;
/** Embeddings, overrides and isolates. The plain marks that Arabic and Hebrew need are not among them. */
const DIRECTION_CONTROLS = /[\u202a-\u202e\u2066-\u2069]/g;
const LINE_CONTROLS = /[\p{Cc}\u2028\u2029]/gu;
/** Draws nothing, or a blank. */
const BLANKS = /[\s\p{Cc}\p{Cf}\p{Default_Ignorable_Code_Point}\u2800\ufffc\u{1d159}]/gu;
/** The accents that can be piled on any letter. No language stacks more than three. */
const PILED_ACCENTS = /([\u0300-\u036f\u0483-\u0489\u1ab0-\u1aff\u1dc0-\u1dff\u20d0-\u20ff]){4,}/g;
const RIGHT_TO_LEFT =
  /[\u0590-\u08ff\u200f\ufb1d-\ufdff\ufe70-\ufefc\u{10800}-\u{10fff}\u{1e800}-\u{1efff}]/u;

/** A new account's name, until its owner chooses one. */
export const STARTING_NAME = 'New explorer';

export const visiblePart = (name: string): string => name.replace(BLANKS, '');

/** Says why a new name cannot be used, in words fit to show, or gives null when it can. */
export function nameProblem(name: string): string | null {
  const problem = textProblem(name, TEXT_RULES.displayName);
  if (problem) return problem;
  if (name.match(DIRECTION_CONTROLS)) {
    return 'That name has a hidden character that turns text around. Please type it again.';
  }
  if (textLength(visiblePart(name)) < TEXT_RULES.displayName.min) {
    return `A name needs at least ${TEXT_RULES.displayName.min} characters that can be seen.`;
  }
  const [mark] = BADGE_MARK.exec(name) ?? [];
  return mark ? `Please leave ${mark} out of your name, since it looks like a badge.` : null;
}

/** Any stored name, in a form that cannot disturb what is drawn beside it. */
export function shownName({ displayName }: { displayName: string }): string {
  if (!visiblePart(displayName)) return 'Unnamed explorer';
  const name = displayName
    .replace(DIRECTION_CONTROLS, '')
    .replace(LINE_CONTROLS, '')
    .replace(PILED_ACCENTS, (pile) => pile.slice(0, 3));
  // An isolate keeps a right-to-left name from pulling the numbers and signs around it its way.
  // The mark before it keeps a line that starts with the name running left to right.
  return RIGHT_TO_LEFT.test(name) ? `\u200e\u2068${name}\u2069` : name;
}

/** Names are not unique. This much of an id tells two people apart. */
export const shortId = (id: string): string => id.slice(0, 8);
