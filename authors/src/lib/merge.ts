// Brings together what two devices did to one draft, from the version that both began with.
import equal from 'fast-deep-equal';
import type { Draft, DraftWaypoint } from './draft';

const PROSE_SEPARATORS: Record<string, string> = {
  title: ' / ',
  name: ' / ',
  credit: ' / ',
  summary: '\n\n',
  description: '\n\n',
  tips: '\n\n',
};
const SETS = ['activities', 'species', 'photos'];

/** Picks between two values that cannot be joined, such as two routes. */
export type Choose = (field: string, values: Record<'mine' | 'theirs', unknown>) => unknown;

/** What either side added is there, and what either removed is gone. */
function mergeSets(base: string[], mine: string[], theirs: string[]): string[] {
  const all = new Set(equal(base, mine) ? theirs : [...mine, ...theirs]);
  return [...all].filter(
    (one) => !base.includes(one) || (mine.includes(one) && theirs.includes(one)),
  );
}

function mergeField(
  field: string,
  base: unknown,
  mine: unknown,
  theirs: unknown,
  choose: Choose,
): unknown {
  if (equal(mine, theirs) || equal(base, theirs)) return mine;
  if (equal(base, mine)) return theirs;
  if (field === 'waypoints') {
    return mergeWaypoints(
      base as DraftWaypoint[],
      mine as DraftWaypoint[],
      theirs as DraftWaypoint[],
      choose,
    );
  }
  if (SETS.includes(field))
    return mergeSets((base ?? []) as string[], mine as string[], theirs as string[]);
  const separator = PROSE_SEPARATORS[field];
  if (!separator) return choose(field, { mine, theirs });
  // Nobody's words are thrown away.
  const [here, there] = [mine as string, theirs as string];
  if (here.includes(there)) return here;
  return there.includes(here) ? there : here + separator + there;
}

function mergeFields<Fields extends object>(
  base: Partial<Fields>,
  mine: Fields,
  theirs: Fields,
  choose: Choose,
): Fields {
  const fields = Object.keys(mine) as (keyof Fields & string)[];
  return Object.fromEntries(
    fields.map((field) => [
      field,
      mergeField(field, base[field], mine[field], theirs[field], choose),
    ]),
  ) as Fields;
}

function mergeWaypoints(
  base: DraftWaypoint[],
  mine: DraftWaypoint[],
  theirs: DraftWaypoint[],
  choose: Choose,
): DraftWaypoint[] {
  const keysOf = (waypoints: DraftWaypoint[]): string[] => waypoints.map(({ key }) => key);
  const inOrder = equal(keysOf(base), keysOf(mine)) ? [...theirs, ...mine] : [...mine, ...theirs];
  return [...new Set(keysOf(inOrder))].flatMap((key) => {
    const [before, here, there] = [base, mine, theirs].map((list) =>
      list.find((one) => one.key === key),
    );
    if (here && there) return mergeFields(before ?? {}, here, there, choose);
    // One that was removed on one side stays if the other side went on writing it.
    const survivor = here ?? there;
    return survivor && !equal(survivor, before) ? survivor : [];
  });
}

/** Where both changed a text, both versions are kept. */
export const mergeDrafts = mergeFields<Draft>;
