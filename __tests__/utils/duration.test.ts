import { formatDuration } from '../../src/utils/duration';

it.each([
  [0, '0m'],
  [30, '30m'],
  [59.5, '1h'],
  [246, '4h 06m'],
])('formats %d minutes as %s', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});
