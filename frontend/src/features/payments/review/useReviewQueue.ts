import { useState } from 'react';

import type { ContributionSummary } from '../../../api';
import type { ScreenProps } from '../../../navigation';
import { useContributionsQuery } from '../queries';
import type { ContributionPayment } from '../types';

type ReviewScope = NonNullable<ScreenProps<'ReviewProof'>['route']['params']>;

/** Returns the items within `scope`, starting with that of `scope.contributionId`. */
function selectReviewItems(
  contributions: ContributionSummary[],
  scope: ReviewScope,
): ContributionPayment[] {
  const isFirst = ({ id }: ContributionSummary) => Number(id === scope.contributionId);
  return contributions
    .filter(({ committeeId }) => !scope.committeeId || committeeId === scope.committeeId)
    .filter(({ roundId }) => !scope.roundId || roundId === scope.roundId)
    .sort((left, right) => isFirst(right) - isFirst(left))
    .flatMap((contribution) =>
      contribution.latestPayment ? [{ contribution, payment: contribution.latestPayment }] : [],
    );
}

/**
 * Steps through the submitted proofs within `scope`. Only `advanceQueue` changes `currentItem`: a
 * live update must not replace the proof that the admin is about to confirm.
 */
export function useReviewQueue(scope: ReviewScope = {}) {
  const query = useContributionsQuery('reviewable');
  const [visitedItems, setVisitedItems] = useState<ContributionPayment[]>([]);
  const currentItem = visitedItems.at(-1);
  const submittedItems = selectReviewItems(query.data?.items ?? [], scope);
  const remainingItems = submittedItems.filter((item) => !includesItem(visitedItems, item));
  const [nextItem] = remainingItems;

  const isRequested = (item?: ContributionPayment) =>
    item !== undefined && (!scope.contributionId || item.contribution.id === scope.contributionId);
  // The cached list can predate the proof that a notification points to.
  const canStart = isRequested(nextItem) || (query.isSuccess && !query.isFetching);
  if (!currentItem && nextItem && canStart) setVisitedItems([nextItem]);

  return {
    query,
    currentItem,
    position: visitedItems.length,
    itemCount: visitedItems.length + remainingItems.length,
    hasNextItem: nextItem !== undefined,
    /** The current proof was reviewed elsewhere while it was shown. */
    isHandled: currentItem !== undefined && !includesItem(submittedItems, currentItem),
    /** The proof of `scope.contributionId` is not in the list, and another one is shown instead. */
    isSubstitute: visitedItems.length === 1 && !isRequested(currentItem),
    advanceQueue: () => nextItem && setVisitedItems([...visitedItems, nextItem]),
  };
}

export type ReviewQueue = ReturnType<typeof useReviewQueue>;

function includesItem(items: ContributionPayment[], { payment }: ContributionPayment): boolean {
  return items.some((item) => item.payment.id === payment.id);
}
