import type { Waypoint } from '@nature-guide/contract';
import { isBefore } from 'date-fns/isBefore';

export function isPastEvent({ eventEnd }: Pick<Waypoint, 'eventEnd'>, now: number): boolean {
  return eventEnd !== null && isBefore(eventEnd, now);
}

/** On the region's clocks, wherever the phone is. */
export function eventTimeText(timestamp: string, timeZone: string): string {
  return new Date(timestamp).toLocaleString('en-US', {
    timeZone,
    weekday: 'short',
    month: 'short',
    day: 'numeric',
    year: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
    timeZoneName: 'short',
  });
}
