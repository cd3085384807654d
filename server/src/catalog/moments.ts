// Dates and times as people write them. Only one that could be read two ways is sent back.
import type { Region } from '@nature-guide/contract';
import { casual, GB, type Chrono } from 'chrono-node/en';
import { DateTime, FixedOffsetZone } from 'luxon';
import { z } from 'zod';

export const ISO_MOMENT = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d(:[\d.]+)?(Z|[+-]\d\d(:?\d\d)?)?$/;

/** Rewrites a whole date and time in ISO's order, or gives null. */
function toIso(text: string, reader: Chrono): string | null {
  if (ISO_MOMENT.test(text)) return text.replace(' ', 'T');
  // chrono would take an offset for the end of a span.
  const [, words = '', offset = ''] = /^(.*?) ?([+-]\d\d:\d\d)?$/.exec(text) ?? [];
  const [found] = reader.parse(words);
  if (found?.text !== words || found.end) return null;
  const [year, month, day, hour, minute, second, zone] = (
    ['year', 'month', 'day', 'hour', 'minute', 'second', 'timezoneOffset'] as const
  ).map((part) => (found.start.isCertain(part) ? Number(found.start.get(part)) : undefined));
  if (!words.includes(String(year)) || !month || !day || hour === undefined) return null;
  const clock = DateTime.utc(year ?? 0, month, day, hour, minute ?? 0, second ?? 0);
  const named = zone === undefined ? '' : FixedOffsetZone.instance(zone).formatOffset(0, 'short');
  return `${clock.toISO({ includeOffset: false })}${offset || named}`;
}

/** A date and time on the region's clocks, unless it names its own offset. Gives UTC. */
export function moment({ timeZone }: Region): z.ZodType<string> {
  return z.string().transform((value, context) => {
    const refuse = (cause: string): never => {
      context.addIssue(`${JSON.stringify(value.slice(0, 100))} ${cause}`);
      return z.NEVER;
    };
    const text = value.slice(0, 100).trim().toUpperCase().replace(/\s+/g, ' ');
    const iso = toIso(text, casual) ?? '';
    const parsed = DateTime.fromISO(iso, { zone: timeZone });
    if (!parsed.isValid) return refuse('is not a date and time such as 2027-05-08 18:30');

    const dayFirst = toIso(text, GB) ?? iso;
    if (dayFirst !== iso) {
      return refuse(
        `could be read two ways: write ${iso.slice(0, 10)} or ${dayFirst.slice(0, 10)}`,
      );
    }
    const isOnTheClock = parsed.toISO().startsWith(iso.slice(0, 16));
    // People write PST all year round.
    if (/ [A-Z]{1,2}[SD]T$/.test(text) && !isOnTheClock) {
      return refuse(
        `could be read two ways, as clocks show ${parsed.offsetNameShort} then: drop the zone`,
      );
    }
    const namesOffset = /(Z|[+-]\d\d(:?\d\d)?)$/.test(iso);
    if (!namesOffset && !(isOnTheClock && parsed.getPossibleOffsets().length === 1)) {
      return refuse('falls in the hour when the clocks change: add its offset, such as -07:00');
    }
    return parsed.toJSDate().toISOString();
  });
}
