import { useQueryClient, type InfiniteData, type QueryKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

function isPaged(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

/** Returns an infinite query's first page, and any other data unchanged. */
export function keepFirstPage(data: unknown): unknown {
  return isPaged(data)
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data;
}

/** Drops later pages on unmount, because a refetch requests every cached page in series. */
export function usePageCleanup(queryKey: QueryKey): void {
  const queryClient = useQueryClient();
  const dropLaterPages = useEffectEvent(() => {
    // setQueryData would also mark an invalidated query as fresh.
    const query = queryClient.getQueryCache().find({ queryKey });
    query?.setState({ data: keepFirstPage(query.state.data) });
  });
  useEffect(() => () => dropLaterPages(), []);
}
