import createClient, { type Client } from 'openapi-fetch';

import { ApiError, isApiError, readApiError } from './ApiError';
import type { paths } from './schema';

export const REQUEST_TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 120_000;

export type ApiClient = Client<paths>;

function createTimeoutFetch(timeoutMs: number) {
  return async (request: Request): Promise<Response> => {
    const timeoutSignal = AbortSignal.timeout(timeoutMs);
    try {
      return await fetch(request, { signal: AbortSignal.any([request.signal, timeoutSignal]) });
    } catch (error) {
      if (!timeoutSignal.aborted) throw error;
      throw new ApiError({ code: 'timeout', message: `No response within ${timeoutMs} ms` });
    }
  };
}

/** Pass as a request's `fetch` option to lengthen its timeout for an image upload. */
export const fetchUpload = createTimeoutFetch(UPLOAD_TIMEOUT_MS);

type ApiClientOptions = { apiUrl: string; token?: string; onUnauthenticated?: () => void };

/** A client is bound to one token, so a request is never sent as a user who signed in later. */
export function createApiClient({ apiUrl, token, onUnauthenticated }: ApiClientOptions): ApiClient {
  const client = createClient<paths>({
    baseUrl: apiUrl,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    fetch: createTimeoutFetch(REQUEST_TIMEOUT_MS),
  });
  client.use({
    async onResponse({ response }) {
      if (response.status === 401) onUnauthenticated?.();
      if (!response.ok) throw await readApiError(response);
    },
  });
  return client;
}

/** Resolves to the response body of a client call. Every failure rejects with an ApiError. */
export async function getData<Data>(request: Promise<{ data?: Data }>): Promise<Data> {
  try {
    return (await request).data as Data;
  } catch (error) {
    if (isApiError(error)) throw error;
    throw new ApiError({ code: 'network_failure', message: String(error) });
  }
}
