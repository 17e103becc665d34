import { QueryClientProvider } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState, type ReactNode } from 'react';

import { createQueryClient } from './queryClient';
import { getPersistOptions } from './queryPersister';

type Props = { userId?: string; children: ReactNode };

/** Holds one account's cache. Mount it with `key={userId}` so that accounts never share one. */
export function QueryProvider({ userId, children }: Props) {
  const [queryClient] = useState(createQueryClient);

  if (!userId) return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={getPersistOptions(userId)}>
      {children}
    </PersistQueryClientProvider>
  );
}
