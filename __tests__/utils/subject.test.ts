import { removeSubjectPrefixes } from '../../src/utils/subject';

it.each([
  ['Re: Budget', 'Budget'],
  ['AW: FWD : re:Budget', 'Budget'],
  ['Review: Budget', 'Review: Budget'],
])('removes only reply and forward prefixes from "%s"', (subject, expected) => {
  expect(removeSubjectPrefixes(subject)).toBe(expected);
});
