import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query, QueryClient, QueryKey, QueryState } from '@tanstack/react-query';
import { persistQueryClientSave, type PersistedClient } from '@tanstack/react-query-persist-client';

import { keepFirstPage } from './pagination';

/** Increment when a cached resource changes incompatibly. */
const CACHE_VERSION = 1;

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

const serializedQueries = new WeakMap<QueryKey, { state: QueryState; json: string }>();

/** Every request makes the whole cache persist, so an unchanged query reuses its JSON. */
function serializeQuery(query: PersistedQuery): string {
  const { queryKey, state } = query;
  const previous = serializedQueries.get(queryKey);
  if (previous?.state.dataUpdatedAt === state.dataUpdatedAt && previous.state.data === state.data) {
    return previous.json;
  }
  const json = JSON.stringify(resetQueryState(query));
  serializedQueries.set(queryKey, { state, json });
  return json;
}

/** Keeps the summaries, then the most recently updated queries, within MAX_CACHE_LENGTH. */
export function serializeCache({ clientState, ...metadata }: PersistedClient): string {
  const entries = [JSON.stringify(metadata)];
  let totalLength = 0;
  for (const json of [...clientState.queries].sort(compareByPriority).map(serializeQuery)) {
    if (totalLength + json.length > MAX_CACHE_LENGTH) continue;
    totalLength += json.length;
    entries.push(json);
  }
  return `[${entries.join(',')}]`;
}

export function deserializeCache(json: string): PersistedClient {
  const [metadata, ...queries] = JSON.parse(json);
  return { ...metadata, clientState: { queries, mutations: [] } };
}

const STORAGE_OPTIONS = {
  storage: AsyncStorage,
  key: 'baari.queryCache',
  serialize: serializeCache,
  deserialize: deserializeCache,
};

/** Writes at most once a second. */
export const queryPersister = createAsyncStoragePersister(STORAGE_OPTIONS);

function shouldPersistQuery({ queryKey: [scope], state }: Query): boolean {
  return (scope === 'committee' || scope === 'summary') && state.data !== undefined;
}

export function getPersistOptions(userId: string) {
  return {
    persister: queryPersister,
    buster: `${CACHE_VERSION}:${userId}`,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
  };
}

/** Writes the cache without queryPersister's delay. Call it only while `userId` is signed in. */
export function saveQueryCache(queryClient: QueryClient, userId: string): Promise<void> {
  const persister = createAsyncStoragePersister({ ...STORAGE_OPTIONS, throttleTime: 0 });
  return persistQueryClientSave({ ...getPersistOptions(userId), persister, queryClient });
}
