import { useMemo } from 'react';
import { useServices } from '../services/ServicesContext';
import { useCurrentUser } from '../store/currentUser';
import { createDateFormat, type DateFormat } from '../utils/dateFormat';

/** Formats in the user's time zone, with the device's date order and clock. */
export function useDateFormat(): DateFormat {
  const { device } = useServices();
  const timeZone = useCurrentUser().timezone;

  return useMemo(
    () =>
      createDateFormat({
        timeZone,
        locale: device.getLocale(),
        uses24HourClock: device.uses24HourClock(),
      }),
    [device, timeZone],
  );
}
