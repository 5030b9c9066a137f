import { formatUtcOffset, getTimeZoneCity } from '../../src/utils/timeZones';

it.each([
  [0, 'GMT'],
  [345, 'GMT+5:45'],
  [-210, 'GMT-3:30'],
  [-480, 'GMT-8'],
])('formats an offset of %i minutes as %s', (offsetMinutes, expected) => {
  expect(formatUtcOffset(offsetMinutes)).toBe(expected);
});

it.each([
  ['America/Argentina/Buenos_Aires', 'Buenos Aires'],
  ['UTC', 'UTC'],
])('names %s as %s', (timeZone, expected) => {
  expect(getTimeZoneCity(timeZone)).toBe(expected);
});
