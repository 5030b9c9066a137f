import { minutesInHour } from 'date-fns/constants';
import { i18n } from '../i18n';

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

/** Rounds to one decimal place. */
export function convertToHours(minutes: number): number {
  return Math.round((minutes / minutesInHour) * 10) / 10;
}
