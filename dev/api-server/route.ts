import type { Fault } from './faults';
import type { Records } from './records';

/** For example `GET /threads/{threadId}`. */
export type Endpoint = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`;

export interface ApiRequest<Body = unknown> {
  params: Record<string, string>;
  query: Record<string, string | undefined>;
  headers: Record<string, unknown>;
  body: Body;
}

export interface RouteContext<Body = unknown> extends ApiRequest<Body> {
  records: Records;
  faults: Fault[];
}

export interface Route {
  endpoint: Endpoint;
  handle(context: RouteContext): unknown;
}

/** Thrown by a route to answer with an error response. */
export class HttpError extends Error {
  status: number;
  code: string;

  constructor(status: number, code: string) {
    super(`HTTP ${status}: ${code}`);
    this.status = status;
    this.code = code;
  }
}

export function defineRoute<Response, Body = unknown>(
  endpoint: Endpoint,
  handle: (context: RouteContext<Body>) => Response | Promise<Response>,
): Route {
  return { endpoint, handle };
}

export function findRecord<Item extends { id: string }>(items: Item[], id: string): Item {
  const item = items.find(candidate => candidate.id === id);
  if (!item) {
    throw new HttpError(404, 'not_found');
  }
  return item;
}

/** Returns the path parameters, or null when `requestLine` is for another endpoint. */
export function matchEndpoint(
  endpoint: Endpoint,
  requestLine: string,
): Record<string, string> | null {
  const match = new RegExp(`^${endpoint.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`).exec(requestLine);
  const params = Object.entries(match?.groups ?? {});
  return (
    match && Object.fromEntries(params.map(([name, value]) => [name, decodeURIComponent(value)]))
  );
}
