import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { isSameDay } from 'date-fns/isSameDay';
import { nextMonday } from 'date-fns/nextMonday';
import { roundToNearestHours } from 'date-fns/roundToNearestHours';
import { set } from 'date-fns/set';

const LATER_TODAY_HOURS = 3;

interface SnoozePreset {
  key: 'laterToday' | 'tomorrow' | 'nextWeek';
  until: Date;
}

/** `now` is a zoned date, and `workStart` (`HH:mm`) is when mail returns on a later day. */
export function listSnoozePresets(now: Date, workStart: string): SnoozePreset[] {
  const [hours, minutes] = workStart.split(':').map(Number);
  const laterToday = roundToNearestHours(addHours(now, LATER_TODAY_HOURS));
  const tomorrow = set(addDays(now, 1), { hours, minutes, seconds: 0, milliseconds: 0 });
  const presets: SnoozePreset[] = [
    { key: 'tomorrow', until: tomorrow },
    { key: 'nextWeek', until: nextMonday(tomorrow) },
  ];
  return isSameDay(now, laterToday)
    ? [{ key: 'laterToday', until: laterToday }, ...presets]
    : presets;
}
