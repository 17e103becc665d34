import createClient, { type Client } from 'openapi-fetch';

import { ApiError, isApiError, readApiError } from './ApiError';
import type { paths } from './schema';
import { createTimeoutFetch } from './timeoutFetch';

export const REQUEST_TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 120_000;

export type ApiClient = Client<paths>;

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
      if (response.ok) return;
      const error = await readApiError(response);
      if (error.status === 401) onUnauthenticated?.();
      throw error;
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
