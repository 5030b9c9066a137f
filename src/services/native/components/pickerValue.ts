import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { PICKER_VALUE_PATTERNS, type DateTimePickerProps } from '../../nativeComponents';

type PickerMode = DateTimePickerProps['mode'];

// No time zone changes its offset on this date, so every wall-clock time exists on it.
const TIME_REFERENCE_DATE = '2001-01-10';

/** The system pickers show a `Date` in the device's time zone. */
export function parsePickerValue(mode: PickerMode, value: string): Date {
  return parseISO(mode === 'date' ? value : `${TIME_REFERENCE_DATE}T${value}`);
}

export function formatPickerValue(mode: PickerMode, date: Date): string {
  return format(date, PICKER_VALUE_PATTERNS[mode]);
}
