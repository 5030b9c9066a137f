import { minutesInHour } from 'date-fns/constants';
import { i18n } from '../i18n';

const DAYS_PER_YEAR = 365;

/** "30m", "2h" or "4h 06m" */
export function formatDuration(totalMinutes: number): string {
  const roundedMinutes = Math.round(totalMinutes);
  const hours = Math.floor(roundedMinutes / minutesInHour);
  const minutes = roundedMinutes % minutesInHour;
  if (hours === 0) {
    return i18n.t('common.duration.minutes', { minutes });
  }
  if (minutes === 0) {
    return i18n.t('common.duration.hours', { hours });
  }
  return i18n.t('common.duration.hoursAndMinutes', {
    hours,
    minutes: String(minutes).padStart(2, '0'),
  });
}

/** "90 days" or "2 years" */
export function formatRetention(dayCount: number): string {
  return dayCount % DAYS_PER_YEAR === 0
    ? i18n.t('settings.retention.years', { count: dayCount / DAYS_PER_YEAR })
    : i18n.t('settings.retention.days', { count: dayCount });
}

/** Rounds to one decimal place. */
export function convertToHours(minutes: number): number {
  return Math.round((minutes / minutesInHour) * 10) / 10;
}
