import { addDays } from 'date-fns/addDays';
import { daysInWeek } from 'date-fns/constants';
import { formatISO } from 'date-fns/formatISO';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';

/** `date` and the result are `yyyy-MM-dd`. */
export function shiftDate(date: string, dayCount: number): string {
  return formatISO(addDays(parseISO(date), dayCount), { representation: 'date' });
}

/** Monday to Sunday of the week that contains `date`. */
export function listWeekDates(date: string): string[] {
  const mondayOffset = 1 - getISODay(parseISO(date));
  return Array.from({ length: daysInWeek }, (_value, index) =>
    shiftDate(date, mondayOffset + index),
  );
}
