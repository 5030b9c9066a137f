import { createDateFormat } from '../../src/utils/dateFormat';

const london = createDateFormat({
  timeZone: 'Europe/London',
  locale: 'en-GB',
  uses24HourClock: true,
});
const losAngeles = createDateFormat({
  timeZone: 'America/Los_Angeles',
  locale: 'en-US',
  uses24HourClock: false,
});

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-12T09:41:00Z') });
});

it('formats an instant in the time zone, date order and clock of the user', () => {
  expect(losAngeles.formatDateTime('2027-07-06T03:30:00Z')).toBe('Mon Jul 5, 8:30 PM');
});

it('keeps a calendar date on its day west of UTC', () => {
  expect(losAngeles.formatLongDate('2027-02-10')).toBe('Wednesday, February 10');
});

it('counts days from midnight in the time zone of the user', () => {
  expect(losAngeles.formatRelativeDay('2027-01-12T07:59:00Z')).toBe('Yesterday');
});

it('formats a clock setting without converting its time zone', () => {
  expect(losAngeles.formatClockTime('17:00')).toBe('5:00 PM');
});

it.each([
  ['2027-01-12T09:12:00Z', '09:12'],
  ['2027-01-06T09:12:00Z', 'Wed'],
  ['2027-01-05T09:12:00Z', '5 Jan'],
  ['2026-11-03T09:12:00Z', '3 Nov 2026'],
])('formats the list time of %s as %s', (instant, expected) => {
  expect(london.formatListTime(instant)).toBe(expected);
});

it.each([
  ['11–17 January', london, '2027-01-11'],
  ['January 11–17', losAngeles, '2027-01-11'],
  ['28 December – 3 January', london, '2026-12-28'],
])('formats a week as "%s"', (expected, dateFormat, weekStart) => {
  expect(dateFormat.formatWeek(weekStart)).toBe(expected);
});
