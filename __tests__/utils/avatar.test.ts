import { getInitials } from '../../src/utils/avatar';

it.each([
  ['Priya K. Nair', 'PN'],
  ['Nair, Priya', 'PN'],
  ['"Émile" (Acme)', 'ÉA'],
  ['jonas.weber@acme.example', 'JW'],
  ['山田太郎', '山'],
  ['田中 由紀', '田'],
  ['', '?'],
])('abbreviates %p to %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
