import type { Role } from './choices';

export const mayAddSpecies = (role: Role | undefined): boolean =>
  role === 'naturalist' || role === 'moderator';

export const speciesPath = (speciesId: string): `/sightings/${string}` => `/sightings/${speciesId}`;
export const personPath = (profileId: string): `/person/${string}` => `/person/${profileId}`;

/** Of a day given as YYYY-MM-DD. */
export const yearOf = (day: string): number => Number(day.slice(0, 4));
