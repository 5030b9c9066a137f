import axios, { isAxiosError, type AxiosInstance } from 'axios';
import { getStackPorts } from '../../dev/ports';

const ports = getStackPorts(Number(process.env.DAYFOLD_STACK));

function describeFailure(error: unknown): never {
  if (!isAxiosError(error) || !error.response) {
    throw error;
  }
  const { config, status, data } = error.response;
  throw new Error(`${config.method} ${config.url} returned ${status}: ${JSON.stringify(data)}`);
}

function createClient(baseURL: string, headers: Record<string, string> = {}): AxiosInstance {
  // A reused connection races with uvicorn's keep-alive timeout.
  const client = axios.create({
    baseURL,
    headers: { ...headers, Connection: 'close' },
    proxy: false,
  });
  client.interceptors.response.use(undefined, describeFailure);
  return client;
}

/** The emulators' control API. */
export const control = createClient(`http://127.0.0.1:${ports.emulators}/control`);

export function createApiClient(token: string): AxiosInstance {
  return createClient(`http://127.0.0.1:${ports.api}`, { Authorization: `Bearer ${token}` });
}
