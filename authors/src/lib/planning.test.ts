import { routeMeters } from '@nature-guide/contract';
import { describe, expect, it } from 'vitest';
import region from '../../../catalog/region.json';
import { toDraft } from './draft';
import { addWaypoint, moveWaypoint, trimRoute, withGuesses } from './planning';

// 3.3 km due north, in Southeast.
const route = [
  [45.47, -122.62],
  [45.5, -122.62],
];
const at = (lat) => ({ lat, lng: -122.62 });
const names = ({ waypoints }) => waypoints.map(({ name }) => name).join(' ');

describe('planning an outing', () => {
  it('guesses the district and the duration, until the author gives their own', () => {
    let draft = toDraft({});
    const change = (fields) => (draft = withGuesses(draft, { ...draft, ...fields }, region));
    expect(change({ route })).toMatchObject({ area: 'Southeast', durationMinutes: 60 });
    expect(change({ activities: ['biking'] }).durationMinutes).toBe(20);
    expect(change({ durationMinutes: null }).durationMinutes).toBeNull();
    change({ durationMinutes: 90 });
    const northern = route.map(([lat, lng]) => [lat + 0.18, lng]);
    expect(change({ route: northern })).toMatchObject({ area: 'Vancouver', durationMinutes: 90 });
  });

  it('trims either end', () => {
    const trimmed = trimRoute(route, 1000, 200);
    expect(routeMeters([route[0], trimmed[0]])).toBeCloseTo(1000, 0);
    expect(routeMeters([trimmed.at(-1), route[1]])).toBeCloseTo(200, 0);
  });

  it('orders waypoints along the route, unless the author has ordered them otherwise', () => {
    let draft = toDraft({ route });
    for (const [name, lat] of Object.entries({ oak: 45.49, gate: 45.47, pond: 45.48 })) {
      draft = addWaypoint(draft, at(lat), name);
    }
    expect(names(draft)).toBe('gate pond oak');
    const { key } = draft.waypoints[0];
    expect(names(moveWaypoint(draft, key, at(45.485)))).toBe('pond gate oak');
    const reversed = { ...draft, waypoints: draft.waypoints.toReversed() };
    expect(names(moveWaypoint(reversed, key, at(45.485)))).toBe('oak pond gate');
  });
});
