import type { Page, Route } from '@playwright/test';

import { PREVIEW_URL } from './environment';

/** Airplane mode. The app's own files still load, as they do on a phone, so a reload works. */
export async function setOffline(page: Page, isOffline: boolean) {
  await page.route(`${PREVIEW_URL}/**`, async (route) =>
    route.fulfill({ response: await route.fetch() }),
  );
  // A fulfilled document has no address, so it needs this permission to call the dev server.
  await page.context().grantPermissions(['local-network-access']);
  await page.context().setOffline(isOffline);
  // NetInfo listens only for this event, which the headless shell does not fire.
  await page.waitForFunction((isExpected) => navigator.onLine === isExpected, !isOffline);
  await page.evaluate("navigator.connection.dispatchEvent(new Event('change'))");
}

async function interceptRequests(page: Page, path: RegExp, handler: (route: Route) => unknown) {
  const isMatch = (url: URL) => url.origin !== PREVIEW_URL && path.test(url.pathname);
  await page.route(isMatch, handler);
  return () => page.unroute(isMatch, handler);
}

/** Answers API requests whose path matches with 500, until the returned function is called. */
export function failRequests(page: Page, path: RegExp) {
  return interceptRequests(page, path, (route) =>
    route.fulfill({ status: 500, json: { code: 'internal_error', message: 'injected failure' } }),
  );
}

/** Delays API requests whose path matches, until the returned function is called. */
export async function stallRequests(page: Page, path: RegExp) {
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  await interceptRequests(page, path, (route) => released.then(() => route.fallback()));
  return release;
}

/** Keeps the page's data stale by swallowing its WebSocket. Call it before the page loads. */
export function blockLiveUpdates(page: Page) {
  return page.routeWebSocket(/\/events$/, () => {});
}

/** A push reaches the page only while its WebSocket is open. */
export async function waitForLiveUpdates(page: Page) {
  await page.waitForFunction(() => window.preview.isLive);
}
