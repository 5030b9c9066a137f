import { getNextBriefTime } from '../../src/utils/briefTime';

it.each([
  ['today before the hour', '2027-01-12T06:59:00Z', 7, 'Europe/London', '2027-01-12T07:00:00Z'],
  ['tomorrow at the hour', '2027-01-12T07:00:00Z', 7, 'Europe/London', '2027-01-13T07:00:00Z'],
  ['on the local date', '2027-01-12T12:00:00Z', 7, 'Pacific/Auckland', '2027-01-12T18:00:00Z'],
  ['in summer time', '2027-03-27T12:00:00Z', 7, 'Europe/London', '2027-03-28T06:00:00Z'],
  ['after a DST gap', '2027-03-27T12:00:00Z', 1, 'Europe/London', '2027-03-28T01:00:00Z'],
])('puts the next brief %s', (_title, now, briefHour, timeZone, expected) => {
  expect(getNextBriefTime(new Date(now), briefHour, timeZone)).toEqual(new Date(expected));
});
