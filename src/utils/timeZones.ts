import { minutesInHour } from 'date-fns/constants';

/** "America/New_York" becomes "New York". */
export function getTimeZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** "GMT", "GMT+5:30" or "GMT-8" */
export function formatUtcOffset(offsetMinutes: number): string {
  if (offsetMinutes === 0) {
    return 'GMT';
  }
  const sign = offsetMinutes > 0 ? '+' : '-';
  const hours = Math.floor(Math.abs(offsetMinutes) / minutesInHour);
  const minutes = Math.abs(offsetMinutes) % minutesInHour;
  return minutes === 0 ? `GMT${sign}${hours}` : `GMT${sign}${hours}:${minutes}`;
}
