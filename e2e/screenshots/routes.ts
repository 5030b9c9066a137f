import type { Page, Request, Route } from '@playwright/test';
import { getStackPorts } from '../../dev/ports';
import type { RouteHandler } from './scene';

const API_ORIGIN = `http://127.0.0.1:${getStackPorts(Number(process.env.DAYFOLD_STACK)).api}`;
// No other scene can observe the effects of these requests.
const ALLOWED_WRITE = /\/(auth\/.*|proposals|recipients\/parse|opened)$/;

export async function suspendRequest(): Promise<void> {}

export function failRequest(status = 503, code = 'unavailable'): RouteHandler {
  return route => route.fulfill({ status, json: { code, message: code } });
}

/** Overwrites the fields that `getChanges` returns in the server's response. */
export function patchResponse<Body>(getChanges: (body: Body) => Partial<Body>): RouteHandler {
  return async route => {
    const response = await route.fetch({ maxRetries: 1 });
    const body: Body = await response.json();
    await route.fulfill({ json: { ...body, ...getChanges(body) } });
  };
}

function isBlockedWrite(request: Request): boolean {
  return request.method() !== 'GET' && !ALLOWED_WRITE.test(request.url());
}

/**
 * Applies `routes` and suspends other writes, so that scenes can share their users.
 * Returns a function that counts the requests whose response is still expected.
 */
export async function interceptApi(page: Page, routes: Record<string, RouteHandler> = {}) {
  const pendingRequests = new Set<Request>();

  function handleRoute(route: Route, handler: RouteHandler) {
    if (handler !== suspendRequest) {
      pendingRequests.add(route.request());
    }
    return handler(route);
  }

  page.on('requestfinished', request => pendingRequests.delete(request));
  page.on('requestfailed', request => pendingRequests.delete(request));
  await page.route(`${API_ORIGIN}/**`, route =>
    handleRoute(route, isBlockedWrite(route.request()) ? suspendRequest : () => route.continue()),
  );
  for (const [path, handler] of Object.entries(routes)) {
    await page.route(`${API_ORIGIN}${path}{,?*}`, route => handleRoute(route, handler));
  }
  return () => pendingRequests.size;
}
