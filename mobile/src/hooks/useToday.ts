import { calendarDay } from '@nature-guide/contract';
import { useAppConfig } from './useAppConfig';
import { useNow } from './useNow';

/** The region's day as YYYY-MM-DD. Undefined until the server has been reached once. */
export function useToday(): string | undefined {
  const timeZone = useAppConfig()?.region.timeZone;
  const now = useNow();
  return timeZone && calendarDay(new Date(now), timeZone);
}
