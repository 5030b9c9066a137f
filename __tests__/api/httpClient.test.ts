import type { AxiosAdapter } from 'axios';
import { createHttpClient } from '../../src/api/httpClient';

function fetchBody(data: string) {
  const httpAdapter: AxiosAdapter = async config => ({
    config,
    data,
    headers: {},
    status: 200,
    statusText: 'OK',
  });
  return createHttpClient({ apiUrl: 'https://api.dayfold.test', httpAdapter }).get('/me');
}

it('rejects a successful response that is not JSON', async () => {
  await expect(fetchBody('<html>Sign in to the Wi-Fi</html>')).rejects.toMatchObject({
    code: 'ERR_BAD_RESPONSE',
  });
});

it('accepts an empty response', async () => {
  await expect(fetchBody('')).resolves.toMatchObject({ data: '' });
});
