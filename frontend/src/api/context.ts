import { createContext, use } from 'react';

import type { ApiClient } from './client';

type ApiContextValue = { api: ApiClient; apiUrl: string };

export const ApiContext = createContext<ApiContextValue | null>(null);

function useApiContext(): ApiContextValue {
  const value = use(ApiContext);
  if (!value) throw new Error('ApiContext is missing from the component tree');
  return value;
}

export function useApi(): ApiClient {
  return useApiContext().api;
}

/** The server's base URL, for image sources and invite links. */
export function useApiUrl(): string {
  return useApiContext().apiUrl;
}
