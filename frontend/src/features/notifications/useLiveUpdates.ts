import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getCommitteeKey, getSummaryKey, type ServerEvent } from '../../api';
import { useServices } from '../../services';

/** One action can cause several events. Those within this interval share one refetch. */
const BATCH_INTERVAL_MS = 100;

/**
 * A request in flight may predate the event, so it is repeated. It is not cancelled, because on a
 * slow network frequent events would then keep any response from arriving.
 */
async function refreshQueries(queryClient: QueryClient, queryKey: string[]) {
  const inFlight = queryClient.getQueryCache().findAll({ queryKey, fetchStatus: 'fetching' });
  await queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
  await queryClient.invalidateQueries(
    { predicate: (query) => inFlight.includes(query) },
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
      timer ??= setTimeout(invalidateBatch, BATCH_INTERVAL_MS);
    }

    const unsubscribe = eventStream.onEvent(handleEvent);
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [eventStream, queryClient]);
}
