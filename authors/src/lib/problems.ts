import equal from 'fast-deep-equal';
import type { AutosaveState } from './autosave';
import type { Draft, DraftWaypoint } from './draft';

export interface Problems {
  of(field: keyof Draft): string | undefined;
  /** With no field, what is wrong with the waypoint as a whole. */
  ofWaypoint(waypoint: DraftWaypoint, field?: keyof DraftWaypoint): string | undefined;
}

/**
 * The server's findings, by field. One about a value that has changed since is out of date, and
 * one about an empty field waits until the author tries to submit.
 */
export function problemsIn({ proposal, work }: AutosaveState, hasTriedToSubmit: boolean): Problems {
  const { base, draft } = work;
  function find(
    isAbout: (field: string) => boolean,
    judged: unknown,
    shown: unknown,
  ): string | undefined {
    const isEmpty = String(shown ?? '').trim() === '';
    if (!equal(judged, shown) || (isEmpty && !hasTriedToSubmit)) return undefined;
    return proposal.problems.find(({ field }) => isAbout(field))?.message;
  }
  return {
    of: (name) =>
      find(
        (field) => field === name || (name !== 'waypoints' && field.startsWith(`${name}[`)),
        base[name],
        draft[name],
      ),
    ofWaypoint(waypoint, name) {
      const index = base.waypoints.findIndex(({ key }) => key === waypoint.key);
      const path = `waypoints[${index}]`;
      const judged = base.waypoints[index];
      return name
        ? find((field) => field === `${path}.${name}`, judged?.[name], waypoint[name])
        : find((field) => field === path || field === `${path}.lat`, judged?.lat, waypoint.lat);
    },
  };
}
