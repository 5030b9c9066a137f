import { tz, tzOffset } from '@date-fns/tz';
import { UTCDateMini } from '@date-fns/utc/date/mini';
import { addDays } from 'date-fns/addDays';
import { daysInWeek, millisecondsInMinute } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';
import { i18n } from '../i18n';

const MONTH_FIRST_LOCALE = /-(US|CA|PH)\b/;
const UTC_OFFSET_SUFFIX = /(Z|[+-]\d\d:\d\d)$/;
const RELATIVE_DAY_KEYS = new Map<number, 'yesterday' | 'today' | 'tomorrow'>([
  [-1, 'yesterday'],
  [0, 'today'],
  [1, 'tomorrow'],
]);

/** An instant, or a `yyyy-MM-dd` date in the user's time zone. */
type DateInput = Date | number | string;

interface DateFormatOptions {
  timeZone: string;
  locale: string;
  uses24HourClock: boolean;
}

export type DateFormat = ReturnType<typeof createDateFormat>;

export function createDateFormat({ timeZone, locale, uses24HourClock }: DateFormatOptions) {
  const inTimeZone = tz(timeZone);
  const isMonthFirst = MONTH_FIRST_LOCALE.test(locale);
  const timePattern = uses24HourClock ? 'HH:mm' : 'h:mm a';

  /** A date whose getters, and date-fns functions, work in the user's time zone. */
  function getZonedDate(value: DateInput): Date {
    return typeof value === 'string' ? parseISO(value, { in: inTimeZone }) : inTimeZone(value);
  }

  /**
   * A UTC date with the user's wall-clock fields, for formatting only. It costs at most one call
   * of Hermes's slow Intl polyfill, which a zoned date calls on every copy and setter.
   */
  function getWallClock(value: DateInput): Date {
    if (typeof value === 'string' && !UTC_OFFSET_SUFFIX.test(value)) {
      return parseISO(value, { in: time => new UTCDateMini(time) });
    }
    const instant = typeof value === 'string' ? parseISO(value) : new Date(value);
    return new UTCDateMini(instant.getTime() + tzOffset(timeZone, instant) * millisecondsInMinute);
  }

  function formatPattern(value: DateInput, pattern: string): string {
    return format(getWallClock(value), pattern);
  }

  /** "2027-01-12" */
  function getLocalDate(value: DateInput): string {
    return formatPattern(value, 'yyyy-MM-dd');
  }

  /** Calendar days from today; negative in the past. */
  function getDayOffset(value: DateInput): number {
    return differenceInCalendarDays(getWallClock(value), getWallClock(Date.now()));
  }

  /** "09:12" */
  function formatTime(value: DateInput): string {
    return formatPattern(value, timePattern);
  }

  /** "10:00–11:00" */
  function formatTimeRange(start: DateInput, end: DateInput): string {
    return `${formatTime(start)}–${formatTime(end)}`;
  }

  /** Formats an `HH:mm` setting for the device's clock. */
  function formatClockTime(clockTime: string): string {
    return formatTime(`2000-01-01T${clockTime}`);
  }

  function formatClockRange(start: string, end: string): string {
    return `${formatClockTime(start)}–${formatClockTime(end)}`;
  }

  /** "3 Nov", with the year unless it is the current one. */
  function formatDayMonth(value: DateInput): string {
    if (isSameYear(getWallClock(value), getWallClock(Date.now()))) {
      return formatPattern(value, isMonthFirst ? 'MMM d' : 'd MMM');
    }
    return formatPattern(value, isMonthFirst ? 'MMM d, yyyy' : 'd MMM yyyy');
  }

  /** "Wed 13 Jan" */
  function formatShortDate(value: DateInput): string {
    return `${formatPattern(value, 'EEE')} ${formatDayMonth(value)}`;
  }

  /** "Tuesday 12 January" */
  function formatLongDate(value: DateInput): string {
    return formatPattern(value, isMonthFirst ? 'EEEE, MMMM d' : 'EEEE d MMMM');
  }

  /** "11–17 January" or "28 December – 3 January" */
  function formatWeek(weekStart: DateInput): string {
    const start = getWallClock(weekStart);
    const end = addDays(start, daysInWeek - 1);
    const pattern = isMonthFirst ? 'MMMM d' : 'd MMMM';
    if (!isSameMonth(start, end)) {
      return `${format(start, pattern)} – ${format(end, pattern)}`;
    }
    return isMonthFirst
      ? `${format(start, pattern)}–${format(end, 'd')}`
      : `${format(start, 'd')}–${format(end, pattern)}`;
  }

  /** "Yesterday", "Today", "Tomorrow" or "Wed 13 Jan" */
  function formatRelativeDay(value: DateInput): string {
    const key = RELATIVE_DAY_KEYS.get(getDayOffset(value));
    return key ? i18n.t(`common.${key}`) : formatShortDate(value);
  }

  /** "Tomorrow, 14:00" or "Wed 13 Jan, 14:00" */
  function formatDateTime(value: DateInput): string {
    return `${formatRelativeDay(value)}, ${formatTime(value)}`;
  }

  /** "09:12" today, "Mon" within the past week, otherwise "3 Nov". */
  function formatListTime(value: DateInput): string {
    const ageInDays = -getDayOffset(value);
    if (ageInDays === 0) {
      return formatTime(value);
    }
    const isInPastWeek = ageInDays > 0 && ageInDays < daysInWeek;
    return isInPastWeek ? formatPattern(value, 'EEE') : formatDayMonth(value);
  }

  return {
    getZonedDate,
    getLocalDate,
    getDayOffset,
    formatPattern,
    formatTime,
    formatTimeRange,
    formatClockTime,
    formatClockRange,
    formatDayMonth,
    formatShortDate,
    formatLongDate,
    formatWeek,
    formatRelativeDay,
    formatDateTime,
    formatListTime,
  };
}
