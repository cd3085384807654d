import type { Place, ProposedOuting, ProposedWaypoint, RouteLine } from '@nature-guide/contract';
import { DateTime } from 'luxon';

export interface DraftWaypoint extends Place {
  key: string;
  name: string;
  kind: string;
  description: string;
  tips: string;
  photos: string[];
  eventStart: string;
  eventEnd: string;
}

/** A proposal's outing as the form holds it, with every field present. */
export interface Draft {
  title: string;
  summary: string;
  credit: string;
  cover: string;
  area: string;
  activities: string[];
  durationMinutes: number | null;
  species: string[];
  route: RouteLine;
  waypoints: DraftWaypoint[];
}

export function toDraftWaypoint(waypoint: ProposedWaypoint, index = 0): DraftWaypoint {
  return {
    key: waypoint.key ?? String(index),
    name: waypoint.name ?? '',
    kind: waypoint.kind ?? '',
    lat: waypoint.lat ?? 0,
    lng: waypoint.lng ?? 0,
    description: waypoint.description ?? '',
    tips: waypoint.tips ?? '',
    photos: waypoint.photos ?? [],
    eventStart: waypoint.eventStart ?? '',
    eventEnd: waypoint.eventEnd ?? '',
  };
}

export function toDraft(outing: ProposedOuting): Draft {
  return {
    title: outing.title ?? '',
    summary: outing.summary ?? '',
    credit: outing.credit ?? '',
    cover: outing.cover ?? '',
    area: outing.area ?? '',
    activities: outing.activities ?? [],
    durationMinutes: outing.durationMinutes ?? null,
    species: outing.species ?? [],
    route: outing.route ?? [],
    waypoints: (outing.waypoints ?? []).map(toDraftWaypoint),
  };
}

export const titleOf = ({ title }: ProposedOuting): string => title?.trim() || 'Untitled outing';

/** A stored time, as ISO with the region's offset. Null for one that is blank or cannot be read. */
export const regionTime = (time: string, zone: string): string | null =>
  DateTime.fromISO(time.replace(' ', 'T'), { zone }).toISO();

/** Until a picture has been uploaded, the draft holds its name on this device in place of a URL. */
export const isUploaded = (picture: string): boolean => picture.startsWith('/');

export function picturesOf({ cover, waypoints }: Draft): string[] {
  return [cover, ...waypoints.flatMap(({ photos }) => photos)].filter(Boolean);
}

/** An empty replacement removes the picture. */
export function replacePicture(draft: Draft, picture: string, replacement: string): Draft {
  const replaced = (other: string): string => (other === picture ? replacement : other);
  return {
    ...draft,
    cover: replaced(draft.cover),
    waypoints: draft.waypoints.map((waypoint) => ({
      ...waypoint,
      photos: waypoint.photos.map(replaced).filter(Boolean),
    })),
  };
}

export function changeWaypoint(
  draft: Draft,
  key: string,
  edit: (waypoint: DraftWaypoint) => Partial<DraftWaypoint>,
): Draft {
  const waypoints = draft.waypoints.map((one) =>
    one.key === key ? { ...one, ...edit(one) } : one,
  );
  return { ...draft, waypoints };
}
