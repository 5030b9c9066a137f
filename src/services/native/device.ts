import { getVersion } from 'react-native-device-info';
import { getLocales, getTimeZone, uses24HourClock } from 'react-native-localize';
import type { Device } from '../types';

// The Intl polyfills hold only English data, and Intl cannot read the 24-hour clock setting.
export const device: Device = {
  getAppVersion: getVersion,
  getLocale: () => getLocales()[0].languageTag,
  getTimeZone,
  uses24HourClock,
};
