/** Reads the one-time code from the URL at which an OAuth flow returned to the app. */
export function getAuthorizationCode(returnedUrl: string): string {
  const encodedCode = /[?&]code=([^&#]+)/.exec(returnedUrl)?.[1];
  if (!encodedCode) {
    throw new Error('returnedUrl has no "code" query parameter');
  }
  return decodeURIComponent(encodedCode);
}
