import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

import { keepFirstPage } from './pagination';

/**
 * Android's AsyncStorage holds 6 MB, and about 2 MB in a row. At up to 3 bytes for each UTF-16
 * code unit, this length fits in a row and leaves room for the proof queue.
 */
export const MAX_CACHE_LENGTH = 600_000;

type PersistedQuery = PersistedClient['clientState']['queries'][number];

function compareByPriority(first: PersistedQuery, second: PersistedQuery): number {
  const getRank = (query: PersistedQuery) => (query.queryKey[0] === 'summary' ? 0 : 1);
  return getRank(first) - getRank(second) || second.state.dataUpdatedAt - first.state.dataUpdatedAt;
}

/** Drops later pages and any refetch error, and makes the query refetch once it is restored. */
function resetQueryState(query: PersistedQuery): PersistedQuery {
  return {
    ...query,
    state: {
      ...query.state,
      data: keepFirstPage(query.state.data),
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}

/** Keeps the summaries, then the most recently updated queries, within MAX_CACHE_LENGTH. */
export function serializeCache(client: PersistedClient): string {
  const queries: PersistedQuery[] = [];
  let totalLength = 0;
  for (const query of client.clientState.queries.map(resetQueryState).sort(compareByPriority)) {
    const { length } = JSON.stringify(query);
    if (totalLength + length > MAX_CACHE_LENGTH) continue;
    totalLength += length;
    queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

export const queryPersister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'baari.queryCache',
  serialize: serializeCache,
});
