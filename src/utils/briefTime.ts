import { tz } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';

/** The first instant after `now` at which the clock in `timeZone` shows `briefHour`. */
export function getNextBriefTime(now: Date, briefHour: number, timeZone: string): Date {
  const today = startOfDay(now, { in: tz(timeZone) });
  const timeToday = setHours(today, briefHour);
  const nextTime = timeToday > now ? timeToday : setHours(addDays(today, 1), briefHour);
  return new Date(nextTime.getTime());
}
