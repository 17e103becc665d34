import type { Error as ErrorBody, ErrorCode } from './schema';

export type ApiErrorCode = ErrorCode | 'network_failure' | 'timeout';

type ApiErrorInit = {
  code: ApiErrorCode;
  message: string;
  status?: number;
  field?: string;
  retryAfterSeconds?: number;
};

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  /** Undefined when no response arrived from the server or its reverse proxy. */
  readonly status?: number;
  readonly field?: string;
  readonly retryAfterSeconds?: number;

  constructor({ code, message, status, field, retryAfterSeconds }: ApiErrorInit) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.field = field;
    this.retryAfterSeconds = retryAfterSeconds;
  }

  /** True if the same request can succeed later: no response, 408, 429 or 5xx. */
  get isTransient(): boolean {
    return this.status === undefined || [408, 429].includes(this.status) || this.status >= 500;
  }
}

export function isApiError(error: unknown, code?: ApiErrorCode): error is ApiError {
  return error instanceof ApiError && (code === undefined || error.code === code);
}

/** Codes for the responses of a reverse proxy, which have no JSON body. */
const PROXY_ERROR_CODES: Partial<Record<number, ErrorCode>> = {
  413: 'payload_too_large',
  429: 'rate_limited',
};

/** True for the page of a captive portal or a firewall, whose 401 or 404 is not the server's. */
function isIntercepted({ status, headers }: Response): boolean {
  const isHtml = headers.get('Content-Type')?.startsWith('text/html') ?? false;
  return isHtml && status < 500 && !PROXY_ERROR_CODES[status];
}

export async function readApiError(response: Response): Promise<ApiError> {
  const { status } = response;
  if (isIntercepted(response)) {
    return new ApiError({ code: 'network_failure', message: `HTML page with status ${status}` });
  }
  const body: Partial<ErrorBody> | null = await response.json().catch(() => null);
  return new ApiError({
    code: body?.code ?? PROXY_ERROR_CODES[status] ?? 'internal_error',
    message: body?.message ?? `Request failed with status ${status}`,
    status,
    field: body?.field,
    retryAfterSeconds: Number(response.headers.get('Retry-After')) || undefined,
  });
}
