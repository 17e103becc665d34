import { ApiError } from './ApiError';

/**
 * Resolves once the whole body has arrived. If the connection drops on Android, `text()` and
 * `arrayBuffer()` return the bytes so far without an error. Truncated JSON then fails to parse.
 */
async function bufferResponse(response: Response): Promise<Response> {
  if (response.status === 204) return response;
  if (response.headers.get('Content-Type')?.startsWith('text/csv')) {
    // Truncated CSV is still valid. A clone is read as a stream, which does report the error.
    await response.clone().arrayBuffer();
    return response;
  }
  const body = await response.text();
  if (response.ok && !body) throw new Error(`Response with status ${response.status} has no body`);
  return new Response(body, response);
}

/** Returns a fetch that rejects unless the headers and the body arrive within `timeoutMs`. */
export function createTimeoutFetch(timeoutMs: number) {
  return async (request: Request): Promise<Response> => {
    const timeoutSignal = AbortSignal.timeout(timeoutMs);
    const signal = AbortSignal.any([request.signal, timeoutSignal]);
    try {
      const response = await bufferResponse(await fetch(request, { signal }));
      if (!timeoutSignal.aborted) return response;
    } catch (error) {
      if (!timeoutSignal.aborted) throw error;
    }
    throw new ApiError({ code: 'timeout', message: `No complete response in ${timeoutMs} ms` });
  };
}
