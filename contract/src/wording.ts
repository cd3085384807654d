// Words that the app and a shared link's first page both show.
import type { Activity, WaypointKind } from './choices';
import { calendarDay } from './outings';
import type { Post } from './schemas';
import { withThousands } from './text';

export function counted(count: number, one: string, many = `${one}s`): string {
  return `${withThousands(count)} ${count === 1 ? one : many}`;
}

export function timeAgo(timestamp: string, now: number): string {
  const then = new Date(timestamp);
  const minutes = Math.floor((now - then.getTime()) / 60_000);
  const hours = Math.floor(minutes / 60);
  const days = Math.floor(hours / 24);
  if (minutes < 1) return 'just now';
  if (hours < 1) return `${minutes} min ago`;
  if (days < 1) return `${hours} h ago`;
  if (days < 14) return `${counted(days, 'day')} ago`;
  return then.toLocaleDateString('en-US', { month: 'short', day: 'numeric', year: 'numeric' });
}

/** When it was seen or written, if that was not when it was posted. */
export function earlierTime(
  { seenOn, createdAt, writtenAt }: Post,
  now: number,
  timeZone: string | undefined,
): string | null {
  const postedOn = timeZone ? calendarDay(new Date(createdAt), timeZone) : seenOn;
  if (seenOn === postedOn) return writtenAt && `written ${timeAgo(writtenAt, now)}`;
  const year = seenOn.startsWith(postedOn.slice(0, 4)) ? undefined : 'numeric';
  const format = { timeZone: 'UTC', month: 'short', day: 'numeric', year } as const;
  return `Seen ${new Date(seenOn).toLocaleDateString('en-US', format)}`;
}

/** What follows a post's age in its byline. */
export function postNotes(post: Post, now: number, timeZone: string | undefined): string[] {
  return [
    earlierTime(post, now, timeZone),
    post.editedAt && 'Edited',
    post.hidePlace && !post.outing && 'Private place',
  ].flatMap((note) => note || []);
}

export function durationText(minutes: number): string {
  const hours = Math.floor(minutes / 60);
  const rest = minutes % 60;
  return [hours > 0 && `${hours} h`, rest > 0 && `${rest} min`].filter(Boolean).join(' ');
}

export const ACTIVITY_LABELS: Record<Activity, string> = {
  walking: 'Walking',
  biking: 'Biking',
  paddling: 'Paddling',
  hammocking: 'Hammocking',
};

export const KIND_LABELS: Record<WaypointKind, string> = {
  nature: 'Nature',
  food_drink: 'Food and drink',
  landmark: 'Landmark',
  event: 'Event',
};
