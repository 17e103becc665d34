import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApi, useIsOnline, type ApiClient, type CommitteeSummary } from '../../api';
import { getCommitteeQueryOptions } from '../committees/queries';
import { getRoundQueryOptions } from '../rounds/queries';

const MAX_COMMITTEE_COUNT = 10;
const MAX_CACHE_AGE_MS = 60 * 60 * 1000;

/** Caches the committees that are due first, and their current rounds, so that they open offline. */
export function useOfflinePrefetch(sortedCommittees: CommitteeSummary[]): void {
  const api = useApi();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) return;
    let isCancelled = false;
    const committees = sortedCommittees
      .filter(({ status }) => status === 'active')
      .slice(0, MAX_COMMITTEE_COUNT);

    // One request at a time leaves a weak connection free for what the user opens.
    async function prefetchCommittees() {
      for (const committee of committees) {
        if (!isCancelled) await prefetchCommittee(queryClient, api, committee);
      }
    }

    void prefetchCommittees();
    return () => {
      isCancelled = true;
    };
  }, [api, isOnline, queryClient, sortedCommittees]);
}

/** Skips a recently cached committee even if a live event has invalidated it: opening it refetches. */
async function prefetchCommittee(
  queryClient: QueryClient,
  api: ApiClient,
  { id, currentRound }: CommitteeSummary,
) {
  const isRecent = (queryKey: readonly unknown[]) =>
    Date.now() - (queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0) < MAX_CACHE_AGE_MS;
  const committeeOptions = getCommitteeQueryOptions(api, id);
  const getCommittee = () => queryClient.getQueryData(committeeOptions.queryKey);
  if (!isRecent(committeeOptions.queryKey) || getCommittee()?.currentRound !== currentRound) {
    await queryClient.prefetchQuery(committeeOptions);
  }

  const round = getCommittee()?.rounds.find(({ number }) => number === currentRound);
  if (!round) return;
  const roundOptions = getRoundQueryOptions(api, id, round.id);
  if (!isRecent(roundOptions.queryKey)) await queryClient.prefetchQuery(roundOptions);
}
