import axios, { type AxiosInstance } from 'axios';
import type { Services } from '../services/types';

export const REQUEST_TIMEOUT_MS = 15_000;

export function createHttpClient({ apiUrl, httpAdapter }: Services): AxiosInstance {
  return axios.create({
    adapter: httpAdapter,
    baseURL: apiUrl,
    // FastAPI reads a list from a repeated key without brackets.
    paramsSerializer: { indexes: null },
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
}
