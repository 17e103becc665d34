import type { QueryClient } from '@tanstack/react-query';

/** The key of data that belongs to one committee. */
export function getCommitteeKey(committeeId: string, ...segments: string[]) {
  return ['committee', committeeId, ...segments];
}

/** The key of a list across committees. */
export function getSummaryKey(...segments: string[]) {
  return ['summary', ...segments];
}

export function invalidateSummaries(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: getSummaryKey() });
}

/** Marks one committee's queries and the summaries as stale, and refetches those in use. */
export async function invalidateCommittee(
  queryClient: QueryClient,
  committeeId: string,
): Promise<void> {
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: getCommitteeKey(committeeId) }),
    invalidateSummaries(queryClient),
  ]);
}
