import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getCommitteeKey, getSummaryKey, type ServerEvent } from '../../api';
import { useServices } from '../../services';

/** One action can cause several events. Those within this interval share one refetch. */
const BATCH_INTERVAL_MS = 100;

/** Requests that were in flight when an event arrived. Their responses may predate it. */
const outdatedRequests = new WeakSet<Promise<unknown>>();

/**
 * An outdated request is repeated. It is not cancelled, because on a slow network frequent events
 * would then keep any response from arriving. A later one, such as a mutation's refetch, is enough.
 */
async function refreshQueries(queryClient: QueryClient, queryKey: string[]) {
  const outdatedQueries = queryClient
    .getQueryCache()
    .findAll({ queryKey, fetchStatus: 'fetching' })
    .filter(({ promise }) => promise && outdatedRequests.has(promise));
  void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
  await Promise.allSettled(outdatedQueries.map(({ promise }) => promise));
  await queryClient.invalidateQueries(
    { predicate: (query) => outdatedQueries.includes(query) },
    { cancelRefetch: false },
  );
}

/** Invalidates the queries that server events affect, which refetches those in use. */
export function useLiveUpdates() {
  const { eventStream } = useServices();
  const queryClient = useQueryClient();

  useEffect(() => {
    const staleKeys = new Map<string | undefined, string[]>();
    let timer: ReturnType<typeof setTimeout> | undefined;

    function invalidateBatch() {
      for (const queryKey of [...staleKeys.values(), getSummaryKey()]) {
        void refreshQueries(queryClient, queryKey);
      }
      staleKeys.clear();
      timer = undefined;
    }

    function handleEvent(event: ServerEvent) {
      const committeeId = event.committeeId ?? event.payload?.committeeId;
      // `ready` names no committee: any of them may have changed while the socket was closed.
      staleKeys.set(committeeId, committeeId ? getCommitteeKey(committeeId) : ['committee']);
      for (const { promise } of queryClient.getQueryCache().findAll({ fetchStatus: 'fetching' })) {
        if (promise) outdatedRequests.add(promise);
      }
      timer ??= setTimeout(invalidateBatch, BATCH_INTERVAL_MS);
    }

    const unsubscribe = eventStream.onEvent(handleEvent);
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [eventStream, queryClient]);
}
