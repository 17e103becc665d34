import { QueryClientProvider, type Query } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState, type ReactNode } from 'react';

import { createQueryClient } from './queryClient';
import { queryPersister } from './queryPersister';

/** Increment when a cached resource changes incompatibly. */
const CACHE_VERSION = 1;

function shouldPersistQuery({ queryKey: [scope], state }: Query): boolean {
  return (scope === 'committee' || scope === 'summary') && state.data !== undefined;
}

type Props = { userId?: string; children: ReactNode };

/** Holds one account's cache. Mount it with `key={userId}` so that accounts never share one. */
export function QueryProvider({ userId, children }: Props) {
  const [queryClient] = useState(createQueryClient);

  if (!userId) return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={{
        persister: queryPersister,
        buster: `${CACHE_VERSION}:${userId}`,
        maxAge: Infinity,
        dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
      }}
    >
      {children}
    </PersistQueryClientProvider>
  );
}
