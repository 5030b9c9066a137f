import axios, { type AxiosInstance } from 'axios';
import type { Services } from '../services/types';

export const REQUEST_TIMEOUT_MS = 15_000;

export function createHttpClient({
  apiUrl,
  httpAdapter,
}: Pick<Services, 'apiUrl' | 'httpAdapter'>): AxiosInstance {
  return axios.create({
    adapter: httpAdapter,
    baseURL: apiUrl,
    // FastAPI reads a list from a repeated key without brackets.
    paramsSerializer: { indexes: null },
    timeout: REQUEST_TIMEOUT_MS,
    // A proxy's HTML page with status 200 must neither be cached nor confirm a send.
    responseType: 'json',
    transitional: { clarifyTimeoutError: true, silentJSONParsing: false },
  });
}
