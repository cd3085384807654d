import { expect } from 'vitest';

export const summary = ({ text, photos }: { text: string; photos: { width: number }[] }) =>
  [text, ...photos.map(({ width }) => width)].join(' ');

/** A text reads "LABEL here|elsewhere SERIAL", and its edits keep the label. */
export const labelOf = (text: string) => text.split(' ')[0];
const isFromElsewhere = (text: string) => text.split(' ')[1] === 'elsewhere';
const serialOf = (text: string) => Number(text.split(' ')[2]);

/**
 * What the app owes the author of one post or comment. A list holds one outcome once the app has
 * confirmed an action, and also the ones before when the app died in the middle of it.
 */
export class Promises {
  /** What was last saved. Null stands for nothing, as after a discard. */
  saved: (string | null)[] = [null];
  /** What stands in the unfinished edit. */
  typed: (string | null)[] = [null];
  readonly everSaved = new Set<string>();
  mayBeDeleted = false;
  mustBeGone = false;
  private readonly everPublished: string[] = [];
  /** The author knows of the other device's edits up to this one. */
  private knownSerial = 0;

  constructor(
    readonly label: string,
    readonly who: number,
  ) {}

  noteShown(text = this.everPublished.at(-1)!) {
    this.knownSerial = Math.max(this.knownSerial, serialOf(text));
  }

  checkServer(published: string | 'deleted') {
    const before = this.everPublished.at(-1);
    if (published === 'deleted') {
      return expect(this.mayBeDeleted, `${this.label} is deleted unasked`).toBe(true);
    }
    if (published === before) return;
    this.everPublished.push(published);
    if (isFromElsewhere(published)) return;
    expect([...this.everSaved], 'only what was saved is published').toContain(published);
    if (!before) return;
    const limit = isFromElsewhere(before) ? this.knownSerial : serialOf(published);
    expect(serialOf(before), `"${published}" went over "${before}"`).toBeLessThanOrEqual(limit);
  }

  checkDevice(queued: string | undefined, draft: string | undefined) {
    const kept = [null, queued, ...this.everPublished];
    const isKept = this.saved.some((text) => kept.includes(text));
    expect(isKept, `${this.saved} is lost`).toBe(true);
    expect(this.typed, `the draft of ${this.label}`).toContain(draft ?? null);
  }
}
