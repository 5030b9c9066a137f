import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';
import type { addTagTypes } from '../../src/api/generated';
import { createEmitter } from '../fakes/emitter';
import type { Fault } from './faults';
import { createRecords, ROUTES, type Records } from './records';
import { HttpError, matchEndpoint, type ApiRequest, type Endpoint, type Route } from './route';
import { createFakeSocket, type SocketEvent } from './socket';

type Topic = (typeof addTagTypes)[number];

export type ApiServer = ReturnType<typeof createApiServer>;

function parseRequest(endpoint: Endpoint, config: InternalAxiosRequestConfig): ApiRequest | null {
  const params = matchEndpoint(endpoint, `${config.method?.toUpperCase()} ${config.url}`);
  return (
    params && {
      params,
      query: config.params ?? {},
      headers: config.headers.toJSON(),
      body: config.data ? JSON.parse(config.data) : undefined,
    }
  );
}

/** Throws what `faults` make of any request. Routes simulate the faults that change records. */
async function simulateFaults(faults: Fault[], config: InternalAxiosRequestConfig): Promise<void> {
  if (faults.includes('unreachable')) {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  }
  if (faults.includes('slow')) {
    await new Promise<void>(resolve => setTimeout(resolve, config.timeout));
    throw new AxiosError(`Timeout of ${config.timeout} ms`, AxiosError.ETIMEDOUT, config);
  }
  if (faults.includes('unauthorized') && config.headers.has('Authorization')) {
    throw new HttpError(401, 'unauthorized');
  }
  if (faults.includes('tierLimit') && config.method !== 'get') {
    throw new HttpError(403, 'tier_limit_drafts');
  }
}

/** An API with fixed records and no business rules, for screen tests and `npm run dev:app`. */
export function createApiServer(initialRecords: Partial<Records> = {}) {
  const records: Records = { ...createRecords(), ...initialRecords };
  const routes = [...ROUTES];
  const requestLog: InternalAxiosRequestConfig[] = [];
  const socketEvents = createEmitter<SocketEvent>();
  let faults: Fault[] = [];

  function routeRequest(config: InternalAxiosRequestConfig): unknown {
    requestLog.push(config);
    for (const route of routes) {
      const request = parseRequest(route.endpoint, config);
      if (request) {
        return route.handle({ ...request, records, faults });
      }
    }
    throw new Error(`The in-memory API server has no route for ${config.method} ${config.url}`);
  }

  const httpAdapter: AxiosAdapter = async config => {
    const response = { config, headers: {}, status: 200, statusText: '' };
    try {
      await simulateFaults(faults, config);
      return { ...response, data: JSON.stringify((await routeRequest(config)) ?? null) };
    } catch (error) {
      if (!(error instanceof HttpError)) {
        throw error;
      }
      const { status, code, message } = error;
      const errorResponse = { ...response, status, data: { code, message } };
      throw new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, null, errorResponse);
    }
  };

  function publishChange(topic: Topic): void {
    socketEvents.emit({ type: 'message', data: JSON.stringify({ topic, id: null }) });
  }

  /** Returns the function that restores the original route. */
  function overrideRoute(endpoint: Endpoint, handle: Route['handle']): () => void {
    const route = { endpoint, handle };
    routes.unshift(route);
    return () => routes.splice(routes.indexOf(route), 1);
  }

  return {
    records,
    transport: { httpAdapter, createSocket: () => createFakeSocket(socketEvents) },
    publishChange,
    overrideRoute,
    failRoute: (endpoint: Endpoint, status: number, code: string) =>
      overrideRoute(endpoint, () => Promise.reject(new HttpError(status, code))),
    setFaults(activeFaults: Fault[]): void {
      faults = activeFaults;
    },
    /** The requests that reached `endpoint`, oldest first. */
    getRequests: (endpoint: Endpoint): ApiRequest[] =>
      requestLog.flatMap(config => parseRequest(endpoint, config) ?? []),
  };
}
