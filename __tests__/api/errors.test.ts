import { getErrorMessage } from '../../src/api/errors';

it('translates a known error code', () => {
  expect(getErrorMessage({ status: 404, code: 'not_found' })).toBe('This is no longer available.');
});

it.each([{ status: 409, code: 'added_in_a_later_release' }, new TypeError('x is undefined')])(
  'uses the general message for %p',
  error => {
    expect(getErrorMessage(error)).toBe('Something went wrong. Please try again.');
  },
);
