import { getFirstName } from '../../src/utils/participant';

it.each([
  ['Priya Nair', 'Priya'],
  ['Nair, Priya', 'Priya'],
  ['Dr. Priya Nair', 'Priya'],
  ['', 'priya@acme.example'],
])('shortens the name "%s" to "%s"', (name, expected) => {
  expect(getFirstName({ name, address: 'priya@acme.example' })).toBe(expected);
});
