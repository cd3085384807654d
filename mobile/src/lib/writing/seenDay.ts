// Days are written YYYY-MM-DD, which sorts as they follow each other.
import type { PostContent } from '../outbox/items';

const DAY_MS = 24 * 60 * 60 * 1000;
/** An older date may come from a camera whose clock was never set. */
const FILLED_IN_WITHIN_DAYS = 365;

type Sighting = Pick<PostContent, 'seenOn' | 'photos'>;

export function daysBefore(day: string, count: number): string {
  return new Date(Date.parse(day) - count * DAY_MS).toISOString().slice(0, 10);
}

function photoDay({ photos }: Sighting, today: string): string | null {
  const day = photos[0]?.takenOn;
  return day && day <= today ? day : null;
}

/** The day that was chosen, or else the first photo's, or else today. */
export function seenDay(sighting: Sighting, today: string): string {
  const day = photoDay(sighting, today);
  const isRecent = day !== null && day >= daysBefore(today, FILLED_IN_WITHIN_DAYS);
  return sighting.seenOn ?? (isRecent ? day : today);
}

/** The first photo's day, when that is not the day shown. */
export function offeredDay(sighting: Sighting, today: string): string | null {
  const day = photoDay(sighting, today);
  return day === seenDay(sighting, today) ? null : day;
}

/** "today", "yesterday", "Sat, May 2", or "May 2, 2024" in another year. */
export function dayName(day: string, today: string): string {
  if (day === today) return 'today';
  if (day === daysBefore(today, 1)) return 'yesterday';
  const isNear = day.slice(0, 4) === today.slice(0, 4) || day > daysBefore(today, 7);
  return new Date(day).toLocaleDateString('en-US', {
    timeZone: 'UTC',
    month: 'short',
    day: 'numeric',
    ...(isNear ? { weekday: 'short' } : { year: 'numeric' }),
  });
}
