import { matchesQuery } from '../../src/utils/textMatching';

it.each([
  ['Sao Paulo', ' são  PAULO ', true],
  ['Baden-Württemberg Germany', 'germany wurtt', true],
  ['St Johns', 'St. John', true],
  ['America/New_York', 'new york', true],
  ['Trøndelag', 'trondelag', true],
  ['London', '', true],
  ['Romania', 'oman', false],
])('matches %j against %j: %j', (text, query, expected) => {
  expect(matchesQuery(text, query)).toBe(expected);
});
