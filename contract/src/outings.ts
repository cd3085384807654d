import type { Activity, DurationBucket } from './choices';
import type { Outing } from './schemas';
import {
  bestFirst,
  scoreMatch,
  tagFields,
  termsOf,
  wordsOf,
  type NamedSpecies,
  type Term,
} from './search';

/** The query of GET /outings. A part that is absent or empty lets every outing through. */
export interface OutingFilter {
  duration?: DurationBucket;
  area?: string;
  activity?: readonly Activity[];
  speciesTagId?: string;
  q?: string;
}

export const ALREADY_TAKEN_MESSAGE = 'Already marked today';

/** The words may stand in the title and in one species: a red bird and a heron are no "red heron". */
function scoreOuting(outing: Outing, terms: Term[], catalog: readonly NamedSpecies[]): number {
  const title = wordsOf(outing.title);
  const withEach = outing.species.map((tag) =>
    scoreMatch(terms, [title, ...tagFields(tag, catalog)]),
  );
  return Math.max(scoreMatch(terms, [title]), ...withEach);
}

/**
 * The one rule for which outings are listed, on the server and from a phone's cache alike. A search
 * puts the best match first, and knows a species by all the names that the catalog gives it.
 */
export function filterOutings(
  outings: readonly Outing[],
  filter: OutingFilter,
  catalog: readonly NamedSpecies[] = [],
): Outing[] {
  const { duration, area, activity = [], speciesTagId, q = '' } = filter;
  const terms = termsOf(q);
  const listed = outings.filter(
    (outing) =>
      outing.status === 'published' &&
      (!duration || outing.durationBucket === duration) &&
      (!area || outing.area === area) &&
      (activity.length === 0 || activity.some((one) => outing.activities.includes(one))) &&
      (!speciesTagId || outing.species.some(({ id }) => id === speciesTagId)),
  );
  return terms.length === 0
    ? listed
    : bestFirst(listed, (outing) => scoreOuting(outing, terms, catalog));
}

export function durationBucketOf(minutes: number): DurationBucket {
  if (minutes < 60) return 'lt1h';
  if (minutes <= 180) return '1to3h';
  return minutes <= 300 ? 'half' : 'full';
}

// Making a format takes far longer than using one.
const dayFormats: Record<string, Intl.DateTimeFormat> = {};

/** The calendar day in a time zone, as YYYY-MM-DD. "Today" is always the region's day. */
export function calendarDay(moment: Date, timeZone: string): string {
  // Hermes and Node agree on the American order, where other locales' patterns vary.
  dayFormats[timeZone] ??= new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  });
  const [month, day, year] = dayFormats[timeZone].format(moment).split('/');
  return `${year}-${month}-${day}`;
}
