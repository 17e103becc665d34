import type { Page, Request, Route } from '@playwright/test';

import { PREVIEW_URL } from './environment';

/** Requests that belong to the session or the connection, and not to a screen. */
const SESSION_PATH = /^\/(healthz|me|auth\/refresh|device-tokens)$/;

function isDataRequest({ protocol, origin, pathname }: URL): boolean {
  return protocol === 'http:' && origin !== PREVIEW_URL && !SESSION_PATH.test(pathname);
}

/** Returns the path and query string, with `{id}` for each UUID. */
function getRoute(request: Request): string {
  const { pathname, search } = new URL(request.url());
  return (pathname + search).replace(/[\da-f-]{36}/g, '{id}');
}

/** Returns a list that gains the route of each later request for data. */
export function recordRequests(page: Page): string[] {
  const routes: string[] = [];
  page.on('request', (request) => {
    if (isDataRequest(new URL(request.url()))) routes.push(getRoute(request));
  });
  return routes;
}

/** Delays each later request for data until `release`. */
export async function queueRequests(page: Page) {
  const queued: Route[] = [];
  await page.route(isDataRequest, (route) => void queued.push(route));
  return {
    listRoutes: () => queued.map((route) => getRoute(route.request())),
    /** Completes one round trip: a request that depends on a response is queued again. */
    release: () => Promise.all(queued.splice(0).map((route) => route.continue())),
  };
}

/** Makes the next page load start without cached data. */
export function discardPersistedCache(page: Page) {
  // Until the page unloads, the app could write its cache again.
  return page.evaluate(() =>
    addEventListener('pagehide', () => localStorage.removeItem('baari.queryCache')),
  );
}
