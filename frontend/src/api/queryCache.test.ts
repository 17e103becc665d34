import AsyncStorage from '@react-native-async-storage/async-storage';
import { dehydrate } from '@tanstack/react-query';

import { ApiError } from './ApiError';
import { createQueryClient } from './queryClient';
import { getCommitteeKey, getSummaryKey, invalidateCommittee } from './queryKeys';
import {
  deserializeCache,
  MAX_CACHE_LENGTH,
  saveQueryCache,
  serializeCache,
} from './queryPersister';

const SUMMARY_KEY = getSummaryKey('committees');
const FIRST_KEY = getCommitteeKey('committee-1', 'detail');
const SECOND_KEY = getCommitteeKey('committee-2', 'detail');
const KEYS = [SUMMARY_KEY, FIRST_KEY, SECOND_KEY];

function createFilledClient(data = 'cached') {
  const queryClient = createQueryClient();
  KEYS.forEach((key, index) => queryClient.setQueryData(key, data, { updatedAt: index + 1 }));
  return queryClient;
}

function failRefetch(queryClient, code) {
  const queryFn = () => Promise.reject(new ApiError({ code, message: code }));
  return queryClient.prefetchQuery({ queryKey: FIRST_KEY, queryFn });
}

function persistAndRestore(queryClient) {
  const json = serializeCache({ clientState: dehydrate(queryClient) });
  return deserializeCache(json).clientState.queries;
}

test('invalidating a committee leaves other committees fresh', async () => {
  const queryClient = createFilledClient();

  await invalidateCommittee(queryClient, 'committee-1');

  expect(KEYS.filter((key) => queryClient.getQueryState(key).isInvalidated)).toEqual([
    SUMMARY_KEY,
    FIRST_KEY,
  ]);
});

test('a failed refetch keeps the cached data', async () => {
  const queryClient = createFilledClient();

  await failRefetch(queryClient, 'timeout');

  expect(queryClient.getQueryData(FIRST_KEY)).toBe('cached');
});

test('a 404 drops the cached data', async () => {
  const queryClient = createFilledClient();

  await failRefetch(queryClient, 'not_found');

  expect(queryClient.getQueryData(FIRST_KEY)).toBeUndefined();
});

test('a full cache persists the summaries and the most recent queries', () => {
  const queryClient = createFilledClient('x'.repeat(MAX_CACHE_LENGTH * 0.4));

  const queries = persistAndRestore(queryClient);

  expect(queries.map(({ queryKey }) => queryKey)).toEqual([SUMMARY_KEY, SECOND_KEY]);
});

test('persisting again does not serialize unchanged data', () => {
  const toJSON = jest.fn();
  const queryClient = createFilledClient({ toJSON });
  persistAndRestore(queryClient);
  toJSON.mockClear();

  persistAndRestore(queryClient);

  expect(toJSON).not.toHaveBeenCalled();
});

test('a change that keeps dataUpdatedAt is persisted', () => {
  const queryClient = createFilledClient();
  persistAndRestore(queryClient);

  queryClient.setQueryData(SUMMARY_KEY, 'patched', { updatedAt: 1 });

  expect(persistAndRestore(queryClient)[0].state.data).toBe('patched');
});

test('saveQueryCache stores a change that directly follows a write', async () => {
  const queryClient = createFilledClient();
  await saveQueryCache(queryClient, 'user-1');
  queryClient.setQueryData(SUMMARY_KEY, 'patched');

  await saveQueryCache(queryClient, 'user-1');

  expect(await AsyncStorage.getItem('baari.queryCache')).toContain('patched');
});
