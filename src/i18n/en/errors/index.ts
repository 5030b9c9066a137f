import { assistantErrors } from './assistant';
import { customerErrors } from './customer';
import { dayErrors } from './day';
import { generalErrors } from './general';
import { mailErrors } from './mail';

/** Keyed by the `code` of the server's error response. */
export const errors = {
  ...assistantErrors,
  ...customerErrors,
  ...dayErrors,
  ...generalErrors,
  ...mailErrors,
};
