import { formatDuration, formatRetention } from '../../src/utils/duration';

it.each([
  [0, '0m'],
  [30, '30m'],
  [59.5, '1h'],
  [246, '4h 06m'],
])('formats %d minutes as %s', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});

it.each([
  [90, '90 days'],
  [365, '1 year'],
  [1825, '5 years'],
])('formats a retention of %d days as %s', (dayCount, expected) => {
  expect(formatRetention(dayCount)).toBe(expected);
});
