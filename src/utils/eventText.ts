import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { EventResponse } from '../api/generated';
import { i18n } from '../i18n';
import type { DateFormat } from './dateFormat';
import { formatDuration } from './duration';

export function getEventTitle({ title }: { title: string }): string {
  return title || i18n.t('day.untitled');
}

export function describeEventPeriod(
  { start, end, isAllDay }: EventResponse,
  { formatLongDate, formatShortDate, formatTimeRange, getLocalDate }: DateFormat,
): { dates: string; times: string } {
  // `end` is exclusive, so an event that ends at midnight does not touch the next date.
  const lastInstant = Math.max(Date.parse(start), Date.parse(end) - 1);
  const dates =
    getLocalDate(start) === getLocalDate(lastInstant)
      ? formatLongDate(start)
      : `${formatShortDate(start)} – ${formatShortDate(lastInstant)}`;
  const times = isAllDay
    ? i18n.t('day.allDay')
    : `${formatTimeRange(start, end)} · ${formatDuration(differenceInMinutes(end, start))}`;
  return { dates, times };
}
