import { createTranslator } from '../i18n';
import {
  API_URL,
  createErrorResponse,
  failConnection,
  installFakeServer,
} from '../testing/fakeServer';
import { ApiError, createApiClient, fetchUpload, getData, getErrorMessage } from '.';

const onUnauthenticated = jest.fn();
const api = createApiClient({ apiUrl: API_URL, token: 'token-1', onUnauthenticated });

function requestProfile(response) {
  installFakeServer({ 'GET /me': response });
  return getData(api.GET('/me'));
}

function createPage(status) {
  return new Response('<html>', { status, headers: { 'Content-Type': 'text/html' } });
}

afterEach(() => {
  onUnauthenticated.mockClear();
  jest.restoreAllMocks();
});

test('sends the bearer token', async () => {
  const echoAuthorization = ({ headers }) => ({ value: headers.get('Authorization') });

  expect(await requestProfile(echoAuthorization)).toEqual({ value: 'Bearer token-1' });
});

test('rejects with the code and field of an error response', async () => {
  await expect(
    requestProfile(createErrorResponse(400, 'validation_failed', 'name')),
  ).rejects.toMatchObject({
    code: 'validation_failed',
    status: 400,
    field: 'name',
    isTransient: false,
  });
});

test("treats a proxy's HTML error page as transient", async () => {
  await expect(requestProfile(createPage(502))).rejects.toMatchObject({
    code: 'internal_error',
    isTransient: true,
  });
});

test('reads Retry-After', async () => {
  await expect(
    requestProfile(new Response('', { status: 429, headers: { 'Retry-After': '30' } })),
  ).rejects.toMatchObject({ code: 'rate_limited', retryAfterSeconds: 30 });
});

test.each([
  ['no connection', failConnection],
  ["a captive portal's page", createPage(200)],
  ["a firewall's page with status 403", createPage(403)],
  ['a body that never arrived', new Response('')],
])('reports %s as a network failure', async (_name, handler) => {
  await expect(requestProfile(handler)).rejects.toMatchObject({ code: 'network_failure' });
});

test.each([
  [401, 'unauthenticated', 1],
  [403, 'forbidden', 0],
])('status %i (%s) calls onUnauthenticated %i times', async (status, code, callCount) => {
  await expect(requestProfile(createErrorResponse(status, code))).rejects.toMatchObject({ code });

  expect(onUnauthenticated).toHaveBeenCalledTimes(callCount);
});

test("a captive portal's 401 does not call onUnauthenticated", async () => {
  await expect(requestProfile(createPage(401))).rejects.toMatchObject({ isTransient: true });

  expect(onUnauthenticated).not.toHaveBeenCalled();
});

test.each([
  ['rejects', () => Promise.reject(new Error('aborted'))],
  ['returns a truncated body', async () => '{"id":'],
])('reports a timeout during the body when text() %s', async (_name, readText) => {
  const timeoutController = new AbortController();
  jest.spyOn(AbortSignal, 'timeout').mockReturnValue(timeoutController.signal);
  const response = new Response();
  response.text = () => {
    timeoutController.abort();
    return readText();
  };
  globalThis.fetch = async () => response;

  await expect(getData(api.GET('/me'))).rejects.toMatchObject({ code: 'timeout' });
});

test.each([
  ['a request', 15_000, {}],
  ['an upload', 120_000, { fetch: fetchUpload }],
])('%s times out after %i ms', async (_name, timeoutMs, options) => {
  const createTimeoutSignal = jest
    .spyOn(AbortSignal, 'timeout')
    .mockReturnValue(AbortSignal.abort());
  globalThis.fetch = async (_request, { signal }) => signal.throwIfAborted();

  await expect(getData(api.GET('/me', options))).rejects.toMatchObject({ code: 'timeout' });
  expect(createTimeoutSignal).toHaveBeenCalledWith(timeoutMs);
});

test('a CSV keeps its byte order mark', async () => {
  const bytes = [0xef, 0xbb, 0xbf, 0x31];
  const headers = { 'Content-Type': 'text/csv; charset=utf-8' };
  installFakeServer({ 'GET /ledger.csv': new Response(new Uint8Array(bytes), { headers }) });

  const body = await getData(api.GET('/ledger.csv', { parseAs: 'arrayBuffer' }));

  expect([...new Uint8Array(body)]).toEqual(bytes);
});

test('an unknown error code gets the general message', () => {
  const error = new ApiError({ code: 'added_later', message: '' });

  expect(getErrorMessage(error, createTranslator('en'))).toBe(
    'Something went wrong. Please try again.',
  );
});
