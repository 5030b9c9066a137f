export const generalErrors = {
  conflict: 'This has changed in the meantime. Take another look.',
  forbidden: 'You don’t have permission to do that.',
  internal_error: 'Something went wrong. Please try again.',
  invalid_request: 'Something you entered isn’t valid. Check it and try again.',
  network_error: 'Dayfold can’t be reached. Check your connection and try again.',
  not_found: 'This is no longer available.',
  rate_limited: 'Too many tries. Wait a little and try again.',
  timeout: 'Dayfold is taking too long to answer. Please try again.',
  unauthorized: 'You’ve been signed out. Please sign in again.',
  unavailable: 'Dayfold is unavailable right now. Try again shortly.',
};
