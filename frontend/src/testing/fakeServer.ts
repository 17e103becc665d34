import type { ErrorCode } from '../api';

export const API_URL = 'https://api.baari.test';

export type RecordedRequest = {
  /** Method and path, such as `POST /committees`. */
  route: string;
  query: Record<string, string>;
  headers: Headers;
  /** Parsed JSON, or the fields of a multipart form. */
  body: unknown;
};

type RouteResult = object | null | undefined;

/**
 * Maps `METHOD /path`, where `{name}` matches any segment, to a JSON body, null (204), a Response,
 * or a function that returns one of those.
 */
export type FakeRoutes = Record<string, RouteResult | ((request: RecordedRequest) => RouteResult)>;

export function createErrorResponse(status: number, code: ErrorCode, field?: string): Response {
  return new Response(JSON.stringify({ code, message: code, field }), { status });
}

/** A route handler that fails as fetch does without a connection. */
export function failConnection(): never {
  throw new TypeError('Network request failed');
}

function matchesRoute(pattern: string, route: string): boolean {
  return new RegExp(`^${pattern.replace(/\{\w+\}/g, '[^/]+')}$`).test(route);
}

async function readBody(request: Request): Promise<unknown> {
  const contentType = request.headers.get('Content-Type') ?? '';
  if (contentType.startsWith('application/json')) return request.json();
  if (!contentType.startsWith('multipart/form-data')) return undefined;
  return Object.fromEntries((await request.formData()) as unknown as Iterable<[string, unknown]>);
}

function createResponse(result: RouteResult): Response {
  if (result instanceof Response) return result.clone();
  return result ? new Response(JSON.stringify(result)) : new Response(null, { status: 204 });
}

/** Replaces the global fetch. An unknown route answers 404. */
export function installFakeServer(initialRoutes: FakeRoutes = {}) {
  const requests: RecordedRequest[] = [];
  const routes = Object.entries(initialRoutes);

  globalThis.fetch = async (input) => {
    const request = input as Request;
    const { pathname, searchParams } = new URL(request.url);
    const recordedRequest: RecordedRequest = {
      route: `${request.method} ${pathname}`,
      query: Object.fromEntries(searchParams),
      headers: request.headers,
      body: await readBody(request),
    };
    requests.push(recordedRequest);

    const match = routes.findLast(([pattern]) => matchesRoute(pattern, recordedRequest.route));
    if (!match) return createErrorResponse(404, 'not_found');
    const [, handler] = match;
    return createResponse(typeof handler === 'function' ? await handler(recordedRequest) : handler);
  };

  return {
    /** Adds routes, which take precedence over the earlier ones. */
    setRoutes: (nextRoutes: FakeRoutes) => void routes.push(...Object.entries(nextRoutes)),
    getRequests: (pattern: string) => requests.filter(({ route }) => matchesRoute(pattern, route)),
  };
}

export type FakeServer = ReturnType<typeof installFakeServer>;
