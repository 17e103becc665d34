import type { ContributionFilter } from '../../../api';
import { useContributionsQuery } from '../queries';
import { useQueuedContributionIds, useQueuedProofs } from '../queue';

/** One list of the Payments tab. A queued proof replaces its contribution. */
export function useOverview(filter: ContributionFilter) {
  const query = useContributionsQuery(filter);
  const proofs = useQueuedProofs();
  const allItems = query.data?.items ?? [];
  const queuedIds = useQueuedContributionIds();

  return {
    filter,
    query,
    items: allItems.filter(({ id }) => !queuedIds.has(id)),
    // To pay shows every unsent proof, also one whose contribution is in no list any more.
    unsentProofs: proofs.filter(
      (proof) => filter === 'payable' || allItems.some(({ id }) => id === proof.contributionId),
    ),
  };
}

export type Overview = ReturnType<typeof useOverview>;
