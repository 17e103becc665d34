import { onlineManager, QueryCache, QueryClient } from '@tanstack/react-query';

import { isApiError } from './ApiError';

/** Live events invalidate what changes. This limits the data's age while none can arrive. */
const STALE_TIME_MS = 60_000;

function shouldRetry(failureCount: number, error: unknown): boolean {
  return failureCount === 0 && isApiError(error, 'network_failure') && onlineManager.isOnline();
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      // A user who has lost access to a committee must not keep seeing its cached data.
      onError: (error, query) => {
        if (isApiError(error, 'not_found')) query.setState({ data: undefined });
      },
    }),
    defaultOptions: {
      // With networkMode 'always', an uncached screen fails offline instead of loading forever,
      // and a mutation fails instead of being replayed on reconnection.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: 'always',
        staleTime: STALE_TIME_MS,
        gcTime: Infinity,
        retry: shouldRetry,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
