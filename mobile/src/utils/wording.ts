import { withThousands } from '@nature-guide/contract';
import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

export function counted(count: number, one: string, many = `${one}s`): string {
  return `${withThousands(count)} ${count === 1 ? one : many}`;
}

export function timeAgo(timestamp: string, now: number): string {
  const then = new Date(timestamp);
  const minutes = differenceInMinutes(now, then);
  const hours = differenceInHours(now, then);
  const days = Math.floor(hours / 24);
  if (minutes < 1) return 'just now';
  if (hours < 1) return `${minutes} min ago`;
  if (days < 1) return `${hours} h ago`;
  if (days < 14) return `${counted(days, 'day')} ago`;
  return then.toLocaleDateString('en-US', { month: 'short', day: 'numeric', year: 'numeric' });
}

/** The start of a text, on one line. */
export function excerpt(text: string, length: number): string {
  const characters = [...text.replace(/\s+/g, ' ')];
  return characters.slice(0, length).join('') + (characters.length > length ? '…' : '');
}
