import { dehydrate } from '@tanstack/react-query';

import { ApiError } from './ApiError';
import { createQueryClient } from './queryClient';
import { getCommitteeKey, getSummaryKey, invalidateCommittee } from './queryKeys';
import { MAX_CACHE_LENGTH, serializeCache } from './queryPersister';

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

  const { clientState } = JSON.parse(serializeCache({ clientState: dehydrate(queryClient) }));

  expect(clientState.queries.map(({ queryKey }) => queryKey)).toEqual([SUMMARY_KEY, SECOND_KEY]);
});
